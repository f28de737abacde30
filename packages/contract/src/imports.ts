import {
  BOOKING_FIELDS,
  FEED_FAILURES,
  FEED_LIMITS,
  FILE_LIMITS,
  FILE_PROBLEMS,
  type BookingField,
  type ChosenColumns,
} from '@clubmatch/domain/imports';
import { type } from 'arktype';
import { ClubDate, ClubTime, Id, text } from './fields';
import {
  BookingChanges,
  Bookings,
  columnsOf,
  Courts,
  FileProblem,
  FileFindings,
  Problems,
  Upload,
  withFile,
} from './import-files';
import { importHistory } from './import-history';
import { memberImports } from './member-imports';
import { adminRoute, madeFrom } from './route';

export const importsRefusals = {
  /** `values` holds the `code`, one of the domain's file problems. The preview tells more. */
  file_refused: 422,
  reader_busy: 429,
  import_covers_nothing: 422,
  import_not_undoable: 409,
} as const;

const CourtIds = Id.array().atMostLength(200);

/** Which courts a file's name stands for. With none, its bookings are ignored. */
const Mapping = type({ name: text(2 * FILE_LIMITS.textLength), courtIds: CourtIds })
  .array()
  .atMostLength(FILE_LIMITS.courtNames);
export type Mapping = typeof Mapping.infer;

/** `courtIds` is null while nobody has said what the name stands for. */
const CourtName = type({ name: 'string', bookings: 'number', courtIds: 'string[] | null' });
export type CourtName = typeof CourtName.infer;

const BookingUpload = Upload.merge({
  'columns?': columnsOf(BOOKING_FIELDS).as<ChosenColumns<BookingField>>(),
  'mapping?': Mapping,
  'coverage?': { 'courtIds?': CourtIds, 'from?': ClubDate, 'to?': ClubDate },
});

export const BookingImport = FileFindings.merge(BookingChanges).merge({
  names: CourtName.array(),
  /** The courts and dates whose imported bookings this file replaces. */
  coverage: { courtIds: 'string[]', from: 'string', to: 'string' },
  bookings: Bookings,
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
  ...memberImports,
  ...importHistory,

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

  feed: adminRoute('GET', '/admin/booking-feed', 'The booking feed and its last outcome')
    .meta(madeFrom('admin', 'courtList'))
    .output(BookingFeed),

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
