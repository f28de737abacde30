import { HOUR, MINUTE } from '@clubmatch/domain/dates';
import { expect, test } from 'vitest';
import { refused } from '../../testing/refused';
import { setUpWorld } from '../../testing/world';
import { block, makeJunior } from '../members/reach-testing';
import { givePhones } from '../notifications/testing';
import { deactivate, say, threadBetween } from './testing';

const world = setUpWorld();
const open = async (member, { id }) => (await member.api.chat.openDirect({ id })).threadId;

async function twoClubmates() {
  const club = await world.club();
  return { club, anna: await club.member({ name: 'Anna' }), bram: await club.member() };
}

test('two clubmates have one chat, which the other hears of with its first message', async () => {
  const { anna, bram } = await twoClubmates();
  const pushesOf = await givePhones(world, bram);
  const threadId = await open(anna, bram);
  expect((await bram.api.chat.conversations({})).items).toEqual([]);

  await say(anna, threadId, 'Tonight?');
  world.clock.advance(MINUTE);
  expect(await pushesOf(bram)).toMatchObject([{ title: 'Anna', body: 'Tonight?' }]);
  expect((await bram.api.chat.conversations({})).items).toMatchObject([
    { id: threadId, about: { kind: 'direct', sport: null }, unread: 1 },
  ]);
  expect(await open(bram, anna)).toBe(threadId);
  await refused(open(anna, anna), 'not_found');
});

test('switched off, they stop both ways, stay readable, and leave the chat of a plan alone', async () => {
  const { club, anna, bram } = await twoClubmates();
  const threadId = await open(anna, bram);
  await say(anna, threadId, 'Tonight?');
  await bram.api.chat.switchDirect({ on: false });

  expect(await bram.api.chat.direct()).toEqual({ on: false });
  for (const [one, other] of [
    [anna, bram],
    [bram, anna],
  ]) {
    await refused(open(one, other), 'direct_messages_off');
    await refused(say(one, threadId, 'Hello?'), 'direct_messages_off');
    expect(await one.api.members.clubmate({ id: other.id })).toMatchObject({ canMessage: false });
    expect(await one.api.chat.thread({ id: threadId })).toMatchObject({
      closed: true,
      last: { body: 'Tonight?' },
    });
  }
  await say(anna, await threadBetween(club, anna, bram), 'About our match');

  await bram.api.chat.switchDirect({ on: true });
  await say(anna, threadId, 'Tomorrow then?');
  await deactivate(club, bram);
  await refused(say(anna, threadId, 'Still there?'), 'direct_messages_off');
});

test.each([
  ['a block', ({ anna, bram }) => block(bram, anna)],
  ["a junior's consent", ({ club, bram }) => makeJunior(club, bram, 'juniors')],
])('%s ends them', async (_, separate) => {
  const scene = await twoClubmates();
  const { anna, bram } = scene;
  const threadId = await open(anna, bram);
  await say(anna, threadId, 'Tonight?');
  await separate(scene);

  await refused(open(anna, bram), 'not_found');
  await refused(say(anna, threadId, 'Hello?'), 'not_found');
  expect((await bram.api.chat.conversations({})).items).toEqual([]);
});

test('a member starts at most 20 an hour, and can go on with those', async () => {
  const club = await world.club();
  const [anna, last, ...others] = await Promise.all(
    Array.from({ length: 22 }, () => club.member()),
  );
  for (const other of others) await open(anna, other);
  await expect(open(anna, last)).rejects.toMatchObject({ status: 429 });
  await say(anna, await open(anna, others[0]), 'Tonight?');
  world.clock.advance(HOUR);
  await open(anna, last);
});
