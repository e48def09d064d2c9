import { useEffect, useEffectEvent } from 'react';
import { call } from '../../api/call';
import type { Card } from '../../data/money/card';
import type { Invoice } from '../../data/money/records';
import { isRefusal, Refusal } from '../../data/refusal';
import { useServices } from '../handedIn';

function rethrowChargeError(error: unknown): never {
  if (!isRefusal(error, 'offline')) throw error;
  const message =
    "You're offline, and the payment may have gone through. Try again: you won’t be charged twice.";
  throw new Refusal('offline', message);
}

/** Pays the invoice by card. Undefined where there is no card service. */
export function useCardPayment(invoice: Invoice): ((card: Card) => Promise<void>) | undefined {
  const { cardPayments } = useServices();
  const { id: invoiceId, issuerId, totalCents: amountCents } = invoice;

  const recoverPayment = useEffectEvent(() => {
    // If this fails too, the server's own sweep records the payment.
    if (invoice.cardStartedAt) call('recoverCardPayment', { invoiceId }).catch(console.warn);
  });
  useEffect(() => recoverPayment(), [invoiceId]);

  if (!cardPayments) return undefined;
  return async (card) => {
    const { alreadyPaid } = await call('startCardPayment', { invoiceId });
    if (alreadyPaid) return;
    await cardPayments
      .charge(card, { invoiceId, issuerId, amountCents })
      .then((cardPaymentId) =>
        call('markInvoicePaid', { invoiceId, method: 'card', cardPaymentId }),
      )
      .catch(rethrowChargeError);
  };
}
