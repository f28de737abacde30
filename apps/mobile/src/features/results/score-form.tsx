import type { PlayedMatch } from '@clubmatch/contract/results';
import {
  type Score,
  endings,
  looksUnfinished,
  needsNamedWinner,
  refuseScore,
  scoreFormatsOf,
  scoreLine,
} from '@clubmatch/domain/scores';
import { type Side, type Sport, otherSide } from '@clubmatch/domain/sports';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/i18n/failures';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ChipChoice } from '@/ui/chip';
import { confirm } from '@/ui/confirm';
import { Column, Row } from '@/ui/layout';
import { useLeaveGuard } from '@/ui/leave-guard';
import { OfflineNote } from '@/ui/offline-banner';
import { Screen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { FIXED_TEXT_SCALE } from '@/ui/theme';
import { Keypad } from './keypad';
import { ScoreCells } from './score-cells';
import { type Draft, draftOf, enter, erase, pick, scoreOf, withEnding } from './score-draft';
import { useResultWords } from './words';

type Props = {
  title: string;
  sport: Sport;
  /** Until its players are known, the form shows only its children. */
  match: PlayedMatch | undefined;
  ownSide: Side;
  /** The member's own earlier score. The other side's is never filled in. */
  earlier: Score | undefined;
  /** What sending the score leads to. */
  consequence: string;
  action: { busy: boolean; offlineNote: string | undefined };
  /** The button's label, for a score that settles the result. */
  labelFor?: (score: Score) => string | undefined;
  onSend: (score: Score) => Promise<void>;
  children: ReactNode;
};

export function ScoreForm(props: Props) {
  const { title, sport, match, ownSide, earlier, action, labelFor, children } = props;
  const { t } = useTranslation();
  const words = useResultWords();
  const formats = scoreFormatsOf[sport];
  const blank: Score = { format: formats[0], ending: 'finished', sets: [], awardedTo: null };
  const [start] = useState(draftOf(earlier ?? blank, ownSide));
  const [typed, setTyped] = useState(start);
  const draft = formats.includes(typed.format) ? typed : { ...typed, format: formats[0] };
  const [failure, setFailure] = useState<string>();
  useLeaveGuard(draft.cells !== start.cells);
  const edit = (change: Partial<Draft>) => {
    setFailure(undefined);
    setTyped({ ...draft, ...change });
  };

  const hasSets = draft.ending !== 'walkover';
  const score = scoreOf(draft, ownSide);
  const refusal = score && refuseScore(sport, score);
  const levelGame = draft.format === 'points' && refusal?.reason === 'levelSet';
  const problem = t(
    !refusal
      ? 'results.incomplete'
      : levelGame
        ? 'results.levelGame'
        : `refusals.score_refused_${refusal.reason}`,
  );
  // One set all is on the way to most three-setters, so only a faulty set is pointed out at once.
  const shown = failure ?? (refusal?.set === undefined ? undefined : problem);

  const hint =
    draft.ending === 'finished' ? props.consequence : t(`results.endingHint.${draft.ending}`);

  const confirmUnusual = (unusual: Score, why: 'digits' | 'points' | 'sets') =>
    confirm({
      title: t('results.unusual.title', { score: scoreLine(unusual, ownSide) }),
      message: t(`results.unusual.${why}`),
      confirmLabel: t('results.unusual.send'),
      cancelLabel: t('results.change'),
    });

  async function send() {
    if (!score || refusal) return setFailure(problem);
    const counted = score.format === 'points' ? 'points' : 'sets';
    const whyAsk = looksUnfinished(score) ? counted : hasSets && draft.isAmbiguous && 'digits';
    if (whyAsk && !(await confirmUnusual(score, whyAsk))) return;
    await props.onSend(score).catch((error: unknown) => setFailure(describeFailure(error)));
  }

  return (
    <Screen
      title={title}
      back="/agenda"
      footer={
        match && (
          <>
            {needsNamedWinner(draft.ending) && (
              <Row wrap style={{ rowGap: 0 }}>
                <Text variant="label" maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
                  {t('results.whoWon')}
                </Text>
                <ChipChoice
                  label={t('results.whoWon')}
                  options={[ownSide, otherSide(ownSide)].map((value) => ({
                    value,
                    label: words.team(match, value),
                  }))}
                  value={draft.awardedTo}
                  onChange={(awardedTo) => edit({ awardedTo })}
                />
              </Row>
            )}
            {shown && <Banner tone="danger" message={shown} />}
            {!shown && score && !refusal && (
              <Text
                variant="heading"
                center
                maxFontSizeMultiplier={FIXED_TEXT_SCALE}
                aria-live="polite"
              >
                {words.outcome(match, score)}
              </Text>
            )}
            {hasSets && (
              <Keypad
                onCount={(count) => edit(enter(draft, count))}
                onErase={() => edit(erase(draft))}
              />
            )}
            <OfflineNote action={action} />
            <Button
              label={(score && labelFor?.(score)) ?? t('results.send')}
              busy={action.busy}
              onPress={send}
            />
          </>
        )
      }
    >
      {children}
      {match && hasSets && formats.length > 1 && (
        <Segmented
          label={t('results.formatLabel')}
          options={formats.map((value) => ({ value, label: t(`results.format.${value}`) }))}
          value={draft.format}
          onChange={(format) =>
            edit({ format, typing: undefined, active: format === 'longSet' ? 0 : draft.active })
          }
        />
      )}
      {match && hasSets && (
        <ScoreCells
          match={match}
          ownSide={ownSide}
          draft={draft}
          faultySet={refusal?.set}
          onPick={(active) => edit(pick(draft, active))}
        />
      )}
      {match && (
        <Column gap="xs">
          <ChipChoice
            label={t('results.endingLabel')}
            options={endings.map((value) => ({ value, label: t(`results.ending.${value}`) }))}
            value={draft.ending}
            onChange={(ending) => edit(withEnding(draft, ending))}
          />
          <Text variant="caption">{hint}</Text>
        </Column>
      )}
    </Screen>
  );
}
