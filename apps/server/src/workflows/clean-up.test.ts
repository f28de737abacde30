import { randomUUID } from 'node:crypto';
import { DAY } from '@clubmatch/domain/dates';
import { KEPT_DAYS } from '@clubmatch/domain/privacy';
import { expect, test } from 'vitest';
import { putOnList, registerAs, tablesHolding } from '../features/accounts/testing';
import { say, threadBetween } from '../features/chat/testing';
import { logAdminAction } from '../features/clubs/admin-log';
import { setUpWorld } from '../testing/world';
import { letPass } from './testing';

const world = setUpWorld();

/** For each term on the privacy page: makes such a thing today, and answers with a text in it. */
const makers = {
  async signIn(club) {
    const { api } = await registerAs(world, await putOnList(club));
    return (await api.accounts.get()).signIns[0].id;
  },
  async accountWithoutClub(club) {
    const [admin, sanne] = [await club.member({ admin: true }), await club.member()];
    await admin.api.members.release({ id: sanne.id });
    return sanne.email;
  },
  async messages(club) {
    const sanne = await club.member();
    return (await say(sanne, await threadBetween(club, sanne), 'An old message')).body;
  },
  async notices(club) {
    const [sanne, daan] = [await club.member(), await club.member()];
    await sanne.api.duos.invite({ id: randomUUID(), sport: 'tennis', memberId: daan.id });
    return (await daan.api.notifications.inbox({})).items[0].id;
  },
  async availabilityException(club) {
    const [id, date] = [randomUUID(), '2027-01-04'];
    const day = { firstDate: date, lastDate: date, from: '07:00', to: '23:00' };
    await (
      await club.member()
    ).api.availability.saveException({ id, ...day, available: false, sport: null });
    return id;
  },
  async adminLog(club) {
    await club.act((scope) => logAdminAction(scope, 'court_removed', 'An old court'));
    return 'An old court';
  },
  async interestRequest() {
    const request = { id: randomUUID(), clubName: 'A', city: 'B', email: 'interested@example.org' };
    await world.stranger.clubs.registerInterest(request);
    return request.email;
  },
};

// Backups are files, and have their test beside the code that takes them.
const inTheDatabase = Object.entries(KEPT_DAYS).filter(([kind]) => kind !== 'backup');

test.each(inTheDatabase)('%s: kept for %i days, and no longer', async (kind, days) => {
  const club = await world.club();
  const bystander = await club.member();
  const trace = await makers[kind](club);
  await letPass(world, (days - 1) * DAY);
  expect(await tablesHolding(world.services, trace)).not.toEqual([]);
  await letPass(world, DAY);
  expect(await tablesHolding(world.services, trace)).toEqual([]);
  expect(await bystander.api.members.me()).toMatchObject({ name: bystander.name });
});

test('a jump of the clock erases nothing and parks no job, and is believed after a week', async () => {
  const club = await world.club();
  const traces = [await makers.messages(club), await makers.adminLog(club)];
  const tablesLeft = async () =>
    (await Promise.all(traces.map((trace) => tablesHolding(world.services, trace)))).flat();
  const after = async (days: number) => {
    world.clock.advance(days * DAY);
    await world.jobs.runDue();
    return (await fetch(`${world.url}/api/health`)).json();
  };
  await letPass(world, 0);
  const kept = await tablesLeft();

  expect(await after(1096)).toMatchObject({ status: 'clock_jumped' });
  expect(await after(-1096)).toMatchObject({ status: 'ok' });
  expect(await tablesLeft()).toEqual(expect.arrayContaining(['message', 'admin_action']));
  expect(await tablesLeft()).toEqual(kept);

  await after(1096);
  for (let day = 1; day < 7; day++) await after(1);
  expect(await tablesLeft()).toEqual(kept);
  expect(await after(1)).toMatchObject({ status: 'ok' });
  expect(await tablesLeft()).toEqual([]);
});
