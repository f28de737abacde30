import { FILE_LIMITS } from '@clubmatch/domain/imports';
import { titledFields, type Vocabulary } from './columns';
import { FileRefused } from './reading';
import { HEADING_DEPTH, type Sheet, type SheetRow } from './sheet';

/** The part of a file that holds the data. */
export interface Table {
  sheets: string[];
  sheet: string | null;
  /** Null when the file has no heading row. */
  titles: string[] | null;
  rows: SheetRow[];
}

const filled = (row: SheetRow) => row.cells.filter(Boolean);
const hasDigits = (row: SheetRow) => row.cells.some((cell) => /\d/.test(cell));

/** A closing row such as "Totaal;214", which holds no date, time or federation number. */
const isTotal = (row: SheetRow) =>
  /^(totaal|total|aantal)\b/i.test(filled(row)[0] ?? '') &&
  !row.cells.some((cell) => /\d{7}|\d[:/-]\d/.test(cell));

/** The heading is the row near the top that names the most fields; what is above it is a title. */
function locate(sheet: Sheet, vocabulary: Vocabulary<string>) {
  const top = sheet.rows.slice(0, HEADING_DEPTH);
  const scores = top.map((row) => {
    const fields = titledFields(row.cells, vocabulary);
    return fields === 1 && hasDigits(row) ? 0 : fields;
  });
  const score = Math.max(0, ...scores);
  const first = score > 0 ? scores.indexOf(score) : top.findIndex((row) => filled(row).length > 1);
  const rows = sheet.rows.slice(Math.max(0, first));
  const heading = rows[0] && (score > 0 || !hasDigits(rows[0])) ? rows[0] : undefined;
  // Exports that were laid out for print repeat their heading on every page.
  const headingText = heading?.cells.join('\n');
  return {
    score,
    sheet: sheet.name,
    titles: heading?.cells ?? null,
    rows: rows.filter((row) => row.cells.join('\n') !== headingText && !isTotal(row)),
  };
}

/** Finds the table among a file's sheets. `rivals` tells that another sheet could be meant. */
export function findTable(
  sheets: Sheet[],
  vocabulary: Vocabulary<string>,
  chosenSheet: string | undefined,
): Table & { rivals: boolean } {
  const tables = sheets
    .filter((sheet) => sheet.rows.length > 0)
    .map((sheet) => locate(sheet, vocabulary))
    .sort((a, b) => b.score - a.score);
  const chosen = tables.find((table) => table.sheet === chosenSheet);
  const table = chosen ?? tables[0];
  if (!table) throw new FileRefused('file_empty');
  if (table.rows.length > FILE_LIMITS.rows) throw new FileRefused('too_many_rows');
  const unknownChoice = chosenSheet !== undefined && table.sheet !== null;
  const rivals = tables.some((other) => other !== table && other.score >= Math.min(2, table.score));
  return {
    sheets: tables.flatMap(({ sheet }) => sheet ?? []),
    sheet: table.sheet,
    titles: table.titles,
    rows: table.rows,
    rivals: !chosen && (rivals || unknownChoice),
  };
}
