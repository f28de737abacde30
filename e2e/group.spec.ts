import { addCourt, markBookingsUpToDate } from '../apps/server/src/features/courts/testing';
import { formGroup, goOnHoliday } from '../apps/server/src/features/groups/testing';
import { report, score } from '../apps/server/src/features/results/testing';
import { expectAccessible } from './support/accessibility';
import { button, choose, field, sheet, tap, tapAndConfirm } from './support/controls';
import { expect, test } from './support/test';

const sport = 'padel';

/** They are all free on Tuesday evenings. */
async function padelClub(club, ...names: string[]) {
  await addCourt(club, 'Padel 1', { sport });
  await addCourt(club, 'Padel 2', { sport });
  await markBookingsUpToDate(club);
  const blocks = [{ weekday: 1, from: '18:00', to: '23:00' }];
  return Promise.all(
    names.map(async (name) => {
      const member = await club.member({ name, sports: { padel: 3 } });
      await member.api.availability.saveWeek({ sport, blocks });
      return member;
    }),
  );
}

const passing = (server) => async (time: string) => {
  server.clock.set(`2027-01-${time}:00+01:00`);
  await server.jobs.runDue();
};

test('journey: group of six over three weeks, with a holiday and a substitute, and no act by its organiser', async ({
  server,
  club,
  openAs,
}) => {
  test.slow();
  const [eva, ...six] = await padelClub(
    club,
    'Eva',
    'Anna',
    'Bram',
    'Cas',
    'Daan',
    'Fleur',
    'Gijs',
  );
  const [anna, bram, cas, daan, fleur, gijs] = six;
  const passTo = passing(server);

  const annas = await openAs(anna, '/agenda');
  await tap(annas, 'Groups');
  await tap(annas, 'Start a group');
  await field(annas, 'Name').fill('Tuesday padel');
  await annas.getByLabel('First date').fill('2027-01-12');
  await expect(annas.getByText('Every Tuesday at 19:30')).toBeVisible();
  await annas.getByRole('checkbox', { name: 'Padel 2' }).click();
  await tap(annas, 'Invite a regular');
  for (const { name } of six.slice(1)) await tap(sheet(annas), name);
  await tap(annas, 'Done, 5 chosen');
  await expectAccessible(annas);
  await tap(annas, 'Start the group');
  await expect(annas.getByText('Invited', { exact: true })).toHaveCount(5);
  await annas.close();

  const [{ id }] = (await bram.api.groups.list()).items;
  const brams = await openAs(bram, '/agenda');
  await tap(brams, /Tuesday padel/);
  await choose(brams, 'Ask me');
  await expectAccessible(brams);
  await tap(brams, 'Join');
  for (const { api } of [cas, daan, fleur, gijs]) await api.groups.join({ id, inByDefault: true });
  await goOnHoliday(gijs, '2027-01-24', '2027-01-31');
  await expect(brams.getByRole('img', { name: 'Gijs, Tue 26 Jan: Away' })).toBeVisible();
  await tap(brams, 'Bram, Tue 19 Jan: No answer yet');
  await expect(button(brams, 'Bram, Tue 19 Jan: In')).toBeVisible();
  await expectAccessible(brams);
  const dates = (await bram.api.groups.get({ id })).dates;
  async function those(week: number, wanted: string) {
    const { answers } = await cas.api.groups.date({ id: dates[week].id });
    return [eva, ...six].filter((member) =>
      answers.some((each) => each.id === member.id && each.answer === wanted),
    );
  }

  // Week 1: Bram is asked and answers from the notice. Two of the six sit out.
  await passTo('08T19:30');
  await brams.goto('/inbox');
  await tap(brams, /Are you in\?/);
  await tap(brams, "I'm in");
  await expect(brams.getByText('6 in for 4 places')).toBeVisible();
  await passTo('10T19:30');
  await expect(brams.getByText('Sits out', { exact: true })).toHaveCount(2);
  await expectAccessible(brams);
  const [satOut, played] = [await those(0, 'sittingOut'), await those(0, 'playing')];
  const reporter = played.find((member) => member !== anna);
  const [match] = (await reporter.api.agenda.get()).matches;
  expect(match.court).toMatchObject({ name: 'Padel 2', state: 'booked' });
  await passTo('12T21:15');
  const reported = await report(reporter, match.id, score('6-4 6-3'));
  const opponents = match.sides[match.mySide === 'a' ? 'b' : 'a'].map((each) => each.id);
  await played
    .find((member) => member !== anna && opponents.includes(member.id))
    .api.results.confirm(reported);

  // Week 2: those two go first.
  await passTo('17T19:30');
  expect(await those(1, 'playing')).toEqual(expect.arrayContaining(satOut));

  // Week 3: Gijs is on holiday, Bram and Fleur cannot come, and the club is asked.
  await passTo('22T19:30');
  await fleur.api.groups.answer({ id: dates[2].id, answer: 'out' });
  await brams.goto('/agenda');
  // The Agenda that the device saved comes first, and it shows an earlier date.
  await expect(button(brams, /Tue 26 Jan/)).toBeVisible();
  await tap(brams, "I can't make it");
  await expect.poll(() => those(2, 'out')).toEqual([bram, fleur]);
  await passTo('24T19:30');
  const evas = await openAs(eva, '/inbox');
  await tap(evas, /^Player wanted/);
  await tap(evas, 'Join');
  await expect.poll(() => those(2, 'playing')).toEqual([eva, anna, cas, daan]);

  await passTo('26T21:15');
  await brams.goto(`/group/${id}`);
  await expect(brams.getByText(/ beat /)).toBeVisible();
  await expect(brams.getByText(/sat out 1×/)).toHaveCount(4);
});

test('an organiser moves and skips a date, admits a clubmate from Find, and the three play short', async ({
  server,
  club,
  openAs,
}) => {
  test.slow();
  const [anna, bram, eva] = await padelClub(club, 'Anna', 'Bram', 'Eva');
  const id = await formGroup([anna, bram], { asksClub: false });
  const annas = await openAs(anna, `/group/${id}`);
  await tap(annas, 'Change the group');
  await annas.getByRole('switch', { name: /We are looking for a regular/ }).click();
  await expectAccessible(annas);
  await tap(annas, 'Save');

  const evas = await openAs(eva, '/find');
  await tap(evas, /Tuesday padel/);
  await tap(evas, 'Ask to join');
  await tap(annas, /Eva/);
  await expectAccessible(annas);
  await tap(annas, 'Let them join');
  await expect(evas.getByText('3 in for 4 places')).toBeVisible();

  await tap(annas, 'Tue 19 Jan');
  await tap(annas, 'Move this date');
  await annas.getByLabel('Date', { exact: true }).fill('2027-01-20');
  await tap(annas, 'Save');
  await expect(button(evas, 'Eva, Wed 20 Jan: In')).toBeVisible();
  await tapAndConfirm(annas, 'Call off this date');
  await expect(evas.getByRole('img', { name: 'Eva, Wed 20 Jan: Off' })).toBeVisible();

  await passing(server)('10T19:30');
  await passing(server)('12T15:30');
  await evas.goto('/agenda');
  await expect(button(evas, 'Play with 3')).toBeVisible();
  await tap(evas, 'Play with 3');
  await expect(evas.getByText(/You play with 3, without a score/)).toBeVisible();
});
