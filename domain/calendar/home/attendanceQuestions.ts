import type { DayEntry, PendingAnswer } from '../../../data/calendar/items';
import { daysBetween } from '../../time';
import type { ChildNames } from '../clashes';

export interface AttendanceQuestion extends PendingAnswer {
  childName: string;
  entry: DayEntry;
}

/** Events further ahead than this can be answered on their own page, but Home does not ask. */
const questionWindowDays = 7;
const maxQuestionCount = 3;

/** Returns the unanswered attendance questions for the earliest of `upcomingEntries`. */
export function listAttendanceQuestions(
  upcomingEntries: DayEntry[],
  childNames: ChildNames,
  today: string,
): AttendanceQuestion[] {
  return upcomingEntries
    .filter((entry) => daysBetween(today, entry.day) <= questionWindowDays)
    .flatMap((entry) =>
      entry.item.pendingAnswers.map((pending) => ({
        ...pending,
        childName: childNames[pending.childId] ?? '',
        entry,
      })),
    )
    .slice(0, maxQuestionCount);
}
