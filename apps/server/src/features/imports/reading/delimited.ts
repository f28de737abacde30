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
const unguard = (cell: string) =>
  cell.replace(/^=?"([^"]*)"$/, '$1').replace(/^'(?='*[=+\-@])/, '');

/**
 * A typed value can open with a quoted word, as in `"Open" toernooi`. Papa Parse would look for its
 * closing quote in the rows after it, so such a value is put between quotes as a whole.
 */
function quoteStrayQuotes(text: string, delimiter: string): string {
  const ends = `${delimiter}\\n`;
  const quoted = `"[^"]*(?:""[^"]*)*" *(?![^${ends}])`;
  const stray = `"[^"\\n]*"[^${ends}]*`;
  return text.replace(
    new RegExp(`(?<![^${ends}])(?:${quoted}|(${stray}))`, 'g'),
    (value, isStray?: string) => (isStray ? `"${value.replaceAll('"', '""')}"` : value),
  );
}

export function readDelimited(saved: string): Sheet {
  const delimiter = separatorOf(saved);
  const text = quoteStrayQuotes(saved, delimiter);
  const rows: SheetRow[] = [];
  const lineAt = lineCounter(text);
  let rowStart = 0;
  Papa.parse<string[]>(text, {
    delimiter,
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
