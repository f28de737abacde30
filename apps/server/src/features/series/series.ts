/** A series repeats a game. Standing groups and club evenings are its two kinds. */
import type { Repetition } from '@clubmatch/domain/series';
import { type InferResult, sql } from 'kysely';
import type { ClubScope, MemberScope } from '../../platform/database/scopes';
import { Refusal, notFound } from '../../platform/refusal';
import { type GameRow, selectGames } from '../games/game';

export const selectSeries = ({ db }: ClubScope) =>
  db
    .selectFrom('series')
    .selectAll('series')
    .select(
      sql<string[]>`array(
        select member_id::text from series_organiser where series_id = series.id)`.as(
        'organiserIds',
      ),
    );

export type Series = InferResult<ReturnType<typeof selectSeries>>[number] & Repetition;

/** One date of a series is a game with any number of places. */
export type SeriesDate = GameRow & {
  seriesId: string;
  seriesKind: Series['kind'];
  places: number;
  courts: number;
  courtIds: string[];
};

export interface DateChange {
  date: SeriesDate;
  before: SeriesDate;
}

/** What one kind of series does by itself. Each step is part of the transaction that causes it. */
export interface SeriesKind {
  name: Series['kind'];
  /** Whether each date books the series' courts under its name. */
  blocksCourts: boolean;
  /** The ids of the dates that are being played, though they may not have reached their start. */
  begun?(scope: ClubScope, series: Series): Promise<string[]>;
  /** These dates are new or were brought back, and nobody has a seat in them yet. */
  made?(scope: ClubScope, series: Series, dates: SeriesDate[]): Promise<void>;
  /** These dates may have another time or other courts. Their seats are as they were. */
  changed?(scope: ClubScope, series: Series, changes: DateChange[]): Promise<void>;
  /** These dates were skipped, or are no longer part of the series. They are given as they were. */
  off?(scope: ClubScope, series: Series, dates: SeriesDate[]): Promise<void>;
}

export const readSeries = (
  scope: ClubScope,
  kind: Pick<SeriesKind, 'name'>,
  id: string,
): Promise<Series> =>
  selectSeries(scope)
    .where('id', '=', id)
    .where('kind', '=', kind.name)
    .executeTakeFirstOrThrow(notFound);

/** A date that was taken out of its series has no `seriesDate`. One that was skipped keeps it. */
export const selectDates = (scope: ClubScope, kind: Pick<SeriesKind, 'name'>) =>
  selectGames(scope).where('seriesKind', '=', kind.name).$narrowType<{
    seriesId: string;
    seriesKind: Series['kind'];
    places: number;
    courts: number;
    courtIds: string[];
  }>();

export const readDate = (
  scope: ClubScope,
  kind: Pick<SeriesKind, 'name'>,
  id: string,
): Promise<SeriesDate> =>
  selectDates(scope, kind).where('id', '=', id).executeTakeFirstOrThrow(notFound);

/** Whether a column holds the id of one of these games. */
export const among = (games: { id: string }[], column = 'id') =>
  sql<boolean>`${sql.ref(column)} = any (${games.map(({ id }) => id)}::uuid[])`;

/** These dates as they stand now, the soonest first. */
export const readDates = (
  scope: ClubScope,
  kind: Pick<SeriesKind, 'name'>,
  dates: { id: string }[],
): Promise<SeriesDate[]> =>
  selectDates(scope, kind).where(among(dates)).orderBy('startsAt').execute();

/** Those that have not begun, skipped ones included, the soonest first. */
export const datesToCome = (scope: ClubScope, series: Series): Promise<SeriesDate[]> =>
  selectDates(scope, { name: series.kind })
    .where('seriesId', '=', series.id)
    .where('seriesDate', 'is not', null)
    .where('startsAt', '>', scope.now)
    .orderBy('startsAt')
    .execute();

export const isOff = ({ status }: Pick<GameRow, 'status'>) =>
  status === 'cancelled' || status === 'lapsed';

export function requireOrganiser({ memberId }: MemberScope, { organiserIds }: Series): void {
  if (!organiserIds.includes(memberId)) throw new Refusal('organisers_only');
}

export async function setOrganiser(
  { db }: ClubScope,
  seriesId: string,
  memberId: string,
  organises: boolean,
): Promise<void> {
  await (
    organises
      ? db
          .insertInto('seriesOrganiser')
          .values({ seriesId, memberId })
          .onConflict((conflict) => conflict.doNothing())
      : db
          .deleteFrom('seriesOrganiser')
          .where('seriesId', '=', seriesId)
          .where('memberId', '=', memberId)
  ).execute();
}
