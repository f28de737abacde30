import { afterAll, beforeEach, expect, test } from 'vitest';
import { inSystem } from '../../platform/database/scopes';
import { openMailbox } from '../../platform/mail/testing';
import { apiAt } from '../../testing/scenario';
import { setUpWorld } from '../../testing/world';
import { linksIn, listAddress, press } from '../notifications/mail/testing';
import { handOverCode } from './claim-codes';
import { makeResetLink, resetPassword } from './password-reset';
import { PASSWORD, putOnList, registerAs, registerInvited, signInAs } from './testing';

const mailbox = await openMailbox();
const world = setUpWorld();
beforeEach(() => void (world.services.settings.smtpUrl = mailbox.url));
afterAll(() => mailbox.close());

const refusedAs = (code) => expect.objectContaining({ code });
const CODE = /\b[A-Z\d]{4}-[A-Z\d]{4}\b/;

async function lastMail() {
  await world.jobs.runDue();
  return mailbox.take().at(-1);
}

async function codeFor(email: string) {
  await world.stranger.accounts.requestSignInMail({ email, language: 'en' });
  return CODE.exec((await lastMail()).text)[0];
}

/** Registers with a claim code that was mailed to the same address. */
async function withoutPassword(email: string) {
  const club = await world.club();
  const federationNo = await putOnList(club, { email });
  await world.stranger.accounts.mailClaimCode({ federationNo, language: 'en' });
  const [code] = CODE.exec((await lastMail()).text);
  const { api } = await registerAs(world, federationNo, { email, code, password: undefined });
  return { club, api };
}

test('without mail, a password is needed', async () => {
  world.services.settings.smtpUrl = undefined;
  const federationNo = await putOnList(await world.club());
  await expect(registerAs(world, federationNo, { password: undefined })).rejects.toEqual(
    refusedAs('password_needed'),
  );
});

test('a mailed code stands in for the password, once, and never on the sign-in route', async () => {
  const email = 'noor@example.org';
  const { api } = await withoutPassword(email);
  expect(await api.accounts.get()).toMatchObject({ hasPassword: false, emailProved: true });
  const change = { email: 'other@example.org', language: 'en' };
  for (const attempt of [change, { ...change, password: 'AAAA-AAAA' }])
    await expect(api.accounts.changeEmail(attempt)).rejects.toEqual(refusedAs('wrong_password'));

  const password = await codeFor(email);
  await expect(signInAs(world, email, password)).rejects.toEqual(refusedAs('wrong_credentials'));
  await api.accounts.changePassword({ password, newPassword: PASSWORD });
  await signInAs(world, email);
  await expect(world.stranger.accounts.delete({ email, password })).rejects.toEqual(
    refusedAs('wrong_credentials'),
  );
  await world.stranger.accounts.delete({ email, password: await codeFor(email) });
  await expect(api.members.me()).rejects.toEqual(refusedAs('signed_out'));
});

test('a household member joins and moves out without any password', async () => {
  const email = 'family@example.org';
  const { club } = await withoutPassword(email);
  const partner = await putOnList(club);
  await expect(
    registerInvited(world, club, partner, { email, password: undefined }),
  ).rejects.toEqual(refusedAs('email_taken'));
  const password = await codeFor(email);
  const { api } = await registerInvited(world, club, partner, { email, password });

  const move = { id: (await api.members.me()).id, email: 'own@example.org' };
  await expect(api.accounts.moveMember({ ...move, password })).rejects.toEqual(
    refusedAs('wrong_password'),
  );
  await api.accounts.moveMember({ ...move, password: await codeFor(email) });
  expect(await api.accounts.get()).toMatchObject({ email: move.email, hasPassword: false });
});

test('an address that was only typed is asked to be proved, and can be corrected until then', async () => {
  const club = await world.club();
  const typed = { email: 'slip@example.org', password: undefined };
  const { api } = await registerInvited(world, club, await putOnList(club), typed);
  expect(linksIn(await lastMail(), 'prove-address')).toHaveLength(1);
  await api.accounts.changeEmail({ email: 'right@example.org', language: 'en' });
  expect(await api.accounts.get()).toMatchObject({ email: 'right@example.org' });
});

test('a stranger who typed a member’s number and address does not get in along with her', async () => {
  const club = await world.club();
  const [email, federationNo] = ['hers@example.org', await putOnList(club)];
  const stranger = await registerAs(world, federationNo, { email });
  const proof = { email, code: await codeFor(email), device: 'phone' };
  await world.stranger.accounts.signInByMail(proof);
  await expect(stranger.api.accounts.get()).rejects.toEqual(refusedAs('signed_out'));
  await expect(signInAs(world, email)).rejects.toEqual(refusedAs('wrong_credentials'));
});

test('whoever only typed an address loses the account when its reader adds a member to it', async () => {
  const club = await world.club();
  const email = 'taken@example.org';
  const stranger = await registerAs(world, await putOnList(club), { email });
  const password = await codeFor(email);
  const { api } = await registerInvited(world, club, await putOnList(club), { email, password });
  expect(await api.members.me()).toMatchObject({ confirmed: true });
  await expect(stranger.api.accounts.get()).rejects.toEqual(refusedAs('signed_out'));
  await expect(signInAs(world, email)).rejects.toEqual(refusedAs('wrong_credentials'));
});

async function signInByMail(email: string) {
  await world.stranger.accounts.requestSignInMail({ email, language: 'en' });
  const { text } = await lastMail();
  const proof = { email, code: CODE.exec(text)[0], device: 'phone' };
  const { accessToken } = await world.stranger.accounts.signInByMail(proof);
  return { api: apiAt(world.url, async () => accessToken), warned: text.includes('signs out') };
}

test.each([
  ['with a confirmed member', PASSWORD],
  ['whose confirmation link its reader pressed', undefined],
])('the first sign-in by mail shuts others out of an account %s', async (_, password) => {
  const club = await world.club();
  const email = `${club.id}@example.org`;
  const first = await registerInvited(world, club, await putOnList(club), { email, password });
  if (!password) await press(world, linksIn(await lastMail(), 'prove-address')[0], /./);
  const { id } = await first.api.members.me();

  const { api, warned } = await signInByMail(email);
  expect(warned).toBe(true);
  expect(await api.members.me()).toMatchObject({ id, confirmed: true });
  await expect(first.api.accounts.get()).rejects.toEqual(refusedAs('signed_out'));
  await expect(signInAs(world, email)).rejects.toEqual(refusedAs('wrong_credentials'));

  await api.accounts.changePassword({ password: await codeFor(email), newPassword: PASSWORD });
  expect(await signInByMail(email)).toMatchObject({ warned: false });
  expect(await api.accounts.get()).toMatchObject({ hasPassword: true });
});

test('a stranger who came by the club’s link is shut out, also if the list has the address', async () => {
  const club = await world.club();
  const [email, federationNo] = [`${club.id}@example.org`, await putOnList(club)];
  const stranger = await registerInvited(world, club, federationNo, { email });
  await listAddress(club, { federationNo, email });
  expect(await signInByMail(email)).toMatchObject({ warned: true });
  await expect(stranger.api.accounts.get()).rejects.toEqual(refusedAs('signed_out'));
  await expect(signInAs(world, email)).rejects.toEqual(refusedAs('wrong_credentials'));
});

test('a housemate cannot reach an admin by giving the account an address of their own', async () => {
  const club = await world.club();
  const email = `${club.id}@example.org`;
  const federationNo = await putOnList(club, { isAdmin: true });
  const { code } = await club.act((scope) => handOverCode(scope, federationNo));
  const { api } = await registerAs(world, federationNo, { email, code, password: undefined });
  const [clubId, language] = [club.id, 'en'];
  await api.accounts.joinClub({ clubId, language, federationNo: await putOnList(club) });
  const { members } = await api.accounts.clubs();
  const [admin, housemate] = members.map(({ id }) => ({ clubId, memberId: id }));
  await api.accounts.switchClub(housemate);
  await expect(api.accounts.changeEmail({ email: 'child@example.org', language })).rejects.toEqual(
    refusedAs('admin_needs_password'),
  );

  const withCode = { ...admin, password: await codeFor(email) };
  await api.accounts.switchClub(withCode);
  await api.accounts.switchClub(housemate);
  await expect(api.accounts.switchClub(withCode)).rejects.toEqual(refusedAs('wrong_password'));
});

test.each(['is on the list', 'had its password reset'])(
  'an address that %s keeps its password and sign-ins',
  async (how) => {
    const club = await world.club();
    const email = `${club.id}@example.org`;
    const federationNo = await putOnList(club);
    const { code } = await club.act((scope) => handOverCode(scope, federationNo));
    await registerAs(world, federationNo, { email, code });
    if (how === 'is on the list') await listAddress(club, { federationNo, email });
    else {
      const link = await inSystem(world.services, (scope) => makeResetLink(scope, email));
      await resetPassword(world.services, link.split('token=')[1], PASSWORD);
    }
    const phone = await signInAs(world, email);
    expect(await signInByMail(email)).toMatchObject({ warned: false });
    expect(await phone.api.accounts.get()).toMatchObject({ hasPassword: true });
  },
);
