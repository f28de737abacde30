import { randomUUID } from 'node:crypto';
import { HOUR } from '@clubmatch/domain/dates';
import type { Score, SetScore } from '@clubmatch/domain/scores';
import type { Sport } from '@clubmatch/domain/sports';
import { sql } from 'kysely';
import type { TestMember } from '../../testing/scenario';
import { type Lineup, insertPastMatches } from './season-testing';

/** `score('6-4 3-6 10-8', { format: 'matchTiebreak' })`, with side A's counts first. */
export function score(text: string, rest: Partial<Score> = {}): Score {
  const sets = (text.match(/\S+/g) ?? []).map((set) => set.split('-').map(Number) as SetScore);
  return { format: 'sets', ending: 'finished', awardedTo: null, sets, ...rest };
}

/** A member, or two with their duo if they have one. */
type Players = TestMember | { members: [TestMember, TestMember]; duoId?: string };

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
