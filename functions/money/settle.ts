import { adultRoles, proRoles } from '../../data/account/records';
import {
  confirmReceipt,
  denyReceipt,
  refundExtraPayment,
  refundPayment,
  reportPayment,
  voidOpenInvoice,
  type Transition,
} from '../../domain/money/transitions';
import type { CallContext } from '../core/context';
import { handler } from '../core/handler';
import { readAsIssuer, readAsPayer } from './access';
import { confirmCardPayment } from './cardPayments';
import { transitionInvoice } from './transitionInvoice';

const issuerLimit = { perHour: 1000 };
const issuerOptions = { roles: proRoles, limit: issuerLimit };

async function transitionAsIssuer(context: CallContext, invoiceId: string, transition: Transition) {
  await transitionInvoice(context, await readAsIssuer(context, invoiceId), transition);
}

export const reportInvoicePaid = handler(
  'reportInvoicePaid',
  { roles: adultRoles, limit: { perHour: 120 } },
  async (context, { invoiceId, method }) => {
    await transitionInvoice(context, await readAsPayer(context, invoiceId), reportPayment(method));
  },
);

/** The payer confirms a card payment; the issuer confirms every other method. */
export const markInvoicePaid = handler(
  'markInvoicePaid',
  { roles: adultRoles, limit: issuerLimit },
  (context, { invoiceId, method, cardPaymentId }) =>
    method === 'card'
      ? confirmCardPayment(context, invoiceId, cardPaymentId)
      : transitionAsIssuer(context, invoiceId, confirmReceipt(method)),
);

export const markInvoiceNotReceived = handler(
  'markInvoiceNotReceived',
  issuerOptions,
  (context, { invoiceId }) => transitionAsIssuer(context, invoiceId, denyReceipt),
);

export const voidInvoice = handler('voidInvoice', issuerOptions, (context, { invoiceId }) =>
  transitionAsIssuer(context, invoiceId, voidOpenInvoice),
);

export const recordRefund = handler(
  'recordRefund',
  issuerOptions,
  (context, { invoiceId, extraPayment }) =>
    transitionAsIssuer(context, invoiceId, extraPayment ? refundExtraPayment : refundPayment),
);
