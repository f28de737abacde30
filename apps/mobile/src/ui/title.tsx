import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { scaleToFit, wordWidth } from './fit';
import { Row } from './layout';
import { Text } from './text';
import { FIXED_TEXT_SCALE, typography, useTextScale } from './theme';

/** A word that needs smaller type than this may break. */
const SMALLEST_SCALE = 0.5;

/** A narrower window is a zoomed one, where a title is held back as it is under large text. */
const WIDTH_AT_FULL_SIZE = 280;

type Props = {
  text: string;
  level: 1 | 2;
  variant?: 'display' | 'title';
  overline?: string;
  /** How much of the window's width goes to gutters, and to a Back or Close button. */
  inset: number;
  /** Stands beside the heading, or under it where a word needs the room. */
  action?: ReactNode;
};

/** The heading of a screen or a sheet. It gets smaller rather than break a word. */
export function Title({ text, level, variant = 'title', overline, inset, action }: Props) {
  const { fontSize, lineHeight } = typography[variant];
  const { width } = useWindowDimensions();
  const room = width - inset;
  const wanted = Math.min(useTextScale(), FIXED_TEXT_SCALE, width / WIDTH_AT_FULL_SIZE);
  const scale = Math.max(SMALLEST_SCALE, scaleToFit(text, fontSize, room, wanted));
  const size = { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
  return (
    <Row wrap grow gap="xs" justify="flex-end">
      <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: wordWidth(text, size.fontSize) }}>
        {overline ? (
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
            {overline}
          </Text>
        ) : null}
        <Text
          role="heading"
          aria-level={level}
          variant={variant}
          allowFontScaling={false}
          style={size}
        >
          {text}
        </Text>
      </View>
      {action ? <Row gap="xs">{action}</Row> : null}
    </Row>
  );
}
