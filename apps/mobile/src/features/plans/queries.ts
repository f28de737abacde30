import type { Sport } from '@clubmatch/domain/sports';
import { useQuery } from '@/client/query';

/** For a write that changes who plays when. */
export const changesPlans = { invalidates: ['agenda', 'find', 'matches', 'results'] } as const;

export const useAgenda = () => useQuery('agenda.get');
export const useStarts = (sport: Sport, date: string, minutes: number) =>
  useQuery('find.starts', { sport, date, minutes }, { keepPrevious: true });
