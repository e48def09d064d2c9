import { adultRoles, proRoles } from '../../data/account/records';
import type { Routes } from '../types';
import { BillRosterRoute, NewInvoiceRoute } from './billingRoutes';
import { FinancesRoute } from './FinancesRoute';
import { InvoiceRoute } from './InvoiceRoute';
import type { MoneyParams } from './params';
import { PaymentsRoute } from './PaymentsRoute';
import { FirstSubscriptionRoute, SubscriptionRoute } from './subscriptionRoutes';

export const moneyRoutes: Routes<MoneyParams> = {
  Invoice: { component: InvoiceRoute, audience: adultRoles },
  Payments: { component: PaymentsRoute, audience: adultRoles },
  NewInvoice: { component: NewInvoiceRoute, audience: proRoles },
  BillRoster: { component: BillRosterRoute, audience: ['coach'] },
  Finances: { component: FinancesRoute, audience: proRoles },
  Subscription: { component: SubscriptionRoute, audience: proRoles },
  FirstSubscription: { component: FirstSubscriptionRoute, audience: ['newPro'] },
};
