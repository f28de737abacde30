import { expect, test } from 'vitest';
import { evening } from '../../testing/full-life';
import { refused } from '../../testing/refused';
import { setUpWorld } from '../../testing/world';
import { challenge } from '../challenges/testing';
import { pushesAt } from '../notifications/testing';
import { PASSWORD, putOnList, registerAs, registerInvited, signInAs } from './testing';

const world = setUpWorld();
const sports = [{ sport: 'tennis', selfLevel: 3 }];

/** Anna and then Bram registered with one address, each on their own phone. */
async function couple() {
  const club = await world.club();
  const email = `${club.id}@example.org`;
  async function join(name, language) {
    const { api } = await registerInvited(world, club, await putOnList(club), { email, language });
    await api.members.saveProfile({ name, sports });
    return { api, id: (await api.members.me()).id };
  }
  const [anna, bram] = [await join('Anna', 'en'), await join('Bram', 'nl')];
  const signedInAs = async (...login) => (await signInAs(world, ...login)).api.members.me();
  return { club, email, anna, bram, signedInAs };
}

test('another number joins an account with its password, after the same checks', async () => {
  const { club, email, anna } = await couple();
  const child = await putOnList(club, { birthDate: '2015-01-01' });
  await refused(registerInvited(world, club, child, { email }), 'wrong_claim_code');
  const federationNo = await putOnList(club);
  await refused(
    registerAs(world, federationNo, { email, password: 'a guess at it' }),
    'email_taken',
  );
  await anna.api.accounts.joinClub({ clubId: club.id, federationNo, language: 'en' });
  expect((await anna.api.accounts.clubs()).members).toMatchObject([
    { name: 'Anna', confirmed: true },
    { name: 'Bram', confirmed: true },
    { name: '', confirmed: false },
  ]);
});

test('a sign-in opens the member who was used last, and a refused switch changes nothing', async () => {
  const { club, email, anna, bram, signedInAs } = await couple();
  expect(await signedInAs(email)).toMatchObject({ name: 'Bram', language: 'nl' });
  await bram.api.accounts.switchClub({ clubId: club.id, memberId: anna.id });
  expect(await signedInAs(email)).toMatchObject({ name: 'Anna', language: 'en' });

  const { id: memberId } = await club.member();
  await refused(bram.api.accounts.switchClub({ clubId: club.id, memberId }), 'not_found');
  expect(await bram.api.members.me()).toMatchObject({ name: 'Anna' });
});

test('only the password opens or deletes an admin of the household, also by way of another club', async () => {
  const { club, anna, bram } = await couple();
  const { federationNo } = await anna.api.accounts.clubs();
  const other = await world.club();
  await putOnList(other, { federationNo });
  await anna.api.accounts.joinClub({ clubId: other.id, language: 'en' });
  const admin = await club.member({ admin: true });
  await admin.api.members.setAdmin({ federationNo, isAdmin: true });

  const { accounts } = bram.api;
  const annas = (await accounts.clubs()).members.filter((one) => one.federationNo === federationNo);
  expect(annas).toHaveLength(2);
  for (const { clubId, id } of annas) {
    await refused(accounts.switchClub({ clubId, memberId: id }), 'admin_needs_password');
    await refused(accounts.removeMember({ id }), 'admin_needs_password');
  }
  const toAnna = { clubId: club.id, memberId: anna.id };
  await refused(accounts.switchClub({ ...toAnna, password: 'a guess' }), 'wrong_password');
  await refused(bram.api.members.list({}), 'admins_only');

  await accounts.switchClub({ ...toAnna, password: PASSWORD });
  await accounts.switchClub({ clubId: other.id });
  await accounts.switchClub(toAnna);
  expect(await bram.api.members.me()).toMatchObject({ name: 'Anna', isAdmin: true });
  await accounts.switchClub({ clubId: club.id, memberId: bram.id });
  await refused(accounts.switchClub(toAnna), 'admin_needs_password');
  await accounts.removeMember({ id: anna.id, password: PASSWORD });
  await refused(anna.api.members.me(), 'signed_out');
});

test('one phone hears for both, names whom it is for, and shows who has something waiting', async () => {
  const { club, anna, bram } = await couple();
  const phone = 'ExponentPushToken[anna]';
  await anna.api.notifications.registerDevice({ device: { via: 'expo', token: phone } });
  const id = await challenge(await club.member(), bram, [evening(6)]);
  expect(await pushesAt(world, phone)).toMatchObject([
    {
      title: expect.stringMatching(/^Bram: /),
      path: `/switch?clubId=${club.id}&memberId=${bram.id}&to=%2Fchallenge%2F${id}`,
    },
  ]);
  expect((await anna.api.accounts.clubs()).members).toMatchObject([{ waiting: 0 }, { waiting: 1 }]);
});

test('a member is deleted without the others, and not by another account', async () => {
  const { club, email, anna, bram, signedInAs } = await couple();
  await refused((await club.member()).api.accounts.removeMember({ id: bram.id }), 'not_found');
  await refused(anna.api.accounts.removeMember({ id: anna.id }), 'club_in_use');
  await anna.api.accounts.removeMember({ id: bram.id });
  await refused(bram.api.members.me(), 'signed_out');
  expect(await signedInAs(email)).toMatchObject({ name: 'Anna' });
});

test('a member moves to an address of their own, and the shared one reaches them no more', async () => {
  const { club, email, anna, bram, signedInAs } = await couple();
  const sharedTablet = await signInAs(world, email);
  const move = { id: bram.id, email: `b${email}`, password: PASSWORD, newPassword: 'all my own' };
  await refused(bram.api.accounts.moveMember({ ...move, password: 'wrong' }), 'wrong_password');
  await refused(bram.api.accounts.moveMember({ ...move, email }), 'email_in_use');
  await bram.api.accounts.moveMember(move);

  expect(await bram.api.accounts.get()).toMatchObject({ email: move.email });
  expect(await signedInAs(move.email, move.newPassword)).toMatchObject({ id: bram.id });
  expect(await signedInAs(email)).toMatchObject({ id: anna.id });
  await refused(sharedTablet.api.members.me(), 'signed_out');
  await refused(anna.api.accounts.switchClub({ clubId: club.id, memberId: bram.id }), 'not_found');
  await refused(anna.api.accounts.moveMember({ ...move, id: anna.id }), 'only_member');
});
