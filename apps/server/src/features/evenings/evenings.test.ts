// Planning an evening and signing up for it. rounds.test.ts has the night itself.
import { DAY, HOUR } from '@clubmatch/domain/dates';
import { afterAll, expect, test } from 'vitest';
import { openMailbox } from '../../platform/mail/testing';
import { refused } from '../../testing/refused';
import { setUpWorld } from '../../testing/world';
import { arrangeMatch } from '../challenges/testing';
import { addCourt } from '../courts/testing';
import { makeJunior } from '../members/reach-testing';
import { linksIn, listAddress, mailsAfter, press } from '../notifications/mail/testing';
import { givePhones } from '../notifications/testing';
import { anEveningPlan, planEvening } from './testing';

const mailbox = await openMailbox();
afterAll(() => mailbox.close());
const world = setUpWorld(() => ({ env: { SMTP_URL: mailbox.url } }));

async function scene(count = 2) {
  const club = await world.club();
  const admin = await club.member({ admin: true, name: 'Marijke' });
  const members = [];
  for (let made = 0; made < count; made++) members.push(await club.member());
  return { club, admin, members };
}

const titlesOf = async ({ api }) => (await api.notifications.inbox({})).items.map((it) => it.title);

test('a member plans only once an admin has made them an organiser, and need not play', async () => {
  const { admin, members } = await scene(1);
  const [tom] = members;
  await refused(planEvening(tom), 'organisers_only');
  await admin.api.evenings.setOrganiser({ id: tom.id, organises: true });
  const id = await planEvening(tom);
  expect(await tom.api.evenings.list({})).toMatchObject({
    mayPlan: true,
    items: [{ id, signedUp: 0, mine: null, start: '2027-01-04T19:30:00+01:00' }],
  });

  await admin.api.evenings.setOrganiser({ id: tom.id, organises: false });
  await refused(tom.api.evenings.setSkipped({ id, skipped: true }), 'organisers_only');
  expect(await tom.api.evenings.get({ id })).toMatchObject({ plan: null, screenPath: null });
});

test('each date blocks its courts under its name, and frees them when it is off', async () => {
  const { club, admin, members } = await scene(1);
  const courtIds = [await addCourt(club, 'Baan 10'), await addCourt(club, 'Baan 2')];
  const id = await planEvening(admin, { courtIds, everyWeeks: 1 });
  const blocks = async (date) =>
    JSON.stringify(await admin.api.courts.day({ date })).split('Monday Americano').length - 1;
  expect([await blocks('2027-01-04'), await blocks('2027-01-11')]).toEqual([2, 2]);
  const { courtNames, seriesId } = await admin.api.evenings.get({ id });
  expect(courtNames).toEqual(['Baan 2', 'Baan 10']);

  await members[0].api.evenings.join({ id });
  await admin.api.evenings.setSkipped({ id, skipped: true });
  expect([await blocks('2027-01-04'), await blocks('2027-01-11')]).toEqual([0, 2]);
  expect(await titlesOf(members[0])).toContain('Monday Americano is off');
  await refused(members[0].api.evenings.join({ id }), 'evening_over');

  await admin.api.evenings.setSkipped({ id, skipped: false });
  await admin.api.evenings.move({ id, date: '2027-01-05', time: '20:00' });
  expect([await blocks('2027-01-04'), await blocks('2027-01-05')]).toEqual([0, 2]);

  await admin.api.evenings.setState({ id: seriesId, state: 'paused' });
  expect(await blocks('2027-01-11')).toBe(0);
  expect(await admin.api.evenings.list({})).toMatchObject({
    items: [],
    paused: [{ id: seriesId }],
  });
  await admin.api.evenings.setState({ id: seriesId, state: 'running' });
  expect(await blocks('2027-01-11')).toBe(2);
});

test('a changed plan applies from its date on, and keeps the sign-ups', async () => {
  const { admin, members } = await scene(1);
  const first = await planEvening(admin, { everyWeeks: 1 });
  const [{ id, seriesId }] = (await admin.api.evenings.get({ id: first })).otherDates;
  await members[0].api.evenings.join({ id });
  const { plan } = await admin.api.evenings.get({ id });
  expect(plan.firstDate).toBe('2027-01-11');

  await admin.api.evenings.changePlan({ ...plan, id: seriesId, style: 'toss', time: '20:00' });
  expect(await admin.api.evenings.get({ id: first })).toMatchObject({ style: 'americano' });
  expect(await members[0].api.evenings.get({ id })).toMatchObject({
    style: 'toss',
    pointsTotal: null,
    start: '2027-01-11T20:00:00+01:00',
    mine: 'signedUp',
  });
});

test('the waiting list moves up by itself, and the Agenda shows where one stands', async () => {
  const { admin, members } = await scene(6);
  const id = await planEvening(admin, { places: 4 });
  const states = await Promise.all(members.map(({ api }) => api.evenings.join({ id })));
  const seated = members.filter((_, place) => states[place].state === 'in');
  expect(seated).toHaveLength(4);
  const waiting = (await admin.api.evenings.get({ id })).players.filter(
    (p) => p.state === 'waiting',
  );
  const [next, last] = waiting.map(({ person }) => members.find((it) => it.id === person.id));

  await seated[0].api.evenings.leave({ id });
  const mine = async ({ api }) => (await api.agenda.get()).evenings.map((it) => it.mine);
  expect([await mine(seated[0]), await mine(next), await mine(last)]).toEqual([
    [],
    ['signedUp'],
    ['waiting'],
  ]);
  expect(await titlesOf(next)).toContain('You are in');
});

test('it says why somebody cannot sign up, and an organiser can overrule its terms', async () => {
  const { club, admin, members } = await scene(4);
  const [man, unknown, junior, busy] = members;
  const padeller = await club.member({ sports: { padel: 3 } });
  const beginner = await club.member({ sports: { tennis: 1 } });
  const setGender = (gender, ...ids) =>
    club.act(({ db }) => db.updateTable('member').set({ gender }).where('id', 'in', ids).execute());
  await setGender('male', man.id);
  await setGender('female', beginner.id, busy.id);
  await makeJunior(club, junior, null);
  await arrangeMatch(busy, admin, '2027-01-04T19:00:00+01:00');
  const id = await planEvening(admin, { category: 'ladies', lowestLevel: 2 });

  const barred = {
    gender: man,
    noGender: unknown,
    consent: junior,
    sport: padeller,
    level: beginner,
  };
  for (const [why, { api }] of Object.entries(barred)) {
    expect((await api.evenings.get({ id })).barred).toBe(why);
    await refused(api.evenings.join({ id }), 'evening_not_for_you');
  }
  await refused(busy.api.evenings.join({ id }), 'you_are_busy');
  await refused(man.api.evenings.join({ id, memberId: beginner.id }), 'organisers_only');
  await refused(admin.api.evenings.join({ id, memberId: junior.id }), 'consent_needed');
  for (const { id: memberId } of [busy, padeller])
    await refused(admin.api.evenings.join({ id, memberId }), 'player_unavailable');
  await admin.api.evenings.join({ id, memberId: beginner.id });
  expect(await beginner.api.evenings.get({ id })).toMatchObject({ mine: 'signedUp', barred: null });
});

test('a member signs up, and checks in, from the mail that announces it', async () => {
  const { club, admin, members } = await scene(1);
  const [tom] = members;
  await listAddress(club, tom);
  const id = await planEvening(admin);
  const [mail] = await mailsAfter(world, mailbox, tom.email);
  expect(mail.subject).toContain('Monday Americano');
  const [link] = linksIn(mail, 'answer');

  expect((await press(world, link, "I'm in")).text).toContain('You are in.');
  expect((await tom.api.evenings.get({ id })).mine).toBe('signedUp');
  expect((await press(world, link, /can't make it/)).text).toContain('Give up your place?');

  world.clock.set('2027-01-04T19:15:00+01:00');
  expect((await press(world, link, "I'm here")).text).toContain('You are checked in.');
  expect((await tom.api.evenings.get({ id })).mine).toBe('present');
});

test('all whom it suits hear of a new series, and only its followers of later dates', async () => {
  const { club, admin, members } = await scene(3);
  const [player, other, quitter] = members;
  const beginner = await club.member({ sports: { tennis: 1 } });
  const pushesOf = await givePhones(world, ...members, beginner);
  const heard = async () => {
    const bodies = [];
    for (const member of [...members, beginner])
      bodies.push((await pushesOf(member)).map(({ body }) => body.slice(0, 13)).join());
    return bodies;
  };
  const id = await planEvening(admin, { everyWeeks: 1, lowestLevel: 2 });
  expect(await heard()).toEqual(['Will you play', 'Will you play', 'Will you play', '']);

  await player.api.evenings.join({ id });
  await quitter.api.evenings.join({ id });
  await quitter.api.evenings.leave({ id });
  await quitter.api.evenings.follow({ id, follows: false });
  world.clock.advance(8 * HOUR);
  expect(await heard()).toEqual(['You play on M', '', '', '']);
  world.clock.advance(DAY + 3 * HOUR);
  expect(await heard()).toEqual(['Will you play', '', '', '']);
  expect((await other.api.evenings.get({ id })).threadId).toBeNull();
});

test('a place is in the calendar subscription, and stays there as cancelled when the date is off', async () => {
  const { admin, members } = await scene(1);
  const id = await planEvening(admin);
  const { url } = await members[0].api.calendar.renew();
  const calendar = async () => (await fetch(world.url + new URL(url).pathname)).text();
  expect(await calendar()).not.toContain('Americano');
  await members[0].api.evenings.join({ id });
  expect(await calendar()).toMatch(/DTSTART:20270104T183000Z.*CONFIRMED.*Monday Americano/s);
  await admin.api.evenings.move({ id, date: '2027-01-05', time: '19:30' });
  expect(await calendar()).toMatch(/SEQUENCE:1.*DTSTART:20270105T183000Z/s);
  await admin.api.evenings.setSkipped({ id, skipped: true });
  expect(await calendar()).toMatch(/SEQUENCE:2.*CANCELLED.*Monday Americano/s);
});

test('planning twice under one id makes one series', async () => {
  const { admin } = await scene(0);
  const plan = anEveningPlan();
  await admin.api.evenings.plan(plan);
  await admin.api.evenings.plan(plan);
  expect((await admin.api.evenings.list({})).items).toHaveLength(1);
  await refused(admin.api.evenings.plan({ ...plan, places: 8 }), 'id_already_used');
});
