import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { pastels, radius, space, useColors, type ColorName } from './theme';

export const tones = {
  neutral: { fill: 'line', text: 'muted' },
  good: { fill: 'goodFill', text: 'good' },
  caution: { fill: 'cautionFill', text: 'caution' },
  danger: { fill: 'dangerFill', text: 'danger' },
  accent: { fill: 'accent', text: 'onAccent' },
} satisfies Record<string, { fill: ColorName; text: ColorName }>;

export type Tone = keyof typeof tones;

type Props = { label: string; tone?: Tone; pastel?: keyof typeof pastels };

export function Badge({ label, tone = 'neutral', pastel }: Props) {
  const colors = useColors();
  const { fill, text } = tones[pastel ? 'accent' : tone];
  return (
    <View style={[styles.badge, { backgroundColor: pastel ? pastels[pastel] : colors[fill] }]}>
      <Text variant="tag" color={text}>
        {label}
      </Text>
    </View>
  );
}

/** A number of things that wait for the member. It shows nothing at zero. */
export function Count({ value }: { value: number }) {
  const colors = useColors();
  if (value === 0) return null;
  return (
    <View style={[styles.count, { backgroundColor: colors.primary, borderColor: colors.card }]}>
      <Text variant="tag" color="onPrimary" maxFontSizeMultiplier={1.3} style={styles.digits}>
        {value > 99 ? '99+' : value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.badge,
    maxWidth: '100%',
  },
  count: {
    minWidth: 20,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    alignItems: 'center',
  },
  digits: { fontSize: 11 },
});
