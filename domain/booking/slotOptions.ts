/** Slots as a family sees them: each with its free seats and whether it can be picked. */
import type { Booking, Hold } from '../../data/booking/records';
import { dayIn, shiftDay } from '../time';
import { counted } from '../words';
import type { DayRange } from './days';
import {
  countSeatsLeft,
  findOverlappingHolds,
  getBookingHolds,
  getSlotPlace,
  omitBookingHolds,
} from './holds';
import { hasSamePrice } from './moves';
import { listWeeklyStarts } from './series';
import { listSlots, type Schedule, type Slot } from './slots';

type SlotState = 'open' | 'full' | 'childBooked' | 'current' | 'priceDiffers';

export interface SlotOption extends Slot {
  seatsLeft: number;
  state: SlotState;
}

interface SlotSources extends Schedule {
  holds: readonly Hold[];
  familyBookings: readonly Booking[];
}

export interface SlotRequest {
  childIds: readonly string[];
  /** Bookings whose holds do not count: the ones being submitted or moved. */
  ignoredBookingIds: readonly string[];
  movingBooking?: Booking;
}

export function listSlotOptions(
  sources: SlotSources,
  days: DayRange,
  { childIds, ignoredBookingIds, movingBooking }: SlotRequest,
  now: Date,
): SlotOption[] {
  const ignoredBookings = sources.familyBookings.filter(({ id }) => ignoredBookingIds.includes(id));
  const proHolds = omitBookingHolds(sources.holds, ignoredBookings);
  const childHolds = sources.familyBookings
    .filter((booking) => !ignoredBookings.includes(booking))
    .filter((booking) => booking.childIds.some((childId) => childIds.includes(childId)))
    .flatMap(getBookingHolds);

  function getState(slot: Slot, seatsLeft: number): SlotState {
    if (movingBooking && +movingBooking.start === +slot.start) return 'current';
    if (movingBooking && !hasSamePrice(movingBooking, slot)) return 'priceDiffers';
    if (findOverlappingHolds(slot, childHolds, now).length > 0) return 'childBooked';
    return seatsLeft < childIds.length ? 'full' : 'open';
  }

  return listSlots(sources, days, now).map((slot) => {
    const seatsLeft = countSeatsLeft(slot, proHolds, now);
    const place = getSlotPlace(slot, proHolds, now);
    return { ...slot, place, seatsLeft, state: getState(slot, seatsLeft) };
  });
}

export function formatSlotState({ state, seatsLeft }: SlotOption): string {
  const seats = `${counted(seatsLeft, 'seat')} left`;
  const labels: Record<SlotState, string> = {
    open: seats,
    full: seatsLeft === 0 ? 'Full' : `Only ${seats}`,
    childBooked: 'Already booked',
    current: 'Current time',
    priceDiffers: 'Different price',
  };
  return labels[state];
}

export interface SeriesPreview {
  openSlots: SlotOption[];
  unavailableWeeks: { day: string; reason: string }[];
}

export const getSeriesDays = (firstDay: string, weekCount: number): DayRange => ({
  first: firstDay,
  last: shiftDay(firstDay, (weekCount - 1) * 7),
});

/** Splits `weekCount` weeks from `firstStart` by availability. `options` must cover all of them. */
export function previewSeries(
  options: readonly SlotOption[],
  firstStart: Date,
  weekCount: number,
  timeZone: string,
): SeriesPreview {
  const preview: SeriesPreview = { openSlots: [], unavailableWeeks: [] };
  for (const start of listWeeklyStarts(firstStart, weekCount, timeZone)) {
    const slot = options.find((option) => +option.start === +start);
    if (slot?.state === 'open') {
      preview.openSlots.push(slot);
    } else {
      const reason = slot ? formatSlotState(slot) : 'Not offered';
      preview.unavailableWeeks.push({ day: dayIn(start, timeZone), reason });
    }
  }
  return preview;
}
