import { router } from 'expo-router';
import MailX from 'lucide-react-native/icons/mail-x';
import { useTranslation } from 'react-i18next';
import { reloadShown } from '@/client/reload';
import { Card } from '@/ui/card';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { EmptyState, Loaded } from '@/ui/states';
import { ByNameChoice } from './by-name-choice';
import { InvitationDraft } from './invitation-draft';
import { MailingProgress } from './mailing-progress';
import { useMailing } from './queries';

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
