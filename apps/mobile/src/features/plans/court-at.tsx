import { CourtBadge } from '../courts/court-badge';
import { type Wanted, useStartAt } from './queries';

/** The court count of a moment that did not come with one. */
export function CourtAt({ start, ...wanted }: Wanted & { start: string }) {
  const known = useStartAt(start, wanted);
  return known && <CourtBadge free={known.freeCourts} />;
}
