import type { Mailing } from '@clubmatch/contract/invitations';
import { REMINDER_AFTER_DAYS } from '@clubmatch/domain/invitations';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Card, RowGroup } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { ShowMore } from '@/ui/show-more';
import { Text } from '@/ui/text';
import { useCancelSending, useRemind, useUndelivered } from './queries';

/** How far the sending is, and what came of it. Nothing before the first invitation. */
export function MailingProgress({ mailing }: { mailing: Mailing }) {
  const { t } = useTranslation();
  const [remind, cancel] = [useRemind(), useCancelSending()];
  const { waiting, sent, undelivered, joined, toRemind, perHour } = mailing;
  if (waiting + sent + undelivered + joined === 0) return null;
  const remindLabel = t('invitations.progress.remind', { count: toRemind });
  const reminder = {
    title: `${remindLabel}?`,
    message: t('invitations.progress.remindOnce'),
    confirmLabel: t('invitations.mailing.start'),
  };
  return (
    <>
      <Card brand gap="md">
        <Text role="status" variant="heading">
          {waiting > 0
            ? t('invitations.progress.sending', { count: waiting })
            : t('invitations.progress.done')}
        </Text>
        <Text>{t('invitations.progress.counts', { sent, joined, undelivered })}</Text>
        {waiting > 0 ? (
          <>
            <Text color="muted">
              {t('invitations.mailing.pace', { perHour, count: Math.ceil(waiting / perHour) })}
            </Text>
            <Button
              variant="secondary"
              label={t('invitations.progress.cancel')}
              busy={cancel.busy}
              disabled={cancel.blocked}
              onPress={() => cancel.attempt(undefined)}
            />
          </>
        ) : toRemind > 0 ? (
          <Button
            label={remindLabel}
            busy={remind.busy}
            disabled={remind.blocked}
            onPress={async () => (await confirm(reminder)) && remind.attempt(undefined)}
          />
        ) : (
          <Text color="muted">
            {t('invitations.progress.remindLater', { days: REMINDER_AFTER_DAYS })}
          </Text>
        )}
      </Card>
      {undelivered > 0 && <Undelivered />}
    </>
  );
}

function Undelivered() {
  const { t } = useTranslation();
  const query = useUndelivered();
  const { items } = query;
  if (!items?.length) return null;
  return (
    <Section title={t('invitations.progress.undelivered')}>
      <RowGroup>
        {items.map(({ federationNo, fullName, email, why }) => (
          <ListRow
            key={federationNo}
            title={fullName}
            subtitle={`${email} · ${t(`invitations.progress.why.${why}`)}`}
            onPress={() => router.push(`/admin/members/${federationNo}`)}
          />
        ))}
      </RowGroup>
      <ShowMore query={query} />
    </Section>
  );
}
