import { evenTeams } from '@clubmatch/domain/fours';
import { sides } from '@clubmatch/domain/sports';
import { type Teams, teamsOfSides } from '@clubmatch/domain/teams';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { type GameRow, levelsOf } from './game';

function namedPair(game: GameRow): string[] | undefined {
  const seated = game.seats.filter(({ state }) => state === 'in');
  return sides
    .map((side) => seated.flatMap((seat) => (seat.side === side ? seat.person.id : [])))
    .find((pair) => pair.length === 2);
}

async function oneOfTwoDuos({ db }: ClubScope, { sport }: GameRow, memberIds: string[]) {
  const duos = await db
    .selectFrom('duoMember')
    .select(sql<string[]>`array_agg(member_id)`.as('pair'))
    .where(sql<boolean>`member_id = any (${memberIds}::uuid[]) and sport = ${sport}`)
    .groupBy('duoId')
    .having(sql<boolean>`count(*) = 2`)
    .execute();
  return duos.length === 2 ? duos[0]?.pair : undefined;
}

/** Two who were named as a team stay together, and so do two duos. Otherwise the teams are the most even. */
export async function teamsFor(scope: ClubScope, game: GameRow, players: string[]): Promise<Teams> {
  if (game.format === 'singles') return { a: players.slice(0, 1), b: players.slice(1) };
  const pair = namedPair(game) ?? (await oneOfTwoDuos(scope, game, players));
  const levels = await levelsOf(scope, game, players);
  const entrants = [...new Set([...(pair ?? []), ...players])].map((id) => ({
    id,
    tenths: Math.round((levels.get(id) ?? 0) * 10),
  }));
  const [a, b] = evenTeams(entrants, pair !== undefined);
  return teamsOfSides({ a, b });
}
