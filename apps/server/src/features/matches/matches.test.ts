import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { refused } from '../../testing/refused';
import { setUpWorld } from '../../testing/world';
import { arrangeMatch } from '../challenges/testing';
import { formDuo } from '../duos/testing';
import { THURSDAY, ids, matchOfFour, padelClub } from '../games/scene-testing';

const world = setUpWorld();
const FRIDAY = '2027-01-08T19:00:00+01:00';

test('a suggested move ends with the teams that it was put to', async () => {
  const { members, whoHears } = await padelClub(world, [3, 3, 3, 3]);
  const [a, b, c, d] = members;
  const { id } = await matchOfFour(a, b, c, d);
  await a.api.matches.proposeMove({ id, start: FRIDAY });
  await b.api.matches.choosePartner({ id, partnerId: c.id });

  await refused(b.api.matches.answerMove({ id, start: FRIDAY, agree: true }), 'proposal_gone');
  expect(await a.api.matches.get({ id })).toMatchObject({ start: THURSDAY, proposal: null });
  expect(await whoHears('Match not moved')).toEqual(ids([a, c, d]));
  expect(await whoHears('Teams changed')).toEqual(ids([a, c, d]));
});

test('named teams hold however uneven, also the same time next week', async () => {
  const { members } = await padelClub(world, [4, 4, 2, 2]);
  const [a, b, c, d] = members;
  const { id } = await matchOfFour(a, b, c, d);
  world.clock.set('2027-01-07T21:00:00+01:00');
  const again = { id: randomUUID(), matchId: id };
  for (let tries = 0; tries < 2; tries++)
    expect(await c.api.games.repeat(again)).toEqual({ made: 'game' });
  expect((await a.api.matches.get({ id })).actions).not.toContain('repeat');

  for (const { api } of [a, d]) await api.games.join({ id: again.id });
  const { matchId } = await b.api.games.join({ id: again.id });
  for (const each of [id, matchId]) {
    const { sides, mySide } = await a.api.matches.get({ id: each });
    expect(ids(sides[mySide])).toEqual(ids([a, b]));
  }
});

test('dissolving a duo calls off a match that it reached through an open game', async () => {
  const { members } = await padelClub(world, [3, 3, 3, 3]);
  const [a, b, c, d] = members;
  const { id } = await matchOfFour(a, b, c, d);
  await a.api.duos.dissolve({ id: await formDuo(a, b, 'padel') });
  expect(await c.api.matches.get({ id })).toMatchObject({ status: 'cancelled' });
});

test('the actions follow the clock, as an earlier reply said that they would', async () => {
  const { members } = await padelClub(world, [3, 3, 3, 3]);
  const { id } = await matchOfFour(...members);
  const read = () => members[0].api.matches.get({ id });
  const { actions, laterActions } = await read();
  expect([actions, ...laterActions.map((later) => later.actions)].map(String)).toEqual([
    'cancel,dropOut,proposeMove,choosePartner,recordCourt',
    'callOff,dropOut,proposeMove,choosePartner,recordCourt',
    'callOff,proposeMove,choosePartner,recordCourt',
    'callOff,proposeMove,choosePartner,recordCourt,report',
    'callOff,proposeMove,choosePartner,report',
  ]);
  for (const later of laterActions) {
    world.clock.set(later.from);
    expect((await read()).actions.filter((action) => action !== 'repeat')).toEqual(later.actions);
  }
});

test('a match that was called off can be offered for a new time, once', async () => {
  const { members } = await padelClub(world, [3, 3]);
  const [a, b] = members;
  const id = await arrangeMatch(a, b, THURSDAY);
  const offer = () => b.api.games.repeat({ id: randomUUID(), matchId: id, start: FRIDAY });
  await refused(offer(), 'match_closed');
  await a.api.matches.cancel({ id });
  expect((await b.api.agenda.get()).calledOff).toMatchObject([
    { actions: ['repeat', 'offerNewTime'] },
  ]);

  expect(await offer()).toEqual({ made: 'challenge' });
  expect((await a.api.agenda.get()).challenges).toMatchObject([
    { theirMoments: [{ start: FRIDAY }] },
  ]);
  expect((await b.api.matches.get({ id })).actions).toEqual([]);
  await refused(offer(), 'already_challenged');
});
