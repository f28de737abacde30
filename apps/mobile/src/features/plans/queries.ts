import type { Sport } from '@clubmatch/domain/sports';
import { useQuery } from '@/client/query';

export const useAgenda = () => useQuery('agenda.get');
export const useStarts = (sport: Sport, date: string, minutes: number) =>
  useQuery('find.starts', { sport, date, minutes }, { keepPrevious: true });
