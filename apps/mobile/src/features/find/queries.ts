import type { Sport } from '@clubmatch/domain/sports';
import { usePagedQuery, useQuery } from '@/client/query';

export const useSingles = (sport: Sport, days: number) =>
  usePagedQuery('find.singles', { sport, days });
export const useSharedMoments = (id: string, sport: Sport) =>
  useQuery('find.moments', { id, sport });
