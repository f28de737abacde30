/** What member lists and booking files share: the upload, and the report on how it was read. */
import { DATE_ORDERS, FILE_LIMITS, FILE_PROBLEMS, ROW_PROBLEMS } from '@clubmatch/domain/imports';
import { type } from 'arktype';
import { ClubTime, Sport } from './fields';

const BASE64_LENGTH = Math.ceil(FILE_LIMITS.bytes / 3) * 4;
export const withFile = { access: 'admin', maxBodyBytes: BASE64_LENGTH + 512 * 1024 } as const;

export const Courts = type({ id: 'string', name: 'string', sport: Sport }).array();

export const Bookings = type({
  count: 'number',
  items: type({ courtId: 'string', start: ClubTime, end: ClubTime }).array(),
});

/** What a booking file changes, as its preview and the log show it. */
export const BookingChanges = type({
  courts: Courts,
  /** Those of its bookings that the club did not have yet. */
  added: Bookings,
  /** Bookings from earlier imports that it covers and does not hold. */
  removed: Bookings,
});
export type BookingChanges = typeof BookingChanges.infer;

const Position = type('number.integer >= 0').atMost(FILE_LIMITS.columns);

export const columnsOf = (fields: readonly string[]) =>
  type(Object.fromEntries(fields.map((field) => [`${field}?`, Position.or('null')])));

/** A file, with the answers to what its reader asked. Nothing is kept between preview and import. */
export const Upload = type({
  content: type.string.atMostLength(BASE64_LENGTH).describe("the file's bytes in base64"),
  'dateOrder?': type.enumerated(...DATE_ORDERS),
  'sheet?': 'string <= 200',
});

export const FileProblem = type({
  code: type.enumerated(...FILE_PROBLEMS),
  line: 'number | null',
  value: 'string',
});

const RowProblem = type({
  code: type.enumerated(...ROW_PROBLEMS),
  line: 'number',
  value: 'string',
  /** The member whom the row is about. */
  'name?': 'string',
});

/** Lists in a preview hold their first items only; `count` is the whole. */
export const Problems = type({ count: 'number', rowsLeftOut: 'number', items: RowProblem.array() });

const Layout = type({
  sheets: 'string[]',
  sheet: 'string | null',
  headings: type({ title: 'string', example: 'string' }).array(),
  columns: type({ field: 'string', position: 'number' }).array(),
});

export const FileFindings = type({
  /** Why the file cannot be imported as it is, or the question that must be answered first. */
  refusal: FileProblem.or('null'),
  layout: Layout.or('null'),
  problems: Problems,
});
export type FileFindings = typeof FileFindings.infer;
