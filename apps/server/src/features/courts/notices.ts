import type { ClubScope } from '../../platform/database/scopes';
import { announce } from '../../platform/live/announce';

export async function tellOfMovedHolds(
  scope: ClubScope,
  holds: { matchId: string; lost: boolean }[],
): Promise<void> {
  if (holds.length > 0) await announce(scope, ['matches', 'agenda']);
}
