import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode, RefObject } from 'react';
import { View } from 'react-native';
import type { Paging, Query } from '@/client/query';
import { Column } from './layout';
import { usePullToRefresh } from './pull-to-refresh';
import { useScreenFrame } from './screen';
import { ShowMore } from './show-more';
import { Loaded } from './states';
import { space, type Space } from './theme';

export type ListProps<Item> = {
  /** Gives the list its loading and error states, pull to refresh and, if paged, its paging. */
  query: Query<unknown> & Partial<Paging>;
  items: readonly Item[] | undefined;
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: ReactNode;
  /** Scrolls with the list, above the first item. */
  header?: ReactNode;
  gap?: Space | 'none';
  ref?: RefObject<LegendListRef | null>;
};

/** A long list that fills a `<Screen scroll={false}>`. */
export function List<Item>(props: ListProps<Item>) {
  const { query, items = [], keyOf, renderItem, empty, header, gap = 'md', ref } = props;
  const { column, bottom } = useScreenFrame();
  const pull = usePullToRefresh(query.refresh);
  const spacing = { paddingBottom: gap === 'none' ? 0 : space[gap] };

  return (
    <LegendList
      ref={ref}
      {...pull}
      data={items}
      // Rows are memoised, and would otherwise miss what their render function closes over.
      extraData={renderItem}
      keyExtractor={keyOf}
      recycleItems={false}
      estimatedItemSize={96}
      keyboardShouldPersistTaps="handled"
      onEndReached={query.loadMore}
      // A keyboard must be able to scroll rows that hold no control.
      tabIndex={0}
      style={{ flex: 1 }}
      renderItem={({ item, index }) => (
        <View style={[column, spacing]}>{renderItem(item, index)}</View>
      )}
      ListHeaderComponent={
        <Column style={[column, { paddingTop: space.xs }, Boolean(header) && spacing]}>
          {header}
        </Column>
      }
      ListFooterComponent={
        <View style={[column, { paddingBottom: bottom }]}>
          {items.length === 0 && !query.hasMore && <Loaded query={query}>{() => empty}</Loaded>}
          <ShowMore query={query} />
        </View>
      }
    />
  );
}
