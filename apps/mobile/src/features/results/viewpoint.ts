import type { Match } from '@clubmatch/contract/matches';
import type { PlayedMatch, ReportAction, Result } from '@clubmatch/contract/results';
import { type Side, otherSide, sides } from '@clubmatch/domain/sports';
import { type Teams, sideIn } from '@clubmatch/domain/teams';
import type { QueuedWrite } from '@/client/outbox';

export const asPlayed = (match: Match): PlayedMatch => ({
  ...match,
  players: sides.flatMap((side) => match.sides[side].map((player) => ({ ...player, side }))),
});

/** Somebody who did not play looks from side A. */
export const sideOf = ({ players }: PlayedMatch, memberId: string): Side =>
  players.find(({ id }) => id === memberId)?.side ?? 'a';

export const playersOn = ({ players }: PlayedMatch, side: Side) =>
  players.filter((player) => player.side === side);

export const opponentsOf = (match: PlayedMatch, memberId: string) =>
  playersOn(match, otherSide(sideOf(match, memberId)));

/** The match with these teams, which a report may name in place of those that it has. */
export const withTeams = (match: PlayedMatch, teams: Teams | undefined): PlayedMatch =>
  teams
    ? { ...match, players: match.players.map((one) => ({ ...one, side: sideIn(teams, one.id) })) }
    : match;

/** The versions of the score with which the member may do this. */
export const versionsFor = ({ report, counterReport }: Result, action: ReportAction) =>
  [report, counterReport].flatMap((version) => (version?.actions.includes(action) ? version : []));

type Stage = 'toReport' | 'toAnswer' | 'waiting' | 'disputed' | 'confirmed' | 'void';

export function stageOf({ match, status, report }: Result, memberId: string): Stage {
  if (status === 'disputed' || status === 'confirmed' || status === 'void') return status;
  if (!report) return 'toReport';
  return report.side === sideOf(match, memberId) ? 'waiting' : 'toAnswer';
}

/** Whether it is this member's turn, which puts the result at the top of the Agenda. */
export function needsAnswer(result: Result, memberId: string): boolean {
  const stage = stageOf(result, memberId);
  if (stage === 'disputed') return result.report?.side === sideOf(result.match, memberId);
  return stage === 'toAnswer';
}

/** A queued score that was refused because the teams have changed. Its sides may be other people now. */
export const isForOtherTeams = ({ refusal }: QueuedWrite<'results.report'>) =>
  refusal?.code === 'result_teams_changed';
