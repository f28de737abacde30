import { expect, test } from 'vitest';
import { refused } from '../../testing/refused';
import { setUpWorld } from '../../testing/world';
import { arrangeMatch } from '../challenges/testing';
import { THURSDAY, ids, matchOfFour, padelClub } from './scene-testing';
import { hostGame } from './testing';

const world = setUpWorld();
const FRIDAY = '2027-01-08T19:00:00+01:00';
const clubOf = (size: number) => padelClub(world, Array(size).fill(3));

test('whoever dropped out is free then, and cannot come back while playing elsewhere', async () => {
  const { members } = await clubOf(5);
  const [a, b, c, d, rival] = members;
  const { id, gameId } = await matchOfFour(a, b, c, d);
  const sharesThursday = async () => {
    const { items } = await rival.api.find.search({ sport: 'padel', format: 'doubles', days: 7 });
    return items
      .find((item) => item.id === b.id)
      .windows.some(({ start, end }) => start <= THURSDAY && end > THURSDAY);
  };
  expect(await sharesThursday()).toBe(false);
  await b.api.games.dropOut({ id });
  expect(await sharesThursday()).toBe(true);

  await arrangeMatch(rival, b, THURSDAY);
  expect(await b.api.games.get({ id: gameId })).toMatchObject({ busy: true, actions: [] });
  await refused(b.api.games.join({ id: gameId }), 'you_are_busy');
});

test('another match stops a move only for those who still play', async () => {
  const { members } = await clubOf(5);
  const [a, b, c, d, rival] = members;
  const { id } = await matchOfFour(a, b, c, d);
  await arrangeMatch(rival, b, FRIDAY);
  const agree = () => c.api.matches.answerMove({ id, start: FRIDAY, agree: true });
  await a.api.matches.proposeMove({ id, start: FRIDAY });
  expect((await c.api.matches.get({ id })).actions).not.toContain('agreeMove');
  await refused(agree(), 'player_busy');

  await b.api.games.dropOut({ id });
  await a.api.matches.proposeMove({ id, start: FRIDAY });
  await agree();
  expect(await d.api.matches.get({ id })).toMatchObject({ start: FRIDAY });
});

test('a match takes its players out of the seats, invitations and waiting lists at its time', async () => {
  const { members, whoHears } = await clubOf(8);
  const [host, player, invitee, kept, waiter, next, ...rivals] = members;
  const id = await hostGame(host, THURSDAY, { inviteeIds: ids([player, invitee, kept]) });
  await player.api.games.join({ id });
  for (const { api } of [waiter, next]) await api.games.join({ id, orWait: true });

  await arrangeMatch(rivals[0], waiter, THURSDAY);
  await arrangeMatch(player, invitee, '2027-01-07T20:00:00+01:00');
  const game = await host.api.games.get({ id });
  expect([ids(game.players), ids(game.invited), game.waiting]).toEqual([
    ids([host, next]),
    [kept.id],
    0,
  ]);
  expect(await whoHears('Your seat was given up')).toEqual(ids([player, invitee, waiter]));
});

test('a match that moves does the same at its new time', async () => {
  const { members } = await clubOf(3);
  const [host, player, rival] = members;
  const id = await arrangeMatch(player, rival, FRIDAY);
  const gameId = await hostGame(host, THURSDAY);
  await player.api.games.join({ id: gameId });
  await player.api.matches.proposeMove({ id, start: THURSDAY });
  await rival.api.matches.answerMove({ id, start: THURSDAY, agree: true });
  expect(await player.api.games.get({ id: gameId })).toMatchObject({ mine: null, freeSeats: 3 });
});

test('nobody has two seats at one time, and a seat ends an invitation elsewhere', async () => {
  const { members } = await clubOf(3);
  const [one, other, guest] = members;
  const first = await hostGame(one, THURSDAY, { inviteeIds: [guest.id] });
  const second = await hostGame(other, THURSDAY);
  await refused(hostGame(one, THURSDAY, { inviteeIds: [guest.id] }), 'you_are_busy');

  await guest.api.games.join({ id: second });
  expect(await guest.api.games.get({ id: first })).toMatchObject({ invited: [], actions: [] });
  await refused(guest.api.games.join({ id: first }), 'you_are_busy');
});

test('a proposed four leaves out whoever has a seat then, until that game is off', async () => {
  const { members } = await clubOf(4);
  const [asker, host, invitee] = members;
  const proposed = async () =>
    (await asker.api.find.fours({ sport: 'padel', days: 7 })).items.map(({ start }) => start);
  const earliest = '2027-01-07T18:00:00+01:00';
  expect(await proposed()).toEqual([earliest]);

  const id = await hostGame(host, earliest, { inviteeIds: [invitee.id] });
  expect(await proposed()).toEqual(['2027-01-07T19:30:00+01:00']);
  await host.api.games.cancel({ id });
  expect(await proposed()).toEqual([earliest]);
});
