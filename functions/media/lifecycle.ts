import { FieldValue, type Query } from 'firebase-admin/firestore';
import type { Child } from '../../data/family/records';
import type { Delivery } from '../../data/media/records';
import { withoutName } from '../../domain/withoutName';
import type { Lifecycle } from '../core/lifecycle';
import { collection, db, pagesOf, read, readAll, readByIds, ref } from '../core/store';
import { getGigAlbum, getGigSummary, queryAlbumItems, removeAlbum } from './albums';

const queryProDeliveries = (proId: string) => collection('deliveries').where('proId', '==', proId);
const queryDeliveriesContaining = (field: 'childIds' | 'guardianIds', id: string) =>
  collection('deliveries').where(field, 'array-contains', id);

async function forEachDelivery(
  deliveries: Query<Delivery>,
  action: (delivery: Delivery) => Promise<void>,
) {
  for await (const page of pagesOf(deliveries, 20)) await Promise.all(page.map(action));
}

/** Copies the booking's current fields. `bookingLifecycle` runs earlier and updates them. */
const syncWithBooking = ({ id }: Delivery) =>
  db.runTransaction(async (tx) => {
    const booking = await read(ref('bookings', id), tx);
    const delivery = await read(ref('deliveries', id), tx);
    if (booking && delivery)
      tx.set(ref('deliveries', id), { ...delivery, ...getGigSummary(booking, delivery) });
  });

/** Removes `name` from the captions and file names of a delivery that other family members keep. */
async function redactName(delivery: Delivery, name: string) {
  for await (const page of pagesOf(queryAlbumItems(getGigAlbum(delivery)))) {
    await Promise.all(
      page.map((item) =>
        ref('mediaItems', item.id).update({
          caption: withoutName(item.caption, name),
          name: withoutName(item.name, name),
        }),
      ),
    );
  }
  await syncWithBooking(delivery);
}

async function removeChild(delivery: Delivery, child: Child) {
  await redactName(delivery, child.firstName);
  await ref('deliveries', delivery.id).update({ childIds: FieldValue.arrayRemove(child.id) });
}

async function readBookedDeliveries(parentId: string): Promise<Delivery[]> {
  const gigs = await readAll(
    collection('bookings').where('parentId', '==', parentId).where('kind', '==', 'media'),
  );
  return readByIds(
    'deliveries',
    gigs.map(({ id }) => id),
  );
}

const hasOnlyChild = ({ childIds }: Delivery, child: Child) =>
  childIds.every((id) => id === child.id);

export const mediaLifecycle: Lifecycle = {
  async userChanged(_, user) {
    if (user.role === 'media') await forEachDelivery(queryProDeliveries(user.id), syncWithBooking);
  },

  childChanged: (_, child) =>
    forEachDelivery(queryDeliveriesContaining('childIds', child.id), syncWithBooking),

  eraseChild: (context, child) =>
    forEachDelivery(queryDeliveriesContaining('childIds', child.id), (delivery) =>
      hasOnlyChild(delivery, child)
        ? removeAlbum(context, getGigAlbum(delivery))
        : removeChild(delivery, child),
    ),

  async eraseUser(context, user) {
    await forEachDelivery(queryDeliveriesContaining('guardianIds', user.id), (delivery) =>
      redactName(delivery, user.name),
    );
    // Where the child has another guardian, `guardianIds` no longer contains `user.id`.
    for (const delivery of await readBookedDeliveries(user.id)) {
      await redactName(delivery, user.name);
    }
    if (user.role !== 'media') return;
    await forEachDelivery(queryProDeliveries(user.id), (delivery) =>
      removeAlbum(context, getGigAlbum(delivery)),
    );
    await removeAlbum(context, { ownerId: user.id, bookingId: null });
  },

  async exportChild(child) {
    const deliveries = await readAll(queryDeliveriesContaining('childIds', child.id));
    const withFiles = deliveries.map(async (delivery) => {
      const { proName, start, place } = delivery;
      return {
        proName,
        start,
        place,
        files: await readAll(queryAlbumItems(getGigAlbum(delivery))),
      };
    });
    return { deliveries: await Promise.all(withFiles) };
  },

  exportUser: async (user) => ({
    portfolio: await readAll(queryAlbumItems({ ownerId: user.id, bookingId: null })),
  }),
};
