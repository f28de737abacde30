import { FILE_LIMITS } from '@clubmatch/domain/imports';
import { FileRefused } from './reading';

export interface SheetRow {
  line: number;
  cells: string[];
}

/** A grid of tidy text without its blank rows: what delimited text and workbooks are read into. */
export interface Sheet {
  name: string | null;
  rows: SheetRow[];
}

/** Room for the title and heading rows above a table that is at the limit. */
export const HEADING_DEPTH = 50;

export function addRow(rows: SheetRow[], row: SheetRow): void {
  if (!row.cells.some((cell) => /[\p{L}\p{N}]/u.test(cell))) return;
  if (rows.length >= FILE_LIMITS.rows + HEADING_DEPTH) throw new FileRefused('too_many_rows');
  if (row.cells.slice(FILE_LIMITS.columns).some(Boolean)) {
    throw new FileRefused('too_many_columns', '', row.line);
  }
  rows.push({ line: row.line, cells: row.cells.slice(0, FILE_LIMITS.columns) });
}
