import type { Settings } from '../entities/settings';
import type { DeviceLocale } from '../services/device';
import currencyLabels from './currencyLabels.json';

export interface Currency {
  code: string;
  name: string;
  /** Unique among currencies, such as `CA$`. */
  symbol: string;
  /** Other symbols that denote the currency in an entered amount, such as `$`. */
  localSymbols: string[];
  fractionDigitCount: number;
}

/** `[name, symbol, ...localSymbols]` by ISO 4217 code, based on the Unicode CLDR. */
const CURRENCY_LABELS: Record<string, string[]> = currencyLabels;

// From ISO 4217. `Intl` varies by platform, which would change the value of stored minor units.
const ZERO_DIGIT_CODES =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DIGIT_CODES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export const CURRENCY_CODES = Object.keys(CURRENCY_LABELS);

function getFractionDigitCount(code: string): number {
  if (ZERO_DIGIT_CODES.includes(code)) {
    return 0;
  }
  return THREE_DIGIT_CODES.includes(code) ? 3 : 2;
}

/** An unlisted `code` is its own name and symbol. */
export function getCurrency(code: string): Currency {
  const [name = code, symbol = code, ...localSymbols] =
    CURRENCY_LABELS[code] ?? [];
  return {
    code,
    name,
    symbol,
    localSymbols,
    fractionDigitCount: getFractionDigitCount(code),
  };
}

export function getDefaultCurrencyCode(
  settings: Settings,
  locale: DeviceLocale,
): string {
  return settings.currencyCode ?? locale.currencyCode;
}
