import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/support/renderScreen';
import { SubscriptionScreen } from '../SubscriptionScreen';

const pro = {
  verifyStatus: 'clear',
  suspendedAt: null,
  timeZone: 'America/Chicago',
  subStatus: 'trial',
  trialEndsAt: new Date('2027-03-22T15:00Z'),
  planEndsAt: null,
};

const actions = { subscribe: jest.fn(), restore: jest.fn(), cancel: jest.fn() };

test.each([
  ['2027-03-01T15:01Z', '21 days left'],
  ['2027-03-22T14:59Z', '1 day left'],
  ['2027-03-22T15:00Z', 'Your trial has ended'],
])('at %s the heading is "%s"', (instant, expected) => {
  renderScreen(
    <SubscriptionScreen pro={pro} now={new Date(instant)} term={null} actions={actions} />,
  );
  expect(screen.getByText(expected)).toBeVisible();
});

test('without a subscription service, the screen says that subscribing is unavailable', () => {
  renderScreen(<SubscriptionScreen pro={pro} now={new Date('2027-03-10')} term={null} />);
  expect(screen.getByText('Subscribing is not available yet.')).toBeVisible();
  expect(screen.queryByText(/Subscribe for|Restore a purchase/)).toBeNull();
});
