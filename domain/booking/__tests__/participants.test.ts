import { hasSamePrice } from '../moves';
import { removeChild, removeUser, syncChildren } from '../participants';
import { buildSession } from './fixtures';

const now = new Date('2027-01-21T12:00Z');

const request = buildSession({
  status: 'requested',
  proId: 'jo',
  parentId: 'pat',
  parentName: 'Pat Lee',
  guardianIds: ['pat', 'sam'],
  childIds: ['robin', 'sky'],
  childNames: { robin: 'Robin', sky: 'Sky' },
  note: 'Robin plays in goal.',
  priceCents: 12000,
});

const buildChildren = (robinGuardianIds, skyGuardianIds) => [
  { id: 'robin', firstName: 'Robin', guardianIds: robinGuardianIds },
  { id: 'sky', firstName: 'Sky', guardianIds: skyGuardianIds },
];

test('erasing one child keeps the sibling’s request at the sibling’s share of the price', () => {
  expect(removeChild(request, 'robin', now)).toMatchObject({
    status: 'requested',
    childIds: ['sky'],
    priceCents: 6000,
  });
});

test('after one child is erased, the sibling’s confirmed session can move at the same rate', () => {
  const session = removeChild({ ...request, status: 'confirmed' }, 'robin', now);
  expect(hasSamePrice(session, { priceCents: 6000 })).toBe(true);
});

test('erasing a child removes their name', () => {
  expect(JSON.stringify(removeChild(request, 'robin', now))).not.toMatch(/robin/i);
});

test('erasing the last child cancels the booking', () => {
  expect(removeChild(removeChild(request, 'robin', now), 'sky', now).status).toBe('cancelled');
});

test('erasing the requester cancels and anonymizes the booking', () => {
  expect(removeUser(request, 'pat', now)).toMatchObject({
    status: 'cancelled',
    parentName: 'Former member',
    note: '',
    guardianIds: ['sam'],
  });
});

test('a guardian of only one of the children loses access', () => {
  expect(syncChildren(request, buildChildren(['pat', 'sam'], ['pat']), now).guardianIds).toEqual([
    'pat',
  ]);
});

test('a request is cancelled when its requester is no longer a guardian', () => {
  expect(syncChildren(request, buildChildren(['sam'], ['sam']), now).status).toBe('cancelled');
});
