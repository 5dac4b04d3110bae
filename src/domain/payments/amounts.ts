export interface Amount {
  minorUnits: number;
  currencyCode: string;
}

/** Returns one total per currency, in order of first occurrence. Undefined entries are skipped. */
export function sumByCurrency(
  amounts: readonly (Amount | undefined)[],
): Amount[] {
  const totals = new Map<string, number>();
  for (const amount of amounts) {
    if (amount) {
      const { currencyCode, minorUnits } = amount;
      totals.set(currencyCode, (totals.get(currencyCode) ?? 0) + minorUnits);
    }
  }
  return Array.from(totals, ([currencyCode, minorUnits]) => ({
    minorUnits,
    currencyCode,
  }));
}
