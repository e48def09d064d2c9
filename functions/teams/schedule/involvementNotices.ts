/** The steps that report a change in an event's answers, rides or duties. */
import { pathTo } from '../../../data/links';
import type { TaskStep } from '../../../data/tasks';
import type { TeamEvent } from '../../../data/teams/schedule/records';
import { listAdultIds } from '../../../domain/teams/roster';
import { findRideByChild } from '../../../domain/teams/schedule/involvement';
import type { Context } from '../../core/context';
import { notify, type NoticeDraft } from '../../core/notify';
import { read, ref } from '../../core/store';
import { defineStep } from '../../core/tasks';
import { readTeam } from '../access';
import { readEvent } from './eventAccess';
import { formatEventSummary } from './eventNotices';

interface EventAction {
  eventId: string;
  /** The user who made the change, and who is not notified of it. Null if the server made it. */
  actorId: string | null;
}

interface PlayerAction extends EventAction {
  childId: string;
}

/** Notifies those of `userIds` who are still on the event's team. */
async function notifyParticipants(
  context: Context,
  { eventId, actorId }: EventAction,
  userIds: readonly string[],
  { title, aboutIds }: Pick<NoticeDraft, 'title' | 'aboutIds'>,
): Promise<void> {
  const event = await readEvent(eventId);
  const memberIds = listAdultIds(await readTeam(event.teamId));
  const recipientIds = userIds.filter((id) => id !== actorId && memberIds.includes(id));
  await notify(context, recipientIds, {
    key: `event-involvement/${eventId}/${aboutIds.join()}/${title}/${+context.now}`,
    topic: 'teams',
    title,
    body: formatEventSummary(event),
    path: pathTo('Event', eventId),
    aboutIds: [...aboutIds, event.teamId],
  });
}

const phrasesByChange = {
  seatTaken: 'is riding with you',
  seatReleased: 'no longer needs a seat in your car',
  notGoing: 'is no longer going',
};

interface PlayerInvolvementChange extends PlayerAction {
  change: keyof typeof phrasesByChange;
  recipientIds: string[];
}

export const notifyPlayerInvolvementStep = defineStep(
  'notifyPlayerInvolvement',
  async (context, { childId, change, recipientIds, ...action }: PlayerInvolvementChange) => {
    const child = await read(ref('children', childId));
    if (!child) return;
    await notifyParticipants(context, action, recipientIds, {
      title: `${child.firstName} ${phrasesByChange[change]}`,
      aboutIds: [childId],
    });
  },
);

/** Returns the step that notifies the child's driver in `before`, or none if there was no driver. */
export function listSeatReleaseSteps(before: TeamEvent, action: PlayerAction): TaskStep[] {
  const ride = findRideByChild(before, action.childId);
  if (!ride) return [];
  const recipientIds = [ride.driverId];
  return [notifyPlayerInvolvementStep({ ...action, change: 'seatReleased', recipientIds })];
}

export const notifyRideWithdrawnStep = defineStep(
  'notifyRideWithdrawn',
  async (context, { childId, ...action }: PlayerAction) => {
    const child = await read(ref('children', childId));
    if (!child) return;
    await notifyParticipants(context, action, child.guardianIds, {
      title: `${child.firstName}’s ride is no longer available`,
      aboutIds: [childId],
    });
  },
);

/** The payload holds `label`, because the duty may have been removed from the event. */
export const notifyDutyReleasedStep = defineStep(
  'notifyDutyReleased',
  (context, action: EventAction & { volunteerId: string; label: string }) =>
    notifyParticipants(context, action, [action.volunteerId], {
      title: `You’re no longer signed up for “${action.label}”`,
      aboutIds: [],
    }),
);
