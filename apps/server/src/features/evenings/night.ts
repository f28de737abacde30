/** An evening's players and rounds, as they are stored. */
import type { EveningPlayer } from '@clubmatch/contract/evenings';
import type { Person } from '@clubmatch/contract/fields';
import {
  type CourtScore,
  type PlayStyle,
  tallyScores,
  withPlaces,
} from '@clubmatch/domain/evenings';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { personIn } from '../clubs/people';

/** For a query with `seat` and `attendance`. Whoever has checked in is there while they have a seat. */
export const playerState = sql<EveningPlayer['state'] | null>`case
  when seat.state = 'waiting' then 'waiting'
  when attendance.member_id is null then case when seat.state = 'in' then 'signedUp' end
  when seat.state <> 'in' then 'left'
  when (select count(*) + 1 from evening_round where game_id = seat.game_id) = any (rests) then 'resting'
  else 'present' end`;

export const isThere = (state: string | null | undefined) =>
  state === 'present' || state === 'resting';

export interface Player {
  person: Person;
  state: EveningPlayer['state'];
  rests: number[];
  asksFor: string | null;
}

/** In the order in which they signed up. */
export async function readPlayers({ db }: ClubScope, eveningId: string): Promise<Player[]> {
  const { rows } = await sql<Player>`
    select ${personIn('seat.memberId')} as person, ${playerState} as state,
           coalesce(rests, '{}') as rests, asks_for
    from game_seat seat left join attendance using (game_id, member_id)
    where game_id = ${eveningId} and (seat.state in ('in', 'waiting') or attendance.member_id is not null)
    order by turn`.execute(db);
  return rows;
}

/** The one who is there, and with whom this player has agreed to stay together. */
export const partnerOf = (players: Player[], { person, asksFor, state }: Player) =>
  players.find(
    (other) =>
      other.person.id === asksFor &&
      other.asksFor === person.id &&
      isThere(other.state) &&
      isThere(state),
  )?.person.id ?? null;

export interface StoredPairing {
  id: string;
  position: number;
  court: string | null;
  a: string[];
  b: string[];
  score: CourtScore | null;
  setByOrganiser: boolean;
}

export interface StoredRound {
  id: string;
  number: number;
  endsAt: string | null;
  sittingOut: string[];
  pairings: StoredPairing[];
}

/** For use in a select: the rounds of the evening in this column, oldest first. */
export const roundsOf = (eveningIdColumn: string) => sql<StoredRound[]>`to_json(array(
  select json_build_object(
    'id', id, 'number', number, 'endsAt', ends_at, 'sittingOut', sitting_out, 'pairings', array(
      select json_build_object(
        'id', id, 'position', position, 'court', court, 'a', a, 'b', b,
        'score', case when score_a is not null then json_build_object('a', score_a, 'b', score_b) end,
        'setByOrganiser', set_by_organiser)
      from pairing where (pairing.game_id, round) = (drawn.game_id, number) order by position))
  from evening_round drawn where drawn.game_id = ${sql.ref(eveningIdColumn)} order by number))`;

export const pairingsIn = (rounds: StoredRound[]) => rounds.flatMap(({ pairings }) => pairings);

/** A toss has none. */
export const standingsOf = (style: PlayStyle, rounds: StoredRound[]) =>
  style === 'toss' ? [] : withPlaces(tallyScores(pairingsIn(rounds)));

export async function readNight(scope: ClubScope, eveningId: string) {
  const { rounds } = await scope.db
    .selectFrom('evening')
    .select(roundsOf('evening.gameId').as('rounds'))
    .where('gameId', '=', eveningId)
    .executeTakeFirstOrThrow();
  return { rounds, players: await readPlayers(scope, eveningId) };
}

export type Night = Awaited<ReturnType<typeof readNight>>;
