import type { Duration } from '@clubmatch/domain/moments';
import type { Format, Sport } from '@clubmatch/domain/sports';
import { useAction } from '@/client/action';
import { usePagedQuery, useQuery } from '@/client/query';

export const useSearch = (sport: Sport, format: Format, days: number) =>
  usePagedQuery('find.search', { sport, format, days });
export const useSharedMoments = (id: string, sport: Sport, format: Format) =>
  useQuery('find.moments', { id, sport, format });
export const useStarts = (sport: Sport, date: string, minutes: Duration) =>
  useQuery('find.starts', { sport, date, minutes }, { keepPrevious: true });
export const useFours = (sport: Sport, days: number, partnerId: string | undefined) =>
  useQuery('find.fours', { sport, days, partnerId });
export const useDemand = (sport: Sport) => useQuery('find.demand', { sport });
export const useAddBlock = () => useAction('availability.changeWeek', { invalidates: ['find'] });
