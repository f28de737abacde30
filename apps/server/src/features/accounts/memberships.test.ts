import { closeCodes } from '@clubmatch/contract/live';
import { expect, test } from 'vitest';
import { listenAs } from '../../platform/live/testing';
import { refused } from '../../testing/refused';
import { setUpWorld } from '../../testing/world';
import {
  PASSWORD as password,
  putOnList,
  registerAs,
  registerInvited,
  signInAs,
  tablesHolding,
} from './testing';

const world = setUpWorld();

/** Robin has registered at Alpha, and is on Bravo's list too. */
async function onTwoLists(atBravo = {}) {
  const [alpha, bravo] = [await world.club({ name: 'Alpha' }), await world.club({ name: 'Bravo' })];
  const federationNo = await putOnList(alpha);
  await putOnList(bravo, { federationNo, ...atBravo });
  const { api, accessToken } = await registerInvited(world, alpha, federationNo);
  const { email } = await api.accounts.get();
  const join = (club, code = '') =>
    api.accounts.joinClub({ clubId: club.id, code, language: 'en' });
  const standings = async () => (await api.accounts.clubs()).clubs.map(({ standing }) => standing);
  return { alpha, bravo, federationNo, api, accessToken, email, join, standings };
}

const adminOf = async (club) => (await club.member({ admin: true })).api;
const named = (name) => ({ name, sports: [{ sport: 'padel', selfLevel: 3 }] });

test('joining a second club passes that club’s own check', async () => {
  const { bravo, federationNo, api, join, standings } = await onTwoLists({ isAdmin: true });
  expect(await standings()).toEqual(['current', 'needs_code']);
  await refused(api.accounts.switchClub({ clubId: bravo.id }), 'not_found');
  await refused(join(await world.club()), 'number_not_found');
  await refused(join(bravo), 'wrong_claim_code');
  await join(bravo, (await (await adminOf(bravo)).accounts.handOverCode({ federationNo })).code);

  expect(await standings()).toEqual(['current', 'member']);
  await refused(api.members.list({}), 'admins_only');
});

test('switching moves one sign-in, and each club has its own profile', async () => {
  const { bravo, api, accessToken, email, join } = await onTwoLists();
  await api.members.saveProfile(named('Rob'));
  const otherPhone = await signInAs(world, email);
  const socket = await listenAs(world.url, accessToken);
  await join(bravo);
  await api.accounts.switchClub({ clubId: bravo.id });

  expect(await api.members.me()).toMatchObject({
    confirmed: false,
    sports: [],
    club: { name: 'Bravo' },
  });
  expect(await otherPhone.api.members.me()).toMatchObject({ name: 'Rob', club: { name: 'Alpha' } });
  expect(await socket.closed).toBe(closeCodes.signedOut);
});

test('a suspension at one club leaves the other', async () => {
  const { alpha, bravo, federationNo, email, join } = await onTwoLists();
  await join(bravo);
  await (await adminOf(alpha)).safety.setSuspended({ federationNo, suspended: true });

  const { api } = await signInAs(world, email);
  expect((await api.accounts.clubs()).clubs).toMatchObject([
    { standing: 'inactive' },
    { standing: 'current' },
  ]);
  await refused(api.accounts.switchClub({ clubId: alpha.id }), 'not_found');
  await api.accounts.leaveClub({ clubId: alpha.id });
  await refused(
    api.accounts.joinClub({ clubId: alpha.id, code: '', language: 'en' }),
    'number_not_found',
  );
});

test('somebody whose club let them go registers at the next with the same account', async () => {
  const { alpha, federationNo, email } = await onTwoLists();
  await (await adminOf(alpha)).members.setActive({ federationNo, active: false });
  const { api } = await registerAs(world, federationNo, { email });
  expect(await api.members.me()).toMatchObject({ club: { name: 'Bravo' } });
});

test('leaving a club erases that membership only, and deleting the account erases all', async () => {
  const { alpha, bravo, api, email, join, standings } = await onTwoLists();
  const kept = async (name) => (await tablesHolding(world.services, name)).length > 0;
  await api.members.saveProfile(named('Rob of Alpha'));
  await join(bravo);
  await refused(api.accounts.leaveClub({ clubId: alpha.id }), 'club_in_use');
  await api.accounts.switchClub({ clubId: bravo.id });
  await api.members.saveProfile(named('Rob of Bravo'));
  await api.accounts.leaveClub({ clubId: alpha.id });
  expect([await kept('Rob of Alpha'), await kept('Rob of Bravo')]).toEqual([false, true]);
  expect(await standings()).toEqual(['current', 'open']);

  await join(alpha);
  await api.accounts.switchClub({ clubId: alpha.id });
  await api.members.saveProfile(named('Rob of Alpha'));
  await world.stranger.accounts.delete({ email, password });
  expect(await kept('Rob of')).toBe(false);
});
