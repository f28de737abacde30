import { expect, test } from 'vitest';
import { shortName } from './short-names';

test('a name is as short as it can be without being mistaken for another', () => {
  const names = ['Bram de Wit', 'Sanne de Vries', 'Sanne Bos', 'Tom Visser', 'Tom Vos', 'Tom'];
  expect(names.map((name) => shortName(name, names))).toEqual([
    'Bram',
    'Sanne V.',
    'Sanne B.',
    'Tom Visser',
    'Tom Vos',
    'Tom',
  ]);
});
