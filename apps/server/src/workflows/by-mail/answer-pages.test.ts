import { DAY } from '@clubmatch/domain/dates';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { arrangeMatch, challenge } from '../../features/challenges/testing';
import { hostGame } from '../../features/games/testing';
import {
  linksIn,
  listAddress,
  mailsAfter,
  openPage,
  press,
  submit,
} from '../../features/notifications/mail/testing';
import { playedMatch, report, score } from '../../features/results/testing';
import { inSystem } from '../../platform/database/scopes';
import { openMailbox } from '../../platform/mail/testing';
import { setUpWorld } from '../../testing/world';
import { departures } from '../testing';

const mailbox = await openMailbox();
afterAll(() => mailbox.close());
const world = setUpWorld(() => ({ env: { SMTP_URL: mailbox.url } }));

const inDays = (days) =>
  `${new Date(+world.clock.now() + days * DAY).toISOString().slice(0, 10)}T18:00:00Z`;
const mailTo = async ({ email }) => (await mailsAfter(world, mailbox, email))[0];
const linkFor = async (member) => linksIn(await mailTo(member), 'answer')[0];

async function pair(name = 'Sanne') {
  const club = await world.club();
  const [sanne, daan] = [await club.member({ name }), await club.member({ name: 'Daan' })];
  await listAddress(club, daan);
  return { club, sanne, daan };
}

test('a moment is accepted from the mail, once, and the page then shows the match', async () => {
  const { sanne, daan } = await pair('<i>"Sanne"</i>');
  const id = await challenge(sanne, daan, [inDays(3), inDays(4)]);
  const link = await linkFor(daan);
  const { buttons, markup, text } = await openPage(world, link);
  expect(text).toContain('<i>"Sanne"</i>');
  expect(markup).not.toMatch(/<i>"|<script/);
  expect(Buffer.byteLength(markup)).toBeLessThan(20_000);

  const [first, second] = Object.values(buttons);
  const accepted = await submit(world, link, second);
  expect(accepted.text).toMatch(/Game on\..*19:00–20:30.*Not booked yet/);
  expect((await daan.api.notifications.unread({})).items).toEqual([]);
  expect(accepted.buttons).toEqual({ "I can't make it": 'cancel' });
  expect((await submit(world, link, first)).text).toContain('Something changed');
  const { matchId } = await sanne.api.challenges.get({ id });
  const { start } = await sanne.api.matches.get({ id: matchId });
  expect(Date.parse(start)).toBe(Date.parse(inDays(4)));
  expect((await sanne.api.notifications.inbox({})).items).toMatchObject([
    { body: expect.stringMatching(/^Daan picked \w+ \d+ \w+, 19:00\.$/) },
  ]);
  expect((await openPage(world, `${link}/clubmatch.ics`)).markup).toContain(`UID:${matchId}`);
});

test('a challenge is declined, and a duo formed, from one mail with a link for each', async () => {
  const { sanne, daan } = await pair();
  const id = await challenge(sanne, daan, [inDays(3)]);
  await sanne.api.duos.invite({ id: randomUUID(), sport: 'padel', memberId: daan.id });
  const [forChallenge, forDuo] = linksIn(await mailTo(daan), 'answer');
  await submit(world, forChallenge, 'accept');
  expect((await daan.api.duos.mine()).duos).toEqual([]);
  expect((await press(world, forDuo, 'Form the duo')).text).toContain('You are a duo.');
  expect(await sanne.api.challenges.get({ id })).toMatchObject({ status: 'pending' });
  await press(world, forChallenge, 'Not this time');
  expect(await sanne.api.challenges.get({ id })).toMatchObject({ status: 'declined' });
});

test('a named player sees the guests and answers, and a host lets in whoever asks', async () => {
  const { club, sanne, daan } = await pair();
  const named = [{ memberId: daan.id }, { guest: { name: 'Oom <b>Wim</b>' } }];
  const id = await hostGame(sanne, inDays(21), { named, openToClub: false, lowestLevel: 5 });
  const { text, markup } = await press(world, await linkFor(daan), "I'm in");
  expect(text).toMatch(/You are in\..*Wim.*just for fun/);
  expect(markup).not.toContain('<b>Wim');

  await listAddress(club, sanne);
  await sanne.api.games.openUp({ id });
  await (await club.member({ name: 'Eva' })).api.games.ask({ id });
  await press(world, await linkFor(sanne), 'Let Eva join');
  expect(await sanne.api.games.get({ id })).toMatchObject({ status: 'full' });
});

test('in and out of a game, whose page says when it has filled up', async () => {
  const { club, sanne, daan } = await pair();
  const id = await hostGame(sanne, inDays(3), { inviteeIds: [daan.id] });
  const link = await linkFor(daan);
  expect((await press(world, link, "I'm in")).text).toContain('You are in.');
  const question = await press(world, link, 'after all');
  expect(await daan.api.games.get({ id })).toMatchObject({ mine: 'in' });
  expect((await submit(world, link, question.buttons.Yes)).text).toContain('You are not playing.');
  expect(await daan.api.games.get({ id })).toMatchObject({ mine: null });

  for (let seat = 0; seat < 3; seat++) await (await club.member()).api.games.join({ id });
  const late = await submit(world, link, 'join');
  expect(late.text).toContain('This game is full now.');
  expect((await press(world, link, 'waiting list')).text).toContain(
    'You are number 1 on the waiting list.',
  );
});

test('a suggested move is agreed to from the mail', async () => {
  const { sanne, daan } = await pair();
  const id = await arrangeMatch(sanne, daan, inDays(3));
  await sanne.api.matches.proposeMove({ id, start: inDays(5) });
  const mail = await mailTo(daan);
  expect(mail.subject).toMatch(/^Move the match\? Sanne suggests/);
  const [link] = linksIn(mail, 'answer');
  expect((await openPage(world, link)).text).toContain('Shall we move this match?');
  expect((await press(world, link, 'Move to')).text).toContain('The match is on.');
  expect(Date.parse((await sanne.api.matches.get({ id })).start)).toBe(Date.parse(inDays(5)));
});

test('a page confirms only the score that it showed', async () => {
  const { sanne, daan } = await pair();
  const id = await playedMatch(sanne, daan);
  await report(sanne, id, score('6-2 6-2'));
  const link = await linkFor(daan);
  const { buttons } = await openPage(world, link);
  await report(sanne, id, score('6-0 6-0'));
  const stale = await submit(world, link, buttons['Confirm 2–6 2–6']);
  expect(await sanne.api.results.get({ id })).toMatchObject({ status: 'awaiting_confirmation' });
  const done = await submit(world, link, stale.buttons['Confirm 0–6 0–6']);
  expect(done.text).toContain('The result is confirmed.');
  expect(await sanne.api.results.get({ id })).toMatchObject({ status: 'confirmed' });
});

test('after a dispute, the page only offers to give in', async () => {
  const { sanne, daan } = await pair();
  await report(sanne, await playedMatch(sanne, daan), score('6-2 6-2'));
  const link = await linkFor(daan);
  const question = await press(world, link, 'That is not right');
  const { text, buttons } = await submit(world, link, question.buttons.Yes);
  expect(text).toContain('The result is disputed.');
  expect(Object.keys(buttons)).toEqual(['Confirm 2–6 2–6']);
});

test('an added draw is confirmed from its mail', async () => {
  const { sanne, daan } = await pair();
  const { match } = await sanne.api.results.add({
    reportId: randomUUID(),
    sport: 'tennis',
    date: inDays(-10).slice(0, 10),
    time: '19:00',
    teams: { a: [sanne.id], b: [daan.id] },
    score: score('6-4 3-5', { ending: 'timed' }),
  });
  await press(world, await linkFor(daan), 'Confirm 4–6 5–3, time was up, a draw');
  expect(await sanne.api.results.get({ id: match.id })).toMatchObject({ status: 'confirmed' });
});

const everyRow = () =>
  inSystem(world.services, async ({ db }) => {
    const { rows } = await sql`
      select query_to_xml(format('select t::text from %I t order by 1', tablename), false, false, '')::text
      from pg_tables where schemaname = 'public' and has_table_privilege(format('%I.%I', schemaname, tablename), 'select')
      order by tablename`.execute(db);
    return rows;
  });

test('fetching every link in a mail changes nothing', async () => {
  const { sanne, daan } = await pair();
  await report(sanne, await playedMatch(sanne, daan), score('6-2 6-2'));
  await challenge(sanne, daan, [inDays(3)]);
  await hostGame(sanne, inDays(4), { inviteeIds: [daan.id] });
  await sanne.api.duos.invite({ id: randomUUID(), sport: 'padel', memberId: daan.id });
  await daan.api.notifications.proveAddress();
  const mails = await mailsAfter(world, mailbox, daan.email);
  const links = mails.flatMap((mail) => linksIn(mail, '[\\w-]+'));
  expect(links).toHaveLength(6);
  const before = await everyRow();
  for (const link of links)
    for (const method of ['GET', 'HEAD'])
      expect((await fetch(`${world.url}${link}?choice=accept`, { method })).status).toBe(200);
  expect(await everyRow()).toEqual(before);
});

test.each([
  ...departures,
  ['blocked', (_, { sanne, zoe }) => sanne.api.safety.block({ id: zoe.id })],
  ['blocking', (_, { sanne, zoe }) => zoe.api.safety.block({ id: sanne.id })],
])('once its member is %s, a link shows and answers nothing', async (_, befall) => {
  const { club, sanne, daan } = await pair();
  const admin = await club.member({ admin: true });
  const id = await playedMatch(sanne, daan);
  await report(sanne, id, score('6-2 6-2'));
  const link = await linkFor(daan);
  const [confirm] = Object.values((await openPage(world, link)).buttons);
  await befall(world, { admin, sanne, zoe: daan });
  const { status } = await sanne.api.results.get({ id });
  for (const page of [await openPage(world, link), await submit(world, link, confirm)]) {
    expect(page).toMatchObject({ status: 404, text: expect.stringContaining('no longer works') });
    expect(page.text).not.toMatch(/Sanne|Daan/);
  }
  expect(await sanne.api.results.get({ id })).toMatchObject({ status });
});

test('a link expires with its subject, and serves no other purpose', async () => {
  const { sanne, daan } = await pair();
  await challenge(sanne, daan, [inDays(2)]);
  const mail = await mailTo(daan);
  const [[link], [unsubscribe]] = [linksIn(mail, 'answer'), linksIn(mail, 'unsubscribe')];
  for (const path of [
    link.replace('answer', 'unsubscribe'),
    unsubscribe.replace('unsubscribe', 'answer'),
    `${link}x`,
  ])
    expect((await submit(world, path, 'decline')).status).toBe(404);
  expect((await openPage(world, link)).status).toBe(200);
  world.clock.advance(3 * DAY);
  expect((await openPage(world, link)).status).toBe(404);
});
