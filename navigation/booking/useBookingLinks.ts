import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Images from 'lucide-react-native/icons/images';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Navigation from 'lucide-react-native/icons/navigation';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useEffect } from 'react';
import { expectPendingTask } from '../../api/pendingTasks';
import type { MenuItem } from '../../components/Menu';
import type { Booking, BookingSide } from '../../data/booking/records';
import { getBookingThreadId } from '../../data/messages/ids';
import { getThreadBookingId } from '../../domain/booking/series';
import { useDevice } from '../../hooks/handedIn';
import { useAppNavigation } from '../useAppNavigation';

/** Menu items that lead from a booking to its thread, place, invoice, delivery and a repeat booking. */
export function useBookingLinks(booking: Booking, side: BookingSide): MenuItem[] {
  const { navigate } = useAppNavigation();
  const { otherApps } = useDevice();
  const { id: bookingId, kind, status, proId, place, invoiceId } = booking;
  const conversationId = getBookingThreadId(getThreadBookingId(booking));
  useEffect(() => expectPendingTask(), [conversationId, invoiceId]);

  const items: MenuItem[] = [
    {
      icon: MessageCircle,
      title: 'Messages',
      detail: `With ${side === 'pro' ? booking.parentName : booking.proName}`,
      onPress: () => navigate('Thread', { conversationId }),
    },
  ];
  if (status === 'confirmed' && place !== '') {
    items.push({
      icon: Navigation,
      title: 'Directions',
      onPress: () => otherApps.directionsTo(place),
    });
  }
  if (invoiceId) {
    items.push({
      icon: ReceiptText,
      title: 'Invoice',
      onPress: () => navigate('Invoice', { invoiceId }),
    });
  }
  if (kind === 'media' && status === 'completed') {
    items.push({
      icon: Images,
      title: 'Photos and videos',
      onPress: () => navigate('Delivery', { bookingId }),
    });
  }
  if (side === 'family' && status !== 'requested') {
    items.push({
      icon: CalendarPlus,
      title: 'Book again',
      onPress: () => navigate(kind === 'media' ? 'ProposeGig' : 'Book', { proId }),
    });
  }
  return items;
}
