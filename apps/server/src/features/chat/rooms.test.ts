import { closeCodes, roomOf } from '@clubmatch/contract/live';
import { HOUR } from '@clubmatch/domain/dates';
import { expect, test, vi } from 'vitest';
import { inSystem } from '../../platform/database/scopes';
import { SOCKET_LIMITS } from '../../platform/live/socket';
import { heardBy, listenAs, openSocket } from '../../platform/live/testing';
import { setUpWorld } from '../../testing/world';
import { givePhones } from '../notifications/testing';
import { TIME_TO_READ } from './message-push';
import { deactivate, say, threadBetween } from './testing';

const world = setUpWorld();

const listen = async (member, ...rooms) => listenAs(world.url, await member.token(), ...rooms);

async function twoInARoom() {
  const club = await world.club();
  const [sanne, daan] = [await club.member(), await club.member()];
  const id = await threadBetween(club, sanne, daan);
  const room = roomOf(id);
  const [hers, his] = [await listen(sanne, room), await listen(daan, room)];
  return { club, sanne, daan, id, room, hers, his };
}

test('a room carries messages, typing and read state', async () => {
  const { sanne, daan, id, room, hers, his } = await twoInARoom();
  hers.send({ type: 'typing', room });
  expect(await his.next('typing')).toEqual({ type: 'typing', room, memberId: sanne.id });
  const message = await say(sanne, id, 'Court 3');
  expect(await his.next('message')).toEqual({ type: 'message', room, message });
  await daan.api.chat.markRead({ id, seq: 1 });
  expect(await hers.next('read')).toEqual({ type: 'read', room, memberId: daan.id, seq: 1 });
  expect(hers.frames.map(({ type }) => type)).not.toContain('typing');
});

test('outside the room a participant only hears that chat changed', async () => {
  const { club, sanne, id, room, his } = await twoInARoom();
  his.send({ type: 'leave', room });
  his.send({ type: 'ping' });
  await his.next('pong');
  await say(sanne, id, 'Hello');
  expect(await heardBy(club, his)).toMatchObject([{ changes: [{ thing: 'chat' }] }]);
});

test('an open socket in the room does not stop the push of an unread message', async () => {
  const { sanne, daan, id, his } = await twoInARoom();
  const pushesTo = await givePhones(world, daan);
  await say(sanne, id, 'Hello');
  await his.next('message');
  world.clock.advance(TIME_TO_READ);
  expect(await pushesTo(daan)).toHaveLength(1);
});

test('a non-participant cannot join or type, and hears nothing', async () => {
  const { club, sanne, id, room, hers, his } = await twoInARoom();
  const otherClub = await world.club();
  for (const home of [club, otherClub]) {
    const outsider = await listen(await home.member({ admin: true }));
    for (const type of ['join', 'typing']) {
      outsider.send({ type, room });
      expect(await outsider.next('refused')).toEqual({ type: 'refused', code: 'not_found', room });
    }
    hers.send({ type: 'typing', room });
    expect(await his.next('typing')).toMatchObject({ memberId: sanne.id });
    await say(sanne, id, 'Private');
    expect(await heardBy(home, outsider)).toEqual([]);
  }
});

test('somebody who is taken out of a thread hears no more in a room they had joined', async () => {
  const { club, sanne, daan, id, his } = await twoInARoom();
  await club.act(({ db }) =>
    db.deleteFrom('participant').where('memberId', '=', daan.id).execute(),
  );
  await heardBy(club, his);
  await say(sanne, id, 'Hello');
  expect(await heardBy(club, his)).toEqual([]);
});

test('a member who is made inactive receives nothing further', async () => {
  const { club, sanne, daan, id, hers, his } = await twoInARoom();
  const pushesTo = await givePhones(world, daan);
  await deactivate(club, daan);
  await say(sanne, id, 'Still there?');
  expect(await his.closed).toBe(closeCodes.membershipInactive);
  expect(his.frames).toEqual([]);
  await hers.next('message');
  world.clock.advance(TIME_TO_READ);
  expect(await pushesTo(daan)).toEqual([]);

  const again = await openSocket(world.url);
  again.send({ type: 'hello', token: await daan.token() });
  expect(await again.closed).toBe(closeCodes.membershipInactive);
});

test('ending a sign-in closes its socket', async () => {
  const { sanne, daan, id, his } = await twoInARoom();
  await inSystem(world.services, ({ db }) =>
    db.deleteFrom('session').where('id', '=', daan.sessionId).execute(),
  );
  await say(sanne, id, 'Hello');
  expect(await his.closed).toBe(closeCodes.signedOut);
  expect(his.frames).toEqual([]);
});

test('a socket must start with a hello that has a good token', async () => {
  const { sanne, room } = await twoInARoom();
  const expired = await sanne.token();
  world.clock.advance(HOUR);
  const starts = [
    [{ type: 'join', room }, closeCodes.noHello],
    ['', closeCodes.noHello],
    [{ type: 'hello', token: 'made up' }, closeCodes.signedOut],
    [{ type: 'hello', token: expired }, closeCodes.signedOut],
  ];
  for (const [frame, code] of starts) {
    const stranger = await openSocket(world.url);
    stranger.send(frame);
    expect(await stranger.closed).toBe(code);
    expect(stranger.frames).toEqual([]);
  }
});

test('a socket that says nothing is closed', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  try {
    const silent = await openSocket(world.url);
    vi.advanceTimersByTime(SOCKET_LIMITS.helloWithinMs);
    expect(await silent.closed).toBe(closeCodes.noHello);
  } finally {
    vi.useRealTimers();
  }
});

test('bad frames are refused, and disturb nobody else', async () => {
  const { sanne, id, hers, his } = await twoInARoom();
  const malformed = [
    '',
    '{',
    'null',
    '[]',
    '{"type":"shout"}',
    '{"type":"join","room":"thread:1"}',
  ];
  for (const frame of [...malformed, Buffer.from([0xff, 0]), '['.repeat(4000)]) {
    hers.socket.send(frame);
    expect(await hers.next('refused')).toEqual({ type: 'refused', code: 'invalid_input' });
  }

  hers.socket.send('x'.repeat(SOCKET_LIMITS.frameBytes + 1));
  expect(await hers.closed).toBe(closeCodes.tooLarge);
  const hasty = await listen(sanne);
  for (let n = 0; n < SOCKET_LIMITS.frames; n++) hasty.send({ type: 'ping' });
  expect(await hasty.closed).toBe(closeCodes.tooMany);

  await say(sanne, id, 'All is well');
  expect(await his.next('message')).toMatchObject({ message: { body: 'All is well' } });
});

test("a member's oldest socket makes way for the twenty-first", async () => {
  const { sanne, hers } = await twoInARoom();
  for (let n = 0; n < 20; n++) await listen(sanne);
  expect(await hers.closed).toBe(closeCodes.tooMany);
});
