import { imbalanceOf, isMixed, splitsOf } from '@clubmatch/domain/fours';
import { type Teams, teamsOfSides } from '@clubmatch/domain/teams';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { type GameRow, levelsOf } from './game';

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

/**
 * The teams that were named come first, then mixed teams in a mixed game, two duos, and the most
 * even.
 */
export async function teamsFor(scope: ClubScope, game: GameRow, players: string[]): Promise<Teams> {
  if (game.format === 'singles') return { a: players.slice(0, 1), b: players.slice(1) };
  const duo = await oneOfTwoDuos(scope, game, players);
  const levels = await levelsOf(scope, game, players);
  const entrants = players.map((id) => {
    const { side, gender } = game.seats.find(({ person }) => person.id === id) ?? {};
    return { id, side, gender, tenths: Math.round((levels.get(id) ?? 0) * 10) };
  });

  type Team = typeof entrants;
  const misplaced = (onA: Team, onB: Team) =>
    onA.filter(({ side }) => side === 'b').length + onB.filter(({ side }) => side === 'a').length;
  const [best] = splitsOf(entrants)
    .map((teams) => ({
      teams,
      misplaced: Math.min(misplaced(teams[0], teams[1]), misplaced(teams[1], teams[0])),
      unmixed: Number(game.category === 'mixed' && !isMixed(teams)),
      splitsDuos: Number(teams[0].filter(({ id }) => duo?.includes(id)).length === 1),
    }))
    .sort(
      (one, other) =>
        one.misplaced - other.misplaced ||
        one.unmixed - other.unmixed ||
        one.splitsDuos - other.splitsDuos ||
        imbalanceOf(one.teams) - imbalanceOf(other.teams),
    );
  const [a = [], b = []] = best?.teams ?? [];
  return teamsOfSides({ a, b });
}
