import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { TUESDAYS } from '../../features/groups/testing';
import {
  linksIn,
  listAddress,
  mailsAfter,
  openPage,
  press,
} from '../../features/notifications/mail/testing';
import { openMailbox } from '../../platform/mail/testing';
import { setUpWorld } from '../../testing/world';

const mailbox = await openMailbox();
afterAll(() => mailbox.close());
const world = setUpWorld(() => ({ env: { SMTP_URL: mailbox.url } }));

test('a regular joins, says in, and chooses to play short, all from mails', async () => {
  const club = await world.club();
  const [sanne, daan] = [await club.member({ name: 'Sanne' }), await club.member({ name: 'Daan' })];
  await listAddress(club, daan);
  async function linkAt(time: string, about: string) {
    world.clock.set(`2027-01-${time}:00+01:00`);
    const mail = (await mailsAfter(world, mailbox, daan.email)).find(({ text }) =>
      text.includes(about),
    );
    return linksIn(mail, 'answer')[0];
  }
  const id = randomUUID();
  const people = { regularIds: [daan.id], reserveIds: [], inByDefault: true };
  await sanne.api.groups.create({
    ...TUESDAYS,
    id,
    name: '<b>Tuesday</b>',
    sport: 'padel',
    format: 'doubles',
    ...people,
  });

  const invitation = await linkAt('04T09:00', 'asks you to join');
  const { text, markup } = await openPage(world, invitation);
  expect(text).toContain('Every week on Tuesday, 19:30');
  expect(markup).not.toContain('<b>Tuesday');
  expect((await press(world, invitation, 'ask me each time')).text).toMatch(
    /You are in this group\..*Next time Tue 12 Jan, 19:30–21:00 With Sanne Open/,
  );

  const question = await linkAt('08T19:30', 'Are you in?');
  expect((await press(world, question, "I'm in")).text).toContain('You are in.');
  await linkAt('10T19:30', 'not complete yet');
  const warning = await linkAt('12T15:30', 'play anyway');
  expect((await press(world, warning, 'We play even')).text).toContain('even without a substitute');
  expect((await sanne.api.groups.list()).items[0].next.courts).toMatchObject([
    { playsShort: true },
  ]);
});
