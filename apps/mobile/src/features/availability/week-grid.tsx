import { clockTime } from '@clubmatch/domain/dates';
import { SLOTS, runsOf, slotMinutes, slotRange } from '@clubmatch/domain/slots';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, Platform, StyleSheet, View } from 'react-native';
import { useFormat } from '@/i18n/format';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

const SLOT_HEIGHT = 15;
const GUTTER = 42;
const HOURS = Array.from({ length: SLOTS / 2 }, (_, hour) => 2 * hour);

type Cell = { day: number; slot: number };
type Stroke = { from: Cell; to: Cell };

/** A stroke sets the rectangle that it spans, or clears it if it began on a free half hour. */
function painted(week: number[], { from, to }: Stroke): number[] {
  const slots = slotRange(Math.min(from.slot, to.slot), Math.max(from.slot, to.slot) + 1);
  const clears = ((week[from.day] ?? 0) >>> from.slot) & 1;
  return week.map((mask, day) => {
    if (day < Math.min(from.day, to.day) || day > Math.max(from.day, to.day)) return mask;
    return clears ? mask & ~slots : mask | slots;
  });
}

export function WeekGrid({
  week,
  onChange,
}: {
  week: number[];
  onChange: (week: number[]) => void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const [stroke, showStroke] = useState<Stroke>();
  // A finger can lift before its last move has been drawn.
  const latest = useRef<Stroke>(undefined);
  function setStroke(next: Stroke | undefined) {
    latest.current = next;
    showStroke(next);
  }
  const frame = useRef({ x: 0, y: 0, width: 1 });

  function cellAt({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): Cell {
    const { x, y, width } = frame.current;
    const within = (value: number, count: number) =>
      Math.min(Math.max(Math.floor(value), 0), count - 1);
    return {
      day: within(((pageX - x) / width) * 7, 7),
      slot: within((pageY - y) / SLOT_HEIGHT, SLOTS),
    };
  }

  function begin(event: GestureResponderEvent) {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    Object.assign(frame.current, { x: pageX - locationX, y: pageY - locationY });
    const from = cellAt(event);
    setStroke({ from, to: from });
    // Keeps Android's scroll view from taking the drag over.
    return true;
  }

  const shown = stroke ? painted(week, stroke) : week;
  return (
    <View role="img" aria-label={t('availability.grid')}>
      <View style={styles.days}>
        {shown.map((_, day) => (
          <Text key={day} variant="tag" center grow maxFontSizeMultiplier={1.2} style={styles.day}>
            {format.weekdayShort(day)}
          </Text>
        ))}
      </View>
      <View>
        {HOURS.map((slot) => (
          <View key={slot} style={[styles.hour, { top: slot * SLOT_HEIGHT }]}>
            <Text variant="caption" allowFontScaling={false} style={styles.time}>
              {slot % 4 === 0 ? clockTime(slotMinutes(slot)) : ''}
            </Text>
            <View style={[styles.line, { backgroundColor: colors.line }]} />
          </View>
        ))}
        <View style={[styles.days, styles.surface]}>
          {shown.map((mask, day) => (
            <View key={day} style={styles.day}>
              {runsOf(mask).map(([first, end]) => (
                <View
                  key={first}
                  style={[
                    styles.block,
                    {
                      top: first * SLOT_HEIGHT,
                      height: (end - first) * SLOT_HEIGHT,
                      backgroundColor: colors.primary,
                    },
                  ]}
                />
              ))}
            </View>
          ))}
        </View>
        <View
          testID="week-grid"
          style={[styles.touch, noScrolling]}
          onLayout={({ nativeEvent }) => (frame.current.width = nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={begin}
          onResponderMove={(event) =>
            latest.current && setStroke({ from: latest.current.from, to: cellAt(event) })
          }
          onResponderTerminate={() => setStroke(undefined)}
          onResponderRelease={() => {
            if (latest.current) onChange(painted(week, latest.current));
            setStroke(undefined);
          }}
        />
      </View>
    </View>
  );
}

const noScrolling = Platform.select<object>({
  web: { touchAction: 'none', userSelect: 'none', cursor: 'pointer' },
});

const styles = StyleSheet.create({
  days: { flexDirection: 'row', marginLeft: GUTTER },
  day: { flex: 1 },
  surface: { height: SLOTS * SLOT_HEIGHT },
  hour: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
  time: { width: GUTTER, marginTop: -8, fontSize: 12 },
  line: { flex: 1, height: 1 },
  block: { position: 'absolute', left: 2, right: 2, borderRadius: 6 },
  touch: { position: 'absolute', top: 0, bottom: 0, left: GUTTER, right: 0 },
});
