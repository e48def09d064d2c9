import type { bookingCalls } from '../../data/booking/calls';
import type { Area } from '../core/area';
import { onAvailabilityWritten } from './availabilityTrigger';
import { cancelBooking, decideLateFee, respondBooking, respondSeries } from './responses';
import { requestMove, respondMove, withdrawMove } from './moves';
import { setAutoConfirm } from './regulars';
import { createBooking, createSeries } from './requests';
import { clearSeatAlerts, setSeatAlert } from './seatAlerts';
import { settleBookings } from './settleBookings';

export const bookingArea = {
  handlers: {
    createBooking,
    createSeries,
    respondBooking,
    respondSeries,
    cancelBooking,
    decideLateFee,
    requestMove,
    respondMove,
    withdrawMove,
    setAutoConfirm,
    setSeatAlert,
  },
  triggers: { onAvailabilityWritten },
  jobs: { settleBookings, clearSeatAlerts },
} satisfies Area<typeof bookingCalls>;
