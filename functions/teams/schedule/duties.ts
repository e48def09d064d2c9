import { adultRoles } from '../../../data/account/records';
import { Refusal } from '../../../data/refusal';
import type { TaskStep } from '../../../data/tasks';
import type { TeamEvent } from '../../../data/teams/schedule/records';
import type { CallContext } from '../../core/context';
import { handler } from '../../core/handler';
import { notFound } from '../../core/store';
import { requireStaff } from '../access';
import { updateOpenEvent, requireMemberEvent, requireStaffEvent, staffRoles } from './eventAccess';
import { notifyDutyReleasedStep } from './involvementNotices';

const maxDuties = 20;
const limit = { perHour: 200 };

const findDuty = (event: TeamEvent, dutyId: string) => event.duties.find(({ id }) => id === dutyId);

/** Changes the duty's volunteer from `from` to `to`. Refuses if a third person holds it. */
function reassignDuty(event: TeamEvent, dutyId: string, from: string | null, to: string | null) {
  const duty = findDuty(event, dutyId);
  if (!duty) throw notFound('duty');
  if (duty.volunteerId !== from && duty.volunteerId !== to) {
    throw new Refusal('duty-taken', 'Someone else has just taken that duty.');
  }
  return { duties: event.duties.map((one) => (one === duty ? { ...duty, volunteerId: to } : one)) };
}

/** Returns the step that notifies the duty's volunteer in `before`, or none if there was none. */
function listDutyReleaseSteps(
  { caller }: CallContext,
  before: TeamEvent,
  dutyId: string,
): TaskStep[] {
  const duty = findDuty(before, dutyId);
  if (!duty?.volunteerId) return [];
  const { volunteerId, label } = duty;
  return [notifyDutyReleasedStep({ eventId: before.id, actorId: caller.id, volunteerId, label })];
}

export const addDuty = handler(
  'addDuty',
  { roles: staffRoles },
  async (context, { eventId, dutyId, label }) => {
    await requireStaffEvent(context, eventId);
    await updateOpenEvent(context, eventId, (event) => {
      const existing = findDuty(event, dutyId);
      if (existing?.label === label) return {};
      if (existing) throw new Refusal('already-created', `This was added as “${existing.label}”.`);
      if (event.duties.length >= maxDuties) {
        throw new Refusal('too-many-duties', `An event has up to ${maxDuties} duties.`);
      }
      return { duties: [...event.duties, { id: dutyId, label, volunteerId: null }] };
    });
  },
);

export const removeDuty = handler(
  'removeDuty',
  { roles: staffRoles, limit },
  async (context, { eventId, dutyId }) => {
    await requireStaffEvent(context, eventId);
    await updateOpenEvent(
      context,
      eventId,
      ({ duties }) => ({ duties: duties.filter(({ id }) => id !== dutyId) }),
      (before) => listDutyReleaseSteps(context, before, dutyId),
    );
  },
);

export const claimDuty = handler(
  'claimDuty',
  { roles: adultRoles },
  async (context, { eventId, dutyId }) => {
    await requireMemberEvent(context, eventId);
    await updateOpenEvent(context, eventId, (event) =>
      reassignDuty(event, dutyId, null, context.caller.id),
    );
  },
);

/** For the volunteer, or for the staff. */
export const releaseDuty = handler(
  'releaseDuty',
  { roles: adultRoles, limit },
  async (context, { eventId, dutyId }) => {
    const { event } = await requireMemberEvent(context, eventId);
    const volunteerId = findDuty(event, dutyId)?.volunteerId;
    if (!volunteerId) return;
    if (volunteerId !== context.caller.id) await requireStaff(context, event.teamId);
    await updateOpenEvent(
      context,
      eventId,
      (current) => reassignDuty(current, dutyId, volunteerId, null),
      (before) => listDutyReleaseSteps(context, before, dutyId),
    );
  },
);
