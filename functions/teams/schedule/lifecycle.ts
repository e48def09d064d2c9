import { answerLabels, markLabels } from '../../../data/teams/schedule/records';
import { standingOf } from '../../../domain/account/standing';
import {
  getInvolvementLabels,
  findRideByDriver,
  isOpen,
} from '../../../domain/teams/schedule/involvement';
import { attemptEach } from '../../core/attemptEach';
import type { Context } from '../../core/context';
import type { Lifecycle } from '../../core/lifecycle';
import { collection, deleteByQuery, read, readAll, ref } from '../../core/store';
import { formatEventSummary } from './eventNotices';
import { removeParticipants } from './prune';

const readEventsInvolving = (id: string) =>
  readAll(collection('events').where('involvedIds', 'array-contains', id));

async function removeFromAllEvents(context: Context, participantId: string): Promise<void> {
  const events = await readEventsInvolving(participantId);
  await Promise.all(
    events.map((event) => removeParticipants(context, event, (id) => id !== participantId)),
  );
}

export const scheduleLifecycle: Lifecycle = {
  /** Ends a suspended adult's rides and duties. Past events keep the record of who drove. */
  async userChanged(context, user) {
    if (!user.suspendedAt) return;
    const events = await readEventsInvolving(user.id);
    await attemptEach(
      events.filter((event) => isOpen(event, context.now)),
      (event) => removeParticipants(context, event, (id) => id !== user.id),
    );
  },

  /** Ends a barred coach's rides and duties. As a guardian they keep them, unless suspended. */
  async proChanged(context, pro) {
    if (standingOf(pro, context.now) !== 'barred') return;
    for (const event of await readEventsInvolving(pro.id)) {
      const team = await read(ref('teams', event.teamId));
      if (team?.guardianIds.includes(pro.id)) continue;
      await removeParticipants(context, event, (id) => id !== pro.id);
    }
  },

  async eraseChild(context, child) {
    await removeFromAllEvents(context, child.id);
    for (const name of ['answerNotes', 'attendance', 'attendanceTotals'] as const) {
      await deleteByQuery(collection(name).where('childId', '==', child.id));
    }
  },

  async eraseUser(context, user) {
    await removeFromAllEvents(context, user.id);
    await deleteByQuery(collection('answerNotes').where('authorId', '==', user.id));
  },

  async exportChild({ id }) {
    const [events, notes, marks] = await Promise.all([
      readEventsInvolving(id),
      readAll(collection('answerNotes').where('childId', '==', id)),
      readAll(collection('attendance').where('childId', '==', id)),
    ]);
    return {
      eventAnswers: events.map((event) => ({
        event: formatEventSummary(event),
        answer: event.answers[id] && answerLabels[event.answers[id]],
      })),
      notesToCoaches: notes.map(({ text }) => text),
      attendance: marks.map(({ eventTitle, start, mark }) => ({
        event: eventTitle,
        start,
        mark: markLabels[mark],
      })),
    };
  },

  async exportUser({ id }) {
    return {
      ridesAndDuties: (await readEventsInvolving(id)).map((event) => ({
        event: formatEventSummary(event),
        roles: getInvolvementLabels(event, id, []),
        rideNote: findRideByDriver(event, id)?.note ?? '',
      })),
    };
  },
};
