import { randomUUID } from 'node:crypto';
import type { Moment } from '@clubmatch/contract/fields';
import type { TestMember } from '../../testing/scenario';

/** Challenges to tennis at these ISO times, and answers with the challenge's id. */
export async function challenge(
  from: TestMember,
  to: TestMember,
  starts: string[],
  minutes: Moment['minutes'] = 90,
) {
  const id = randomUUID();
  const moments = starts.map((start) => ({ start, minutes }));
  await from.api.challenges.send({
    id,
    sport: 'tennis',
    format: 'singles',
    opponentId: to.id,
    moments,
    note: '',
  });
  return id;
}

/** A challenge that is accepted at once. Answers with the match's id. */
export async function arrangeMatch(from: TestMember, to: TestMember, start: string) {
  const id = await challenge(from, to, [start]);
  return (await to.api.challenges.accept({ id, start })).matchId;
}
