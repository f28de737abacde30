/** A game with its seats, as the rest of this feature reads and changes it. */
import type { Person } from '@clubmatch/contract/fields';
import { keptUntil, lapsesAt, seatsIn } from '@clubmatch/domain/games';
import type { Format, Sport } from '@clubmatch/domain/sports';
import { type InferResult, sql } from 'kysely';
import type { DB } from '../../platform/database/schema.generated';
import type { ClubScope } from '../../platform/database/scopes';
import { announce } from '../../platform/live/announce';
import { notFound } from '../../platform/refusal';
import { personIn } from '../clubs/people';
import { notify } from '../notifications/notices';
import { gameNotices } from './notices';

type State = DB['gameSeat']['state'];

interface Seat {
  person: Person;
  state: State;
  since: string;
}

export const selectGames = ({ db }: ClubScope) =>
  db
    .selectFrom('game')
    .selectAll()
    .select(
      sql<Seat[]>`to_json(array(
        select json_build_object('person', ${personIn('seat.memberId')}, 'state', state, 'since', since)
        from game_seat seat where game_id = game.id order by turn))`.as('seats'),
    );

export type GameRow = InferResult<ReturnType<typeof selectGames>>[number];

export const readGame = (scope: ClubScope, id: string) =>
  selectGames(scope).where('id', '=', id).executeTakeFirstOrThrow(notFound);

/** Who is where at this time. An invitation stops keeping its seat whether or not a job ran. */
export function seatingOf(game: GameRow, now: Date) {
  const having = (state: State) => game.seats.filter((seat) => seat.state === state);
  const people = (seats: Seat[]) => seats.map(({ person }) => person);
  const players = people(having('in'));
  const invited = people(
    having('invited').filter(({ since }) => keptUntil(Date.parse(since), +game.startsAt) > +now),
  );
  const freeSeats = seatsIn(game.format) - players.length - invited.length;
  return { players, invited, waiting: people(having('waiting')), freeSeats };
}

export const idsOf = (people: Person[]) => people.map(({ id }) => id);

export const stateOf = (game: GameRow, memberId: string) =>
  game.seats.find(({ person }) => person.id === memberId)?.state;

export const takesPlayers = ({ status, startsAt }: GameRow, now: Date) =>
  (status === 'open' || status === 'full') && +now < lapsesAt(+startsAt);

export async function setSeats(
  { db, now }: ClubScope,
  gameId: string,
  memberIds: string[],
  state: State,
) {
  await sql`
    insert into game_seat (game_id, member_id, state, since, told_at)
    select ${gameId}, unnest(${memberIds}::uuid[]), ${state}, ${now}, ${state === 'told' ? now : null}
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

export const tell = (
  scope: ClubScope,
  game: Pick<GameRow, 'id' | 'startsAt'>,
  notice: keyof typeof gameNotices,
  to: string[],
  path = `/game/${game.id}`,
) => {
  const [, kind = '', id = ''] = path.split('/');
  notify(scope, gameNotices[notice], { to, subject: { kind, id }, start: game.startsAt });
};

/** Anybody may be looking at the list of games, and those with a part in it have it in the Agenda. */
export function announceGame(scope: ClubScope, game: GameRow): void {
  announce(scope, ['games']);
  announce(
    scope,
    ['agenda', 'matches'],
    game.seats.map(({ person }) => person.id),
  );
}
