import { buildBooking } from '../../../domain/booking/transitions';
import { dayMs, hourMs, later } from '../../../domain/time';
import { ref } from '../../../functions/core/store';
import { testTimeZone } from '../../support/dates';
import { addChild, freshId, newAdmin, newParent } from '../../support/people';

/** Returns a parent with `childNames`, a map from child id to first name. */
export async function createFamily(firstNames = ['Robin']) {
  const parent = await newParent();
  const childNames = {};
  for (const firstName of firstNames) childNames[await addChild(parent, { firstName })] = firstName;
  return { ...parent, childNames, childIds: Object.keys(childNames) };
}

/** Writes a booking that ended an hour ago, without an invoice or a thread, and returns it. */
export async function insertCompletedBooking(pro, family, overrides = {}) {
  const end = later(new Date(), -hourMs);
  const requested = buildBooking({
    id: freshId(),
    holdId: freshId(),
    kind: 'media',
    proId: pro.uid,
    proName: pro.name,
    parentId: family.uid,
    parentName: family.name,
    childIds: family.childIds,
    childNames: family.childNames,
    guardianIds: [family.uid],
    start: later(end, -hourMs),
    end,
    timeZone: testTimeZone,
    place: 'Oak Park',
    note: '',
    priceCents: 0,
    requestedAt: later(end, -dayMs),
  });
  const completion = { status: 'completed', closedAt: end, awaitsPro: false, dueAt: null };
  const booking = { ...requested, ...completion, ...overrides };
  await ref('bookings', booking.id).set(booking);
  return booking;
}

/** Returns the report id. */
export async function submitReport(reporter, kind, targetId) {
  const reportId = freshId();
  await reporter.call('submitReport', { reportId, kind, targetId, reason: 'unkind' });
  return reportId;
}

export async function removeReportedContent(reportId) {
  const admin = await newAdmin();
  const decision = { reportId, outcome: 'removed', note: 'Breaks the rules.' };
  await admin.call('decideReport', decision);
}
