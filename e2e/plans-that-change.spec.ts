import { arrangeMatch, challenge } from '../apps/server/src/features/challenges/testing';
import {
  addBooking,
  addCourt,
  markBookingsUpToDate,
} from '../apps/server/src/features/courts/testing';
import { formDuo } from '../apps/server/src/features/duos/testing';
import { expectAccessible } from './support/accessibility';
import { button } from './support/controls';
import { expect, test } from './support/test';

const DUTCH = { locale: 'nl-NL' };
const tuesday = (time: string) => `2027-01-05T${time}:00+01:00`;
const choose = (page, name) => page.getByRole('radio', { name }).click();
const membersOf = (club, names: string[]) =>
  Promise.all(names.map((name) => club.member({ name, language: 'nl' })));

test('a challenge whose moment is taken gets other times, weeks ahead and within opening hours', async ({
  club,
  openAs,
}) => {
  const [sanne, daan, lotte] = await membersOf(club, ['Sanne', 'Daan', 'Lotte']);
  const courtId = await addCourt(club, 'Baan 1');
  await markBookingsUpToDate(club);
  const id = await challenge(sanne, daan, [tuesday('19:00')]);
  const phone = await openAs(daan, '/agenda', DUTCH);
  await expect(button(phone, /accepteren/)).toBeVisible();
  await arrangeMatch(lotte, daan, tuesday('19:30'));
  await addBooking(club, courtId, tuesday('19:30'), tuesday('21:00'));
  await expect(phone.getByText(/Deze momenten kunnen niet meer/)).toBeVisible();
  await expect(phone.getByText(/Is dat jullie reservering/)).toBeVisible();
  await expectAccessible(phone);
  await button(phone, 'Ja, van ons').click();
  await expect(phone.getByText('Baan 1 gereserveerd')).toBeVisible();

  await button(phone, 'Andere tijden').click();
  await button(phone, 'Een ander moment').click();
  await button(phone, /^Dag/).click();
  await choose(phone, /25 feb/);
  await button(phone, /^Begintijd/).click();
  await choose(phone, '21:30');
  await button(phone, 'Dit moment toevoegen').click();
  await choose(phone, /120/);
  await expect(phone.getByText(/21:30–23:30 kan niet/)).toBeVisible();
  await expect(button(phone, 'Deze tijden voorstellen')).toBeDisabled();
  await choose(phone, /90/);
  await button(phone, 'Deze tijden voorstellen').click();
  await expect(phone).toHaveURL(/agenda/);

  const hers = await openAs(sanne, `/challenge/${id}`, DUTCH);
  await button(hers, /25 feb.*21:30.*accepteren/).click();
  await expect(hers).toHaveURL(/\/match\//);
});

test('unticking a sport says what ends, and ends it only when that is confirmed', async ({
  club,
  openAs,
}) => {
  const [sanne, daan] = await membersOf(club, ['Sanne', 'Daan']);
  await formDuo(sanne, daan, 'tennis');
  await challenge(daan, sanne, [tuesday('19:00')]);
  const phone = await openAs(sanne, '/profile/edit', DUTCH);
  await phone.getByRole('checkbox', { name: /Tennis/ }).click();
  await button(phone, 'Opslaan').click();
  await expect(phone.getByText(/vervalt dan: je duo en een uitdaging/)).toBeVisible();
  expect((await daan.api.duos.mine()).duos).toHaveLength(1);
  await button(phone, 'Stoppen').click();
  await expect.poll(async () => (await daan.api.duos.mine()).duos).toEqual([]);
});
