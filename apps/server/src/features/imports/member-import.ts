import type { ImportedEntry, MemberImport } from '@clubmatch/contract/imports';
import type { ClubScope } from '../../platform/database/scopes';
import type { MemberReading, MemberRow } from './reading/members';
import { fileReport, firstOf } from './report';

export const loadEntries = ({ db }: ClubScope) =>
  db
    .selectFrom('listEntry')
    .select(['federationNo as number', 'fullName as name', 'email', 'birthDate'])
    .select(['active', 'isAdmin'])
    .orderBy('federationNo')
    .execute();

/** An empty cell erases nothing: a birth date protects a junior, and an address a number. */
const merge = (row: MemberRow, before?: ImportedEntry): ImportedEntry => ({
  number: row.number,
  name: row.name,
  email: row.email ?? before?.email ?? null,
  birthDate: row.birthDate ?? before?.birthDate ?? null,
  active: row.active ?? true,
});

const isSame = (a: ImportedEntry, b: ImportedEntry) =>
  a.name === b.name && a.email === b.email && a.birthDate === b.birthDate && a.active === b.active;

/** Compares a file with the club's list. `report` shows it, and the rest is what to write. */
export async function planMemberImport(scope: ClubScope, reading: MemberReading) {
  const entries = reading.refusal ? [] : await loadEntries(scope);
  const listed = new Map(entries.map((entry) => [entry.number, entry]));
  const added: ImportedEntry[] = [];
  const changed: { before: ImportedEntry; after: ImportedEntry }[] = [];
  const adminsKept: string[] = [];

  for (const row of reading.rows) {
    const before = listed.get(row.number);
    listed.delete(row.number);
    const after = merge(row, before);
    if (before?.isAdmin && before.active && !after.active) {
      after.active = true;
      adminsKept.push(after.name);
    }
    if (!before) added.push(after);
    else if (!isSame(before, after)) changed.push({ before, after });
  }

  // Somebody whose row could not be read is still in the file, by number or by name.
  const unread = new Set(reading.problems.flatMap(({ number, name }) => [number, name]));
  const missing = [...listed.values()].filter(
    (entry) => entry.active && !unread.has(entry.number) && !unread.has(entry.name),
  );
  const absent = missing.filter((entry) => !entry.isAdmin);
  adminsKept.push(...missing.filter((entry) => entry.isAdmin).map((entry) => entry.name));

  const report: MemberImport = {
    ...fileReport(reading),
    added: firstOf(added),
    changed: firstOf(changed),
    unchanged: reading.rows.length - added.length - changed.length,
    absent: firstOf(absent),
    adminsKept,
  };
  return { report, entries: added.concat(changed.map(({ after }) => after)), absent };
}
