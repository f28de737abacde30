/** A match comes about, moves, or is called off. */
import type { Span } from '@clubmatch/domain/moments';
import { type Sport, sides } from '@clubmatch/domain/sports';
import { type Teams, playersIn } from '@clubmatch/domain/teams';
import { sql } from 'kysely';
import type { MemberScope } from '../../../platform/database/scopes';
import { refuseOn } from '../../../platform/refusal';
import { toTimes } from '../../../platform/times';
import { includesGuest } from '../../members/guests';
import { markDuos } from './duos';
import { type ActingScope, raise } from './events';

const NO_SUGGESTION = { proposedStart: null, proposedBy: null };

interface NewMatch {
  sport: Sport;
  span: Span;
  teams: Teams;
  origin: { kind: 'challenge' } | { kind: 'game'; gameId: string };
  threadId?: string | null;
  /** True unless given. A match with a guest is never rated. */
  rated?: boolean;
}

/** Answers with the match's id. The database refuses a player who has another match then. */
export async function scheduleMatch(
  scope: ActingScope,
  { sport, span, teams, origin: { kind: origin, ...source }, threadId, rated = true }: NewMatch,
): Promise<string> {
  const { db, now } = scope;
  const times = toTimes(span);
  const format = teams.a.length === 1 ? 'singles' : 'doubles';
  const counts = rated && sql<boolean>`not ${includesGuest(playersIn(teams))}`;
  const { id } = await db
    .insertInto('match')
    .values({ sport, format, origin, threadId, rated: counts, createdAt: now, ...times })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('matchPlayer')
    .values(
      sides.flatMap((side) =>
        teams[side].map((memberId) => ({ matchId: id, memberId, side, ...times })),
      ),
    )
    .execute()
    .catch(refuseOn({ one_match_at_a_time: 'player_busy' }));
  if (format === 'doubles') await markDuos(scope, id);
  await raise(scope, 'scheduled', id, source);
  return id;
}

/** Replaces an earlier suggestion, whoever made it. */
export async function suggestMove(scope: MemberScope, id: string, start: Date): Promise<void> {
  await scope.db
    .updateTable('match')
    .set({ proposedStart: start, proposedBy: scope.memberId })
    .where('id', '=', id)
    .execute();
  await raise(scope, 'moveSuggested', id, { start });
}

/** Does nothing if no other start is suggested. */
export async function dropSuggestion(scope: ActingScope, id: string): Promise<void> {
  const dropped = await scope.db
    .updateTable('match')
    .set(NO_SUGGESTION)
    .where('id', '=', id)
    .where('status', '=', 'scheduled')
    .where('proposedStart', '>', scope.now)
    .returning('id')
    .executeTakeFirst();
  if (dropped) await raise(scope, 'suggestionDropped', id, {});
}

/** The match keeps its length. */
export async function moveMatch(scope: ActingScope, id: string, start: Date): Promise<void> {
  const { from } = await scope.db
    .updateTable('match')
    .from('match as before')
    .set({
      ...NO_SUGGESTION,
      startsAt: start,
      endsAt: sql`${start}::timestamptz + (match.ends_at - match.starts_at)`,
    })
    .where('match.id', '=', id)
    .where('before.id', '=', id)
    .returning('before.startsAt as from')
    .executeTakeFirstOrThrow()
    .catch(refuseOn({ one_match_at_a_time: 'player_busy' }));
  await raise(scope, 'moved', id, { from });
}

export async function callOffMatch(
  scope: ActingScope,
  id: string,
  status: 'cancelled' | 'not_played',
): Promise<void> {
  await scope.db
    .updateTable('match')
    .set({ status, calledOffBy: scope.memberId, ...NO_SUGGESTION })
    .where('id', '=', id)
    .execute();
  await raise(scope, 'calledOff', id, {});
}

/** For a match that was cancelled by mistake. It is scheduled again, under the same id. */
export async function reinstateMatch(scope: ActingScope, id: string): Promise<void> {
  await scope.db
    .updateTable('match')
    .set({ status: 'scheduled', calledOffBy: null })
    .where('id', '=', id)
    .execute();
  await markDuos(scope, id);
  await raise(scope, 'scheduled', id, {});
  await raise(scope, 'reinstated', id, {});
}
