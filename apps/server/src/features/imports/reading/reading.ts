import type { FileProblem, FileProblemCode, RowProblemCode } from '@clubmatch/domain/imports';

/** What was recognised in a table, for the preview to show and the admin to correct. */
export interface Layout<Field extends string> {
  sheets: string[];
  sheet: string | null;
  headings: { title: string; example: string }[];
  columns: Partial<Record<Field, number>>;
}

export interface Reading<Row, Problem, Field extends string> {
  rows: Row[];
  problems: Problem[];
  /** Null for a calendar, and for a file in which no table was found. */
  layout: Layout<Field> | null;
  /** Set when the file as a whole was not read; there are no rows then. */
  refusal: FileProblem | null;
}

const LONGEST_QUOTE = 80;

/** As much of a faulty text as a message needs. */
export const excerpt = (text: string) => text.slice(0, LONGEST_QUOTE);

export class FileRefused extends Error {
  readonly problem: FileProblem;

  constructor(code: FileProblemCode, value = '', line: number | null = null) {
    super(code);
    this.problem = { code, line, value: excerpt(value) };
  }
}

/** Thrown while reading one row or event, and caught where its line is known. */
export class RowFault extends Error {
  readonly value: string;

  constructor(
    readonly code: RowProblemCode,
    value = '',
  ) {
    super(code);
    this.value = excerpt(value);
  }
}

/** The reading of a file that was refused. Any other error is passed on. */
export function refusedReading<Field extends string>(
  error: unknown,
  layout: Layout<Field> | null = null,
): Reading<never, never, Field> {
  if (!(error instanceof FileRefused)) throw error;
  return { rows: [], problems: [], layout, refusal: error.problem };
}
