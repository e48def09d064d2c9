import { shiftDay } from '../../../domain/time';
import { collection, readAll } from '../../../functions/core/store';
import { callAt, readStored } from '../../support/backend';
import { buildSessionRequest } from '../../support/booking';

/** The default clock of these tests. */
export const now = '2027-01-20T12:00:00Z';

export const firstMonday = '2027-02-01';

export const callAs = (person) => callAt(now, person);

/** Returns a function that gives the first of `weekCount` Mondays that it has not given before. */
export function createMondayAllocator() {
  let allocatedWeekCount = 0;
  return (weekCount = 1) => {
    const monday = shiftDay(firstMonday, allocatedWeekCount * 7);
    allocatedWeekCount += weekCount;
    return monday;
  };
}

export async function requestSession(pro, family, start, { clock = now, ...fields } = {}) {
  const request = buildSessionRequest(pro, [family.childId], start, fields);
  await callAt(clock, family)('createBooking', request);
  return request.bookingId;
}

export async function bookSession(pro, family, start, { clock = now, ...fields } = {}) {
  const bookingId = await requestSession(pro, family, start, { clock, ...fields });
  await callAt(clock, pro)('respondBooking', { bookingId, decision: 'confirm' });
  return bookingId;
}

export const readBooking = (bookingId) => readStored('bookings', bookingId);

export const readInvoice = (bookingId) => readStored('invoices', `booking-${bookingId}`);

export const readWhere = (path, field, value) =>
  readAll(collection(path).where(field, '==', value));

/** The titles of the notices to `person` whose path contains `pathPart`, sorted. */
export async function readNoticeTitles(person, pathPart) {
  const notices = await readWhere('notices', 'userId', person.uid);
  return notices
    .filter(({ path }) => path.includes(pathPart))
    .map(({ title }) => title)
    .sort();
}

/** Resolves to `ok`, or to the refusal's reason. Other errors are rethrown. */
export const getOutcome = (promise) =>
  promise.then(
    () => 'ok',
    (error) => error.reason ?? Promise.reject(error),
  );
