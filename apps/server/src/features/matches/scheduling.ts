import { MAX_DAYS_AHEAD, givesNotice, startsOnQuarter } from '@clubmatch/domain/challenges';
import { DAY } from '@clubmatch/domain/dates';
import type { Span } from '@clubmatch/domain/moments';
import { type Format, type Side, type Sport, formatsOf, sides } from '@clubmatch/domain/sports';
import { type Expression, sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { announce } from '../../platform/live/announce';
import { Refusal, refuseOn } from '../../platform/refusal';
import { setThreadSubject } from '../chat/threads';
import { holdCourt, releaseCourt } from '../courts/holds';
import { notify } from '../notifications/notices';
import { matchNotices } from './notices';

export function requireFormat({ sport, format }: { sport: Sport; format: Format }): void {
  if (!formatsOf(sport).includes(format)) throw new Refusal('doubles_only');
}

/** For the starts that somebody offers. */
export function requireStarts(starts: number[], now: Date): void {
  const fits = (start: number) =>
    startsOnQuarter(start) && start < +now + (MAX_DAYS_AHEAD + 1) * DAY;
  if (new Set(starts).size < starts.length || !starts.every(fits))
    throw new Refusal('moments_invalid', { values: { days: MAX_DAYS_AHEAD } });
  if (!starts.every((start) => givesNotice(start, +now))) throw new Refusal('moment_too_soon');
}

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
  announce(scope, ['matches', 'agenda', 'find', 'games', 'results'], players);
  return players;
}

export async function tellPlayers(
  scope: ClubScope,
  id: string,
  notice: keyof typeof matchNotices,
  start: Date,
): Promise<void> {
  const to = await announceMatch(scope, id);
  notify(scope, matchNotices[notice], { to, subject: { kind: 'match', id }, start });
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
  await tellPlayers(scope, id, 'off', start);
}

/** The matches to come of the players that `which` picks out, each with all who will play it. */
export const futureMatches = ({ db, now }: ClubScope, which: Expression<boolean>) =>
  db
    .selectFrom('matchPlayer as own')
    .select('matchId as id')
    .select(
      sql<
        string[]
      >`array(select member_id from match_player where match_id = own.match_id and not dropped_out)`.as(
        'players',
      ),
    )
    .distinct()
    .where(sql<boolean>`status = 'scheduled' and ends_at > ${now} and starts_at > ${now}`)
    .where(which)
    .execute();
