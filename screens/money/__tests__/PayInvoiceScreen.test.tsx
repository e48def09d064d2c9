import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildSampleInvoice } from '../../../domain/money/__tests__/samples';
import { renderScreen } from '../../../test/support/renderScreen';
import { PayInvoiceScreen } from '../PayInvoiceScreen';

const now = new Date('2027-04-10T17:00Z');

const renderInvoice = (invoice, handlers = {}) =>
  renderScreen(<PayInvoiceScreen invoice={invoice} now={now} links={[]} {...handlers} />);

test('without a card service, card is not offered', () => {
  renderInvoice(buildSampleInvoice());
  expect(screen.getByText('Venmo')).toBeVisible();
  expect(screen.queryByText('Card')).toBeNull();
});

test('without a card service, a card-only invoice says that cards are unavailable', () => {
  renderInvoice(buildSampleInvoice({ methods: ['card'] }));
  expect(screen.getByText(/Paying by card is not available yet/)).toBeVisible();
  expect(screen.queryByText('Pay by card')).toBeNull();
});

test('Copy copies the handle of the selected method', async () => {
  const onCopy = jest.fn().mockResolvedValue();
  renderInvoice(buildSampleInvoice(), { onCopy });
  fireEvent.press(screen.getByText('Venmo'));
  fireEvent.press(screen.getByText('Copy'));
  expect(await screen.findByText('Copied')).toBeOnTheScreen();
  expect(onCopy).toHaveBeenCalledWith('@jo-park');
});

test('Open Cash App opens the link with the amount', async () => {
  const onOpenLink = jest.fn().mockResolvedValue();
  renderInvoice(buildSampleInvoice(), { onOpenLink });
  fireEvent.press(screen.getByText('Open Cash App'));
  await waitFor(() => expect(onOpenLink).toHaveBeenCalledWith('https://cash.app/$jopark/150.00'));
});
