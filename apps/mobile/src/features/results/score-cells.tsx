import type { PlayedMatch } from '@clubmatch/contract/results';
import { isMatchTiebreak, maxSets } from '@clubmatch/domain/scores';
import { type Side, otherSide } from '@clubmatch/domain/sports';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Faces } from '@/ui/faces';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { Press } from '@/ui/press';
import { Text } from '@/ui/text';
import { FIXED_TEXT_SCALE, radius, useColors, useIsCramped, useIsNarrow } from '@/ui/theme';
import type { Draft } from './score-draft';
import { playersOn } from './viewpoint';
import { useResultWords } from './words';

type Props = {
  match: PlayedMatch;
  ownSide: Side;
  draft: Draft;
  faultySet: number | undefined;
  onPick: (cell: number) => void;
};

export function ScoreCells({ match, ownSide, draft, faultySet, onPick }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const words = useResultWords();
  const narrow = useIsNarrow();
  // The names then stand above their cells, which share the whole width.
  const cramped = useIsCramped();
  const width = cramped ? { flex: 1 } : { width: CELL };
  const { format } = draft;
  const titles = Array.from({ length: maxSets(format) }, (_, set) =>
    isMatchTiebreak(format, set)
      ? t('results.tiebreak')
      : t(format === 'points' ? 'results.game' : 'results.set', { number: set + 1 }),
  );

  function cellOf(side: Side, set: number) {
    const cell = 2 * set + (side === ownSide ? 0 : 1);
    const count = draft.cells[cell];
    const active = cell === draft.active;
    return (
      <Press
        key={cell}
        role="radio"
        aria-checked={active}
        aria-label={`${titles[set]}, ${words.team(match, side)}: ${count ?? t('results.empty')}`}
        onPress={() => onPick(cell)}
        style={[
          styles.cell,
          width,
          { borderColor: colors.outline },
          active && {
            borderWidth: 3,
            borderColor: colors.primary,
            backgroundColor: colors.goodFill,
          },
          set === faultySet && { borderColor: colors.danger, backgroundColor: colors.dangerFill },
        ]}
      >
        <Text variant="title" maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
          {count}
        </Text>
      </Press>
    );
  }

  return (
    <Card>
      <Row aria-hidden gap="xs" justify="flex-end">
        {titles.map((title) => (
          <Text
            key={title}
            variant="caption"
            center
            maxFontSizeMultiplier={1}
            style={[styles.title, width]}
          >
            {title}
          </Text>
        ))}
      </Row>
      {[ownSide, otherSide(ownSide)].map((side) => (
        <Row
          wrap={cramped}
          key={side}
          gap="xs"
          role="radiogroup"
          aria-label={words.team(match, side)}
        >
          <Row style={cramped ? { width: '100%' } : { flex: 1 }}>
            {!narrow && <Faces players={playersOn(match, side)} size={32} />}
            <Text variant="label" grow maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
              {words.team(match, side)}
            </Text>
          </Row>
          {titles.map((_, set) => cellOf(side, set))}
        </Row>
      ))}
    </Card>
  );
}

const CELL = 52;

const styles = StyleSheet.create({
  title: { fontSize: 12 },
  cell: {
    height: CELL,
    borderWidth: 1,
    borderRadius: radius.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
