import { useState } from 'react';
import { watchSeatAlerts } from '../../api/booking/bookings';
import { call } from '../../api/call';
import { mapLoadable } from '../../data/loadable';
import { getBookableDays } from '../../domain/booking/days';
import type { Slot } from '../../domain/booking/slots';
import { shiftDay, shiftMonth } from '../../domain/time';
import { useAccount } from '../account/useAccount';
import { useClashCheck } from '../calendar/useClashCheck';
import { useLive } from '../useLive';
import { useNow } from '../useNow';
import { useSlotOptions, type SlotQuery } from './useSlotOptions';

/** State and data for `SlotPicker`: slots from a chosen day to the end of the following month. */
export function useSlotPicker(query: SlotQuery, initialDay = '') {
  const { proId, timeZone, childIds, ignoredBookingIds } = query;
  const { user } = useAccount();
  const bookableDays = getBookableDays(useNow(), timeZone);
  const [requestedDay, setRequestedDay] = useState(initialDay);
  const [selectedStart, setSelectedStart] = useState<Date | null>(null);

  const firstDay = requestedDay > bookableDays.first ? requestedDay : bookableDays.first;
  const month = firstDay.slice(0, 7);
  const lastDay = shiftDay(`${shiftMonth(month, 2)}-01`, -1);
  const slots = useSlotOptions(query, { first: firstDay, last: lastDay });
  const getClash = useClashCheck(month, [...childIds], ignoredBookingIds[0]);
  const alertTimes = mapLoadable(useLive(watchSeatAlerts(user.id, proId)), (alerts) =>
    alerts.map(({ start }) => +start),
  );

  return {
    timeZone,
    bookableDays,
    firstDay,
    slots,
    selectedSlot: slots.data?.find(
      (slot) => slot.state === 'open' && +slot.start === selectedStart?.getTime(),
    ),
    getClash,
    hasSeatAlert: (slot: Slot) => alertTimes.data?.includes(+slot.start) ?? false,
    onSelectStart: setSelectedStart,
    onJumpToDay: setRequestedDay,
    onSetSeatAlert: (slot: Slot, on: boolean) =>
      call('setSeatAlert', { proId, start: slot.start.toISOString(), seats: childIds.length, on }),
  };
}
