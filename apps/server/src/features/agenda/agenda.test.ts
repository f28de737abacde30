import { expect, test } from 'vitest';
import { setUpWorld } from '../../testing/world';
import { arrangeMatch } from '../challenges/testing';

const world = setUpWorld();
const START = '2027-01-07T19:00:00+01:00';

async function twoWithMatch() {
  const club = await world.club();
  const [sanne, daan] = [await club.member(), await club.member()];
  await arrangeMatch(sanne, daan, START);
  const [{ id }] = (await sanne.api.agenda.get()).matches;
  return { sanne, daan, id };
}

test('a cancelled match stays in the other side’s Agenda until its start', async () => {
  const { sanne, daan, id } = await twoWithMatch();
  await daan.api.matches.cancel({ id });
  expect(await sanne.api.agenda.get()).toMatchObject({ matches: [], calledOff: [{ id }] });
  expect(await daan.api.agenda.get()).toMatchObject({ matches: [], calledOff: [] });
  world.clock.set(START);
  expect((await sanne.api.agenda.get()).calledOff).toEqual([]);
});

test('a match that one side calls not played stays in reach of the other, who may have a score', async () => {
  const { sanne, daan, id } = await twoWithMatch();
  world.clock.set('2027-01-08T09:00:00+01:00');
  await daan.api.matches.callOff({ id });
  expect((await sanne.api.agenda.get()).calledOff).toMatchObject([{ id, status: 'not_played' }]);
});

test('a past match cannot be moved back into the Agenda after a block', async () => {
  const { sanne, daan, id } = await twoWithMatch();
  world.clock.set('2027-01-08T09:00:00+01:00');
  const move = { id, start: '2027-01-09T19:00:00+01:00' };
  await sanne.api.matches.proposeMove(move);
  await sanne.api.safety.block({ id: daan.id });
  const closed = { code: 'match_closed' };
  await expect(daan.api.matches.answerMove({ ...move, agree: true })).rejects.toMatchObject(closed);
  await expect(daan.api.matches.proposeMove(move)).rejects.toMatchObject(closed);
});
