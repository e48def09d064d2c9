import type { Registration } from '../../../data/discover/programs/records';
import { pathTo } from '../../../data/links';
import { describeStatus } from '../../../domain/discover/programs/format';
import { notifyPro } from '../../account/notifyPro';
import type { Context } from '../../core/context';
import { notify } from '../../core/notify';

const buildNoticeBase = ({ id, sequence, childId }: Registration) => ({
  key: `registration/${id}/${sequence}`,
  topic: 'teams' as const,
  aboutIds: [childId],
});

export const notifyFamily = (
  context: Context,
  registration: Registration,
  content: { title: string; body: string; key?: string },
) =>
  notify(context, registration.guardianIds, {
    ...buildNoticeBase(registration),
    ...content,
    path: pathTo('Registration', registration.id),
  });

const notifyOrganizer = (
  context: Context,
  registration: Registration,
  content: { title: string; body: string },
) =>
  notifyPro(context, registration.organizerId, {
    ...buildNoticeBase(registration),
    ...content,
    path: pathTo('SignUps', registration.listingId),
  });

export const notifyAcceptanceFailed = (
  context: Context,
  registration: Registration,
  body: string,
) =>
  notifyOrganizer(context, registration, {
    title: `${registration.childName} could not join the roster`,
    body,
  });

function formatOrganizerTitle({ childName, status, cause }: Registration): string {
  if (cause === 'waitlist') return `${childName} moved up from the waitlist`;
  if (status === 'withdrawn') return `${childName} withdrew`;
  if (status === 'waitlisted') return `${childName} joined the waitlist`;
  return `${childName} signed up`;
}

/** Notifies each party that did not cause the status. The team reports a roster removal itself. */
export async function notifyStatusChange(
  context: Context,
  registration: Registration,
): Promise<void> {
  const { cause, program } = registration;
  if (cause === 'roster' || cause === 'closure') return;
  if (cause !== 'family') {
    const { title } = describeStatus(registration);
    await notifyFamily(context, registration, { title, body: program.title });
  }
  if (cause === 'family' || cause === 'waitlist') {
    const title = formatOrganizerTitle(registration);
    await notifyOrganizer(context, registration, { title, body: program.title });
  }
}
