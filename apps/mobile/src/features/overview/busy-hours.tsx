import type { Overview } from '@clubmatch/contract/overview';
import { clockTime } from '@clubmatch/domain/dates';
import { SLOTS, slotMinutes } from '@clubmatch/domain/slots';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/i18n/format';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, useColors } from '@/ui/theme';

const HOURS = Array.from({ length: SLOTS / 2 }, (_, index) => slotMinutes(2 * index) / 60);
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const LARGEST_DOT = 16;

/** The week as dots whose area is the number of matches, and the busiest hours in words. */
export function BusyHours({ hours }: Pick<Overview, 'hours'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const busiest = [...hours].sort((one, other) => other.matches - one.matches).slice(0, 3);
  if (!busiest[0]) return <Text color="muted">{t('overview.noMatches')}</Text>;
  const most = busiest[0].matches;

  function dot(weekday: number, hour: number) {
    const matches = hours.find((each) => each.weekday === weekday && each.hour === hour)?.matches;
    const size = matches ? Math.max(5, LARGEST_DOT * Math.sqrt(matches / most)) : 3;
    return { width: size, height: size, backgroundColor: matches ? colors.primary : colors.line };
  }

  const named = busiest.map(
    ({ weekday, hour, matches }) =>
      `${format.weekdayShort(weekday)} ${clockTime(hour * 60)} (${matches})`,
  );
  return (
    <>
      <Text>{t('overview.busiest', { hours: format.list(named) })}</Text>
      <Column gap="none" aria-hidden>
        {WEEKDAYS.map((weekday) => (
          <Row key={weekday} gap="none">
            <Text variant="caption" allowFontScaling={false} style={styles.day}>
              {format.weekdayShort(weekday)}
            </Text>
            {HOURS.map((hour) => (
              <View key={hour} style={styles.cell}>
                <View style={[styles.dot, dot(weekday, hour)]} />
              </View>
            ))}
          </Row>
        ))}
        <Row gap="none">
          <View style={styles.day} />
          {HOURS.map((hour, index) => (
            <Text
              key={hour}
              variant="caption"
              center
              grow
              allowFontScaling={false}
              style={styles.hour}
            >
              {index % 2 === 0 && hour}
            </Text>
          ))}
        </Row>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  day: { width: 34 },
  cell: { flex: 1, height: 22, alignItems: 'center', justifyContent: 'center' },
  dot: { borderRadius: radius.pill },
  hour: { fontSize: 11 },
});
