import { scoreLimits } from '@clubmatch/domain/scores';
import Delete from 'lucide-react-native/icons/delete';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Press } from '@/ui/press';
import { Text } from '@/ui/text';
import { FIXED_TEXT_SCALE, radius, useColors } from '@/ui/theme';

const KEYS_A_ROW = 6;
const KEYS_A_PAGE = 2 * KEYS_A_ROW;

type Props = { onCount: (count: number) => void; onErase: () => void };

/** A key for each whole count, so that 11 is one tap and no keyboard covers the score. */
export function Keypad({ onCount, onErase }: Props) {
  const { t } = useTranslation();
  const [first, setFirst] = useState(0);
  const next = first + KEYS_A_PAGE > scoreLimits.points ? 0 : first + KEYS_A_PAGE;

  const keys = (from: number) =>
    Array.from({ length: KEYS_A_ROW }, (_, index) => from + index).map((count) => {
      if (count > scoreLimits.points) return <View key={count} style={styles.key} />;
      const press = () => {
        setFirst(0);
        onCount(count);
      };
      return (
        <Key key={count} label={String(count)} onPress={press}>
          <Text variant="heading" maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
            {count}
          </Text>
        </Key>
      );
    });

  return (
    <Column gap="xs" role="group" aria-label={t('results.keypad')}>
      <Row gap="xs">
        {keys(first)}
        <Key label={t('results.erase')} onPress={onErase}>
          <Icon glyph={Delete} color="text" />
        </Key>
      </Row>
      <Row gap="xs">
        {keys(first + KEYS_A_ROW)}
        <Key label={t('results.countsFrom', { from: next })} onPress={() => setFirst(next)}>
          <Text variant="tag" maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
            {next}+
          </Text>
        </Key>
      </Row>
    </Column>
  );
}

function Key(props: { label: string; onPress: () => void; children: ReactNode }) {
  const { background, line } = useColors();
  const surface = { backgroundColor: background, borderColor: line, borderWidth: 1 };
  return (
    <Press aria-label={props.label} onPress={props.onPress} style={[styles.key, surface]}>
      {props.children}
    </Press>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    minHeight: 48,
    borderRadius: radius.badge + 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
