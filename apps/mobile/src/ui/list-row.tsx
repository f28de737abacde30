import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Press, type PressProps } from './press';
import { Text } from './text';
import { space, touchTarget, useIsCramped, useTextScale } from './theme';

export type ListRowProps = Omit<PressProps, 'children'> & {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  leading?: ReactNode;
  /** A row that can be pressed shows a chevron here unless something else is given. */
  trailing?: ReactNode;
  /** The larger title of a card's first row. */
  prominent?: boolean;
  danger?: boolean;
};

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, leading, trailing, prominent, danger, style, ...rest } = props;
  const color = danger ? 'danger' : 'text';
  // What trails moves to a line of its own before the words get narrower than this.
  const flexBasis = 84 * useTextScale();
  const chevron = !useIsCramped() && <Icon glyph={ChevronRight} />;
  const content = (
    <>
      {icon ? <Icon glyph={icon} color={color} /> : leading}
      <View style={[styles.words, Boolean(trailing) && { flexBasis }]}>
        <Text variant={prominent ? 'heading' : 'label'} color={color}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {trailing === undefined && rest.onPress ? chevron : trailing}
    </>
  );
  if (rest.onPress) {
    return (
      <Press {...rest} style={[styles.row, style]}>
        {content}
      </Press>
    );
  }
  return (
    <View testID={rest.testID} style={[styles.row, style]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.md - 2,
    rowGap: space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
});
