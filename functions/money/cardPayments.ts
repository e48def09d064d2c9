import { adultRoles } from '../../data/account/records';
import { available, Refusal } from '../../data/refusal';
import { recordCardPayment, markCardStarted } from '../../domain/money/transitions';
import { dayMs, later, minuteMs } from '../../domain/time';
import type { CallContext, Context } from '../core/context';
import { handler } from '../core/handler';
import { sweep } from '../core/job';
import { collection } from '../core/store';
import { readAsPayer } from './access';
import { updateInvoice } from './invoiceStore';
import { applyTransition, reconcileCardPayment, listMatchingPayments } from './transitionInvoice';

const payerOptions = { roles: adultRoles, limit: { perHour: 120 } };

const requireCards = ({ services }: Context) => available(services.cards, 'Paying by card');

export const startCardPayment = handler(
  'startCardPayment',
  payerOptions,
  async (context, { invoiceId }) => {
    requireCards(context);
    await reconcileCardPayment(context, await readAsPayer(context, invoiceId));
    const invoice = await updateInvoice(invoiceId, (current) =>
      markCardStarted(current, context.now),
    );
    return { alreadyPaid: invoice.status === 'paid' };
  },
);

export const recoverCardPayment = handler(
  'recoverCardPayment',
  payerOptions,
  async (context, { invoiceId }) => {
    requireCards(context);
    await reconcileCardPayment(context, await readAsPayer(context, invoiceId));
  },
);

export async function confirmCardPayment(
  context: CallContext,
  invoiceId: string,
  cardPaymentId: string | undefined,
): Promise<void> {
  const cards = requireCards(context);
  const payments = await listMatchingPayments(cards, await readAsPayer(context, invoiceId));
  const payment = payments.find(({ id }) => id === cardPaymentId);
  if (!payment) {
    throw new Refusal('card-unconfirmed', 'We couldn’t match that card payment to this invoice.');
  }
  await applyTransition(context, [invoiceId], recordCardPayment(payment.id));
}

/** Records charges that the app never confirmed. Clears `cardStartedAt` after 24 hours. */
export const recoverCardPayments = sweep({
  schedule: 'every 5 minutes',
  due: (now) => collection('invoices').where('cardStartedAt', '<=', later(now, -minuteMs)),
  async settle(context, invoice) {
    const isAbandoned = (startedAt: Date | null) =>
      startedAt !== null && startedAt < later(context.now, -dayMs);
    await reconcileCardPayment(context, invoice);
    if (!context.services.cards || !isAbandoned(invoice.cardStartedAt)) return;
    await updateInvoice(invoice.id, (current) =>
      isAbandoned(current.cardStartedAt) ? { ...current, cardStartedAt: null } : current,
    );
  },
});
