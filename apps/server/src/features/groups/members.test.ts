import { expect, test } from 'vitest';
import { setUpWorld } from '../../testing/world';
import { say } from '../chat/testing';
import { makeJunior } from '../members/reach-testing';
import { having, ids, tuesdayGroup } from './scene-testing';
import { TUESDAYS } from './testing';

const world = setUpWorld();

const NOT_FOUND = { code: 'not_found' };

test('a clubmate joins by the link, which stops working for somebody who was taken out', async () => {
  const { id, organiser, clubmate, first } = await tuesdayGroup(world, 2);
  const key = new URL((await organiser.api.groups.get({ id })).link).searchParams.get('key');
  await expect(clubmate.api.groups.get({ id })).rejects.toMatchObject(NOT_FOUND);
  await expect(clubmate.api.groups.date(first)).rejects.toMatchObject(NOT_FOUND);
  await expect(clubmate.api.games.get(first)).rejects.toMatchObject(NOT_FOUND);
  expect(await clubmate.api.groups.get({ id, key })).toMatchObject({
    actions: ['join'],
    dates: [],
    threadId: null,
    link: null,
  });
  await clubmate.api.groups.join({ id, key, inByDefault: true });
  expect(await clubmate.api.groups.date(first)).toMatchObject({ mine: 'in' });

  await organiser.api.groups.remove({ id, memberId: clubmate.id });
  expect(having(await organiser.api.groups.date(first), 'in')).toHaveLength(2);
  await expect(clubmate.api.groups.join({ id, key, inByDefault: true })).rejects.toMatchObject(
    NOT_FOUND,
  );
});

test('a group that looks for a regular shows to those who fit, and a newcomer starts level', async () => {
  const { club, id, organiser, clubmate, titlesOf } = await tuesdayGroup(world, 5);
  const [busy, strong] = [await club.member(), await club.member({ sports: { padel: 5 } })];
  await strong.api.availability.saveWeek({
    sport: 'padel',
    blocks: [{ weekday: 1, from: '18:00', to: '23:00' }],
  });
  const seen = async ({ api }) =>
    ids((await api.groups.seeking({ sport: 'padel', format: 'doubles' })).items);
  expect(await seen(clubmate)).toEqual([]);
  await organiser.api.groups.change({ ...TUESDAYS, id, seeksRegular: true });
  expect(await Promise.all([clubmate, busy, strong, organiser].map(seen))).toEqual([
    [id],
    [],
    [],
    [],
  ]);

  for (const deadline of ['01-10', '01-17', '01-24', '01-31', '02-07']) {
    world.clock.set(`2027-${deadline}T19:30:00+01:00`);
    await world.jobs.runDue();
  }
  world.clock.set('2027-02-10T09:00:00+01:00');
  await clubmate.api.groups.join({ id, inByDefault: true });
  expect(await titlesOf(organiser)).toContain('Somebody wants to join');
  expect(await clubmate.api.groups.get({ id })).toMatchObject({
    mine: { state: 'asking' },
    dates: [],
  });
  await organiser.api.groups.setMember({
    id,
    memberId: clubmate.id,
    role: 'regular',
    organiser: false,
  });
  const { members } = await clubmate.api.groups.get({ id });
  expect(members.map(({ sitOuts }) => sitOuts)).toEqual([1, 1, 1, 1, 1, 1]);
  expect(members.at(-1)).toMatchObject({ id: clubmate.id, headStart: 1, played: 0 });
});

test('a block keeps two off one court and hides their messages, and changes nothing else', async () => {
  const { id, regulars, first, date, dates, passTo, pushesTo } = await tuesdayGroup(world, 5);
  const [, second] = await dates();
  await passTo('10T19:30');
  const playing = having(await date(), 'playing');
  const [blocker, blocked, third] = regulars.filter((regular) => playing.includes(regular.id));
  const before = await blocked.api.groups.get({ id });
  await blocker.api.safety.block({ id: blocked.id });
  expect((await blocked.api.groups.get({ id })).members).toEqual(before.members);
  expect(having(await blocked.api.groups.date(first), 'playing')).toEqual(
    ids(regulars.filter((regular) => regular !== blocker)),
  );

  const thread = { id: before.threadId };
  await pushesTo(blocked);
  await say(third, thread.id, 'Hello all');
  await say(blocker, thread.id, 'Hello nearly all');
  world.clock.advance(60_000);
  expect((await pushesTo(blocked)).map(({ body }) => body)).toEqual(['Hello all']);
  expect((await blocked.api.chat.messages(thread)).items).toMatchObject([
    { body: 'Hello all' },
    { body: null, hidden: true },
  ]);
  expect(await blocked.api.chat.thread(thread)).toMatchObject({
    about: { title: 'Tuesday padel' },
    unread: 1,
    last: { body: 'Hello all' },
  });
  expect((await third.api.chat.messages(thread)).items[1]).toMatchObject({
    body: 'Hello nearly all',
  });

  await passTo('17T19:30');
  const next = having(await date(second), 'playing');
  expect(next).toHaveLength(4);
  expect(next.filter((player) => [blocker.id, blocked.id].includes(player))).toHaveLength(1);
});

test('a junior who may not meet adults cannot be invited', async () => {
  const { club, id, organiser, clubmate } = await tuesdayGroup(world, 2);
  await makeJunior(club, clubmate, 'juniors');
  await expect(
    organiser.api.groups.invite({ id, memberIds: [clubmate.id], role: 'reserve' }),
  ).rejects.toMatchObject({ code: 'cannot_join_group' });
});

test('the group goes on when its organiser leaves the club, and ends with its last member', async () => {
  const { club, id, regulars, organiser, first, passTo } = await tuesdayGroup(world, 5);
  const admin = await club.member({ admin: true });
  const [, next, ...rest] = regulars;
  await expect(
    organiser.api.groups.setMember({
      id,
      memberId: organiser.id,
      role: 'regular',
      organiser: false,
    }),
  ).rejects.toMatchObject({ code: 'last_organiser' });
  await passTo('10T19:30');
  await admin.api.members.setActive({ federationNo: organiser.federationNo, active: false });
  expect((await next.api.groups.get({ id })).actions).toContain('organise');
  expect(having(await next.api.groups.date(first), 'playing')).toEqual(ids([next, ...rest]));

  for (const member of rest) await member.api.groups.remove({ id, memberId: member.id });
  await admin.api.members.release({ id: next.id });
  const { state } = await club.act(({ db }) =>
    db.selectFrom('series').select('state').executeTakeFirstOrThrow(),
  );
  expect(state).toBe('ended');
});
