import type { Invoice } from '../../data/money/records';
import { recordCard, type Move } from '../../domain/money/transitions';
import type { Context } from '../core/context';
import { updateInvoice } from './invoiceStore';
import { announce } from './notices';
import type { CardPayment, CardRecords } from './services';

export async function applyTransition(
  context: Context,
  invoiceId: string,
  move: Move,
): Promise<Invoice> {
  const moved = await updateInvoice(invoiceId, (invoice) => move(invoice, context.now));
  await announce(context, moved);
  return moved;
}

/** The vendor's payments that are for this invoice and this amount. */
export const listMatchingPayments = async (
  cards: CardRecords,
  bill: Invoice,
): Promise<CardPayment[]> =>
  (await cards.listPayments(bill.id)).filter(({ amountCents }) => amountCents === bill.totalCents);

/** Records a charge that the app started and never confirmed. */
export async function reconcileCardPayment(context: Context, invoice: Invoice): Promise<void> {
  const { cards } = context.services;
  if (!cards || !invoice.cardStartedAt) return;
  const [payment] = await listMatchingPayments(cards, invoice);
  if (payment) await applyTransition(context, invoice.id, recordCard(payment.id));
}

/** Makes a move on the invoice as it truly stands, and tells those concerned. */
export async function transitionInvoice(
  context: Context,
  invoice: Invoice,
  move: Move,
): Promise<Invoice> {
  await reconcileCardPayment(context, invoice);
  return applyTransition(context, invoice.id, move);
}
