/** Evenings that have been played, as the Feed shows them. */
import type { PlayedEvening } from '@clubmatch/contract/evenings';
import type { Person } from '@clubmatch/contract/fields';
import { playersIn } from '@clubmatch/domain/teams';
import { toClubIso } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { pageOf, pastTime } from '../../platform/paging';
import { notFound } from '../../platform/refusal';
import { toMoment } from '../../platform/times';
import { personIn } from '../clubs/people';
import { mayMeet } from '../members/reach';
import { isOnRanking } from '../ratings/off-ranking';
import { selectEvenings } from './evening';
import { pairingsIn, roundsOf, standingsOf } from './night';

const PAGE_SIZE = 5;
const PLACES_NAMED = 3;

/** An evening that closed by itself without a single round did not take place. */
export const wasPlayed = sql<boolean>`evening.closed_at is not null
  and (select true from evening_round where game_id = evening.game_id and number = 1)`;

const kudosOf = (memberId: string) => sql<PlayedEvening['kudos']>`(
  select json_build_object('count', count(*), 'given', coalesce(bool_or(member_id = ${memberId}), false))
  from evening_kudos where game_id = evening.game_id)`;

export async function playedEvenings(scope: MemberScope, cursor?: string) {
  const rows = await selectEvenings(scope)
    .select([roundsOf('game.id').as('rounds'), kudosOf(scope.memberId).as('kudos')])
    .where(wasPlayed)
    .where(pastTime(cursor, sql`closed_at, evening.game_id`, '<'))
    .orderBy('closedAt', 'desc')
    .orderBy('evening.gameId', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const page = pageOf(rows, PAGE_SIZE, (last) => [last.closedAt ?? 0, last.id]);
  const played = page.items.map((evening) => {
    const pairings = pairingsIn(evening.rounds);
    const standings = standingsOf(evening.style, evening.rounds);
    const best = standings.flatMap(({ id, place }) =>
      place !== null && place <= PLACES_NAMED ? { id, place } : [],
    );
    return { evening, best, players: new Set(pairings.flatMap(playersIn)).size };
  });

  const { rows: named } = await sql<{ person: Person }>`
    select ${personIn('best.id')} as person
    from unnest(${played.flatMap(({ best }) => best.map(({ id }) => id))}::uuid[]) best (id)
    where ${mayMeet(scope, 'best.id')} and ${isOnRanking('best.id')}`.execute(scope.db);
  const items = played.map(({ evening, best, players }): PlayedEvening => ({
    ...evening,
    ...toMoment(scope.zone, evening),
    closedAt: toClubIso(scope.zone, Number(evening.closedAt)),
    players,
    rounds: evening.rounds.length,
    best: best.flatMap(({ id, place }) => {
      const person = named.find((row) => row.person.id === id)?.person;
      return person ? { person, place } : [];
    }),
  }));
  return { items, next: page.next };
}

/** Says what the member wants rather than toggling, so that a retry changes nothing. */
export async function setKudos({ db, memberId }: MemberScope, gameId: string, given: boolean) {
  const { kudos } = await db
    .selectFrom('evening')
    .select(kudosOf(memberId).as('kudos'))
    .where('gameId', '=', gameId)
    .where(wasPlayed)
    .executeTakeFirstOrThrow(notFound);
  if (kudos.given === given) return kudos;
  const change = given
    ? db
        .insertInto('eveningKudos')
        .values({ gameId, memberId })
        .onConflict((conflict) => conflict.doNothing())
    : db.deleteFrom('eveningKudos').where('gameId', '=', gameId).where('memberId', '=', memberId);
  await change.execute();
  return { given, count: kudos.count + (given ? 1 : -1) };
}
