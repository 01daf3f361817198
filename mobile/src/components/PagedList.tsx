import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Pages } from '../data/queries/hooks';
import { gap } from '../theme';
import { FAB_CLEARANCE } from '../ui/Fab';
import { Loading } from '../ui/Loading';
import { Column } from '../ui/Stack';
import { QueryView } from './QueryView';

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
            <FlashList<Item | undefined>
              data={items}
              // Just after the list shrinks, FlashList may still ask for a row past its end.
              keyExtractor={(item, index) => item?.id ?? String(index)}
              renderItem={({ item }) => (item ? renderItem(item) : null)}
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
