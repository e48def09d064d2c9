import type { moneyCalls } from '../../data/money/calls';
import type { Area } from '../core/area';
import { recoverCardPayment, recoverCardPayments, startCardPayment } from './cardPayments';
import { billRoster, createInvoice } from './createInvoice';
import { confirmPlan, endTrials, renewPlans } from './plans';
import { remindPayers } from './reminders';
import {
  markInvoiceNotReceived,
  markInvoicePaid,
  recordRefund,
  reportInvoicePaid,
  voidInvoice,
} from './settle';

export const moneyArea = {
  handlers: {
    createInvoice,
    billRoster,
    reportInvoicePaid,
    startCardPayment,
    recoverCardPayment,
    markInvoicePaid,
    markInvoiceNotReceived,
    voidInvoice,
    recordRefund,
    confirmPlan,
  },
  triggers: {},
  jobs: { remindPayers, recoverCardPayments, endTrials, renewPlans },
} satisfies Area<typeof moneyCalls>;
