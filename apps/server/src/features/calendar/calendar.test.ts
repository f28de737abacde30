import { DAY, MINUTE } from '@clubmatch/domain/dates';
import ICAL from 'ical.js';
import { describe, expect, test } from 'vitest';
import { setUpWorld } from '../../testing/world';
import { letPass } from '../../workflows/testing';
import { addCourt } from '../courts/testing';
import { dropOut } from '../matches/life/lineup';
import { moveMatch } from '../matches/life/schedule';
import { playMatch } from '../matches/testing';
import { givePhones } from '../notifications/testing';

const world = setUpWorld();

async function scene(start = '2027-01-12T19:30:00+01:00', name = 'Daan') {
  const club = await world.club();
  const sanne = await club.member({ name: 'Sanne' });
  const daan = await club.member({ name, language: 'nl' });
  const id = await playMatch(club, { a: [sanne], b: [daan], start });
  const postponeADay = () =>
    club.act((scope) => moveMatch(scope, id, new Date(Date.parse(start) + DAY)));
  const leave = (member) => club.act((scope) => dropOut(scope, id, member.id));
  const standIn = async (member) =>
    member.api.games.join({ id: (await sanne.api.matches.get({ id })).gameId });
  return { club, sanne, daan, id, postponeADay, leave, standIn };
}

describe('the calendar link', () => {
  const subscribe = async (member) => {
    const { pathname } = new URL((await member.api.calendar.renew()).url);
    return () => fetch(world.url + pathname);
  };
  const eventsIn = (text) =>
    new ICAL.Component(ICAL.parse(text))
      .getAllSubcomponents('vevent')
      .map((event) => Object.fromEntries(event.jCal[1].map(([name, , , value]) => [name, value])));
  const read = async (link) => eventsIn(await (await link()).text());

  test('keeps one UID, and raises SEQUENCE with every change up to the cancellation', async () => {
    const { club, sanne, daan, id, postponeADay, leave, standIn } = await scene();
    const link = await subscribe(sanne);
    let [last] = await read(link);
    expect(last).toMatchObject({
      summary: 'Tennis: Sanne vs Daan',
      dtstart: '2027-01-12T18:30:00Z',
      dtend: '2027-01-12T20:00:00Z',
      status: 'CONFIRMED',
    });
    async function expectRevised(change) {
      const [event, ...others] = await read(link);
      expect(others).toEqual([]);
      expect(event).toMatchObject({ uid: last.uid, ...change });
      expect(event.sequence).toBeGreaterThan(last.sequence);
      last = event;
    }

    await sanne.api.matches.recordCourt({ id, courtId: await addCourt(club, 'Baan 1') });
    await expectRevised({ location: 'Baan 1, TV De Smash, Utrecht' });
    await postponeADay();
    await expectRevised({ dtstart: '2027-01-13T18:30:00Z' });
    const noor = await club.member({ name: 'Noor' });
    await leave(daan);
    await standIn(noor);
    await expectRevised({ summary: 'Tennis: Sanne vs Noor' });
    await sanne.api.matches.cancel({ id });
    await expectRevised({ status: 'CANCELLED' });
  });

  test('holds only the member’s own matches, and is a valid calendar without any', async () => {
    const { club, id } = await scene();
    const other = await club.member();
    const reply = await (await subscribe(other))();
    const text = await reply.text();

    expect(reply.headers.get('content-type')).toContain('text/calendar');
    expect(eventsIn(text)).toEqual([]);
    expect(text).toContain('BEGIN:VTIMEZONE');
    await expect(other.api.calendar.event({ id })).rejects.toMatchObject({ code: 'not_found' });
  });

  test('stops when it is replaced or revoked, or the member is made inactive', async () => {
    const { club, sanne, daan } = await scene();
    const [first, second, his] = [
      await subscribe(sanne),
      await subscribe(sanne),
      await subscribe(daan),
    ];
    const statuses = () =>
      Promise.all([first, second, his].map(async (link) => (await link()).status));
    expect(await statuses()).toEqual([404, 200, 200]);

    await sanne.api.calendar.revoke();
    const admin = await club.member({ admin: true });
    await admin.api.members.setActive({ federationNo: daan.federationNo, active: false });

    expect(await statuses()).toEqual([404, 404, 404]);
    expect(await sanne.api.calendar.get()).toEqual({ since: null });
  });

  test('a name stays text in the file of one match', async () => {
    const { daan, id } = await scene(undefined, 'Zoë; \\,\r\nSTATUS:CANCELLED');
    const { file } = await daan.api.calendar.event({ id });

    expect(eventsIn(file)).toMatchObject([
      { summary: 'Tennis: Sanne tegen Zoë; \\, STATUS:CANCELLED', status: 'CONFIRMED' },
    ]);
  });
});

describe('a reminder', () => {
  const at = async (time) => {
    world.clock.set(new Date(time));
    await world.jobs.runDue();
  };

  test('comes once, three hours ahead, in each player’s language', async () => {
    const { sanne, daan, id } = await scene('2027-02-02T19:30:00+01:00');
    const pushes = await givePhones(world, sanne, daan);
    await at('2027-02-02T16:25:00+01:00');
    expect(await pushes(sanne)).toEqual([]);

    await at('2027-02-02T16:30:00+01:00');
    await at('2027-02-02T17:00:00+01:00');

    expect(await pushes(sanne)).toEqual([
      {
        title: 'Your match is coming up',
        body: 'You play tennis on Tue 2 Feb, 19:30.',
        path: `/match/${id}`,
      },
    ]);
    expect(await pushes(daan)).toMatchObject([{ title: 'Je wedstrijd komt eraan' }]);
  });

  test('is not sent for a cancelled match', async () => {
    const { sanne, id } = await scene('2027-02-09T19:30:00+01:00');
    const pushes = await givePhones(world, sanne);
    await sanne.api.matches.cancel({ id });
    await at('2027-02-09T16:30:00+01:00');

    expect(await pushes(sanne)).toEqual([]);
  });

  test('follows a match that moves, and goes to a substitute instead of who dropped out', async () => {
    const { club, sanne, daan, postponeADay, leave, standIn } = await scene(
      '2027-02-16T19:30:00+01:00',
    );
    const noor = await club.member();
    const allPushes = await givePhones(world, sanne, daan, noor);
    const pushes = async (member) =>
      (await allPushes(member)).filter(({ title }) => /coming up|komt eraan/.test(title));
    await leave(daan);
    await at('2027-02-16T16:30:00+01:00');
    await postponeADay();
    await standIn(noor);
    await at('2027-02-17T16:30:00+01:00');

    expect(await pushes(sanne)).toHaveLength(2);
    expect(await pushes(daan)).toEqual([]);
    expect(await pushes(noor)).toMatchObject([{ body: 'You play tennis on Wed 17 Feb, 19:30.' }]);
  });

  test('for a morning match comes the evening before, also when the clocks go back', async () => {
    await letPass(world, Date.parse('2027-10-29') - +world.clock.now());
    const { sanne } = await scene('2027-10-31T10:45:00+01:00');
    const pushes = await givePhones(world, sanne);
    await at('2027-10-30T19:55:00+02:00');
    expect(await pushes(sanne)).toEqual([]);

    world.clock.advance(5 * MINUTE);
    expect(await pushes(sanne)).toHaveLength(1);
  });
});
