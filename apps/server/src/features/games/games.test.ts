import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@clubmatch/domain/dates';
import { expect, test } from 'vitest';
import { refused } from '../../testing/refused';
import { setUpWorld } from '../../testing/world';
import { arrangeMatch } from '../challenges/testing';
import { formDuo } from '../duos/testing';
import { playMatch } from '../matches/testing';
import { block, makeJunior } from '../members/reach-testing';
import { THURSDAY as START, ids, padelClub } from './scene-testing';
import { hostGame } from './testing';

const world = setUpWorld();
const sport = 'padel';
const clubOf = (...levels: number[]) => padelClub(world, levels);

test('a full game becomes a match with even teams, which its players can swap', async () => {
  const { members, whoHears } = await clubOf(4, 4, 2, 2);
  const [host, ...others] = members;
  const id = await hostGame(host, START, { inviteeIds: ids(others), lowestLevel: 4 });
  expect(await whoHears('Will you play?')).toEqual(ids(others));
  expect((await others[0].api.agenda.get()).games).toMatchObject([
    { id, mine: 'invited', threadId: null },
  ]);
  for (const { api } of others) await api.games.join({ id });

  const {
    games,
    matches: [match],
  } = await host.api.agenda.get();
  expect([games, match.start]).toEqual([[], START]);
  expect(ids(match.sides[match.mySide])).not.toContain(others[0].id);
  await host.api.matches.choosePartner({ id: match.id, partnerId: others[0].id });
  const { sides, mySide } = await others[0].api.matches.get({ id: match.id });
  expect(ids(sides[mySide])).toEqual(ids([host, others[0]]));
});

test('of twenty who take the last seat at once one gets it, and the others can wait in turn', async () => {
  const {
    members: [host, second, third, ...rivals],
  } = await clubOf(...Array(23).fill(3));
  const id = await hostGame(host, START);
  for (const { api } of [second, third]) await api.games.join({ id });

  const outcomes = await Promise.allSettled(rivals.map(({ api }) => api.games.join({ id })));
  const late = rivals.filter((_, index) => outcomes[index].reason?.code === 'game_full');
  expect([outcomes.filter(({ value }) => value?.matchId).length, late.length]).toEqual([1, 19]);
  for (const { api } of late)
    expect(await api.games.join({ id, orWait: true })).toMatchObject({ state: 'waiting' });

  const { matchId, threadId } = await host.api.games.get({ id });
  await second.api.games.dropOut({ id: matchId });
  expect(await late[0].api.games.get({ id })).toMatchObject({
    status: 'full',
    mine: 'in',
    matchId,
    waiting: 18,
  });
  await refused(second.api.matches.get({ id: matchId }), 'not_found');
  await refused(second.api.chat.thread({ id: threadId }), 'not_found');
  expect((await late[0].api.chat.thread({ id: threadId })).others).toHaveLength(3);
});

test('those who fit and are free hear of a game three at a time, best first, until it lapses', async () => {
  const { members, whoHears } = await clubOf(3, 3, 3, 3, 4, 5, 3);
  const [host, a, b, c, stronger, , away] = members;
  await away.api.availability.saveWeek({ sport, blocks: [] });
  const id = await hostGame(host, START, { highestLevel: 4 });
  expect(await whoHears('Player wanted')).toEqual(ids([a, b, c]));
  world.clock.advance(4 * HOUR);
  expect(await whoHears('Player wanted')).toEqual([stronger.id]);
  await refused(members[5].api.games.join({ id }), 'level_outside_range');
  await a.api.games.join({ id });

  world.clock.set('2027-01-07T18:30:00+01:00');
  await refused(b.api.games.join({ id }), 'game_closed');
  expect(await whoHears('Game is off')).toEqual(ids([host, a]));
  expect(await host.api.games.get({ id })).toMatchObject({ status: 'lapsed' });
});

test('a member hears of four games a week, and of none at night', async () => {
  const {
    members: [host, other],
    whoHears,
  } = await clubOf(3, 3);
  const thursdays = ['07', '14'].flatMap((day) =>
    ['18:00', '19:30', '21:00'].map((time) => `2027-01-${day}T${time}:00+01:00`),
  );
  world.clock.set('2027-01-04T23:00:00+01:00');
  for (let count = 0; count < 5; count++) await hostGame(host, thursdays[count]);
  await refused(hostGame(host, thursdays[5]), 'too_many_games');
  expect(await whoHears('Player wanted')).toEqual([]);
  world.clock.advance(10 * HOUR);
  expect(await whoHears('Player wanted')).toEqual(Array(4).fill(other.id));
});

test('a declined or unanswered invitation frees its seat for the waiting list, then for others', async () => {
  const {
    members: [host, a, b, c, waiter, other],
    whoHears,
  } = await clubOf(3, 3, 3, 3, 3, 3);
  const id = await hostGame(host, START, { inviteeIds: ids([a, b, c]) });
  await waiter.api.games.join({ id, orWait: true });
  expect(await whoHears('Player wanted')).toEqual([]);
  await a.api.games.leave({ id });
  expect(await whoHears('You are in')).toEqual([waiter.id]);
  await b.api.games.join({ id });

  world.clock.advance(DAY);
  expect(await whoHears('Player wanted')).toEqual([other.id]);
  expect((await other.api.games.join({ id })).matchId).toEqual(expect.any(String));
  await refused(c.api.games.join({ id }), 'game_full');
});

test('blocks, hiding and juniors hold for invitations, calls and joining', async () => {
  const {
    club,
    members: [host, player, blocked, hidden, junior, fine],
    whoHears,
  } = await clubOf(3, 3, 3, 3, 3, 3);
  await block(player, blocked);
  await makeJunior(club, junior, 'juniors');
  await club.act(({ db }) =>
    db.updateTable('member').set({ hidden: true }).where('id', '=', hidden.id).execute(),
  );
  for (const invitees of [[player, blocked], [hidden], [junior]])
    await refused(hostGame(host, START, { inviteeIds: ids(invitees) }), 'player_unavailable');

  const id = await hostGame(host, START, { inviteeIds: [player.id] });
  expect(await whoHears('Player wanted')).toEqual([fine.id]);
  for (const { api } of [blocked, junior]) {
    expect((await api.games.list({ sport, format: 'doubles' })).items).toEqual([]);
    await refused(api.games.get({ id }), 'not_found');
    await refused(api.games.join({ id }), 'not_found');
  }
  expect(await hidden.api.games.join({ id })).toMatchObject({ state: 'in' });
});

test('a player who takes another match meanwhile loses the seat, and the game stays open', async () => {
  const {
    members: [host, a, b, c, rival],
  } = await clubOf(3, 3, 3, 3, 3);
  const id = await hostGame(host, START);
  for (const { api } of [a, b]) await api.games.join({ id });
  await arrangeMatch(a, rival, START);
  await refused(rival.api.games.join({ id }), 'you_are_busy');
  expect(await c.api.games.join({ id })).toEqual({ state: 'in', matchId: null });
  expect(ids((await host.api.games.get({ id })).players)).toEqual(ids([host, b, c]));
});

async function duoMatch() {
  const scene = await clubOf(3, 3, 3, 3, 3);
  const [a, b, c, d] = scene.members;
  await formDuo(a, b, sport);
  await formDuo(c, d, sport);
  return {
    ...scene,
    matchId: await playMatch(scene.club, { sport, a: [a, b], b: [c, d], start: START }),
  };
}

test('a duo that plays with a substitute moves the players’ ratings and no duo’s', async () => {
  const {
    members: [a, b, c, , substitute],
    matchId,
    whoHears,
  } = await duoMatch();
  await b.api.games.dropOut({ id: matchId });
  expect(await whoHears('Player wanted')).toEqual([substitute.id]);
  const { gameId, droppedOut } = await a.api.matches.get({ id: matchId });
  expect(droppedOut).toEqual([b.id]);
  expect(await substitute.api.games.join({ id: gameId })).toEqual({ state: 'in', matchId });

  world.clock.set('2027-01-07T21:00:00+01:00');
  const reportId = randomUUID();
  await a.api.results.report({
    id: matchId,
    reportId,
    score: { format: 'sets', ending: 'finished', sets: [[6, 3]], awardedTo: null },
  });
  await c.api.results.confirm({ id: matchId, reportId });
  const rated = async (ranking) =>
    (await a.api.ratings.ranking({ sport, ranking })).items.filter(({ position }) => position);
  expect(await rated('duo')).toEqual([]);
  expect(
    ids(
      (await rated('doubles'))
        .filter(({ rating }) => rating === 1020)
        .flatMap(({ players }) => players),
    ),
  ).toEqual(ids([a, substitute]));
});

test('whoever dropped out can come back, and without a substitute the match is off', async () => {
  const {
    members: [a, b],
    matchId,
  } = await duoMatch();
  const match = () => a.api.matches.get({ id: matchId });
  await b.api.games.dropOut({ id: matchId });
  await b.api.games.join({ id: (await match()).gameId });
  expect(await match()).toMatchObject({ droppedOut: [], looseTeams: false });

  await b.api.games.dropOut({ id: matchId });
  world.clock.set('2027-01-07T18:30:00+01:00');
  await world.jobs.runDue();
  expect(await match()).toMatchObject({ status: 'cancelled' });
});

test('a lapse that runs late leaves a match with a result alone', async () => {
  const {
    members: [a, b],
    matchId,
  } = await duoMatch();
  await b.api.games.dropOut({ id: matchId });
  world.clock.set('2027-01-07T21:00:00+01:00');
  await a.api.results.report({
    id: matchId,
    reportId: randomUUID(),
    score: { format: 'sets', ending: 'finished', sets: [[6, 3]], awardedTo: null },
  });
  await world.jobs.runDue();
  expect(await a.api.matches.get({ id: matchId })).toMatchObject({
    status: 'awaiting_confirmation',
  });
});

test('a match that moves seats nobody who waited for the old time', async () => {
  const { members, whoHears } = await clubOf(3, 3, 3, 3, 3);
  const [host, ...others] = members;
  const id = await hostGame(host, START);
  for (const { api } of others) await api.games.join({ id, orWait: true });
  const { matchId } = await host.api.games.get({ id });
  const { sides, mySide } = await host.api.matches.get({ id: matchId });
  const opponent = others.find((other) => !ids(sides[mySide]).includes(other.id));

  const start = '2027-01-08T10:00:00+01:00';
  await host.api.matches.proposeMove({ id: matchId, start });
  await opponent.api.matches.answerMove({ id: matchId, start, agree: true });
  expect(await whoHears('Game moved')).toEqual([others[3].id]);
  await host.api.games.dropOut({ id: matchId });
  expect(await others[3].api.games.get({ id })).toMatchObject({ start, mine: null, freeSeats: 1 });
});

test('a match that lacks a player and moves ahead lapses by its new time', async () => {
  const {
    members: [a, b, c],
    matchId: id,
  } = await duoMatch();
  await b.api.games.dropOut({ id });
  await world.jobs.runDue();
  const start = '2027-01-04T11:30:00+01:00';
  await a.api.matches.proposeMove({ id, start });
  await c.api.matches.answerMove({ id, start, agree: true });
  world.clock.set('2027-01-04T11:00:00+01:00');
  await world.jobs.runDue();
  expect(await a.api.matches.get({ id })).toMatchObject({ status: 'cancelled' });
});

test('games for other levels do not crowd out one that fits', async () => {
  const {
    members: [beginner, host, ...experts],
  } = await clubOf(1, 1, ...Array(8).fill(5));
  for (const expert of experts)
    for (let game = 0; game < 5; game++)
      await hostGame(expert, `2027-01-07T${10 + 2 * game}:00:00+01:00`, { lowestLevel: 4 });
  const id = await hostGame(host, '2027-01-08T19:00:00+01:00');
  expect(ids((await beginner.api.games.list({ sport, format: 'doubles' })).items)).toEqual([id]);
});

test('the same time next week is on the club’s clock: a challenge for duos, and a game for others', async () => {
  const {
    club,
    members: [a, b, c, d, e],
  } = await duoMatch();
  const start = '2027-03-25T19:00:00+01:00';
  const matchId = await playMatch(club, { sport, a: [a, b], b: [c, d], start });
  const mixed = await playMatch(club, {
    sport,
    a: [a, e],
    b: [c, d],
    start: '2027-03-24T19:00:00+01:00',
  });
  world.clock.set('2027-03-26T09:00:00+01:00');

  expect(await a.api.games.repeat({ id: randomUUID(), matchId })).toEqual({ made: 'challenge' });
  expect(await a.api.games.repeat({ id: randomUUID(), matchId: mixed })).toEqual({ made: 'game' });
  expect(await d.api.agenda.get()).toMatchObject({
    challenges: [{ theirMoments: [{ start: '2027-04-01T19:00:00+02:00' }] }],
    games: [{ start: '2027-03-31T19:00:00+02:00', mine: 'invited' }],
  });
});

test('a member who is deactivated gives up their seats and their duo', async () => {
  const {
    club,
    members: [host, leaver, partner],
  } = await clubOf(3, 3, 3);
  await formDuo(leaver, partner, sport);
  const id = await hostGame(host, START);
  await leaver.api.games.join({ id });
  await (
    await club.member({ admin: true })
  ).api.members.setActive({ federationNo: leaver.federationNo, active: false });
  expect(await host.api.games.get({ id })).toMatchObject({ status: 'open', freeSeats: 3 });
  expect((await partner.api.duos.mine()).duos).toEqual([]);
});

test('whoever dropped out has no say in the match, which outlives their duo', async () => {
  const {
    members: [a, b],
    matchId: id,
  } = await duoMatch();
  await b.api.games.dropOut({ id });
  await refused(b.api.matches.cancel({ id }), 'match_closed');
  await refused(
    b.api.matches.proposeMove({ id, start: '2027-01-08T10:00:00+01:00' }),
    'match_closed',
  );
  await b.api.duos.dissolve({ id: (await b.api.duos.mine()).duos[0].id });
  expect(await a.api.matches.get({ id })).toMatchObject({ status: 'scheduled' });
});

test('an invitation that ran out hides the game from nobody', async () => {
  const {
    members: [host, silent, other],
  } = await clubOf(3, 3, 3);
  await block(other, silent);
  const id = await hostGame(host, START, { inviteeIds: [silent.id] });
  world.clock.advance(DAY);
  await other.api.games.join({ id });
  expect(await other.api.games.get({ id })).toMatchObject({ mine: 'in' });
});

test('those invited hear that a game is off when its last player leaves', async () => {
  const {
    members: [host, invitee],
    whoHears,
  } = await clubOf(3, 3);
  await host.api.games.leave({ id: await hostGame(host, START, { inviteeIds: [invitee.id] }) });
  expect(await whoHears('Game is off')).toEqual([invitee.id]);
});

test('a newcomer to a game does not read what somebody they blocked said before leaving', async () => {
  const {
    members: [host, leaver, newcomer],
  } = await clubOf(3, 3, 3);
  await block(newcomer, leaver);
  const id = await hostGame(host, START);
  await leaver.api.games.join({ id });
  const thread = { id: (await host.api.games.get({ id })).threadId };
  await leaver.api.chat.send({ threadId: thread.id, id: randomUUID(), body: 'Hello' });
  await leaver.api.games.leave({ id });
  await newcomer.api.games.join({ id });

  for (const [{ api }, body] of [
    [host, 'Hello'],
    [newcomer, null],
  ]) {
    expect((await api.chat.messages(thread)).items).toMatchObject([{ body }]);
    expect((await api.chat.thread(thread)).last).toMatchObject({ body });
  }
});
