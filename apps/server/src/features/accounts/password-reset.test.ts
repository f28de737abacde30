import { HOUR, MINUTE } from '@clubmatch/domain/dates';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { openMailbox } from '../../platform/mail/testing';
import { refused } from '../../testing/refused';
import { setUpWorld } from '../../testing/world';
import { tablesHolding } from './testing';

const mailbox = await openMailbox();
afterAll(() => mailbox.close());
const world = setUpWorld(() => ({
  env: { PUBLIC_URL: 'https://club.example', LOG_LEVEL: 'silent' },
}));
beforeEach(() => void (world.services.settings.smtpUrl = mailbox.url));

const password = 'mijn caf\u00e9 wachtwoord';
const aMember = async () => (await world.club()).member();
const ask = (email) => world.stranger.accounts.requestReset({ email, language: 'en' });
const reset = (token) => world.stranger.accounts.resetPassword({ token, password });

async function tokenMailedTo(email) {
  await ask(email);
  await world.jobs.runDue();
  const [mail] = mailbox.take();
  expect(mail.to).toBe(email);
  return /^https:\/\/club\.example\/reset-password\?token=(\S+)$/m.exec(mail.text)[1];
}

test('a link works once, ends the other links and sign-ins, and lifts a pause', async () => {
  const { email, api } = await aMember();
  const signIn = (typed) =>
    world.stranger.accounts.signIn({ email, password: typed, device: 'phone' });
  await Promise.allSettled(Array.from({ length: 10 }, () => signIn('a guess')));
  const [token, other] = [await tokenMailedTo(email), await tokenMailedTo(email)];
  expect(await tablesHolding(world.services, token)).toEqual([]);

  const uses = await Promise.allSettled([reset(token), reset(token)]);
  expect(uses.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  await refused(reset(other), 'reset_link_expired');
  await refused(api.members.me(), 'signed_out');
  expect(await signIn(password.normalize('NFD'))).toHaveProperty('accessToken');
});

test('a link expires after an hour', async () => {
  const token = await tokenMailedTo((await aMember()).email);
  world.clock.advance(HOUR);
  await refused(reset(token), 'reset_link_expired');
});

test('an unknown address gets the same answers, and no mail', async () => {
  const { email } = await aMember();
  for (const address of [email, 'nobody@example.org']) {
    for (let request = 0; request < 5; request++) await ask(address);
    await refused(ask(address), 'too_many_tries');
  }
  await world.jobs.runDue();
  expect(mailbox.take().map(({ to }) => to)).toEqual(Array(5).fill(email));
});

test('a mail that the mail server refuses is sent later', async () => {
  mailbox.refusing = true;
  await ask((await aMember()).email);
  await world.jobs.runDue();
  mailbox.refusing = false;
  expect(mailbox.take()).toEqual([]);
  world.clock.advance(MINUTE);
  await world.jobs.runDue();
  expect(mailbox.take()).toHaveLength(1);
});

test('a server without mail says so', async () => {
  world.services.settings.smtpUrl = undefined;
  expect(await world.stranger.accounts.resetOptions()).toEqual({ canMail: false });
  await refused(ask('sanne@example.org'), 'cannot_mail');
});
