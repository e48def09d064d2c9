export const eventKindLabels = {
  practice: 'Practice',
  game: 'Game',
  tournament: 'Tournament',
  camp: 'Camp',
} as const;

export const sideLabels = { home: 'Home', away: 'Away' } as const;
export const answerLabels = { going: 'Going', maybe: 'Maybe', notGoing: 'Not going' } as const;
export const markLabels = { present: 'Present', absent: 'Absent', excused: 'Excused' } as const;

export type EventKind = keyof typeof eventKindLabels;
export type Answer = keyof typeof answerLabels;
export type Mark = keyof typeof markLabels;

export interface Score {
  us: number;
  them: number;
}

export type Outcome = 'Won' | 'Lost' | 'Tied';

export type SeasonRecord = Record<Outcome, number>;

export interface Ride {
  driverId: string;
  seats: number;
  note: string;
  childIds: string[];
}

export interface Duty {
  id: string;
  label: string;
  volunteerId: string | null;
}

/** It holds people's ids and never their names, which come from the roster. */
export interface TeamEvent {
  id: string;
  teamId: string;
  kind: EventKind;
  /** A name of its own, such as a tournament's. Often empty; show `formatEventTitle`. */
  name: string;
  start: Date;
  /** For an all-day event, the midnight after its last day. */
  end: Date;
  allDay: boolean;
  timeZone: string;
  location: string;
  opponent: string;
  homeOrAway: keyof typeof sideLabels | null;
  arriveMinutesEarly: number;
  uniform: string;
  notes: string;
  /** Shared by the weeks of one repeat. */
  seriesId: string | null;
  status: 'scheduled' | 'cancelled';
  /** 0 when created, and one more with each edit or cancellation. */
  sequence: number;
  /** What the latest edit changed, or why the event was cancelled. */
  lastChange: string;
  result: Score | null;
  /** By child. */
  answers: Record<string, Answer>;
  rides: Ride[];
  duties: Duty[];
  /** Everyone in the answers, rides and duties, so that erasure can find them. */
  involvedIds: string[];
  nudgedAt: Date | null;
  attendanceTaken: boolean;
  /** The content of the row that was last imported into this event. See `getImportKey`. */
  importKey: string | null;
}

/** About one roster entry. Only the team's staff and the child's guardians read it. */
interface PlayerRecord {
  id: string;
  teamId: string;
  playerId: string;
  /** Null for a player added by name, until a parent joins. */
  childId: string | null;
}

export interface Attendance extends PlayerRecord {
  eventId: string;
  mark: Mark;
  /** Copies of the event's, so that a history costs one read for each line. */
  eventTitle: string;
  start: Date;
}

export type MarkCounts = Record<Mark, number>;

/** The id is the player's. */
export type AttendanceTotal = PlayerRecord & MarkCounts;

/** A guardian's note to the staff about one event. Other families cannot read it. */
export interface AnswerNote {
  id: string;
  teamId: string;
  eventId: string;
  childId: string;
  authorId: string;
  text: string;
}

export interface ScheduleCollections {
  events: TeamEvent;
  answerNotes: AnswerNote;
  attendance: Attendance;
  attendanceTotals: AttendanceTotal;
}
