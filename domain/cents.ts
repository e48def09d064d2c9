const dollars = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

/** `$150.00`, for bills and totals. */
export const formatCents = (cents: number): string => dollars.format(cents / 100);

/** `$60`, `$19.99` or `Free`, for prices. */
export const formatPrice = (cents: number): string =>
  cents === 0 ? 'Free' : formatCents(cents).replace(/\.00$/, '');

/** What an amount field starts with when it edits a stored amount. */
export const centsAsTyped = (cents: number | null): string =>
  cents === null ? '' : (cents / 100).toFixed(2).replace(/\.00$/, '');

/** Reads `19.99`, `$1,200` or `.5`. Null for anything that is not plainly dollars and cents. */
export function parseCents(typed: string): number | null {
  const match = /^\$?\s*(\d+|[1-9]\d{0,2}(?:,\d{3})+)?(?:\.(\d{0,2}))?$/.exec(typed.trim());
  const [, whole = '', fraction = ''] = match ?? [];
  if (!whole && !fraction) return null;
  return Number(whole.replaceAll(',', '')) * 100 + Number(fraction.padEnd(2, '0'));
}
