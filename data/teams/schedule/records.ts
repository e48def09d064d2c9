export const eventKindLabels = {
  practice: 'Practice',
  game: 'Game',
  tournament: 'Tournament',
  camp: 'Camp',
} as const;

export type EventKind = keyof typeof eventKindLabels;

export interface TeamEvent {
  id: string;
  teamId: string;
  kind: EventKind;
  start: Date;
  /** For an all-day event, the midnight after its last day. */
  end: Date;
  allDay: boolean;
  timeZone: string;
  location: string;
  opponent: string;
  homeOrAway: 'home' | 'away' | null;
  arriveMinutesEarly: number;
  uniform: string;
  notes: string;
  /** Shared by the weeks of one repeat. */
  seriesId: string | null;
  status: 'scheduled' | 'cancelled';
  /** 0 when created, and one more with each edit or cancellation. */
  sequence: number;
}

export interface ScheduleCollections {
  events: TeamEvent;
}
