import { StyleSheet, View } from 'react-native';
import type { ChoiceProps } from './chip';
import { Press } from './press';
import { Text } from './text';
import { radius, space, touchTarget, useColors } from './theme';

export function Segmented<Value extends string | number>(props: ChoiceProps<Value>) {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      style={[styles.track, { backgroundColor: colors.line }]}
    >
      {props.options.map(({ value, label }) => {
        const selected = value === props.value;
        return (
          <Press
            key={value}
            role="radio"
            aria-checked={selected}
            onPress={() => props.onChange(value)}
            style={styles.target}
          >
            <View style={[styles.segment, selected && { backgroundColor: colors.card }]}>
              <Text variant="label" color={selected ? 'text' : 'muted'} center>
                {label}
              </Text>
            </View>
          </Press>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.button },
  target: { flexGrow: 1, minHeight: touchTarget, padding: 3, borderRadius: radius.button },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.button - 3,
  },
});
