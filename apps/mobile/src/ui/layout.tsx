import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, useColors, type Space } from './theme';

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

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().line }} />;
}
