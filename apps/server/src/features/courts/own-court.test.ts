import { expect, test } from 'vitest';
import { setUpWorld } from '../../testing/world';
import { arrangeMatch } from '../challenges/testing';
import { addBooking, addCourt, markBookingsUpToDate } from './testing';

const world = setUpWorld();
const tuesday = (time: string) => `2027-01-05T${time}:00+01:00`;
const titlesFor = async ({ api }) =>
  (await api.notifications.inbox({})).items.map(({ title }) => title);

async function matchOnTheOnlyCourt() {
  const club = await world.club();
  const [sanne, daan, other] = [await club.member(), await club.member(), await club.member()];
  const courtId = await addCourt(club, 'Baan 1');
  await markBookingsUpToDate(club);
  return {
    club,
    sanne,
    daan,
    other,
    courtId,
    id: await arrangeMatch(sanne, daan, tuesday('19:00')),
  };
}

test("the starts for a move count the match's own court as free, and leave out its players' matches", async () => {
  const { club, sanne, daan, other, courtId, id } = await matchOnTheOnlyCourt();
  await arrangeMatch(daan, other, tuesday('10:00'));
  async function courtsAt(time: string, wanted = {}) {
    const { items } = await sanne.api.find.starts({
      sport: 'tennis',
      date: '2027-01-05',
      minutes: 90,
      ...wanted,
    });
    return items.find(({ start }) => start === tuesday(time))?.freeCourts;
  }
  expect([await courtsAt('19:30'), await courtsAt('10:30')]).toEqual([undefined, 0]);
  const moving = (time: string) => courtsAt(time, { matchId: id });
  expect(await Promise.all(['19:30', '19:00', '10:30'].map(moving))).toEqual([
    1,
    undefined,
    undefined,
  ]);

  await sanne.api.matches.recordCourt({ id, courtId });
  await addBooking(club, courtId, tuesday('19:00'), tuesday('20:30'));
  expect(await moving('19:30')).toBe(1);
  const farOff = await sanne.api.find.starts({ sport: 'tennis', date: '2027-03-01', minutes: 90 });
  expect(farOff.items).toContainEqual({ start: '2027-03-01T19:00:00+01:00', freeCourts: 1 });
});

test('whoever booked the court is reminded to cancel it, also when they moved the match themselves', async () => {
  const { sanne, daan, courtId, id } = await matchOnTheOnlyCourt();
  const reminders = async (member) =>
    (await titlesFor(member)).filter((title) => title === 'Cancel your court').length;
  await sanne.api.matches.recordCourt({ id, courtId });
  await daan.api.matches.proposeMove({ id, start: tuesday('15:00') });
  await sanne.api.matches.answerMove({ id, start: tuesday('15:00'), agree: true });
  expect([await reminders(sanne), await reminders(daan)]).toEqual([1, 0]);

  await daan.api.matches.recordCourt({ id, courtId });
  await sanne.api.matches.cancel({ id });
  expect([await reminders(sanne), await reminders(daan)]).toEqual([1, 1]);
});

test("a booking of the club's at the match's own time asks its players whether it is theirs", async () => {
  const { club, sanne, daan, courtId, id } = await matchOnTheOnlyCourt();
  await addBooking(club, courtId, tuesday('19:00'), tuesday('20:00'));
  const court = async () => (await sanne.api.matches.get({ id })).court;
  expect(await titlesFor(daan)).toContain('Is this your booking?');
  expect(await titlesFor(daan)).not.toContain('No court any more');
  expect((await court()).maybeOurs).toEqual({ id: courtId, name: 'Baan 1' });
  await daan.api.matches.recordCourt({ id, courtId: null });
  expect(await court()).toMatchObject({ state: 'none', maybeOurs: null });
});
