/** An evening is one date of a series, with how it is played. */
import type { Sport } from '@clubmatch/domain/sports';
import { type InferResult, sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { notFound } from '../../platform/refusal';

const seatsThatAre = (state: 'in' | 'waiting') =>
  sql<number>`(select count(*) from game_seat where game_id = game.id and state = ${sql.lit(state)})`;

export const selectEvenings = ({ db }: ClubScope) =>
  db
    .selectFrom('evening')
    .innerJoin('game', 'game.id', 'evening.gameId')
    .innerJoin('series', 'series.id', 'evening.seriesId')
    .select(['game.id', 'evening.seriesId', 'series.name', 'series.threadId', 'game.sport'])
    .select(['game.startsAt', 'game.endsAt', 'game.places', 'game.courts', 'game.courtIds'])
    .select(['game.lowestLevel', 'game.highestLevel', 'seriesDate', 'series.state as seriesState'])
    .select(['style', 'pointsTotal', 'roundMinutes', 'evening.category', 'singles'])
    .select(['screenToken', 'closedAt', 'game.paused'])
    .select([
      sql<boolean>`game.status <> 'open'`.as('isOff'),
      seatsThatAre('in').as('signedUp'),
      seatsThatAre('waiting').as('waiting'),
      sql<number>`(select count(*) from evening_round where game_id = game.id)`.as('round'),
    ])
    .$narrowType<{ startsAt: Date; endsAt: Date; places: number; courts: number }>();

export type EveningRow = InferResult<ReturnType<typeof selectEvenings>>[number];

export const readEvening = (scope: ClubScope, id: string) =>
  selectEvenings(scope).where('game.id', '=', id).executeTakeFirstOrThrow(notFound);

/** "Baan 2" comes before "Baan 10". A court that the club has removed is left out. */
export async function courtsAmong({ db }: ClubScope, sport: Sport, courtIds: string[]) {
  const courts = await db
    .selectFrom('court')
    .select(['id', 'name'])
    .where(sql<boolean>`id = any (${courtIds}::uuid[])`)
    .where('sport', '=', sport)
    .execute();
  return courts.sort((one, other) => one.name.localeCompare(other.name, 'en', { numeric: true }));
}
