/** Takes the latest booking import back: its bookings, the dates it covered and its court names. */
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { settleHolds } from '../courts/holds';
import { changeBookings, type BookingChanges } from '../courts/deliveries';

export interface BookingUndo extends BookingChanges {
  zone: string;
  importedAt: string;
  /** The rows that `court_coverage` had for imports, as JSON. */
  coverage: string;
  /** The names that the import mapped, and the rows that `court_alias` had for them, as JSON. */
  nameKeys: string[];
  aliases: string;
}

/** To be called before the import writes. */
export async function prepareBookingUndo(
  { db, zone, now }: ClubScope,
  changes: BookingChanges,
  nameKeys: string[],
): Promise<BookingUndo> {
  const before = await db
    .selectNoFrom([
      sql<string>`(select coalesce(json_agg(note), '[]')::text from court_coverage note
        where source = 'import')`.as('coverage'),
      sql<string>`(select coalesce(json_agg(alias), '[]')::text from court_alias alias
        where name_key = any(${nameKeys}))`.as('aliases'),
    ])
    .executeTakeFirstOrThrow();
  return { ...changes, ...before, nameKeys, zone, importedAt: now.toISOString() };
}

export async function undoBookingImport(scope: ClubScope, undo: BookingUndo): Promise<void> {
  const { db } = scope;
  await changeBookings(scope, 'import', { added: undo.removed, removed: undo.added });

  // An admin who vouched for all bookings since did so with this import in view.
  await sql`
    delete from court_coverage
    where source = 'import' or (source = 'manual' and noted_at > ${undo.importedAt})`.execute(db);
  // What was read in another zone is not fresh in this one.
  await sql`
    insert into court_coverage (id, court_id, source, starts_at, ends_at, readable, noted_at)
    select id, court_id, source, starts_at, ends_at, readable,
      case when ${undo.zone === scope.zone} then noted_at else 'epoch' end
    from json_populate_recordset(null::court_coverage, ${undo.coverage})
    where court_id in (select id from court)`.execute(db);

  await sql`delete from court_alias where name_key = any(${undo.nameKeys})`.execute(db);
  await sql`
    insert into court_alias (name_key, court_id)
    select name_key, court_id from json_populate_recordset(null::court_alias, ${undo.aliases})
    where court_id is null or court_id in (select id from court)`.execute(db);
  await settleHolds(scope);
}
