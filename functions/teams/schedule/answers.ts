import { adultRoles } from '../../../data/account/records';
import { removeRider } from '../../../domain/teams/schedule/rides';
import { handler } from '../../core/handler';
import { ref } from '../../core/store';
import { updateOpenEvent, requirePlayerEvent } from './eventAccess';
import { listSeatReleaseSteps, notifyPlayerInvolvementStep } from './involvementNotices';

export const answerEvent = handler(
  'answerEvent',
  { roles: adultRoles, limit: { perHour: 600 } },
  async (context, { answer, ...target }) => {
    const { team, child } = await requirePlayerEvent(context, target, { allowStaff: true });
    await updateOpenEvent(
      context,
      target.eventId,
      ({ answers, rides }) => ({
        answers: { ...answers, [child.id]: answer },
        rides: answer === 'notGoing' ? removeRider(rides, child.id) : rides,
      }),
      (before) => {
        if (answer !== 'notGoing') return [];
        const action = { ...target, actorId: context.caller.id };
        const steps = listSeatReleaseSteps(before, action);
        // Staff are notified only when `going` changes to `notGoing`.
        if (before.answers[child.id] === 'going') {
          const recipientIds = team.staffIds;
          steps.push(notifyPlayerInvolvementStep({ ...action, change: 'notGoing', recipientIds }));
        }
        return steps;
      },
    );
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
