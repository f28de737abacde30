import { HOUR, MINUTE } from '@clubmatch/domain/dates';
import { expect, test } from 'vitest';
import { openMailbox } from '../../platform/mail/testing';
import { nextFederationNo } from '../../testing/scenario';
import { setUpWorld } from '../../testing/world';
import { challenge } from '../challenges/testing';
import { listAddress } from '../notifications/mail/testing';

const LISTED = 2000;
const world = setUpWorld(() => ({ env: { INVITATIONS_PER_HOUR: '30000' } }));
const PATIENTLY = { timeout: 120_000, interval: 100 };

test('2,000 invitations reach each address once through a mail server that refuses, stalls and restarts', async () => {
  const addresses = Array.from({ length: LISTED }, (_, index) => `m${index % 1900}@example.org`);
  const unknown = [...new Set(addresses)].filter((_, index) => index % 50 === 7);
  const received = [];
  let mailbox = Object.assign(await openMailbox(), { unknown });
  world.services.settings.smtpUrl = mailbox.url;
  const count = () => received.push(...mailbox.take().map(({ to }) => to));
  async function restartMailServer() {
    await mailbox.close();
    count();
    mailbox = Object.assign(await openMailbox(Number(new URL(mailbox.url).port)), { unknown });
  }

  const club = await world.club();
  const [admin, daan] = [await club.member({ admin: true }), await club.member()];
  await listAddress(club, daan);
  const entries = addresses.map((email) => ({
    federationNo: nextFederationNo(),
    fullName: 'R',
    email,
  }));
  await club.act(({ db }) => db.insertInto('listEntry').values(entries).execute());
  const { invitations } = admin.api;
  await invitations.send({ language: 'nl', note: '' });
  await world.jobs.runDue();
  expect(count()).toBeGreaterThan(400);

  // It takes a mail and then says nothing. Meanwhile other jobs, other mail included, go on.
  await challenge(admin, daan, ['2027-01-05T19:00:00+01:00']);
  mailbox.swallowing = true;
  world.clock.advance(MINUTE);
  await world.jobs.start();
  await expect.poll(() => mailbox.stalled, PATIENTLY).toBe(1);
  mailbox.swallowing = false;
  world.clock.advance(2 * MINUTE);
  await expect.poll(() => count() && received.includes(daan.email), PATIENTLY).toBe(true);

  // Both servers stop while that mail is under way.
  await world.jobs.stop(0);
  mailbox.hangUp();
  await restartMailServer();

  // It is busy, and then silent before it has taken anything.
  mailbox.refusing = true;
  await world.jobs.runDue();
  Object.assign(mailbox, { refusing: false, silent: true });
  world.clock.advance(MINUTE);
  const stalledRun = world.jobs.runDue();
  await expect.poll(() => mailbox.stalled, PATIENTLY).toBe(1);
  await restartMailServer();
  await stalledRun;

  for (let run = 0; run < 10 && (await invitations.mailing()).waiting > 0; run++) {
    world.clock.advance(HOUR);
    await world.jobs.runDue();
  }
  await mailbox.close();
  count();
  const expected = [...new Set(addresses)].filter((address) => !unknown.includes(address));
  expect(received.filter((to) => to !== daan.email).toSorted()).toEqual(expected.toSorted());
  const refused = addresses.filter((address) => unknown.includes(address)).length;
  expect(await invitations.mailing()).toMatchObject({
    waiting: 0,
    toInvite: 0,
    undelivered: refused + 1,
    sent: LISTED - refused - 1,
  });
}, 400_000);
