import { randomUUID } from 'node:crypto';
import { MINUTE } from '@clubmatch/domain/dates';
import ICAL from 'ical.js';
import { afterAll, expect, test } from 'vitest';
import { putOnList } from './features/accounts/testing';
import { say } from './features/chat/testing';
import { givePhones } from './features/notifications/testing';
import { openMailbox } from './platform/mail/testing';
import { evening } from './testing/full-life';
import { setUpWorld } from './testing/world';

const mailbox = await openMailbox();
afterAll(() => mailbox.close());
const world = setUpWorld(() => ({ env: { SMTP_URL: mailbox.url } }));

/** Means something in HTML, SQL, JSON, iCalendar, a replacement pattern and a notice's wording. */
const TEXT = `<img src=x onerror="a()"> &amp; '); -- \\n\\", ; $& {when} %s`;

test('markup and quotes in a name, a note and a message reach the API, pushes and calendars as typed', async () => {
  const club = await world.club({ name: TEXT });
  const [sanne, daan] = [await club.member(), await club.member({ name: 'Daan' })];
  const pushesOf = await givePhones(world, daan);
  await sanne.api.members.saveProfile({ name: TEXT, sports: [{ sport: 'tennis', selfLevel: 3 }] });
  const [id, start] = [randomUUID(), evening(6)];
  const singles = { sport: 'tennis', format: 'singles', moments: [{ start, minutes: 60 }] };
  await sanne.api.challenges.send({ id, ...singles, opponentId: daan.id, note: TEXT });
  const { note, opponents, threadId } = await daan.api.challenges.get({ id });
  expect([note, opponents[0].name]).toEqual([TEXT, TEXT]);

  await say(sanne, threadId, TEXT);
  expect((await daan.api.chat.messages({ id: threadId })).items).toMatchObject([{ body: TEXT }]);
  world.clock.advance(MINUTE);
  expect(await pushesOf(daan)).toMatchObject([
    { body: `${TEXT} challenges you.` },
    { title: TEXT, body: TEXT },
  ]);

  await daan.api.challenges.accept({ id, start });
  const { body } = await world.http.inject(new URL((await daan.api.calendar.renew()).url).pathname);
  const event = new ICAL.Event(ICAL.Component.fromString(body).getFirstSubcomponent('vevent'));
  expect([event.summary, event.location]).toEqual([`Tennis: ${TEXT} vs Daan`, `${TEXT}, Utrecht`]);
  // Some calendars show a description as HTML.
  expect(event.description).not.toContain('<');
});

test('a club’s name in a mail stays text, and adds no header', async () => {
  const name = `${TEXT}\nBcc: thief@example.org`;
  const federationNo = await putOnList(await world.club({ name }), {
    email: "o'brien@example.org",
  });
  await world.stranger.accounts.mailClaimCode({ federationNo, language: 'en' });
  await world.jobs.runDue();
  const mails = mailbox.take();
  expect(mails).toMatchObject([{ to: "o'brien@example.org", text: expect.stringContaining(name) }]);
  expect(mails[0].html).toContain('&#60;img src=x');
  expect(mails[0].html).not.toContain('<img src=x');
});
