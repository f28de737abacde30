import type { Person } from '@clubmatch/contract/fields';
import type { Match } from '@clubmatch/contract/matches';
import type { Result } from '@clubmatch/contract/results';
import type { Side } from '@clubmatch/domain/sports';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/client/action';
import { isFinal } from '@/client/failure';
import { useQueued, useQueuedAction } from '@/client/outbox';
import { usePagedQuery, useQuery } from '@/client/query';
import type { Input } from '@/client/routes';
import { useMe } from '@/client/session';
import { asPlayed, needsAnswer } from './viewpoint';

/**
 * A score is often entered on a court with no signal, for a match whose result was never loaded.
 * The saved Agenda stands in until it is.
 */
export function useResult(id: string) {
  const query = useQuery('results.get', { id });
  // An input of null holds these two queries back, once the result itself is known.
  const standIn = query.data || isFinal(query.error) ? null : undefined;
  const open = useQuery('results.open', standIn).data?.items.find(({ match }) => match.id === id);
  const { matches = [], calledOff = [] } = useQuery('agenda.get', standIn).data ?? {};
  const match = [...matches, ...calledOff].find((each) => each.id === id);
  return { ...query, data: query.data ?? open ?? (match && withoutScore(match)) };
}

const withoutScore = (match: Match): Result => ({
  match: asPlayed(match),
  status: match.status,
  rated: match.rated,
  added: false,
  looseTeams: match.looseTeams,
  report: null,
  counterReport: null,
  confirmsAt: null,
  dispute: null,
  changes: [],
});

/** The member's unsettled results, by whose turn it is. */
export function useOpenResults() {
  const me = useMe();
  const query = useQuery('results.open');
  const open = query.data?.items ?? [];
  return {
    ...query,
    toAnswer: open.filter((result) => needsAnswer(result, me.id)),
    waiting: open.filter((result) => !needsAnswer(result, me.id)),
  };
}

export const useReportScore = () => useQueuedAction('results.report');

/** Scores that have not reached the server, or that it refused. */
export const useUnsentReports = () => useQueued('results.report');

export const useUnsentReport = (matchId: string) =>
  useUnsentReports()
    .filter(({ input }) => input.id === matchId)
    .at(-1);

export const useAddResult = () => useQueuedAction('results.add');
export const useUnsentAdditions = () => useQueued('results.add');

/** An unsent entry holds ids only. The names come from the saved list of clubmates, if it has them. */
export function usePlayersOf(entry: Input<'results.add'> | undefined): Record<Side, Person[]> {
  const { t } = useTranslation();
  const me = useMe();
  const known = usePagedQuery(
    'members.clubmates',
    entry ? { sport: entry.sport, search: '' } : null,
  );
  const personOf = (id: string) =>
    [me, ...(known.items ?? [])].find((person) => person.id === id) ?? {
      id,
      name: t('results.add.clubmate'),
      photoId: null,
    };
  return { a: entry?.teams.a.map(personOf) ?? [], b: entry?.teams.b.map(personOf) ?? [] };
}

export const useWithdraw = () => useAction('results.withdraw');
export const useConfirm = () => useAction('results.confirm');
export const useDispute = () => useAction('results.dispute');

export const useDisputes = () => usePagedQuery('results.disputes', {});
export const useConfirmedResults = (search: string) =>
  usePagedQuery('results.confirmed', { search }, { keepPrevious: true });
export const useUphold = () => useAction('results.uphold');
export const useVoid = () => useAction('results.void');
