import { Fragment, useImperativeHandle, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

type Props<Item> = {
  data: Item[];
  keyExtractor: (item: Item, index: number) => string;
  renderItem: (row: { item: Item; index: number }) => ReactNode;
  ListHeaderComponent?: ReactNode;
  ListEmptyComponent?: ReactNode;
  ListFooterComponent?: ReactNode;
  ref?: Ref<object>;
};

/** Stands in for Legend List, and draws every row at once. */
export function LegendList<Item>({ data, keyExtractor, renderItem, ref, ...parts }: Props<Item>) {
  useImperativeHandle(ref, () => ({ scrollToIndex: jest.fn(), scrollToEnd: jest.fn() }));
  return (
    <View>
      {parts.ListHeaderComponent}
      {data.length === 0 && parts.ListEmptyComponent}
      {data.map((item, index) => (
        <Fragment key={keyExtractor(item, index)}>{renderItem({ item, index })}</Fragment>
      ))}
      {parts.ListFooterComponent}
    </View>
  );
}
