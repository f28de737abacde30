/** What each member import changed, and what undoing it would change back. */
import type { ImportedEntry } from '@clubmatch/contract/member-imports';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { agreeOn, ENTRY_FIELDS, type EntryChange, isSame, loadEntries } from './member-import';

export async function recordChanges({ db }: ClubScope, importId: string, changes: EntryChange[]) {
  await sql`
    insert into import_change (import_id, federation_no, before, after)
    select ${importId}, after ->> 'number', before, after
    from json_to_recordset(${JSON.stringify(changes)}) as change (before jsonb, after jsonb)`.execute(
    db,
  );
}

export const readChanges = ({ db }: ClubScope, importId: string) =>
  db
    .selectFrom('importChange')
    .select(['before', 'after'])
    .where('importId', '=', importId)
    .orderBy(sql`after ->> 'name'`)
    .$castTo<EntryChange>()
    .execute();

export async function forgetChangesOf({ db }: ClubScope, federationNo: string): Promise<void> {
  await db.deleteFrom('importChange').where('federationNo', '=', federationNo).execute();
}

/** A value that an admin has corrected since the import stays as it is. */
function reverted(current: ImportedEntry, before: ImportedEntry, after: ImportedEntry) {
  // An end date that has passed since is the import's doing too.
  const hasEnded = after.lastDay !== null && after.lastDay === current.lastDay && !current.active;
  const imported = hasEnded ? { ...after, active: false } : after;
  const untouched = ENTRY_FIELDS.filter((field) => agreeOn(field, current, imported));
  return { ...current, ...Object.fromEntries(untouched.map((field) => [field, before[field]])) };
}

/**
 * An entry that the import added is removed. If somebody has registered with it, it is deactivated
 * instead, since their history points at it. Like an import, an Undo deactivates no admin.
 */
export async function planMemberUndo(scope: ClubScope, imported: EntryChange[]) {
  const numbers = imported.map(({ after }) => after.number);
  const wasImported = sql<boolean>`federation_no = any (${numbers}::text[])`;
  const listed = await loadEntries(scope, wasImported);
  const entries = new Map(listed.map((entry) => [entry.number, entry]));
  const claims = await scope.db
    .selectFrom('member')
    .select('federationNo')
    .where(wasImported)
    .execute();
  const claimed = new Set(claims.map(({ federationNo }) => federationNo));
  const changes: EntryChange[] = [];
  const removals: string[] = [];

  for (const { before, after } of imported) {
    const entry = entries.get(after.number);
    if (!entry) continue;
    const { isAdmin, ...current } = entry;
    if (!before && !isAdmin && !claimed.has(after.number)) {
      removals.push(after.number);
      continue;
    }
    const restored = before ? reverted(current, before, after) : { ...current, active: false };
    if (isAdmin) restored.active = current.active;
    if (!isSame(current, restored)) changes.push({ before: current, after: restored });
  }
  return { changes, removals };
}
