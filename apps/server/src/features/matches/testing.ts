import { randomUUID } from 'node:crypto';
import { spanOf } from '@clubmatch/domain/moments';
import type { Side, Sport } from '@clubmatch/domain/sports';
import type { TestClub } from '../../testing/scenario';
import { openThread } from '../chat/threads';
import { scheduleMatch } from './life/schedule';

interface Plan extends Record<Side, { id: string }[]> {
  sport?: Sport;
  start: string;
}

/** Schedules 90 minutes without a challenge, in the past too. Answers with the match's id. */
export const playMatch = (club: TestClub, { sport = 'tennis', a, b, start }: Plan) =>
  club.act(async (scope) => {
    const players = { a: a.map(({ id }) => id), b: b.map(({ id }) => id) };
    const threadId = await openThread(scope, {
      memberIds: [...players.a, ...players.b],
      about: { kind: 'match', id: randomUUID(), sport },
    });
    const span = spanOf({ start, minutes: 90 });
    return scheduleMatch(scope, {
      sport,
      span,
      teams: players,
      threadId,
      origin: { kind: 'challenge' },
    });
  });
