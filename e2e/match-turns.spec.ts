import { matchOfFour } from '../apps/server/src/features/games/scene-testing';
import { expectAccessible } from './support/accessibility';
import { button } from './support/controls';
import { expect, test } from './support/test';

const DUTCH = { locale: 'nl-NL' };
const dialogButton = (page, name) => button(page, name).last();

const membersOf = (club, names: string[]) =>
  Promise.all(names.map((name) => club.member({ name, language: 'nl', sports: { padel: 3 } })));

test('a player is replaced at once, and the substitute reports who played with whom', async ({
  server,
  club,
  openAs,
}) => {
  const [anna, bram, cas, daan, eva] = await membersOf(club, [
    'Anna',
    'Bram',
    'Cas',
    'Daan',
    'Eva',
  ]);
  const { id, gameId } = await matchOfFour(anna, bram, cas, daan);
  await eva.api.games.join({ id: gameId, orWait: true });

  const leaver = await openAs(bram, `/match/${id}`, DUTCH);
  await button(leaver, 'Ik kan niet, zoek een invaller').click();
  await expect(leaver.getByText('Je plek afstaan?')).toBeVisible();
  await dialogButton(leaver, 'Ik kan niet, zoek een invaller').click();
  await expect(leaver.getByRole('button', { name: 'Naar de agenda' })).toBeVisible();

  server.clock.set('2027-01-07T21:00:00+01:00');
  const phone = await openAs(eva, '/agenda', DUTCH);
  await button(phone, 'Uitslag doorgeven').click();
  await button(phone, 'Je speelde met: Anna').click();
  await phone.getByRole('radio', { name: 'Cas', exact: true }).click();
  for (const count of ['6', '2']) await button(phone, count).click();
  await expectAccessible(phone);
  await button(phone, 'Uitslag versturen').click();
  await expect(phone).toHaveURL(/agenda/);
  const { teams, side } = (await daan.api.results.get({ id })).report;
  expect(teams[side].sort()).toEqual([eva.id, cas.id].sort());
});

test('a match that was not played is offered for a new time', async ({ server, club, openAs }) => {
  const four = await membersOf(club, ['Anna', 'Bram', 'Cas', 'Daan']);
  const { id } = await matchOfFour(...four);
  server.clock.set('2027-01-07T19:05:00+01:00');
  await four[0].api.matches.callOff({ id });

  const phone = await openAs(four[2], `/match/${id}`, DUTCH);
  await expect(button(phone, 'Toch gespeeld? Geef de uitslag door')).toBeVisible();
  await button(phone, 'Nieuw moment voorstellen').click();
  await button(phone, 'Dit moment voorstellen').click();
  await expect(phone).toHaveURL(/game/);
  expect((await four[0].api.agenda.get()).games).toMatchObject([{ mine: 'invited' }]);
});
