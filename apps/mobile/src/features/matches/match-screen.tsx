import type { Match } from '@clubmatch/contract/matches';
import { givesNotice } from '@clubmatch/domain/challenges';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/client/club-clock';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { OfflineNote } from '@/ui/offline-banner';
import { Screen } from '@/ui/screen';
import { Select } from '@/ui/select';
import { Loaded } from '@/ui/states';
import { ChatRow } from '../chat/chat-button';
import { useCourts } from '../courts/queries';
import { MatchCard } from './match-card';
import { useCallOff, useMatch, useRecordCourt } from './queries';

export function MatchScreen() {
  const { t } = useTranslation();
  const query = useMatch(useLocalSearchParams<{ id: string }>().id);
  const status = query.data?.status;
  return (
    <Screen
      title={t('matches.title')}
      back="/agenda"
      onRefresh={query.refresh}
      action={
        status && (
          <Badge
            tone={status === 'scheduled' ? 'good' : 'neutral'}
            label={t(`matches.status.${status}`)}
          />
        )
      }
    >
      <Loaded query={query}>
        {(match) => (
          <>
            <MatchCard match={match} />
            {match.threadId && <ChatRow threadId={match.threadId} />}
            {match.status === 'scheduled' && <BookedCourt match={match} />}
            {match.status === 'scheduled' && <CallOff match={match} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function BookedCourt({ match: { id, sport, court } }: { match: Match }) {
  const { t } = useTranslation();
  const record = useRecordCourt();
  const courts = useCourts().data?.items.filter((each) => each.sport === sport) ?? [];
  if (courts.length === 0) return null;
  return (
    <Select
      label={t('matches.bookedCourt')}
      hint={court.state === 'held' ? t('matches.held', { court: court.name }) : undefined}
      options={[
        { value: 'none', label: t('matches.noCourt') },
        ...courts.map((each) => ({ value: each.id, label: each.name })),
      ]}
      value={court.state === 'booked' ? court.id : 'none'}
      onChange={(courtId) =>
        void record.attempt({ id, courtId: courtId === 'none' ? null : courtId })
      }
    />
  );
}

function CallOff({ match }: { match: Match }) {
  const { t } = useTranslation();
  const [now, start] = [useNow(), Date.parse(match.start)];
  const inTime = givesNotice(start, now);
  const callOff = useCallOff(inTime ? 'cancel' : 'callOff');
  const label = t(
    inTime ? 'matches.cancel' : start > now ? 'matches.cantMakeIt' : 'matches.notPlayed',
  );

  async function ask() {
    if (
      await confirm({
        title: t('matches.offTitle'),
        message: t('matches.offMessage'),
        confirmLabel: label,
        danger: true,
      })
    )
      await callOff.attempt({ id: match.id });
  }

  return (
    <>
      <OfflineNote action={callOff} />
      <Button
        variant="secondary"
        label={label}
        busy={callOff.busy}
        disabled={callOff.blocked}
        onPress={ask}
      />
    </>
  );
}
