import { adultRoles, proRoles } from '../../data/account/records';
import {
  denyReceipt,
  receive,
  refund,
  refundExtra,
  report,
  voidOpen,
  type Move,
} from '../../domain/money/transitions';
import type { CallContext } from '../core/context';
import { handler } from '../core/handler';
import { readAsIssuer, readAsPayer } from './access';
import { confirmCardPayment } from './cardPayments';
import { transitionInvoice } from './transitionInvoice';

const limit = { perHour: 1000 };
const issuers = { roles: proRoles, limit };

async function transitionAsIssuer(
  context: CallContext,
  invoiceId: string,
  move: Move,
): Promise<void> {
  await transitionInvoice(context, await readAsIssuer(context, invoiceId), move);
}

export const reportInvoicePaid = handler(
  'reportInvoicePaid',
  { roles: adultRoles, limit: { perHour: 120 } },
  async (context, { invoiceId, method }) => {
    await transitionInvoice(context, await readAsPayer(context, invoiceId), report(method));
  },
);

export const markInvoicePaid = handler(
  'markInvoicePaid',
  { roles: adultRoles, limit },
  (context, { invoiceId, method, cardPaymentId }) =>
    method === 'card'
      ? confirmCardPayment(context, invoiceId, cardPaymentId)
      : transitionAsIssuer(context, invoiceId, receive(method)),
);

export const markInvoiceNotReceived = handler(
  'markInvoiceNotReceived',
  issuers,
  (context, { invoiceId }) => transitionAsIssuer(context, invoiceId, denyReceipt),
);

export const voidInvoice = handler('voidInvoice', issuers, (context, { invoiceId }) =>
  transitionAsIssuer(context, invoiceId, voidOpen),
);

export const recordRefund = handler(
  'recordRefund',
  issuers,
  (context, { invoiceId, extraPayment }) =>
    transitionAsIssuer(context, invoiceId, extraPayment ? refundExtra : refund),
);
