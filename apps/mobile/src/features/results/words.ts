import type { PlayedMatch, Result } from '@clubmatch/contract/results';
import { DAY, HOUR } from '@clubmatch/domain/dates';
import { type Score, isDraw, scoreLine, winnerOf } from '@clubmatch/domain/scores';
import type { Side } from '@clubmatch/domain/sports';
import { useTranslation } from 'react-i18next';
import { match as when } from 'ts-pattern';
import { useNow } from '@/client/club-clock';
import { useMe } from '@/client/session';
import { useTeamName } from '../plans/team-name';
import { opponentsOf, playersOn, sideOf, stageOf } from './viewpoint';

/** Puts a score and its state into sentences, from where the member stands. */
export function useResultWords() {
  const { t } = useTranslation();
  const me = useMe();
  const now = useNow();
  const nameOf = useTeamName();
  const team = (match: PlayedMatch, side: Side) => nameOf(playersOn(match, side));
  const opponents = (match: PlayedMatch) => nameOf(opponentsOf(match, me.id));

  function outcome(match: PlayedMatch, score: Score): string {
    const ownSide = sideOf(match, me.id);
    const winner = winnerOf(score);
    const verdict = winner && (winner === ownSide ? 'won' : 'lost');
    const said =
      verdict && score.sets.length === 0
        ? t(`results.verdict.${verdict}`)
        : t(`results.outcome.${verdict ?? (isDraw(score) ? 'draw' : 'unfinished')}`, {
            score: scoreLine(score, ownSide),
          });
    return score.awardedTo
      ? `${said} (${t(`results.ending.${score.ending}`).toLowerCase()})`
      : said;
  }

  function countdown(confirmsAt: string): string {
    const left = Date.parse(confirmsAt) - Number(now);
    return left < DAY
      ? t('results.confirmsInHours', { count: Math.max(1, Math.ceil(left / HOUR)) })
      : t('results.confirmsInDays', { count: Math.round(left / DAY) });
  }

  function state(result: Result): string {
    const { match, report, confirmsAt, dispute } = result;
    const name = report && nameOf([report.by]);
    const said = when(stageOf(result, me.id))
      .with('toReport', () => '')
      .with('toAnswer', () => t(dispute ? 'results.correctedBy' : 'results.reportedBy', { name }))
      .with('waiting', () => t('results.waitingFor', { name: opponents(match) }))
      .with('disputed', 'confirmed', 'void', (stage) => t(`results.state.${stage}`))
      .exhaustive();
    return confirmsAt ? `${said} · ${countdown(confirmsAt)}` : said;
  }

  function grounds({ by, reason }: NonNullable<Result['dispute']>): string {
    if (!by) return t('results.grounds.notPlayed');
    const name = nameOf([by]);
    return reason ? t('results.grounds.reason', { name, reason }) : t('results.grounds.differs');
  }

  return { team, opponents, outcome, state, grounds };
}
