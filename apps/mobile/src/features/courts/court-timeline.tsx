import type { CourtDay, DayBooking } from '@clubmatch/contract/courts';
import { courtLabel } from '@clubmatch/domain/court-labels';
import { clockTime, minutesOf } from '@clubmatch/domain/dates';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/i18n/format';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { Column, Divider, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, useColors, useIsWide } from '@/ui/theme';
import { CourtBadge } from './court-badge';

type Props = { date: string; day: CourtDay; onPress: (booking: DayBooking) => void };

/** A bar per court shows the day at a glance. The chips under it say the same in words. */
export function CourtTimeline({ date, day, onPress }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const hoursPerLabel = useIsWide() ? 1 : 4;

  const first = Math.floor(Math.min(...day.courts.map(({ opens }) => minutesOf(opens))) / 60) * 60;
  const last = Math.max(...day.courts.map(({ closes }) => minutesOf(closes)));
  const share = (minutes: number) =>
    Math.min(Math.max((minutes - first) / (last - first), 0), 1) * 100;
  const between = (from: number, to: number) =>
    ({ left: `${share(from)}%`, right: `${100 - share(to)}%` }) as const;
  const minutesAt = (iso: string) =>
    iso.startsWith(date) ? minutesOf(format.time(iso)) : iso < date ? first : last;
  const marks = Array.from(
    { length: Math.ceil((last - first) / 60 / hoursPerLabel) },
    (_, index) => first + index * hoursPerLabel * 60,
  );

  // When all are unknown, the screen says so once.
  const anyFresh = day.courts.some(({ fresh }) => fresh);
  const describe = ({ start, end, source, note }: DayBooking) =>
    [format.range(start, end), source === 'app' ? t('courts.bookings.match') : note]
      .filter(Boolean)
      .join(' ');

  return (
    <Card>
      <View aria-hidden style={styles.axis}>
        {marks.map((minutes) => (
          <Text
            key={minutes}
            variant="caption"
            maxFontSizeMultiplier={1.2}
            style={[styles.mark, { left: `${share(minutes)}%` }]}
          >
            {clockTime(minutes)}
          </Text>
        ))}
      </View>
      {day.courts.map((court) => {
        const name = courtLabel(court, day.courts);
        const bookings = day.bookings.filter(({ courtId }) => courtId === court.id);
        return (
          <Column key={court.id} gap="sm" role="group" aria-label={name}>
            <Divider />
            <Row wrap justify="space-between">
              <Text variant="label">{name}</Text>
              {!court.fresh && anyFresh && <CourtBadge free={null} />}
              {court.fresh && bookings.length === 0 && (
                <Text variant="caption">{t('courts.bookings.none')}</Text>
              )}
            </Row>
            <View aria-hidden style={styles.bar}>
              <View
                style={[
                  styles.block,
                  between(minutesOf(court.opens), minutesOf(court.closes)),
                  { backgroundColor: court.fresh ? colors.goodFill : colors.line },
                ]}
              />
              {bookings.map(({ id, start, end, source }) => (
                <View
                  key={id}
                  style={[
                    styles.block,
                    between(minutesAt(start), minutesAt(end)),
                    { backgroundColor: source === 'app' ? colors.outline : colors.primary },
                  ]}
                />
              ))}
            </View>
            {bookings.length > 0 && (
              <Row wrap style={styles.chips}>
                {bookings.map((booking) => (
                  <Chip
                    key={booking.id}
                    label={describe(booking)}
                    onPress={() => onPress(booking)}
                  />
                ))}
              </Row>
            )}
          </Column>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  axis: { height: 18 },
  mark: { position: 'absolute' },
  bar: { height: space.lg },
  block: { position: 'absolute', top: 0, bottom: 0, borderRadius: space.xs },
  chips: { rowGap: 0, columnGap: 6 },
});
