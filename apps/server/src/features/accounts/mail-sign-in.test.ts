import { SIGN_IN_MAIL_LIFETIME } from '@clubmatch/domain/joining';
import { afterAll, expect, test } from 'vitest';
import { openMailbox } from '../../platform/mail/testing';
import { givePassword } from '../../testing/passwords';
import { refused } from '../../testing/refused';
import { apiAt } from '../../testing/scenario';
import { setUpWorld } from '../../testing/world';
import { tablesHolding } from './testing';

const mailbox = await openMailbox();
afterAll(() => mailbox.close());
const world = setUpWorld(() => ({ env: { SMTP_URL: mailbox.url } }));
const newMember = async () => (await world.club()).member();

async function mailTo(email) {
  await world.stranger.accounts.requestSignInMail({ email, language: 'nl' });
  await world.jobs.runDue();
  const text = mailbox.take()[0]?.text;
  return text && { code: /^\w{4}-\w{4}$/m.exec(text)[0], token: /token=(\S+)/.exec(text)[1] };
}

async function signInWith(proof) {
  const { accessToken } = await world.stranger.accounts.signInByMail({ ...proof, device: 'phone' });
  return (await apiAt(world.url, async () => accessToken).members.me()).id;
}

test('a mail signs in once, by its link or by its code, and neither is stored', async () => {
  const { id, email } = await newMember();
  const [first, second] = [await mailTo(email), await mailTo(email)];
  for (const secret of [first.code, first.token])
    expect(await tablesHolding(world.services, secret)).toEqual([]);
  expect(await signInWith({ token: first.token })).toBe(id);
  await refused(signInWith({ email, code: first.code }), 'wrong_claim_code');
  expect(await signInWith({ email, code: second.code.toLowerCase() })).toBe(id);
  await refused(signInWith({ token: second.token }), 'reset_link_expired');
  await refused(signInWith({}), 'reset_link_expired');
});

test('a code fits one address and cannot be guessed, and an unknown address gets no mail', async () => {
  const [{ email }, other] = [await newMember(), await newMember()];
  const { code } = await mailTo(email);
  await refused(signInWith({ email: other.email, code }), 'wrong_claim_code');
  for (let guess = 0; guess < 10; guess++)
    await refused(signInWith({ email, code: 'AAAA-AAAA' }), 'wrong_claim_code');
  await refused(signInWith({ email, code }), 'too_many_tries');
  expect(await mailTo('nobody@example.org')).toBeUndefined();
});

test('a mail expires, and a change of password voids it', async () => {
  const member = await newMember();
  const lapsed = await mailTo(member.email);
  world.clock.advance(SIGN_IN_MAIL_LIFETIME);
  await refused(signInWith({ token: lapsed.token }), 'reset_link_expired');

  const { token } = await mailTo(member.email);
  await givePassword(world.services, member, 'the old one');
  await member.api.accounts.changePassword({ password: 'the old one', newPassword: 'the new one' });
  await refused(signInWith({ token }), 'reset_link_expired');
});
