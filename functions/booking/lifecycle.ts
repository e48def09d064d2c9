import { isDeepStrictEqual } from 'node:util';
import type { Query } from 'firebase-admin/firestore';
import type { Booking } from '../../data/booking/records';
import { standingOf } from '../../domain/account/standing';
import {
  cancelIfOpen,
  removeChild,
  removeUser,
  syncChildren,
} from '../../domain/booking/participants';
import { applyToSeries, getThreadBookingId } from '../../domain/booking/series';
import { openStatuses } from '../../domain/booking/status';
import { chunked, grouped, unique } from '../../domain/lists';
import { attemptEach } from '../core/attemptEach';
import type { Context } from '../core/context';
import type { Lifecycle } from '../core/lifecycle';
import { repeatWhileChanged } from '../core/repeatWhileChanged';
import { collection, deleteByQuery, readAll, ref } from '../core/store';
import { updateBookings } from './bookingStore';

const queryByPro = (proId: string) => collection('bookings').where('proId', '==', proId);
const queryByParent = (parentId: string) =>
  collection('bookings').where('parentId', '==', parentId);
const queryByGuardian = (uid: string) =>
  collection('bookings').where('guardianIds', 'array-contains', uid);
const queryByChild = (childId: string) =>
  collection('bookings').where('childIds', 'array-contains', childId);

const queryOwnRecords = (uid: string) => ({
  weeklyHours: collection('availability').where('trainerId', '==', uid),
  blockedDates: collection('blockedDates').where('trainerId', '==', uid),
  regulars: collection('regulars').where('proId', '==', uid),
  seatAlerts: collection('seatAlerts').where('userId', '==', uid),
});

const editsPerBatch = 50;

/** Status changes commit one series at a time, so that each series sends one notice. */
async function updateAll(
  context: Context,
  bookings: Booking[],
  transition: (booking: Booking) => Booking,
) {
  const stale = bookings.filter((booking) => !isDeepStrictEqual(transition(booking), booking));
  const advanced = stale.filter((booking) => transition(booking).sequence !== booking.sequence);
  const edited = stale.filter((booking) => !advanced.includes(booking));
  const batches = [
    ...grouped(advanced, getThreadBookingId).values(),
    ...chunked(edited, editsPerBatch),
  ];
  await attemptEach(batches, async (batch) => {
    const ids = unique(batch.map(({ id }) => id));
    await updateBookings(context, { ids, plan: (current) => applyToSeries(current, transition) });
  });
}

async function updateName(bookings: Query<Booking>, field: 'proName' | 'parentName', name: string) {
  const stale = (await readAll(bookings)).filter((booking) => booking[field] !== name);
  await Promise.all(stale.map(({ id }) => ref('bookings', id).update({ [field]: name })));
}

export const bookingLifecycle: Lifecycle = {
  async userChanged(_, { id, name }) {
    await updateName(queryByPro(id), 'proName', name);
    await updateName(queryByParent(id), 'parentName', name);
  },

  async proChanged(context, pro) {
    if (standingOf(pro, context.now) !== 'barred') return;
    const open = await readAll(queryByPro(pro.id).where('status', 'in', openStatuses));
    await updateAll(context, open, (booking) => cancelIfOpen(booking, 'pinnie', context.now));
  },

  // A shared booking also copies its other children, who can change during this run.
  childChanged: (context, child) =>
    repeatWhileChanged(async (readSource) => {
      const bookings = await readAll(queryByChild(child.id));
      const childIds = unique(bookings.flatMap((booking) => booking.childIds));
      const records = await Promise.all(childIds.map((id) => readSource(ref('children', id))));
      const children = records.filter((record) => record !== undefined);
      // `eraseChild` updates the bookings of a child who was deleted during this run.
      if (!children.some(({ id }) => id === child.id)) return;
      await updateAll(context, bookings, (booking) => syncChildren(booking, children, context.now));
    }),

  async eraseChild(context, child) {
    const bookings = await readAll(queryByChild(child.id));
    await updateAll(context, bookings, (booking) => removeChild(booking, child.id, context.now));
  },

  async eraseUser(context, { id }) {
    const queries: Query[] = [
      ...Object.values(queryOwnRecords(id)),
      collection('regulars').where('parentId', '==', id),
      collection('seatAlerts').where('proId', '==', id),
    ];
    await Promise.all(queries.map(deleteByQuery));
    const bookings = await Promise.all(
      [queryByPro, queryByParent, queryByGuardian].map((buildQuery) => readAll(buildQuery(id))),
    );
    await updateAll(context, bookings.flat(), (booking) => removeUser(booking, id, context.now));
  },

  async exportChild(child) {
    // Another guardian's booking can name a child whom `child.parentId` no longer guards.
    const bookings = await readAll(queryByChild(child.id));
    return { bookings: bookings.filter(({ guardianIds }) => guardianIds.includes(child.parentId)) };
  },

  async exportUser({ id }) {
    const sections: Record<string, Query> = {
      bookings: queryByGuardian(id),
      ...queryOwnRecords(id),
    };
    const sectionEntries = Object.entries(sections).map(async ([name, query]) => [
      name,
      await readAll(query),
    ]);
    // A pro's export omits all data about the families.
    const appointments = (await readAll(queryByPro(id))).map(
      ({ start, end, place, status, priceCents }) => ({
        start,
        end,
        place,
        status,
        priceCents,
      }),
    );
    return {
      ...Object.fromEntries(await Promise.all(sectionEntries)),
      bookingsAsPro: appointments,
    };
  },
};
