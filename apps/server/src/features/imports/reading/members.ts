import {
  FILE_LIMITS,
  type FileChoices,
  type MemberField,
  type RowProblem,
  type RowProblemCode,
} from '@clubmatch/domain/imports';
import { cellsOf, layOut, refuseExtraCells } from './layout';
import { MEMBER_VOCABULARY } from './member-columns';
import { isPlaceholderDate } from './member-dates';
import { nameOf } from './member-name';
import { detailsOf, type ListHabits, type MemberDetails } from './member-row';
import { digitsOf, NUMBER_LENGTH, sportsIn } from './member-values';
import {
  excerpt,
  FileRefused,
  refusedReading,
  RowFault,
  type Layout,
  type Reading,
} from './reading';
import { openSource } from './source';
import { settleDateOrder } from './spelled-time';
import { findTable, type Table } from './table';

export interface MemberRow extends MemberDetails {
  number: string;
  name: string;
}

/** Names who the row was about, as far as that could be read: they are not absent from the file. */
export interface MemberProblem extends RowProblem {
  number?: string;
  name: string;
}

export interface MemberOptions extends FileChoices<MemberField> {
  /** Nobody is born later, which also settles two-digit years. */
  today: string;
}

export type MemberReading = Reading<MemberRow, MemberProblem, MemberField>;

function habitsOf(table: Table, layout: Layout<MemberField>, options: MemberOptions): ListHabits {
  const column = (field: MemberField) => table.rows.map((row) => cellsOf(row, layout)(field));
  const dates = table.rows.flatMap((row) =>
    (['birthDate', 'endDate'] as const)
      .map((field) => ({ line: row.line, text: cellsOf(row, layout)(field) }))
      .filter(({ text }) => !isPlaceholderDate(text)),
  );
  const titleOf = (field: MemberField) => layout.headings[layout.columns[field] ?? -1]?.title ?? '';
  const [active, genders] = [column('active'), column('gender')];
  return {
    today: options.today,
    order: options.dateOrder ?? settleDateOrder(dates),
    ticked: active.some(Boolean) && active.every((cell) => /^x?$/i.test(cell)),
    boysAndGirls:
      genders.some((cell) => /^j$/i.test(cell)) && !genders.some((cell) => /^[vf]$/i.test(cell)),
    // Beside a column for padel, one without a sport is for tennis.
    ratingsByRow: (['tennisSingles', 'tennisDoubles'] as const).filter(
      (field) => layout.columns.padelDoubles === undefined && sportsIn(titleOf(field)).length === 0,
    ),
  };
}

const sameName = new Intl.Collator('nl', { sensitivity: 'base', ignorePunctuation: true });

/** Some lists have a row per sport or per membership. The member is active if any of them is. */
function combine(earlier: MemberRow, later: MemberRow): MemberRow {
  if (sameName.compare(earlier.name, later.name) !== 0) {
    throw new RowFault('number_repeated', later.number);
  }
  const { active, lastDay: _, ...member } = { ...later, ...earlier };
  const ratings = { ...later.ratings, ...earlier.ratings };
  const ends = [earlier, later].filter((row) => row.active === undefined).map((row) => row.lastDay);
  // A row without an end date sorts last, so the member stays.
  const lastDay = ends.sort().at(-1);
  return {
    ...member,
    ...(ends.length === 0 && { active }),
    ...(lastDay && { lastDay }),
    ...(member.ratings && { ratings }),
  };
}

function readRows(table: Table, layout: Layout<MemberField>, options: MemberOptions) {
  const habits = habitsOf(table, layout, options);
  const rows = new Map<string, MemberRow>();
  const problems: MemberProblem[] = [];
  for (const row of table.rows) {
    const cell = cellsOf(row, layout);
    const name = nameOf(cell);
    let number: string | undefined;
    const report = (code: RowProblemCode, value: string) =>
      problems.push({ line: row.line, name, number, code, value: excerpt(value) });
    try {
      const digits = digitsOf(cell('number'));
      number = digits.padStart(NUMBER_LENGTH, '0');
      refuseExtraCells(row, layout);
      if (!name) throw new RowFault('name_missing', number);
      if (name.length > FILE_LIMITS.textLength) throw new RowFault('text_too_long', name);
      const member = { number, name, ...detailsOf(cell, habits, report) };
      const earlier = rows.get(number);
      rows.set(number, earlier ? combine(earlier, member) : member);
      if (digits !== number) report('number_padded', number);
    } catch (fault) {
      if (!(fault instanceof RowFault)) throw fault;
      report(fault.code, fault.value);
    }
  }
  return { rows: [...rows.values()], problems };
}

/** Reads a member list from delimited text or a workbook. */
export async function readMembers(
  bytes: Uint8Array,
  options: MemberOptions,
): Promise<MemberReading> {
  let layout = null;
  try {
    const source = await openSource(bytes);
    if (source.format !== 'sheets') throw new FileRefused('format_unsupported');
    const table = findTable(source.sheets, MEMBER_VOCABULARY, options.sheet);
    const laidOut = layOut(table, MEMBER_VOCABULARY, options.columns);
    layout = laidOut.layout;
    if (laidOut.question) throw laidOut.question;
    if (table.rows.length === 0) throw new FileRefused('file_empty');
    return { ...readRows(table, layout, options), layout, refusal: null };
  } catch (error) {
    return refusedReading(error, layout);
  }
}
