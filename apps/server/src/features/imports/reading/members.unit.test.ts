import { readFileSync } from 'node:fs';
import { strToU8, zipSync } from 'fflate';
import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import expected from '../fixtures/members/expected.json';
import { readMembers, type MemberOptions } from './members';

const today = '2027-01-06';
const read = (text: string | Uint8Array, options: Partial<MemberOptions> = {}) =>
  readMembers(Buffer.from(text), { today, ...options });
const SANNE = { number: '12345678', name: 'Sanne de Vries' };

function workbook(sheets: Record<string, string[][]>) {
  const names = Object.keys(sheets);
  const cell = (text: string, column: number, row: number) =>
    `<c r="${'ABCD'[column]}${row + 1}" t="inlineStr"><is><t>${text}</t></is></c>`;
  const sheet = (rows: string[][]) =>
    rows.map(
      (cells, r) => `<row r="${r + 1}">${cells.map((c, i) => cell(c, i, r)).join('')}</row>`,
    );
  const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet';
  const parts = {
    'xl/workbook.xml': `<workbook><sheets>${names.map((name, i) => `<sheet name="${name}" r:id="r${i}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${names.map((_, i) => `<Relationship Id="r${i}" Type="${type}" Target="worksheets/${i}.xml"/>`).join('')}</Relationships>`,
    ...Object.fromEntries(
      Object.values(sheets).map((rows, i) => [
        `xl/worksheets/${i}.xml`,
        `<worksheet><sheetData>${sheet(rows).join('')}</sheetData></worksheet>`,
      ]),
    ),
  };
  return zipSync(Object.fromEntries(Object.entries(parts).map(([k, v]) => [k, strToU8(v)])));
}

test.each(Object.entries(expected))(
  '%s gives its expected rows and problems',
  async (name, want) => {
    const reading = await read(
      readFileSync(new URL(`../fixtures/members/${name}`, import.meta.url)),
    );
    expect(reading.rows).toEqual(want.rows);
    expect(reading.problems).toMatchObject(want.problems);
  },
);

test.each([
  [
    'a title without separators',
    'Ledenlijst, januari\n\nBondsnummer;Naam\n12345678;Sanne de Vries',
  ],
  ["Excel's separator line", 'sep=;\rnumber;name\r12345678;Sanne de Vries\r'],
  ['English split names', 'Surname,First name,Federation no.\nde Vries,Sanne,12345678'],
  ['a surname headed Naam', 'Voornaam;Naam;Bondsnr\nSanne;de Vries;12345678'],
  ['a whole name beside a first name', 'Voornaam;Naam;Bondsnr\nSanne;Sanne de Vries;12345678'],
  ['a parent beside the member', 'Naam (ouder);Naam (lid);Bondsnr\nJo;Sanne de Vries;12345678'],
  ['no heading, name first', 'Sanne de Vries\t12345678'],
  ['a member number of eight digits', 'Lidnummer;Naam\n12345678;Sanne de Vries'],
  ['thousands points and a total', 'nummer;naam\n12.345.678;Sanne de Vries\nTotaal;1'],
  ['a number with decimals', 'number,name\n12345678.0,Sanne\u00a0de  Vries '],
  ['an exact exponent', 'number;name\n1,2345678E+07;Sanne de Vries'],
  ['a number guarded as text', 'number,name\n="12345678", "Sanne de Vries"'],
  ['dashes for what is unknown', 'number;name;email;dob\n12345678;Sanne de Vries;-;n.v.t.'],
])('reads a list with %s', async (_, text) => {
  expect(await read(text)).toMatchObject({ rows: [SANNE], problems: [], refusal: null });
});

test.each([
  '1988-03-24',
  '24.03.1988',
  '3/24/88',
  '24-mrt-88',
  'March 24, 1988',
  '32226',
  '19880324',
])('reads the birth date %s', async (date) => {
  const { rows } = await read(`number;name;Geb. datum\n12345678;Sanne;${date}`);
  expect(rows[0]?.birthDate).toBe('1988-03-24');
});

test('names each bad row by its line in the file, also after a line break in a cell', async () => {
  const { rows, problems } = await read(
    'number,name,email,birth date\n12345678,"Sanne\nde Vries",,\n\n22222222,B,b@,\n' +
      '33333333,C,,2030-01-01\n44444444,Vries, D,d@example.org,1990-01-01\n101,E,,',
  );
  expect(rows).toEqual([SANNE]);
  expect(problems.map(({ line, code }) => [line, code])).toEqual([
    [5, 'email_invalid'],
    [6, 'birth_date_invalid'],
    [7, 'cells_extra'],
    [8, 'number_invalid'],
  ]);
});

describe('asks instead of guessing', () => {
  test('whether the day or the month comes first', async () => {
    const file = 'number;name;born\n12345678;Sanne;5-5-1990\n23456789;René;4-3-1988';
    expect((await read(file)).refusal).toEqual({
      code: 'date_order_unclear',
      line: 3,
      value: '4-3-1988',
    });
    expect((await read(file, { dateOrder: 'month-first' })).rows[1]?.birthDate).toBe('1988-04-03');
  });

  test("which column has the number, when only the club's own is recognised", async () => {
    const file = 'Lidnummer;Code;Naam\n101;12345678;Sanne de Vries';
    const asked = await read(file);
    expect(asked.refusal).toMatchObject({ code: 'column_missing', value: 'number' });
    expect(asked.layout?.headings[1]).toEqual({ title: 'Code', example: '12345678' });
    expect((await read(file, { columns: { number: 1 } })).rows).toEqual([SANNE]);
  });

  test('which of two equal columns is meant', async () => {
    const file = 'number;name;name\n12345678;Jo;Sanne de Vries';
    expect((await read(file)).refusal).toMatchObject({ code: 'column_unclear', value: 'name' });
    expect((await read(file, { columns: { name: 2 } })).rows).toEqual([SANNE]);
  });

  test('which sheet is meant, when several hold a list', async () => {
    const heading = ['Bondsnummer', 'Naam'];
    const current = [heading, Object.values(SANNE)];
    expect((await read(workbook({ Uitleg: [['Lees mij']], Leden: current }))).rows).toEqual([
      SANNE,
    ]);
    const two = workbook({ Oud: [heading, ['23456789', 'René']], Leden: current });
    expect((await read(two)).refusal).toMatchObject({ code: 'sheet_unclear', value: 'Oud, Leden' });
    expect((await read(two, { sheet: 'Leden' })).rows).toEqual([SANNE]);
  });
});

test.each([
  ['file_empty', ''],
  ['file_empty', 'number,name\n'],
  ['quote_unclosed', 'number,name\n12345678,"Sanne\n23456789,René\n'],
  ['format_unsupported', '<!doctype html><title>Sign in</title>'],
  ['workbook_unreadable', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['workbook_unreadable', workbook({ Leden: [['a']] }).subarray(0, 200)],
  ['too_many_rows', `number,name\n${'12345678,A\n'.repeat(100_001)}`],
])('refuses a file: %s', async (code, file) => {
  expect(await read(file)).toMatchObject({ rows: [], refusal: { code } });
});

test.each(['utf8', 'latin1'] as const)(
  'reads an accent that comes late in a long %s list',
  async (encoding) => {
    const plain = Array.from({ length: 15_000 }, (_, i) => `${10_000_000 + i};Jan Jansen\n`).join(
      '',
    );
    const { rows } = await read(Buffer.from(`${plain}23456789;Zoë`, encoding));
    expect(rows.at(-1)?.name).toBe('Zoë');
  },
);

test('any names survive any separator and line end', async () => {
  const name = fc.stringMatching(/^[A-Zé][a-zë,;|"']{0,8}( [a-z,;]{1,5})?$/);
  const layout = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(name, { minLength: 1 }), layout, async (names, config) => {
      const rows = names.map((each, i) => ({ number: String(10_000_000 + i), name: each }));
      expect((await read(`\ufeff${Papa.unparse(rows, config)}`)).rows).toEqual(rows);
    }),
    { seed: 1 },
  );
});

test.each([
  ['x', false],
  ['ja', undefined],
])('under an Active cell "%s", an empty one reads as %s', async (mark, active) => {
  const { rows } = await read(`nummer;naam;actief\n12345678;Sanne;${mark}\n23456789;Daan;`);
  expect(rows.map((row) => row.active)).toEqual([true, active]);
});
