// Walks the contract, so a route is covered from the day it is added. The club that must stay
// private is the demo club, because every feature puts its kind of data there.
import { randomUUID } from 'node:crypto';
import { OPEN_TO_UNCONFIRMED } from '@clubmatch/contract/access';
import { sql } from 'kysely';
import { beforeAll, describe, expect, test } from 'vitest';
import { inventClub } from './demo/invent-club';
import { putOnList, registerAs } from './features/accounts/testing';
import { addCourt } from './features/courts/testing';
import { inClub, inSystem } from './platform/database/scopes';
import { fullLife } from './testing/full-life';
import { ask, routes, sampleFor } from './testing/route-walk';
import { apiAt } from './testing/scenario';
import { SOME_ID } from './testing/sample-input';
import { setUpWorld } from './testing/world';

/** Opening a route to everyone is a decision, so it is written down twice. */
const PUBLIC_ROUTES = [
  'accounts.delete',
  'accounts.mailClaimCode',
  'accounts.refresh',
  'accounts.register',
  'accounts.requestReset',
  'accounts.requestSignInMail',
  'accounts.resetOptions',
  'accounts.resetPassword',
  'accounts.signIn',
  'accounts.signInByMail',
  'accounts.verifyMember',
  'clubs.registerInterest',
  'invitations.clubOfGame',
];

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;
const world = setUpWorld();
let theirs;

/** Every row of the club, by table. */
function rowsOf(clubId: string) {
  return inClub(world.services, clubId, 'read', async ({ db }) => {
    const { rows: tables } = await sql`
      select format('select %L as name, t::text as row, to_jsonb(t) ->> ''id'' as id from %I t',
        tablename, tablename) as query
      from pg_tables
      where schemaname = 'public' and has_table_privilege(quote_ident(schemaname) || '.' || quote_ident(tablename), 'select')`.execute(
      db,
    );
    const everything = tables.map((table) => table.query).join(' union all ');
    return (await sql.raw(`${everything} order by 1, 2`).execute(db)).rows;
  });
}

beforeAll(async () => {
  await inventClub(world.services.connection, world.clock.now());
  const members = await inSystem(world.services, ({ db }) =>
    db.selectFrom('member').selectAll().where('displayName', 'is not', null).execute(),
  );
  const { clubId, federationNo } = members[0];
  const rows = await rowsOf(clubId);
  const oneIdPerTable = new Map(
    rows.filter(({ id }) => id?.match(UUID)).map((row) => [row.name, row.id]),
  );
  theirs = {
    clubId,
    federationNo,
    rows,
    someIds: [...oneIdPerTable.values()],
    allIds: new Set(JSON.stringify(rows).match(UUID)),
    names: members.map((member) => member.displayName),
  };
}, 180_000);

function inputFor(route, id = SOME_ID) {
  const input = sampleFor(route, world.url, theirs.federationNo);
  return input && JSON.parse(JSON.stringify(input).replaceAll(SOME_ID, id));
}

test('only these routes are public', () => {
  const open = routes.filter((route) => route.access === 'anyone');
  expect(open.map((route) => route.name).sort()).toEqual(PUBLIC_ROUTES);
});

test('the routes under /admin, and only those, are for admins', () => {
  const misplaced = routes.filter(
    ({ access, path }) => (access === 'admin') !== path.startsWith('/admin/'),
  );
  expect(misplaced.map((route) => route.name)).toEqual([]);
});

const guarded = routes.filter((route) => route.access !== 'anyone');

describe.each(guarded.map((route) => [route.name, route]))('%s', (_name, route) => {
  test('refuses a caller without the right to it', async () => {
    const codeFor = async (api) => (await ask(api, route, inputFor(route))).code;
    expect(await codeFor(world.stranger)).toBe('signed_out');
    expect(await codeFor(apiAt(world.url, async () => 'made.up.token'))).toBe('signed_out');
    if (route.access !== 'admin') return;
    const member = await (await world.club()).member();
    expect(await codeFor(member.api)).toBe('admins_only');
  });

  test('tells another club’s admin nothing', async () => {
    const { api } = await (await world.club({ name: 'Elsewhere' })).member({ admin: true });
    const takesIds = JSON.stringify(inputFor(route) ?? {}).includes(SOME_ID);
    const toUnknownId = takesIds && (await ask(api, route, inputFor(route, randomUUID())));
    const sent = new Set();

    for (const id of takesIds ? theirs.someIds : [undefined]) {
      let { code, body } = await ask(api, route, inputFor(route, id));
      if (code === 'too_many_tries') {
        await inSystem(world.services, ({ db }) => db.deleteFrom('throttle').execute());
        ({ code, body } = await ask(api, route, inputFor(route, id)));
      }
      const answer = JSON.stringify(body ?? null);
      expect(code).not.toBe('server_error');
      // What was sent may come back, since clients choose the ids of some things they make.
      sent.add(id);
      const ids = (answer.match(UUID) ?? []).filter((each) => !sent.has(each));
      expect(ids.filter((each) => theirs.allIds.has(each))).toEqual([]);
      expect(theirs.names.filter((name) => answer.includes(name))).toEqual([]);
      // Whether the thing exists elsewhere must not show either.
      if (toUnknownId && (route.method === 'GET' || toUnknownId.code !== 'ok')) {
        expect(code).toBe(toUnknownId.code);
      }
    }
  });
});

test('after all that, the club’s data is as it was', async () => {
  expect(theirs.someIds.length).toBeGreaterThan(1);
  expect(await rowsOf(theirs.clubId)).toEqual(theirs.rows);
});

test('an unconfirmed member is refused by all but a few routes, which show no clubmate', async () => {
  const { club, mark, zoe, admin, partner, rival, other, ids } = await fullLife(world);
  const federationNo = await putOnList(club, { fullName: `Listed ${mark}` });
  const { api } = await registerAs(world, federationNo);
  await api.members.saveProfile({ name: 'Stranger', sports: [{ sport: 'tennis', selfLevel: 3 }] });
  const clubmates = [zoe, admin, partner, rival, other];
  const traces = [mark, '"jpeg"', ...clubmates.flatMap(({ id, name }) => [id, name])];

  for (const route of guarded.filter(({ name }) => name !== 'accounts.signOut')) {
    const isOpen = OPEN_TO_UNCONFIRMED.includes(route.name);
    for (const id of isOpen ? [ids.member, ids.photo, club.id] : [ids.member]) {
      const { code, body } = await ask(api, route, inputFor(route, id));
      expect(code === 'unconfirmed', route.name).toBe(!isOpen);
      expect(code, route.name).not.toBe('server_error');
      const answer = JSON.stringify(body ?? null);
      expect(
        traces.filter((trace) => answer.includes(trace)),
        route.name,
      ).toEqual([]);
    }
  }

  const { id } = await api.members.me();
  for (const route of guarded.filter(({ method }) => method === 'GET')) {
    const { body } = await ask(zoe.api, route, inputFor(route, id));
    expect(JSON.stringify(body ?? null), route.name).not.toMatch(new RegExp(`Stranger|${id}`));
  }
});

/** No member's request can read these at all. */
const SYSTEM_TABLES = `account interest_request push_device refresh_token reset_token server_secret
  session sign_in_mail throttle trusted_time`.split(/\s+/);

test('as the restricted role, a query with no filter sees one club, in every table', async () => {
  const { club, zoe, ids } = await fullLife(world);
  await addCourt(club, 'Pickleball lines', { linkedIds: [ids.court] });
  await club.act(async ({ db, now }) => {
    await db.insertInto('courtAlias').values({ nameKey: 'hall' }).execute();
    await db.insertInto('bookingFeed').values({ url: world.url, dueAt: now }).execute();
    const reminder = { matchId: randomUUID(), memberId: zoe.id, startsAt: now };
    await db.insertInto('matchReminder').values(reminder).execute();
  });
  await zoe.api.safety.block({ id: (await club.member()).id });
  const clubIds = [theirs.clubId, club.id, (await world.club()).id];
  const { rows: tables } = await inSystem(world.services, ({ db }) =>
    sql`select table_name::text as name, table_type::text as type from information_schema.tables
        where table_schema = 'public'`.execute(db),
  );
  const views = tables.filter(({ type }) => type === 'VIEW').map(({ name }) => name);
  // A table that has no rows here is held to the very guards of one that has.
  const guardsOf = (table) =>
    inSystem(world.services, async ({ db }) => {
      const { rows } = await sql`
        select rowsecurity, permissive, roles::text, cmd, qual, with_check
        from pg_tables left join pg_policies using (schemaname, tablename)
        where tablename = ${table} order by policyname`.execute(db);
      return rows;
    });
  const guards = await guardsOf('block');

  for (const { name } of tables) {
    if (SYSTEM_TABLES.includes(name)) {
      const reading = club.act(({ db }) => sql`select from ${sql.id(name)}`.execute(db));
      await expect(reading, name).rejects.toThrow(/permission denied/);
      continue;
    }
    if (!views.includes(name) && name !== 'club')
      expect(await guardsOf(name), name).toEqual(guards);
    const query = sql`select distinct ${sql.id(name === 'club' ? 'id' : 'club_id')} as id
      from ${sql.id(name)}`;
    const clubsIn = async ({ db }) => (await query.execute(db)).rows.map(({ id }) => id);
    const all = await inSystem(world.services, clubsIn);
    if (views.includes(name) || name === 'block')
      expect(all, `${name} needs a row to show anything`).not.toEqual([]);
    for (const id of clubIds) {
      const own = all.filter((each) => each === id);
      expect(await inClub(world.services, id, 'read', clubsIn), name).toEqual(own);
    }
  }
});
