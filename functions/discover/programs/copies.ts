import { isDeepStrictEqual } from 'node:util';
import { FieldValue } from 'firebase-admin/firestore';
import type { ProgramCopy, Registration } from '../../../data/discover/programs/records';
import type { Listing } from '../../../data/discover/records';
import { getProgramDates, isProgramType } from '../../../domain/discover/content';
import { formatAddress, formatDays, formatHours } from '../../../domain/discover/format';
import { isActive } from '../../../domain/discover/programs/enrollment';
import { hasFinished } from '../../../domain/discover/visibility';
import type { Context } from '../../core/context';
import { repeatWhileChanged } from '../../core/repeatWhileChanged';
import { notFound, pagesOf, ref } from '../../core/store';
import { defineStep } from '../../core/tasks';
import { notifyFamily } from './notices';
import { queryRegistrations } from './queries';

export function buildProgramCopy(listing: Listing): ProgramCopy {
  const { type, title, timeZone } = listing;
  if (!isProgramType(type)) throw notFound('program');
  return { type, title, timeZone, address: formatAddress(listing), ...getProgramDates(listing) };
}

const formatSchedule = (program: ProgramCopy) =>
  [formatDays(program), formatHours(program), program.address].filter(Boolean).join(' · ');

async function replaceCopy(context: Context, registration: Registration, program: ProgramCopy) {
  if (isDeepStrictEqual(registration.program, program)) return;
  const body = formatSchedule(program);
  const isUpcoming = isActive(registration.status) && !hasFinished(program, context.now);
  // The notice is sent before the update, so that a retry still finds the difference.
  if (isUpcoming && body !== formatSchedule(registration.program)) {
    const key = `program-changed/${registration.id}/${registration.sequence}`;
    await notifyFamily(context, registration, { key, title: `${program.title} has changed`, body });
  }
  await ref('registrations', registration.id).update({
    program,
    sequence: FieldValue.increment(1),
  });
}

/** Carries a program's name, dates and place to its registrations, and tells families of a move. */
export async function syncProgramCopies(context: Context, listing: Listing): Promise<void> {
  const program = buildProgramCopy(listing);
  // Registrations outlive a deleted listing, whose id someone else could take.
  const own = queryRegistrations('listingId', listing.id).where(
    'organizerId',
    '==',
    listing.ownerId,
  );
  for await (const page of pagesOf(own)) {
    await Promise.all(page.map((registration) => replaceCopy(context, registration, program)));
  }
}

export const syncProgramCopiesStep = defineStep('syncProgramCopies', (context, listingId: string) =>
  repeatWhileChanged(async (readSource) => {
    const listing = await readSource(ref('listings', listingId));
    if (listing) await syncProgramCopies(context, listing);
  }),
);
