import Papa from 'papaparse';
import { FileRefused } from './reading';
import { addRow, HEADING_DEPTH, type Sheet, type SheetRow } from './sheet';
import { lineCounter, tidy } from './text';

/** In order of preference: a comma is the likeliest to be part of a name. */
const SEPARATORS = ['\t', ';', '|', ','];

/**
 * The separator that splits the most rows. Papa Parse's own guess wants rows of equal width, which
 * a title above a two-column list already spoils.
 */
function separatorOf(text: string): string {
  const rowsSplit = SEPARATORS.map(
    (delimiter) =>
      Papa.parse<string[]>(text, { delimiter, preview: HEADING_DEPTH * 2 }).data.filter(
        (cells) => cells.filter((cell) => cell.trim()).length > 1,
      ).length,
  );
  return SEPARATORS[rowsSplit.indexOf(Math.max(...rowsSplit))] ?? ',';
}

/** Undoes what keeps a cell text in a spreadsheet: `="0123"`, and an apostrophe before a formula. */
const unguard = (cell: string) => cell.replace(/^=?"(.*)"$/, '$1').replace(/^'(?='*[=+\-@])/, '');

export function readDelimited(text: string): Sheet {
  const rows: SheetRow[] = [];
  const lineAt = lineCounter(text);
  let rowStart = 0;
  Papa.parse<string[]>(text, {
    delimiter: separatorOf(text),
    newline: '\n',
    step({ data, errors, meta }) {
      const line = lineAt(rowStart);
      rowStart = meta.cursor;
      // A stray quote swallows the rows after it, so the rest of the file cannot be trusted.
      if (errors.length > 0) throw new FileRefused('quote_unclosed', '', line);
      addRow(rows, { line, cells: data.map((cell) => unguard(tidy(cell))) });
    },
  });
  return { name: null, rows };
}
