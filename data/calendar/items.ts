import type { Span } from '../../domain/time';
import { eventKindLabels } from '../teams/schedule/records';

export const calendarKindLabels = {
  ...eventKindLabels,
  training: 'Training',
  media: 'Photo and video',
  tryout: 'Tryout',
  program: 'Program',
} as const;

export type CalendarKind = keyof typeof calendarKindLabels;

/** Both days are included. */
export interface DayRange {
  first: string;
  last: string;
}

export interface PendingAnswer {
  eventId: string;
  childId: string;
}

/** A booking, a team event or a program, as the calendar sees it. */
export interface CalendarItem extends Span {
  /** The same for the item's whole life, so that other calendars can follow its changes. */
  id: string;
  kind: CalendarKind;
  title: string;
  /** The team, where there is one. */
  teamName: string;
  timeZone: string;
  /** Set for an item that takes whole days. */
  days: DayRange | null;
  /** The hours of each of those days, where a program states them. */
  dailyHours: { from: string; to: string } | null;
  /** The first or last day of a long program. It takes up nobody's time. */
  milestone: boolean;
  place: string;
  /** The viewer's own children who take part. */
  childIds: string[];
  status: 'confirmed' | 'requested' | 'cancelled';
  sequence: number;
  /** What the viewer has to do or know: rides, duties, arrival. */
  notes: string[];
  /** One for each of the viewer's children with no attendance answer for this team event. */
  pendingAnswers: PendingAnswer[];
  /** The in-app path of its detail. No two items share one. */
  path: string;
}

export const itemDefaults = {
  teamName: '',
  days: null,
  dailyHours: null,
  milestone: false,
  notes: [],
  pendingAnswers: [],
} satisfies Partial<CalendarItem>;

/** An item on one of its days. */
export interface DayEntry {
  id: string;
  day: string;
  item: CalendarItem;
  /** Null when it takes the whole day. */
  hours: Span | null;
}

export interface AgendaEntry extends DayEntry {
  childNames: string[];
  /** Why it cannot go as planned, in words. */
  clashes: string[];
}
