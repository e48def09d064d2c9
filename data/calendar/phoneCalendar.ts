import type { Span } from '../../domain/time';

export type CalendarAccess = 'granted' | 'askable' | 'denied' | 'unavailable';

export interface PhoneEntry extends Span {
  title: string;
  location: string;
  /** The last line is the item's link, which identifies the entry in later syncs. */
  notes: string;
  allDay: boolean;
  timeZone?: string;
}

export type SavedPhoneEntry = PhoneEntry & { id: string };

/** Access to Pinnie's own calendar on the phone. No method reads or writes any other calendar. */
export interface PhoneCalendar {
  /** Android stores all-day entries between UTC midnights, and iOS within local days. */
  allDayZone: 'utc' | 'local';
  getAccess(): Promise<CalendarAccess>;
  requestAccess(): Promise<CalendarAccess>;
  /** Opens the system screen where a denied permission can be granted. */
  openSettings(): Promise<void>;
  /** Usually one id or none. Two devices on one iCloud account can each create a calendar. */
  listCalendarIds(): Promise<string[]>;
  createCalendar(): Promise<string>;
  deleteCalendar(calendarId: string): Promise<void>;
  listEntries(calendarId: string, span: Span): Promise<SavedPhoneEntry[]>;
  addEntry(calendarId: string, entry: PhoneEntry): Promise<unknown>;
  updateEntry(entryId: string, entry: PhoneEntry): Promise<unknown>;
  deleteEntry(entryId: string): Promise<void>;
}
