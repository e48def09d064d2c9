/** Listings and registrations for one test, created by running the handlers in this process. */
import { getDayFromToday } from './dates';
import { addChild, freshId, newParent } from './people';

const letterByHexDigit = 'abcdefghiklmnopr';

/** Returns a search term that matches no other test's listings. */
export function createUniqueWord() {
  const letters = [...freshId().slice(0, 8)].map((digit) => letterByHexDigit[parseInt(digit, 16)]);
  return `Z${letters.join('')}`;
}

/** The `saveListing` input of a published five-day camp that starts in 30 days. */
export const buildCampInput = (overrides = {}) => ({
  listingId: freshId(),
  type: 'camp',
  title: 'Summer Skills Camp',
  sport: 'soccer',
  zip: '78613',
  address: '1901 Sun Chase Blvd',
  startDate: getDayFromToday(30),
  endDate: getDayFromToday(34),
  feeCents: 15000,
  publish: true,
  ...overrides,
});

/** Saves `buildCampInput(overrides)` as `coach`, and returns the listing id. */
export async function newProgram(coach, overrides = {}) {
  const input = buildCampInput(overrides);
  await coach.call('saveListing', input);
  return input.listingId;
}

export const newTryout = (coach, teamId, overrides = {}) =>
  newProgram(coach, {
    type: 'tryout',
    title: 'Fall Tryout',
    teamId,
    startTime: '09:00',
    endTime: '11:00',
    feeCents: null,
    ...overrides,
  });

/** Returns the registration id. */
export async function registerChild(parent, listingId, childId) {
  const { registrationIds } = await parent.call('registerChildren', {
    listingId,
    childIds: [childId],
  });
  return registrationIds[0];
}

/** Returns a new parent, with the `childId` and `registrationId` of a sign-up for the program. */
export async function newSignUp(listingId, { firstName = 'Robin', ...profile } = {}) {
  const parent = await newParent(profile);
  const childId = await addChild(parent, { firstName });
  return { ...parent, childId, registrationId: await registerChild(parent, listingId, childId) };
}
