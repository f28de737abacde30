import { HOUR } from '@clubmatch/domain/dates';
import { once } from 'node:events';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { setUpWorld } from '../../testing/world';
import { markBookingsUpToDate } from '../courts/testing';
import { bookingTrouble } from './booking-trouble';
import { clubWithCourts } from './club-testing';
import { startBookingSystem, upload } from './testing';
import { TURNS } from './turns';

const world = setUpWorld(() => ({ env: { FEED_ALLOWED_ADDRESSES: '127.0.0.1' } }));
const booking = (court: string, day = '06') => ({
  court,
  start: `2027-01-${day}T19:00:00+01:00`,
  end: `2027-01-${day}T20:30:00+01:00`,
});

let system: Awaited<ReturnType<typeof startBookingSystem>>;
let club: Awaited<ReturnType<typeof clubWithCourts>>;
beforeEach(async () => {
  system = await startBookingSystem();
  system.serve([booking('Padel 2')]);
  club = await clubWithCourts(world);
  await club.imports.setFeed({ url: system.url });
});
afterEach(async () => {
  await club.imports.removeFeed();
  system.stop();
});

test('the feed is synced every hour, and a booking dropped from it frees its court', async () => {
  expect(await club.free('padel', '06T19:00')).toBe(0);
  expect(await club.free('tennis', '17T19:00')).toBe(2);

  system.serve([booking('Baan 1')]);
  world.clock.advance(HOUR / 2);
  await world.jobs.runDue();
  expect(system.requests).toBe(1);
  world.clock.advance(HOUR / 2);
  await world.jobs.runDue();
  expect(await club.free('padel', '06T19:00')).toBe(1);
  const { feed } = await club.imports.feed();
  expect(feed).toMatchObject({ syncedAt: '2027-01-04T10:00:00+01:00', failure: null, bookings: 1 });
});

test('a calendar is a feed too', async () => {
  system.serve(`BEGIN:VCALENDAR\nBEGIN:VEVENT\nLOCATION:Baan 1\nDTSTART:20200107T190000
DURATION:PT1H\nRRULE:FREQ=WEEKLY\nEND:VEVENT\nEND:VCALENDAR`);
  await club.imports.syncFeed({});
  expect(await club.free('tennis', '12T19:00')).toBe(1);
});

test('a failed sync keeps the old bookings, tells why, and refreshes nothing', async () => {
  const failures = {
    format_unsupported: '<!doctype html><h1>Onderhoud</h1>',
    json_invalid: JSON.stringify([booking('Baan 1')]).slice(0, -1),
    calendar_invalid: 'BEGIN:VCALENDAR\nBEGIN:VEVENT\nEND:VEVENT\n',
    file_empty: '',
    json_error: '{"success": false, "error": "Invalid API key", "data": []}',
    feed_empty: 'BEGIN:VCALENDAR\nEND:VCALENDAR\n',
    feed_unreadable: JSON.stringify([{ ...booking('Padel 2'), end: 'late' }]),
  };
  world.clock.advance(23 * HOUR);
  for (const [code, body] of Object.entries(failures)) {
    system.serve(body);
    const { feed } = await club.imports.syncFeed({});
    expect(feed).toMatchObject({
      failure: { code },
      syncedAt: '2027-01-04T09:00:00+01:00',
      bookings: 1,
    });
  }
  system.answer = (_, response) => response.writeHead(503).end('[]');
  expect((await club.imports.syncFeed({})).feed?.failure).toMatchObject({ value: '503' });
  expect(await club.free('padel', '06T19:00')).toBe(0);
  expect(await club.free('tennis', '06T19:00')).toBe(2);
  expect(await club.club.act(bookingTrouble)).toEqual(['feed_failing']);
  world.clock.advance(HOUR + 1);
  expect(await club.free('tennis', '06T19:00')).toBeNull();
  expect(await club.club.act(bookingTrouble)).toEqual(['feed_failing', 'bookings_stale']);
});

test('an empty feed counts once an admin says so, until it has had bookings again', async () => {
  const failureOf = async (input = {}) => (await club.imports.syncFeed(input)).feed?.failure?.code;
  system.serve([]);
  expect(await failureOf()).toBe('feed_empty');
  expect(await failureOf({ confirmEmpty: true })).toBeUndefined();
  expect(await club.free('padel', '06T19:00')).toBe(1);
  expect(await failureOf()).toBeUndefined();

  system.serve([booking('Padel 2')]);
  await failureOf();
  system.serve([]);
  expect(await failureOf()).toBe('feed_empty');
  system.serve([{ ...booking('Padel 2'), cancelled: true }]);
  expect(await failureOf()).toBeUndefined();
});

test('a club with a feed books elsewhere', async () => {
  await expect(club.api.courts.setBookingPlace({ bookedAt: 'here' })).rejects.toMatchObject({
    code: 'feed_in_use',
  });
  expect(await club.club.act(bookingTrouble)).toEqual([]);
});

test('a booking for a court that is not mapped never makes courts look free', async () => {
  system.serve([booking('Centre Court')]);
  const { feed } = await club.imports.syncFeed({});
  expect(feed?.names).toEqual([{ name: 'Centre Court', bookings: 1, courtIds: null }]);
  expect(await club.club.act(bookingTrouble)).toEqual(['feed_incomplete']);
  expect(await club.free('tennis', '06T19:00')).toBeNull();
  expect(await club.free('tennis', '07T19:00')).toBe(2);
  await markBookingsUpToDate(club.club);
  expect(await club.free('tennis', '06T19:00')).toBeNull();

  await club.imports.syncFeed({ mapping: [{ name: 'Centre Court', courtIds: [club.courts.one] }] });
  expect(await club.free('tennis', '06T19:00')).toBe(1);
});

test('what arrives after the feed was removed is dropped, and its courts are unknown', async () => {
  system.answer = (_, response) => void club.imports.removeFeed().then(() => response.end('[]'));
  expect((await club.imports.syncFeed({})).feed).toBeNull();
  expect(await club.free('padel', '06T19:00')).toBeNull();
});

test('the feed covers dates a year ahead', async () => {
  system.serve([
    { court: 'Padel 2', start: '2028-01-04T19:00:00+01:00', end: '2028-01-04T20:00:00+01:00' },
  ]);

  expect((await club.imports.syncFeed({})).feed?.bookings).toBe(1);
});

test('"Sync now" is refused past its limit, until the period is over', async () => {
  while (system.requests < TURNS.syncs) await club.imports.syncFeed({});

  await expect(club.imports.syncFeed({})).rejects.toMatchObject({ code: 'too_many_tries' });
  expect(system.requests).toBe(TURNS.syncs);
  world.clock.advance(TURNS.per);
  expect((await club.imports.syncFeed({})).feed?.failure).toBeNull();
});

test('a club that has its share of reading under way waits, and another club does not', async () => {
  const [held, syncs] = [[], []];
  system.answer = (_, response) => void held.push(response);
  while (syncs.length < TURNS.waitingPerClub) {
    syncs.push(club.imports.syncFeed({}));
    await once(system.server, 'request');
  }
  const file = upload('12345678;Sanne');

  await expect(club.imports.previewMembers(file)).rejects.toMatchObject({ code: 'reader_busy' });
  expect((await (await clubWithCourts(world)).imports.previewMembers(file)).added.count).toBe(1);
  for (const response of held) response.end('[]');
  await Promise.all(syncs);
  expect((await club.imports.previewMembers(file)).added.count).toBe(1);
});
