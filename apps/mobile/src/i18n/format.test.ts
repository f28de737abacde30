import { createFormat } from './format';
import { words } from './words';

// Just after midnight at the club, when it is still yesterday in UTC.
const clubTime = () => '2027-01-06T00:30:00+01:00';
const en = createFormat('en', clubTime);
const nl = createFormat('nl', clubTime);

test("a time reads as the club's clock shows it, whatever its offset", () => {
  expect(en.moment('2027-01-12T19:30:00+01:00')).toBe('Tue 12 Jan · 19:30');
  expect(nl.moment('2027-03-28T13:00:00+02:00')).toBe('Zo 28 mrt · 13:00');
  expect(en.moment('2027-01-12T23:30:00-11:00')).toBe('Tue 12 Jan · 23:30');
  expect(en.range('2027-01-12T23:00:00+01:00', 90)).toBe('23:00–00:30');
});

test.each([
  ['2027-01-06T23:59:00+01:00', 'today', 'vandaag'],
  ['2027-01-05T23:59:00+01:00', 'yesterday', 'gisteren'],
  ['2027-01-07', 'tomorrow', 'morgen'],
  ['2026-12-31', 'Thursday', 'donderdag'],
  ['2026-12-30', 'Wed 30 Dec', 'Wo 30 dec'],
  ['2025-05-13', '13 May 2025', '13 mei 2025'],
])('%s is %s', (iso, english, dutch) => {
  expect([en.relativeDay(iso), nl.relativeDay(iso)]).toEqual([english, dutch]);
});

test('numbers follow the language', () => {
  expect([en.number(1142), nl.number(1142)]).toEqual(['1,142', '1.142']);
  expect([en.signed(12), nl.signed(-0.4, 1), en.signed(-0)]).toEqual(['+12', '−0,4', '0']);
});

test('Dutch and English fill in the same values', () => {
  const blanksIn = (tree) =>
    typeof tree === 'string'
      ? [...new Set(tree.match(/{{(?!count)\w+/g))].sort()
      : Object.fromEntries(Object.entries(tree).map(([key, branch]) => [key, blanksIn(branch)]));
  expect(blanksIn(words.nl)).toEqual(blanksIn(words.en));
});
