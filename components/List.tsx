import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import type { Paged } from '../data/loadable';
import { space } from '../theme';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Stack } from './layout';
import { LoadStatus, Spinner } from './Loaded';

interface ListProps<Item> {
  state: Paged<Item>;
  renderItem: (item: Item, index: number) => ReactElement | null;
  empty: EmptyStateProps;
  /** Above the rows, and scrolling with them. */
  header?: ReactNode;
  /** Hidden during the first load, so that the rows do not move it under a finger. */
  footer?: ReactNode;
}

// With a container `gap`, FlatList finds no row at a scroll offset between rows and can stay blank.
function RowSeparator() {
  return <View style={{ height: space.sm }} />;
}

/** A virtualised, paged list with its loading, empty and error states. Put it in `<Screen fixed>`. */
export function List<Item extends { id: string }>(props: ListProps<Item>) {
  const { state, renderItem, empty, header, footer } = props;
  const isFirstLoad = state.loading && !state.data;
  return (
    <FlatList
      data={state.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      onEndReached={state.loadMore}
      onEndReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={{ padding: space.lg, paddingTop: space.xs }}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponentStyle={{ paddingBottom: space.sm }}
      ListFooterComponentStyle={{ paddingTop: space.sm }}
      ListHeaderComponent={
        <Stack>
          {header}
          {!state.isPastFirstPage && <LoadStatus state={state} />}
        </Stack>
      }
      ListEmptyComponent={state.data && !state.loading ? <EmptyState {...empty} /> : null}
      ListFooterComponent={
        <Stack>
          {state.data && state.loading && <Spinner />}
          {state.isPastFirstPage && <LoadStatus state={state} />}
          {!isFirstLoad && footer}
        </Stack>
      }
    />
  );
}
