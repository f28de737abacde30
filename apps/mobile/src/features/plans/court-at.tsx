import type { Sport } from '@clubmatch/domain/sports';
import { CourtBadge } from '../courts/court-badge';
import { useStarts } from './queries';

type Props = { sport: Sport; start: string; minutes: number };

/** The court count of a moment that did not come with one. */
export function CourtAt({ sport, start, minutes }: Props) {
  const { data } = useStarts(sport, start.slice(0, 10), minutes);
  const known = data?.items.find((each) => each.start === start);
  return known && <CourtBadge free={known.freeCourts} />;
}
