/** The replies that an app holds, loaded again as its frames say, equal fresh ones. */
import { randomUUID } from 'node:crypto';
import { things } from '@clubmatch/contract/changes';
import { isStale } from '@clubmatch/contract/staleness';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { challenge } from './features/challenges/testing';
import { say } from './features/chat/testing';
import { hostGame } from './features/games/testing';
import { formGroup } from './features/groups/testing';
import { inSystem } from './platform/database/scopes';
import { heardBy, listenAs } from './platform/live/testing';
import { evening, fullLife } from './testing/full-life';
import { ask, routes } from './testing/route-walk';
import { setUpWorld } from './testing/world';

const world = setUpWorld();

/** No reply is made from these, or each changes only together with a table that announces. */
const SILENT_TABLES = [
  'club_change',
  'club_version',
  'client_id',
  'duo',
  'head_to_head',
  'import_change',
  'job',
  'mail_link',
  'match_reminder',
  'personal_link',
  'photo',
  'rating_change',
];

const listen = async (member) => listenAs(world.url, await member.token());
const changesIn = (frames) => frames.flatMap((frame) => frame.changes ?? []);

async function threeListeners() {
  const club = await world.club();
  const members = [await club.member(), await club.member(), await club.member()];
  const sockets = await Promise.all(members.map(listen));
  const heard = async () => {
    const frames = [];
    for (const socket of sockets) frames.push(await heardBy(club, socket));
    return frames;
  };
  return { club, members, heard };
}

test('every table of a club announces its changes, as things that the contract knows', async () => {
  const { rows } = await inSystem(world.services, ({ db }) =>
    sql`select tablename as name, array(
          select rtrim(encode(tgargs, 'escape'), '\\0') from pg_trigger
          where tgrelid = tablename::regclass and tgname like 'announce%') as announced
        from pg_policies where policyname = 'own_club'`.execute(db),
  );
  const silent = rows.filter(({ announced }) => announced.length === 0).map(({ name }) => name);
  expect(silent.toSorted(), 'call announce_changes').toEqual(SILENT_TABLES.toSorted());
  expect(new Set(rows.flatMap(({ announced }) => announced))).toEqual(new Set(things));
});

test('every read route says what it is made from', () => {
  const reads = routes.filter(({ method, access }) => method === 'GET' && access !== 'anyone');
  expect(reads.filter(({ madeFrom }) => !madeFrom).map(({ name }) => name)).toEqual([]);
});

test('a write that changes nothing reaches nobody', async () => {
  const { members, heard } = await threeListeners();
  const { api, name } = members[0];
  const week = { sport: 'tennis', blocks: [{ weekday: 1, from: '19:00', to: '21:00' }] };
  await api.availability.saveWeek(week);
  await heard();

  await api.members.saveProfile({ name, sports: (await api.members.me()).sports });
  await api.availability.saveWeek(week);
  await api.safety.hide({ hidden: false });
  expect(await heard()).toEqual([[], [], []]);
});

test('a block, a challenge and a message reach only the two whom they concern, at once', async () => {
  const { members, heard } = await threeListeners();
  const [sanne, daan] = members;
  const id = await challenge(sanne, daan, [evening(6)]);
  await say(sanne, (await sanne.api.challenges.get({ id })).threadId, 'Hello');
  await sanne.api.safety.block({ id: daan.id });

  const [hers, his, bystanders] = await heard();
  for (const frames of [hers, his]) {
    expect(frames.flatMap(({ topics }) => topics)).toEqual(
      expect.arrayContaining(['agenda', 'chat']),
    );
    expect(frames.filter(({ withinMs }) => withinMs !== 0)).toEqual([]);
  }
  expect(bystanders).toEqual([]);
});

test('a new name reaches the club in one frame, and spoils only replies that show it', async () => {
  const { members, heard } = await threeListeners();
  const [sanne] = members;
  await sanne.act(({ db }) =>
    db.updateTable('member').set({ displayName: 'San' }).where('id', '=', sanne.id).execute(),
  );
  const [, [frame, ...others]] = await heard();
  expect(others).toEqual([]);
  expect(frame.withinMs).toBeGreaterThan(0);
  const showing = ({ id }) => ({ route: 'feed.list', input: {}, reply: { items: [{ id }] } });
  expect(members.map((one) => isStale(showing(one), frame.changes))).toEqual([true, false, false]);
});

test("a level or a departure spoils the groups that look for a regular only if it is a regular's", async () => {
  const { club, heard } = await threeListeners();
  const [regular, other] = [await club.member(), await club.member()];
  const admin = await club.member({ admin: true });
  await formGroup([admin, regular], { seeksRegular: true });
  const seeking = { route: 'groups.seeking', input: { sport: 'padel' }, reply: { items: [] } };
  async function spoils(write) {
    await heard();
    await write();
    return isStale(seeking, changesIn((await heard())[2]));
  }
  const improve = ({ id }) =>
    club.act(({ db }) =>
      db.updateTable('rating').set({ level: 4 }).where('holderId', '=', id).execute(),
    );
  const leave = ({ federationNo }) => admin.api.members.setActive({ federationNo, active: false });

  expect(await spoils(() => improve(other))).toBe(false);
  expect(await spoils(() => improve(regular))).toBe(true);
  expect(await spoils(() => leave(other))).toBe(false);
  expect(await spoils(() => leave(regular))).toBe(true);
});

test('news for more members than one NOTIFY holds reaches them, and nobody else', async () => {
  const { club, members, heard } = await threeListeners();
  const many = [...Array.from({ length: 500 }, () => randomUUID()), members[0].id];
  await club.act(({ db }) =>
    sql`select announce(${club.id}, 'plans', ${many}::uuid[], ${many}::text[])`.execute(db),
  );
  expect((await heard()).map(changesIn)).toEqual([[{ thing: 'plans' }], [], []]);
});

test('after each kind of write, the replies that were not called stale are still right', async () => {
  const { club, zoe, admin, partner, rival, other, ids } = await fullLife(world);
  const singles = { sport: 'tennis', format: 'singles' };
  const ranking = { sport: 'tennis', ranking: 'singles' };
  const inputs = {
    'find.search': { ...singles, days: 7 },
    'find.moments': { ...singles, id: rival.id },
    'find.starts': { sport: 'tennis', date: '2027-01-06', minutes: 60 },
    'find.fours': { sport: 'tennis', days: 7 },
    'games.list': { sport: 'padel', format: 'doubles' },
    'games.get': { id: ids.game },
    'challenges.get': { id: ids.received },
    'matches.get': { id: ids.match },
    'results.get': { id: ids.reported },
    'chat.thread': { id: ids.thread },
    'chat.conversations': {},
    'feed.list': {},
    'feed.headToHead': { id: partner.id },
    'partners.board': { sport: 'tennis' },
    'ratings.ranking': ranking,
    'ratings.place': ranking,
    'ratings.standings': { id: partner.id },
    'courts.day': { date: '2027-01-06' },
    'clubs.log': {},
    'results.disputes': {},
    'results.confirmed': {},
    'members.list': { filter: 'all' },
  };
  const reads = routes.filter(
    ({ name, method, access, inputSchema }) =>
      method === 'GET' && access !== 'anyone' && (!inputSchema || name in inputs),
  );

  async function openApp(member, access) {
    const held = reads
      .filter((route) => route.access === access)
      .map((read) => ({ read, route: read.name, input: inputs[read.name] }));
    for (const one of held) one.reply = await ask(member.api, one.read, one.input);
    return { member, held, socket: await listen(member) };
  }
  const apps = [await openApp(zoe, 'member'), await openApp(other, 'member')];
  apps.push(await openApp(admin, 'admin'));

  const lesson = { date: '2027-01-06', from: '18:00', to: '22:00', weeks: 1, note: '' };
  const holiday = { firstDate: '2027-01-04', lastDate: '2027-01-20', from: '07:00', to: '23:00' };
  const writes = {
    name: async () =>
      rival.api.members.saveProfile({ name: 'Ria', sports: (await rival.api.members.me()).sports }),
    'last court': () =>
      admin.api.courts.book({ id: randomUUID(), courtIds: [ids.court], ...lesson }),
    kudos: () => admin.api.feed.setKudos({ id: ids.played, given: true }),
    message: () => say(other, ids.thread, 'Tonight?'),
    challenge: () => zoe.api.challenges.accept({ id: ids.received, start: evening(6) }),
    game: () => hostGame(admin, evening(9)),
    seat: () => partner.api.games.join({ id: ids.game }),
    result: async () => {
      const { report } = await partner.api.results.get({ id: ids.reported });
      await partner.api.results.confirm({ id: ids.reported, reportId: report.id });
    },
    void: () => admin.api.results.void({ id: ids.played }),
    cancel: () => rival.api.matches.cancel({ id: ids.match }),
    holiday: () =>
      admin.api.availability.saveException({
        id: randomUUID(),
        ...holiday,
        available: false,
        sport: null,
      }),
    hiding: () => partner.api.safety.hide({ hidden: true }),
    duo: () => partner.api.duos.dissolve({ id: ids.duo }),
    junior: () =>
      admin.api.members.edit({
        federationNo: partner.federationNo,
        fullName: partner.name,
        email: '',
        birthDate: '2015-01-01',
      }),
    block: () => other.api.safety.block({ id: zoe.id }),
    leaving: () => admin.api.members.setActive({ federationNo: rival.federationNo, active: false }),
  };

  for (const [write, act] of Object.entries(writes)) {
    await act();
    for (const { member, held, socket } of apps) {
      const changes = changesIn(await heardBy(club, socket));
      for (const one of held) {
        const fresh = await ask(member.api, one.read, one.input);
        expect(fresh.code).not.toBe('invalid_input');
        if (!isStale(one, changes))
          expect.soft(one.reply, `${one.route} after ${write}`).toEqual(fresh);
        one.reply = fresh;
      }
    }
  }
}, 120_000);
