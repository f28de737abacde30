import { DAY, MINUTE } from '@clubmatch/domain/dates';
import { expect, test } from 'vitest';
import { givePassword } from '../../testing/passwords';
import { refused } from '../../testing/refused';
import { apiAt } from '../../testing/scenario';
import { setUpWorld } from '../../testing/world';
import { tablesHolding } from './testing';

const world = setUpWorld(() => ({ env: { PUBLIC_URL: 'https://club.example' } }));
const password = 'a long enough password';

async function memberWithPassword() {
  const club = await world.club();
  const sanne = await club.member({ name: 'Sanne' });
  await givePassword(world.services, sanne, password);
  const signIn = (change = {}) =>
    world.stranger.accounts.signIn({ email: sanne.email, password, device: 'phone', ...change });
  return { club, sanne, signIn };
}

const as = ({ accessToken }) => apiAt(world.url, async () => accessToken);
const refresh = ({ refreshToken }) => world.stranger.accounts.refresh({ refreshToken });

test('a member signs in whatever the letter case, and no token is stored', async () => {
  const { sanne, signIn } = await memberWithPassword();
  const tokens = await signIn({ email: ` ${sanne.email.toUpperCase()} ` });
  expect(await as(tokens).members.me()).toMatchObject({ name: 'Sanne' });
  expect(await tablesHolding(world.services, sanne.email)).toEqual(['account']);
  expect(await tablesHolding(world.services, tokens.refreshToken)).toEqual([]);
});

test('ten wrong passwords pause one address, known or not, and nobody else', async () => {
  const [{ signIn }, other] = [await memberWithPassword(), await memberWithPassword()];
  for (const change of [{ password: 'wrong' }, { email: 'nobody@example.org' }]) {
    const tries = await Promise.all(
      Array.from({ length: 12 }, () => signIn(change).catch(({ code }) => code)),
    );
    expect(tries.sort()).toEqual([
      ...Array(2).fill('too_many_tries'),
      ...Array(10).fill('wrong_credentials'),
    ]);
  }
  await refused(signIn(), 'too_many_tries');
  await other.signIn();
  world.clock.advance(15 * MINUTE);
  expect(await signIn()).toHaveProperty('accessToken');
});

test('two tabs, and a retry a day after a lost reply, sign nobody out', async () => {
  const first = await (await memberWithPassword()).signIn();
  const [one, other] = await Promise.all([refresh(first), refresh(first)]);
  expect(one.refreshToken).not.toBe(other.refreshToken);
  await refresh(one);
  await refresh(first);
  world.clock.advance(DAY);
  await refresh(other);
  world.clock.advance(DAY);
  expect(await as(await refresh(other)).members.me()).toMatchObject({ name: 'Sanne' });
});

test('a token that turns up after its successor was used ends that sign-in only', async () => {
  const { signIn } = await memberWithPassword();
  const [copied, elsewhere] = [await signIn(), await signIn()];
  const current = await refresh(await refresh(copied));
  world.clock.advance(2 * MINUTE);
  await refused(refresh(copied), 'signed_out');
  await refused(refresh(current), 'signed_out');
  await refused(as(current).members.me(), 'signed_out');
  await refresh(elsewhere);
});

test('a sign-in lasts while it is used, and ends after nine months without', async () => {
  const { signIn } = await memberWithPassword();
  const [used, idle] = [await signIn(), await signIn()];
  world.clock.advance(269 * DAY);
  const renewed = await refresh(used);
  world.clock.advance(DAY);
  await refused(refresh(idle), 'signed_out');
  await world.jobs.runDue();
  expect(await refresh(renewed)).toHaveProperty('accessToken');
});

test('a browser gets its refresh token only as a cookie, until it signs out', async () => {
  const { sanne } = await memberWithPassword();
  const post = (url, payload, headers = {}) =>
    world.http.inject({ method: 'POST', url: `/api${url}`, payload, headers });
  const signedIn = await post('/sign-in', { email: sanne.email, password, device: 'browser' });
  const [cookie] = signedIn.cookies;
  expect(cookie).toMatchObject({
    httpOnly: true,
    secure: true,
    sameSite: 'Strict',
    path: '/api/session',
  });

  const withCookie = { cookie: `${cookie.name}=${cookie.value}` };
  const refreshed = await post('/session/refresh', {}, withCookie);
  expect([signedIn, refreshed].map((reply) => Object.keys(reply.json()))).toEqual([
    ['accessToken'],
    ['accessToken'],
  ]);
  expect(refreshed.cookies[0].value).not.toBe(cookie.value);

  const authorization = `Bearer ${refreshed.json().accessToken}`;
  expect((await post('/session/end', {}, { authorization })).cookies[0]).toMatchObject({
    maxAge: 0,
  });
  expect((await post('/session/refresh', {}, withCookie)).json().code).toBe('signed_out');
});

test('an inactive member is told so, and signs in anew once reactivated', async () => {
  const { club, sanne, signIn } = await memberWithPassword();
  const admin = await club.member({ admin: true });
  const [phone, laptop] = [await signIn(), await signIn()];
  const { federationNo } = sanne;

  await admin.api.members.setActive({ federationNo, active: false });
  await refused(as(laptop).members.me(), 'membership_inactive');
  await refused(refresh(phone), 'membership_inactive');
  await refused(signIn(), 'membership_inactive');

  await admin.api.members.setActive({ federationNo, active: true });
  await refused(refresh(laptop), 'signed_out');
  expect(await as(await signIn()).members.me()).toMatchObject({ id: sanne.id });
});
