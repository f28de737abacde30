import type { Mailing } from '@clubmatch/contract/invitations';
import { router } from 'expo-router';
import MailX from 'lucide-react-native/icons/mail-x';
import { useTranslation } from 'react-i18next';
import { reloadShown } from '@/client/reload';
import { Card } from '@/ui/card';
import { ChipChoice } from '@/ui/chip';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { EmptyState, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { InvitationDraft } from './invitation-draft';
import { MailingProgress } from './mailing-progress';
import { useAllowByName, useMailing } from './queries';

export function MailingScreen() {
  const { t } = useTranslation();
  const query = useMailing();
  return (
    <Screen title={t('invitations.mailing.title')} back="/admin" onRefresh={reloadShown}>
      <Loaded query={query}>
        {(mailing) =>
          mailing.canMail ? (
            <>
              <MailingProgress mailing={mailing} />
              <InvitationDraft mailing={mailing} />
              <Section title={t('invitations.byName.setting')}>
                <Card>
                  <ByNameChoice allowed={mailing.membersMayInvite} />
                </Card>
              </Section>
            </>
          ) : (
            <EmptyState
              icon={MailX}
              title={t('accounts.forgot.noMail')}
              message={t('invitations.mailing.noMail')}
              action={{
                label: t('invitations.mailing.useLink'),
                onPress: () => router.push('/admin/invite'),
              }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

type ChoiceProps = { allowed: Mailing['membersMayInvite']; onChosen?: () => void };

export function ByNameChoice({ allowed, onChosen }: ChoiceProps) {
  const { t } = useTranslation();
  const allow = useAllowByName();
  return (
    <>
      <Text>{t('invitations.byName.explanation')}</Text>
      <ChipChoice
        label={t('invitations.byName.setting')}
        options={(['on', 'off'] as const).map((value) => ({
          value,
          label: t(`invitations.byName.${value}`),
        }))}
        value={allowed === null ? null : allowed ? 'on' : 'off'}
        onChange={(value) => void allow.attempt({ allowed: value === 'on' }, onChosen)}
      />
    </>
  );
}
