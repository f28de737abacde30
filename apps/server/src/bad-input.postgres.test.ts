// Spoils one field at a time of an input that would work, so that bad values get past the lookups.
// BAD_INPUT_SEED picks other values, and BAD_INPUT_TRIES says how many each field gets.
import { randomUUID } from 'node:crypto';
import { refusals } from '@clubmatch/contract/refusals';
import { type } from 'arktype';
import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { putOnList } from './features/accounts/testing';
import { score } from './features/results/testing';
import { inSystem } from './platform/database/scopes';
import { UNSTORABLE, badValues } from './testing/bad-values';
import { evening, fullLife } from './testing/full-life';
import { routes, sampleFor } from './testing/route-walk';
import { SOME_ID, fieldsOf } from './testing/sample-input';
import { seededRandom } from './testing/seeded-random';
import { setUpWorld } from './testing/world';

const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
const TRIES = Number(process.env.BAD_INPUT_TRIES ?? 4);

const world = setUpWorld();
let life, listed, everyRow;

beforeAll(async () => {
  life = await fullLife(world);
  listed = await putOnList(life.club);
  await life.admin.api.members.setAdmin({ federationNo: life.zoe.federationNo, isAdmin: true });
  // A refused try is counted on purpose. Any other write gives its row a new version.
  const { rows } = await inSystem(world.services, ({ db }) =>
    sql`select string_agg(format('select xmin::text from %I', tablename), ' union all ') as query
        from pg_tables
        where schemaname = 'public' and tablename not in ('throttle', 'migration')`.execute(db),
  );
  everyRow = sql.raw(`select count(*), sum(xmin::bigint) from (${rows[0].query}) versions`);
});

const fingerprint = () =>
  inSystem(world.services, async ({ db }) => (await everyRow.execute(db)).rows);

const base64 = (text: string) => Buffer.from(text).toString('base64');

/** What makes a route's sample work in Zoë's club: the first pattern that fits its name. */
function workingInput(route) {
  const { ids, other, rival } = life;
  const moments = [{ start: evening(9), minutes: 60 }];
  const [, fields] = [
    [/^challenges\.send/, { id: randomUUID(), opponentId: other.id }],
    [/^challenges\.withdraw/, { id: ids.sent }],
    [/^challenges/, { id: ids.received, start: evening(6) }],
    [/^chat\.send/, { id: randomUUID(), threadId: ids.thread }],
    [/^chat/, { id: ids.thread }],
    [/^courts\.save/, { id: ids.court, linkedIds: [] }],
    [/^courts\.book/, { id: randomUUID(), courtIds: [ids.court] }],
    [/^matches/, { id: ids.match, courtId: ids.court, partnerId: rival.id }],
    [/^results\.report/, { id: ids.reported, reportId: randomUUID(), score: score('6-1 6-1') }],
    [/^results/, { id: ids.disputed, reportId: ids.report }],
    [/^games\.create/, { id: randomUUID(), inviteeIds: [], partnerId: undefined, highestLevel: 5 }],
    [/^games\.repeat/, { id: randomUUID(), matchId: ids.match }],
    [/^imports.*Members/, { content: base64(`number,name\n${listed},Robin Kuipers`) }],
    [/^imports/, { content: base64(`court,start,end\nCentre court,${evening(9)},${evening(10)}`) }],
    [/^safety\.report/, { id: randomUUID(), kind: 'member', subjectId: undefined }],
    [/^find\.fours/, { partnerId: undefined }],
    [/./, {}],
  ].find(([pattern]) => pattern.test(route.name));
  const known = { sport: 'tennis', format: 'singles', start: evening(9), moments, ...fields };
  const sample = Object.entries(sampleFor(route, world.url, listed))
    .filter(
      ([key]) =>
        key !== 'mapping' && key !== 'coverage' && !(key === 'clubId' && route.access === 'anyone'),
    )
    .map(([key, value]) => [key, key in known ? known[key] : value]);
  return JSON.parse(JSON.stringify(Object.fromEntries(sample)).replaceAll(SOME_ID, other.id));
}

function withValue(input, [key, ...deeper], value) {
  const copy = /^\d+$/.test(key) ? [...(input ?? [])] : { ...input };
  copy[key] = deeper.length > 0 ? withValue(copy[key], deeper, value) : value;
  return copy;
}

/** Mostly values that the schema lets through, since only those reach the handler. */
function* spoiledInputs(route) {
  const random = seededRandom(`${SEED} ${route.name}`);
  // Releasing her own number would work, and end the walk.
  const ids = Object.values(life.ids).filter(
    (id) => route.name !== 'members.release' || id !== life.zoe.id,
  );
  const values = [...badValues(SEED), ...ids];
  for (const field of fieldsOf(route.inputSchema)) {
    const base = workingInput(route);
    const passes = (value) =>
      !(route.inputSchema(withValue(base, field, value)) instanceof type.errors);
    const shuffled = random.shuffle(values);
    const chosen = [...UNSTORABLE, shuffled[0], ...shuffled.filter(passes).slice(0, TRIES)];
    for (const value of chosen) yield withValue(workingInput(route), field, value);
  }
}

const asText = (value) => (typeof value === 'string' ? value : String(JSON.stringify(value)));
const inAddress = (value) => encodeURIComponent(asText(value).toWellFormed());

/** By hand, since the client would refuse some of this before sending it. */
async function send({ method, path }, input, payload?: string) {
  const rest = { ...input };
  let url = path.replaceAll(/\{(\w+)\}/g, (_, key) => (delete rest[key], inAddress(input[key])));
  const query = Object.entries(rest).map(([key, value]) => `${key}=${inAddress(value)}`);
  if (method === 'GET') url += `?${query.join('&')}`;
  const reply = await world.http.inject({
    method,
    url: `/api${url}`,
    headers: {
      authorization: `Bearer ${await life.zoe.token()}`,
      'content-type': 'application/json',
    },
    payload: method === 'GET' ? undefined : (payload ?? JSON.stringify(rest)),
  });
  return reply.statusCode < 400 ? 'ok' : reply.json().code;
}

const REFUSALS = Object.keys(refusals).filter((code) => code !== 'server_error');
const withInput = routes.filter(({ inputSchema }) => inputSchema);
// What takes only an id may end the thing that it names, so it goes last.
const endsThings = ({ method, inputSchema }) =>
  method !== 'GET' && fieldsOf(inputSchema).length === 1;
const inOrder = withInput.toSorted((one, other) => endsThings(one) - endsThings(other));

test.each(inOrder.map((route) => [route.name, route]))(
  '%s refuses bad input by name, and then has written nothing',
  async (_, route) => {
    await inSystem(world.services, ({ db }) => db.deleteFrom('throttle').execute());
    let before = await fingerprint();
    for (const input of spoiledInputs(route)) {
      const shown = JSON.stringify(input).slice(0, 500);
      const code = await send(route, input);
      expect(['ok', ...REFUSALS], shown).toContain(code);
      if (route.access !== 'anyone')
        expect(code, shown).not.toMatch(/signed_out|admins_only|membership_inactive/);
      if (
        route.method === 'GET' ||
        (route.inputSchema(input) instanceof type.errors && code !== 'ok')
      )
        continue;
      const after = await fingerprint();
      if (code !== 'ok') expect(after, shown).toEqual(before);
      before = after;
    }
    expect(await fingerprint()).toEqual(before);
  },
);

test('a body that is no object, or no JSON, is refused on every route', async () => {
  const bodies = [
    '{',
    '[]',
    'null',
    '"text"',
    '{"__proto__":{"a":1}}',
    '['.repeat(20_000) + ']'.repeat(20_000),
  ];
  for (const route of withInput.filter(({ method }) => method !== 'GET')) {
    const input = sampleFor(route, world.url, '99999999');
    for (const body of bodies)
      expect(['ok', ...REFUSALS], `${route.name} ${body.slice(0, 20)}`).toContain(
        await send(route, input, body),
      );
  }
});
