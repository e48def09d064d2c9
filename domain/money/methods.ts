import type { PaymentMethods } from '../../data/account/records';
import {
  payMethodLabels,
  type Invoice,
  type ManualMethod,
  type PayMethod,
} from '../../data/money/records';
import { formatInvoiceTitle } from './invoice';

const allMethods = Object.keys(payMethodLabels) as PayMethod[];

export const isManual = (method: PayMethod): method is ManualMethod => method !== 'card';

const getHandle = (offered: PaymentMethods, method: ManualMethod) =>
  offered[method === 'check' ? 'checkPayee' : method];

export const getOfferedMethods = (offered: PaymentMethods): PayMethod[] =>
  allMethods.filter((method) => (isManual(method) ? getHandle(offered, method) : offered.card));

export const getUsableMethods = (methods: PayMethod[], cardsAvailable: boolean): PayMethod[] =>
  cardsAvailable ? methods : methods.filter(isManual);

/** The `requested` methods that the pro offers, or every offered method if none of them is. */
export function resolvePayMethods(
  offered: PaymentMethods,
  requested: readonly PayMethod[] = allMethods,
): Pick<Invoice, 'methods' | 'handles'> {
  const all = getOfferedMethods(offered);
  const matching = all.filter((method) => requested.includes(method));
  const methods = matching.length > 0 ? matching : all;
  const handles = methods.filter(isManual).map((method) => [method, getHandle(offered, method)]);
  return { methods, handles: Object.fromEntries(handles) };
}

const handlePrefixes: Record<ManualMethod, string> = {
  venmo: '@',
  cashapp: '$',
  zelle: '',
  check: '',
};

export const formatHandle = (invoice: Invoice, method: ManualMethod): string =>
  handlePrefixes[method] + (invoice.handles[method] ?? '');

export const formatDecimalDollars = (cents: number): string => (cents / 100).toFixed(2);

/** Opens the other app with the amount filled in. Neither format is official, so show the handle too. */
export function buildPaymentLink(invoice: Invoice, method: ManualMethod): string | null {
  const handle = encodeURIComponent(invoice.handles[method] ?? '');
  const amount = formatDecimalDollars(invoice.totalCents);
  if (method === 'cashapp') return `https://cash.app/$${handle}/${amount}`;
  if (method !== 'venmo') return null;
  const note = encodeURIComponent(formatInvoiceTitle(invoice));
  return `https://venmo.com/${handle}?txn=pay&amount=${amount}&note=${note}`;
}
