import type { NamedPlayer } from '@clubmatch/contract/games';
import type { Match } from '@clubmatch/contract/matches';
import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import UserMinus from 'lucide-react-native/icons/user-minus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/client/club-clock';
import { RowGroup } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { ListRow } from '@/ui/list-row';
import { OfflineNote } from '@/ui/offline-banner';
import { PickPlayerRow } from '../clubmates/pick-player-row';
import { useMay } from '../plans/use-may';
import { MoveRow } from './moving';
import { useCallOff, useDropOut } from './queries';

/** Moving a scheduled match, finding a substitute and calling it off, in that order. */
export function MatchActions({ match }: { match: Match }) {
  const { t } = useTranslation();
  const [now, start] = [useNow(), Date.parse(match.start)];
  const may = useMay(match);
  const inTime = may('cancel');
  const [callOff, dropOut] = [useCallOff(inTime ? 'cancel' : 'callOff'), useDropOut()];
  const offLabel = t(
    inTime ? 'matches.cancel' : start > now ? 'matches.cantMakeIt' : 'matches.notPlayed',
  );
  if (!inTime && !may('callOff')) return null;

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
        {may('proposeMove') && <MoveRow match={match} />}
        {may('dropOut') && (
          <ListRow
            icon={UserMinus}
            title={t('matches.dropOut')}
            disabled={dropOut.blocked}
            onPress={askToDropOut}
          />
        )}
        {may('dropOut') && <NameSubstitute match={match} />}
        {may('dropOut') && [...match.sides.a, ...match.sides.b].some(({ guest }) => guest) && (
          <ListRow
            icon={Users}
            title={t('matches.replaceGuest')}
            onPress={() => router.push(`/game/${match.gameId}`)}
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

function NameSubstitute({ match: { id, sport, sides } }: { match: Match }) {
  const { t } = useTranslation();
  const dropOut = useDropOut();

  async function handOver(substitute: NamedPlayer, name: string | null) {
    const words = {
      title: t('matches.handOverTitle', { name }),
      message: t(substitute.guest ? 'clubmates.guestUnrated' : 'matches.handOverMessage'),
    };
    if (await confirm({ ...words, confirmLabel: t('matches.handOver') }))
      await dropOut.attempt({ id, substitute });
  }
  return (
    <PickPlayerRow
      title={t('matches.nameSubstitute')}
      sport={sport}
      without={[...sides.a, ...sides.b]}
      disabled={dropOut.blocked}
      onPick={handOver}
    />
  );
}
