import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, useColors, useTextScale, type Space } from './theme';

type Props = ViewProps & {
  gap?: Space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  grow?: boolean;
};

export function Column({ gap = 'md', align, justify, grow, style, ...rest }: Props) {
  const layout = {
    gap: gap === 'none' ? 0 : space[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...rest} style={[layout, grow && { flex: 1 }, style]} />;
}

export function Row({ wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return (
    <Column
      gap="sm"
      align="center"
      {...rest}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}

/** An equal share of a row. If the row wraps, that is never too little for a word. */
export function useShare(): ViewStyle {
  return { flexGrow: 1, flexShrink: 1, flexBasis: 110 * useTextScale() };
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().line }} />;
}
