import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColors, type ColorName } from './theme';

export type Glyph = LucideIcon;

type Props = { glyph: Glyph; size?: number; color?: ColorName };

/** Decoration only: the text or label beside it carries the meaning. */
export function Icon({ glyph: Shape, size = 20, color = 'text' }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Shape size={size} color={colors[color]} />
    </View>
  );
}
