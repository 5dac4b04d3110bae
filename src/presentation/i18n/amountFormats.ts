import type { Amount } from '../../domain/payments/amounts';
import { getCurrency } from '../../domain/payments/currencies';
import type { DeviceLocale } from '../../domain/services/device';
import { paymentMessages } from './paymentMessages';
import { formatInteger } from './textFormats';

const TRAILING_LETTER_PATTERN = /[A-Z]$/;

function formatNumber(
  { minorUnits, currencyCode }: Amount,
  decimalSeparator: string,
  groupingSeparator: string,
): string {
  const { fractionDigitCount } = getCurrency(currencyCode);
  const divisor = 10 ** fractionDigitCount;
  const integerText = formatInteger(
    Math.floor(minorUnits / divisor),
    groupingSeparator,
  );
  const fraction = minorUnits % divisor;
  const fractionText = String(fraction).padStart(fractionDigitCount, '0');
  return fraction === 0
    ? integerText
    : integerText + decimalSeparator + fractionText;
}

/** `80` or `1200.50` */
export function formatAmountInput(
  amount: Amount,
  locale: DeviceLocale,
): string {
  return formatNumber(amount, locale.decimalSeparator, '');
}

/** `€80`, `€1,200.50` or `CHF 80` */
export function formatAmount(amount: Amount, locale: DeviceLocale): string {
  const { symbol } = getCurrency(amount.currencyCode);
  const prefix = TRAILING_LETTER_PATTERN.test(symbol) ? `${symbol} ` : symbol;
  return (
    prefix +
    formatNumber(amount, locale.decimalSeparator, locale.groupingSeparator)
  );
}

/** Returns one line per currency, or `None` if `totals` is empty. */
export function formatTotals(
  totals: readonly Amount[],
  locale: DeviceLocale,
): string {
  return (
    totals.map(total => formatAmount(total, locale)).join('\n') ||
    paymentMessages.noTotal
  );
}
