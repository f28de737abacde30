/** Who plays, and with whom. A suggested move was put to one lineup, so it ends with that lineup. */
import { type Teams, samePairs, sideIn, teamsOf } from '@clubmatch/domain/teams';
import { sql } from 'kysely';
import { refuseOn } from '../../../platform/refusal';
import { includesGuest } from '../../members/guests';
import { markDuos } from './duos';
import { type ActingScope, loadMatch, raise } from './events';
import { dropSuggestion } from './schedule';

/** The same players in these teams. Does nothing if that is how they stand. */
export async function setTeams(scope: ActingScope, id: string, teams: Teams): Promise<void> {
  const { db, now } = scope;
  const { players } = await loadMatch(scope, id);
  if (players.every((player) => player.side === sideIn(teams, player.id))) return;
  const newPairs = !samePairs(teamsOf(players), teams);
  await db
    .updateTable('matchPlayer')
    .set({
      side: sql`case when member_id = any (${teams.a}::uuid[]) then 'a' else 'b' end`,
      ...(newPairs && { duoId: null }),
    })
    .where('matchId', '=', id)
    .execute();
  await db.updateTable('match').set({ teamsChangedAt: now }).where('id', '=', id).execute();
  if (!newPairs) return;
  await markDuos(scope, id);
  await dropSuggestion(scope, id);
  await raise(scope, 'teamsChanged', id, {});
}

/** They stay in the match, marked, until a substitute takes their place. Their time is free. */
export async function dropOut(scope: ActingScope, id: string, memberId: string): Promise<void> {
  await scope.db
    .updateTable('matchPlayer')
    .set({
      droppedOut: true,
      dropOutTurn: sql`(select coalesce(max(drop_out_turn), 0) + 1 from match_player where match_id = ${id})`,
    })
    .where('matchId', '=', id)
    .where('memberId', '=', memberId)
    .execute();
  await dropSuggestion(scope, id);
  await raise(scope, 'droppedOut', id, { memberId });
}

/** Replaces whoever dropped out first. Somebody who comes back gets their own place again. */
export async function substitute(scope: ActingScope, id: string, memberId: string): Promise<void> {
  const { db } = scope;
  const leavers = (await loadMatch(scope, id)).players.filter(({ droppedOut }) => droppedOut);
  const leaver = leavers.find((player) => player.id === memberId) ?? leavers[0];
  if (!leaver) throw new Error(`Nobody has dropped out of match ${id}.`);
  const rows = db.updateTable('matchPlayer').where('matchId', '=', id);
  // Through a delete and an insert, so that whatever tracks the table sees both members change.
  const place = await db
    .deleteFrom('matchPlayer')
    .where('matchId', '=', id)
    .where('memberId', '=', leaver.id)
    .returning(['matchId', 'side', 'startsAt', 'endsAt'])
    .executeTakeFirstOrThrow();
  await db
    .insertInto('matchPlayer')
    .values({ ...place, memberId })
    .execute()
    .catch(refuseOn({ one_match_at_a_time: 'you_are_busy' }));
  await db
    .updateTable('match')
    .set({ rated: false })
    .where('id', '=', id)
    .where(includesGuest([memberId]))
    .execute();
  await rows.set({ duoId: null }).where('side', '=', leaver.side).execute();
  await markDuos(scope, id);
  await dropSuggestion(scope, id);
  await raise(scope, 'substituted', id, { memberId, leaverId: leaver.id });
}
