import { clockTime } from '@clubmatch/domain/dates';
import { SLOTS, runsOf, slotMinutes } from '@clubmatch/domain/slots';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useFormat } from '@/i18n/format';
import { Text } from '@/ui/text';
import { space, useColors, useIsCramped } from '@/ui/theme';
import { SLOT_HEIGHT, painted, useStroke } from './stroke';

const SHADES = [1, 2, 3];
/** A shorter block has no room for its times. */
const LABELLED_SLOTS = 3;
const GUTTER = 38;
const HOURS = Array.from({ length: SLOTS / 2 + 1 }, (_, hour) => 2 * hour);

type Props = {
  week: number[];
  /** For each day's 32 half hours, how many clubmates are often free: 0 (few) to 3 (most). */
  shade?: readonly (readonly number[])[];
  onChange: (week: number[]) => void;
  /** While a finger paints, the page around the grid must not scroll. */
  onPainting: (painting: boolean) => void;
};

export function WeekGrid({ week, shade, onChange, onPainting }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const cramped = useIsCramped();
  const colors = useColors();
  const { stroke, surface, handlers } = useStroke(
    (done) => onChange(painted(week, done)),
    onPainting,
  );

  const shown = stroke ? painted(week, stroke) : week;
  return (
    <>
      <View role="img" aria-label={t('availability.grid')}>
        <View style={styles.days}>
          {shown.map((_, day) => (
            <Text
              key={day}
              variant="tag"
              center
              grow
              maxFontSizeMultiplier={1.2}
              style={styles.day}
            >
              {format.weekdayShort(day).slice(0, cramped ? 1 : undefined)}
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
              <View key={day} style={[styles.day, styles.column, { borderColor: colors.card }]}>
                <DayShade levels={shade?.[day] ?? []} />
                {runsOf(mask).map((run) => (
                  <View
                    key={run[0]}
                    testID="free-hours"
                    style={[styles.block, place(run), { backgroundColor: colors.primary }]}
                  >
                    {run[1] - run[0] >= LABELLED_SLOTS &&
                      run.map((slot) => (
                        <Text
                          key={slot}
                          variant="tag"
                          color="onPrimary"
                          allowFontScaling={false}
                          style={styles.edge}
                        >
                          {clockTime(slotMinutes(slot))}
                        </Text>
                      ))}
                  </View>
                ))}
              </View>
            ))}
          </View>
          <View
            ref={surface}
            testID="week-grid"
            style={[styles.touch, unselectable]}
            {...handlers}
          />
        </View>
      </View>
      {shade?.some((day) => day.some(Boolean)) && (
        <Text variant="caption" style={styles.legend}>
          {t('availability.shade')}
        </Text>
      )}
    </>
  );
}

const place = ([first, end]: [number, number]) => ({
  top: first * SLOT_HEIGHT,
  height: (end - first) * SLOT_HEIGHT,
});

/** Each level is a deeper tint, and as many dots. */
function DayShade({ levels }: { levels: readonly number[] }) {
  const colors = useColors();
  return SHADES.flatMap((level) => {
    const mask = levels.reduce((all, each, slot) => (each === level ? all | (1 << slot) : all), 0);
    return runsOf(mask).map((run) => (
      <View key={run[0]} testID={`shade-${level}`} style={[styles.shade, place(run)]}>
        <View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.tint, opacity: 0.11 * level }]}
        />
        {SHADES.slice(0, level).map((dot) => (
          <View key={dot} style={[styles.dot, { backgroundColor: colors.muted }]} />
        ))}
      </View>
    ));
  });
}

const unselectable = Platform.select<object>({ web: { userSelect: 'none', cursor: 'pointer' } });

const styles = StyleSheet.create({
  days: { flexDirection: 'row', marginLeft: GUTTER },
  day: { flex: 1 },
  column: { borderLeftWidth: 2 },
  surface: { height: SLOTS * SLOT_HEIGHT },
  hour: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
  time: { width: GUTTER, marginTop: -8, fontSize: 12 },
  line: { flex: 1, height: 1 },
  block: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderRadius: 6,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  edge: { fontSize: 10, letterSpacing: -0.3 },
  shade: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  dot: { width: 4, height: 4, borderRadius: 2 },
  legend: { marginTop: space.md },
  touch: { position: 'absolute', top: 0, bottom: 0, left: GUTTER, right: 0 },
});
