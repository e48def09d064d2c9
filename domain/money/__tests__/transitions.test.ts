import { getInvoiceStage } from '../invoice';
import {
  confirmReceipt,
  denyReceipt,
  recordCardPayment,
  refundExtraPayment,
  reportPayment,
} from '../transitions';
import { buildSampleInvoice } from './samples';

const now = new Date('2027-04-10T17:00Z');
const reported = reportPayment('venmo')(buildSampleInvoice(), now);

describe('a card charge that completes after a Venmo payment was reported', () => {
  const charged = recordCardPayment('pay_1')(reported, now);

  test('pays the invoice and leaves the Venmo payment to be refunded', () => {
    expect(charged).toMatchObject({ status: 'paid', paidMethod: 'card', reportedMethod: 'venmo' });
    expect(getInvoiceStage(charged, now)).toBe('refundDue');
  });

  test('is settled when the issuer refunds the Venmo payment', () => {
    expect(getInvoiceStage(refundExtraPayment(charged, now), now)).toBe('paid');
  });

  test('is settled when the issuer did not receive the Venmo payment', () => {
    expect(getInvoiceStage(denyReceipt(charged, now), now)).toBe('paid');
  });

  test('is unchanged by a repeated "not received"', () => {
    const denied = denyReceipt(charged, now);
    expect(denyReceipt(denied, now)).toBe(denied);
  });
});

test('a card charge that followed a confirmed payment cannot be marked not received', () => {
  const paidTwice = recordCardPayment('pay_1')(confirmReceipt('venmo')(reported, now), now);
  expect(() => denyReceipt(paidTwice, now)).toThrow('This invoice is already paid.');
});
