/** Listings and registrations for one test, made through the server's calls. */
import { setTimeout as pause } from 'node:timers/promises';
import { dayIn, shiftDay } from '../../domain/time';
import { read, ref } from '../../functions/core/store';
import { addChild, freshId, newParent } from './people';

export const daysFromToday = (days) => shiftDay(dayIn(new Date(), 'America/Chicago'), days);

/** A word that no other test's listing holds, to search by. */
export const freshWord = () =>
  `Z${[...freshId().slice(0, 8)].map((digit) => 'abcdefghiklmnopr'[parseInt(digit, 16)]).join('')}`;

/** A trainer's or media pro's own listing, once the trigger on their profile has made it. */
export async function listingOf(pro) {
  for (;;) {
    const listing = await read(ref('listings', pro.uid));
    if (listing) return listing;
    await pause(150);
  }
}

/** What `saveListing` takes for a five-day camp that starts in 30 days. */
export const campFields = (given = {}) => ({
  listingId: freshId(),
  type: 'camp',
  title: 'Summer Skills Camp',
  sport: 'soccer',
  zip: '78613',
  address: '1901 Sun Chase Blvd',
  startDate: daysFromToday(30),
  endDate: daysFromToday(34),
  feeCents: 15000,
  publish: true,
  ...given,
});

/** A published camp, unless told otherwise. Gives the listing's id. */
export async function newProgram(coach, given = {}) {
  const fields = campFields(given);
  await coach.call('saveListing', fields);
  return fields.listingId;
}

export const newTryout = (coach, teamId, given = {}) =>
  newProgram(coach, {
    type: 'tryout',
    title: 'Fall Tryout',
    teamId,
    startTime: '09:00',
    endTime: '11:00',
    feeCents: null,
    ...given,
  });

/** Gives the registration's id. */
export async function register(parent, listingId, childId) {
  const reply = await parent.call('registerChildren', { listingId, childIds: [childId] });
  return reply.registrationIds[0];
}

/** A new parent whose child is signed up for the program. */
export async function newSignUp(listingId, { firstName = 'Robin', ...profile } = {}) {
  const parent = await newParent(profile);
  const childId = await addChild(parent, { firstName });
  return { ...parent, childId, registrationId: await register(parent, listingId, childId) };
}
