import { expect, test } from 'vitest';
import { refused } from '../../testing/refused';
import { setUpWorld } from '../../testing/world';
import { block } from '../members/reach-testing';
import { THURSDAY, ids, matchOfFour, padelClub } from './scene-testing';
import { hostGame } from './testing';

const world = setUpWorld();
const clubOf = (size: number) => padelClub(world, Array(size).fill(3));

test('hosting passes to whoever has been in longest, and the note stays its writer’s', async () => {
  const { members, whoHears } = await clubOf(3);
  const [host, second, third] = members;
  const id = await hostGame(host, THURSDAY, { note: 'Bring balls' });
  for (const { api } of [second, third]) await api.games.join({ id });
  await host.api.games.leave({ id });
  expect(await whoHears('You are the organiser now')).toEqual([second.id]);
  expect((await host.api.games.get({ id })).actions).toEqual(['join']);
  await refused(host.api.games.cancel({ id }), 'not_found');

  await block(third, host);
  expect(await third.api.games.get({ id })).toMatchObject({ note: '', actions: ['leave'] });
  expect(await second.api.games.get({ id })).toMatchObject({
    note: 'Bring balls',
    actions: ['leave', 'invite', 'remove', 'edit', 'cancel'],
  });
  await second.api.games.cancel({ id });
  expect(await whoHears('Game is off')).toEqual([third.id]);
});

test('the players hear of a declined invitation', async () => {
  const { members, whoHears } = await clubOf(2);
  const [host, invitee] = members;
  const id = await hostGame(host, THURSDAY, { inviteeIds: [invitee.id] });
  expect((await invitee.api.games.get({ id })).actions).toEqual(['join', 'decline']);
  await invitee.api.games.leave({ id });
  expect(await whoHears('Invitation declined')).toEqual([host.id]);
});

test.each([
  [0, 3],
  [3, 0],
])('of players %i and %i who drop out, the first is replaced first', async (first, second) => {
  const { members, whoHears } = await clubOf(5);
  const four = members.slice(0, 4).sort((one, other) => one.id.localeCompare(other.id));
  const { id, gameId } = await matchOfFour(...four);
  for (const place of [first, second]) await four[place].api.games.dropOut({ id });
  await members[4].api.games.join({ id: gameId });
  expect((await four[1].api.matches.get({ id })).droppedOut).toEqual([four[second].id]);
  expect(await whoHears('Substitute found')).toEqual(ids([four[first], four[1], four[2]]));
});

test('whoever is replaced from the waiting list at once is told so', async () => {
  const { members, whoHears } = await clubOf(5);
  const four = members.slice(0, 4);
  const { id, gameId } = await matchOfFour(...four);
  await members[4].api.games.join({ id: gameId, orWait: true });
  await four[0].api.games.dropOut({ id });
  expect(await whoHears('Substitute found')).toEqual(ids(four));
  expect(await whoHears('Looking for a substitute')).toEqual([]);
});

test('the others hear who dropped out and who steps in', async () => {
  const { members } = await clubOf(5);
  const [, leaver, other, , substitute] = members;
  const { id, gameId } = await matchOfFour(...members.slice(0, 4));
  await leaver.api.games.dropOut({ id });
  await substitute.api.games.join({ id: gameId });
  expect((await other.api.notifications.inbox({})).items.slice(0, 2)).toMatchObject([
    { body: expect.stringContaining(`${substitute.name} steps in`) },
    { body: expect.stringContaining(`${leaver.name} can't play`) },
  ]);
});

test('a match that everybody drops out of is off', async () => {
  const { members } = await clubOf(4);
  const { id } = await matchOfFour(...members);
  for (const { api } of members) await api.games.dropOut({ id });
  expect(await members[0].api.matches.get({ id })).toMatchObject({ status: 'cancelled' });
});

test.each([
  ['Waiting list closed', () => world.clock.set('2027-01-07T18:30:00+01:00')],
  ['Game is off', (player, id) => player.api.matches.cancel({ id })],
])('a waiting list that ends says "%s"', async (title, end) => {
  const { members, whoHears } = await clubOf(5);
  const { id, gameId } = await matchOfFour(...members.slice(0, 4));
  await members[4].api.games.join({ id: gameId, orWait: true });
  await end(members[0], id);
  expect(await whoHears(title)).toEqual([members[4].id]);
  expect(await members[4].api.games.get({ id: gameId })).toMatchObject({ mine: null, actions: [] });
});
