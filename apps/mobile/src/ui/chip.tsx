import { ScrollView, StyleSheet, View } from 'react-native';
import { Count } from './badge';
import { Icon, type Glyph } from './icon';
import { Press, type PressProps } from './press';
import { Text } from './text';
import { radius, space, touchTarget, useColors } from './theme';

export type Option<Value> = { value: Value; label: string };

type Props = Omit<PressProps, 'children'> & {
  label: string;
  /** Given, the chip is a toggle; left out, a small button. */
  selected?: boolean;
  icon?: Glyph;
  trailingIcon?: Glyph;
  /** How many things wait behind it. */
  count?: number;
};

export function Chip({ label, selected, icon, trailingIcon, count = 0, style, ...rest }: Props) {
  const colors = useColors();
  const color = selected ? 'onPrimary' : 'text';
  const surface = selected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.line };
  return (
    <Press
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={count > 0 ? `${label}, ${count}` : label}
      {...rest}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, surface]}>
        {icon && <Icon glyph={icon} size={16} color={color} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
        <Count value={count} />
        {trailingIcon && <Icon glyph={trailingIcon} size={16} color={color} />}
      </View>
    </Press>
  );
}

export type ChoiceProps<Value> = {
  /** Names the choice for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: Value) => void;
};

/** One out of a few, as a row of chips. */
export function ChipChoice<Value extends string | number>(
  props: ChoiceProps<Value> & {
    grid?: boolean;
    /** Stays one line that scrolls sideways to the edges of the screen, as in a fixed header. */
    strip?: boolean;
  },
) {
  const chips = (
    <View
      role="radiogroup"
      aria-label={props.label}
      style={[styles.choice, !props.strip && styles.wrapping]}
    >
      {props.options.map(({ value, label }) => (
        <Chip
          key={value}
          role="radio"
          style={props.grid && styles.cell}
          label={label}
          selected={value === props.value}
          onPress={() => props.onChange(value)}
        />
      ))}
    </View>
  );
  if (!props.strip) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chip: {
    minHeight: 36,
    minWidth: touchTarget,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + 2,
  },
  label: { fontSize: 14, flexShrink: 1 },
  choice: { flexDirection: 'row', columnGap: 6 },
  wrapping: { flexWrap: 'wrap', flexShrink: 1 },
  strip: { flexGrow: 0, marginHorizontal: -space.lg, marginVertical: -space.xs },
  stripContent: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  cell: { minWidth: '23%' },
});
