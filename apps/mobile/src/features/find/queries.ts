import type { FourWish } from '@clubmatch/contract/find';
import type { Period } from '@clubmatch/domain/challenges';
import type { Format, Sport } from '@clubmatch/domain/sports';
import { useAction } from '@/client/action';
import { usePagedQuery, useQuery } from '@/client/query';

export const useSearch = (sport: Sport, format: Format, period: Period) =>
  usePagedQuery('find.search', { sport, format, ...period });
export const useFours = (sport: Sport, period: Period, wish: Omit<FourWish, 'sport'>) =>
  useQuery('find.fours', { sport, ...period, ...wish });
export const useSwap = () => useAction('find.swap');
export const useAddBlock = () => useAction('availability.changeWeek');
