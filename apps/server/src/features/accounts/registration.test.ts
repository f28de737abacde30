import { DAY, HOUR, MINUTE } from '@clubmatch/domain/dates';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { openMailbox } from '../../platform/mail/testing';
import { refused } from '../../testing/refused';
import { nextFederationNo } from '../../testing/scenario';
import { setUpWorld } from '../../testing/world';
import { setAffiliated } from '../clubs/affiliation';
import {
  PASSWORD as password,
  putOnList,
  registerAs,
  registerInvited,
  tablesHolding,
} from './testing';

const mailbox = await openMailbox();
afterAll(() => mailbox.close());
const world = setUpWorld(() => ({ env: { TRUSTED_PROXIES: '127.0.0.1' } }));
beforeEach(() => void (world.services.settings.smtpUrl = mailbox.url));

const verify = (federationNo, more = {}) =>
  world.stranger.accounts.verifyMember({ federationNo, ...more });

const register = async (federationNo, more = {}) =>
  (await registerAs(world, federationNo, more)).api.members.me();

async function clubWithAdmin(name?: string) {
  const club = await world.club({ name });
  return { club, admin: (await club.member({ admin: true })).api };
}

test('an invited number registers at once, under its listed name, and admins see it flagged', async () => {
  const { club, admin } = await clubWithAdmin();
  const federationNo = await putOnList(club, { federationNo: '01234567' });
  expect(await verify('0123 4567')).toEqual({ status: 'open' });
  const { api } = await registerInvited(world, club, federationNo);
  expect(await api.members.me()).toMatchObject({
    confirmed: true,
    name: 'Robin Kuipers',
    language: 'nl',
    sports: [],
    club: { id: club.id },
  });
  expect(await admin.members.entry({ federationNo })).toMatchObject({ claim: { withCode: false } });
  expect(await verify(federationNo)).toEqual({
    status: 'registered',
    clubName: club.name,
    contactEmail: null,
  });
  await refused(register(federationNo), 'number_registered');
});

test('an unlisted or inactive number, or one at a former affiliate, is not found', async () => {
  const [club, former] = [await world.club(), await world.club()];
  await former.act((scope) => setAffiliated(scope, false));
  for (const number of [
    nextFederationNo(),
    await putOnList(club, { active: false }),
    await putOnList(former),
  ]) {
    expect(await verify(number)).toEqual({ status: 'not_found' });
    await refused(register(number), 'number_not_found');
  }
});

test('of simultaneous claims to a number or an address one wins, and the rest leave nothing', async () => {
  const club = await world.club();
  const outcomes = async (attempts) =>
    (
      await Promise.all(
        attempts.map((attempt) =>
          attempt.then(
            () => 'in',
            ({ code }) => code,
          ),
        ),
      )
    ).sort();
  const number = await putOnList(club);
  const emails = ['one@race.example', 'two@race.example'];
  expect(await outcomes(emails.map((email) => register(number, { email })))).toEqual([
    'in',
    'number_registered',
  ]);
  const kept = await Promise.all(emails.map((email) => tablesHolding(world.services, email)));
  expect(kept.flat()).toEqual(['account']);

  const numbers = [await putOnList(club), await putOnList(club)];
  const twice = [
    register(numbers[0], { email: 'same@race.example' }),
    register(numbers[1], { email: 'Same@Race.example', password: 'another password' }),
  ];
  expect(await outcomes(twice)).toEqual(['email_taken', 'in']);
});

test('a number on two lists takes a choice of club, and passes that club’s own check', async () => {
  const [lob, smash] = [await world.club({ name: 'Lob' }), await world.club({ name: 'Smash' })];
  const federationNo = await putOnList(lob);
  await putOnList(smash, { federationNo, isAdmin: true });
  expect(await verify(federationNo)).toMatchObject({
    status: 'several_clubs',
    clubs: [{ id: lob.id }, { id: smash.id }],
  });
  await refused(register(federationNo), 'club_not_chosen');
  await refused(register(federationNo, { clubId: smash.id }), 'wrong_claim_code');
  expect(await register(federationNo, { clubId: lob.id })).toMatchObject({
    isAdmin: false,
    club: { name: 'Lob' },
  });
});

test('a code that is handed over fits one number, for a week, until the next is made', async () => {
  const { club, admin } = await clubWithAdmin();
  const federationNo = await putOnList(club, { birthDate: '2013-05-01' });
  const issue = async () => (await admin.accounts.handOverCode({ federationNo })).code;
  expect(await verify(federationNo)).toEqual({ status: 'needs_code', byMail: false });

  const [replaced, lapsed] = [await issue(), await issue()];
  await refused(register(federationNo, { code: replaced }), 'wrong_claim_code');
  await refused(
    register(await putOnList(club, { isAdmin: true }), { code: lapsed }),
    'wrong_claim_code',
  );
  world.clock.advance(7 * DAY);
  await refused(register(federationNo, { code: lapsed }), 'wrong_claim_code');

  const code = await issue();
  expect(await tablesHolding(world.services, code)).toEqual([]);
  for (let guess = 0; guess < 9; guess++)
    await refused(register(federationNo, { code: 'AAAA-AAAA' }), 'wrong_claim_code');
  await refused(register(federationNo, { code }), 'too_many_tries');
  world.clock.advance(15 * MINUTE);
  await register(federationNo, { code: ` ${code.toLowerCase().replace('-', ' ')}` });
  expect(await admin.members.entry({ federationNo })).toMatchObject({ claim: { withCode: true } });
});

test('a code is mailed to the address on the list, and holds only while that is the address', async () => {
  const { club, admin } = await clubWithAdmin('TV <b>Smash</b>');
  const federationNo = await putOnList(club, { email: 'old@example.org' });
  async function mailed() {
    await world.stranger.accounts.mailClaimCode({ federationNo, language: 'nl' });
    await world.jobs.runDue();
    const [mail] = mailbox.take();
    return { ...mail, code: /^\w{4}-\w{4}$/m.exec(mail.text)[0] };
  }
  expect(await verify(federationNo)).toEqual({ status: 'needs_code', byMail: true });
  const first = await mailed();
  expect(first).toMatchObject({
    to: 'old@example.org',
    text: expect.stringContaining('lid van TV <b>Smash</b>'),
  });

  await admin.members.edit({
    federationNo,
    fullName: 'Robin',
    email: 'new@example.org',
    birthDate: '',
  });
  await refused(register(federationNo, { code: first.code }), 'wrong_claim_code');
  const { code } = await mailed();
  expect(await tablesHolding(world.services, code)).toEqual([]);
  expect(await register(federationNo, { code })).toMatchObject({ name: 'Robin' });
});

test('asking for mails is limited, and leaves the code from an admin alone', async () => {
  const { club, admin } = await clubWithAdmin();
  const federationNo = await putOnList(club, { email: 'robin@example.org' });
  const { code } = await admin.accounts.handOverCode({ federationNo });
  const ask = () => world.stranger.accounts.mailClaimCode({ federationNo, language: 'en' });
  for (let mail = 0; mail < 5; mail++) await ask();
  await refused(ask(), 'too_many_tries');
  await world.jobs.runDue();
  expect(mailbox.take()).toHaveLength(5);
  await register(federationNo, { code });
});

test('the number check says that a code is under way, and a second mail leaves the first good', async () => {
  const federationNo = await putOnList(await world.club(), { email: 'robin@example.org' });
  for (let mails = 0; mails < 2; mails++) {
    await world.stranger.accounts.mailClaimCode({ federationNo, language: 'en' });
    await world.jobs.runDue();
  }
  expect(await verify(federationNo)).toEqual({ status: 'needs_code', byMail: true, mailed: true });
  const [code] = /^\w{4}-\w{4}$/m.exec(mailbox.take()[0].text);
  expect(await register(federationNo, { code })).toMatchObject({ confirmed: true });
});

test('without mail, an address on the list asks for no code', async () => {
  world.services.settings.smtpUrl = undefined;
  const federationNo = await putOnList(await world.club(), { email: 'robin@example.org' });
  expect(await verify(federationNo)).toEqual({ status: 'open' });
  await refused(
    world.stranger.accounts.mailClaimCode({ federationNo, language: 'en' }),
    'cannot_mail',
  );
});

test('a released number needs a code, and its former holder keeps their account', async () => {
  const { club, admin } = await clubWithAdmin();
  const federationNo = await putOnList(club);
  const email = 'released@example.org';
  const before = await register(federationNo, { email });
  await admin.members.release({ id: before.id });
  await refused(
    world.stranger.accounts.signIn({ email, password, device: 'phone' }),
    'membership_inactive',
  );
  await refused(register(federationNo, { email }), 'wrong_claim_code');

  const { code } = await admin.accounts.handOverCode({ federationNo });
  await refused(
    register(federationNo, { email, code, password: 'another password' }),
    'email_taken',
  );
  expect((await register(federationNo, { email, code })).id).not.toBe(before.id);
});

test('a hundred members on one wifi can each mistype twice, but nobody can search the lists', async () => {
  const listed = await putOnList(await world.club());
  const from = async (address, federationNo) => {
    const request = { payload: { federationNo }, headers: { 'x-forwarded-for': address } };
    return (await world.http.inject({ method: 'POST', url: '/api/verify-member', ...request }))
      .statusCode;
  };
  const wifi = (numbers) => Promise.all(numbers.map((number) => from('192.0.2.1', number)));
  const member = () => [nextFederationNo(), nextFederationNo(), listed];
  expect(new Set(await wifi(Array.from({ length: 100 }, member).flat()))).toEqual(new Set([200]));
  expect(await wifi(Array.from({ length: 101 }, nextFederationNo))).toContain(429);
  expect([await from('192.0.2.1', listed), await from('192.0.2.2', listed)]).toEqual([429, 200]);
  world.clock.advance(HOUR);
  expect(await from('192.0.2.1', listed)).toBe(200);
});
