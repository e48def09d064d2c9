export interface CardPayment {
  id: string;
  amountCents: number;
}

/** The card vendor's own records, which the server trusts instead of the app. */
export interface CardRecords {
  /** The approved payments that were made for this invoice. */
  listPayments(invoiceId: string): Promise<CardPayment[]>;
  /** The user whose card passed this no-charge check, or null if there was no such check. */
  getCheckedUserId(cardCheckId: string): Promise<string | null>;
}

export interface PaidPlan {
  endsAt: Date;
  renews: boolean;
}

/** The plan vendor's own records. */
export interface PlanRecords {
  /** The latest paid period, or null if the pro never had one. */
  getPlan(proId: string): Promise<PaidPlan | null>;
}

export interface MoneyServerServices {
  cards?: CardRecords;
  plans?: PlanRecords;
}
