import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { call } from '../../api/call';
import { useFeedback } from '../../components';
import type { MenuItem } from '../../components/Menu';
import type { Booking, BookingSide } from '../../data/booking/records';
import { canMoveAt } from '../../domain/booking/moves';
import { findRequestGroup } from '../../domain/booking/series';
import { isOpenAt } from '../../domain/booking/status';
import { describeCancellationEffect } from '../../domain/booking/statusText';
import { counted } from '../../domain/words';
import { useNow } from '../../hooks/useNow';
import { useAppNavigation } from '../useAppNavigation';
import { useDecisionHandlers } from './useDecisionHandlers';

/** Menu items that move, cancel or decline `booking`, as `side` may at the moment. */
export function useBookingChanges(
  booking: Booking,
  series: Booking[],
  side: BookingSide,
): MenuItem[] {
  const { navigate } = useAppNavigation();
  const { confirm } = useFeedback();
  const { onRespond } = useDecisionHandlers();
  const now = useNow();
  const bookingId = booking.id;
  const isSeries = series.length > 1;
  const laterWeeks = series.filter((week) => week.start > booking.start && isOpenAt(week, now));

  async function cancelBooking(title: string, andLaterWeeks: boolean) {
    const isConfirmed = await confirm({
      title: `${title}?`,
      message: describeCancellationEffect(booking, side, new Date()),
      confirmLabel: 'Yes, cancel',
      cancelLabel: 'Keep it',
      danger: true,
    });
    if (isConfirmed) await call('cancelBooking', { bookingId, andLaterWeeks });
  }

  if (!isOpenAt(booking, now)) return [];
  if (side === 'pro' && booking.status === 'requested') {
    const declineWeek = () => onRespond(findRequestGroup(booking, []), 'decline');
    return isSeries
      ? [{ icon: CalendarX, title: 'Decline only this week', danger: true, onPress: declineWeek }]
      : [];
  }

  const items: MenuItem[] = [];
  if (side === 'family' && canMoveAt(booking, now)) {
    items.push({
      icon: ArrowRightLeft,
      title: 'Move to another time',
      onPress: () => navigate('MoveBooking', { bookingId }),
    });
  }
  const singleTitle = booking.status === 'requested' ? 'Cancel request' : 'Cancel booking';
  const title = isSeries ? 'Cancel this week' : singleTitle;
  items.push({ icon: CalendarX, title, danger: true, onPress: () => cancelBooking(title, false) });
  if (laterWeeks.length > 0) {
    items.push({
      icon: CalendarOff,
      title: 'Cancel the rest',
      detail: `This week and ${counted(laterWeeks.length, 'later week')}`,
      danger: true,
      onPress: () => cancelBooking(`Cancel ${laterWeeks.length + 1} weeks`, true),
    });
  }
  return items;
}
