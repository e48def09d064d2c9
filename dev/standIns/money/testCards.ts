/** Any future date, security code and ZIP go with these. Every other number is declined. */
export const testCards = {
  approved: '4242 4242 4242 4242',
  declined: '4000 0000 0000 0002',
  noFunds: '4000 0000 0000 9995',
};
