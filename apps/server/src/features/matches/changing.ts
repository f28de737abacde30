/** Another time or other teams for a match that is still to be played. */
import type { Match } from '@clubmatch/contract/matches';
import { MINUTE } from '@clubmatch/domain/dates';
import { otherSide } from '@clubmatch/domain/sports';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { Refusal, notFound, refuseOn } from '../../platform/refusal';
import { setThreadSubject } from '../chat/threads';
import { holdCourt, releaseCourt } from '../courts/holds';
import { canMeet } from '../members/reach';
import { readScheduled } from './own-matches';
import { announceMatch, requireStarts, tellPlayers } from './scheduling';

const NO_PROPOSAL = { proposedStart: null, proposedBy: null };

/** A block or a departure leaves a match that has started standing, but it must not come back. */
async function requirePlayable(scope: MemberScope, { sides, droppedOut }: Match): Promise<void> {
  const players = [...sides.a, ...sides.b].flatMap(({ id }) => (droppedOut.includes(id) ? [] : id));
  if (!(await canMeet(scope, players))) throw new Refusal('match_closed');
}

/** Replaces an earlier suggestion, whoever made it. */
export async function proposeMove(scope: MemberScope, id: string, start: Date): Promise<void> {
  const match = await readScheduled(scope, id);
  requireStarts([+start], scope.now);
  if (+start === Date.parse(match.start)) throw new Refusal('same_time');
  await requirePlayable(scope, match);
  await scope.db
    .updateTable('match')
    .set({ proposedStart: start, proposedBy: scope.memberId })
    .where('id', '=', id)
    .execute();
  await tellPlayers(scope, id, 'moveProposed', start);
}

/**
 * `start` says which suggestion is meant. Either side can drop it, and only the other can agree.
 * If that moved the match, answers with it as it was.
 */
export async function answerMove(scope: MemberScope, id: string, start: Date, agree: boolean) {
  const match = await readScheduled(scope, id);
  const { sport, minutes, threadId, proposal } = match;
  if (agree && Date.parse(match.start) === +start) return null;
  if (!proposal || Date.parse(proposal.start) !== +start) throw new Refusal('proposal_gone');
  if (agree && proposal.ours) throw notFound();
  if (agree) await requirePlayable(scope, match);

  const span = { start: +start, end: +start + minutes * MINUTE };
  await scope.db
    .updateTable('match')
    .set({ ...NO_PROPOSAL, ...(agree && { startsAt: start, endsAt: new Date(span.end) }) })
    .where('id', '=', id)
    .execute()
    .catch(refuseOn({ one_match_at_a_time: 'player_busy' }));
  if (!agree) {
    await tellPlayers(scope, id, 'notMoved', new Date(match.start));
    return null;
  }

  await releaseCourt(scope, id);
  await holdCourt(scope, { id, sport, span });
  if (threadId)
    await setThreadSubject(scope, threadId, { kind: 'match', id, sport, startsAt: start });
  await tellPlayers(scope, id, 'moved', start);
  return match;
}

export async function choosePartner(scope: MemberScope, id: string, partnerId: string) {
  const { sides, mySide, looseTeams } = await readScheduled(scope, id);
  if (!looseTeams) throw new Refusal('teams_fixed');
  const ours = [scope.memberId, partnerId];
  if ([...sides.a, ...sides.b].filter((player) => ours.includes(player.id)).length < 2)
    throw notFound();
  await scope.db
    .updateTable('matchPlayer')
    .set({
      side: sql`case when member_id = any (${ours}::uuid[]) then ${mySide} else ${otherSide(mySide)} end`,
    })
    .where('matchId', '=', id)
    .execute();
  await announceMatch(scope, id);
}
