import { useEffect } from 'react';
import type { MediaItem } from '../../data/media/records';
import { ItemButtons, type ItemActions } from './ItemButtons';
import { MediaViewer } from './MediaViewer';

const prefetchDistance = 3;

interface GalleryProps {
  items: readonly MediaItem[];
  /** Renders nothing unless `items` contains this id, so removing the item closes the viewer. */
  openId: string | null;
  actions: ItemActions;
  onOpen: (itemId: string | null) => void;
  loadMore?: () => void;
}

/** A MediaViewer that pages through `items`. */
export function Gallery({ items, openId, actions, onOpen, loadMore }: GalleryProps) {
  const index = items.findIndex(({ id }) => id === openId);
  const item = items[index];
  const isNearEnd = item !== undefined && index + prefetchDistance >= items.length;
  useEffect(() => {
    if (isNearEnd) loadMore?.();
  }, [isNearEnd, loadMore]);
  if (!item) return null;

  const closeViewer = () => onOpen(null);
  function onStep(step: number) {
    const nextItem = items[index + step];
    if (nextItem) onOpen(nextItem.id);
  }
  return (
    <MediaViewer
      media={item}
      paging={{ index, count: items.length, hasMore: Boolean(loadMore), onStep }}
      actions={<ItemButtons {...actions} item={item} onCloseViewer={closeViewer} />}
      onClose={closeViewer}
    />
  );
}
