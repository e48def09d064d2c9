import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { adultRoles } from '../../data/account/records';
import { bookableRoles } from '../../domain/booking/sides';
import type { AreaTabs, Routes } from '../types';
import { AvailabilityRoute, BlockDatesRoute, WeeklyHoursRoute } from './availabilityRoutes';
import { BookingReceiptRoute } from './BookingReceiptRoute';
import { BookingRoute } from './BookingRoute';
import { BookRoute } from './BookRoute';
import { MyBookingsRoute, ProBookingsRoute } from './listRoutes';
import { MoveBookingRoute } from './MoveBookingRoute';
import type { BookingParams } from './params';

export const bookingRoutes: Routes<BookingParams> = {
  Book: { component: BookRoute, audience: adultRoles },
  BookingReceipt: { component: BookingReceiptRoute, audience: adultRoles },
  Booking: { component: BookingRoute, audience: [...adultRoles, 'child'] },
  MoveBooking: { component: MoveBookingRoute, audience: adultRoles },
  MyBookings: { component: MyBookingsRoute, audience: adultRoles },
  Availability: { component: AvailabilityRoute, audience: bookableRoles },
  WeeklyHours: { component: WeeklyHoursRoute, audience: ['trainer'] },
  BlockDates: { component: BlockDatesRoute, audience: bookableRoles },
};

export const bookingTabs = {
  Bookings: { component: ProBookingsRoute, icon: ClipboardList },
} satisfies AreaTabs;
