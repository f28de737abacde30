import type { Person } from '@clubmatch/contract/fields';
import type { PlayedMatch } from '@clubmatch/contract/results';
import { type Score, isDraw, winnerOf } from '@clubmatch/domain/scores';
import { otherSide } from '@clubmatch/domain/sports';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/i18n/format';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { pageOpener } from '@/ui/faces';
import { Column, Row } from '@/ui/layout';
import { Press } from '@/ui/press';
import { Text } from '@/ui/text';
import { FIXED_TEXT_SCALE, space, touchTarget, useIsNarrow, useTextScale } from '@/ui/theme';
import { playersOn } from './viewpoint';

/** A row for each side, the winner's first. */
export function Scoreboard({ match, score }: { match: PlayedMatch; score: Score }) {
  const { t } = useTranslation();
  const shortNameOf = useFormat().namesAmong(match.players);
  const winner = winnerOf(score);
  const minWidth = 28 * Math.min(useTextScale(), FIXED_TEXT_SCALE);
  const top = winner ?? 'a';
  return (
    <Column gap="none">
      {[top, otherSide(top)].map((side) => {
        const lost = winner === otherSide(side);
        const counts = score.sets.map((set) => set[side === 'a' ? 0 : 1]);
        return (
          <Row key={side} gap="xs">
            <Row grow wrap style={{ rowGap: 0 }}>
              {playersOn(match, side).map((player) => (
                <Player
                  key={player.id}
                  player={player}
                  shortName={shortNameOf(player)}
                  short={match.format === 'doubles'}
                  lost={lost}
                />
              ))}
            </Row>
            {counts.map((count, set) => (
              <Text
                key={set}
                variant="title"
                weight={side === winner ? 'extrabold' : 'regular'}
                color={lost ? 'muted' : 'text'}
                center
                maxFontSizeMultiplier={FIXED_TEXT_SCALE}
                style={[styles.count, { minWidth }]}
              >
                {count}
              </Text>
            ))}
            {counts.length === 0 && side === winner && (
              <Badge tone="good" label={t('results.won')} />
            )}
          </Row>
        );
      })}
      {score.ending !== 'finished' && (
        <Text variant="caption">
          {t(`results.endingNote.${isDraw(score) ? 'draw' : score.ending}`)}
        </Text>
      )}
    </Column>
  );
}

type PlayerProps = { player: Person; shortName: string; short: boolean; lost: boolean };

function Player({ player, shortName, short, lost }: PlayerProps) {
  const format = useFormat();
  // With doubled text or zoom, three sets leave room for a first name only.
  const cramped = useIsNarrow(280);
  const content = (
    <>
      {!cramped && <Avatar person={player} size={34} />}
      <Text variant="label" color={lost ? 'muted' : 'text'} style={{ flexShrink: 1 }}>
        {short || cramped ? shortName : format.name(player)}
      </Text>
    </>
  );
  if (player.name === null || player.guest) return <Row style={styles.player}>{content}</Row>;
  return (
    <Press aria-label={player.name} onPress={pageOpener(player)} style={styles.player}>
      {content}
    </Press>
  );
}

const styles = StyleSheet.create({
  player: {
    minHeight: touchTarget,
    minWidth: 100,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  count: { fontSize: 20 },
});
