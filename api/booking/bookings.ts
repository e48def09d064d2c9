import { limit, orderBy, query, where, type QueryConstraint } from 'firebase/firestore';
import type { BookingSide } from '../../data/booking/records';
import { openStatuses } from '../../domain/booking/status';
import { liveList, liveRecord } from '../source';
import { record, records } from '../store';

const buildBookingsQuery = (side: BookingSide, uid: string, ...constraints: QueryConstraint[]) =>
  query(
    records('bookings'),
    side === 'pro' ? where('proId', '==', uid) : where('guardianIds', 'array-contains', uid),
    ...constraints,
  );

const lists = {
  awaitingPro: [where('awaitsPro', '==', true), orderBy('requestedAt')],
  requested: [where('status', '==', 'requested'), orderBy('start')],
  confirmed: [where('status', '==', 'confirmed'), orderBy('start')],
  open: [where('status', 'in', openStatuses), orderBy('start')],
  closed: [where('closedAt', '>', new Date(0)), orderBy('closedAt', 'desc')],
};

type BookingListName = keyof typeof lists;

export const watchBooking = (bookingId: string) =>
  liveRecord(record('bookings', bookingId), { stored: true });

export const watchBookings = (
  side: BookingSide,
  uid: string,
  list: BookingListName,
  count: number,
) =>
  liveList(
    `bookings/${side}/${uid}/${list}/${count}`,
    buildBookingsQuery(side, uid, ...lists[list], limit(count)),
    { stored: true },
  );

export const watchSeries = (side: BookingSide, uid: string, seriesId: string) =>
  liveList(
    `bookings/series/${seriesId}`,
    buildBookingsQuery(side, uid, where('seriesId', '==', seriesId)),
    { stored: true },
  );

export const watchOpenBookings = (side: BookingSide, uid: string) =>
  liveList(`bookings/${side}/${uid}/open`, buildBookingsQuery(side, uid, ...lists.open));

export const watchRegulars = (proId: string) =>
  liveList(`regulars/of/${proId}`, query(records('regulars'), where('proId', '==', proId)));

export const watchSeatAlerts = (uid: string, proId: string) =>
  liveList(
    `seatAlerts/${uid}/${proId}`,
    query(records('seatAlerts'), where('userId', '==', uid), where('proId', '==', proId)),
  );
