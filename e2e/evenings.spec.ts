import type { Page } from '@playwright/test';
import { addCourt } from '../apps/server/src/features/courts/testing';
import { enterScore } from '../apps/server/src/features/evenings/testing';
import { expectAccessible } from './support/accessibility';
import { button, field, tap, tapAndConfirm } from './support/controls';
import { expect, test } from './support/test';

const NAMES = `Anna Bos, Bram de Wit, Cas Mulder, Dirk Kok, Eva de Boer, Fien Smits, Gijs Dekker,
  Hans Peters, Iris Vos, Jan Bakker, Jan Visser, Lotte Jansen, Noor Smit, Omar Bouzid`.split(
  /,\s+/,
);

const show = (page: Page, part: string) => page.getByRole('radio', { name: part }).click();

test('journey: club evening of 14 on 3 courts, with one late and one who leaves', async ({
  server,
  club,
  open,
  openAs,
}) => {
  test.slow();
  for (const number of [1, 2, 3]) await addCourt(club, `Baan ${number}`);
  const admin = await club.member({ name: 'Marijke Smit', admin: true });
  const players = [];
  for (const [place, name] of NAMES.entries())
    players.push(await club.member({ name, sports: { tennis: 2 + (place % 3) } }));
  const [anna, late, leaver, ...others] = players;

  const desk = await openAs(admin, '/admin');
  await tap(desk, 'Club evenings');
  await tap(desk, 'Plan a club evening');
  await field(desk, 'Name').fill('Monday Americano');
  for (const number of [1, 2, 3])
    await desk.getByRole('checkbox', { name: `Baan ${number}` }).click();
  await show(desk, 'Americano');
  await expectAccessible(desk);
  await tap(desk, 'Plan it');
  await expect(desk.getByText('0 of 16 players').first()).toBeVisible();
  const [{ id, start }] = (await admin.api.evenings.list({})).items;
  const view = () => admin.api.evenings.get({ id });

  const phone = await openAs(anna, '/find');
  await tap(phone, /^Sign up: Monday Americano/);
  await expect(phone.getByText('You are in').first()).toBeVisible();
  for (const { api } of [late, leaver, ...others]) await api.evenings.join({ id });

  server.clock.set(start);
  for (const { api, id: memberId } of others)
    await api.rounds.attend({ id, memberId, attendance: 'present' });
  await phone.goto('/agenda');
  await tap(phone, "I'm here");
  await expect(phone.getByText('Checked in')).toBeVisible();
  await tap(phone, /^Monday Americano/);
  await desk.reload();
  await tap(desk, `Check in: ${leaver.name}`);
  await expect(button(desk, `Check in: ${leaver.name}`)).toBeHidden();
  const clubhouse = await open((await view()).screenPath, {
    viewport: { width: 1920, height: 1080 },
  });

  let scoredOffline = false;
  for (const number of [1, 2, 3]) {
    await tap(desk, `Draw round ${number}`);
    const own = phone.getByTestId('own-court');
    await expect(own).toContainText(`Round ${number}`);
    await expect(own).toContainText(/\d+ min left/);
    await expect(clubhouse.getByRole('heading', { name: `Round ${number}` })).toBeVisible();

    const { pairings } = (await view()).rounds[number - 1];
    const hers = pairings.find(({ a, b }) => [...a, ...b].includes(anna.id));
    for (const pairing of pairings) if (pairing !== hers) await enterScore(admin, id, pairing, 13);
    if (hers) {
      await expect(own).toContainText(new RegExp(`${hers.court}With .+ against .+ and .+`));
      await phone.context().setOffline(!scoredOffline);
      await tap(own, 'Enter the score');
      await phone.getByRole('textbox').first().fill('18');
      await tap(phone, 'Save 18–6');
      await expect(button(own, 'Change 18–6')).toBeVisible();
      if (!scoredOffline) await expect(own).toContainText('Will send when online');
      await phone.context().setOffline(false);
      scoredOffline = true;
      await expect(desk.getByTestId('court').filter({ hasText: hers.court })).toContainText('18');
    } else await expect(own).toContainText('You sit this round out');

    if (number === 1)
      await late.api.rounds.attend({ id, memberId: late.id, attendance: 'present' });
    if (number === 2) {
      await show(desk, 'Players');
      await tap(desk, leaver.name);
      await tap(desk, 'Is done for today');
      await tap(desk, 'Close');
    }
  }
  for (const page of [phone, desk, clubhouse]) await expectAccessible(page);
  await expect(clubhouse.locator('main')).not.toContainText(/Bos|Bakker|Visser/);

  const { rounds } = await view();
  const teams = rounds.map(({ pairings }) => pairings.flatMap(({ a, b }) => [a, b]));
  const drawn = rounds.map(({ sittingOut }, index) => [...teams[index].flat(), ...sittingOut]);
  expect(drawn.map((ids) => [ids.length, ids.includes(late.id), ids.includes(leaver.id)])).toEqual([
    [13, false, true],
    [14, true, true],
    [13, true, false],
  ]);
  expect(new Set(teams.flat().map((team) => [...team].sort().join())).size).toBe(18);
  expect(new Set(rounds.flatMap(({ sittingOut }) => sittingOut)).size).toBe(4);

  await tapAndConfirm(desk, 'Finish the evening');
  await expect(phone.getByTestId('standing')).toHaveCount(14);
  await expect(phone.getByTestId('standing').filter({ hasText: anna.name })).toContainText('18.0');
  await expect(clubhouse.getByRole('heading', { name: 'Final standings' })).toBeVisible();
  await expectAccessible(phone);

  await desk.goto('/feed');
  const entry = desk.getByTestId('feed-evening');
  await expect(entry).toContainText('14 players · 3 rounds');
  await entry.getByRole('checkbox').click();
  await expect.poll(async () => (await anna.api.evenings.played({})).items[0].kudos.count).toBe(1);
});
