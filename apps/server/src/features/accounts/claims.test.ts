import { DAY } from '@clubmatch/domain/dates';
import { UNCONFIRMED_DAYS } from '@clubmatch/domain/joining';
import { expect, test } from 'vitest';
import { refused } from '../../testing/refused';
import { setUpWorld } from '../../testing/world';
import { letPass } from '../../workflows/testing';
import { givePhones } from '../notifications/testing';
import { putOnList, registerAs, registerInvited, signInAs } from './testing';

const world = setUpWorld();
const secretOf = async ({ api }) =>
  new URL((await api.clubs.invitation()).url).searchParams.get('invite');

/** Somebody has registered with Robin's number and nothing else. */
async function waiting() {
  const club = await world.club();
  const admin = await club.member({ admin: true });
  const pushesOf = await givePhones(world, admin);
  const federationNo = await putOnList(club);
  const { api } = await registerAs(world, federationNo);
  return { club, admin, federationNo, api, pushesOf, me: await api.members.me() };
}

test('a number alone shows the club and not the listed name, until an admin confirms it', async () => {
  const { club, admin, api, me, pushesOf } = await waiting();
  expect(me).toMatchObject({ confirmed: false, name: '', club: { name: club.name } });
  await refused(api.feed.list({}), 'unconfirmed');
  expect(await pushesOf(admin)).toMatchObject([{ title: 'Somebody is waiting to be confirmed' }]);
  expect((await admin.api.members.list({ filter: 'unconfirmed' })).items).toMatchObject([
    { claim: { confirmed: false, person: { id: me.id } } },
  ]);

  await admin.api.accounts.confirmMember({ id: me.id });
  expect(await api.members.me()).toMatchObject({ confirmed: true, name: 'Robin Kuipers' });
  await api.feed.list({});
});

test('they confirm themselves with a claim code, and keep the name that they chose', async () => {
  const { admin, api, federationNo } = await waiting();
  await api.members.saveProfile({ name: 'Rob', sports: [{ sport: 'padel', selfLevel: 2 }] });
  await refused(api.accounts.confirm({}), 'wrong_invitation');
  await refused(api.accounts.confirm({ code: 'AAAA-AAAA' }), 'wrong_claim_code');
  await api.accounts.confirm(await admin.api.accounts.handOverCode({ federationNo }));
  expect(await api.members.me()).toMatchObject({ confirmed: true, name: 'Rob' });
});

test('only the club’s own, newest invitation confirms', async () => {
  const { club, admin, api } = await waiting();
  const old = await secretOf(admin);
  const elsewhere = await secretOf(await (await world.club()).member({ admin: true }));
  await admin.api.clubs.renewInvitation();
  for (const invitation of [old, elsewhere]) {
    await refused(api.accounts.confirm({ invitation }), 'wrong_invitation');
    const late = await registerAs(world, await putOnList(club), { invitation });
    expect(await late.api.members.me()).toMatchObject({ confirmed: false });
  }
  await api.accounts.confirm({ invitation: await secretOf(admin) });
  expect(await api.members.me()).toMatchObject({ confirmed: true });
});

test('whoever needs a code needs it with an invitation too', async () => {
  const { club, admin, api, federationNo } = await waiting();
  const junior = await putOnList(club, { birthDate: '2015-01-01' });
  await refused(registerInvited(world, club, junior), 'wrong_claim_code');
  await admin.api.members.setAdmin({ federationNo, isAdmin: true });
  await refused(api.accounts.confirm({ invitation: await secretOf(admin) }), 'wrong_claim_code');
  expect(await api.members.me()).toMatchObject({ isAdmin: false });
});

test.each(['code', 'invitation'])('the true member takes the number back by %s', async (way) => {
  const { club, admin, api, federationNo } = await waiting();
  expect(await world.stranger.accounts.verifyMember({ federationNo })).toMatchObject({
    status: 'needs_code',
    contested: true,
  });
  await refused(registerAs(world, federationNo), 'number_registered');
  const { code } = await admin.api.accounts.handOverCode({ federationNo });
  const robin = await (way === 'code'
    ? registerAs(world, federationNo, { code })
    : registerInvited(world, club, federationNo));
  expect(await robin.api.members.me()).toMatchObject({ confirmed: true, name: 'Robin Kuipers' });
  await refused(api.members.me(), 'membership_inactive', { reason: 'never_confirmed' });
});

test('a claim that nobody confirms expires, and frees its number', async () => {
  const { admin, federationNo } = await waiting();
  const statusAfter = async (days) => {
    await letPass(world, days * DAY);
    return (await world.stranger.accounts.verifyMember({ federationNo })).status;
  };
  expect([await statusAfter(UNCONFIRMED_DAYS - 1), await statusAfter(1)]).toEqual([
    'needs_code',
    'open',
  ]);
  await admin.api.members.me();
});

test('a suspended member is told which club, and whom to ask', async () => {
  const club = await world.club({ name: 'TC Lob' });
  const admin = await club.member({ admin: true });
  const federationNo = await putOnList(club);
  const email = 'suspended@example.org';
  const { api, refreshToken } = await registerInvited(world, club, federationNo, { email });
  await admin.api.safety.setSuspended({ federationNo, suspended: true });
  await refused(api.members.me(), 'membership_inactive', { club: 'TC Lob', reason: 'ask_admin' });

  const contact = 'board@example.org';
  await club.act(({ db }) => db.updateTable('club').set({ contactEmail: contact }).execute());
  const told = { club: 'TC Lob', contact, reason: 'ask_contact' };
  await refused(world.stranger.accounts.refresh({ refreshToken }), 'membership_inactive', told);
  await refused(signInAs(world, email), 'membership_inactive', told);
});
