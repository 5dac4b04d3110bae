/** A price of €450 with a paid deposit of €100. */
export function createPayment(fields = {}) {
  return {
    priceMinorUnits: 45000,
    depositMinorUnits: 10000,
    depositStatus: 'paid',
    currencyCode: 'EUR',
    ...fields,
  };
}
