import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider } from './layout';
import { Press } from './press';
import { OnBrand, radius, space, useColors, type Space } from './theme';

type Props = Pick<ViewProps, 'style' | 'testID' | 'aria-label' | 'children'> & {
  /** Dark green. Text, icons and buttons inside adapt their colours. */
  brand?: boolean;
  gap?: Space;
  /** Makes the whole card one button, so it can hold no other. */
  onPress?: () => unknown;
};

export function Card({ brand = false, gap = 'sm', onPress, style, children, ...rest }: Props) {
  const colors = useColors();
  const surface = brand
    ? { backgroundColor: colors.brand, borderColor: colors.brand }
    : { backgroundColor: colors.card, borderColor: colors.line };
  const props = { ...rest, style: [styles.card, surface, { gap: space[gap] }, style] };
  const content = <OnBrand value={brand}>{children}</OnBrand>;
  if (!onPress) return <View {...props}>{content}</View>;
  return (
    <Press {...props} onPress={onPress}>
      {content}
    </Press>
  );
}

/** A card of rows, with a line between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={typeof row === 'object' && 'key' in row ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, borderRadius: radius.card, borderWidth: 1 },
  group: { paddingVertical: space.sm },
});
