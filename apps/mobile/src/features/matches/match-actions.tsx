import type { Match } from '@clubmatch/contract/matches';
import { givesNotice } from '@clubmatch/domain/challenges';
import { lapsesAt } from '@clubmatch/domain/games';
import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Repeat from 'lucide-react-native/icons/repeat';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { useClientId } from '@/client/client-id';
import { useNow } from '@/client/club-clock';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { ListRow } from '@/ui/list-row';
import { OfflineNote } from '@/ui/offline-banner';
import { toast } from '@/ui/toast';
import { MoveRow } from './moving';
import { useCallOff, useDropOut, useRepeat } from './queries';

/** The ways out of a scheduled match, the mildest first. */
export function WaysOut({ match }: { match: Match }) {
  const { t } = useTranslation();
  const [now, start] = [useNow(), Date.parse(match.start)];
  const inTime = givesNotice(start, now);
  const [callOff, dropOut] = [useCallOff(inTime ? 'cancel' : 'callOff'), useDropOut()];
  const offLabel = t(
    inTime ? 'matches.cancel' : start > now ? 'matches.cantMakeIt' : 'matches.notPlayed',
  );
  const mayDropOut = match.format === 'doubles' && now < lapsesAt(start);

  async function askToCallOff() {
    const words = {
      title: t(start > now ? 'matches.offTitle' : 'matches.notPlayedTitle'),
      message: t(
        match.court.state === 'booked' && start > now ? 'matches.offBooked' : 'matches.offMessage',
        { court: match.court.name },
      ),
      cancelLabel: t('matches.keep'),
    };
    if (await confirm({ ...words, confirmLabel: offLabel, danger: true }))
      await callOff.attempt({ id: match.id });
  }
  async function askToDropOut() {
    const words = { title: t('matches.dropOutTitle'), message: t('matches.dropOutMessage') };
    if (await confirm({ ...words, confirmLabel: t('matches.dropOut') }))
      await dropOut.attempt({ id: match.id });
  }

  return (
    <>
      <RowGroup>
        <MoveRow match={match} />
        {mayDropOut && (
          <ListRow
            icon={UserMinus}
            title={t('matches.dropOut')}
            disabled={dropOut.blocked}
            onPress={askToDropOut}
          />
        )}
        <ListRow
          danger
          icon={CalendarX}
          title={offLabel}
          disabled={callOff.blocked}
          onPress={askToCallOff}
        />
      </RowGroup>
      <OfflineNote action={callOff} />
    </>
  );
}

export function RepeatButton({ matchId }: { matchId: string }) {
  const { t } = useTranslation();
  const repeat = useRepeat();
  const { id, renew } = useClientId();
  const ask = () =>
    repeat.attempt({ id, matchId }, ({ made }) => {
      toast(t(made === 'game' ? 'games.invitesSent' : 'challenges.sent'));
      router.push(`/${made}/${id}`);
      renew();
    });
  return (
    <Button
      variant="secondary"
      icon={Repeat}
      label={t('matches.nextWeek')}
      busy={repeat.busy}
      disabled={repeat.blocked}
      onPress={ask}
    />
  );
}
