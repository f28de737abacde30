import { randomUUID } from 'node:crypto';
import { DAY } from '@clubmatch/domain/dates';
import { expect, test } from 'vitest';
import { refused } from '../../testing/refused';
import { setUpWorld } from '../../testing/world';
import { formDuo } from '../duos/testing';
import { THURSDAY, ids, matchOfFour, padelClub } from '../games/scene-testing';
import { hostGame } from '../games/testing';
import { playMatch } from '../matches/testing';
import { ratingOf, score } from './testing';

const world = setUpWorld();
const AFTERWARDS = '2027-01-07T21:00:00+01:00';

/** The first two beat the last two. */
function reportWin(by, id, [a, b, c, d], reportId = randomUUID()) {
  const teams = { a: [a.id, b.id], b: [c.id, d.id] };
  return by.api.results.report({ id, reportId, teams, score: score('6-2 6-2') });
}

async function winners(members, ranking = 'doubles') {
  const ratings = await Promise.all(members.map((member) => ratingOf(member, 'padel', ranking)));
  return ids(members.filter((_, place) => ratings[place].rating > 1000));
}

async function played() {
  const scene = await padelClub(world, [3, 3, 3, 3]);
  const { id } = await matchOfFour(...scene.members);
  world.clock.set(AFTERWARDS);
  return { ...scene, id };
}

test('a report that waited offline gives the win to those whom it names', async () => {
  const { members, id, pushesTo } = await played();
  const [a, b, c, d] = members;
  await c.api.matches.choosePartner({ id, partnerId: a.id });
  await reportWin(a, id, [a, b, c, d]);

  world.clock.advance(3 * DAY);
  await world.jobs.runDue();
  expect(await winners(members)).toEqual(ids([a, b]));
  expect((await pushesTo(c)).at(-1)).toMatchObject({
    title: 'Result confirmed',
    body: 'The result of Thu 7 Jan, 19:00 (2–6 2–6) stands. Your rating: −20.',
  });
});

test('a report without teams is refused only if they changed since the match began', async () => {
  const { members } = await padelClub(world, [3, 3, 3, 3]);
  const [a, b, c, d] = members;
  const { id } = await matchOfFour(a, b, c, d);
  const reportBySide = () =>
    a.api.results.report({ id, reportId: randomUUID(), score: score('6-2 6-2') });
  await a.api.matches.choosePartner({ id, partnerId: d.id });
  world.clock.set(AFTERWARDS);
  expect(await reportBySide()).toMatchObject({ status: 'awaiting_confirmation' });

  await reportWin(a, id, [a, c, b, d]);
  await refused(reportBySide(), 'result_teams_changed');
});

test('the teams can be corrected until the result is confirmed', async () => {
  const { members, id, whoHears } = await played();
  const [a, b, c, d] = members;
  const first = await reportWin(a, id, [a, b, c, d]);
  const { report } = await reportWin(a, id, [a, c, b, d]);
  expect(await whoHears('Teams changed')).toEqual(ids([b, c, d]));
  await refused(d.api.results.confirm({ id, reportId: first.report.id }), 'result_changed');
  await refused(c.api.results.confirm({ id, reportId: report.id }), 'result_own_side');

  await b.api.results.confirm({ id, reportId: report.id });
  expect(await winners(members)).toEqual(ids([a, c]));
  await refused(reportWin(a, id, [a, b, c, d]), 'result_settled');
});

test('the same score for other teams is a dispute, and the version that is accepted sets them', async () => {
  const { members, id } = await played();
  const [a, b, c, d] = members;
  await reportWin(a, id, [a, b, c, d]);
  const { status, counterReport } = await reportWin(c, id, [a, c, b, d]);
  expect(status).toBe('disputed');
  expect((await a.api.results.get({ id })).counterReport.actions).not.toContain('confirm');

  await b.api.results.confirm({ id, reportId: counterReport.id });
  expect(await winners(members)).toEqual(ids([a, c]));
});

test('the same result, told from the other side, confirms', async () => {
  const { members, id } = await played();
  const [a, b, c, d] = members;
  await reportWin(a, id, [a, b, c, d]);
  const teams = { a: [d.id, c.id], b: [b.id, a.id] };
  await c.api.results.report({ id, reportId: randomUUID(), teams, score: score('2-6 2-6') });
  expect(await winners(members)).toEqual(ids([a, b]));
});

test('a report names the match’s own players, and does not split the duos of a challenge', async () => {
  const { club, members } = await padelClub(world, [3, 3, 3, 3, 3]);
  const [a, b, c, d, outsider] = members;
  await formDuo(a, b, 'padel');
  await formDuo(c, d, 'padel');
  const id = await playMatch(club, { sport: 'padel', a: [a, b], b: [c, d], start: THURSDAY });
  world.clock.set(AFTERWARDS);
  await refused(reportWin(a, id, [a, outsider, c, d]), 'result_teams_changed');
  await refused(reportWin(a, id, [a, a, c, d]), 'result_teams_changed');
  await refused(reportWin(a, id, [a, c, b, d]), 'teams_fixed');
});

test('two duos who meet through an open game stay together and move the duo ranking', async () => {
  const { members } = await padelClub(world, [3, 3, 3, 3]);
  const [a, b, c, d] = members;
  await formDuo(a, b, 'padel');
  await formDuo(c, d, 'padel');
  const gameId = await hostGame(a, THURSDAY);
  for (const { api } of [c, d]) await api.games.join({ id: gameId });
  const { matchId: id } = await b.api.games.join({ id: gameId });
  const { sides, mySide } = await a.api.matches.get({ id });
  expect(ids(sides[mySide])).toEqual(ids([a, b]));

  world.clock.set(AFTERWARDS);
  const { report } = await reportWin(a, id, members);
  await c.api.results.confirm({ id, reportId: report.id });
  expect(await winners(members, 'duo')).toEqual(ids([a, b]));
});

test('an unrated match keeps its result and moves nothing', async () => {
  const { club, members, id } = await played();
  await club.act(({ db }) => db.updateTable('match').set({ rated: false }).execute());
  const { report } = await reportWin(members[0], id, members);
  const result = await members[2].api.results.confirm({ id, reportId: report.id });
  expect(result).toMatchObject({ status: 'confirmed', changes: [] });
  expect(await club.act(({ db }) => db.selectFrom('headToHead').selectAll().execute())).toEqual([]);
});
