import { type ChosenColumns, MEMBER_FIELDS, type MemberField } from '@clubmatch/domain/imports';
import { type } from 'arktype';
import { ClubTime, Language, Sport } from './fields';
import { columnsOf, FileFindings, Upload, withFile } from './import-files';
import { Gender, ListRatings } from './members';
import { adminRoute, madeFrom } from './route';

const MemberUpload = Upload.merge({
  'columns?': columnsOf(MEMBER_FIELDS).as<ChosenColumns<MemberField>>(),
  'deactivateAbsent?': 'boolean',
});

const Entry = type({
  number: 'string',
  name: 'string',
  email: 'string | null',
  birthDate: 'string | null',
  active: 'boolean',
  /** The last day of the membership, where the list gave one that was still to come. */
  lastDay: 'string | null',
  gender: Gender.or('null'),
  ratings: ListRatings,
});
export type ImportedEntry = typeof Entry.infer;
export const Entries = type({ count: 'number', items: Entry.array() });
export const Changes = type({
  count: 'number',
  items: type({ before: Entry, after: Entry }).array(),
});

/**
 * `game` is a seat in a game that is not full yet. `group` and `evening` are a place on one of their
 * dates, which goes on for the others. A duo and a challenge have no start.
 */
const Plan = type({
  kind: "'match' | 'game' | 'challenge' | 'duo' | 'group' | 'evening'",
  sport: Sport,
  start: ClubTime.or('null'),
  players: 'string[]',
});
export type NamedPlan = typeof Plan.infer;
export const Plans = type({ count: 'number', items: Plan.array() });

/** What an admin is shown before a change to the list takes anything away. */
export const Losses = type({
  shutOut: {
    count: 'number',
    items: type({
      number: 'string',
      name: 'string',
      /** A `junior` stays a member, and meets only those whom a guardian has allowed. */
      becomes: "'inactive' | 'junior'",
      registered: 'boolean',
    }).array(),
  },
  plansEnding: Plans,
});
export type Losses = typeof Losses.infer;

export const MemberImport = FileFindings.merge(Losses).merge({
  added: Entries,
  changed: Changes,
  unchanged: 'number',
  /** Active members whom the file does not mention. */
  absent: Entries,
  /** Admins who are absent, or inactive in the file. No import deactivates an admin. */
  adminsKept: 'string[]',
});
export type MemberImport = typeof MemberImport.infer;

export const memberImports = {
  previewMembers: adminRoute('POST', '/admin/imports/members/preview', 'What a list would change')
    .meta(withFile)
    .input(MemberUpload)
    .output(MemberImport),

  importMembers: adminRoute('POST', '/admin/imports/members', 'Import a member list')
    .meta(withFile)
    .input(MemberUpload)
    .output(MemberImport),

  exportMembers: adminRoute('GET', '/admin/exports/members', 'The member list as CSV')
    .meta(madeFrom('admin'))
    .input(type({ 'language?': Language }))
    .output(type({ csv: 'string' })),
};
