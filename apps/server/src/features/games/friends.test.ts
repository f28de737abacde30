import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@clubmatch/domain/dates';
import { expect, test } from 'vitest';
import { refused } from '../../testing/refused';
import { setUpWorld } from '../../testing/world';
import { THURSDAY, ids, matchOfFour, padelClub } from './scene-testing';
import { hostGame } from './testing';

const world = setUpWorld();
const sport = 'padel';
const doubles = { sport, format: 'doubles' } as const;
const IN_THREE_WEEKS = '2027-01-28T19:00:00+01:00';
const clubOf = (...levels: number[]) => padelClub(world, levels);
const named = (member, side?) => ({ memberId: member.id, ...(side && { side }) });
const isRated = async ({ api }, id: string) => (await api.matches.get({ id })).rated;
const setGender = (member, gender) =>
  member.act(({ db }) =>
    db.updateTable('member').set({ gender }).where('id', '=', member.id).execute(),
  );

test('four friends of any level keep their seats and teams for weeks, and nobody else is asked', async () => {
  const { members, whoHears } = await clubOf(5, 5, 1, 1, 3);
  const [host, partner, c, d, stranger] = members;
  const players = [named(partner, 'a'), named(c, 'b'), named(d, 'b')];
  const id = await hostGame(host, IN_THREE_WEEKS, {
    named: players,
    openToClub: false,
    lowestLevel: 3,
  });
  await c.api.games.leave({ id });
  world.clock.advance(15 * DAY);
  expect(await whoHears('Player wanted')).toEqual([]);
  expect((await stranger.api.games.list(doubles)).items).toEqual([]);
  await refused(stranger.api.games.join({ id }), 'not_found');
  expect(ids((await host.api.games.get({ id })).invited)).toEqual(ids([partner, d]));

  for (const { api } of [c, d]) await api.games.join({ id });
  const { matchId } = await partner.api.games.join({ id });
  const { sides, mySide } = await host.api.matches.get({ id: matchId });
  expect(ids(sides[mySide])).toEqual(ids([host, partner]));
  expect(await isRated(host, matchId)).toBe(true);
});

test('a named game can start right now and last 45 minutes, and an unnamed one needs notice', async () => {
  const { members, whoHears } = await clubOf(3, 3, 3);
  const [host, friend, other] = members;
  const start = new Date(+world.clock.now()).toISOString();
  const singles = { sport: 'tennis', format: 'singles', minutes: 45, rated: false } as const;
  await refused(hostGame(host, start, singles), 'moment_too_soon');
  world.clock.advance(10 * MINUTE);
  const wanted = { sport: 'tennis', date: start.slice(0, 10), minutes: 45, notice: 'none' };
  expect(Date.parse((await host.api.find.starts(wanted)).items[0].start)).toBe(Date.parse(start));

  const id = await hostGame(host, start, { ...singles, named: [named(friend)], openToClub: false });
  world.clock.advance(25 * MINUTE);
  expect(await whoHears('Game is off')).toEqual([]);
  expect((await friend.api.agenda.get()).games).toMatchObject([
    { id, mine: 'invited', rated: false },
  ]);
  const { matchId } = await friend.api.games.join({ id });
  expect(await isRated(host, matchId)).toBe(false);
  expect(await host.api.games.repeat({ matchId, id: crypto.randomUUID() })).toEqual({
    made: 'game',
  });
  await refused(hostGame(other, start, { ...singles, named: [named(friend)] }), 'start_passed');
});

test('guests sit down at once, make the match unrated, and leave with whoever brought them', async () => {
  const { members } = await clubOf(3, 3);
  const [host, friend] = members;
  const guests = ['Wim', 'Jet'].map((name) => ({ guest: { name }, side: 'b' }));
  const id = await hostGame(host, THURSDAY, { named: [named(friend, 'a'), ...guests] });
  expect(await friend.api.games.get({ id })).toMatchObject({
    rated: false,
    players: [{ id: host.id }, { name: 'Wim', guest: true }, { name: 'Jet', guest: true }],
  });
  const { matchId } = await friend.api.games.join({ id });
  expect(await isRated(host, matchId)).toBe(false);

  const next = crypto.randomUUID();
  await host.api.games.repeat({ matchId, id: next });
  await host.api.games.remove({
    id: next,
    memberId: (await host.api.games.get({ id: next })).players[1].id,
  });
  await friend.api.games.join({ id: next });
  await host.api.games.leave({ id: next });
  expect(await friend.api.games.get({ id: next })).toMatchObject({
    players: [{ id: friend.id }],
    freeSeats: 3,
  });
});

test('the host invites, removes, changes the time and opens the game up', async () => {
  const { members, whoHears } = await clubOf(3, 3, 3, 3, 3);
  const [host, friend, second, removed, stranger] = members;
  const id = await hostGame(host, IN_THREE_WEEKS, { named: [named(friend)], openToClub: false });
  for (const member of [second, removed])
    await host.api.games.invite({ id, player: named(member) });
  await refused(host.api.games.invite({ id, player: named(stranger) }), 'game_full');
  for (const { api } of [friend, removed]) await api.games.join({ id });
  await refused(friend.api.games.remove({ id, memberId: removed.id }), 'not_found');
  await host.api.games.remove({ id, memberId: removed.id });
  expect(await whoHears('You are not playing')).toEqual([removed.id]);

  await host.api.games.edit({ id, note: 'Bring balls' });
  expect(await friend.api.games.get({ id })).toMatchObject({ mine: 'in', note: 'Bring balls' });
  await host.api.games.edit({ id, start: THURSDAY });
  expect(await whoHears('Game changed')).toEqual(ids([friend, second]));
  expect(await friend.api.games.get({ id })).toMatchObject({ mine: 'invited', start: THURSDAY });

  world.clock.advance(DAY + HOUR);
  await host.api.games.openUp({ id });
  expect(await whoHears('Player wanted')).toEqual([stranger.id]);
  expect((await host.api.games.get({ id })).invited).toHaveLength(2);
  await refused(removed.api.games.join({ id }), 'invitation_needed');
});

test('somebody outside the range asks to join, and only the host’s word seats them', async () => {
  const { club, members, whoHears } = await clubOf(4, 2, 2);
  const [host, welcome, other] = members;
  const id = await hostGame(host, THURSDAY, { lowestLevel: 3.5 });
  expect(await welcome.api.games.list(doubles)).toMatchObject({ items: [], hasOtherLevels: true });
  expect((await welcome.api.games.list({ ...doubles, levels: 'other' })).items).toMatchObject([
    { id, misfit: 'level_outside_range', actions: ['ask'] },
  ]);
  await other.api.games.ask({ id });
  await other.api.games.leave({ id });
  await refused(other.api.games.join({ id }), 'level_outside_range');

  for (const { api } of [welcome, other]) await api.games.ask({ id });
  expect(await whoHears('Room for one more?')).toContain(host.id);
  expect(ids((await host.api.games.get({ id })).asking)).toEqual(ids([welcome, other]));
  expect(await other.api.games.get({ id })).toMatchObject({ mine: 'asking', asking: [] });
  await host.api.games.invite({ id, player: named(welcome) });
  await host.api.games.remove({ id, memberId: other.id });
  expect((await welcome.api.games.get({ id })).mine).toBe('in');
  expect(await whoHears('Not this time')).toEqual([other.id]);
  await refused(other.api.games.ask({ id }), 'invitation_needed');

  const tennisOnly = await club.member({ sports: { tennis: 4 } });
  expect(await tennisOnly.api.games.get({ id })).toMatchObject({
    misfit: 'sport_not_played',
    actions: [],
  });
});

test('a request to join ends when the asker takes a seat elsewhere at that time', async () => {
  const { members } = await clubOf(5, 1, 1);
  const [host, asker, otherHost] = members;
  const id = await hostGame(host, THURSDAY, { lowestLevel: 4 });
  await asker.api.games.ask({ id });
  await asker.api.games.join({ id: await hostGame(otherHost, THURSDAY) });
  expect((await host.api.games.get({ id })).asking).toEqual([]);
  expect(await asker.api.games.get({ id })).toMatchObject({ mine: null, fits: false });
});

test('a ladies’ game that is repeated stays one', async () => {
  const { members } = await clubOf(3, 3, 3, 3);
  const [host, ...others] = members;
  for (const member of members) await setGender(member, 'female');
  const gameId = await hostGame(host, THURSDAY, { category: 'ladies', inviteeIds: ids(others) });
  for (const { api } of others) await api.games.join({ id: gameId });
  const { matchId } = await host.api.games.get({ id: gameId });
  const id = randomUUID();
  await host.api.games.repeat({ matchId, id });
  expect((await host.api.games.get({ id })).category).toBe('ladies');
});

test('a named substitute comes before the waiting list, which shows one’s place', async () => {
  const { members } = await clubOf(3, 3, 3, 3, 3, 3, 1);
  const [host, b, c, d, first, second, substitute] = members;
  const { id, gameId } = await matchOfFour(host, b, c, d);
  for (const { api } of [first, second]) await api.games.join({ id: gameId, orWait: true });
  await b.api.games.dropOut({ id, substitute: named(substitute) });
  expect(await second.api.games.get({ id: gameId })).toMatchObject({ waitingPlace: 2 });
  expect(await substitute.api.games.join({ id: gameId })).toEqual({ state: 'in', matchId: id });
  expect(await isRated(host, id)).toBe(true);

  await c.api.games.dropOut({ id, substitute: { guest: { name: 'Wim' } } });
  const { players, waiting } = await host.api.games.get({ id: gameId });
  expect([players.at(-1).name, waiting, await isRated(host, id)]).toEqual(['Wim', 2, false]);
  await host.api.games.remove({ id: gameId, memberId: players.at(-1).id });
  expect((await first.api.games.get({ id: gameId })).mine).toBe('in');
});

test('a mixed game takes two of each and mixes the teams, and a ladies’ game asks only women', async () => {
  const { members, whoHears } = await clubOf(5, 1, 3, 3, 3, 3);
  const [host, lady, third, man, otherMan, unknown] = members;
  await refused(hostGame(host, THURSDAY, { category: 'mixed' }), 'gender_needed');
  for (const member of [host, lady, third]) await setGender(member, 'female');
  for (const member of [man, otherMan]) await setGender(member, 'male');

  const ladies = await hostGame(host, THURSDAY, { category: 'ladies' });
  expect(await whoHears('Player wanted')).toEqual(ids([lady, third]));
  await refused(man.api.games.join({ id: ladies }), 'other_category');
  await host.api.games.cancel({ id: ladies });

  const id = await hostGame(host, THURSDAY, { category: 'mixed' });
  await lady.api.games.join({ id });
  await refused(unknown.api.games.join({ id }), 'gender_needed');
  expect(await third.api.games.join({ id, orWait: true })).toMatchObject({ state: 'waiting' });
  await man.api.games.join({ id });
  const { matchId } = await otherMan.api.games.join({ id });
  const { sides, mySide } = await host.api.matches.get({ id: matchId });
  expect(ids(sides[mySide])).not.toContain(lady.id);
});

test('Make a four keeps to a category, and swaps one player for the next best', async () => {
  const { members } = await clubOf(3, 3, 3, 3, 3, 3, 4, 4);
  const [me, ...others] = members;
  const [women, men] = [[me, ...others.slice(0, 4)], others.slice(4)];
  for (const member of members) await setGender(member, women.includes(member) ? 'female' : 'male');
  const propose = async (category) =>
    (await me.api.find.fours({ sport, days: 7, category })).items[0];
  expect(ids(women)).toEqual(expect.arrayContaining(ids((await propose('ladies')).teams.flat())));
  await refused(propose('men'), 'other_category');

  const { teams, start } = await propose('mixed');
  const menIn = (team) => team.filter(({ id }) => ids(men).includes(id));
  expect(teams.map((team) => menIn(team).length)).toEqual([1, 1]);
  const out = men[1];
  const keepIds = ids(teams.flat().filter(({ id }) => id !== me.id && id !== out.id));
  const swap = (withoutIds) =>
    me.api.find.swap({ sport, category: 'mixed', start, keepIds, withoutIds });
  const { four } = await swap([out.id]);
  expect([four.start, ids(menIn(four.teams.flat()))]).toEqual([start, ids([men[0], men[2]])]);
  expect(await swap(ids(men))).toEqual({ four: null });
});

test('the times that suit all follow everybody’s week and plans, also weeks ahead', async () => {
  const { members } = await clubOf(3, 3, 3);
  const [host, late, busy] = members;
  await late.api.availability.saveWeek({
    sport,
    blocks: [{ weekday: 3, from: '20:00', to: '22:00' }],
  });
  await hostGame(busy, IN_THREE_WEEKS);
  const { items } = await host.api.find.together({
    sport,
    minutes: 90,
    from: '2027-01-25',
    memberIds: ids([late, busy]),
  });
  expect(items.map(({ start }) => start)).toEqual([
    '2027-01-28T20:30:00+01:00',
    '2027-02-04T20:00:00+01:00',
  ]);
});

test('a challenge just for fun says so beforehand, and makes an unrated match', async () => {
  const { members } = await clubOf(3, 3);
  const [one, other] = members;
  const id = crypto.randomUUID();
  const moments = [{ start: THURSDAY, minutes: 60 }];
  await one.api.challenges.send({
    id,
    sport: 'tennis',
    format: 'singles',
    opponentId: other.id,
    moments,
    note: '',
    rated: false,
  });
  expect((await other.api.challenges.get({ id })).rated).toBe(false);
  const { matchId } = await other.api.challenges.accept({ id, start: THURSDAY });
  expect(await isRated(one, matchId)).toBe(false);
});
