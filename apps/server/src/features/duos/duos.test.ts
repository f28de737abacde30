import { randomUUID } from 'node:crypto';
import { DAY } from '@clubmatch/domain/dates';
import { expect, test } from 'vitest';
import { refused } from '../../testing/refused';
import { setUpWorld } from '../../testing/world';
import { block } from '../members/reach-testing';
import { givePhones } from '../notifications/testing';
import { formDuo } from './testing';

const world = setUpWorld();
const sport = 'padel';
const tuesday = (time: string) => `2027-01-05T${time}:00+01:00`;
const score = {
  format: 'sets',
  ending: 'finished',
  sets: [
    [6, 3],
    [6, 4],
  ],
  awardedTo: null,
};

async function clubmates(count: number) {
  const club = await world.club();
  return Promise.all(Array.from({ length: count }, () => club.member()));
}
async function invite(from, to) {
  const id = randomUUID();
  await from.api.duos.invite({ id, sport, memberId: to.id });
  return id;
}
async function challengeDuo(from, opponentId: string, start: string, format = 'doubles') {
  const id = randomUUID();
  await from.api.challenges.send({
    id,
    sport,
    format,
    opponentId,
    moments: [{ start, minutes: 90 }],
    note: '',
  });
  return id;
}
const ratingsOf = async ({ api, id }) =>
  Object.fromEntries(
    (await api.ratings.standings({ id })).standings.map((each) => [
      `${each.sport} ${each.ranking}`,
      each.rating,
    ]),
  );

test('an invite is pushed, stands in the Agenda, and can be declined, withdrawn or left to expire', async () => {
  const [anna, bram] = await clubmates(2);
  const pushesTo = await givePhones(world, bram);
  const first = await invite(anna, bram);
  expect(await pushesTo(bram)).toMatchObject([{ title: 'Duo invite' }]);
  expect((await bram.api.agenda.get()).duoInvites).toMatchObject([{ id: first, incoming: true }]);
  await refused(invite(anna, bram), 'already_invited');
  await refused(anna.api.duos.accept({ id: first }), 'not_found');
  await bram.api.duos.decline({ id: first });

  const second = await invite(anna, bram);
  await anna.api.duos.withdraw({ id: second });
  const third = await invite(anna, bram);
  world.clock.advance(14 * DAY);
  for (const id of [first, second, third])
    await refused(bram.api.duos.accept({ id }), 'invite_closed');
  expect(await anna.api.duos.mine()).toEqual({ duos: [], invites: [] });
});

test('crossed and simultaneous acceptances leave one duo for each member', async () => {
  const members = await clubmates(6);
  const invites = [];
  for (const [index, from] of members.entries())
    for (const to of members.slice(index + 1)) invites.push({ to, id: await invite(from, to) });
  await Promise.allSettled(invites.map(({ to, id }) => to.api.duos.accept({ id })));

  const mine = await Promise.all(members.map(({ api }) => api.duos.mine()));
  expect(mine.map(({ duos, invites }) => [duos.length, invites.length])).toEqual(
    members.map(() => [1, 0]),
  );
  expect(new Set(mine.map(({ duos }) => duos[0].id)).size).toBe(3);
});

test('two who invite each other at once become a duo', async () => {
  const [anna, bram] = await clubmates(2);
  await Promise.all([invite(anna, bram), invite(bram, anna)]);
  expect(await anna.api.duos.mine()).toMatchObject({
    duos: [{ partner: { id: bram.id } }],
    invites: [],
  });
});

test('padel has no singles, and doubles takes two duos of which either member acts', async () => {
  const [anna, bram, cas, daan] = await clubmates(4);
  const theirs = await formDuo(cas, daan, sport);
  await refused(challengeDuo(anna, cas.id, tuesday('19:00'), 'singles'), 'doubles_only');
  await refused(anna.api.find.search({ sport, format: 'singles', days: 7 }), 'doubles_only');
  await refused(challengeDuo(anna, theirs, tuesday('19:00')), 'no_duo');
  const ours = await formDuo(anna, bram, sport);
  await refused(challengeDuo(anna, ours, tuesday('19:00')), 'opponent_unavailable');

  const pushesTo = await givePhones(world, bram, cas, daan);
  const id = await challengeDuo(anna, theirs, tuesday('19:00'));
  for (const member of [bram, cas, daan]) expect(await pushesTo(member)).toHaveLength(1);
  await refused(challengeDuo(cas, ours, tuesday('10:00')), 'already_challenged');
  await refused(bram.api.challenges.accept({ id, start: tuesday('19:00') }), 'not_found');
  const { matchId } = await daan.api.challenges.accept({ id, start: tuesday('19:00') });
  for (const { api } of [anna, bram, cas, daan]) {
    const [match] = (await api.agenda.get()).matches;
    expect(match).toMatchObject({ id: matchId, format: 'doubles', looseTeams: false });
    expect((await api.chat.thread({ id: match.threadId })).others).toHaveLength(3);
  }
});

test('dissolving ends challenges and future matches, settles a played one, and keeps the rating', async () => {
  const [anna, bram, cas, daan] = await clubmates(4);
  const [ours, theirs] = [await formDuo(anna, bram, sport), await formDuo(cas, daan, sport)];
  const arrange = async (start) =>
    (await cas.api.challenges.accept({ id: await challengeDuo(anna, theirs, start), start }))
      .matchId;
  const [played, future] = [await arrange(tuesday('10:00')), await arrange(tuesday('19:00'))];
  const pending = await challengeDuo(daan, ours, tuesday('21:00'));
  world.clock.set(tuesday('12:00'));
  const reportId = randomUUID();
  await anna.api.results.report({ id: played, reportId, score });

  await refused(cas.api.duos.dissolve({ id: ours }), 'not_found');
  await bram.api.duos.dissolve({ id: ours });
  expect(await daan.api.challenges.get({ id: pending })).toMatchObject({ status: 'withdrawn' });
  expect(await daan.api.matches.get({ id: future })).toMatchObject({ status: 'cancelled' });
  await expect(bram.api.results.confirm({ id: played, reportId })).rejects.toThrow();
  await daan.api.results.confirm({ id: played, reportId });

  expect(await formDuo(bram, anna, sport)).toBe(ours);
  expect(await ratingsOf(anna)).toEqual({
    'padel duo': 1020,
    'padel doubles': 1020,
    'tennis singles': 1000,
    'tennis doubles': 1000,
    'pickleball singles': 1000,
    'pickleball doubles': 1000,
  });
});

test('a block keeps whole duos apart, in Find and in challenges, and stops invites', async () => {
  const [anna, bram, cas, daan, eva, fien] = await clubmates(6);
  await formDuo(anna, bram, sport);
  const theirs = await formDuo(cas, daan, sport);
  const blocks = [{ weekday: 1, from: '19:00', to: '21:00' }];
  for (const { api } of [anna, bram, cas, daan]) await api.availability.saveWeek({ sport, blocks });
  const total = async ({ api }) =>
    (await api.find.search({ sport, format: 'doubles', days: 7 })).total;
  expect([await total(anna), await total(cas)]).toEqual([1, 1]);

  await block(daan, bram);
  expect([await total(anna), await total(cas)]).toEqual([0, 0]);
  await refused(challengeDuo(anna, theirs, tuesday('19:00')), 'opponent_unavailable');
  await block(eva, fien);
  await refused(invite(fien, eva), 'partner_unavailable');
});
