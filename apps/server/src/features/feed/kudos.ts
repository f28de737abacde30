import type { FeedEntry } from '@clubmatch/contract/feed';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { Refusal, notFound } from '../../platform/refusal';
import { playersOfMatch } from '../results/read';
import { maySeeMatch } from './reach';

/** The kudos of the row of `match` in a select, as this member sees them. */
export const kudosOf = (memberId: string) => sql<FeedEntry['kudos']>`(
  select json_build_object('count', count(*), 'given', coalesce(bool_or(member_id = ${memberId}), false))
  from kudos where kudos.match_id = match.id)`;

/** Says what the member wants rather than toggling, so that a retry changes nothing. */
export async function setKudos(
  scope: MemberScope,
  { id: matchId, given }: { id: string; given: boolean },
): Promise<FeedEntry['kudos']> {
  const { db, memberId, now } = scope;
  const { players, kudos } = await db
    .selectFrom('match')
    .select([playersOfMatch.as('players'), kudosOf(memberId).as('kudos')])
    .where('id', '=', matchId)
    .where('status', '=', 'confirmed')
    .where(maySeeMatch(scope, 'match.id', 'history'))
    .executeTakeFirstOrThrow(notFound);
  if (players.some(({ id }) => id === memberId)) throw new Refusal('kudos_own_match');
  if (kudos.given === given) return kudos;

  const change = given
    ? db
        .insertInto('kudos')
        .values({ matchId, memberId, createdAt: now })
        .onConflict((conflict) => conflict.doNothing())
    : db.deleteFrom('kudos').where('matchId', '=', matchId).where('memberId', '=', memberId);
  await change.execute();
  return { given, count: kudos.count + (given ? 1 : -1) };
}
