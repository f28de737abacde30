/** Many past matches at once, for tests, the demo and benchmarks. */
import { HOUR } from '@clubmatch/domain/dates';
import type { Score } from '@clubmatch/domain/scores';
import { type Sport, sides } from '@clubmatch/domain/sports';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { scoreColumns } from './report';

export interface Lineup {
  memberIds: string[];
  duoId?: string;
}

interface PastMatch {
  id: string;
  sport: Sport;
  start: Date;
  a: Lineup;
  b: Lineup;
}

/** Matches of an hour that nobody had to arrange. */
export async function insertPastMatches({ db }: ClubScope, matches: PastMatch[]): Promise<void> {
  const time = ({ start }: PastMatch) => ({ startsAt: start, endsAt: new Date(+start + HOUR) });
  const rows = matches.map((match) => ({
    id: match.id,
    sport: match.sport,
    format: match.a.memberIds.length === 1 ? ('singles' as const) : ('doubles' as const),
    createdAt: match.start,
    ...time(match),
  }));
  const players = matches.flatMap((match) =>
    sides.flatMap((side) => {
      const { memberIds, duoId = null } = match[side];
      return memberIds.map((memberId) => ({
        matchId: match.id,
        memberId,
        side,
        duoId,
        ...time(match),
      }));
    }),
  );
  await db.insertInto('match').values(rows).execute();
  await db.insertInto('matchPlayer').values(players).execute();
}

/** Side A reports each match, and the product's own function confirms them in order of play. */
export async function insertSeason(
  scope: ClubScope,
  season: (PastMatch & { score: Score; kudosFrom: string[] })[],
): Promise<void> {
  const { db, now } = scope;
  await insertPastMatches(scope, season);
  const ids = season.map(({ id }) => id);
  await sql`update match set status = 'awaiting_confirmation' where id = any (${ids})`.execute(db);
  const reports = season.flatMap(({ id, a, start, score }) =>
    a.memberIds.slice(0, 1).map((reportedBy) => ({
      ...scoreColumns(score),
      matchId: id,
      id,
      side: 'a' as const,
      reportedBy,
      reportedAt: start,
    })),
  );
  await db.insertInto('scoreReport').values(reports).execute();
  await db
    .insertInto('result')
    .values(
      season.map(({ id, start }) => ({
        matchId: id,
        reportId: id,
        playedAt: start,
        confirmsAt: start,
      })),
    )
    .execute();
  await sql`select auto_confirm_results(${now}, ${season.length})`.execute(db);
  const kudos = season.flatMap(({ id, kudosFrom }) =>
    kudosFrom.map((memberId) => ({ matchId: id, memberId, createdAt: now })),
  );
  if (kudos.length > 0) await db.insertInto('kudos').values(kudos).execute();
}
