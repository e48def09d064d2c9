import { activePros, adults, guardians, unbarredPros } from '../actors';
import { campFields } from '../fixture/team';

export const defaultPro = 'coach';

const listingId = 'camp';

const buildDecision =
  (decision) =>
  ({ ids }) => ({ registrationId: ids.registration, decision });

export const collectionRows = [
  { path: 'listings/camp', read: adults },
  { path: 'listings/draft', read: activePros },
  {
    path: 'registrations/{registration}',
    read: [...guardians, ...unbarredPros, 'childWithCalendar'],
  },
  { path: 'registrations/{siblingRegistration}', read: [...guardians, ...unbarredPros] },
];

export const callRows = [
  {
    name: 'saveListing',
    input: { ...campFields, listingId: 'draft', title: 'Renamed' },
    allowed: unbarredPros,
  },
  { name: 'setListingStatus', input: { listingId, status: 'hidden' }, allowed: unbarredPros },
  {
    name: 'setRegistrationTerms',
    input: { listingId, registrationOpen: false, feeCents: null, capacity: null },
    allowed: unbarredPros,
  },
  { name: 'deleteListing', input: { listingId: 'draft' }, allowed: activePros },
  {
    name: 'registerChildren',
    input: { listingId: 'empty-camp', childIds: ['child'] },
    allowed: guardians,
  },
  {
    name: 'decideRegistration',
    variant: 'accept',
    input: buildDecision('accept'),
    allowed: ['clearPro'],
  },
  {
    name: 'decideRegistration',
    variant: 'accept onto a roster',
    input: ({ ids }) => ({ registrationId: ids.teamRegistration, decision: 'accept' }),
    allowed: ['clearPro'],
  },
  {
    name: 'decideRegistration',
    variant: 'decline',
    input: buildDecision('decline'),
    allowed: unbarredPros,
  },
  {
    name: 'withdrawRegistration',
    input: ({ ids }) => ({ registrationId: ids.registration }),
    allowed: guardians,
  },
];
