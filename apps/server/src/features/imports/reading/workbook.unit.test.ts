import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { readWorkbook } from './workbook';

/** A workbook with one sheet. A number is written as a date. */
function workbook(rows: (string | number | null)[][], { settings = '', merged = [] } = {}) {
  const cell = (value, ref) =>
    typeof value === 'number'
      ? `<c r="${ref}" s="1"><v>${value}</v></c>`
      : value && `<c r="${ref}" t="inlineStr"><is><t>${value}</t></is></c>`;
  const data = rows.map(
    (row, y) =>
      `<row r="${y + 1}">${row.map((value, x) => cell(value, `${'ABC'[x]}${y + 1}`)).join('')}</row>`,
  );
  const merges = merged.map((ref) => `<mergeCell ref="${ref}"/>`);
  const relations = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${relations}"><workbookPr ${settings}/><sheets><sheet name="Banen" sheetId="1" r:id="rId7"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="rId7" Type="${relations}/worksheet" Target="worksheets/sheet3.xml"/></Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    'xl/worksheets/sheet3.xml': `<worksheet><sheetData>${data.join('')}</sheetData><mergeCells>${merges.join('')}</mergeCells></worksheet>`,
  };
  return zipSync(Object.fromEntries(Object.entries(parts).map(([k, v]) => [k, strToU8(v)])));
}

const cellsOf = async (bytes) => (await readWorkbook(bytes))[0].rows.map(({ cells }) => cells);

test.each([
  ['', 46473],
  ['date1904="false"', 46473],
  ['date1904="1"', 45011],
  ['date1904="true"', 45011],
])('a date is read in the calendar that the workbook names: %s', async (settings, serial) => {
  expect(await cellsOf(workbook([[serial]], { settings }))).toEqual([['2027-03-27 00:00']]);
});

test('a cell that is merged down counts for each of its rows that holds something', async () => {
  const rows = [
    [null, null, null],
    [null, 46473, 'Baan 1'],
    [null, null, 'Baan 2'],
    [null, null, null],
    [null, null, 'Baan 3'],
  ];
  expect(await cellsOf(workbook(rows, { merged: ['B2:B4'] }))).toEqual([
    ['', '2027-03-27 00:00', 'Baan 1'],
    ['', '2027-03-27 00:00', 'Baan 2'],
    ['', '', 'Baan 3'],
  ]);
});
