import { StyleSheet } from 'react-native';
import { useFormat } from '@/i18n/format';
import { Field, type FieldProps } from './field';
import { Row } from './layout';
import { Press } from './press';
import { Text } from './text';
import { radius, touchTarget, useColors, useIsNarrow } from './theme';

const week = [0, 1, 2, 3, 4, 5, 6];

type Props = FieldProps & { value: number[]; onChange: (weekdays: number[]) => void };

/** Any of the seven days. They fill one line, or two where a thumb would miss them. */
export function WeekdayChoice({ value, onChange, ...field }: Props) {
  const format = useFormat();
  const colors = useColors();
  const share = useIsNarrow() ? styles.quarter : styles.seventh;
  return (
    <Field {...field}>
      <Row wrap gap="xs" role="group" aria-label={field.label}>
        {week.map((day) => {
          const on = value.includes(day);
          const surface = on
            ? { backgroundColor: colors.primary, borderColor: colors.primary }
            : { backgroundColor: colors.card, borderColor: colors.line };
          return (
            <Press
              key={day}
              role="checkbox"
              aria-checked={on}
              onPress={() =>
                onChange(week.filter((each) => (each === day ? !on : value.includes(each))))
              }
              style={[styles.day, share, surface]}
            >
              <Text variant="label" color={on ? 'onPrimary' : 'text'}>
                {format.weekdayShort(day)}
              </Text>
            </Press>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  day: {
    minHeight: touchTarget,
    borderRadius: radius.button,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  seventh: { flex: 1 },
  quarter: { width: '23.5%' },
});
