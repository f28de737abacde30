// Walks the contract, so a route is covered from the day it is added. The club that must stay
// private is the demo club, because every feature puts its kind of data there.
import { randomUUID } from 'node:crypto';
import { contract } from '@clubmatch/contract';
import { traverseContractProcedures } from '@orpc/server';
import { sql } from 'kysely';
import { beforeAll, describe, expect, test } from 'vitest';
import { inventClub } from './demo/invent-club';
import { inClub, inSystem } from './platform/database/scopes';
import { apiAt } from './testing/scenario';
import { SOME_ID, sampleInput } from './testing/sample-input';
import { setUpWorld } from './testing/world';

/** Opening a route to everyone is a decision, so it is written down twice. */
const PUBLIC_ROUTES = [
  'accounts.delete',
  'accounts.mailClaimCode',
  'accounts.refresh',
  'accounts.register',
  'accounts.requestReset',
  'accounts.resetOptions',
  'accounts.resetPassword',
  'accounts.signIn',
  'accounts.verifyMember',
  'clubs.registerInterest',
];

/** For routes whose rules span several fields, which `sampleInput` cannot guess. */
const INPUTS = {
  'notifications.registerDevice': { device: { via: 'expo', token: 'ExponentPushToken[walk]' } },
};

const routes = [];
traverseContractProcedures({ router: contract, path: [] }, ({ contract: procedure, path }) => {
  const { meta, route, inputSchema } = procedure['~orpc'];
  routes.push({ name: path.join('.'), access: meta.access, ...route, inputSchema });
});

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

function inputFor({ name, inputSchema }, id = SOME_ID) {
  if (!inputSchema) return undefined;
  // An address in an input is this test's own server, in case a route goes there.
  const known = [theirs.federationNo, world.url, world.url.replace('http', 'https')];
  const input = sampleInput(inputSchema, known, INPUTS[name]);
  return JSON.parse(JSON.stringify(input).replaceAll(SOME_ID, id));
}

function ask(api, route, input = inputFor(route)) {
  const call = route.name.split('.').reduce((part, key) => part[key], api);
  return call(input).then(
    (body) => ({ code: 'ok', body }),
    (error) => ({ code: error.code, body: error.data }),
  );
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
    expect((await ask(world.stranger, route)).code).toBe('signed_out');
    expect(
      (
        await ask(
          apiAt(world.url, async () => 'made.up.token'),
          route,
        )
      ).code,
    ).toBe('signed_out');
    if (route.access !== 'admin') return;
    const member = await (await world.club()).member();
    expect((await ask(member.api, route)).code).toBe('admins_only');
  });

  test('tells another club’s admin nothing', async () => {
    const { api } = await (await world.club({ name: 'Elsewhere' })).member({ admin: true });
    const takesIds = JSON.stringify(inputFor(route) ?? {}).includes(SOME_ID);
    const toUnknownId = takesIds && (await ask(api, route, inputFor(route, randomUUID())));
    const sent = new Set();

    for (const id of takesIds ? theirs.someIds : [undefined]) {
      const { code, body } = await ask(api, route, inputFor(route, id));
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
