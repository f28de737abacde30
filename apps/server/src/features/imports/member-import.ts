import type { ImportedEntry } from '@clubmatch/contract/member-imports';
import { leavesRowOut } from '@clubmatch/domain/imports';
import { LIST_RATINGS, type ListRatings } from '@clubmatch/domain/known-levels';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import type { MemberReading, MemberRow } from './reading/members';
import { findingsOf, firstOf } from './findings';

/** One entry of the list. `before` is null for one that is new. */
export interface EntryChange {
  before: ImportedEntry | null;
  after: ImportedEntry;
}

export const loadEntries = ({ db }: ClubScope, which = sql<boolean>`true`) =>
  db
    .selectFrom('listEntry')
    .select(['federationNo as number', 'fullName as name', 'email', 'birthDate'])
    .select(['active', 'lastDay', 'gender', 'ratings', 'isAdmin'])
    .where(which)
    .orderBy('federationNo')
    .$narrowType<{ ratings: ListRatings }>()
    .execute();

/** A year or an age does not replace a date that agrees with it. */
function birthDateOf({ birthDate, bornFrom }: MemberRow, known: string | null) {
  if (!birthDate) return known;
  return known && bornFrom && bornFrom <= known && known <= birthDate ? known : birthDate;
}

/** An end date is withdrawn by an empty cell in its column, and by becoming active again. */
function lastDayOf(row: MemberRow, before: ImportedEntry | undefined, hasEndDates: boolean) {
  const isWithdrawn = row.active === undefined && (hasEndDates || !before?.active);
  return row.lastDay ?? (isWithdrawn ? null : (before?.lastDay ?? null));
}

/** Any other empty cell erases nothing: a birth date protects a junior, and an address a number. */
const merge = (
  row: MemberRow,
  before: ImportedEntry | undefined,
  hasEndDates: boolean,
): ImportedEntry => ({
  number: row.number,
  name: row.name,
  email: row.email ?? before?.email ?? null,
  birthDate: birthDateOf(row, before?.birthDate ?? null),
  // A status that was not understood changes nobody's.
  active: row.active === null ? (before?.active ?? true) : (row.active ?? true),
  lastDay: lastDayOf(row, before, hasEndDates),
  gender: row.gender ?? before?.gender ?? null,
  ratings: { ...before?.ratings, ...row.ratings },
});

export const ENTRY_FIELDS = [
  'name',
  'email',
  'birthDate',
  'active',
  'lastDay',
  'gender',
  'ratings',
] as const;

export const agreeOn = (
  field: (typeof ENTRY_FIELDS)[number],
  a: ImportedEntry,
  b: ImportedEntry,
) =>
  field === 'ratings'
    ? LIST_RATINGS.every((rating) => a.ratings[rating] === b.ratings[rating])
    : a[field] === b[field];

export const isSame = (a: ImportedEntry, b: ImportedEntry) =>
  ENTRY_FIELDS.every((field) => agreeOn(field, a, b));

export const deactivates = ({ before, after }: EntryChange) =>
  before?.active === true && !after.active;

/** The new entries and the changed ones, as a preview and the log list them. */
export const listChanges = (changes: EntryChange[]) => ({
  added: firstOf(changes.flatMap(({ before, after }) => (before ? [] : after))),
  changed: firstOf(changes.flatMap(({ before, after }) => (before ? { before, after } : []))),
});

/** Compares a file with the club's list. `report` shows it, and `changes` is what to write. */
export async function planMemberImport(
  scope: ClubScope,
  reading: MemberReading,
  deactivateAbsent: boolean,
) {
  const entries = reading.refusal ? [] : await loadEntries(scope);
  const admins = new Set(entries.filter(({ isAdmin }) => isAdmin).map(({ number }) => number));
  const listed = new Map(entries.map(({ isAdmin: _, ...entry }) => [entry.number, entry]));
  const changes: EntryChange[] = [];
  const adminsKept: string[] = [];

  for (const row of reading.rows) {
    const before = listed.get(row.number);
    listed.delete(row.number);
    const after = merge(row, before, reading.layout?.columns.endDate !== undefined);
    if (admins.has(row.number) && before?.active && !after.active) {
      after.active = true;
      adminsKept.push(after.name);
    }
    if (!before || !isSame(before, after)) changes.push({ before: before ?? null, after });
  }

  // Somebody whose row could not be read is still in the file, by number or by name.
  const unread = new Set(
    reading.problems.filter(leavesRowOut).flatMap(({ number, name }) => [number, name]),
  );
  const missing = [...listed.values()].filter(
    (entry) => entry.active && !unread.has(entry.number) && !unread.has(entry.name),
  );
  const absent = missing.filter(({ number }) => !admins.has(number));
  adminsKept.push(...missing.filter(({ number }) => admins.has(number)).map(({ name }) => name));

  const report = {
    ...findingsOf(reading),
    ...listChanges(changes),
    unchanged: reading.rows.length - changes.length,
    absent: firstOf(absent),
    adminsKept,
  };
  const leaving = deactivateAbsent ? absent : [];
  return {
    report,
    changes: changes.concat(
      leaving.map((before) => ({ before, after: { ...before, active: false } })),
    ),
  };
}
