import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, useColors } from '@/ui/theme';
import { Title } from '@/ui/title';

/** The screen's gutters, and the card's. */
const INSET = 2 * (space.lg + space.xl);

export function Hero() {
  const { t } = useTranslation();
  return (
    <Card brand style={styles.card}>
      <View aria-hidden style={styles.picture}>
        <Court />
      </View>
      <Column gap="sm" style={styles.words}>
        <Row>
          <Title text={t('accounts.welcome.promise')} level={2} variant="display" inset={INSET} />
        </Row>
        <Text color="muted">{t('accounts.welcome.explanation')}</Text>
      </Column>
    </Card>
  );
}

function Court() {
  const { line, accent, card } = useColors();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 360 240" style={StyleSheet.absoluteFill}>
      <G
        fill="none"
        strokeWidth={3}
        strokeLinejoin="round"
        transform="translate(180 135) rotate(-12)"
      >
        <Path
          stroke={line}
          d="M-156-72h312v144h-312zM-156-54h312M-156 54h312M-84-54v108M84-54v108M-84 0h168M0-84v168"
        />
        <Path
          stroke={accent}
          strokeLinecap="round"
          strokeDasharray="1 11"
          d="M-122 30q70-120 176-84"
        />
      </G>
      <G transform="translate(264 76) scale(0.56) rotate(35)">
        <Circle r={50} fill={accent} />
        <Path
          d="M-37-36a46 46 0 0 1 0 72M37-36a46 46 0 0 0 0 72"
          fill="none"
          stroke={card}
          strokeWidth={7}
        />
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, overflow: 'hidden' },
  picture: { flexGrow: 1, minHeight: 130 },
  words: { padding: space.sm },
});
