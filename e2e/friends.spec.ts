import { addCourt, markBookingsUpToDate } from '../apps/server/src/features/courts/testing';
import { hostGame } from '../apps/server/src/features/games/testing';
import { expectAccessible } from './support/accessibility';
import { button, choose, field, sheet, tap, tapAndConfirm } from './support/controls';
import { expect, test } from './support/test';

const sport = 'padel';

/** Members with these levels, who are all free on Tuesday from 20:00. */
async function padelClub(club, levels: Record<string, number>) {
  await addCourt(club, 'Padel 1', { sport });
  await markBookingsUpToDate(club);
  const blocks = [{ weekday: 1, from: '20:00', to: '22:00' }];
  return Promise.all(
    Object.entries(levels).map(async ([name, padel]) => {
      const member = await club.member({ name, sports: { padel } });
      await member.api.availability.saveWeek({ sport, blocks });
      return member;
    }),
  );
}

test('journey: friends, in their own teams, three weeks ahead, with nobody else asked', async ({
  server,
  club,
  openAs,
}) => {
  const [anna, bram, cas, daan, eva] = await padelClub(club, {
    Anna: 4,
    Bram: 1,
    Cas: 5,
    Daan: 2,
    Eva: 4,
  });
  const hers = await openAs(anna, '/find');
  await tap(hers, 'New game');
  await tap(hers, 'Partner: empty seat');
  await expect(button(sheet(hers), 'Eva')).toBeVisible();
  await expectAccessible(hers);
  for (const name of ['Bram', 'Cas', 'Daan']) await tap(sheet(hers), name);
  await tap(hers, 'Opponent: Cas');
  await tap(hers, 'Swap with Bram');
  await tap(hers, /^Day: /);
  await choose(hers, 'Tue 26 Jan');
  await expect(button(hers, 'Start time: 20:00')).toBeVisible();
  await expectAccessible(hers);
  await tap(hers, 'Send invitations');
  await expect(hers.getByText('Invited', { exact: true })).toHaveCount(3);
  await expectAccessible(hers);

  const [{ id }] = (await anna.api.agenda.get()).games;
  for (const { api } of [bram, cas]) await api.games.join({ id });
  // Daan answers only when the game is near enough for others to have been asked.
  server.clock.set('2027-01-24T12:00:00+01:00');
  await server.jobs.runDue();
  expect((await eva.api.games.list({ sport, format: 'doubles' })).items).toEqual([]);
  expect((await eva.api.notifications.inbox({})).items).toEqual([]);

  const his = await openAs(daan, '/agenda');
  await tap(his, 'Join');
  await expect(his.getByText('Scheduled')).toBeVisible();
  const [{ start, sides, mySide, rated }] = (await anna.api.agenda.get()).matches;
  expect([start, rated]).toEqual(['2027-01-26T20:00:00+01:00', true]);
  expect(sides[mySide].map(({ name }) => name).sort()).toEqual(['Anna', 'Cas']);
});

test('a host adds a guest, changes the time, opens the game up and lets in somebody who asks', async ({
  club,
  openAs,
}) => {
  const [anna, bram, cas] = await padelClub(club, { Anna: 4, Bram: 4, Cas: 1 });
  const id = await hostGame(anna, '2027-01-05T20:00:00+01:00', {
    inviteeIds: [bram.id],
    openToClub: false,
    lowestLevel: 3,
  });
  await bram.api.games.join({ id });

  const hers = await openAs(anna, `/game/${id}`);
  await tap(hers, 'Invite somebody');
  await tap(hers, /^Add a guest/);
  await field(hers, "Guest's name").fill('Oom Wim');
  await expectAccessible(hers);
  await tap(hers, 'Add a guest');
  await expect(
    hers.getByRole('main').getByText(/Just for fun · invited players only/),
  ).toBeVisible();

  await tap(hers, 'Change this game');
  await tap(hers, 'Start time: 20:00');
  await choose(hers, '20:30');
  await expect(hers.getByText('The other players will be asked again.')).toBeVisible();
  await expectAccessible(hers);
  await tap(hers, 'Save');
  await expect(hers.getByRole('main').getByText('Tue 5 Jan · 20:30–22:00')).toBeVisible();
  await tapAndConfirm(hers, 'Open to the club');

  const his = await openAs(cas, '/find');
  await tap(his, 'Games at other levels');
  await tap(his, 'Ask to join');
  await tap(hers, 'Let them join');
  await expect.poll(async () => (await cas.api.games.get({ id })).mine).toBe('in');
  expect((await bram.api.games.get({ id })).mine).toBe('invited');
});

test('two friends play right now, for 45 minutes, just for fun', async ({ club, openAs }) => {
  const [anna, bram] = await Promise.all(['Anna', 'Bram'].map((name) => club.member({ name })));
  const hers = await openAs(anna, '/game/new');
  await choose(hers, 'Singles');
  await tap(hers, 'Opponent: empty seat');
  await tap(sheet(hers), 'Bram');
  await hers.getByRole('checkbox', { name: 'Right now' }).click();
  await choose(hers, '45 min');
  await hers.getByRole('switch', { name: /Just for fun/ }).click();
  await tap(hers, 'Send invitations');
  await expect(hers.getByRole('main').getByText('Mon 4 Jan · 09:00–09:45')).toBeVisible();
  expect((await bram.api.agenda.get()).games).toMatchObject([{ rated: false, mine: 'invited' }]);
});
