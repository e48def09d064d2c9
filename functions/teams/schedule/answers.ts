import { adultRoles } from '../../../data/account/records';
import { removeRider } from '../../../domain/teams/schedule/rides';
import { handler } from '../../core/handler';
import { ref } from '../../core/store';
import { updateOpenEvent, requirePlayerEvent } from './eventAccess';
import { notifyParticipants } from './eventNotices';
import { notifySeatReleased } from './rideNotices';

export const answerEvent = handler(
  'answerEvent',
  { roles: adultRoles, limit: { perHour: 600 } },
  async (context, { answer, ...target }) => {
    const { team, child } = await requirePlayerEvent(context, target, { allowStaff: true });
    const before = await updateOpenEvent(context, target.eventId, ({ answers, rides }) => ({
      answers: { ...answers, [child.id]: answer },
      rides: answer === 'notGoing' ? removeRider(rides, child.id) : rides,
    }));
    if (!before || answer !== 'notGoing') return;
    await notifySeatReleased(context, before, child);
    // Staff are notified only when `going` changes to `notGoing`.
    if (before.answers[child.id] !== 'going') return;
    await notifyParticipants(context, before, team.staffIds, {
      title: `${child.firstName} is no longer going`,
      aboutIds: [child.id],
    });
  },
);

export const saveAnswerNote = handler(
  'saveAnswerNote',
  { roles: adultRoles },
  async (context, { text, ...target }) => {
    const { team } = await requirePlayerEvent(context, target);
    const note = ref('answerNotes', `${target.eventId}_${target.childId}`);
    if (!text) await note.delete();
    else
      await note.set({
        ...target,
        id: note.id,
        teamId: team.id,
        authorId: context.caller.id,
        text,
      });
  },
);
