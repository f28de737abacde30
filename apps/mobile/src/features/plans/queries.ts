import type { Sport } from '@clubmatch/domain/sports';
import { useQuery } from '@/client/query';

export const useAgenda = () => useQuery('agenda.get');

/**
 * What a start is wanted for. With a `matchId`, that is another time for this match, and
 * with a `gameId` for this game. `rightNow` is for a game that needs no notice.
 */
export type Wanted = {
  sport: Sport;
  minutes: number;
  matchId?: string;
  gameId?: string;
  rightNow?: boolean;
};

export const useStarts = (date: string, { sport, minutes, matchId, gameId, rightNow }: Wanted) =>
  useQuery(
    'find.starts',
    {
      sport,
      date,
      minutes,
      ...(matchId && { matchId }),
      ...(gameId && { gameId }),
      ...(rightNow && { notice: 'none' }),
    },
    { keepPrevious: true },
  );

/** A start with its court count: null if it cannot be offered, and undefined until that is known. */
export function useStartAt(start: string, wanted: Wanted) {
  const { data } = useStarts(start.slice(0, 10), wanted);
  return data && (data.items.find((each) => each.start === start) ?? null);
}
