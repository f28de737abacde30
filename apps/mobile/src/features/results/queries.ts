import type { Topic } from '@clubmatch/contract/live';
import { useAction } from '@/client/action';
import { useQueued, useQueuedAction } from '@/client/outbox';
import { usePagedQuery, useQuery } from '@/client/query';

const invalidates: Topic[] = ['agenda', 'matches', 'ratings', 'feed', 'find'];

export const useResult = (id: string) => useQuery('results.get', { id });

export const useReportScore = () => useQueuedAction('results.report', { invalidates });

/** The latest score for this match that has not reached the server, or that it refused. */
export const useUnsentReport = (matchId: string) =>
  useQueued('results.report')
    .filter(({ input }) => input.id === matchId)
    .at(-1);

export const useConfirm = () => useAction('results.confirm', { invalidates });
export const useDispute = () => useAction('results.dispute', { invalidates });

export const useDisputes = () => usePagedQuery('results.disputes', {});
export const useUphold = () => useAction('results.uphold', { invalidates });
export const useVoid = () => useAction('results.void', { invalidates });
