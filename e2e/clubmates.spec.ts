import { addCourt } from '../apps/server/src/features/courts/testing';
import { expectAccessible } from './support/accessibility';
import { button, shown, tap } from './support/controls';
import { closeSheet } from './support/screens';
import { expect, test } from './support/test';

const PHONE = { viewport: { width: 390, height: 844 } };
const sports = { tennis: 3, padel: 3 };

test('journey: clubmate, from a search by name to a favourite, a message and a duo invite', async ({
  club,
  openAs,
}) => {
  const [anna, , zoe] = await Promise.all(
    ['Anna', 'Bram', 'Zoë'].map((name) => club.member({ name, sports })),
  );
  const hers = await openAs(anna, '/find', PHONE);
  await tap(hers, 'Search for a clubmate');
  await hers.getByLabel('Search by name').fill('zoe');
  await tap(hers, 'Zoë');
  await hers.getByRole('checkbox', { name: 'Favourite' }).click();
  await expect(hers.getByRole('checkbox', { name: 'Favourite' })).toBeChecked();
  await expectAccessible(hers);

  await tap(hers, 'Play');
  await expect(button(hers, 'Plan a game of doubles')).toHaveCount(2);
  await button(hers, 'Invite Zoë').last().click();
  await expect
    .poll(async () => (await zoe.api.duos.mine()).invites)
    .toMatchObject([{ sport: 'padel' }]);
  await closeSheet(hers);

  await tap(hers, 'Message');
  await hers.getByRole('textbox').fill('Padel on Friday?');
  await tap(hers, 'Send');
  const theirs = await openAs(zoe, '/chats', PHONE);
  await expect(shown(theirs, 'Padel on Friday?')).toBeVisible();
  await theirs.goto('/profile');
  await expect(theirs.getByRole('switch', { name: /Direct messages/ })).toBeEnabled();
  await theirs.getByRole('switch', { name: /Direct messages/ }).click();
  await expect(shown(hers, 'Direct messages are off for one of you.')).toBeVisible();

  await hers.goto('/find');
  await tap(hers, 'Search for a clubmate');
  await expect(hers.getByRole('dialog').getByRole('button', { name: /Bram|Zoë/ })).toHaveText([
    /Zoë/,
    /Bram/,
  ]);
});

test('Find keeps its controls to a fifth of a phone, remembers Doubles, and its suggestion works', async ({
  club,
  openAs,
}) => {
  await addCourt(club, 'Baan 1');
  await addCourt(club, 'Padel 1', { sport: 'padel' });
  const [anna, ...others] = await Promise.all([1, 2, 3, 4].map(() => club.member({ sports })));
  const blocks = [{ weekday: 3, from: '19:00', to: '21:00' }];
  for (const { api } of others) await api.availability.saveWeek({ sport: 'tennis', blocks });

  const phone = await openAs(anna, '/find', PHONE);
  await expect(shown(phone, 'You have not said when you can play')).toBeVisible();
  const lowest = await button(phone, 'My times').boundingBox();
  expect(lowest.y + lowest.height).toBeLessThanOrEqual(PHONE.viewport.height / 5);
  await expect(shown(phone, 'Being free then would open 3 games')).toBeVisible();
  await tap(phone, 'Add to my times');
  await expect(shown(phone, '3 clubmates are free when you are')).toBeVisible();

  await phone.getByRole('radio', { name: 'Doubles' }).click();
  await phone.reload();
  await expect(button(phone, 'Invite these three')).toBeVisible();
  await expect(shown(phone, 'Court status unknown')).toHaveCount(1);
  await expectAccessible(phone);

  await phone.getByRole('tab', { name: /Ranking/ }).click();
  await expect(phone.getByRole('radio', { name: 'Padel' })).toBeVisible();
  await expect(phone.getByRole('radio', { name: 'Pickleball' })).toHaveCount(0);
});
