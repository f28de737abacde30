import { HOUR } from '@clubmatch/domain/dates';
import { expect, test } from 'vitest';
import { refused } from '../../testing/refused';
import { setUpWorld } from '../../testing/world';
import { addBooking, addCourt, markBookingsUpToDate } from '../courts/testing';
import { givePhones } from '../notifications/testing';
import { arrangeMatch, challenge } from './testing';

const world = setUpWorld();
const tuesday = (time: string) => `2027-01-05T${time}:00+01:00`;

async function clubWith(memberCount: number, ...courtNames: string[]) {
  const club = await world.club();
  const members = await Promise.all(Array.from({ length: memberCount }, () => club.member()));
  const courts = [];
  for (const name of courtNames) courts.push(await addCourt(club, name));
  await markBookingsUpToDate(club);
  return { club, members, courts };
}

test('accepting makes one match for both, however often the pick is sent', async () => {
  const {
    members: [sanne, daan, other],
  } = await clubWith(3, 'Baan 1');
  const pushesTo = await givePhones(world, sanne, daan);
  const id = await challenge(sanne, daan, [tuesday('19:00'), tuesday('10:15')]);
  expect(await pushesTo(daan)).toMatchObject([{ title: 'New challenge' }]);
  await refused(sanne.api.challenges.accept({ id, start: tuesday('19:00') }), 'not_found');
  await refused(other.api.challenges.get({ id }), 'not_found');

  const { matchId } = await daan.api.challenges.accept({ id, start: tuesday('19:00') });
  expect(await daan.api.challenges.accept({ id, start: tuesday('19:00') })).toEqual({ matchId });
  await refused(daan.api.challenges.accept({ id, start: tuesday('10:15') }), 'challenge_closed');
  await refused(other.api.matches.cancel({ id: matchId }), 'not_found');
  expect(await pushesTo(sanne)).toMatchObject([{ path: `/match/${matchId}` }]);
  for (const { api } of [sanne, daan]) {
    expect(await api.agenda.get()).toMatchObject({
      challenges: [],
      matches: [{ id: matchId, start: tuesday('19:00'), court: { state: 'held' } }],
    });
  }
});

test('a challenge needs distinct moments two hours away, a free pair and room among five', async () => {
  const {
    members: [sanne, daan, ...others],
  } = await clubWith(7);
  await refused(challenge(sanne, daan, ['2027-01-04T10:45:00+01:00']), 'moment_too_soon');
  await refused(
    challenge(sanne, daan, [tuesday('19:00'), '2027-01-05T18:00:00Z']),
    'moments_invalid',
  );
  await refused(challenge(sanne, daan, [tuesday('19:10')]), 'moments_invalid');
  await refused(challenge(sanne, sanne, [tuesday('19:00')]), 'opponent_unavailable');
  for (const other of others) await challenge(sanne, other, ['2027-01-04T11:00:00+01:00']);
  await refused(challenge(others[0], sanne, [tuesday('19:00')]), 'already_challenged');
  await refused(challenge(sanne, daan, [tuesday('19:00')]), 'too_many_challenges');
});

test('a moment that has started cannot be picked, and the last one ends the challenge', async () => {
  const {
    members: [sanne, daan],
  } = await clubWith(2);
  const id = await challenge(sanne, daan, [tuesday('10:00'), tuesday('11:00')]);
  world.clock.set(tuesday('10:00'));
  await refused(daan.api.challenges.accept({ id, start: tuesday('10:00') }), 'moment_passed');
  world.clock.advance(HOUR);
  expect(await daan.api.challenges.get({ id })).toMatchObject({ status: 'expired' });
  expect((await sanne.api.agenda.get()).challenges).toEqual([]);
});

test('of a simultaneous accept, decline and withdrawal exactly one wins', async () => {
  const {
    members: [sanne, daan],
  } = await clubWith(2);
  const id = await challenge(sanne, daan, [tuesday('19:00')]);
  const outcomes = await Promise.allSettled([
    daan.api.challenges.accept({ id, start: tuesday('19:00') }),
    daan.api.challenges.decline({ id }),
    sanne.api.challenges.withdraw({ id }),
  ]);
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('50 simultaneous accepts of clashing moments leave nobody in two matches and no court held twice', async () => {
  const { club, members } = await clubWith(20, 'Baan 1', 'Baan 2', 'Baan 3');
  const picks = [];
  for (let index = 0; index < 50; index++) {
    const [from, to] = [members[index % 10], members[10 + ((index + Math.floor(index / 10)) % 10)]];
    const start = tuesday(['19:00', '19:15', '20:00'][index % 3]);
    picks.push({ to, start, id: await challenge(from, to, [start]) });
  }
  const outcomes = await Promise.allSettled(
    picks.map(({ to, ...pick }) => to.api.challenges.accept(pick)),
  );
  expect(new Set(outcomes.map((outcome) => outcome.reason?.code))).toEqual(
    new Set([undefined, 'player_busy']),
  );

  const players = await club.act(({ db }) =>
    db.selectFrom('matchPlayer').select('memberId').execute(),
  );
  expect(new Set(players.map(({ memberId }) => memberId)).size).toBe(players.length);
  const held = await club.act(({ db }) =>
    db.selectFrom('courtHold').select('courtId').where('courtId', 'is not', null).execute(),
  );
  expect([held.length, new Set(held.map(({ courtId }) => courtId)).size]).toEqual([3, 3]);
});

test('a hold moves for a booking of the club, and the players hear when no court is left', async () => {
  const {
    club,
    members: [sanne, daan],
    courts,
  } = await clubWith(2, 'Baan 1', 'Baan 2');
  const id = await arrangeMatch(sanne, daan, tuesday('19:00'));
  const pushesTo = await givePhones(world, daan);
  await pushesTo(daan);
  const court = async () => (await sanne.api.matches.get({ id })).court;

  await addBooking(club, courts[0], tuesday('20:15'), tuesday('21:00'));
  expect(await court()).toMatchObject({ state: 'held', name: 'Baan 2' });
  await addBooking(club, courts[1], tuesday('18:00'), tuesday('20:30'));
  expect(await court()).toMatchObject({ state: 'none', maybeOurs: null });
  expect(await pushesTo(daan)).toMatchObject([{ title: 'No court any more' }]);
  await daan.api.matches.recordCourt({ id, courtId: courts[1] });
  expect(await court()).toMatchObject({ state: 'booked', name: 'Baan 2' });
});

test('a booked court displaces a hold, cancelling frees it, and removing it loses no match', async () => {
  const {
    club,
    members: [a, b, c, d],
    courts: [courtId],
  } = await clubWith(4, 'Baan 1');
  const [first, second] = [
    await arrangeMatch(a, b, tuesday('19:00')),
    await arrangeMatch(c, d, tuesday('19:30')),
  ];
  const state = async () => (await a.api.matches.get({ id: first })).court.state;
  await c.api.matches.recordCourt({ id: second, courtId });
  expect(await state()).toBe('none');
  await refused(a.api.matches.recordCourt({ id: first, courtId }), 'court_booked_by_others');
  await d.api.matches.cancel({ id: second });
  expect(await state()).toBe('held');
  await (await club.member({ admin: true })).api.courts.remove({ id: courtId });
  expect(await state()).toBe('unknown');
});

test('within two hours a match is not cancelled but called off', async () => {
  const {
    members: [sanne, daan],
  } = await clubWith(2);
  const id = await arrangeMatch(sanne, daan, tuesday('19:00'));
  world.clock.set(tuesday('17:01'));
  await refused(sanne.api.matches.cancel({ id }), 'too_late_to_cancel');
  await sanne.api.matches.callOff({ id });
  expect(await daan.api.matches.get({ id })).toMatchObject({ status: 'not_played' });
});

test('deactivating a member ends their challenges and matches, and they cannot be challenged', async () => {
  const {
    club,
    members: [sanne, daan],
  } = await clubWith(2);
  await arrangeMatch(sanne, daan, tuesday('19:00'));
  await challenge(daan, sanne, [tuesday('10:00')]);
  await (
    await club.member({ admin: true })
  ).api.members.setActive({ federationNo: daan.federationNo, active: false });
  expect(await sanne.api.agenda.get()).toMatchObject({ challenges: [], matches: [] });
  await refused(challenge(sanne, daan, [tuesday('12:00')]), 'opponent_unavailable');
});

test('a repeated send is one challenge, and one that says something else is not called sent', async () => {
  const {
    members: [sanne, daan],
  } = await clubWith(2);
  const id = await challenge(sanne, daan, [tuesday('19:00')]);
  const again = (time) =>
    sanne.api.challenges.send({
      id,
      sport: 'tennis',
      format: 'singles',
      opponentId: daan.id,
      moments: [{ start: tuesday(time), minutes: 90 }],
      note: '',
    });
  await again('19:00');
  await refused(again('20:00'), 'id_already_used');
  expect((await daan.api.agenda.get()).challenges).toHaveLength(1);
});

test('other times stand beside the first ones, and only the other side can pick them', async () => {
  const {
    members: [sanne, daan],
  } = await clubWith(2);
  const id = await challenge(sanne, daan, [tuesday('10:00')]);
  const [first, other] = [{ start: tuesday('10:00') }, { start: tuesday('20:00'), minutes: 60 }];
  await daan.api.challenges.counter({ id, moments: [other] });
  expect(await sanne.api.challenges.get({ id })).toMatchObject({
    ownMoments: [first],
    theirMoments: [other],
  });
  await refused(daan.api.challenges.accept({ id, start: other.start }), 'not_found');

  world.clock.set(tuesday('12:00'));
  const { matchId } = await sanne.api.challenges.accept({ id, start: other.start });
  expect(await daan.api.matches.get({ id: matchId })).toMatchObject(other);
});

test('the challenger can answer other times with other times, up to eight weeks ahead', async () => {
  const {
    members: [sanne, daan],
  } = await clubWith(2);
  const id = await challenge(sanne, daan, [tuesday('10:00')]);
  const offer = ({ api }, start) =>
    api.challenges.counter({ id, moments: [{ start, minutes: 60 }] });
  const seenBy = ({ api }) => api.challenges.get({ id });
  await offer(daan, tuesday('20:00'));
  expect(await seenBy(sanne)).toMatchObject({
    ourTurn: true,
    actions: ['accept', 'counter', 'withdraw'],
  });

  await refused(offer(sanne, '2027-03-02T19:00:00+01:00'), 'moments_invalid');
  const start = '2027-03-01T22:00:00+01:00';
  await offer(sanne, start);
  expect(await seenBy(sanne)).toMatchObject({ ourTurn: false, ownMoments: [{ start }] });
  expect(await seenBy(daan)).toMatchObject({
    ourTurn: true,
    theirMoments: [{ start }],
    expiresAt: start,
  });
  await daan.api.challenges.accept({ id, start });
});

test('a challenge offers no moment at which either player has a match', async () => {
  const {
    members: [sanne, daan, other],
  } = await clubWith(3);
  const id = await challenge(sanne, daan, [tuesday('10:00'), tuesday('19:00')]);
  const hers = await arrangeMatch(sanne, other, tuesday('11:00'));
  expect((await daan.api.challenges.get({ id })).theirMoments).toMatchObject([
    { start: tuesday('19:00') },
  ]);
  await refused(challenge(other, daan, [tuesday('10:00')]), 'player_busy');

  await arrangeMatch(other, daan, tuesday('18:00'));
  expect(await daan.api.challenges.get({ id })).toMatchObject({
    status: 'pending',
    theirMoments: [],
    actions: ['counter', 'decline'],
  });
  await sanne.api.matches.cancel({ id: hers });
  await daan.api.challenges.accept({ id, start: tuesday('10:00') });
});

test('a match moves, with its hold, only when the other side agrees and everybody is free', async () => {
  const {
    club,
    members: [sanne, daan, other],
    courts: [courtId],
  } = await clubWith(3, 'Baan 1');
  await addBooking(club, courtId, tuesday('19:00'), tuesday('20:00'));
  const id = await arrangeMatch(sanne, daan, tuesday('19:00'));
  await arrangeMatch(daan, other, tuesday('10:00'));
  const agree = ({ api }, time) =>
    api.matches.answerMove({ id, start: tuesday(time), agree: true });

  await sanne.api.matches.proposeMove({ id, start: tuesday('10:30') });
  await refused(agree(sanne, '10:30'), 'not_found');
  await refused(agree(daan, '10:30'), 'player_busy');
  await sanne.api.matches.proposeMove({ id, start: tuesday('15:00') });
  await refused(agree(daan, '10:30'), 'proposal_gone');
  expect(await daan.api.matches.get({ id })).toMatchObject({
    start: tuesday('19:00'),
    proposal: { ours: false },
  });
  await agree(daan, '15:00');
  expect(await sanne.api.matches.get({ id })).toMatchObject({
    start: tuesday('15:00'),
    proposal: null,
    court: { state: 'held' },
  });
});
