import { closeCodes } from '@clubmatch/contract/live';
import { afterAll, expect, test } from 'vitest';
import { inSystem } from '../../platform/database/scopes';
import { listenAs } from '../../platform/live/testing';
import { openMailbox } from '../../platform/mail/testing';
import { refused } from '../../testing/refused';
import { setUpWorld } from '../../testing/world';
import { makeResetLink } from './password-reset';
import { PASSWORD as password, putOnList, registerInvited, signInAs } from './testing';

const mailbox = await openMailbox();
afterAll(() => mailbox.close());
const world = setUpWorld(() => ({ env: { SMTP_URL: mailbox.url } }));

async function onTwoPhones() {
  const club = await world.club();
  const first = await registerInvited(world, club, await putOnList(club));
  const { email } = await first.api.accounts.get();
  const link = await inSystem(world.services, (scope) => makeResetLink(scope, email));
  const token = new URL(link).searchParams.get('token');
  const followLink = () => world.stranger.accounts.resetPassword({ token, password });
  return { email, own: first.api.accounts, second: await signInAs(world, email), followLink };
}

async function expectEnded({ api, refreshToken }) {
  await refused(api.members.me(), 'signed_out');
  await refused(world.stranger.accounts.refresh({ refreshToken }), 'signed_out');
}

test('a new password takes the old one, and ends the other sign-ins and the reset links', async () => {
  const { email, own, second, followLink } = await onTwoPhones();
  const newPassword = 'nul \0 and half a pair \ud83c';
  await refused(own.changePassword({ password: 'wrong', newPassword }), 'wrong_password');
  await own.changePassword({ password, newPassword });

  expect((await own.get()).signIns).toMatchObject([{ isThis: true }]);
  await expectEnded(second);
  await refused(followLink(), 'reset_link_expired');
  await refused(signInAs(world, email), 'wrong_credentials');
  await refused(signInAs(world, email, 'nul '), 'wrong_credentials');
  await signInAs(world, email, newPassword);
});

test('a new address takes the password, voids the reset links, and is told to the old one', async () => {
  const { email, own, followLink } = await onTwoPhones();
  const change = (to, typed = password) =>
    own.changeEmail({ email: to, password: typed, language: 'en' });
  await refused(change('new@example.org', 'wrong'), 'wrong_password');
  await refused(change((await (await world.club()).member()).email), 'email_in_use');
  await change('New@Example.org');

  await world.jobs.runDue();
  expect(mailbox.take()).toMatchObject([
    { to: email, subject: 'Your Clubmatch e-mail address was changed' },
  ]);
  await refused(followLink(), 'reset_link_expired');
  await refused(signInAs(world, email), 'wrong_credentials');
  await signInAs(world, 'new@example.org');
});

test('a member sees their sign-ins and ends one or all others, and nobody else can', async () => {
  const { email, own, second } = await onTwoPhones();
  await world.http.inject({
    method: 'POST',
    url: '/api/sign-in',
    headers: {
      'user-agent': 'Mozilla/5.0 (Windows NT 10.0; rv:140.0) Gecko/20100101 Firefox/140.0',
    },
    payload: { email, password, device: 'browser' },
  });
  const [{ id }] = (await second.api.accounts.get()).signIns;
  await (await (await world.club()).member()).api.accounts.endSignIn({ id });
  const socket = await listenAs(world.url, second.accessToken);

  await own.endSignIn({ id });
  await expectEnded(second);
  expect(await socket.closed).toBe(closeCodes.signedOut);
  expect((await own.get()).signIns).toMatchObject([
    { isThis: true, browser: null },
    { isThis: false, browser: 'Firefox, Windows' },
  ]);
  await own.endOtherSignIns();
  expect((await own.get()).signIns).toHaveLength(1);
});
