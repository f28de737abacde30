import type { Mailing } from '@clubmatch/contract/invitations';
import { MAX_INVITATION_NOTE } from '@clubmatch/domain/invitations';
import { languages } from '@clubmatch/domain/languages';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Row } from '@/ui/layout';
import { useLeaveGuard } from '@/ui/leave-guard';
import { OfflineNote } from '@/ui/offline-banner';
import { Section } from '@/ui/section';
import { Segmented } from '@/ui/segmented';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { toast } from '@/ui/toast';
import { usePreview, useSendInvitations, useSendTest } from './queries';

/** The mail as members will read it, whom it goes to, and the buttons that send it. */
export function InvitationDraft({ mailing }: { mailing: Mailing }) {
  const { t } = useTranslation();
  const { toInvite: count, leftOut, perHour } = mailing;
  const [language, setLanguage] = useState(mailing.language);
  const [note, setNote] = useState(mailing.note);
  const preview = usePreview(language);
  const [test, send] = [useSendTest(), useSendInvitations()];
  useLeaveGuard(note.trim() !== mailing.note);
  const label = t('invitations.mailing.send', { count });
  const reasons = (['juniors', 'withoutAddress', 'neverAgain'] as const)
    .filter((reason) => leftOut[reason] > 0)
    .map((reason) => t(`invitations.mailing.${reason}`, { count: leftOut[reason] }));

  async function sendToAll() {
    const message = t('invitations.mailing.pace', { perHour, count: Math.ceil(count / perHour) });
    if (
      await confirm({ title: `${label}?`, message, confirmLabel: t('invitations.mailing.start') })
    )
      await send.attempt({ language, note }, () => toast(t('invitations.mailing.started')));
  }

  if (count === 0)
    return (
      <Card>
        <Text>{t('invitations.mailing.nobody')}</Text>
        {reasons.length > 0 && <LeftOut reasons={reasons} />}
      </Card>
    );
  return (
    <Section title={t('invitations.mailing.preview')}>
      <Segmented
        label={t('members.language')}
        options={languages.map((value) => ({ value, label: t(`invitations.languages.${value}`) }))}
        value={language}
        onChange={setLanguage}
      />
      <Loaded query={preview}>
        {({ subject, text, button, footer }) => (
          <Card gap="md">
            <Text variant="heading">{subject}</Text>
            <Text>{text}</Text>
            <TextField
              multiline
              label={t('invitations.mailing.note')}
              maxLength={MAX_INVITATION_NOTE}
              value={note}
              onChangeText={setNote}
            />
            <Row wrap>
              <Badge tone="good" label={button} />
              <Text variant="caption">{t('invitations.mailing.personalLink')}</Text>
            </Row>
            <Text variant="caption">{footer}</Text>
          </Card>
        )}
      </Loaded>
      <OfflineNote action={send} />
      <Button
        variant="secondary"
        label={t('invitations.mailing.test')}
        busy={test.busy}
        disabled={test.blocked}
        onPress={() =>
          test.attempt({ language, note }, () => toast(t('invitations.mailing.tested')))
        }
      />
      <Button
        icon={Send}
        label={label}
        busy={send.busy}
        disabled={send.blocked}
        onPress={sendToAll}
      />
      {reasons.length > 0 && <LeftOut reasons={reasons} />}
    </Section>
  );
}

function LeftOut({ reasons }: { reasons: string[] }) {
  const { t } = useTranslation();
  return (
    <Text variant="caption">{t('invitations.mailing.leftOut', { list: reasons.join(', ') })}</Text>
  );
}
