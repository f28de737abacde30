import { Text as NativeText, type TextProps } from 'react-native';
import { fonts, MAX_TEXT_SCALE, typography, useColors, type ColorName } from './theme';

type Props = TextProps & {
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: keyof typeof fonts;
  center?: boolean;
  /** Takes the free width of its row, and wraps inside it. */
  grow?: boolean;
};

export function Text({ variant = 'body', color, weight, center, grow, style, ...rest }: Props) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...rest}
      style={[
        typography[variant],
        { color: colors[color ?? (variant === 'caption' ? 'muted' : 'text')] },
        weight && { fontFamily: fonts[weight] },
        center && { textAlign: 'center' },
        grow && { flex: 1 },
        style,
      ]}
    />
  );
}
