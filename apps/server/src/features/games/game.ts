/** A game with its seats, as the rest of this feature reads and changes it. */
import type { Person } from '@clubmatch/contract/fields';
import { keptUntil, lapsesAt, seatsIn } from '@clubmatch/domain/games';
import { type Gender, hasRoomInMixed } from '@clubmatch/domain/genders';
import type { Format, Side, Sport } from '@clubmatch/domain/sports';
import { type InferResult, type Selectable, sql } from 'kysely';
import type { DB } from '../../platform/database/schema.generated';
import type { ClubScope } from '../../platform/database/scopes';
import { notFound } from '../../platform/refusal';
import { asPerson } from '../clubs/people';

type StoredState = DB['gameSeat']['state'];
type State = Exclude<StoredState, 'matched'>;

interface Seat {
  person: Person;
  state: State;
  side: Side | null;
  since: string;
  gender: Gender | null;
  /** For a guest, the member who brought them. */
  guestOf: string | null;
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
          'person', ${asPerson}, 'state', ${seatState}, 'side', side, 'since', since,
          'gender', gender, 'guestOf', guest_of)
        from game_seat seat,
          lateral (select * from member where id = seat.member_id limit 1) person
        where game_id = game.id order by turn))`.as('seats'),
    );

export type GameRow = InferResult<ReturnType<typeof selectGames>>[number];

export const readGame = (scope: ClubScope, id: string) =>
  selectGames(scope).where('id', '=', id).executeTakeFirstOrThrow(notFound);

/** A game that still lacks a player then is off. A date of a series takes players until it ends. */
export const closesAt = ({ shortNotice, seriesId, startsAt, endsAt }: GameRow) =>
  shortNotice || seriesId ? +endsAt : lapsesAt(+startsAt);

/** An invitation runs out only where somebody else could take its seat. */
export const seatKeptUntil = (game: GameRow, { since }: Seat) =>
  game.openToClub ? keptUntil(Date.parse(since), closesAt(game)) : Infinity;

/** Who is where at this time. An invitation stops keeping its seat whether or not a job ran. */
export function seatingOf(game: GameRow, now: Date) {
  const having = (state: State) => game.seats.filter((seat) => seat.state === state);
  const people = (seats: Seat[]) => seats.map(({ person }) => person);
  const players = people(having('in'));
  const invited = people(having('invited').filter((seat) => seatKeptUntil(game, seat) > +now));
  const freeSeats = (game.places ?? seatsIn(game.format)) - players.length - invited.length;
  const [waiting, asking] = [people(having('waiting')), people(having('asking'))];
  return { players, invited, waiting, asking, freeSeats };
}

/** False if the game is mixed and has all its players of this gender. */
export function hasRoomFor(game: GameRow, gender: Gender | null, now: Date): boolean {
  if (game.category !== 'mixed') return true;
  const { players, invited } = seatingOf(game, now);
  const seated = game.seats.filter(({ person }) => [...players, ...invited].includes(person));
  return hasRoomInMixed(
    gender,
    seated.map((seat) => seat.gender),
    seatsIn(game.format),
  );
}

export const idsOf = (people: Person[]) => people.map(({ id }) => id);

/** The ids of those who are no guests. */
export const membersAmong = (people: Person[]) => idsOf(people.filter(({ guest }) => !guest));

export const stateOf = (game: GameRow, memberId: string) =>
  game.seats.find(({ person }) => person.id === memberId)?.state;

/** A date of a series is `full` once its courts have taken over from it. */
export const takesPlayers = (game: GameRow, now: Date) =>
  (game.status === 'open' || (game.status === 'full' && !game.seriesId)) && +now < closesAt(game);

/** A seat in this game, as `occupiedAmong` asks about it. */
export const seatIn = ({ id, matchId, startsAt, endsAt }: GameRow) =>
  ({ kind: 'seat', planId: matchId ?? id, startsAt, endsAt }) as const;

export const setSeats = (
  scope: ClubScope,
  gameId: string,
  memberIds: string[],
  state: StoredState,
  side: Side | null = null,
) =>
  setSeatsInGames(
    scope,
    memberIds.map((memberId) => ({ gameId, memberId })),
    state,
    side,
  );

export async function setSeatsInGames(
  { db, now }: ClubScope,
  seats: { gameId: string; memberId: string }[],
  state: StoredState,
  side: Side | null = null,
): Promise<void> {
  if (seats.length === 0) return;
  await sql`
    insert into game_seat (game_id, member_id, state, side, since, told_at)
    select seat.*, ${state}, ${side}, ${now}, ${state === 'told' ? now : null}
    from json_to_recordset(${JSON.stringify(seats)}) as seat ("gameId" uuid, "memberId" uuid)
    on conflict (club_id, game_id, member_id)
      do update set state = excluded.state, since = excluded.since, turn = excluded.turn,
        side = coalesce(excluded.side, game_seat.side)`.execute(db);
}

/** Of those among these members and guests who play the sport. */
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
    .where(
      sql<boolean>`(select playing from sport_profile where member_id = holder_id and sport = ${sport})`,
    )
    .execute();
  return new Map(rows.map(({ holderId, level }) => [holderId, level]));
}
