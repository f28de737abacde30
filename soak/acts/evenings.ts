import { randomUUID } from 'node:crypto';
import { clockTime } from '@clubmatch/domain/dates';
import { DEFAULT_ZONE, wallTime } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import { anEveningPlan } from '../../apps/server/src/features/evenings/testing';
import { isRefusal } from '../phone';
import { type Act, type Turn, dateIn, often, one } from './turn';

/** Scores the courts that this member may score, against others who do the same. */
async function enterScores({ api, logbook, random }: Turn, id: string) {
  const { rounds } = await api.evenings.get({ id });
  for (const { id: pairingId, score, mayScore } of rounds.flatMap(({ pairings }) => pairings)) {
    if (score || !mayScore) continue;
    const a = random.between(4, 20);
    const entry = { id, entryId: randomUUID(), pairingId, replaces: null };
    await api.rounds.score({ ...entry, score: { a, b: 24 - a } });
    logbook.promise(`score ${pairingId}`, sql`pairing where id = ${pairingId} and score_a = ${a}`);
  }
}

/** Each round is asked for twice at once. Half of the evenings are left to close by themselves. */
export const runEvening: Act = async (turn) => {
  const { api, club, logbook, random, now } = turn;
  const time = clockTime(wallTime(DEFAULT_ZONE, now).minutes + 45);
  const plan = anEveningPlan({ sport: 'padel', firstDate: dateIn(turn, 0), time, places: 12 });
  await api.evenings.plan(plan);
  const { id } = await api.evenings.get({ id: plan.id });
  const unlessRefused = (error: unknown) => {
    if (!isRefusal(error)) throw error;
  };
  for (const { id: memberId } of random.shuffle(club.members).slice(0, 9))
    await api.rounds.attend({ id, memberId, attendance: 'present' }).catch(unlessRefused);

  for (const number of [1, 2, 3]) {
    await Promise.all([api.rounds.draw({ id, number }), api.rounds.draw({ id, number })]);
    const round = sql`evening_round where game_id = ${id} and number = ${number}`;
    logbook.promise(`round ${number} of ${id}`, round);
    await enterScores(turn, id).catch(unlessRefused);
  }
  if (random.chance(0.5)) await api.rounds.close({ id });
};

const dropBy: Act = async (turn) => {
  const { api, random, id: memberId } = turn;
  const evening = one(turn, (await api.evenings.list({})).items);
  if (!evening) return api.evenings.played({});
  const { id, mine } = evening;
  if (!mine) return api.evenings.join({ id });
  await api.rounds.attend({
    id,
    memberId,
    attendance: random.pick(['present', 'resting', 'left']),
  });
  return enterScores(turn, id);
};

export const evenings = often(1, dropBy);
