import ical, { ICalEventStatus } from 'ical-generator';
import type { CalendarItem } from '../../data/calendar/items';
import { shiftDay } from '../time';
import type { ChildNames } from './clashes';
import { describeItem } from './describe';

const statuses = {
  confirmed: ICalEventStatus.CONFIRMED,
  requested: ICalEventStatus.TENTATIVE,
  cancelled: ICalEventStatus.CANCELLED,
};

/** An RFC 5545 file. Importing a later one updates the same events, by UID and SEQUENCE. */
export function toIcs(items: CalendarItem[], names: ChildNames, now: Date): string {
  const calendar = ical({
    name: 'Pinnie',
    prodId: { company: 'Pinnie', product: 'Calendar', language: 'EN' },
  });
  for (const item of items) {
    const { title, notes } = describeItem(item, names);
    calendar.createEvent({
      id: `${item.id}@pinnie`,
      sequence: item.sequence,
      stamp: now,
      allDay: item.days !== null,
      start: item.days ? new Date(item.days.first) : item.start,
      end: item.days ? new Date(shiftDay(item.days.last, 1)) : item.end,
      summary: title,
      description: notes,
      location: item.place || null,
      status: statuses[item.status],
    });
  }
  return `${calendar.toString()}\r\n`;
}
