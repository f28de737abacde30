// Walks every member's route and socket frame with every id of somebody who is out of reach.
import { randomUUID } from 'node:crypto';
import { roomOf } from '@clubmatch/contract/live';
import { MINUTE } from '@clubmatch/domain/dates';
import { expect, test } from 'vitest';
import { say, threadBetween } from './features/chat/testing';
import { formDuo } from './features/duos/testing';
import { block, makeJunior } from './features/members/reach-testing';
import { givePhones } from './features/notifications/testing';
import { listenAs } from './platform/live/testing';
import { evening, fullLife } from './testing/full-life';
import { ask, routes, sampleFor } from './testing/route-walk';
import { SOME_ID } from './testing/sample-input';
import { setUpWorld } from './testing/world';

const world = setUpWorld();

/** These are about the block itself, and `keeping-apart.test.ts` has them. */
const ABOUT_BLOCKS = ['safety.block', 'safety.unblock', 'safety.blocks'];
/** These take an id, and change nothing but the caller's own. */
const OWN_THINGS = /^(availability\.|accounts\.endSignIn|games\.leave|notifications\.markRead)/;
const WAYS_TO_PLAY = [
  { sport: 'tennis', format: 'singles', ranking: 'singles' },
  { sport: 'padel', format: 'doubles', ranking: 'duo' },
];

/** A write that names nobody changes only the caller's own things, so it is left out. */
function inputsFor(route, { member, photo, duo, game, post, thread, played }) {
  const sample = sampleFor(route, world.url, '12345678') ?? {};
  if (route.method !== 'GET' && !JSON.stringify(sample).includes(SOME_ID)) return [];
  const free = { start: evening(10), minutes: 60 };
  // A game can name its players in two ways, and refuses somebody who is named twice.
  const namings =
    'inviteeIds' in sample ? [{ named: [] }, { inviteeIds: [], partnerId: undefined }] : [{}];
  const ways = ('sport' in sample ? WAYS_TO_PLAY : [{}]).flatMap((way) =>
    namings.map((naming) => ({ ...way, ...naming })),
  );
  const texts = ways.flatMap((way) =>
    [member, photo, duo, game, post, thread, played].map((id) =>
      JSON.stringify({
        ...sample,
        ...way,
        ...('start' in sample && free),
        ...('moments' in sample && { moments: [free] }),
      }).replaceAll(SOME_ID, id),
    ),
  );
  const makesItsId = 'id' in sample && !route.path.includes('{id}');
  return [...new Set(texts)].map((text) => ({
    ...JSON.parse(text),
    ...(makesItsId && { id: randomUUID() }),
  }));
}

/** Who hears whom. A message in a room of one's own comes after all that was sent before it. */
async function walkSocket({ club, ids }, speaker, listener) {
  const room = roomOf(ids.thread);
  const alone = await threadBetween(club, listener);
  const hearing = await listenAs(world.url, await listener.token(), roomOf(alone));
  const speaking = await listenAs(world.url, await speaker.token());
  for (const [socket, types] of [
    [hearing, ['join', 'ping']],
    [speaking, ['join', 'typing', 'leave', 'ping']],
  ]) {
    for (const type of types) socket.send({ type, room });
    await socket.next('pong');
  }
  await say(listener, alone, 'The end');
  await hearing.next('message');
  const passed = hearing.frames.filter((frame) => frame.room === room && frame.type !== 'refused');
  return passed.map(({ type }) => type);
}

/** The routes that showed the other member something of Zoë's, and what reached her of them. */
async function walk(separate) {
  const life = await fullLife(world);
  const { zoe, other, admin, mark, ids } = life;
  await formDuo(other, admin, 'padel');
  const pushesOf = await givePhones(world, zoe, other);
  for (const member of [zoe, other]) await pushesOf(member);
  await separate(life);

  const seen = new Set();
  const written = new Set();
  const reads = routes.filter(({ method }) => method === 'GET');
  for (const route of [...reads, ...routes.filter((each) => !reads.includes(each))]) {
    if (route.access !== 'member' || ABOUT_BLOCKS.includes(route.name)) continue;
    for (const input of inputsFor(route, ids)) {
      const { code, body } = await ask(other.api, route, route.inputSchema && input);
      expect(code, route.name).not.toBe('server_error');
      const answer = JSON.stringify(body ?? null);
      if ([mark, zoe.id, '"jpeg"'].some((trace) => answer.includes(trace))) seen.add(route.name);
      if (code === 'ok' && route.method !== 'GET' && !OWN_THINGS.test(route.name))
        written.add(route.name);
    }
  }

  // The two messages of their chat were still waiting to be pushed when they were separated.
  world.clock.advance(MINUTE);
  const pushes = [...(await pushesOf(zoe)), ...(await pushesOf(other))];
  const frames = [...(await walkSocket(life, other, zoe)), ...(await walkSocket(life, zoe, other))];
  return { seen: [...seen], written: [...written], pushes, frames };
}

test('between clubmates who may meet, the walk gets through everywhere', async () => {
  const { seen, written, pushes, frames } = await walk(() => undefined);
  const some = (names) => expect.arrayContaining(names.split(/\s+/));
  expect(seen).toEqual(
    some(`members.photo chat.conversations chat.thread chat.messages ratings.ranking
      ratings.standings find.search find.moments find.fours partners.board games.list games.get
      feed.list`),
  );
  expect(written).toEqual(
    some(`chat.send chat.markRead challenges.send duos.invite partners.reply games.create
      games.join feed.setKudos`),
  );
  expect(pushes.map(({ title }) => title)).toContain('New challenge');
  expect(frames).toEqual(['joined', 'typing', 'joined', 'typing']);
});

test.each([
  ['is blocked by her', ({ zoe, other }) => block(zoe, other)],
  ['blocked her', ({ zoe, other }) => block(other, zoe)],
  ['is a junior without consent', ({ club, other }) => makeJunior(club, other, null)],
  ['is an adult while she has no consent', ({ club, zoe }) => makeJunior(club, zoe, null)],
  ['is an adult while she meets juniors only', ({ club, zoe }) => makeJunior(club, zoe, 'juniors')],
])('nothing passes between Zoë and a member who %s', async (_, separate) => {
  expect(await walk(separate)).toEqual({ seen: [], written: [], pushes: [], frames: [] });
});
