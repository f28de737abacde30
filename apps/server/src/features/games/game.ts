/** A game with its seats, as the rest of this feature reads and changes it. */
import type { Person } from '@clubmatch/contract/fields';
import { keptUntil, lapsesAt, seatsIn } from '@clubmatch/domain/games';
import type { Format, Side, Sport } from '@clubmatch/domain/sports';
import { type InferResult, type Selectable, sql } from 'kysely';
import type { DB } from '../../platform/database/schema.generated';
import type { ClubScope } from '../../platform/database/scopes';
import { notFound } from '../../platform/refusal';
import { personIn } from '../clubs/people';

type StoredState = DB['gameSeat']['state'];
type State = Exclude<StoredState, 'matched'>;

interface Seat {
  person: Person;
  state: State;
  side: Side | null;
  since: string;
}

type Stored = Selectable<DB['game']>;
type FromMatch = 'startsAt' | 'endsAt' | 'status';
/** A row of the `game_now` view. */
type GameNow = Omit<Stored, FromMatch> & { [Column in FromMatch]: NonNullable<Stored[Column]> };

/** The state of `seat` in `game`. Once the game is a match, the match says who is in. */
export const seatState = sql<State>`case
  when seat.state <> 'matched' then seat.state::text
  when (select not dropped_out from match_player
        where match_id = game.match_id and member_id = seat.member_id) then 'in'
  else 'out' end`;

export const selectGames = ({ db }: ClubScope) =>
  db
    .selectFrom(sql<GameNow>`game_now`.as('game'))
    .selectAll()
    .select(
      sql<Seat[]>`to_json(array(
        select json_build_object(
          'person', ${personIn('seat.memberId')}, 'state', ${seatState}, 'side', side, 'since', since)
        from game_seat seat where game_id = game.id order by turn))`.as('seats'),
    );

export type GameRow = InferResult<ReturnType<typeof selectGames>>[number];

export const readGame = (scope: ClubScope, id: string) =>
  selectGames(scope).where('id', '=', id).executeTakeFirstOrThrow(notFound);

export const seatKeptUntil = (game: GameRow, { since }: Seat) =>
  keptUntil(Date.parse(since), +game.startsAt);

/** Who is where at this time. An invitation stops keeping its seat whether or not a job ran. */
export function seatingOf(game: GameRow, now: Date) {
  const having = (state: State) => game.seats.filter((seat) => seat.state === state);
  const people = (seats: Seat[]) => seats.map(({ person }) => person);
  const players = people(having('in'));
  const invited = people(having('invited').filter((seat) => seatKeptUntil(game, seat) > +now));
  const freeSeats = seatsIn(game.format) - players.length - invited.length;
  return { players, invited, waiting: people(having('waiting')), freeSeats };
}

export const idsOf = (people: Person[]) => people.map(({ id }) => id);

export const stateOf = (game: GameRow, memberId: string) =>
  game.seats.find(({ person }) => person.id === memberId)?.state;

export const takesPlayers = ({ status, startsAt }: GameRow, now: Date) =>
  (status === 'open' || status === 'full') && +now < lapsesAt(+startsAt);

/** A seat in this game, as `occupiedAmong` asks about it. */
export const seatIn = ({ id, matchId, startsAt, endsAt }: GameRow) =>
  ({ kind: 'seat', planId: matchId ?? id, startsAt, endsAt }) as const;

export async function setSeats(
  { db, now }: ClubScope,
  gameId: string,
  memberIds: string[],
  state: StoredState,
  side: Side | null = null,
): Promise<void> {
  if (memberIds.length === 0) return;
  await sql`
    insert into game_seat (game_id, member_id, state, side, since, told_at)
    select ${gameId}, unnest(${memberIds}::uuid[]), ${state}, ${side}, ${now}, ${state === 'told' ? now : null}
    on conflict (club_id, game_id, member_id)
      do update set state = excluded.state, since = excluded.since, turn = excluded.turn`.execute(
    db,
  );
}

/** Of those among these members who play the sport. */
export async function levelsOf(
  { db }: ClubScope,
  { sport, format }: { sport: Sport; format: Format },
  memberIds: string[],
) {
  const rows = await db
    .selectFrom('rating')
    .select(['holderId', 'level'])
    .where(sql<boolean>`holder_id = any (${memberIds}::uuid[])`)
    .where('sport', '=', sport)
    .where('ranking', '=', format)
    .where('listedAs', 'is not', null)
    .execute();
  return new Map(rows.map(({ holderId, level }) => [holderId, level]));
}
