import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { clubmatch } from '../testing/command-line';
import { setUpWorld } from '../testing/world';

const world = setUpWorld();
const sample = (name: string) =>
  fileURLToPath(new URL(`../features/imports/fixtures/${name}`, import.meta.url));

test('the operator imports no row of a faulty list, unless told to skip the bad ones, and can undo that', async () => {
  const club = await world.club({ name: 'LTC Ace' });
  const run = (...more: string[]) =>
    clubmatch(['import', 'members', sample('members/bad-rows.csv'), '--club', 'ltc ace', ...more], {
      DATABASE_URL: world.databaseUrl,
    });
  const names = () => club.act(({ db }) => db.selectFrom('listEntry').select('fullName').execute());

  const refused = await run();
  expect(refused.exitCode).toBe(1);
  expect(refused.stderr).toContain('Line 3: A spreadsheet rounded this number');
  expect(await names()).toEqual([]);

  expect((await run('--skip-bad-rows')).stdout).toContain('Added: 2.');
  expect(await names()).toHaveLength(2);

  const undo = await clubmatch(['import', 'undo', 'members'], { DATABASE_URL: world.databaseUrl });
  expect(undo.stdout).toContain('is undone.');
  expect(await names()).toEqual([]);
});
