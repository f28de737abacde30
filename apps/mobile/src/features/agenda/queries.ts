import { useQuery } from '@/client/query';

/** For a write that changes who plays when. */
export const changesPlans = { invalidates: ['agenda', 'find', 'matches', 'results'] } as const;

export const useAgenda = () => useQuery('agenda.get');
