/** What a club's files may hold, and the words in which a reader reports on them. */

import { LIST_RATINGS } from './known-levels';

const MEGABYTE = 1024 * 1024;

export const FILE_LIMITS = {
  bytes: 10 * MEGABYTE,
  unpackedBytes: 100 * MEGABYTE,
  rows: 100_000,
  columns: 200,
  textLength: 100,
  /** Different names for courts that a preview or a feed lists for mapping. */
  courtNames: 200,
  readSeconds: 15,
  readMegabytes: 512,
  /** How far ahead an import looks, which is also where an endless recurrence stops. */
  daysAhead: 366,
} as const;

export const FEED_LIMITS = { seconds: 20, redirects: 5, urlLength: 2000 } as const;

export const MEMBER_FIELDS = [
  'number',
  'name',
  'firstName',
  'infix',
  'lastName',
  'email',
  'birthDate',
  'birthYear',
  'age',
  'gender',
  'active',
  'status',
  'endDate',
  'sport',
  ...LIST_RATINGS,
] as const;
export type MemberField = (typeof MEMBER_FIELDS)[number];

export const BOOKING_FIELDS = [
  'court',
  'start',
  'end',
  'date',
  'endDate',
  'duration',
  'sport',
  'status',
  'cancelled',
] as const;
export type BookingField = (typeof BOOKING_FIELDS)[number];

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** Problems with one value, after which the rest of the row is still read. */
const ROW_WARNINGS = [
  'number_padded',
  'email_invalid',
  'birth_date_invalid',
  'active_invalid',
  'end_date_invalid',
  'gender_invalid',
  'rating_invalid',
] as const;

/** Problems with one row. All but the warnings leave the row out. */
export const ROW_PROBLEMS = [
  ...ROW_WARNINGS,
  'number_missing',
  'number_invalid',
  'number_rounded',
  'number_repeated',
  'name_missing',
  'court_missing',
  'time_invalid',
  'time_skipped',
  'time_repeated',
  'ends_before_start',
  'zone_unknown',
  'repeat_invalid',
  'repeats_too_often',
  'text_too_long',
  'cells_extra',
] as const;
export type RowProblemCode = (typeof ROW_PROBLEMS)[number];

/** Problems that stop a whole file. The first four are questions that a choice answers. */
export const FILE_PROBLEMS = [
  'column_missing',
  'column_unclear',
  'date_order_unclear',
  'sheet_unclear',
  'file_empty',
  'file_too_large',
  'too_many_rows',
  'too_many_columns',
  'workbook_too_large',
  'workbook_unreadable',
  'format_unsupported',
  'quote_unclosed',
  'json_invalid',
  'json_error',
  'calendar_invalid',
  'file_too_complex',
] as const;
export type FileProblemCode = (typeof FILE_PROBLEMS)[number];

/** Why a sync failed, if not for a file problem. An admin can answer `feed_empty`. */
export const FEED_FAILURES = [
  'feed_address_refused',
  'feed_unreachable',
  'feed_timeout',
  'feed_status',
  'feed_redirects',
  'feed_cut_short',
  'feed_empty',
  'feed_unreadable',
] as const;

export interface FeedFailure extends Omit<FileProblem, 'code'> {
  code: (typeof FEED_FAILURES)[number] | FileProblemCode;
}

export interface RowProblem {
  code: RowProblemCode;
  /** Counts from 1 in the file as saved. */
  line: number;
  /** The text at fault. */
  value: string;
  /** The member whom the row is about. */
  name?: string;
}

export interface FileProblem {
  code: FileProblemCode;
  line: number | null;
  /** The text at fault, or the field that a question is about. */
  value: string;
}

/** Positions from 0; null for a field that the file does not have. */
export type ChosenColumns<Field extends string> = Partial<Record<Field, number | null>>;

/** Answers to a reader's questions, and corrections to what it recognised. */
export interface FileChoices<Field extends string> {
  columns?: ChosenColumns<Field>;
  dateOrder?: DateOrder;
  sheet?: string;
}

export const leavesRowOut = (problem: { code: RowProblemCode }) =>
  !ROW_WARNINGS.some((code) => code === problem.code);
