/** Album operations shared by calls, takedowns and erasure. */
import type { Booking } from '../../data/booking/records';
import type { Album, Delivery, GigSummary, MediaItem } from '../../data/media/records';
import { getAlbumDirectory } from '../../domain/media/paths';
import type { Context } from '../core/context';
import { collection, db, deleteByQuery, read, readAll, ref } from '../core/store';

export const getGigAlbum = ({ id, proId }: GigSummary): Album => ({
  ownerId: proId,
  bookingId: id,
});

export const queryAlbumItems = ({ ownerId, bookingId }: Album) =>
  collection('mediaItems').where('ownerId', '==', ownerId).where('bookingId', '==', bookingId);

/** An existing `delivery` keeps its `childIds`, because a child's erasure finds it by them. */
export function getGigSummary(booking: Booking, delivery?: Delivery): GigSummary {
  const { id, proId, proName, childNames, guardianIds, start, timeZone, place } = booking;
  const { childIds } = delivery ?? booking;
  return { id, proId, proName, childIds, childNames, guardianIds, start, timeZone, place };
}

export const adjustCounts = (
  { counts }: Delivery,
  { type }: Pick<MediaItem, 'type'>,
  delta: 1 | -1,
) => ({
  ...counts,
  [type]: counts[type] + delta,
});

/** Call it after deleting the item's files, so that a retry can still derive their paths. */
export async function deleteItemRecord(item: MediaItem): Promise<void> {
  await db.runTransaction(async (tx) => {
    if (!(await read(ref('mediaItems', item.id), tx))) return;
    const delivery = item.bookingId && (await read(ref('deliveries', item.bookingId), tx));
    if (delivery) {
      const oldestItems = await readAll(queryAlbumItems(item).orderBy('createdAt').limit(2), tx);
      const cover = oldestItems.find(({ id }) => id !== item.id);
      const deliveryRef = ref('deliveries', delivery.id);
      if (!cover) tx.delete(deliveryRef);
      else
        tx.update(deliveryRef, {
          counts: adjustCounts(delivery, item, -1),
          coverUrl: cover.thumbnailUrl,
        });
    }
    tx.delete(ref('mediaItems', item.id));
  });
}

export async function removeAlbum({ services }: Context, album: Album): Promise<void> {
  await services.mediaStore?.remove(getAlbumDirectory(album));
  await deleteByQuery(queryAlbumItems(album));
  if (album.bookingId) await ref('deliveries', album.bookingId).delete();
}
