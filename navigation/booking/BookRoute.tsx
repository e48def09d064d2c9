import { useState } from 'react';
import { call } from '../../api/call';
import { maxSeriesWeeks } from '../../data/booking/limits';
import type { Listing } from '../../data/discover/records';
import { day } from '../../data/fields';
import { getSeriesBookingId } from '../../domain/booking/series';
import { range } from '../../domain/lists';
import { useSeriesPreview } from '../../hooks/booking/useSeriesPreview';
import { useSlotPicker } from '../../hooks/booking/useSlotPicker';
import { useChildren } from '../../hooks/family/useChildren';
import { useDraftId } from '../../hooks/useDraftId';
import { useNow } from '../../hooks/useNow';
import { BookScreen, type SessionRequest } from '../../screens/booking/book/BookScreen';
import type { RouteProps } from '../types';
import { useAppNavigation } from '../useAppNavigation';
import { BookableTrainer } from './BookableTrainer';

export function BookRoute({ route: { params } }: RouteProps<'Book'>) {
  const initialDay = day.safeParse(params.day).data;
  return (
    <BookableTrainer proId={params.proId}>
      {(listing) => <BookFlow key={initialDay} listing={listing} initialDay={initialDay} />}
    </BookableTrainer>
  );
}

function BookFlow({ listing, initialDay }: { listing: Listing; initialDay?: string }) {
  const { ownerId: proId, timeZone } = listing;
  const navigation = useAppNavigation();
  const bookingId = useDraftId();
  const familyChildren = useChildren();
  const [pickedChildIds, setPickedChildIds] = useState<string[]>();
  const [weekCount, setWeekCount] = useState(1);

  const allChildIds = familyChildren.data?.map(({ id }) => id) ?? [];
  const childIds = pickedChildIds ?? (allChildIds.length === 1 ? allChildIds : []);
  const ignoredBookingIds = range(maxSeriesWeeks).map((index) =>
    getSeriesBookingId(bookingId, index),
  );
  const query = { proId, timeZone, childIds, ignoredBookingIds };
  const picker = useSlotPicker(query, initialDay);

  async function submitRequest({ slots, note, quotedCents }: SessionRequest) {
    const request = { proId, childIds, note, quotedCents };
    const starts = slots.map(({ start }) => start.toISOString());
    const [start] = starts;
    if (start && starts.length === 1) {
      await call('createBooking', { ...request, bookingId, kind: 'training', start });
    } else {
      await call('createSeries', { ...request, seriesId: bookingId, starts });
    }
    navigation.replace('BookingReceipt', { bookingId });
  }

  return (
    <BookScreen
      proName={listing.owner.name}
      ageGroups={listing.ageGroups}
      familyChildren={familyChildren}
      childIds={childIds}
      picker={picker}
      weekCount={weekCount}
      preview={useSeriesPreview(query, picker.selectedSlot, weekCount)}
      now={useNow()}
      onChangeChildIds={setPickedChildIds}
      onChangeWeekCount={setWeekCount}
      onAddChild={() => navigation.navigate('AddChild')}
      onSubmit={submitRequest}
    />
  );
}
