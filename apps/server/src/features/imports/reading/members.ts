import {
  FILE_LIMITS,
  type FileChoices,
  type MemberField,
  type RowProblem,
} from '@clubmatch/domain/imports';
import { cellsOf, layOut, refuseExtraCells, type Cells } from './layout';
import { MEMBER_VOCABULARY } from './member-columns';
import { FileRefused, refusedReading, RowFault, type Layout, type Reading } from './reading';
import { openSource } from './source';
import { readSpelledTime, settleDateOrder, type DateHabits } from './spelled-time';
import { findTable, type Table } from './table';

export interface MemberRow {
  number: string;
  name: string;
  email?: string;
  birthDate?: string;
  active?: boolean;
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

const NUMBER_LENGTH = 8;
/** Shorter than this is a club's own number, not a federation number that lost its zeros. */
const SHORTEST_NUMBER = 6;
const NOT_FILLED_IN = /^([-–?.:x0]*|n\.?v\.?t\.?|n\/?a|geen|none|onbekend|unknown|null)$/i;
const EMAIL = /^[^\s@<>(),;:"]{1,64}@([\p{L}\p{N}-]+\.)+\p{L}{2,}$/u;
const LONGEST_EMAIL = 254;

/** The digits of a federation number, without what a spreadsheet adds to a number. */
function digitsOf(cell: string): string {
  if (!cell) throw new RowFault('number_missing');
  const text = cell.normalize('NFKC').replace(/^'/, '');
  const [, lead, decimals = '', exponent] = /^(\d)(?:[.,](\d+))?e\+?(\d+)$/i.exec(text) ?? [];
  if (exponent && decimals.length < +exponent) throw new RowFault('number_rounded', cell);
  const digits = exponent
    ? String(Number(`${lead}.${decimals}e${exponent}`))
    : text.replace(/[.,]00?$/, '').replace(/[.,](?=\d{3}\b)| /g, '');
  const fits = digits.length >= SHORTEST_NUMBER && digits.length <= NUMBER_LENGTH;
  if (!fits || !/^\d+$/.test(digits)) throw new RowFault('number_invalid', cell);
  return digits;
}

function nameOf(cell: Cells<MemberField>): string {
  const [name, first, last] = [cell('name'), cell('firstName'), cell('lastName')];
  // Beside a "Voornaam" and no "Achternaam", a "Naam" is often the surname alone.
  const isWhole = last ? !first : !first || name.includes(first) || /[.,]/.test(name + first);
  if (name && isWhole) return name;
  return [first, cell('infix'), last || name].filter(Boolean).join(' ');
}

/** Of several addresses in one cell, the first. */
function emailOf(cell: string): string {
  const address = /<(.+?)>/.exec(cell.slice(0, LONGEST_EMAIL))?.[1] ?? cell.split(/[;,] ?| \/ /)[0];
  const email = (address ?? '').toLowerCase().replace(/^mailto:/, '');
  if (email.length > LONGEST_EMAIL || !EMAIL.test(email)) throw new RowFault('email_invalid', cell);
  return email;
}

function birthDateOf(cell: string, habits: DateHabits, today: string): string {
  const date = readSpelledTime(cell, habits)?.date;
  if (!date || date < '1900' || date > today) throw new RowFault('birth_date_invalid', cell);
  return date;
}

function activeOf(cell: string): boolean {
  if (/^(ja?|y|yes|true|waar|1|x|actief|active)$/i.test(cell)) return true;
  if (/^(n|nee|no|false|onwaar|0|inactief|inactive)$/i.test(cell)) return false;
  throw new RowFault('active_invalid', cell);
}

/** In a column that holds nothing but crosses, an empty cell says no. */
const isTicked = (cells: string[]) =>
  cells.some(Boolean) && cells.every((cell) => /^x?$/i.test(cell));

function readRows(table: Table, layout: Layout<MemberField>, options: MemberOptions) {
  const birthDates = table.rows.map((row) => ({
    line: row.line,
    text: cellsOf(row, layout)('birthDate'),
  }));
  const habits = {
    order: options.dateOrder ?? settleDateOrder(birthDates),
    latestYear: Number(options.today.slice(0, 4)),
  };
  const ticked = isTicked(table.rows.map((row) => cellsOf(row, layout)('active')));
  const rows = new Map<string, MemberRow>();
  const problems: MemberProblem[] = [];
  for (const row of table.rows) {
    const cell = cellsOf(row, layout);
    const about = { line: row.line, name: nameOf(cell) };
    let number: string | undefined;
    try {
      const digits = digitsOf(cell('number'));
      number = digits.padStart(NUMBER_LENGTH, '0');
      refuseExtraCells(row, layout);
      if (rows.has(number)) throw new RowFault('number_repeated', number);
      if (!about.name) throw new RowFault('name_missing', number);
      if (about.name.length > FILE_LIMITS.textLength)
        throw new RowFault('text_too_long', about.name);
      const member: MemberRow = { number, name: about.name };
      if (!NOT_FILLED_IN.test(cell('email'))) member.email = emailOf(cell('email'));
      if (!NOT_FILLED_IN.test(cell('birthDate'))) {
        member.birthDate = birthDateOf(cell('birthDate'), habits, options.today);
      }
      if (cell('active')) member.active = activeOf(cell('active'));
      else if (ticked) member.active = false;
      rows.set(number, member);
      if (digits !== number)
        problems.push({ ...about, number, code: 'number_padded', value: number });
    } catch (fault) {
      if (!(fault instanceof RowFault)) throw fault;
      problems.push({ ...about, number, code: fault.code, value: fault.value });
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
