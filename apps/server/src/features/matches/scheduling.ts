import type { Span } from '@clubmatch/domain/moments';
import { type Side, type Sport, sides } from '@clubmatch/domain/sports';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { announce } from '../../platform/live/announce';
import { refuseOn } from '../../platform/refusal';
import { setThreadSubject } from '../chat/threads';
import { holdCourt, releaseCourt } from '../courts/holds';
import { notify } from '../notifications/notices';
import { matchIsOff } from './notices';

interface NewMatch {
  sport: Sport;
  span: Span;
  players: Record<Side, string[]>;
  /** For a side that plays as a duo. */
  duos?: Partial<Record<Side, string>>;
  threadId: string;
}

/** Answers with the match's id. The database refuses a player who has another match then. */
export async function scheduleMatch(
  scope: ClubScope,
  { sport, span, players, duos, threadId }: NewMatch,
): Promise<string> {
  const { db, now } = scope;
  const times = { startsAt: new Date(span.start), endsAt: new Date(span.end) };
  const format = players.a.length === 1 ? 'singles' : 'doubles';
  const { id } = await db
    .insertInto('match')
    .values({ sport, format, threadId, createdAt: now, ...times })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('matchPlayer')
    .values(
      sides.flatMap((side) =>
        players[side].map((memberId) => ({
          matchId: id,
          memberId,
          side,
          duoId: duos?.[side],
          ...times,
        })),
      ),
    )
    .execute()
    .catch(refuseOn({ one_match_at_a_time: 'player_busy' }));
  await holdCourt(scope, { id, sport, span });
  await setThreadSubject(scope, threadId, { kind: 'match', id, sport, startsAt: times.startsAt });
  return id;
}

/** Tells a match's players that it changed, and answers with who they are. */
export async function announceMatch(scope: ClubScope, id: string): Promise<string[]> {
  const rows = await scope.db
    .selectFrom('matchPlayer')
    .select('memberId')
    .where('matchId', '=', id)
    .execute();
  const players = rows.map(({ memberId }) => memberId);
  await announce(scope, ['matches', 'agenda', 'find'], players);
  return players;
}

export async function callOffMatch(
  scope: ClubScope & { memberId?: string },
  id: string,
  status: 'cancelled' | 'not_played',
): Promise<void> {
  const { startsAt: start } = await scope.db
    .updateTable('match')
    .set({ status, calledOffBy: scope.memberId, proposedStart: null, proposedBy: null })
    .where('id', '=', id)
    .returning('startsAt')
    .executeTakeFirstOrThrow();
  await releaseCourt(scope, id);
  const to = await announceMatch(scope, id);
  await notify(scope, matchIsOff, {
    to,
    values: { start, zone: scope.zone },
    path: `/match/${id}`,
  });
}

export async function cancelFutureMatches(scope: ClubScope, memberIds: string[]): Promise<void> {
  const matches = await scope.db
    .selectFrom('matchPlayer')
    .select('matchId')
    .distinct()
    .where(sql<boolean>`member_id = any(${memberIds}) and status = 'scheduled'`)
    .where('startsAt', '>', scope.now)
    .execute();
  for (const { matchId } of matches) await callOffMatch(scope, matchId, 'cancelled');
}
