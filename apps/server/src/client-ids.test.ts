import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { arrangeMatch } from './features/challenges/testing';
import { addCourt } from './features/courts/testing';
import { playedMatch, score } from './features/results/testing';
import { evening } from './testing/full-life';
import { setUpWorld } from './testing/world';

const world = setUpWorld();
const block = (weekday) => [{ weekday, from: '19:00', to: '21:00' }];

/** For each write that takes a client id: a request, and a change to it. */
const writes = {
  'availability.changeWeek': () => [
    { sport: 'tennis', added: block(1), removed: [] },
    { added: block(2) },
  ],
  'challenges.send': ({ other }) => [
    {
      ...{ sport: 'tennis', format: 'singles', opponentId: other.id, note: '' },
      moments: [{ start: evening(5), minutes: 60 }],
    },
    { note: 'Bring balls' },
  ],
  'chat.send': async ({ me, other }) => {
    const match = await me.api.matches.get({ id: await arrangeMatch(me, other, evening(5)) });
    return [{ threadId: match.threadId, body: 'At seven' }, { body: 'At eight' }];
  },
  'courts.book': async ({ club }) => [
    {
      ...{ date: '2027-01-05', from: '19:00', to: '20:00', weeks: 1, note: '' },
      courtIds: [await addCourt(club, 'Court 1')],
    },
    { to: '21:00' },
  ],
  'duos.invite': ({ other }) => [{ sport: 'padel', memberId: other.id }, { sport: 'tennis' }],
  'games.create': () => [
    {
      ...{ sport: 'padel', format: 'doubles', start: evening(5), minutes: 90 },
      ...{ lowestLevel: 1, highestLevel: 5, note: '', inviteeIds: [] },
    },
    { start: evening(6) },
  ],
  'games.repeat': async ({ me, other }) => [
    { matchId: await playedMatch(me, other) },
    { matchId: await playedMatch(me, other) },
  ],
  'results.report': async ({ me, other }) => [
    { id: await playedMatch(me, other), reportId: randomUUID(), score: score('6-4 6-4') },
    { score: score('6-0 6-0') },
  ],
  'safety.report': ({ other }) => [
    { memberId: other.id, kind: 'member', reason: 'spam', note: '' },
    { reason: 'other' },
  ],
};

test.each(Object.keys(writes))(
  '%s answers a repeat the same, and refuses its id with other content',
  async (name) => {
    const club = await world.club();
    const [me, other] = [await club.member({ admin: true }), await club.member()];
    const [request, change] = await writes[name]({ club, me, other });
    const [group, route] = name.split('.');
    const send = me.api[group][route];
    const input = { id: randomUUID(), ...request };

    const [first, second] = await Promise.all([send(input), send(input)]);
    expect(second).toEqual(first);
    await expect(send({ ...input, ...change })).rejects.toMatchObject({ code: 'id_already_used' });
    expect(await send(Object.fromEntries(Object.entries(input).reverse()))).toEqual(first);
  },
);

test('the id of a refused request can be used for the corrected one', async () => {
  const { api } = await (await world.club()).member();
  const game = { id: randomUUID(), ...writes['games.create']()[0] };
  await expect(api.games.create({ ...game, start: evening(1) })).rejects.toThrow();
  await api.games.create(game);
  expect(await api.games.get({ id: game.id })).toMatchObject({ start: evening(5) });
});
