import { expect, test } from 'vitest';
import { setUpWorld } from '../../testing/world';
import { arrangeMatch } from '../challenges/testing';
import { addCourt } from '../courts/testing';
import { report, score } from '../results/testing';
import { having, ids, tuesdayGroup } from './scene-testing';
import { TUESDAYS, formGroup, goOnHoliday } from './testing';

const world = setUpWorld();

const DEADLINE = '10T19:30';

test('a default, a holiday and another match answer for a regular, who is taken in Find only while in', async () => {
  const { id, regulars, clubmate, first, date } = await tuesdayGroup(world, 4);
  const [a, b, c, d] = regulars;
  const isFree = async (member) => {
    const rows = await member.act(({ db }) =>
      db
        .selectFrom('occupation')
        .select('kind')
        .where('memberId', '=', member.id)
        .where('planId', '=', first.id)
        .execute(),
    );
    return rows.length === 0;
  };
  await b.api.groups.join({ id, inByDefault: false });
  const holiday = await goOnHoliday(c, '2027-01-11', '2027-01-17');
  const match = await arrangeMatch(d, clubmate, '2027-01-12T20:00:00+01:00');
  expect((await date()).answers.map(({ answer }) => answer)).toEqual([
    'in',
    'unanswered',
    'away',
    'elsewhere',
  ]);
  expect(await Promise.all(regulars.map(isFree))).toEqual([false, true, true, true]);
  await expect(d.api.groups.answer({ ...first, answer: 'in' })).rejects.toMatchObject({
    code: 'you_are_busy',
  });

  await a.api.groups.answer({ ...first, answer: 'out' });
  await b.api.groups.answer({ ...first, answer: 'in' });
  await c.api.availability.removeException({ id: holiday });
  await d.api.matches.cancel({ id: match });
  expect(await Promise.all(regulars.map(isFree))).toEqual([true, false, false, false]);

  // The later word counts: a holiday overrules "in", and "in" overrules that holiday.
  await goOnHoliday(b, '2027-01-12');
  expect(having(await date(), 'away')).toEqual([b.id]);
  await b.api.groups.answer({ ...first, answer: 'in' });
  expect(having(await date(), 'in')).toEqual(ids([b, c, d]));
});

test('of two groups at one time, a regular is in one', async () => {
  const { regulars, organiser } = await tuesdayGroup(world, 2);
  const other = await formGroup(regulars, {
    firstDate: '2027-01-19',
    everyWeeks: 2,
    time: '20:00',
  });
  const { dates } = await organiser.api.groups.get({ id: other });
  expect(dates.map(({ mine }) => mine)).toEqual(Array(3).fill('elsewhere'));
});

test('places go by turn, a date is an ordinary match on the fixed court, and whoever sits out steps in', async () => {
  const scene = await tuesdayGroup(world, 5, { rated: false });
  const { club, id, regulars, organiser, date, dates, passTo, titlesOf } = scene;
  await addCourt(club, 'Padel 1', { sport: 'padel' });
  const fixed = await addCourt(club, 'Padel 2', { sport: 'padel' });
  await organiser.api.groups.change({ ...TUESDAYS, id, rated: false, courtIds: [fixed] });
  await passTo(DEADLINE);
  const placed = await date();
  const sitter = regulars.find((regular) => having(placed, 'sittingOut').includes(regular.id));
  const [player, ...others] = regulars.filter((regular) => regular !== sitter);
  expect(await titlesOf(sitter)).toContain('You sit out this time');
  expect(await sitter.api.agenda.get()).toMatchObject({ matches: [], games: [] });
  const [match] = (await player.api.agenda.get()).matches;
  expect(match).toMatchObject({
    start: placed.start,
    rated: false,
    court: { state: 'booked', id: fixed },
  });

  await passTo('12T21:30');
  const reported = await report(player, match.id, score('6-4 6-3'));
  const opponent = others.find((other) => !ids(match.sides[match.mySide]).includes(other.id));
  await opponent.api.results.confirm(reported);
  expect((await sitter.api.groups.results({ id })).items).toMatchObject([{ id: match.id }]);
  expect(await titlesOf(sitter)).toEqual([]);

  const [second] = await dates();
  await passTo('17T19:30');
  const next = await date(second);
  expect(next.turns[0]).toMatchObject({ id: sitter.id, sitOuts: 1, played: 0 });
  expect(having(next, 'playing')).toContain(sitter.id);
  await goOnHoliday(sitter, '2027-01-19');
  expect(having(await date(second), 'playing')).toEqual(ids([player, ...others]));
  await passTo('19T21:30');
  const { members } = await organiser.api.groups.get({ id });
  expect(members.map(({ sitOuts }) => sitOuts).sort()).toEqual([0, 0, 0, 0, 1]);
});

test('a short court asks the reserves, then the club, and again in that order after a drop-out', async () => {
  const { regulars, reserves, clubmate, date, passTo, titlesOf } = await tuesdayGroup(world, 3, {
    reserveCount: 2,
  });
  const [reserve, away] = reserves;
  const inFind = async () =>
    (await clubmate.api.games.list({ sport: 'padel', format: 'doubles' })).items;
  await goOnHoliday(away, '2027-01-12');
  await passTo(DEADLINE);
  expect(await titlesOf(reserve)).toContain('Can you step in?');
  expect(await titlesOf(away)).not.toContain('Can you step in?');
  expect(await inFind()).toEqual([]);

  await passTo('11T09:00');
  expect(await titlesOf(clubmate)).toHaveLength(1);
  const [game] = await inFind();
  const { matchId } = await clubmate.api.games.join({ id: game.id });
  expect(having(await date(), 'playing')).toEqual(ids([...regulars, clubmate]));

  await regulars[1].api.games.dropOut({ id: matchId });
  expect(await titlesOf(reserve)).toEqual(['Can you step in?']);
  expect(await reserve.api.games.get({ id: game.id })).toMatchObject({ openToClub: false });
  await reserve.api.games.join({ id: game.id });
  expect(having(await date(), 'out')).toEqual([regulars[1].id]);
});

test.each([
  ['never filled', 3],
  ['lost a player', 4],
])('a court that %s is warned in time, and can play with three', async (_, size) => {
  const scene = await tuesdayGroup(world, size, { asksClub: false });
  const { id, regulars, clubmate, organiser, first, date, passTo, titlesOf } = scene;
  await passTo(DEADLINE);
  await regulars[3]?.api.groups.answer({ ...first, answer: 'out' });
  await passTo('12T15:00');
  expect(await titlesOf(organiser)).not.toContain('No substitute yet');
  await passTo('12T15:30');
  expect(await titlesOf(organiser)).toEqual(['No substitute yet']);
  await regulars[1].api.groups.settleShort({ ...first, play: true });
  await passTo('12T19:15');
  expect((await date()).courts).toMatchObject([{ off: false, playsShort: true, freeSeats: 1 }]);
  await passTo('12T21:00');
  const reminder = size === 4 ? ['Your match is coming up'] : [];
  expect(await titlesOf(organiser)).toEqual(['It goes ahead', ...reminder]);
  expect(await titlesOf(clubmate)).toEqual([]);
  expect(await organiser.api.agenda.get()).toMatchObject({ matches: [], calledOff: [] });
  expect((await organiser.api.groups.get({ id })).members[0]).toMatchObject({ played: 1 });
});

test('a short court can be cancelled, and is off by itself if nobody chooses', async () => {
  const { organiser, first, date, dates, passTo } = await tuesdayGroup(world, 3, {
    asksClub: false,
  });
  const [, second] = await dates();
  await passTo(DEADLINE);
  await organiser.api.groups.settleShort({ ...first, play: false });
  expect(await date()).toMatchObject({ status: 'off', actions: [] });
  await passTo('17T19:30');
  await passTo('19T19:00');
  expect(await date(second)).toMatchObject({ status: 'off' });
});

test('a date is skipped, brought back and moved, also after its places were given', async () => {
  const { regulars, organiser, first, date, dates, passTo, titlesOf } = await tuesdayGroup(
    world,
    4,
  );
  const { groups } = organiser.api;
  const [, mate] = regulars;
  await expect(mate.api.groups.setSkipped({ ...first, skipped: true })).rejects.toMatchObject({
    code: 'organisers_only',
  });
  await groups.setSkipped({ ...first, skipped: true });
  await passTo('05T12:00');
  expect(await titlesOf(mate)).toContain('Tuesday padel is off');
  expect((await dates())[0]).toMatchObject({ ...first, status: 'off', actions: ['restore'] });
  await groups.setSkipped({ ...first, skipped: false });

  await mate.api.groups.answer({ ...first, answer: 'out' });
  await expect(groups.move({ ...first, date: '2027-01-19', time: '20:00' })).rejects.toMatchObject({
    code: 'date_overlaps',
  });
  await groups.move({ ...first, date: '2027-01-13', time: '18:00' });
  expect(await date()).toMatchObject({ deadline: '2027-01-11T18:00:00+01:00' });
  expect(having(await date(), 'in')).toHaveLength(4);

  await passTo('11T18:00');
  const [{ id: matchId }] = (await mate.api.agenda.get()).matches;
  await groups.move({ ...first, date: '2027-01-13', time: '20:00' });
  expect((await mate.api.agenda.get()).matches).toMatchObject([
    { id: matchId, start: '2027-01-13T20:00:00+01:00' },
  ]);
  await groups.setSkipped({ ...first, skipped: true });
  expect((await mate.api.agenda.get()).matches).toEqual([]);
});

test('the series changes from a date on, pauses, and keeps its time through a clock change', async () => {
  const { id, regulars, organiser, dates, titlesOf } = await tuesdayGroup(world, 2);
  const { groups } = organiser.api;
  const starts = async () =>
    (await dates()).flatMap(({ start, status }) => (status === 'off' ? [] : start.slice(5, 16)));
  await titlesOf(regulars[1]);
  await groups.change({ ...TUESDAYS, id, firstDate: '2027-01-28', time: '20:00', everyWeeks: 2 });
  expect(await starts()).toEqual([
    '01-12T19:30',
    '01-19T19:30',
    '01-28T20:00',
    '02-11T20:00',
    '02-25T20:00',
  ]);
  expect(await titlesOf(regulars[1])).toEqual(['Tuesday padel has changed']);

  await groups.setSkipped({ id: (await dates())[3].id, skipped: true });
  await groups.setState({ id, state: 'paused' });
  world.clock.set('2027-02-08T09:00:00+01:00');
  await world.jobs.runDue();
  expect(await starts()).toEqual([]);
  await groups.setState({ id, state: 'running' });
  expect(await starts()).toEqual(['02-25T20:00', '03-11T20:00', '03-25T20:00']);
  world.clock.set('2027-03-20T09:00:00+01:00');
  await world.jobs.runDue();
  expect((await dates()).slice(0, 2).map(({ start }) => start)).toEqual([
    '2027-03-25T20:00:00+01:00',
    '2027-04-08T20:00:00+02:00',
  ]);
});
