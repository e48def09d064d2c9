import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/support/renderScreen';
import { PrivacyNoticeScreen } from '../privacy/PrivacyNoticeScreen';

test('shows each of the operator’s contact details', () => {
  const operator = {
    name: 'Example LLC',
    address: '1 Example Street',
    phone: '555-0100',
    email: 'privacy@example.com',
  };
  renderScreen(<PrivacyNoticeScreen operator={operator} />);
  for (const value of Object.values(operator)) expect(screen.getByText(value)).toBeOnTheScreen();
});

test('omits the operator section when the settings are empty', () => {
  renderScreen(<PrivacyNoticeScreen operator={{ name: '', email: undefined }} />);
  expect(screen.queryByText('Who runs Pinnie')).toBeNull();
});
