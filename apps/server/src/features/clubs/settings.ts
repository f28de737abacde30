import type { ClubSettings } from '@clubmatch/contract/clubs';
import { isTimeZone } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { Refusal } from '../../platform/refusal';
import { logAdminAction } from './admin-log';

export const readSettings = ({ db }: ClubScope): Promise<ClubSettings> =>
  db
    .selectFrom('club')
    .select(['name', 'city', 'zone', 'contactEmail', 'bookingUrl'])
    .executeTakeFirstOrThrow();

export function requireTimeZone(zone: string): void {
  if (!isTimeZone(zone)) throw new Refusal('unknown_time_zone', { values: { zone } });
}

export async function saveSettings(scope: ClubScope, form: ClubSettings): Promise<void> {
  requireTimeZone(form.zone);
  const before = await readSettings(scope);
  const changed = (Object.keys(before) as (keyof ClubSettings)[]).filter(
    (field) => form[field] !== before[field],
  );
  if (changed.length === 0) return;

  await scope.db.updateTable('club').set(form).execute();
  const movesClock = changed.includes('zone');
  // Weekly times are on the club's clock, so another zone changes who and what is free.
  if (movesClock) await sql`update club_version set version = version + 1`.execute(scope.db);
  // The contact address is often an admin's own, and the log outlives their account.
  const logged = changed.flatMap((field) => (field === 'contactEmail' ? [] : (form[field] ?? [])));
  await logAdminAction(scope, 'settings_changed', logged.join(', '));
}
