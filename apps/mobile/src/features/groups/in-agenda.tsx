import { minutesOf } from '@clubmatch/domain/dates';
import { asksAt, usualWarning } from '@clubmatch/domain/groups';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/client/club-clock';
import { Chip } from '@/ui/chip';
import { DateCard } from './date-card';
import { GroupCard } from './group-card';
import { useGroups } from './queries';

export function GroupsButton() {
  const { t } = useTranslation();
  return <Chip icon={Users} label={t('groups.title')} onPress={() => router.push('/groups')} />;
}

type Entry = { part: 'incoming' | 'coming' | 'outgoing'; start?: string; card: ReactElement };

/** Invitations, and each group's next date. Once a date has a match for the member, that shows instead. */
export function useGroupsInAgenda() {
  const query = useGroups();
  const now = useNow();
  const entries = (query.data?.items ?? []).flatMap(({ next, ...group }): Entry | [] => {
    const state = group.mine?.state;
    if (state !== 'joined')
      return {
        part: state === 'invited' ? 'incoming' : 'outgoing',
        card: <GroupCard key={group.id} group={group} />,
      };
    if (!next || next.status === 'off') return [];
    const { id, start, status, mine, actions, deadline } = next;
    const card = <DateCard key={id} date={next} groupName={group.name} linked />;
    const isUnanswered = status === 'open' && mine === 'unanswered';
    const isShort = actions.includes('playShort');
    const warning = usualWarning(Date.parse(start), minutesOf(start.slice(11)));
    if ((isShort && now >= warning) || (isUnanswered && now >= asksAt(Date.parse(deadline))))
      return { part: 'incoming', card };
    const hasNoMatch = mine === 'playing' && next.courts.every(({ matchId }) => !matchId);
    const isComing = isUnanswered || mine === 'in' || mine === 'sittingOut' || hasNoMatch;
    return isComing ? { part: 'coming', start, card } : [];
  });
  const courtGameIds = (query.data?.items ?? []).flatMap(({ next }) =>
    next?.mine === 'playing' ? next.courts.map(({ gameId }) => gameId) : [],
  );
  return { entries, courtGameIds, refresh: query.refresh };
}
