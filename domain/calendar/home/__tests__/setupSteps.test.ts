import { listSetupSteps } from '../setupSteps';

const noProgress = {
  verifyStatus: 'not_started',
  hasAvailability: false,
  hasPublishedListing: false,
  hasTeam: false,
};

const listRemainingIds = (progress) =>
  listSetupSteps({ ...noProgress, ...progress })
    .filter((step) => !step.done)
    .map((step) => step.id);

test.each([
  ['trainer', ['verification', 'availability', 'listing']],
  ['media', ['verification', 'listing']],
  ['coach', ['verification', 'team']],
])('a new %s has the steps of that role', (role, expectedIds) => {
  expect(listRemainingIds({ role })).toEqual(expectedIds);
});

test('a pending background check is not done', () => {
  expect(listRemainingIds({ role: 'media', verifyStatus: 'pending' })).toContain('verification');
});

test('an organizer with a published program needs no team', () => {
  expect(
    listRemainingIds({ role: 'coach', verifyStatus: 'clear', hasPublishedListing: true }),
  ).toEqual([]);
});
