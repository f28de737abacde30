import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

const SOURCE = join(import.meta.dirname, '../../..');
const CHANGES_A_MATCH = [
  /(insertInto|updateTable|deleteFrom)\('match(Player)?\b/,
  /(insert into|update|delete from) match(_player)?\b(?! set revision = revision \+ 1 where)/,
  /\b(confirm_result|auto_confirm_results|void_result)\(/,
];

test('no file outside this folder changes a match', () => {
  const writers = readdirSync(SOURCE, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.ts') && !/\.test\.ts$|testing|demo/.test(path))
    .filter((path) => {
      const source = readFileSync(join(SOURCE, path), 'utf8');
      return CHANGES_A_MATCH.some((pattern) => pattern.test(source));
    });
  const folders = new Set(writers.map((path) => join(SOURCE, path, '..')));
  expect([...folders]).toEqual([import.meta.dirname]);
});
