/** What a player may do with a match. Replies list the open actions, and routes require them. */
import type { Match, MatchAction } from '@clubmatch/contract/matches';
import { leavesLeadTime, nearEnough } from '@clubmatch/domain/challenges';
import { lapsesAt } from '@clubmatch/domain/games';
import { LEAD_TIME, spanOf } from '@clubmatch/domain/moments';
import { toClubIso } from '@clubmatch/domain/zone';
import type { MemberScope } from '../../platform/database/scopes';
import { type Refusals, openActions } from '../../platform/may-do';

export interface MatchFacts extends Omit<Match, 'actions' | 'laterActions'> {
  /** A block or a departure leaves a match that has started standing, but it must not come back. */
  keptApart: boolean;
  allPlaySport: boolean;
  /** A group plays it with an empty seat, so it has no score. */
  playsShort: boolean;
  /** A challenge between these two sides awaits an answer. */
  challenged: boolean;
  nextWeek: number;
  /** Whether any of the players is occupied at each of these times. */
  occupiedAt: Record<'start' | 'proposal' | 'nextWeek', boolean>;
}

export function matchRefusals(
  { memberId, now: date }: Pick<MemberScope, 'memberId' | 'now'>,
  match: MatchFacts,
): Refusals<MatchAction> {
  const { status, proposal, occupiedAt } = match;
  const [now, { start, end }] = [+date, spanOf(match)];
  const droppedOut = match.droppedOut.includes(memberId);
  const calledOff = status === 'cancelled' || status === 'not_played';

  const cannotAct = (status !== 'scheduled' || droppedOut) && 'match_closed';
  const cannotMove = cannotAct || (match.keptApart && 'match_closed');
  const noProposal =
    cannotAct || ((!proposal || Date.parse(proposal.start) <= now) && 'proposal_gone');
  const cannotAskAgain =
    ((match.keptApart || !match.allPlaySport) && 'opponent_unavailable') ||
    (match.challenged && 'already_challenged');

  return {
    cancel: cannotAct || (!leavesLeadTime(start, now) && 'too_late_to_cancel'),
    callOff: cannotAct || (leavesLeadTime(start, now) && 'match_closed'),
    dropOut:
      cannotAct ||
      (match.format === 'singles' && 'not_found') ||
      (now >= lapsesAt(start) && 'too_late_to_cancel'),
    proposeMove: cannotMove,
    dropMove: noProposal,
    agreeMove:
      noProposal ||
      (proposal?.ours && 'not_found') ||
      cannotMove ||
      (occupiedAt.proposal && 'player_busy'),
    choosePartner: cannotAct || (!match.looseTeams && 'teams_fixed'),
    recordCourt: cannotAct || (now >= end && 'match_closed'),
    report:
      (now < start && 'result_too_early') ||
      (status !== 'scheduled' && status !== 'not_played' && 'result_settled') ||
      ((droppedOut || match.playsShort) && 'match_closed') ||
      (occupiedAt.start && 'result_match_overlaps'),
    repeat:
      (status === 'scheduled' && now < start && 'result_too_early') ||
      ((!!match.groupId || !nearEnough(match.nextWeek, now)) && 'match_closed') ||
      cannotAskAgain ||
      (occupiedAt.nextWeek && 'player_unavailable'),
    offerNewTime: (!calledOff && 'match_closed') || cannotAskAgain,
  };
}

/** The actions that are open now, and those from each later time at which the rule turns. */
export function actionsOverTime({ memberId, now, zone }: MemberScope, match: MatchFacts) {
  const at = (time: number) => openActions(matchRefusals({ memberId, now: new Date(time) }, match));
  const { start, end } = spanOf(match);
  const suggested = match.proposal ? [Date.parse(match.proposal.start)] : [];
  const turns = [start - LEAD_TIME + 1000, lapsesAt(start), start, end, ...suggested];
  const laterActions = turns
    .filter((time) => time > +now && at(time).join() !== at(time - 1000).join())
    .sort((one, other) => one - other)
    .map((time) => ({ from: toClubIso(zone, time), actions: at(time) }));
  return { actions: at(+now), laterActions };
}
