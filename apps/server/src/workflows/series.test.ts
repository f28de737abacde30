// What changes elsewhere in the club, and changes on top of changes, do to groups and club evenings.
import { expect, test } from 'vitest';
import { addCourt } from '../features/courts/testing';
import { checkIn, drawNext, planEvening } from '../features/evenings/testing';
import { hostGame } from '../features/games/testing';
import { having, ids, tuesdayGroup } from '../features/groups/scene-testing';
import { TUESDAYS } from '../features/groups/testing';
import { makeJunior } from '../features/members/reach-testing';
import { report, score } from '../features/results/testing';
import { setUpWorld } from '../testing/world';

const world = setUpWorld();

const inboxOf = async ({ api }) => (await api.notifications.inbox({})).items.map((it) => it.title);

test('an evening and a group go on without a court that the club has removed', async () => {
  const { club, id, organiser } = await tuesdayGroup(world, 1);
  const admin = await club.member({ admin: true });
  const gone = await addCourt(club, 'Padel 1', { sport: 'padel' });
  const kept = await addCourt(club, 'Padel 2', { sport: 'padel' });
  await organiser.api.groups.change({ ...TUESDAYS, id, courtIds: [gone] });
  const first = await planEvening(admin, { sport: 'padel', everyWeeks: 1, courtIds: [gone, kept] });
  await admin.api.courts.remove({ id: gone });

  expect(await organiser.api.groups.get({ id })).toMatchObject({ courtIds: [] });
  await admin.api.evenings.move({ id: first, date: '2027-01-06', time: '20:00' });
  world.clock.set('2027-01-11T09:00:00+01:00');
  await world.jobs.runDue();
  expect((await admin.api.evenings.get({ id: first })).otherDates.at(-1).start).toBe(
    '2027-03-08T19:30:00+01:00',
  );
});

test('a change reaches a skipped date, and the dates that an earlier change left as they were', async () => {
  const { id, organiser, dates } = await tuesdayGroup(world, 1);
  const { groups } = organiser.api;
  const times = async () => (await dates()).slice(0, 4).map(({ start }) => start.slice(11, 16));
  const skipped = { id: (await dates())[3].id };
  await groups.setSkipped({ ...skipped, skipped: true });
  await groups.change({ ...TUESDAYS, id, firstDate: '2027-01-26', time: '20:00' });
  await groups.setSkipped({ ...skipped, skipped: false });
  expect(await times()).toEqual(['19:30', '19:30', '20:00', '20:00']);

  await groups.change({ ...TUESDAYS, id, firstDate: '2027-01-19', time: '20:00' });
  expect(await times()).toEqual(['19:30', '20:00', '20:00', '20:00']);
});

test("a moved date stays off the group's fixed court when the group is renamed", async () => {
  const { club, id, organiser, first, date, passTo } = await tuesdayGroup(world, 3);
  const plan = { ...TUESDAYS, id, courtIds: [await addCourt(club, 'Padel 1', { sport: 'padel' })] };
  await organiser.api.groups.change(plan);
  await organiser.api.groups.move({ ...first, date: '2027-01-12', time: '18:00' });
  await organiser.api.groups.change({ ...plan, name: 'The Tuesdays' });
  await passTo('10T18:00');
  expect((await date()).courts).toMatchObject([{ start: '2027-01-12T18:00:00+01:00', name: null }]);
});

test('an evening from before a change is played as planned, also on other courts', async () => {
  const admin = await (await world.club()).member({ admin: true });
  const { evenings } = admin.api;
  const id = await planEvening(admin, { everyWeeks: 1 });
  const { plan, seriesId } = await evenings.get({ id });
  await evenings.changePlan({ ...plan, id: seriesId, firstDate: '2027-01-18', style: 'toss' });
  await evenings.setCourts({ id, courtIds: [], courts: 2 });
  expect(await evenings.get({ id })).toMatchObject({ style: 'americano', courts: 2 });
});

test('resuming brings back the dates from before a change, with their answers', async () => {
  const { id, regulars, organiser, first, date, dates } = await tuesdayGroup(world, 2);
  const { groups } = organiser.api;
  await regulars[1].api.groups.answer({ ...first, answer: 'out' });
  await groups.change({ ...TUESDAYS, id, firstDate: '2027-01-28', time: '20:00' });
  const before = await dates();
  await groups.setState({ id, state: 'paused' });
  expect(await dates()).toEqual([]);
  await groups.setState({ id, state: 'running' });
  expect(await dates()).toEqual(before);
  expect(having(await date(), 'out')).toEqual([regulars[1].id]);
  expect(having(await date(), 'in')).toEqual([organiser.id]);
});

test('a change late in a long pause keeps the dates before it', async () => {
  const { id, organiser, dates } = await tuesdayGroup(world, 1);
  const { groups } = organiser.api;
  await groups.setState({ id, state: 'paused' });
  world.clock.set('2027-03-01T09:00:00+01:00');
  await groups.change({ ...TUESDAYS, id, firstDate: '2027-03-18', time: '20:00' });
  await groups.setState({ id, state: 'running' });
  expect((await dates()).slice(0, 3)).toMatchObject([
    { start: '2027-03-02T19:30:00+01:00' },
    { start: '2027-03-09T19:30:00+01:00' },
    { start: '2027-03-18T20:00:00+01:00' },
  ]);
});

test('a skipped date cannot come back while another date has its time', async () => {
  const { organiser, first, dates } = await tuesdayGroup(world, 1);
  const { groups } = organiser.api;
  const { id } = (await dates())[1];
  await groups.setSkipped({ ...first, skipped: true });
  await groups.move({ id, date: '2027-01-12', time: '20:00' });
  await expect(groups.setSkipped({ ...first, skipped: false })).rejects.toMatchObject({
    code: 'date_overlaps',
  });
});

test('a skipped evening comes back with the way of playing that holds on its day', async () => {
  const admin = await (await world.club()).member({ admin: true });
  const { evenings } = admin.api;
  const id = await planEvening(admin, { everyWeeks: 1 });
  const { plan, seriesId, otherDates } = await evenings.get({ id });
  const both = [{ id }, { id: otherDates.at(-1).id }];
  for (const date of both) await evenings.setSkipped({ ...date, skipped: true });
  await evenings.changePlan({ ...plan, id: seriesId, firstDate: '2027-01-18', style: 'toss' });
  for (const date of both) await evenings.setSkipped({ ...date, skipped: false });
  expect(await Promise.all(both.map((date) => evenings.get(date)))).toMatchObject([
    { style: 'americano' },
    { style: 'toss' },
  ]);
});

test('a regular is taken by their group again as soon as another seat stops clashing', async () => {
  const { club, organiser, clubmate, first } = await tuesdayGroup(world, 1);
  const { games, groups, evenings } = organiser.api;
  const admin = await club.member({ admin: true });
  const start = '2027-01-12T20:00:00+01:00';
  const takenBy = () =>
    club.act(({ db }) =>
      db
        .selectFrom('occupation')
        .select('planId as id')
        .where('memberId', '=', organiser.id)
        .where('startsAt', '<=', new Date(start))
        .execute(),
    );
  const joinGame = async () => {
    const id = await hostGame(clubmate, start);
    await games.join({ id });
    return id;
  };
  const joinEvening = async () => {
    const id = await planEvening(admin, { firstDate: '2027-01-12' });
    await evenings.join({ id });
    return id;
  };
  const ways = [
    [joinGame, (id) => games.leave({ id }).then(() => clubmate.api.games.cancel({ id }))],
    [joinGame, (id) => clubmate.api.games.cancel({ id })],
    [joinEvening, (id) => evenings.leave({ id })],
    [joinEvening, (id) => admin.api.evenings.setSkipped({ id, skipped: true })],
  ];
  for (const [takeSeat, loseSeat] of ways) {
    await groups.answer({ ...first, answer: 'out' });
    const id = await takeSeat();
    await club.act(({ db }) => db.deleteFrom('groupAnswer').execute());
    expect(await takenBy()).toEqual([{ id }]);
    await loseSeat(id);
    expect(await takenBy()).toEqual([first]);
  }
});

test('an evening that began early goes on when its series is ended', async () => {
  const club = await world.club();
  const admin = await club.member({ admin: true });
  const players = [admin, await club.member(), await club.member(), await club.member()];
  const id = await planEvening(admin, { everyWeeks: 1 });
  world.clock.set('2027-01-04T19:20:00+01:00');
  await checkIn(admin, id, players);
  await drawNext(admin, id);
  const { seriesId } = await admin.api.evenings.get({ id });
  await admin.api.evenings.setState({ id: seriesId, state: 'ended' });
  expect(await admin.api.evenings.get({ id })).toMatchObject({ status: 'open', otherDates: [] });
});

test('a member who turns out to be a junior loses their place in an evening, and hears of it', async () => {
  const club = await world.club();
  const [admin, junior] = [await club.member({ admin: true }), await club.member()];
  const id = await planEvening(admin);
  await junior.api.evenings.join({ id });
  const { federationNo, name: fullName } = junior;
  await admin.api.members.edit({ federationNo, fullName, email: '', birthDate: '2014-05-01' });
  expect(await junior.api.evenings.get({ id })).toMatchObject({ mine: null, signedUp: 0 });
  expect(await inboxOf(junior)).toContain('You are not playing');
});

test("a group's result shows only to its players if one of them stays out of the Ranking", async () => {
  const { id, regulars, date, passTo } = await tuesdayGroup(world, 5);
  await passTo('10T19:30');
  const playing = having(await date(), 'playing');
  const [shy, ...others] = regulars.filter((regular) => playing.includes(regular.id));
  const sitter = regulars.find((regular) => !playing.includes(regular.id));
  const [match] = (await shy.api.agenda.get()).matches;
  await passTo('12T21:30');
  const opponent = others.find((other) => !ids(match.sides[match.mySide]).includes(other.id));
  await opponent.api.results.confirm(await report(shy, match.id, score('6-4 6-3')));
  await shy.api.safety.setOffRanking({ offRanking: true });
  expect((await opponent.api.groups.results({ id })).items).toHaveLength(1);
  expect((await sitter.api.groups.results({ id })).items).toEqual([]);
});

test('a junior who may no longer meet the adults of a group hears that they are out of it', async () => {
  const { club, regulars } = await tuesdayGroup(world, 2);
  const [admin, junior] = [await club.member({ admin: true }), regulars[1]];
  await makeJunior(club, junior, 'everyone');
  await admin.api.safety.setConsent({ id: junior.id, consent: 'juniors' });
  expect((await junior.api.groups.list()).items).toEqual([]);
  expect(await inboxOf(junior)).toContain('You are not in the group');
});

test("one organiser's invitation can be accepted despite a block with another", async () => {
  const { id, regulars, organiser, clubmate } = await tuesdayGroup(world, 2);
  const [, other] = regulars;
  await organiser.api.groups.setMember({
    id,
    memberId: other.id,
    role: 'regular',
    organiser: true,
  });
  await other.api.safety.block({ id: clubmate.id });
  await organiser.api.groups.invite({ id, memberIds: [clubmate.id], role: 'regular' });
  expect((await clubmate.api.groups.list()).items).toMatchObject([
    { id, actions: ['join', 'leave'] },
  ]);
  await clubmate.api.groups.join({ id, inByDefault: true });
});
