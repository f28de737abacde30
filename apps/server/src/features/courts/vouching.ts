import type { ClubScope } from '../../platform/database/scopes';
import { everything, noteCoverage } from './coverage';
import { settleHolds } from './holds';

/**
 * "Bookings are up to date": covers all courts and dates, and a file's unreadable rows too. What
 * the feed could not place stays unknown, since no admin has been shown it.
 */
export async function vouchForBookings(scope: ClubScope): Promise<void> {
  await scope.db
    .deleteFrom('courtCoverage')
    .where('readable', '=', false)
    .where('source', '=', 'import')
    .execute();
  await noteCoverage(scope, 'manual', await everything(scope));
  await settleHolds(scope);
}
