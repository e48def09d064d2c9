import type { Invoice } from '../../data/money/records';
import { recordCardPayment, type Transition } from '../../domain/money/transitions';
import type { Context } from '../core/context';
import { updateInvoice } from './invoiceStore';
import { notifyLatestEvent } from './notices';
import type { CardPayment, CardRecords } from './services';

export async function applyTransition(
  context: Context,
  invoiceId: string,
  transition: Transition,
): Promise<Invoice> {
  const updated = await updateInvoice(invoiceId, (invoice) => transition(invoice, context.now));
  await notifyLatestEvent(context, updated);
  return updated;
}

/** The vendor's payments whose invoice id and amount both match `invoice`. */
export async function listMatchingPayments(
  cards: CardRecords,
  invoice: Invoice,
): Promise<CardPayment[]> {
  const payments = await cards.listPayments(invoice.id);
  return payments.filter(({ amountCents }) => amountCents === invoice.totalCents);
}

/** Records a charge that the app started but never confirmed, if the vendor has one. */
export async function reconcileCardPayment(context: Context, invoice: Invoice): Promise<void> {
  const { cards } = context.services;
  if (!cards || !invoice.cardStartedAt) return;
  const [payment] = await listMatchingPayments(cards, invoice);
  if (payment) await applyTransition(context, invoice.id, recordCardPayment(payment.id));
}

/** Reconciles any unconfirmed charge first, so that `transition` sees the true status. */
export async function transitionInvoice(
  context: Context,
  invoice: Invoice,
  transition: Transition,
): Promise<Invoice> {
  await reconcileCardPayment(context, invoice);
  return applyTransition(context, invoice.id, transition);
}
