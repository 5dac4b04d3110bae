import { createSearchText, searchRecords } from '../common/search';
import { CURRENCY_CODES, getCurrency } from './currencies';

function getSearchText(code: string): string {
  const { name, symbol, localSymbols } = getCurrency(code);
  return createSearchText(code, name, symbol, ...localSymbols);
}

/** Returns the codes of the currencies that match `query`, with `preferredCodes` first. */
export function searchCurrencies(
  query: string,
  preferredCodes: string[],
): readonly string[] {
  const codes = [...new Set([...preferredCodes, ...CURRENCY_CODES])];
  return searchRecords(codes, query, getSearchText);
}
