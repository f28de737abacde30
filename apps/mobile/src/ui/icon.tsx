import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { FIXED_TEXT_SCALE, useColors, useTextScale, type ColorName } from './theme';

export type Glyph = LucideIcon;

type Props = { glyph: Glyph; size?: number; color?: ColorName };

/** Decoration only: the text or label beside it carries the meaning. */
export const Icon = memo(function Icon({ glyph: Shape, size = 20, color = 'text' }: Props) {
  const colors = useColors();
  const scale = Math.min(useTextScale(), FIXED_TEXT_SCALE);
  return (
    <View aria-hidden>
      <Shape size={size * scale} color={colors[color]} />
    </View>
  );
});
