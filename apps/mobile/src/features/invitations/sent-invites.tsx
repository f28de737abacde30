import { router } from 'expo-router';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { useInviteOptions, useSentInvites, useWithdrawInvite } from './queries';

/** Whom the member has invited by mail: to this game, or with null to a challenge. */
export function SentInvites({ gameId }: { gameId: string | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  const withdraw = useWithdrawInvite();
  const invites = useSentInvites().data?.items.filter((invite) => invite.gameId === gameId);
  if (!invites?.length) return null;
  return (
    <Section title={t('invitations.byName.sentTitle')}>
      <RowGroup>
        {invites.map(({ id, name, sport, until, declined }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={gameId ? undefined : `${t(`sport.${sport}`)} · ${format.moment(until)}`}
            trailing={
              declined ? (
                <Badge tone="neutral" label={t('invitations.byName.declined')} />
              ) : (
                <Button
                  variant="plain"
                  label={t('invitations.byName.withdraw')}
                  disabled={withdraw.blocked}
                  onPress={() => withdraw.attempt({ id })}
                />
              )
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** For a player of a game with a free seat, in a club that allows it. */
export function InviteToGame({ gameId }: { gameId: string }) {
  const { t } = useTranslation();
  if (!useInviteOptions().data?.byName) return null;
  return (
    <>
      <SentInvites gameId={gameId} />
      <RowGroup>
        <ListRow
          icon={MailPlus}
          title={t('invitations.byName.offer')}
          onPress={() => router.push(`/invite?game=${gameId}`)}
        />
      </RowGroup>
    </>
  );
}
