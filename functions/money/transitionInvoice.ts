import type { Invoice } from '../../data/money/records';
import { recordCardPayment, type Transition } from '../../domain/money/transitions';
import type { Context } from '../core/context';
import { readByIds } from '../core/store';
import { runTransactionWithTask } from '../core/tasks';
import { stageInvoiceUpdate } from './invoiceStore';
import { listNoticeSteps } from './notices';
import type { CardPayment, CardRecords } from './services';

/** Applies `transition` to each of `invoiceIds` in one commit. The notices follow in a task. */
export const applyTransition = (
  context: Context,
  invoiceIds: readonly string[],
  transition: Transition,
): Promise<void> =>
  runTransactionWithTask(context, async (tx) => {
    const changed: Invoice[] = [];
    for (const before of await readByIds('invoices', invoiceIds, tx)) {
      const after = transition(before, context.now);
      if (after !== before) changed.push(stageInvoiceUpdate(tx, before, after));
    }
    return listNoticeSteps(changed);
  });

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
  if (payment) await applyTransition(context, [invoice.id], recordCardPayment(payment.id));
}

/** Reconciles any unconfirmed charge first, so that `transition` sees the true status. */
export async function transitionInvoice(
  context: Context,
  invoice: Invoice,
  transition: Transition,
): Promise<void> {
  await reconcileCardPayment(context, invoice);
  await applyTransition(context, [invoice.id], transition);
}
