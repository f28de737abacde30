import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/i18n/format';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

const HEIGHT = 96;

/** A bar for each week, with its number on top. */
export function WeekBars({
  label,
  weeks,
}: {
  label: string;
  weeks: { monday: string; value: number }[];
}) {
  const colors = useColors();
  const format = useFormat();
  const most = Math.max(1, ...weeks.map(({ value }) => value));
  const spoken = weeks
    .map(({ monday, value }) => `${format.dayMonth(monday)}: ${value}`)
    .join(', ');
  return (
    <Column gap="xs" accessible role="img" aria-label={`${label}. ${spoken}`}>
      <Row gap="none" align="flex-end" style={styles.plot}>
        {weeks.map(({ monday, value }, index) => (
          <View key={monday} style={styles.week}>
            <Text variant="caption" center allowFontScaling={false} style={styles.value}>
              {value}
            </Text>
            <View
              style={[
                styles.bar,
                {
                  height: Math.max(2, (HEIGHT * value) / most),
                  backgroundColor: index === weeks.length - 1 ? colors.primary : colors.outline,
                },
              ]}
            />
          </View>
        ))}
      </Row>
      <Row justify="space-between">
        {[...weeks.slice(0, 1), ...weeks.slice(-1)].map(({ monday }) => (
          <Text key={monday} variant="caption">
            {format.dayMonth(monday)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT + 18 },
  week: { flex: 1 },
  value: { fontSize: 10 },
  bar: { marginHorizontal: '12%', borderTopLeftRadius: 4, borderTopRightRadius: 4 },
});
