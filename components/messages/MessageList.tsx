import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, ScrollView } from 'react-native';
import { Banner, EmptyState, LoadStatus, Spinner, type EmptyStateProps } from '..';
import type { Paged } from '../../data/loadable';
import type { TimelineItem } from '../../domain/messages/timeline';
import { space } from '../../theme';

// A new message scrolls into view only if the list is within this many points of the newest row.
const scrollAnchor = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface MessageListProps {
  /** Newest first. */
  items: TimelineItem[];
  history: Paged<unknown>;
  empty: EmptyStateProps;
  renderItem: (item: TimelineItem) => ReactElement;
}

/** An inverted list: it opens at the newest message and loads older pages at the top. */
export function MessageList({ items, history, empty, renderItem }: MessageListProps) {
  const listRef = useRef<FlatList<TimelineItem>>(null);
  const newestPendingId = items[0]?.status === 'pending' ? items[0].id : null;
  useEffect(() => {
    if (newestPendingId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestPendingId]);

  if (items.length === 0) {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={{ padding: space.lg, gap: space.md }}>
        <LoadStatus state={history} />
        {history.data && <EmptyState {...empty} />}
      </ScrollView>
    );
  }
  return (
    <FlatList
      ref={listRef}
      inverted
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      initialNumToRender={15}
      onEndReached={history.loadMore}
      onEndReachedThreshold={0.5}
      maintainVisibleContentPosition={scrollAnchor}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={{ paddingHorizontal: space.lg, paddingVertical: space.md }}
      ListFooterComponent={<HistoryStatus history={history} />}
    />
  );
}

function HistoryStatus({ history }: Pick<MessageListProps, 'history'>) {
  if (history.loading) return <Spinner />;
  if (!history.error) return null;
  const retry = { label: 'Try again', onPress: history.retry };
  return <Banner message="Some messages didn’t load." action={retry} />;
}
