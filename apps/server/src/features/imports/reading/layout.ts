import type { FileChoices } from '@clubmatch/domain/imports';
import { recogniseTitles, type ColumnsWhere, type Vocabulary } from './columns';
import { excerpt, FileRefused, RowFault, type Layout } from './reading';
import type { SheetRow } from './sheet';
import type { Table } from './table';

const SAMPLE_ROWS = 200;

/** Decides which column holds which field. `question` is what must be answered before reading on. */
export function layOut<Field extends string>(
  table: Table & { rivals?: boolean },
  vocabulary: Vocabulary<Field>,
  chosen: FileChoices<Field>['columns'] = {},
): { layout: Layout<Field>; question: FileRefused | undefined } {
  const sample = table.rows.slice(0, SAMPLE_ROWS);
  const width = table.titles?.length ?? Math.max(0, ...sample.map((row) => row.cells.length));
  const values = Array.from({ length: width }, (_, position) =>
    sample.flatMap((row) => row.cells[position] || []),
  );
  const columnsWhere: ColumnsWhere = (fits) =>
    values.flatMap((column, position) =>
      column.filter(fits).length * 2 > column.length ? position : [],
    );
  const { columns: recognised, unclear } = table.titles
    ? recogniseTitles(table.titles, vocabulary, columnsWhere)
    : { columns: vocabulary.untitled(columnsWhere), unclear: [] };

  const columns: Layout<Field>['columns'] = {};
  for (const field of vocabulary.fields) {
    const isTaken = Object.values(chosen).includes(recognised[field]);
    const position = chosen[field] === undefined && !isTaken ? recognised[field] : chosen[field];
    if (typeof position === 'number' && position < width) columns[field] = position;
  }
  const headings = values.map((column, position) => ({
    title: excerpt(table.titles?.[position] ?? ''),
    example: excerpt(column[0] ?? ''),
  }));
  const layout = { sheets: table.sheets, sheet: table.sheet, headings, columns };

  const undecided = unclear.find((field) => chosen[field] === undefined);
  const missing = vocabulary.missing(columns, columnsWhere);
  const ask = (...question: ConstructorParameters<typeof FileRefused>) => ({
    layout,
    question: new FileRefused(...question),
  });
  if (table.rivals) return ask('sheet_unclear', table.sheets.join(', '));
  if (undecided) return ask('column_unclear', undecided);
  if (missing) return ask('column_missing', missing);
  return { layout, question: undefined };
}

export type Cells<Field extends string> = (field: Field) => string;

/** A row's values by field; empty for a field without a column. */
export function cellsOf<Field extends string>(row: SheetRow, layout: Layout<Field>): Cells<Field> {
  return (field) => row.cells[layout.columns[field] ?? -1] ?? '';
}

/** A separator inside an unquoted value moves every later value one column on. */
export function refuseExtraCells(row: SheetRow, layout: Layout<string>): void {
  const extra = row.cells.slice(layout.headings.length).find(Boolean);
  if (extra) throw new RowFault('cells_extra', extra);
}
