/** A match that was played without being arranged. It needs no court, chat or reminder. */
import { HOUR } from '@clubmatch/domain/dates';
import { type Sport, sides } from '@clubmatch/domain/sports';
import type { Teams } from '@clubmatch/domain/teams';
import type { ActingScope } from './events';

/** Answers with the match's id. The caller reports its score at once, which raises its first event. */
export async function addPlayedMatch(
  { db, now }: ActingScope,
  { sport, start, teams }: { sport: Sport; start: number; teams: Teams },
): Promise<string> {
  // It must not take time that is still to come.
  const times = { startsAt: new Date(start), endsAt: new Date(Math.min(start + HOUR, +now)) };
  const format = teams.a.length === 1 ? 'singles' : 'doubles';
  const { id } = await db
    .insertInto('match')
    .values({ sport, format, origin: 'added', createdAt: now, ...times })
    .returning('id')
    .executeTakeFirstOrThrow();
  const players = sides.flatMap((side) =>
    teams[side].map((memberId) => ({ matchId: id, memberId, side, timeIsRough: true, ...times })),
  );
  await db.insertInto('matchPlayer').values(players).execute();
  return id;
}
