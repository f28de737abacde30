/** A cell that is merged down over several rows holds its value in the first of them only. */
import { strFromU8, type Unzipped } from 'fflate';

export const partText = (parts: Unzipped, name: string) =>
  strFromU8(parts[name] ?? new Uint8Array());

/** The opening tags with this name, under any namespace prefix. */
const tags = (xml: string, name: string) =>
  xml.match(new RegExp(`<(?:\\w+:)?${name}\\s[^<>]*>`, 'g')) ?? [];

const attribute = (tag: string, name: string) =>
  new RegExp(`[\\s:]${name}=["']([^"']*)`).exec(tag)?.[1] ?? '';

/** The XML of the workbook's sheet at this position. */
function sheetText(parts: Unzipped, position: number): string {
  const id = attribute(tags(partText(parts, 'xl/workbook.xml'), 'sheet')[position] ?? '', 'id');
  const relations = tags(partText(parts, 'xl/_rels/workbook.xml.rels'), 'Relationship');
  const target = attribute(relations.find((tag) => attribute(tag, 'Id') === id) ?? '', 'Target');
  return partText(parts, target.startsWith('/') ? target.slice(1) : `xl/${target}`);
}

const columnOf = (letters: string) =>
  [...letters].reduce((column, letter) => column * 26 + letter.charCodeAt(0) - 64, 0) - 1;

/** Copies each merged value into the later rows that it spans. A row that is empty stays so. */
export function fillMergedCells(grid: string[][], parts: Unzipped, position: number): void {
  for (const tag of tags(sheetText(parts, position), 'mergeCell')) {
    const [, letters, first, last] =
      /^([A-Z]+)(\d+):[A-Z]+(\d+)$/.exec(attribute(tag, 'ref')) ?? [];
    if (!letters) continue;
    const column = columnOf(letters);
    const [top, ...below] = grid.slice(Number(first) - 1, Number(last));
    for (const row of below) if (row.some(Boolean)) row[column] = top?.[column] ?? '';
  }
}
