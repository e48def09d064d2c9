import { call } from '../../api/call';
import { captionPortfolioItem, removeFromPortfolio } from '../../api/media/portfolio';
import type { MediaItem } from '../../data/media/records';
import { getItemDirectory } from '../../domain/media/paths';
import { useServices } from '../handedIn';

/** Portfolio items are written directly. Delivered items are shared, so the server writes them. */
export function useOwnerActions() {
  const { mediaStore } = useServices();

  function saveCaption({ id, bookingId }: MediaItem, caption: string): Promise<void> {
    if (bookingId) return call('captionDeliveredFile', { itemId: id, caption });
    return captionPortfolioItem(id, caption);
  }

  async function removeItem(item: MediaItem): Promise<void> {
    if (item.bookingId) return call('removeDeliveredFile', { itemId: item.id });
    // The record is deleted last, so that a failed removal can be retried.
    await mediaStore?.remove(getItemDirectory(item));
    await removeFromPortfolio(item.id);
  }

  return { onSaveCaption: saveCaption, onRemove: removeItem };
}
