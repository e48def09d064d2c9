import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { BadgeProps } from '..';
import type { AgendaEntry, CalendarItem } from '../../data/calendar/items';

const statusBadges: Record<CalendarItem['status'], BadgeProps> = {
  confirmed: { label: 'Confirmed', tone: 'live' },
  requested: { label: 'Requested', tone: 'waiting' },
  cancelled: { label: 'Cancelled', tone: 'problem' },
};

export function getEntryBadges({ item, clashes }: AgendaEntry): BadgeProps[] {
  const badges: BadgeProps[] = [];
  // Team events and programs are confirmed by default, so only a booking shows that status.
  const isBooking = item.kind === 'training' || item.kind === 'media';
  if (isBooking || item.status !== 'confirmed') badges.push(statusBadges[item.status]);
  if (clashes.length > 0) badges.push({ label: 'Clash', tone: 'problem', icon: TriangleAlert });
  return badges;
}
