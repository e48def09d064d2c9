import { screen } from '@testing-library/react-native';
import { buildSampleInvoice } from '../../../domain/money/__tests__/samples';
import { addQueryFields } from '../../../domain/money/invoice';
import { recordCardPayment, reportPayment } from '../../../domain/money/transitions';
import { renderScreen } from '../../../test/support/renderScreen';
import { IssuedInvoiceScreen } from '../IssuedInvoiceScreen';

const now = new Date('2027-04-10T17:00Z');

test('a reported payment on an invoice paid by card can be refunded or marked not received', () => {
  const reported = reportPayment('venmo')(buildSampleInvoice(), now);
  const invoice = addQueryFields(recordCardPayment('pay_1')(reported, now));
  renderScreen(<IssuedInvoiceScreen invoice={invoice} now={now} links={[]} />);
  expect(screen.getByText(/Pat Lee says they also paid by Venmo/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Record a refund' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Not received' })).toBeVisible();
});
