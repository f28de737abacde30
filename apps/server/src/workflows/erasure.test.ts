import { randomUUID } from 'node:crypto';
import { MINUTE } from '@clubmatch/domain/dates';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import {
  PASSWORD,
  registerAs,
  registerInvited,
  signInAs,
  tablesHolding,
} from '../features/accounts/testing';
import { challenge } from '../features/challenges/testing';
import { say, threadBetween } from '../features/chat/testing';
import { setAffiliated } from '../features/clubs/affiliation';
import { makeJunior } from '../features/members/reach-testing';
import { reportOf } from '../features/safety/testing';
import { inSystem } from '../platform/database/scopes';
import { openMailbox } from '../platform/mail/testing';
import { startExpoStandIn } from '../platform/push/testing';
import { evening, fullLife } from '../testing/full-life';
import { givePassword } from '../testing/passwords';
import { refused } from '../testing/refused';
import { setUpWorld } from '../testing/world';
import { BELONGINGS } from './belongings';
import { deleteAccountOf, letPass } from './testing';

const [expo, mailbox] = await Promise.all([startExpoStandIn(), openMailbox()]);
afterAll(() => Promise.all([expo.stop(), mailbox.close()]));
const world = setUpWorld(() => ({
  env: { PUSH: 'send', EXPO_PUSH_URL: expo.url, SMTP_URL: mailbox.url },
}));

const holding = (text) => tablesHolding(world.services, text);

async function givePhone({ id, api }) {
  const token = `ExponentPushToken[${id.replaceAll('-', '')}]`;
  await api.notifications.registerDevice({ device: { via: 'expo', token } });
  return token;
}

const throttleKeys = () =>
  inSystem(world.services, ({ db }) =>
    db.selectFrom('throttle').select('key').orderBy('key').execute(),
  );

test('after deletion no table holds the address, name, photo, device or words', async () => {
  const { club, zoe, admin, other, mark, ids } = await fullLife(world);
  const [device] = [await givePhone(zoe), await givePhone(other)];
  const { email, federationNo } = zoe;
  const { jpeg } = await zoe.api.members.photo({ id: ids.photo });
  const photo = Buffer.from(jpeg, 'base64').toString('hex');
  await admin.api.members.setAdmin({ federationNo, isAdmin: true });
  await admin.api.results.void({ id: ids.played });
  await world.stranger.clubs.registerInterest({
    id: randomUUID(),
    clubName: 'A',
    city: 'B',
    email,
  });

  // Some pushes await their receipts, and others, like a mail, are still in the queue.
  await challenge(other, zoe, [evening(10)]);
  await letPass(world, MINUTE);
  await zoe.api.duos.invite({ id: randomUUID(), sport: 'tennis', memberId: other.id });
  await say(zoe, ids.thread, `Bye ${mark}`);
  await givePassword(world.services, zoe, PASSWORD);
  await signInAs(world, email);
  await world.stranger.accounts.requestReset({ email: other.email, language: 'en' });
  const keysOfOthers = await throttleKeys();
  await refused(signInAs(world, email, 'a wrong password'), 'wrong_credentials');
  await world.stranger.accounts.requestReset({ email, language: 'en' });
  expect(await holding(email)).toContain('job');
  expect(await holding(device)).toEqual(['push_device']);
  expect(await holding(mark)).toEqual(expect.arrayContaining(['admin_action', 'rating', 'result']));
  expect(await holding(photo)).toEqual(['photo']);

  await world.stranger.accounts.delete({ email, password: PASSWORD });
  for (const trace of [email, photo, device, zoe.accountId])
    expect(await holding(trace)).toEqual([]);
  expect(await holding(mark)).toEqual(['list_entry']);
  expect(await throttleKeys()).toEqual(keysOfOthers);

  const thread = await other.api.chat.thread({ id: ids.thread });
  expect(thread).toMatchObject({ others: [{ name: null, photoId: null }], last: { body: null } });
  const before = expo.batches.length;
  await letPass(world, MINUTE);
  expect(JSON.stringify(expo.batches.slice(before))).not.toContain(mark);
  expect(mailbox.take().map(({ to }) => to)).toEqual([other.email]);
  await refused(signInAs(world, email), 'wrong_credentials');

  const { api } = await registerInvited(world, club, federationNo, { email });
  expect(await api.members.me()).toMatchObject({ sports: [], isAdmin: false });
  expect((await api.chat.conversations({})).items).toEqual([]);
});

test('every table that names a member is in the download, and erased or kept on purpose', async () => {
  const { rows } = await inSystem(world.services, ({ db }) =>
    sql`select distinct conrelid::regclass::text as name from pg_constraint
        where confrelid = 'member'::regclass order by 1`.execute(db),
  );
  const listed = BELONGINGS.map(({ table }) => table);
  // A match is listed through its players, and a session belongs to the account.
  expect(rows.map(({ name }) => name).filter((name) => !listed.includes(name))).toEqual([
    'match',
    'session',
  ]);
});

test('a wrong password deletes nothing', async () => {
  const sanne = await (await world.club()).member();
  await givePassword(world.services, sanne, PASSWORD);
  await refused(
    world.stranger.accounts.delete({ email: sanne.email, password: 'wrong' }),
    'wrong_credentials',
  );
  expect(await sanne.api.members.me()).toMatchObject({ name: sanne.name });
});

test('the pushes of others stay, also when the name that goes is a single letter', async () => {
  const club = await world.club();
  const [leaver, sanne, daan] = [
    await club.member({ name: 'e' }),
    await club.member(),
    await club.member(),
  ];
  const phone = await givePhone(daan);
  await challenge(sanne, daan, [evening(6)]);
  await deleteAccountOf(world, leaver);
  await world.jobs.runDue();
  expect(expo.batches.flat().filter(({ to }) => to === phone)).toMatchObject([
    { title: 'New challenge' },
  ]);
});

test('a message that was under way during the deletion is erased minutes later', async () => {
  const club = await world.club();
  const sanne = await club.member();
  const threadId = await threadBetween(club, sanne, await club.member());
  await deleteAccountOf(world, sanne);
  const message = { threadId, seq: 1, id: randomUUID(), senderId: sanne.id, body: 'Last words' };
  await club.act(({ db, now }) =>
    db
      .insertInto('message')
      .values({ ...message, sentAt: now })
      .execute(),
  );
  await letPass(world, 5 * MINUTE);
  expect(await holding(message.body)).toEqual([]);
});

test('registering again escapes no block, open report or suspension', async () => {
  const club = await world.club();
  const [admin, sanne, pest] = [
    await club.member({ admin: true }),
    await club.member(),
    await club.member(),
  ];
  const { federationNo } = pest;
  const { id: subjectId } = await say(
    pest,
    await threadBetween(club, sanne, pest),
    'Something rude',
  );
  await sanne.api.safety.report(reportOf(pest, { kind: 'message', subjectId }));
  await sanne.api.safety.block({ id: pest.id });
  await deleteAccountOf(world, pest);
  expect(await holding('Something rude')).toEqual(['report']);

  const email = 'a-new-address@example.org';
  const again = await registerInvited(world, club, federationNo, { email });
  await again.api.members.saveProfile({
    name: 'Somebody new',
    sports: [{ sport: 'tennis', selfLevel: 3 }],
  });
  await refused(challenge(again, sanne, [evening(6)]), 'opponent_unavailable');
  await challenge(again, admin, [evening(6)]);
  expect((await sanne.api.safety.blocks()).items).toMatchObject([{ name: null }]);

  const [report] = (await admin.api.safety.reports({})).items;
  expect(report).toMatchObject({ quote: 'Something rude', entry: { federationNo } });
  await admin.api.safety.settleReport({ id: report.id, remove: true, suspend: true });
  await refused(again.api.members.me(), 'membership_inactive');
  expect(await holding('Something rude')).toEqual([]);

  await world.stranger.accounts.delete({ email, password: PASSWORD });
  await refused(registerAs(world, federationNo), 'number_not_found');
  await admin.api.safety.setSuspended({ federationNo, suspended: false });
  await registerAs(world, federationNo);
});

test('the last admin first names a successor, unless there can be none', async () => {
  const clubWith = async (others) => {
    const club = await world.club();
    return {
      club,
      admin: await club.member({ admin: true }),
      sanne: others && (await club.member()),
    };
  };
  const { club, admin, sanne } = await clubWith(true);
  await expect(deleteAccountOf(world, admin)).rejects.toMatchObject({
    code: 'successor_needed',
    data: { values: { club: club.name } },
  });
  await admin.api.members.setAdmin({ federationNo: sanne.federationNo, isAdmin: true });
  await deleteAccountOf(world, admin);

  await deleteAccountOf(world, (await clubWith(false)).admin);
  const shut = await clubWith(true);
  await shut.club.act((scope) => setAffiliated(scope, false));
  await deleteAccountOf(world, shut.admin);
});

test('the download holds all that is the member’s own, and no secret or word of another', async () => {
  const { club, zoe, mark } = await fullLife(world);
  const junior = await club.member({ name: 'A hidden junior' });
  await makeJunior(club, junior, null);
  await zoe.api.safety.report(reportOf(junior));
  await zoe.api.safety.block({ id: junior.id });
  const { json } = await zoe.api.accounts.download();

  expect(JSON.parse(json)).toMatchObject({
    account: { email: zoe.email },
    clubs: [
      {
        club: club.name,
        member: { displayName: zoe.name },
        photo: expect.stringMatching(/^data:image/),
      },
    ],
  });
  for (const own of ['Reason', 'Note', 'Game', 'Post', 'Message'])
    expect(json).toContain(`${own} ${mark}`);
  for (const other of ['Shall we try?', junior.name, junior.federationNo, '_hash"', 'Hash"'])
    expect(json).not.toContain(other);
});

test('the download gives people by name and hours by the clock, and masks whoever is blocked', async () => {
  const { zoe, partner, rival } = await fullLife(world);
  const download = async () =>
    JSON.parse((await zoe.api.accounts.download()).json).clubs[0].records;
  const records = await download();

  expect(records.availability_week[0].hours).toContain('Monday 18:00-22:00');
  expect(records.availability_exception).toMatchObject([{ from_time: '07:00', to_time: '23:00' }]);
  expect(records.result).toMatchObject([{ disputed_by: zoe.name }]);
  expect(records.partner_post).toMatchObject([{ weekdays: ['Tuesday'] }]);
  expect(records.head_to_head).toMatchObject([{ member: zoe.name, opponent: rival.name }]);
  expect(records.match_player.find(({ starts_at }) => starts_at === evening(7)).match).toBe(
    `tennis: ${zoe.name} against ${rival.name}`,
  );
  for (const { id } of [partner, rival]) expect(JSON.stringify(records)).not.toContain(id);

  await rival.api.safety.block({ id: zoe.id });
  expect((await download()).head_to_head).toMatchObject([{ opponent: 'Clubmate' }]);
});
