import {
  BOOKING_FIELDS,
  DATE_ORDERS,
  FEED_FAILURES,
  FEED_LIMITS,
  FILE_LIMITS,
  FILE_PROBLEMS,
  MEMBER_FIELDS,
  ROW_PROBLEMS,
  type BookingField,
  type ChosenColumns,
  type MemberField,
} from '@clubmatch/domain/imports';
import { type } from 'arktype';
import { ClubDate, ClubTime, Id, Language, Sport, text } from './fields';
import { adminRoute } from './route';

export const importsRefusals = {
  /** `values` holds the `code`, one of the domain's file problems. The preview tells more. */
  file_refused: 422,
  reader_busy: 429,
  import_covers_nothing: 422,
} as const;

const BASE64_LENGTH = Math.ceil(FILE_LIMITS.bytes / 3) * 4;
const withFile = { access: 'admin', maxBodyBytes: BASE64_LENGTH + 512 * 1024 } as const;

const Position = type('number.integer >= 0').atMost(FILE_LIMITS.columns);

const columnsOf = (fields: readonly string[]) =>
  type(Object.fromEntries(fields.map((field) => [`${field}?`, Position.or('null')])));

/** A file, with the answers to what its reader asked. Nothing is kept between preview and import. */
const Upload = type({
  content: type.string.atMostLength(BASE64_LENGTH).describe("the file's bytes in base64"),
  'dateOrder?': type.enumerated(...DATE_ORDERS),
  'sheet?': 'string <= 200',
});

const MemberUpload = Upload.merge({
  'columns?': columnsOf(MEMBER_FIELDS).as<ChosenColumns<MemberField>>(),
});

const FileProblem = type({
  code: type.enumerated(...FILE_PROBLEMS),
  line: 'number | null',
  value: 'string',
});

const RowProblem = type({
  code: type.enumerated(...ROW_PROBLEMS),
  line: 'number',
  value: 'string',
});

/** Lists in a preview hold their first items only; `count` is the whole. */
const Problems = type({ count: 'number', rowsLeftOut: 'number', items: RowProblem.array() });

const Layout = type({
  sheets: 'string[]',
  sheet: 'string | null',
  headings: type({ title: 'string', example: 'string' }).array(),
  columns: type({ field: 'string', position: 'number' }).array(),
});

const FileReport = type({
  /** Why the file cannot be imported as it is, or the question that must be answered first. */
  refusal: FileProblem.or('null'),
  layout: Layout.or('null'),
  problems: Problems,
});
export type FileReport = typeof FileReport.infer;

const Entry = type({
  number: 'string',
  name: 'string',
  email: 'string | null',
  birthDate: 'string | null',
  active: 'boolean',
});
export type ImportedEntry = typeof Entry.infer;
const Entries = type({ count: 'number', items: Entry.array() });

export const MemberImport = FileReport.merge({
  added: Entries,
  changed: { count: 'number', items: type({ before: Entry, after: Entry }).array() },
  unchanged: 'number',
  /** Active members whom the file does not mention. */
  absent: Entries,
  /** Admins who are absent, or inactive in the file. No import deactivates an admin. */
  adminsKept: 'string[]',
});
export type MemberImport = typeof MemberImport.infer;

const CourtIds = Id.array().atMostLength(200);

/** Which courts a file's name stands for. With none, its bookings are ignored. */
const Mapping = type({ name: text(2 * FILE_LIMITS.textLength), courtIds: CourtIds })
  .array()
  .atMostLength(FILE_LIMITS.courtNames);
export type Mapping = typeof Mapping.infer;

/** `courtIds` is null while nobody has said what the name stands for. */
const CourtName = type({ name: 'string', bookings: 'number', courtIds: 'string[] | null' });
export type CourtName = typeof CourtName.infer;

const Courts = type({ id: 'string', name: 'string', sport: Sport }).array();

const BookingUpload = Upload.merge({
  'columns?': columnsOf(BOOKING_FIELDS).as<ChosenColumns<BookingField>>(),
  'mapping?': Mapping,
  'coverage?': { 'courtIds?': CourtIds, 'from?': ClubDate, 'to?': ClubDate },
});

const Bookings = type({
  count: 'number',
  items: type({ courtId: 'string', start: ClubTime, end: ClubTime }).array(),
});

export const BookingImport = FileReport.merge({
  courts: Courts,
  names: CourtName.array(),
  /** The courts and dates whose imported bookings this file replaces. */
  coverage: { courtIds: 'string[]', from: 'string', to: 'string' },
  bookings: Bookings,
  /** Those of its bookings that the club does not have yet. */
  added: Bookings,
  /** Bookings from earlier imports that it covers and does not hold. */
  removed: Bookings,
  /** Bookings in the file that are past, or on other courts or dates than it covers. */
  outside: 'number',
  /** Covered dates on which a court's status stays unknown, for a row unread or a name unmapped. */
  unknownDays: 'number',
});
export type BookingImport = typeof BookingImport.infer;

const FeedFailure = FileProblem.merge({
  code: type.enumerated(...FEED_FAILURES, ...FILE_PROBLEMS),
});

export const BookingFeed = type({
  courts: Courts,
  feed: type({
    url: 'string',
    triedAt: ClubTime.or('null'),
    /** Why the last try failed. */
    failure: FeedFailure.or('null'),
    /** The last sync that succeeded, which the rest describes. */
    syncedAt: ClubTime.or('null'),
    bookings: 'number',
    names: CourtName.array(),
    problems: Problems,
  }).or('null'),
});
export type BookingFeed = typeof BookingFeed.infer;

export const FeedForm = type({
  url: text(FEED_LIMITS.urlLength).to(
    type(/^(?:https?|webcals?):\/\/[^\s/?#]+\S*$/i)
      .as<string>()
      .configure({ problem: 'web_address' }),
  ),
});

export const imports = {
  previewMembers: adminRoute('POST', '/admin/imports/members/preview', 'What a list would change')
    .meta(withFile)
    .input(MemberUpload)
    .output(MemberImport),

  importMembers: adminRoute('POST', '/admin/imports/members', 'Import a member list')
    .meta(withFile)
    .input(MemberUpload.merge({ 'deactivateAbsent?': 'boolean' }))
    .output(MemberImport),

  exportMembers: adminRoute('GET', '/admin/exports/members', 'The member list as CSV')
    .input(type({ 'language?': Language }))
    .output(type({ csv: 'string' })),

  previewBookings: adminRoute('POST', '/admin/imports/bookings/preview', 'What a file would book')
    .meta(withFile)
    .input(BookingUpload)
    .output(BookingImport),

  importBookings: adminRoute('POST', '/admin/imports/bookings', 'Import court bookings')
    .meta(withFile)
    .input(BookingUpload)
    .output(BookingImport),

  removeBookings: adminRoute(
    'DELETE',
    '/admin/imports/bookings',
    'Drop the imported bookings that are still to come',
  ),

  feed: adminRoute('GET', '/admin/booking-feed', 'The booking feed and its last outcome').output(
    BookingFeed,
  ),

  setFeed: adminRoute('PUT', '/admin/booking-feed', "Set the feed's address, and sync")
    .input(FeedForm)
    .output(BookingFeed),

  syncFeed: adminRoute('POST', '/admin/booking-feed/sync', 'Sync now, with any new court mapping')
    .input(
      type({
        'mapping?': Mapping,
        /** Answers `feed_empty`: the club really has no bookings. */
        'confirmEmpty?': 'boolean',
      }),
    )
    .output(BookingFeed),

  removeFeed: adminRoute('DELETE', '/admin/booking-feed', 'Stop the feed and drop its bookings'),
};
