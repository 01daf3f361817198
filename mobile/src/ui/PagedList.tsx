import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Pages } from '../queries/hooks';
import { gap } from '../theme';
import { FAB_CLEARANCE } from './Fab';
import { Loading } from './Loading';
import { QueryView } from './QueryView';
import { Column } from './Stack';

interface PagedListProps<Item> {
  query: Pages<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
}

function Spacer() {
  return <View style={{ height: gap.sm }} />;
}

/** Fills a `Screen` that has `scroll={false}`, and reads the next page as the end comes near. */
export function PagedList<Item extends { id: string }>({ query, renderItem, empty }: PagedListProps<Item>) {
  return (
    <Column grow gap="sm">
      <QueryView query={query}>
        {(items) =>
          items.length === 0 ? (
            empty
          ) : (
            <FlashList
              data={items}
              keyExtractor={(item) => item.id}
              renderItem={({ item }) => renderItem(item)}
              ItemSeparatorComponent={Spacer}
              ListFooterComponent={query.hasNextPage && !query.error ? Loading : null}
              onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
              onEndReachedThreshold={1}
              // A new row at the top must come into view.
              maintainVisibleContentPosition={{ disabled: true }}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ paddingBottom: FAB_CLEARANCE }}
            />
          )
        }
      </QueryView>
    </Column>
  );
}
