import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './card';
import { Icon } from './icon';
import { Column, Divider, Row } from './layout';
import { List, type ListProps } from './list';
import { Press } from './press';
import { Text } from './text';
import { space, useColors, useIsCramped, useIsWide } from './theme';

type TableColumn<Item> = {
  title: string;
  /** Its share of the width; 1 unless given. */
  flex?: number;
  cell: (item: Item) => ReactNode;
};

type Props<Item> = Omit<ListProps<Item>, 'renderItem' | 'gap'> & {
  columns: TableColumn<Item>[];
  /** What an item looks like on a phone, usually a ListRow. It is put in a card. */
  renderCompact: (item: Item) => ReactElement;
  onPress?: (item: Item) => unknown;
};

/** Columns on a laptop, and cards on a phone. */
export function Table<Item>({ columns, renderCompact, onPress, header, ...list }: Props<Item>) {
  const colors = useColors();
  const wide = useIsWide();
  const cramped = useIsCramped();
  if (!wide) {
    const card = (item: Item) => (
      <Card onPress={onPress && (() => onPress(item))} style={styles.compact}>
        <Row>
          <Column grow gap="sm">
            {renderCompact(item)}
          </Column>
          {onPress && !cramped && <Icon glyph={ChevronRight} />}
        </Row>
      </Card>
    );
    return <List {...list} header={header} gap="sm" renderItem={card} />;
  }

  const cells = (content: (column: TableColumn<Item>) => ReactNode) =>
    columns.map((column) => {
      const shown = content(column);
      const plain = typeof shown === 'string' || typeof shown === 'number';
      return (
        <Row key={column.title} wrap style={{ flex: column.flex ?? 1 }}>
          {plain ? <Text grow>{shown}</Text> : shown}
        </Row>
      );
    });
  const titles = cells(({ title }) => (
    <Text variant="tag" color="muted">
      {title}
    </Text>
  ));
  const row = (item: Item) => {
    const content = <Row style={styles.row}>{cells(({ cell }) => cell(item))}</Row>;
    return (
      <View style={{ backgroundColor: colors.card }}>
        {onPress ? <Press onPress={() => onPress(item)}>{content}</Press> : content}
        <Divider />
      </View>
    );
  };
  return (
    <List
      {...list}
      gap="none"
      renderItem={row}
      header={
        <Column>
          {header}
          {Boolean(list.items?.length) && <Row style={styles.titles}>{titles}</Row>}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  compact: { paddingVertical: space.sm },
  titles: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  row: { minHeight: 52, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
