import { call } from '../../api/call';
import { captionPortfolioItem } from '../../api/media/portfolio';
import type { MediaItem } from '../../data/media/records';

export const ownerActions = {
  /** Portfolio items are written directly. Delivered items are shared, so the server writes them. */
  onSaveCaption: ({ id, bookingId }: MediaItem, caption: string): Promise<void> =>
    bookingId
      ? call('captionDeliveredFile', { itemId: id, caption })
      : captionPortfolioItem(id, caption),
  onRemove: ({ id }: MediaItem): Promise<void> => call('removeMediaItem', { itemId: id }),
};
