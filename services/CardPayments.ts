import type { Card } from '../data/money/card';

export interface Charge {
  invoiceId: string;
  /** The pro who is paid. */
  issuerId: string;
  amountCents: number;
}

/** Takes cards. A decline rejects with a Refusal whose sentence says what to do next. */
export interface CardPayments {
  /**
   * Resolves to the payment's id. The invoice is the vendor's idempotency key: once it has been
   * charged this amount, by anyone, a repeat takes nothing and resolves to the same id.
   */
  charge(card: Card, charge: Charge): Promise<string>;
  /** Confirms that this user holds a working card, charging nothing. Resolves to the check's id. */
  check(card: Card, userId: string): Promise<string>;
}
