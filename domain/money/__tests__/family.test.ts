import { getInvoiceGuardianIds } from '../family';

test('an issuer who guards the child is not on the paying side of the invoice', () => {
  const child = { guardianIds: ['pat', 'coach', 'sam'] };
  const parties = { issuerId: 'coach', payerId: 'pat' };
  expect(getInvoiceGuardianIds(parties, [child])).toEqual(['pat', 'sam']);
});
