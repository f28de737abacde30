import { type } from 'arktype';
import { ById, ClubTime, Person } from './fields';
import { BookingChanges } from './import-files';
import { Changes, Entries, Losses, Plans } from './member-imports';
import { adminRoute, madeFrom } from './route';

export const ImportKind = type("'members' | 'bookings'");
export type ImportKind = typeof ImportKind.infer;

/** For a member list, `removed` counts those who were deactivated. Only bookings have dates. */
export const ImportSummary = type({
  added: 'number',
  changed: 'number',
  removed: 'number',
  'from?': 'string',
  'to?': 'string',
});
export type ImportSummary = typeof ImportSummary.infer;

export const LoggedImport = type({ id: 'string', kind: ImportKind, summary: ImportSummary });
export type LoggedImport = typeof LoggedImport.infer;

const PastImport = LoggedImport.merge({
  at: ClubTime,
  /** Null for the operator. */
  admin: Person.or('null'),
  canUndo: 'boolean',
  undone: 'boolean',
});
export type PastImport = typeof PastImport.infer;

const ImportDetails = PastImport.merge({
  /** The entries of a member list. Both are empty for bookings. */
  added: Entries,
  changed: Changes,
  /** What a booking file added and removed, on the courts that the club had then. */
  bookings: BookingChanges.or('null'),
  /** What undoing a member list would do now. */
  memberUndo: Losses.merge({
    removed: 'number',
    restored: 'number',
    /** Of the plans that the import ended, those that an Undo brings back and those it cannot. */
    plansBack: Plans,
    plansLost: Plans,
  }).or('null'),
});
export type ImportDetails = typeof ImportDetails.infer;

const UndoOutcome = type({ plansLost: Plans });
export type UndoOutcome = typeof UndoOutcome.infer;

export const importHistory = {
  undoable: adminRoute('GET', '/admin/import-history', 'The imports that can be undone')
    .meta(madeFrom('admin'))
    .output(type({ items: PastImport.array() })),
  details: adminRoute('GET', '/admin/import-history/{id}', 'What an import changed')
    .meta(madeFrom('admin'))
    .input(ById)
    .output(ImportDetails),
  undo: adminRoute('POST', '/admin/import-history/{id}/undo', 'Undo the latest import of its kind')
    .input(ById)
    .output(UndoOutcome),
};
