import { adultRoles } from '../../../data/account/records';
import { Refusal } from '../../../data/refusal';
import type { Duty, TeamEvent } from '../../../data/teams/schedule/records';
import type { CallContext } from '../../core/context';
import { handler } from '../../core/handler';
import { notFound } from '../../core/store';
import { requireStaff } from '../access';
import { updateOpenEvent, requireMemberEvent, requireStaffEvent, staffRoles } from './eventAccess';
import { notifyParticipants } from './eventNotices';

const maxDuties = 20;
const limit = { perHour: 200 };

const findDuty = (event: TeamEvent | null, dutyId: string) =>
  event?.duties.find(({ id }) => id === dutyId);

/** Changes the duty's volunteer from `from` to `to`. Refuses if a third person holds it. */
function reassignDuty(event: TeamEvent, dutyId: string, from: string | null, to: string | null) {
  const duty = findDuty(event, dutyId);
  if (!duty) throw notFound('duty');
  if (duty.volunteerId !== from && duty.volunteerId !== to) {
    throw new Refusal('duty-taken', 'Someone else has just taken that duty.');
  }
  return { duties: event.duties.map((one) => (one === duty ? { ...duty, volunteerId: to } : one)) };
}

async function notifyDutyReleased(context: CallContext, event: TeamEvent, duty: Duty | undefined) {
  if (!duty?.volunteerId) return;
  const title = `You’re no longer signed up for “${duty.label}”`;
  await notifyParticipants(context, event, [duty.volunteerId], { title, aboutIds: [] });
}

export const addDuty = handler(
  'addDuty',
  { roles: staffRoles },
  async (context, { eventId, dutyId, label }) => {
    await requireStaffEvent(context, eventId);
    await updateOpenEvent(context, eventId, (event) => {
      if (findDuty(event, dutyId)) return {};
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
    const { event } = await requireStaffEvent(context, eventId);
    const before = await updateOpenEvent(context, eventId, ({ duties }) => ({
      duties: duties.filter(({ id }) => id !== dutyId),
    }));
    await notifyDutyReleased(context, event, findDuty(before, dutyId));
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
    const before = await updateOpenEvent(context, eventId, (current) =>
      reassignDuty(current, dutyId, volunteerId, null),
    );
    await notifyDutyReleased(context, event, findDuty(before, dutyId));
  },
);
