import type { Match } from '@clubmatch/contract/matches';
import { otherSide } from '@clubmatch/domain/sports';
import { router, useLocalSearchParams } from 'expo-router';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserSearch from 'lucide-react-native/icons/user-search';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/client/club-clock';
import { isRefusal } from '@/client/failure';
import { useMe } from '@/client/session';
import { useFormat } from '@/i18n/format';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Screen } from '@/ui/screen';
import { Select } from '@/ui/select';
import { EmptyState } from '@/ui/states';
import { PlanScreen } from '../plans/plan-screen';
import { AddToCalendar } from '../calendar/calendar-rows';
import { ChatRow } from '../chat/chat-button';
import { useCourts } from '../courts/queries';
import { MatchResult } from '../results/match-result';
import { useMay } from '../plans/use-may';
import { RepeatButton } from './asking-again';
import { MatchActions } from './match-actions';
import { MatchCard, NextStep } from './match-card';
import { MoveProposal } from './moving';
import { useChoosePartner, useMatch, useRecordCourt } from './queries';
import { Teams } from './teams';

export function MatchScreen() {
  const { t } = useTranslation();
  const query = useMatch(useLocalSearchParams<{ id: string }>().id);
  const status = query.data?.status;
  // A match closes to one of its players only when a substitute takes their place.
  const [wasOpen, setWasOpen] = useState(false);
  if (query.data && !wasOpen) setWasOpen(true);
  if (wasOpen && isRefusal(query.error, 'not_found')) return <Replaced />;
  return (
    <PlanScreen
      title={t('matches.title')}
      query={query}
      status={
        status && {
          label: t(`matches.status.${status}`),
          good: status === 'scheduled' || status === 'confirmed',
        }
      }
    >
      {(match) => <Details match={match} />}
    </PlanScreen>
  );
}

function Replaced() {
  const { t } = useTranslation();
  return (
    <Screen title={t('matches.title')} back="/agenda">
      <EmptyState
        icon={UserCheck}
        title={t('matches.replaced')}
        message={t('matches.replacedHint')}
        action={{ label: t('matches.toAgenda'), onPress: () => router.dismissTo('/agenda') }}
      />
    </Screen>
  );
}

function Details({ match }: { match: Match }) {
  const { t } = useTranslation();
  const me = useMe();
  const may = useMay(match);
  const started = Date.parse(match.start) <= useNow();
  const scheduled = match.status === 'scheduled';
  const playing = scheduled && !match.droppedOut.includes(me.id);
  return (
    <>
      <MatchCard match={match} />
      {scheduled && <Substitutes match={match} />}
      <NextStep match={match} />
      {started && <MatchResult matchId={match.id} />}
      <MoveProposal match={match} />
      {playing && <Lineup match={match} />}
      {match.threadId && <ChatRow threadId={match.threadId} />}
      {may('recordCourt') && <BookedCourt match={match} />}
      {playing && !started && <AddToCalendar matchId={match.id} />}
      {may('repeat') && <RepeatButton matchId={match.id} />}
      {may('repeat') && (
        <Button
          variant="secondary"
          icon={Users}
          label={t('groups.fromMatch')}
          onPress={() => router.push(`/group/new?match=${match.id}`)}
        />
      )}
      {match.groupId && (
        <Button
          variant="secondary"
          icon={Users}
          label={t('groups.toGroup')}
          onPress={() => router.navigate(`/group/${match.groupId}`)}
        />
      )}
      <MatchActions match={match} />
    </>
  );
}

function Substitutes({ match: { sides, droppedOut, gameId } }: { match: Match }) {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const leavers = [...sides.a, ...sides.b].filter(({ id }) => droppedOut.includes(id));
  if (leavers.length === 0) return null;
  const names = format.list(leavers.map(format.namesAmong([...sides.a, ...sides.b])));
  return (
    <Banner
      icon={UserSearch}
      message={t(
        droppedOut.includes(me.id) ? 'matches.substituteForYou' : 'matches.substituteFor',
        { names },
      )}
      action={{ label: t('matches.openSeat'), onPress: () => router.push(`/game/${gameId}`) }}
    />
  );
}

function Lineup({ match }: { match: Match }) {
  const { id, sides, mySide } = match;
  const may = useMay(match);
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const choose = useChoosePartner();
  const [ours, theirs] = [sides[mySide], sides[otherSide(mySide)]];
  const others = [...ours, ...theirs].filter((player) => player.id !== me.id);
  return (
    <Card gap="md">
      <Teams teams={[ours, theirs]} />
      {may('choosePartner') && (
        <Select
          label={t('matches.partner')}
          options={others.map((player) => ({ value: player.id, label: format.name(player) }))}
          value={others[0]?.id}
          onChange={(partnerId) => void choose.attempt({ id, partnerId })}
        />
      )}
    </Card>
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
