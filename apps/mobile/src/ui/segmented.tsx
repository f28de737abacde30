import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ChoiceProps } from './chip';
import { lineWidth } from './fit';
import { Press } from './press';
import { Text } from './text';
import { radius, space, touchTarget, typography, useColors, useTextScale } from './theme';

export function Segmented<Value extends string | number>(props: ChoiceProps<Value>) {
  const colors = useColors();
  // Short words get equal shares, so that two of these line up. Long ones need what they can get.
  const room = useWindowDimensions().width / props.options.length - 2 * space.lg;
  const fontSize = typography.label.fontSize * useTextScale();
  const isShort = props.options.every(({ label }) => lineWidth(label, fontSize) < room - space.md);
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
            style={[styles.target, isShort && styles.equal]}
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
  equal: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.button - 3,
  },
});
