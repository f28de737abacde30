/** A member whose end date on the list has passed becomes inactive, without another import. */
import { HOUR } from '@clubmatch/domain/dates';
import { wallTime } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import { logAdminAction } from '../features/clubs/admin-log';
import { loadEntries } from '../features/imports/member-import';
import { nameAndNumber, saveEntries } from '../features/members/list';
import { type ClubScope, inClub, inSystem } from '../platform/database/scopes';
import { defineRecurringJob } from '../platform/jobs/job';
import { trustedNow } from '../platform/trusted-time';
import { settleDeparture } from './departures';
import { toListEntry } from './list-losses';

/** Like an import, an end date deactivates no admin. */
async function deactivateLeavers(scope: ClubScope, now: Date): Promise<void> {
  const today = wallTime(scope.zone, now).date;
  const leavers = (await loadEntries(scope))
    .filter(({ active, isAdmin, lastDay }) => active && !isAdmin && lastDay && lastDay < today)
    .map((entry) => toListEntry({ ...entry, active: false }));
  await settleDeparture(scope, await saveEntries(scope, leavers));
  for (const leaver of leavers)
    await logAdminAction(scope, 'member_deactivated', nameAndNumber(leaver));
}

export const applyEndDates = defineRecurringJob('apply end dates', HOUR, async (services) => {
  const now = await trustedNow(services);
  const clubs = await inSystem(services, ({ db }) =>
    db
      .selectFrom('listEntry')
      .select('clubId')
      .distinct()
      // A day early, since a club's date may be ahead of the server's.
      .where(sql<boolean>`active and not is_admin and last_day <= ${now}::timestamptz::date`)
      .execute(),
  );
  for (const { clubId } of clubs)
    await inClub(services, clubId, 'write', (scope) => deactivateLeavers(scope, now));
});
