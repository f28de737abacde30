import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { inSystem } from '../../platform/database/scopes';
import { setUpWorld } from '../../testing/world';
import { putOnList } from '../accounts/testing';
import { logAdminAction } from './admin-log';
import { setAffiliated } from './affiliation';
import { listInterest } from './interest';

const world = setUpWorld(() => ({ env: { PUBLIC_URL: 'https://club.example' } }));
const form = {
  name: 'TV De Smash',
  city: 'Utrecht',
  zone: 'Europe/Amsterdam',
  contactEmail: '',
  bookingUrl: '',
};

async function clubWithAdmin() {
  const club = await world.club();
  return { club, api: (await club.member({ admin: true })).api };
}

test('settings reach members, and another zone moves the clock and outdates what is cached', async () => {
  const { club, api } = await clubWithAdmin();
  const version = () => club.act(async (scope) => scope.version);
  const before = await version();
  await api.clubs.saveSettings({
    ...form,
    zone: 'America/Curacao',
    contactEmail: 'Info@Smash.example',
    bookingUrl: ' smash.example/banen ',
  });
  expect((await api.members.me()).club).toMatchObject({
    contactEmail: 'info@smash.example',
    bookingUrl: 'https://smash.example/banen',
    now: '2027-01-04T04:00:00-04:00',
  });
  expect(await version()).toBeGreaterThan(before);
});

test('a zone or link that cannot be used is refused by name', async () => {
  const { api } = await clubWithAdmin();
  await expect(api.clubs.saveSettings({ ...form, zone: '+01:00' })).rejects.toMatchObject({
    code: 'unknown_time_zone',
  });
  for (const bookingUrl of ['javascript:alert(1)', 'ftp://smash.example', 'onze site']) {
    await expect(api.clubs.saveSettings({ ...form, bookingUrl })).rejects.toMatchObject({
      data: { fields: { bookingUrl: { code: 'web_address' } } },
    });
  }
});

test('progress follows what the club has done', async () => {
  const { club, api } = await clubWithAdmin();
  await clubWithAdmin();
  expect(await api.clubs.progress()).toEqual({
    hasContact: false,
    hasBookings: false,
    courts: 0,
    listed: 1,
    registered: 1,
  });
  await putOnList(club);
  await api.clubs.saveSettings({ ...form, contactEmail: 'info@smash.example' });
  await api.courts.save({
    id: randomUUID(),
    name: 'Baan 1',
    sport: 'tennis',
    opens: '08:00',
    closes: '23:00',
    linkedIds: [],
  });
  await api.courts.vouch();
  expect(await api.clubs.progress()).toEqual({
    hasContact: true,
    hasBookings: true,
    courts: 1,
    listed: 2,
    registered: 1,
  });
  expect(await api.clubs.invitation()).toMatchObject({
    url: expect.stringMatching(/^https:\/\/club\.example\/register\?invite=\w{32}$/),
  });
  expect((await api.clubs.log({})).items.map(({ action }) => action)).toEqual([
    'bookings_vouched',
    'court_saved',
    'settings_changed',
  ]);
});

test('the log pages back in time, and names no admin for the operator', async () => {
  const { club, api } = await clubWithAdmin();
  await club.act(async (scope) => {
    for (let line = 1; line <= 51; line++) await logAdminAction(scope, 'code_issued', String(line));
  });
  const { items, next } = await api.clubs.log({});
  expect([items[0].details, items.at(-1).details]).toEqual(['51', '2']);
  expect(await api.clubs.log({ cursor: next })).toMatchObject({
    items: [{ details: '1', admin: null }],
    next: null,
  });
});

test('an interest request that is sent twice is kept once', async () => {
  const request = {
    id: randomUUID(),
    clubName: 'TC De Lob',
    city: 'Zwolle',
    email: 'a@example.org',
  };
  await world.stranger.clubs.registerInterest(request);
  await world.stranger.clubs.registerInterest(request);
  expect(await inSystem(world.services, listInterest)).toMatchObject([request]);
});

test('the end of an affiliation shuts members out and loses nothing', async () => {
  const { club, api } = await clubWithAdmin();
  await club.act((scope) => setAffiliated(scope, false));
  await expect(api.members.me()).rejects.toMatchObject({ code: 'membership_inactive' });
  await club.act((scope) => setAffiliated(scope, true));
  expect(await api.members.me()).toMatchObject({ isAdmin: true });
});
