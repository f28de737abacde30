import { randomUUID } from 'node:crypto';
import { DAY } from '@clubmatch/domain/dates';
import { expect, test } from 'vitest';
import { arrangeMatch, challenge } from '../features/challenges/testing';
import { say, threadBetween } from '../features/chat/testing';
import { formDuo } from '../features/duos/testing';
import { hostGame } from '../features/games/testing';
import { playMatch } from '../features/matches/testing';
import { makeJunior } from '../features/members/reach-testing';
import { givePhones } from '../features/notifications/testing';
import { report, reportedMatch, score } from '../features/results/testing';
import { evening, fullLife } from '../testing/full-life';
import { refused } from '../testing/refused';
import { setUpWorld } from '../testing/world';
import { letPass } from './testing';

const world = setUpWorld();
const statusOf = async (member, id) => (await member.api.matches.get({ id })).status;

/** The first of them is an admin. */
async function clubOf(size: number) {
  const club = await world.club();
  const members = [];
  while (members.length < size) members.push(await club.member({ admin: members.length === 0 }));
  return [club, ...members];
}

test('a block ends what the two had planned, leaves the rest, and is the blocker’s to lift', async () => {
  const { zoe, rival, ids } = await fullLife(world);
  await world.jobs.runDue();
  const pushesOf = await givePhones(world, zoe);
  await rival.api.safety.block({ id: zoe.id });

  expect(await zoe.api.agenda.get()).toMatchObject({
    challenges: [{ id: ids.received }],
    matches: [],
    duoInvites: [],
    games: [{ id: ids.game, players: [{ id: zoe.id }] }],
  });
  expect((await zoe.api.duos.mine()).duos).toHaveLength(1);
  expect(await pushesOf(zoe)).toMatchObject([
    { title: 'Challenge is off' },
    { title: 'Invite is off' },
    { title: 'Match is off' },
    { title: 'A seat is free again' },
  ]);
  expect((await zoe.api.safety.blocks()).items).toEqual([]);
  expect((await rival.api.safety.blocks()).items).toMatchObject([{ id: zoe.id, name: zoe.name }]);

  await zoe.api.safety.unblock({ id: rival.id });
  await refused(challenge(zoe, rival, [evening(9)]), 'opponent_unavailable');
  await refused(
    zoe.api.games.repeat({ id: randomUUID(), matchId: ids.played }),
    'opponent_unavailable',
  );
  await rival.api.safety.unblock({ id: zoe.id });
  await challenge(zoe, rival, [evening(9)]);
});

test('a block keeps two duos apart, and dissolves a duo of the two', async () => {
  const [club, sanne, fatima, daan, henk] = await clubOf(4);
  const duos = { a: await formDuo(sanne, fatima, 'padel'), b: await formDuo(daan, henk, 'padel') };
  const id = await playMatch(club, {
    sport: 'padel',
    a: [sanne, fatima],
    b: [daan, henk],
    duos,
    start: evening(6),
  });
  await sanne.api.safety.block({ id: daan.id });
  expect(await statusOf(henk, id)).toBe('cancelled');
  const between = {
    id: randomUUID(),
    sport: 'padel',
    format: 'doubles',
    opponentId: duos.a,
    note: '',
  };
  await refused(
    henk.api.challenges.send({ ...between, moments: [{ start: evening(7), minutes: 90 }] }),
    'opponent_unavailable',
  );

  await henk.api.safety.block({ id: daan.id });
  expect((await daan.api.duos.mine()).duos).toEqual([]);
  expect((await sanne.api.duos.mine()).duos).toHaveLength(1);
});

test('a host who blocks an invited player keeps the game', async () => {
  const [, sanne, daan] = await clubOf(2);
  const id = await hostGame(sanne, evening(8), { inviteeIds: [daan.id] });
  await sanne.api.safety.block({ id: daan.id });
  expect(await sanne.api.games.get({ id })).toMatchObject({
    status: 'open',
    mine: 'in',
    freeSeats: 3,
  });
});

test('blocking somebody who dropped out costs nobody the match, its game or its chat', async () => {
  const [club, sanne, leaver, ...others] = await clubOf(4);
  const id = await playMatch(club, { a: [sanne, leaver], b: others, start: evening(8) });
  await leaver.api.games.dropOut({ id });
  await sanne.api.safety.block({ id: leaver.id });
  const { status, gameId, threadId } = await sanne.api.matches.get({ id });
  expect(status).toBe('scheduled');
  expect(await sanne.api.games.get({ id: gameId })).toMatchObject({ freeSeats: 1 });
  await say(sanne, threadId, 'Who knows a substitute?');
  await refused(leaver.api.chat.messages({ id: threadId }), 'not_found');
});

test('an open result still settles past a block, and carries no words or pushes', async () => {
  const [, admin, sanne, pest] = await clubOf(3);
  const [hers, his] = [await reportedMatch(sanne, pest), await reportedMatch(pest, sanne)];
  await sanne.api.safety.block({ id: pest.id });
  await world.jobs.runDue();
  const pushesOf = await givePhones(world, sanne);
  await pest.api.results.dispute({ ...hers, reason: 'Something rude' });
  const corrected = await report(pest, his.id, score('6-0 6-0'));

  expect(await pushesOf(sanne)).toEqual([]);
  const { items } = await sanne.api.results.open();
  expect(items).toHaveLength(2);
  expect(JSON.stringify(items)).not.toContain('rude');
  expect((await admin.api.results.disputes({})).items).toMatchObject([
    { dispute: { reason: 'Something rude' } },
  ]);
  expect(await sanne.api.results.confirm(corrected)).toMatchObject({ status: 'confirmed' });
});

test('the chat with a blocked member stays away when their number is released', async () => {
  const [club, admin, sanne, pest] = await clubOf(3);
  await say(pest, await threadBetween(club, sanne, pest), 'Something rude');
  await sanne.api.safety.block({ id: pest.id });
  await admin.api.members.release({ id: pest.id });
  expect((await sanne.api.chat.conversations({})).items).toEqual([]);
});

test('hiding takes a member out of Find, and nothing else', async () => {
  const [, sanne, daan] = await clubOf(2);
  const blocks = [{ weekday: 2, from: '18:00', to: '22:00' }];
  for (const { api } of [sanne, daan]) await api.availability.saveWeek({ sport: 'tennis', blocks });
  const found = async ({ api }) =>
    (await api.find.search({ sport: 'tennis', format: 'singles', days: 7 })).total;
  await sanne.api.safety.hide({ hidden: true });
  expect(await sanne.api.safety.standing()).toEqual({
    hidden: true,
    offRanking: false,
    consent: null,
  });
  expect([await found(sanne), await found(daan)]).toEqual([1, 0]);
  await sanne.api.safety.hide({ hidden: false });
  expect(await found(daan)).toBe(1);
});

test('a junior meets nobody, other juniors or everyone, as the guardian consents', async () => {
  const [club, admin, adult, puck, jip] = await clubOf(4);
  await makeJunior(club, puck, null);
  await makeJunior(club, jip, 'everyone');
  const consent = (to, consent) => admin.api.safety.setConsent({ id: to.id, consent });
  const ranked = async ({ api }) =>
    (await api.ratings.ranking({ sport: 'tennis', ranking: 'singles' })).items.length;
  const waiting = async () => (await admin.api.members.list({ filter: 'without_consent' })).items;

  expect(await puck.api.safety.standing()).toMatchObject({ consent: 'nobody' });
  expect(await waiting()).toMatchObject([{ federationNo: puck.federationNo }]);
  expect([await ranked(puck), await ranked(jip), await ranked(adult)]).toEqual([1, 3, 3]);
  await consent(puck, 'juniors');
  expect([await ranked(puck), await ranked(jip), await ranked(adult)]).toEqual([2, 4, 3]);
  expect(await waiting()).toEqual([]);
  await consent(puck, 'everyone');
  const matches = [
    await arrangeMatch(adult, puck, evening(6)),
    await arrangeMatch(jip, puck, evening(7)),
  ];

  await consent(puck, 'juniors');
  expect(await Promise.all(matches.map((id) => statusOf(puck, id)))).toEqual([
    'cancelled',
    'scheduled',
  ]);
  await adult.api.safety.block({ id: puck.id });
  expect((await adult.api.safety.blocks()).items).toMatchObject([{ name: null }]);
  await refused(consent(adult, 'everyone'), 'not_a_junior');
  expect((await admin.api.clubs.log({})).items.map(({ action }) => action)).toEqual([
    'consent_juniors',
    'consent_everyone',
    'consent_juniors',
  ]);
});

test('a birth date that makes a member a junior ends their plans, and another date does not', async () => {
  const [, admin, puck] = await clubOf(2);
  const id = await arrangeMatch(admin, puck, evening(6));
  const born = (birthDate) =>
    admin.api.members.edit({
      federationNo: puck.federationNo,
      fullName: puck.name,
      email: '',
      birthDate,
    });
  await born('1984-05-01');
  expect(await statusOf(puck, id)).toBe('scheduled');
  await born('2014-05-01');
  expect(await statusOf(puck, id)).toBe('cancelled');
});

test('turning 16 ends the plans with those who meet juniors only', async () => {
  const [club, admin, eldest, sheltered, free] = await clubOf(4);
  await makeJunior(club, eldest, 'juniors');
  await makeJunior(club, sheltered, 'juniors');
  await makeJunior(club, free, 'everyone');
  const { federationNo, name: fullName } = eldest;
  await admin.api.members.edit({ federationNo, fullName, email: '', birthDate: '2011-01-06' });
  const matches = [
    await arrangeMatch(eldest, sheltered, evening(8)),
    await arrangeMatch(eldest, free, evening(9)),
  ];
  const afterADay = async () => {
    await letPass(world, DAY);
    return Promise.all(matches.map((id) => statusOf(eldest, id)));
  };
  expect(await afterADay()).toEqual(['scheduled', 'scheduled']);
  expect(await afterADay()).toEqual(['cancelled', 'scheduled']);
  await challenge(eldest, admin, [evening(10)]);
});
