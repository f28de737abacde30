// The night itself: checking in, rounds, scores, the clubhouse screen, and closing.
import { randomUUID } from 'node:crypto';
import { HOUR } from '@clubmatch/domain/dates';
import { playersIn } from '@clubmatch/domain/teams';
import { describe, expect, test } from 'vitest';
import { refused } from '../../testing/refused';
import { setUpWorld } from '../../testing/world';
import { addCourt } from '../courts/testing';
import { block, makeJunior } from '../members/reach-testing';
import { openPage } from '../notifications/mail/testing';
import { givePhones } from '../notifications/testing';
import { checkIn, drawNext, enterScore, planEvening } from './testing';

const world = setUpWorld();
const START = '2027-01-04T19:30:00+01:00';
const NAMES = 'Anna Bram Cas Dirk Eva Fien Gijs Hans Iris Joop'.split(' ');

/** At its start, with these players checked in. */
async function night(count, plan = {}) {
  const club = await world.club();
  const admin = await club.member({ admin: true, name: 'Marijke Smit' });
  const players = [];
  for (const name of NAMES.slice(0, count))
    players.push(await club.member({ name: `${name} Visser` }));
  const id = await planEvening(admin, plan);
  world.clock.set(START);
  await checkIn(admin, id, players);
  const byId = (memberId) => players.find((player) => player.id === memberId);
  const view = ({ api } = admin) => api.evenings.get({ id });
  const ratings = (ranking = 'doubles') =>
    club.act(async ({ db }) => {
      const rows = db.selectFrom('rating').selectAll().where('sport', '=', 'tennis');
      const found = await rows.where('ranking', '=', ranking).execute();
      return Object.fromEntries(found.map((row) => [row.holderId, row]));
    });
  return { club, admin, players, id, byId, view, ratings };
}

const playing = (round) => round.pairings.flatMap(playersIn);
const attend = ({ api, id: memberId }, id, attendance) =>
  api.rounds.attend({ id, memberId, attendance });

describe('the draw', () => {
  test('takes those who are there: a latecomer in, a leaver out, a rest for one round', async () => {
    const { club, admin, players, id, view } = await night(5);
    const [leaver, rester] = players;
    const [late, absent] = [await club.member(), await club.member()];
    await absent.api.evenings.join({ id });
    await attend(rester, id, 'resting');
    expect((await drawNext(admin, id)).sittingOut).toEqual([rester.id]);

    await attend(late, id, 'present');
    await attend(leaver, id, 'left');
    const second = await drawNext(admin, id);
    expect(playing(second)).toContain(rester.id);
    expect([...playing(second), ...second.sittingOut].sort()).toEqual(
      [...players.slice(1), late].map((player) => player.id).sort(),
    );
    expect(second.endsAt).toBe('2027-01-04T19:50:00+01:00');
    expect((await view(leaver)).mine).toBe('left');
  });

  test('waits for the evening, for enough players, and for an organiser', async () => {
    const { admin, players, id } = await night(3);
    await refused(drawNext(admin, id), 'too_few_players');
    await refused(drawNext(players[0], id), 'organisers_only');
    await refused(checkIn(players[0], id, [admin]), 'organisers_only');
    world.clock.advance(-2 * HOUR);
    await refused(drawNext(admin, id), 'evening_not_open');
    await refused(attend(players[0], id, 'present'), 'evening_not_open');
  });

  test('by two organisers at once gives one round, and so does drawing it again', async () => {
    const { admin, players, id, view } = await night(8);
    await admin.api.evenings.setOrganiser({ id: players[0].id, organises: true });
    const pushesOf = await givePhones(world, players[1]);
    const both = (input) =>
      Promise.all(
        [admin, players[0]].map(({ api }) => api.rounds.draw({ id, number: 1, ...input })),
      );
    await both({});
    const [first, ...more] = (await view()).rounds;
    expect([first.pairings.length, more]).toEqual([2, []]);
    expect(await pushesOf(players[1])).toEqual([
      {
        title: expect.stringMatching(/^Round 1, court [12]$/),
        body: expect.stringMatching(/^With \w+ against \w+ and \w+\.$/),
        path: `/evening/${id}`,
      },
    ]);

    await both({ replaces: first.id });
    const { rounds } = await view();
    expect(rounds).toHaveLength(1);
    expect(rounds[0].id).not.toBe(first.id);
    expect(await pushesOf(players[1])).toHaveLength(1);
    await refused(enterScore(admin, id, first.pairings[0], 12), 'round_changed');
    await enterScore(admin, id, rounds[0].pairings[0], 12);
    await refused(both({ replaces: rounds[0].id }), 'round_has_scores');
  });

  test('keeps two together once both have asked', async () => {
    const { admin, players, id, view } = await night(8);
    const [anna, bram] = players;
    const ask = (one, other) =>
      one.api.rounds.stayTogether({ id, memberId: one.id, partnerId: other.id });
    await ask(anna, bram);
    expect((await view(bram)).players[0]).toMatchObject({ partnerId: null, asksForId: bram.id });
    await ask(bram, anna);
    for (let round = 0; round < 3; round++) {
      const teams = (await drawNext(admin, id)).pairings.flatMap(({ a, b }) => [a, b]);
      expect(teams.find((team) => team.includes(anna.id))).toContain(bram.id);
    }
  });

  test('keeps two apart after a block, also against a swap, and shows neither to the other', async () => {
    const { admin, players, id, view } = await night(8);
    const [anna, bram] = players;
    await block(anna, bram);
    for (let drawn = 0; drawn < 3; drawn++) {
      const round = await drawNext(admin, id);
      const hers = playersIn(round.pairings.find((each) => playersIn(each).includes(anna.id)));
      expect(hers).not.toContain(bram.id);
      const swap = { id, roundId: round.id, entryId: randomUUID(), oneId: bram.id };
      const otherId = hers.find((each) => each !== anna.id);
      await refused(admin.api.rounds.swap({ ...swap, otherId }), 'swap_not_possible');
      for (const pairing of round.pairings) await enterScore(admin, id, pairing, 14);
    }
    expect(JSON.stringify(await view(bram))).not.toMatch(new RegExp(`Anna|${anna.id}`));
  });

  test('swaps a player with one at the side, once however often it is sent', async () => {
    const { admin, id, view } = await night(5);
    const round = await drawNext(admin, id);
    const [oneId, otherId] = [round.pairings[0].a[0], round.sittingOut[0]];
    const swap = { id, roundId: round.id, entryId: randomUUID(), oneId, otherId };
    await admin.api.rounds.swap(swap);
    await admin.api.rounds.swap(swap);
    const [after] = (await view()).rounds;
    expect([after.pairings[0].a[0], after.sittingOut]).toEqual([otherId, [oneId]]);
    await refused(enterScore(admin, id, round.pairings[0], 12), 'round_changed');
  });

  test('of a Mexicano puts the leaders on the first court', async () => {
    const { admin, id } = await night(8, { style: 'mexicano' });
    const { pairings } = await drawNext(admin, id);
    await enterScore(admin, id, pairings[0], 20);
    await enterScore(admin, id, pairings[1], 6);
    const [top] = (await drawNext(admin, id)).pairings;
    expect(playersIn(top).sort()).toEqual([...pairings[0].a, ...pairings[1].b].sort());
  });

  test('uses the courts of the moment, and a spare one for singles', async () => {
    const { club, admin, id } = await night(6, { courts: 1, singles: true });
    expect((await drawNext(admin, id)).sittingOut).toHaveLength(2);
    const courtIds = [await addCourt(club, 'Baan 5'), await addCourt(club, 'Baan 6')];
    await admin.api.evenings.setCourts({ id, courtIds, courts: 1 });
    const { pairings } = await drawNext(admin, id);
    expect(pairings.map(({ court }) => court)).toEqual(['Baan 5', 'Baan 6']);
    expect(pairings.map(({ a }) => a.length).sort()).toEqual([1, 2]);
  });
});

test('a player enters the score, a late one overwrites nothing, and an organiser has the last word', async () => {
  const { admin, id, byId, view } = await night(5);
  const round = await drawNext(admin, id);
  const [pairing] = round.pairings;
  const [one, other] = [byId(pairing.a[0]), byId(pairing.b[0])];
  const current = async (member) => (await view(member)).rounds[0].pairings[0];

  await refused(enterScore(byId(round.sittingOut[0]), id, pairing, 12), 'organisers_only');
  await refused(enterScore(one, id, pairing, 12, 11), 'score_not_total');
  await enterScore(one, id, pairing, 15);
  await enterScore(other, id, pairing, 15);
  await refused(enterScore(other, id, pairing, 9), 'score_differs');
  await enterScore(other, id, await current(other), 12);
  expect((await view(one)).standings.map(({ place }) => place)).toEqual([1, 1, 1, 1]);

  await enterScore(admin, id, await current(admin), 14);
  expect(await current(one)).toMatchObject({ score: { a: 14, b: 10 }, mayScore: false });
  await refused(enterScore(one, id, await current(one), 20), 'score_set_by_organiser');
});

describe('closing', () => {
  test('moves levels once, and no rating', async () => {
    const { admin, id, byId, ratings } = await night(4);
    const [pairing] = (await drawNext(admin, id)).pairings;
    await enterScore(admin, id, pairing, 16);
    const [winner, loser] = [pairing.a[0], pairing.b[0]];
    expect((await ratings())[winner].level).toBe(3);

    await Promise.all([admin.api.rounds.close({ id }), admin.api.rounds.close({ id })]);
    world.clock.advance(12 * HOUR);
    await world.jobs.runDue();
    const after = await ratings();
    // Worked out by hand from docs/levels.md: 3.84 games, of which 85% won.
    expect(after[winner].level).toBeCloseTo(3.29, 2);
    expect(after[loser].level).toBeCloseTo(2.71, 2);
    expect(after[winner]).toMatchObject({ rating: 1000, matchesPlayed: 0, eveningsPlayed: 1 });
    const scored = { ...pairing, score: { a: 16, b: 8 } };
    await refused(enterScore(byId(loser), id, scored, 1), 'evening_over');

    const { api, name } = byId(winner);
    await api.members.saveProfile({ name, sports: [{ sport: 'tennis', selfLevel: 3 }] });
    expect((await ratings())[winner].level).toBe(after[winner].level);
  });

  test('lets an organiser correct or void a score afterwards, which moves the levels anew', async () => {
    const { admin, id, byId, ratings } = await night(4);
    const [pairing] = (await drawNext(admin, id)).pairings;
    const before = await ratings();
    await enterScore(admin, id, pairing, 8);
    await admin.api.rounds.close({ id });
    world.clock.advance(48 * HOUR);

    await enterScore(admin, id, { ...pairing, score: { a: 8, b: 16 } }, 16);
    const winner = byId(pairing.a[0]);
    expect((await ratings())[winner.id]).toMatchObject({
      level: expect.closeTo(3.29, 2),
      eveningsPlayed: 1,
    });
    const { standings, rounds } = await winner.api.evenings.get({ id });
    expect(standings).toContainEqual(expect.objectContaining({ id: winner.id, place: 1 }));
    expect(rounds[0].pairings[0].mayScore).toBe(false);
    const [notice] = (await winner.api.notifications.inbox({})).items;
    expect(notice.body).toContain('corrected a score of yours');

    const voiding = { pairingId: pairing.id, score: null, replaces: { a: 16, b: 8 } };
    await admin.api.rounds.score({ id, entryId: randomUUID(), ...voiding });
    expect(await ratings()).toEqual(before);
  });

  test('moves a level more for more play, by itself if nobody closes', async () => {
    const moved = [];
    for (const games of [2, 12]) {
      world.clock.set('2027-01-04T09:00:00+01:00');
      const { admin, id, ratings } = await night(4, { style: 'toss' });
      const [pairing] = (await drawNext(admin, id)).pairings;
      await enterScore(admin, id, pairing, games, games / 2);
      world.clock.advance(9 * HOUR);
      await world.jobs.runDue();
      moved.push((await ratings())[pairing.a[0]].level - 3);
    }
    expect(moved[0]).toBeGreaterThan(0);
    expect(moved[1]).toBeGreaterThan(1.3 * moved[0]);
  });

  test('moves nothing for a court with a guest', async () => {
    const { admin, id, view, ratings } = await night(7);
    await admin.api.rounds.addGuest({
      id,
      entryId: randomUUID(),
      guest: { name: 'Kim', level: 4 },
    });
    const guest = (await view()).players.find(({ person }) => person.guest).person;
    const { pairings } = await drawNext(admin, id);
    for (const pairing of pairings) await enterScore(admin, id, pairing, 18);
    await admin.api.rounds.close({ id });
    const after = await ratings();
    for (const ids of pairings.map(playersIn))
      for (const each of ids)
        expect(after[each].eveningsPlayed).toBe(ids.includes(guest.id) ? 0 : 1);
  });

  test('makes one entry in the Feed, with kudos, and counts in the overview', async () => {
    const { club, admin, id, byId } = await night(5);
    const [pairing] = (await drawNext(admin, id)).pairings;
    await enterScore(admin, id, pairing, 16);
    const reader = await club.member();
    const feed = async () => (await reader.api.evenings.played({})).items;
    expect(await feed()).toEqual([]);
    await admin.api.rounds.close({ id });

    await block(byId(pairing.a[0]), reader);
    await club.act(({ db }) =>
      db.updateTable('member').set({ offRanking: true }).where('id', '=', pairing.b[0]).execute(),
    );
    for (const given of [true, true]) await reader.api.evenings.setKudos({ id, given });
    expect(await feed()).toMatchObject([
      {
        players: 4,
        rounds: 1,
        kudos: { count: 1, given: true },
        best: [
          { place: 1, person: { id: pairing.a[1] } },
          { place: 3, person: { id: pairing.b[1] } },
        ],
      },
    ]);
    const { standings } = await reader.api.evenings.get({ id });
    expect(standings.map((each) => each.id)).toEqual([pairing.a[1], pairing.b[1]]);
    expect(await admin.api.overview.get()).toMatchObject({ evenings: 1, groups: 0, players: 5 });
  });
});

test('the clubhouse screen gives short names only, to anybody with the link, on that night', async () => {
  const { club, admin, players, id, view } = await night(5);
  await makeJunior(club, players[4], 'juniors');
  await admin.api.rounds.addGuest({ id, entryId: randomUUID(), guest: { name: '<b>Kim' } });
  await checkIn(admin, id, [await club.member({ name: 'Anna Vos' })]);
  await drawNext(admin, id);
  const path = (await view()).screenPath;
  const { text, markup } = await openPage(world, path);
  for (const shown of ['Round 1', '20 min left', 'Anna Vi.', 'Anna Vo.', 'EV', '<b>Kim'])
    expect(text).toContain(shown);
  expect(markup).not.toMatch(/Visser|Eva|<b>Kim/);
  expect((await view(players[0])).screenPath).toBeNull();

  world.clock.advance(9 * HOUR);
  expect((await openPage(world, path)).status).toBe(404);
});
