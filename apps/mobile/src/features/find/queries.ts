import type { Period } from '@clubmatch/domain/challenges';
import type { Format, Sport } from '@clubmatch/domain/sports';
import { useAction } from '@/client/action';
import { usePagedQuery, useQuery } from '@/client/query';

export const useSearch = (sport: Sport, format: Format, period: Period) =>
  usePagedQuery('find.search', { sport, format, ...period });
export const useFours = (sport: Sport, period: Period, partnerId: string | undefined) =>
  useQuery('find.fours', { sport, ...period, partnerId });
export const useAddBlock = () => useAction('availability.changeWeek');
