import type { Match } from '@clubmatch/contract/matches';
import type { PlayedMatch, Result } from '@clubmatch/contract/results';
import { type Side, otherSide, sides } from '@clubmatch/domain/sports';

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

/** Each side's version of the score, as one player sees them. */
export function versionsOf({ match, report, counterReport }: Result, memberId: string) {
  const ownSide = sideOf(match, memberId);
  const versions = [report, counterReport].flatMap((version) => version ?? []);
  return {
    ours: versions.find(({ side }) => side === ownSide),
    theirs: versions.find(({ side }) => side !== ownSide),
  };
}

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
