import { randomUUID } from 'node:crypto';
import { MINUTE } from '@clubmatch/domain/dates';
import { expect, test } from 'vitest';
import { setUpWorld } from '../../testing/world';
import { eraseBelongings } from '../../workflows/belongings';
import { givePhones } from '../notifications/testing';
import { TIME_TO_READ } from './message-push';
import { say, threadBetween } from './testing';
import { setThreadSubject } from './threads';

const world = setUpWorld();

async function twoInAThread() {
  const club = await world.club();
  const sanne = await club.member({ name: 'Sanne' });
  const daan = await club.member({ name: 'Daan' });
  return { club, sanne, daan, id: await threadBetween(club, sanne, daan) };
}

test('a repeated send is one message, with the same answer and one push', async () => {
  const { sanne, daan, id } = await twoInAThread();
  const pushesTo = await givePhones(world, sanne, daan);
  const message = { threadId: id, id: randomUUID(), body: ` <b>"Baan 3"</b>\n'; --🎾 ` };
  const [first, ...repeats] = await Promise.all([1, 2, 3].map(() => sanne.api.chat.send(message)));

  const body = message.body.trim();
  expect(first).toMatchObject({ seq: 1, body, sentAt: '2027-01-04T09:00:00+01:00' });
  expect(repeats).toEqual([first, first]);
  expect(await daan.api.chat.messages({ id })).toMatchObject({ items: [first], lastSeq: 1 });
  expect(await daan.api.chat.unread()).toEqual({ items: [{ threadId: id, unread: 1 }] });
  world.clock.advance(TIME_TO_READ);
  expect(await pushesTo(daan)).toEqual([{ title: 'Sanne', body, path: `/chat/${id}` }]);
  expect(await pushesTo(sanne)).toEqual([]);
});

test('a message that was read at once is not pushed', async () => {
  const { sanne, daan, id } = await twoInAThread();
  const pushesTo = await givePhones(world, daan);
  await daan.api.chat.markRead({ id, seq: (await say(sanne, id, 'Seen')).seq });
  await say(sanne, id, 'Not seen');
  world.clock.advance(TIME_TO_READ);
  expect(await pushesTo(daan)).toMatchObject([{ body: 'Not seen' }]);
});

test('simultaneous messages are numbered without gaps, and page both ways', async () => {
  const { sanne, daan, id } = await twoInAThread();
  await Promise.all(Array.from({ length: 60 }, (_, n) => say(n % 2 ? sanne : daan, id, `${n}`)));
  const numbers = async (cursor) =>
    (await sanne.api.chat.messages({ id, ...cursor })).items.map(({ seq }) => seq);
  const range = (from, to) => Array.from({ length: to - from + 1 }, (_, n) => from + n);

  expect(await numbers({})).toEqual(range(11, 60));
  expect(await numbers({ before: 11 })).toEqual(range(1, 10));
  expect(await numbers({ after: 0 })).toEqual(range(1, 50));
  expect(await numbers({ after: 50 })).toEqual(range(51, 60));
  expect(await numbers({ after: 2 ** 31 - 1 })).toEqual([]);
  expect(await sanne.api.chat.thread({ id })).toMatchObject({ unread: 30 });
});

test('reading moves forward only, and answering is not reading', async () => {
  const { sanne, daan, id } = await twoInAThread();
  for (const body of ['One', 'Two', 'Three']) await say(sanne, id, body);
  await say(daan, id, 'Typed in a tunnel');
  const unreadAfter = async (seq) => {
    await daan.api.chat.markRead({ id, seq });
    return (await daan.api.chat.thread({ id })).unread;
  };
  expect(await unreadAfter(0)).toBe(3);
  expect(await unreadAfter(2)).toBe(1);
  expect(await unreadAfter(1)).toBe(1);
  expect(await unreadAfter(99)).toBe(0);
  expect((await sanne.api.chat.messages({ id })).reads).toContainEqual({
    memberId: daan.id,
    seq: 4,
  });
});

test.each([
  ['empty', '', 'required'],
  ['blank', ' \n\t', 'required'],
  ['oversize', 'x'.repeat(1001), 'too_long'],
  ['unstorable', 'a\0b', 'invalid'],
  ['malformed', 7, 'invalid'],
])('a message that is %s is refused, and takes no number', async (_, body, code) => {
  const { sanne, id } = await twoInAThread();
  await expect(say(sanne, id, body)).rejects.toMatchObject({
    code: 'invalid_input',
    data: { fields: { body: { code } } },
  });
  expect(await say(sanne, id, 'x'.repeat(1000))).toMatchObject({ seq: 1 });
});

test('to an admin who is not in it, and to another club, a thread does not exist', async () => {
  const { club, sanne, id } = await twoInAThread();
  await say(sanne, id, 'Private');
  for (const other of [await club.member({ admin: true }), await (await world.club()).member()]) {
    const { chat } = other.api;
    const tries = await Promise.allSettled([
      chat.thread({ id }),
      chat.messages({ id }),
      chat.markRead({ id, seq: 1 }),
      say(other, id, 'Hello'),
    ]);
    expect(tries.map(({ reason }) => reason?.code)).toEqual(Array(4).fill('not_found'));
    expect((await chat.conversations({})).items).toEqual([]);
  }
});

test('conversations come latest first, in pages, and leave out silent threads', async () => {
  const { club, sanne, daan, id: silent } = await twoInAThread();
  const ids = [];
  for (let n = 0; n < 23; n++) {
    ids.push(await threadBetween(club, sanne, daan));
    // Some share a moment, also across the end of a page.
    if (n % 4 === 0 || n === 22) world.clock.advance(MINUTE + 7);
    await say(daan, ids[n], `Number ${n}`);
  }
  const about = { kind: 'match', id: randomUUID(), sport: 'padel' } as const;
  const startsAt = new Date('2027-01-12T18:30:00Z');
  await club.act((scope) => setThreadSubject(scope, ids[22], { ...about, startsAt }));

  const first = await sanne.api.chat.conversations({});
  const second = await sanne.api.chat.conversations({ cursor: first.next });
  const listed = [...first.items, ...second.items].map(({ id }) => id);
  expect(listed.toSorted()).toEqual(ids.toSorted());
  expect(listed).not.toContain(silent);
  expect(second.next).toBeNull();
  expect(first.items[0]).toMatchObject({
    about: { ...about, startsAt: '2027-01-12T19:30:00+01:00' },
    others: [{ id: daan.id, name: 'Daan' }],
    unread: 1,
    last: { body: 'Number 22', senderId: daan.id },
  });
  await expect(sanne.api.chat.conversations({ cursor: 'x' })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('erased messages keep their place, and are not pushed any more', async () => {
  const { club, sanne, daan, id } = await twoInAThread();
  const pushesTo = await givePhones(world, daan);
  await say(sanne, id, 'My address is…');
  await say(daan, id, 'Thanks');
  await club.act((scope) => eraseBelongings(scope, sanne.id));
  const { items } = await daan.api.chat.messages({ id });
  expect(items.map(({ body }) => body)).toEqual([null, 'Thanks']);
  world.clock.advance(TIME_TO_READ);
  expect(await pushesTo(daan)).toEqual([]);
});
