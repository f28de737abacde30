import { readFileSync } from 'node:fs';
import { strToU8, zipSync } from 'fflate';
import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import expected from '../fixtures/members/expected.json';
import untidy from '../fixtures/members-untidy/expected.json';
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
  [
    'colour codes',
    `number;name;note\n12345678;\x1b[1;32mSanne de Vries\x1b[0m;${'a note '.repeat(50)}`,
  ],
  ['a quoted word', 'number,note,name\n12345678,"Open" of "dicht",Sanne de Vries'],
  [
    'a row per sport',
    'number;name;sport\n12345678;Sanne de Vries;Tennis\n12345678;Sanne De Vries;Padel',
  ],
  ['initials beside a first name', 'Bondsnr;Naam;Roepnaam\n12345678;Vries, S.J. de;Sanne'],
  ['a surname with its prefix last', 'Bondsnr;Achternaam;Voornaam\n12345678;Vries, de;Sanne'],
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
  expect(rows).toEqual([
    SANNE,
    { number: '22222222', name: 'B' },
    { number: '33333333', name: 'C' },
  ]);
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
  const name = fc.stringMatching(/^[A-Zé][a-zë;|"']{0,8}( [a-z;]{1,5},1)?$/);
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
  expect(rows.map((row) => row.active)).toEqual([undefined, active]);
});

test.each(Object.entries(untidy))('the untidy %s gives its expected rows', async (name, want) => {
  const file = readFileSync(new URL(`../fixtures/members-untidy/${name}`, import.meta.url));
  const { rows } = await read(file);
  expect(rows.map((row) => ({ ...row, bornFrom: undefined, lastDay: undefined }))).toEqual(
    want.rows,
  );
});

/** Sanne's row under these titles, and the codes of its notices. */
async function readSanne(titles: string, cells: string) {
  const { rows, problems } = await read(`Bondsnr;Naam;${titles}\n12345678;Sanne de Vries;${cells}`);
  expect(rows).toHaveLength(1);
  return { ...rows[0], notices: problems.map(({ code }) => code) };
}

test.each([
  ['Berg, van den, Bram', 'Bram van den Berg'],
  ['van den Berg,Bram', 'Bram van den Berg'],
  ['B.J. van den Berg (Bram)', 'Bram van den Berg'],
  ['Bos-de Wit, Anne-Marie (jeugd)', 'Anne-Marie Bos-de Wit (jeugd)'],
  ['Hof, D. van ’t', 'D. van ’t Hof'],
  ['Jan Bos, jr.', 'Jan Bos, jr.'],
  ['Jan Bos (Trainer)', 'Jan Bos (Trainer)'],
])('the name %s is %s', async (listed, name) => {
  expect((await read(`Bondsnr;Naam\n12345678;${listed}`)).rows[0]?.name).toBe(name);
});

test.each([
  ['Leeftijd', '12', '2015-01-06', []],
  ['Leeftijd (jaren)', '15 jaar', '2012-01-06', []],
  ['Geb. jaar', '15', '2015-12-31', []],
  ['Geboortedatum;Leeftijd', ';12', '2015-01-06', []],
  ['Geboortedatum;Leeftijd', '24-03-1988;12', '1988-03-24', []],
  ['Geboortedatum', '02-2016', '2016-02-29', []],
  ['Geboortedatum', '0000-00-00', undefined, []],
  ['Geboortedatum', '31-02-2015', '2015-12-31', ['birth_date_invalid']],
  ['Geboortedatum', '31-02-1980', undefined, ['birth_date_invalid']],
  ['Leeftijd', 'jong', undefined, ['birth_date_invalid']],
])('%s of %s is born on %s', async (titles, cells, birthDate, notices) => {
  const row = await readSanne(titles, cells);
  expect([row.birthDate, row.notices]).toEqual([birthDate, notices]);
});

test.each([
  ['Status', 'Opgezegd', false],
  ['Status', 'Oud-lid', false],
  ['Status', 'Niet actief', false],
  ['Status', 'Senior', undefined],
  ['Status', 'Donateur', null],
  ['Opgezegd', 'ja', false],
  ['Opgezegd', 'nee', undefined],
  ['Lid tot', '2027-01-05', false],
  ['Lid tot', '2027-01-06', undefined],
  ['Einddatum', '31-12-27', undefined],
  ['Einddatum', '30-12-1899', undefined],
  ['Einddatum', 'binnenkort', null],
  ['Opzegdatum;Einddatum', '15-11-2026;31-12-2027', undefined],
  ['Actief;Einddatum', 'nee;31-12-2027', false],
])('%s of %s makes active %s', async (titles, cells, active) => {
  const row = await readSanne(titles, cells);
  expect([row.active, row.notices.length]).toEqual([active, active === null ? 1 : 0]);
});

test.each([
  ['Speelsterkte enkel;Speelsterkte dubbel', '6;5', { tennisSingles: 6, tennisDoubles: 5 }],
  ['Speelsterkte enkel;Rating enkel', '6;6,4321', { tennisSingles: 6.4321 }],
  ['Speelsterkte (padel);Rating (padel)', '8;7.9', { padelDoubles: 7.9 }],
  ['Sport;Speelsterkte', 'Padel;7', { padelDoubles: 7 }],
  ['Sport;Tennis speelsterkte', 'Padel;7', { tennisSingles: 7 }],
  ['Pickleball doubles rating', '4', { pickleballDoubles: 4 }],
  ['DUPR rating;Bondsstatus', '3.5;1', undefined],
  ['Speelsterkte', '0', undefined],
])('%s of %s gives the ratings %o', async (titles, cells, ratings) => {
  const row = await readSanne(titles, cells);
  expect([row.ratings, row.notices]).toEqual([ratings, []]);
});

test('a member with several rows leaves when the last of them ends', async () => {
  const lastDayOf = async (...ends: string[]) => {
    const lines = ends.map((end) => `12345678;Sanne;${end}`);
    return (await read(['Bondsnummer;Naam;Einddatum', ...lines].join('\n'))).rows[0].lastDay;
  };
  expect(await lastDayOf('2027-12-31', '2027-03-31')).toBe('2027-12-31');
  expect(await lastDayOf('2026-12-31', '2027-03-31')).toBe('2027-03-31');
  expect(await lastDayOf('2027-03-31', '')).toBeUndefined();
});

test('a list in JSON is refused whole', async () => {
  const list = [{ Bondsnummer: '12345678', Naam: 'Sanne' }];
  for (const json of [list, { leden: list }])
    expect(await read(JSON.stringify(json, null, 2))).toMatchObject({
      rows: [],
      refusal: { code: 'format_unsupported' },
    });
});

test('a rating or a gender that is not understood is reported, and the member is kept', async () => {
  expect(await readSanne('Geslacht;Rating', '2;64321')).toEqual({
    ...SANNE,
    notices: ['gender_invalid', 'rating_invalid'],
  });
});

test.each([
  ['M', 'V', ['male', 'female']],
  ['M', 'J', ['female', 'male']],
  ['Man', 'X', ['male', undefined]],
])('the genders %s and %s', async (one, other, genders) => {
  const { rows } = await read(`nummer;naam;geslacht\n12345678;Sam;${one}\n23456789;Kim;${other}`);
  expect(rows.map((row) => row.gender)).toEqual(genders);
});

test('rows for one member add up, and one membership that runs keeps them active', async () => {
  const { rows } = await read(
    'nummer;naam;sport;speelsterkte;status\n' +
      '12345678;Sanne de Vries;Tennis;5;Opgezegd\n12345678;Sanne de Vries;Padel;7;Actief',
  );
  expect(rows).toEqual([{ ...SANNE, ratings: { tennisSingles: 5, padelDoubles: 7 } }]);
});
