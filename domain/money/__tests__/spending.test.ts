import { getChildSpending } from '../spending';
import { buildSampleInvoice } from './samples';

test('spending is grouped by the issuer’s role', () => {
  const invoices = ['coach', 'coach', 'media'].map((issuerRole) =>
    buildSampleInvoice({ issuerRole }),
  );
  expect(getChildSpending('robin', invoices)).toEqual({ coach: 30000, trainer: 0, media: 15000 });
});

test('the shares of siblings add up to the invoice total', () => {
  const childIds = ['robin', 'ash', 'sky'];
  const invoice = buildSampleInvoice({
    childIds,
    items: [{ label: 'Clinic', amountCents: 10000 }],
  });
  const shares = childIds.map((childId) => getChildSpending(childId, [invoice]).trainer);
  expect(shares).toEqual([3334, 3333, 3333]);
});

test('another child’s invoice is not counted', () => {
  expect(getChildSpending('ash', [buildSampleInvoice()]).trainer).toBe(0);
});
