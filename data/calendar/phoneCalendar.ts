export type CalendarAccess = 'granted' | 'askable' | 'denied' | 'unavailable';

export interface PhoneEntry {
  title: string;
  location: string;
  /** Its last line links to the item, which is how a later sync knows it again. */
  notes: string;
  allDay: boolean;
  start: Date;
  end: Date;
  timeZone?: string;
}

export type SavedPhoneEntry = PhoneEntry & { id: string };

/** The one calendar that Pinnie keeps on the phone. Nothing here touches any other. */
export interface PhoneCalendar {
  /** Android counts whole days from UTC midnight to the next; iOS within the phone's own days. */
  wholeDays: 'utc' | 'local';
  access(): Promise<CalendarAccess>;
  requestAccess(): Promise<CalendarAccess>;
  /** Finds the calendar or makes it, and gives its id. */
  open(): Promise<string>;
  entries(calendarId: string, from: Date, to: Date): Promise<SavedPhoneEntry[]>;
  add(calendarId: string, entry: PhoneEntry): Promise<unknown>;
  update(entryId: string, entry: PhoneEntry): Promise<unknown>;
  remove(entryId: string): Promise<void>;
  /** Removes the calendar with all that is in it. */
  discard(): Promise<void>;
}
