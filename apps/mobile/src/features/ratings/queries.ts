import type { Ranking } from '@clubmatch/domain/ratings';
import type { Sport } from '@clubmatch/domain/sports';
import { usePagedQuery, useQuery } from '@/client/query';
import type { Input } from '@/client/routes';

export const useRanking = (which: Input<'ratings.ranking'>) =>
  usePagedQuery('ratings.ranking', which, { keepPrevious: Boolean(which.search) });

export const usePlace = (sport: Sport, ranking: Ranking) =>
  useQuery('ratings.place', { sport, ranking });

export const useStandings = (id: string) => useQuery('ratings.standings', { id });

export const useStakes = (which: Input<'ratings.stakes'>) => useQuery('ratings.stakes', which);
