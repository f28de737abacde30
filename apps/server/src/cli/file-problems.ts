import {
  FILE_LIMITS,
  type FileProblem,
  type FileProblemCode,
  type RowProblem,
  type RowProblemCode,
} from '@clubmatch/domain/imports';

const megabytes = (bytes: number) => `${bytes / 1024 / 1024} MB`;

const MESSAGES: Record<RowProblemCode | FileProblemCode, (value: string) => string> = {
  number_padded: (value) => `The number lost its leading zero and is read as ${value}.`,
  number_missing: () => 'There is no federation number.',
  number_invalid: (value) => `"${value}" is not a federation number of 8 digits.`,
  number_rounded: (value) =>
    `A spreadsheet rounded this number to "${value}". Format the column as text and export again.`,
  number_repeated: (value) => `Number ${value} is on an earlier line, with another name.`,
  name_missing: (value) => `Number ${value} has no name.`,
  email_invalid: (value) => `"${value}" is not an e-mail address, and is passed over.`,
  birth_date_invalid: (value) =>
    `"${value}" is not a birth date or an age. A junior without one counts as an adult.`,
  active_invalid: (value) =>
    `"${value}" does not say whether the member is active. A known member stays as they are, and a new one is active.`,
  end_date_invalid: (value) => `"${value}" is not an end date, and is passed over.`,
  gender_invalid: (value) => `"${value}" is not a gender, and is passed over. Use M, V or F.`,
  rating_invalid: (value) => `"${value}" is not a rating from 1 to 9, and is passed over.`,
  court_missing: () => 'There is no court.',
  time_invalid: (value) =>
    value ? `No date and time can be read from "${value}".` : 'A date or time is missing.',
  time_skipped: (value) => `${value} does not exist: the clocks go forward then.`,
  time_repeated: (value) => `${value} occurs twice, as the clocks go back. Add an offset (+01:00).`,
  ends_before_start: (value) => `The end (${value}) is not after the start.`,
  zone_unknown: (value) => `The time zone "${value}" is unknown.`,
  repeat_invalid: () => 'The rule by which this event repeats cannot be read.',
  repeats_too_often: (value) => `This event repeats too often to be a booking (${value}).`,
  text_too_long: (value) => `"${value}…" is longer than ${FILE_LIMITS.textLength} characters.`,
  cells_extra: (value) =>
    `The row has more values than the heading ("${value}"). Put quotes around a value that holds the separator.`,
  column_missing: (field) => `No column for "${field}" was found. Name it: --column ${field}=N`,
  column_unclear: (field) => `Several columns could be "${field}". Choose: --column ${field}=N`,
  date_order_unclear: (value) =>
    `In "${value}", does the day or the month come first? Choose: --dates day-first or --dates month-first`,
  sheet_unclear: (names) => `Which sheet is meant: ${names}? Choose: --sheet NAME`,
  file_empty: () => 'The file has no rows.',
  file_too_large: () => `The file is larger than ${megabytes(FILE_LIMITS.bytes)}.`,
  too_many_rows: () => `The file has more than ${FILE_LIMITS.rows} rows or bookings.`,
  too_many_columns: () => `The file has more than ${FILE_LIMITS.columns} columns.`,
  workbook_too_large: () =>
    `The workbook unpacks to more than ${megabytes(FILE_LIMITS.unpackedBytes)}. Save the sheet as CSV.`,
  workbook_unreadable: () =>
    'The workbook is damaged, has a password or is not an .xlsx. Save it again as .xlsx or CSV.',
  format_unsupported: () =>
    'This is not CSV or .xlsx (or, for bookings, JSON records or iCalendar).',
  quote_unclosed: () => 'A value opens a quote (") that is not closed where the value ends.',
  json_invalid: () => 'The JSON is cut short, misspelt or not a list of records.',
  json_error: (value) => `The JSON reports an error instead of bookings. ${value}`.trim(),
  calendar_invalid: () => 'The calendar is cut short or damaged.',
  file_too_complex: () =>
    `The file could not be read within ${FILE_LIMITS.readSeconds} seconds and ${FILE_LIMITS.readMegabytes} MB of memory.`,
};

export const problemMessage = ({ code, value }: RowProblem | FileProblem) => MESSAGES[code](value);

export function problemLine(problem: RowProblem | FileProblem): string {
  const who = 'name' in problem && problem.name ? ` (${problem.name})` : '';
  return `${problem.line === null ? '' : `Line ${problem.line}: `}${problemMessage(problem)}${who}`;
}
