export interface MoneyParams {
  Invoice: { invoiceId: string };
  NewInvoice: { payerId?: string; teamId?: string } | undefined;
  BillRoster: { teamId: string };
  Payments: undefined;
  Finances: undefined;
  Subscription: undefined;
  FirstSubscription: undefined;
}
