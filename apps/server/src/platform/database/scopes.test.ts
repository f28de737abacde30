import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { setUpWorld } from '../../testing/world';
import { refuseOn } from '../refusal';
import { withClient } from './pool';
import { inClub, inSystem } from './scopes';

const world = setUpWorld();

test('every table is under row-level security, which is not forced on its owner and so on pg_dump', async () => {
  const { rows } = await inSystem(world.services, ({ db }) =>
    sql`select relname from pg_class
        where relnamespace = 'public'::regnamespace and relkind = 'r'
          and not (relrowsecurity and not relforcerowsecurity)`.execute(db),
  );
  expect(rows).toEqual([{ relname: 'migration' }]);
});

test("every view runs with its reader's rights", async () => {
  const { rows } = await inSystem(world.services, ({ db }) =>
    sql`select relname from pg_class
        where relnamespace = 'public'::regnamespace and relkind = 'v'
          and not coalesce('security_invoker=true' = any(reloptions), false)`.execute(db),
  );
  expect(rows).toEqual([]);
});

test('a query with no filter sees one club, and cannot write to another or read credentials', async () => {
  const [ours, theirs] = [await world.club(), await world.club()];
  const [sanne] = [await ours.member(), await theirs.member()];

  expect(await sanne.act(({ db }) => db.selectFrom('member').select('id').execute())).toEqual([
    { id: sanne.id },
  ]);
  const entry = { clubId: theirs.id, federationNo: '12345678', fullName: 'Daan' };
  await expect(
    sanne.act(({ db }) => db.insertInto('listEntry').values(entry).execute()),
  ).rejects.toThrow(/row-level security/);
  await expect(
    sanne.act(({ db }) => db.selectFrom('account').selectAll().execute()),
  ).rejects.toThrow(/permission denied/);
});

test('a query gets the same plan whichever club asks first', async () => {
  const established = await world.club();
  await established.act(({ db }) =>
    sql`insert into list_entry (federation_no, full_name)
        select number, 'Daan' from generate_series(20000001, 20000200) number`.execute(db),
  );
  await withClient(world.services.connection.pool, (client) => client.query('analyze list_entry'));
  const [forEstablished, forNew] = await Promise.all(
    [established, await world.club()].map((club) =>
      club.act(({ db }) => sql`explain select * from list_entry`.execute(db)),
    ),
  );
  expect(forNew.rows).toEqual(forEstablished.rows);
});

test('a swallowed database error does not pass for a commit', async () => {
  const club = await world.club();
  await expect(
    club.act(({ db }) => sql`select 1 / 0`.execute(db).catch(() => 'fine')),
  ).rejects.toThrow(/rolled back/);
});

test('a violated constraint becomes its refusal, and the work before it is undone', async () => {
  const club = await world.club();
  const entry = { federationNo: '12345678', fullName: 'Daan' };
  const twice = club.act(async ({ db }) => {
    await db.insertInto('listEntry').values(entry).execute();
    await db
      .insertInto('listEntry')
      .values(entry)
      .execute()
      .catch(refuseOn({ list_entry_pkey: 'invalid_input' }));
  });
  await expect(twice).rejects.toMatchObject({ code: 'invalid_input' });
  expect(await club.act(({ db }) => db.selectFrom('listEntry').selectAll().execute())).toEqual([]);
});

test("a write moves its own club's version only", async () => {
  const [ours, theirs] = [await world.club(), await world.club()];
  const versionOf = ({ id }) => inClub(world.services, id, 'read', async ({ version }) => version);
  const before = [await versionOf(ours), await versionOf(theirs)];
  await ours.member();
  expect(await versionOf(ours)).toBeGreaterThan(before[0]);
  expect(await versionOf(theirs)).toBe(before[1]);
});
