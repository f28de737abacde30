import { randomUUID } from 'node:crypto';
import type { EveningPlan } from '@clubmatch/contract/evenings';
import type { Pairing } from '@clubmatch/contract/rounds';
import type { Sport } from '@clubmatch/domain/sports';
import type { Api } from '../../testing/scenario';

type Caller = { api: Api };

/**
 * A tennis Americano to 24 points on three courts, once, on the evening of the day that tests start
 * on.
 */
export const anEveningPlan = (changes: Partial<EveningPlan & { sport: Sport }> = {}) => ({
  id: randomUUID() as string,
  name: 'Monday Americano',
  sport: 'tennis' as Sport,
  firstDate: '2027-01-04',
  lastDate: null,
  everyWeeks: null,
  time: '19:30',
  minutes: 150,
  courtIds: [],
  courts: 3,
  places: 16,
  lowestLevel: 1,
  highestLevel: 5,
  category: null,
  style: 'americano' as const,
  pointsTotal: 24,
  roundMinutes: 20,
  singles: false,
  ...changes,
});

/** Answers with the id of its first date. */
export async function planEvening({ api }: Caller, changes?: Parameters<typeof anEveningPlan>[0]) {
  const plan = anEveningPlan(changes);
  await api.evenings.plan(plan);
  return (await api.evenings.get({ id: plan.id })).id;
}

export async function checkIn({ api }: Caller, id: string, players: { id: string }[]) {
  for (const { id: memberId } of players)
    await api.rounds.attend({ id, memberId, attendance: 'present' });
}

export async function drawNext({ api }: Caller, id: string) {
  const { round } = await api.evenings.get({ id });
  await api.rounds.draw({ id, number: round + 1 });
  const drawn = (await api.evenings.get({ id })).rounds[round];
  if (!drawn) throw new Error('No round was drawn.');
  return drawn;
}

export const enterScore = ({ api }: Caller, id: string, pairing: Pairing, a: number, b = 24 - a) =>
  api.rounds.score({
    id,
    entryId: randomUUID(),
    pairingId: pairing.id,
    score: { a, b },
    replaces: pairing.score,
  });
