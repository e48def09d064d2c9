import { pathTo } from '../../data/links';
import { maxFilesInDelivery } from '../../data/media/limits';
import type { Delivery, MediaItem } from '../../data/media/records';
import { Refusal } from '../../data/refusal';
import { getBookingStatus } from '../../domain/booking/status';
import { sum } from '../../domain/lists';
import { formatGigTitle } from '../../domain/media/labels';
import { dayIn } from '../../domain/time';
import { requireNotBarred } from '../account/standing';
import type { CallContext } from '../core/context';
import { handler } from '../core/handler';
import { notify } from '../core/notify';
import { notFound, read, ref } from '../core/store';
import { defineStep, runTransactionWithTask } from '../core/tasks';
import { waitForAll } from '../core/waitForAll';
import { getGigSummary, adjustCounts } from './albums';
import { requireMediaUrls } from './mediaUrls';

const notifyDeliveryStep = defineStep('notifyDelivery', async (context, bookingId: string) => {
  const delivery = await read(ref('deliveries', bookingId));
  if (!delivery) return;
  await notify(context, delivery.guardianIds, {
    // The key limits a delivery to one notice per day.
    key: `delivery/${bookingId}/${dayIn(context.now, delivery.timeZone)}`,
    topic: 'bookings',
    title: `${delivery.proName} delivered new files`,
    body: formatGigTitle(delivery),
    path: pathTo('Delivery', bookingId),
    aboutIds: [delivery.proId, ...delivery.childIds],
  });
});

/** Idempotent by `itemId`. A lapsed pro may call it, so that a family still gets its files. */
export const deliverFile = handler(
  'deliverFile',
  { roles: ['media'], limit: { perHour: 2000 } },
  async (context, { itemId, bookingId, ...file }) => {
    const { caller, now } = context;
    await requireNotBarred(context);

    await runTransactionWithTask(context, async (tx) => {
      const [booking, existingItem, existingDelivery] = await waitForAll([
        read(ref('bookings', bookingId), tx),
        read(ref('mediaItems', itemId), tx),
        read(ref('deliveries', bookingId), tx),
        requireMediaUrls({ url: file.url, thumbnailUrl: file.thumbnailUrl }, tx),
      ]);
      if (booking?.proId !== caller.id) throw notFound('gig');
      if (getBookingStatus(booking, now) !== 'completed') {
        throw new Refusal('not-completed', 'Files can be delivered once a gig is completed.');
      }
      if (booking.childIds.length === 0 || booking.guardianIds.length === 0) {
        throw new Refusal('family-gone', 'This family can no longer receive files for this gig.');
      }
      if (existingItem?.bookingId === bookingId) return [];
      if (existingItem) throw notFound('file');

      const emptyDelivery = { bookingId, counts: { photo: 0, video: 0 }, coverUrl: null };
      const delivery: Delivery = {
        ...emptyDelivery,
        ...existingDelivery,
        ...getGigSummary(booking, existingDelivery),
      };
      if (sum(Object.values(delivery.counts)) >= maxFilesInDelivery) {
        throw new Refusal('delivery-full', `A delivery holds up to ${maxFilesInDelivery} files.`);
      }
      const item = { ...file, id: itemId, ownerId: caller.id, bookingId };
      tx.create(ref('mediaItems', itemId), { ...item, caption: '', createdAt: now });
      tx.set(ref('deliveries', bookingId), {
        ...delivery,
        counts: adjustCounts(delivery, file, 1),
        coverUrl: delivery.coverUrl ?? file.thumbnailUrl,
      });
      return [notifyDeliveryStep(bookingId)];
    });
  },
);

/** Returns the caller's delivered item `itemId`, or undefined if it does not exist. */
async function readOwnFile(context: CallContext, itemId: string): Promise<MediaItem | undefined> {
  await requireNotBarred(context);
  const item = await read(ref('mediaItems', itemId));
  if (item && (item.ownerId !== context.caller.id || !item.bookingId)) throw notFound('file');
  return item;
}

export const captionDeliveredFile = handler(
  'captionDeliveredFile',
  { roles: ['media'] },
  async (context, { itemId, caption }) => {
    if (!(await readOwnFile(context, itemId))) throw notFound('file');
    await ref('mediaItems', itemId).update({ caption });
  },
);
