import { HOUR, MINUTE } from '@clubmatch/domain/dates';
import { expect, onTestFinished, test } from 'vitest';
import { putOnList, registerAs } from '../features/accounts/testing';
import { addCourt } from '../features/courts/testing';
import { startBookingSystem } from '../features/imports/testing';
import { noteTrouble } from '../platform/troubles';
import { setUpWorld } from '../testing/world';

const world = setUpWorld(() => ({
  env: { FEED_ALLOWED_ADDRESSES: '127.0.0.1', LOG_LEVEL: 'silent' },
}));

async function clubWithAdmin() {
  const club = await world.club();
  const [admin, member] = [await club.member({ admin: true }), await club.member()];
  const listed = async () => (await admin.api.overview.attention()).items;
  /** Lets the time pass, and answers with everything that anybody has been told. */
  async function toldAfter(time: number) {
    world.clock.advance(time);
    await world.jobs.runDue();
    world.clock.advance(10 * MINUTE);
    await world.jobs.runDue();
    const notices = await club.act(({ db }) =>
      db.selectFrom('notice').selectAll().where('type', '=', 'club.attention').execute(),
    );
    expect(notices.filter(({ memberId }) => memberId !== admin.id)).toEqual([]);
    return notices.map(({ details }) => details.about).sort();
  }
  return { club, admin, member, listed, toldAfter };
}

test('a feed that fails is listed and told once, and so are the bookings that go stale', async () => {
  const { club, admin, listed, toldAfter } = await clubWithAdmin();
  await addCourt(club, 'Baan 1');
  const system = await startBookingSystem();
  onTestFinished(() => system.stop());
  const bookings = [{ court: 'Baan 1', start: '2027-01-20T19:00', end: '2027-01-20T20:00' }];
  system.serve(bookings);
  await admin.api.imports.setFeed({ url: system.url });
  expect([await listed(), await toldAfter(HOUR)]).toEqual([[], []]);

  system.answer = (_, response) => response.writeHead(500).end();
  expect(await toldAfter(HOUR)).toEqual(['feed_failing']);
  for (let hours = 0; hours < 25; hours += 5) await toldAfter(5 * HOUR);
  expect(await toldAfter(0)).toEqual(['bookings_stale', 'feed_failing']);
  expect((await listed()).map(({ kind }) => kind)).toEqual(['feed_failing', 'bookings_stale']);

  system.serve(bookings);
  await admin.api.imports.syncFeed({});
  expect(await listed()).toEqual([]);
  await admin.api.imports.removeFeed();
});

test('people who wait are counted, and each new junior is told', async () => {
  const { club, admin, member, listed, toldAfter } = await clubWithAdmin();
  const makeJunior = async () => {
    const { federationNo, name: fullName } = await club.member();
    await admin.api.members.edit({ federationNo, fullName, email: '', birthDate: '2015-05-01' });
  };
  await registerAs(world, await putOnList(club));
  const { id: memberId } = await club.member();
  const report = { id: crypto.randomUUID(), memberId, kind: 'member', reason: 'other', note: 'x' };
  await member.api.safety.report(report);
  await makeJunior();
  expect(await toldAfter(0)).toEqual(['juniors']);
  await makeJunior();
  expect(await toldAfter(0)).toEqual(['juniors', 'juniors']);
  expect(await listed()).toEqual([
    { kind: 'reports', count: 1 },
    { kind: 'unconfirmed', count: 1 },
    { kind: 'juniors', count: 2 },
  ]);
});

test("the server's own troubles are listed and told", async () => {
  const { listed, toldAfter } = await clubWithAdmin();
  noteTrouble(world.services, 'backup_failed', true);
  onTestFinished(() => noteTrouble(world.services, 'backup_failed', false));
  expect(await listed()).toEqual([{ kind: 'backup_failed', count: 1 }]);
  expect(await toldAfter(0)).toEqual(['backup_failed']);
});

test('a server without a public address hands out no invitation, and says so', async () => {
  const { admin, listed } = await clubWithAdmin();
  world.services.settings.hasPublicUrl = false;
  onTestFinished(() => void (world.services.settings.hasPublicUrl = true));
  await expect(admin.api.clubs.invitation()).rejects.toMatchObject({ code: 'no_public_url' });
  expect(await listed()).toEqual([{ kind: 'no_public_url', count: 1 }]);
});
