import { randomUUID } from 'node:crypto';
import { DAY } from '@clubmatch/domain/dates';
import { afterAll, expect, test } from 'vitest';
import { openMailbox } from '../../platform/mail/testing';
import { setUpWorld } from '../../testing/world';
import { listAddress, mailsAfter } from '../notifications/mail/testing';

const mailbox = await openMailbox();
const world = setUpWorld(() => ({ env: { SMTP_URL: mailbox.url } }));
afterAll(() => mailbox.close());

const frost = (more = {}) => ({
  id: randomUUID(),
  text: 'Courts closed: frost',
  sport: null,
  pinnedUntil: '2027-01-05',
  ...more,
});
const pinnedFor = async ({ api }) =>
  (await api.announcements.pinned()).items.map(({ text }) => text);

test("an announcement is pinned through its last day, and mailed at once to its sport's players", async () => {
  const club = await world.club();
  const admin = await club.member({ admin: true, sports: { padel: 3 } });
  const tennis = await club.member({ sports: { tennis: 3 }, language: 'nl' });
  const padel = await club.member({ sports: { padel: 3 } });
  await listAddress(club, tennis);
  const posted = frost({ sport: 'tennis' });
  await admin.api.announcements.post(posted);
  await admin.api.announcements.post(posted);

  expect(await mailsAfter(world, mailbox, tennis.email)).toMatchObject([
    { subject: 'Van de club, over tennis: Courts closed: frost' },
  ]);
  expect((await padel.api.notifications.inbox({})).items).toEqual([]);
  expect(await pinnedFor(padel)).toEqual([]);
  world.clock.advance(DAY);
  for (const reader of [admin, tennis]) expect(await pinnedFor(reader)).toEqual([posted.text]);
  world.clock.advance(DAY);
  expect(await pinnedFor(tennis)).toEqual([]);
});

test('one that is taken down leaves the inbox and is not mailed', async () => {
  const club = await world.club();
  const [{ api }, member] = [await club.member({ admin: true }), await club.member()];
  await listAddress(club, member);
  const posted = frost();
  await api.announcements.post(posted);
  expect((await member.api.notifications.inbox({})).items).toMatchObject([{ path: '/feed' }]);
  await api.announcements.remove(posted);
  expect((await member.api.notifications.unread()).items).toEqual([]);
  expect(await mailsAfter(world, mailbox, member.email)).toEqual([]);
});

test('a date outside the coming months, and a sixth pin, are refused', async () => {
  const { api } = await (await world.club()).member({ admin: true });
  for (const pinnedUntil of ['2027-01-03', '2027-06-01'])
    await expect(api.announcements.post(frost({ pinnedUntil }))).rejects.toMatchObject({
      code: 'pin_date_invalid',
    });
  for (let count = 0; count < 5; count++) await api.announcements.post(frost());
  await expect(api.announcements.post(frost())).rejects.toMatchObject({ code: 'too_many_pinned' });
});
