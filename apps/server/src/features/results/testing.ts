import { randomUUID } from 'node:crypto';
import { HOUR } from '@clubmatch/domain/dates';
import type { Score, SetScore } from '@clubmatch/domain/scores';
import type { Sport } from '@clubmatch/domain/sports';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import type { TestMember } from '../../testing/scenario';

/** `score('6-4 3-6 10-8', { format: 'matchTiebreak' })`, with side A's counts first. */
export function score(text: string, rest: Partial<Score> = {}): Score {
  const sets = (text.match(/\S+/g) ?? []).map((set) => set.split('-').map(Number) as SetScore);
  return { format: 'sets', ending: 'finished', awardedTo: null, sets, ...rest };
}

export interface Lineup {
  memberIds: string[];
  duoId?: string;
}

export interface PastMatch {
  id: string;
  sport: Sport;
  start: Date;
  a: Lineup;
  b: Lineup;
}

/** Matches of an hour that nobody had to arrange. */
export async function insertPastMatches({ db }: ClubScope, matches: PastMatch[]): Promise<void> {
  const time = ({ start }: PastMatch) => ({
    startsAt: start,
    endsAt: new Date(Number(start) + HOUR),
  });
  const rows = matches.map((match) => ({
    id: match.id,
    sport: match.sport,
    format: match.a.memberIds.length === 1 ? ('singles' as const) : ('doubles' as const),
    createdAt: match.start,
    ...time(match),
  }));
  const players = matches.flatMap((match) =>
    (['a', 'b'] as const).flatMap((side) => {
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

/** A member, or two with their duo if they have one. */
export type Players = TestMember | { members: [TestMember, TestMember]; duoId?: string };

const firstOf = (side: Players) => ('members' in side ? side.members[0] : side);

const lineupOf = (side: Players): Lineup =>
  'members' in side
    ? { memberIds: side.members.map(({ id }) => id), duoId: side.duoId }
    : { memberIds: [side.id] };

/** A match that has been played and has no result yet. Each is an hour before the club's last. */
export function playedMatch(a: Players, b: Players, sport: Sport = 'tennis'): Promise<string> {
  return firstOf(a).act(async (scope) => {
    const { earliest } = await scope.db
      .selectFrom('match')
      .select(sql<Date>`least(min(starts_at), ${scope.now})`.as('earliest'))
      .executeTakeFirstOrThrow();
    const [id, start] = [randomUUID(), new Date(Number(earliest) - HOUR)];
    await insertPastMatches(scope, [{ id, sport, start, a: lineupOf(a), b: lineupOf(b) }]);
    return id;
  });
}

/** Returns what an answer to this report has to name. */
export async function report(by: TestMember, id: string, reported: Score) {
  const reportId = randomUUID();
  await by.api.results.report({ id, reportId, score: reported });
  return { id, reportId };
}

interface Game {
  sport?: Sport;
  score?: Score;
}

/** Side A reports, and wins unless the score says otherwise. */
export async function reportedMatch(a: Players, b: Players, game: Game = {}) {
  return report(firstOf(a), await playedMatch(a, b, game.sport), game.score ?? score('6-4 6-3'));
}

export async function confirmedMatch(a: Players, b: Players, game: Game = {}): Promise<string> {
  const reported = await reportedMatch(a, b, game);
  await firstOf(b).api.results.confirm(reported);
  return reported.id;
}

export function ratingOf(member: TestMember, sport: Sport = 'tennis', ranking = 'singles') {
  return member.act(({ db }) =>
    db
      .selectFrom('rating')
      .select(['rating', 'matchesPlayed', 'level', 'levelVariance'])
      .where(
        sql<boolean>`ranking = ${ranking} and (member_id = ${member.id}
          or duo_id in (select duo_id from duo_member where member_id = ${member.id}))`,
      )
      .where('sport', '=', sport)
      .executeTakeFirstOrThrow(),
  );
}
