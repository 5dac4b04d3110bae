import { CURRENCY_CODES, getCurrency } from './currencies';
import { normalizeAmountText } from './normalizeAmountText';

export type AmountErrorCode =
  | 'malformed'
  | 'negative'
  | 'otherCurrency'
  | 'ambiguousSeparator'
  | 'tooManyDecimals'
  | 'tooLarge';

type ParseResult = { minorUnits: number } | { errorCode: AmountErrorCode };

const MAX_TEXT_LENGTH = 40;
const MAX_MAJOR_UNITS = 999_999_999;

/** Captures the text before the number, the number, and the text after it. */
const AMOUNT_PATTERN = /^([^\d.,]*)([\d., ]*\d)[.,]?(\D*)$/;
const MINUS_PATTERN = /[-–−]/;
/** Captures the text before the last `.` or `,`, that separator, and the digits after it. */
const DECIMAL_PATTERN = /^(.*)([.,])(\d+)$/;
/** `1200`, `1,200,000`, `1 200` and the Indian `1,20,000`. */
const INTEGER_PATTERN = /^(\d*|[1-9]\d{0,2}([., ])(\d{2,3}\2)*\d{3})$/;

/** Returns true if `label` is the currency's code, a symbol, or its unit, as in `euros`. */
function isCurrencyLabel(label: string, currencyCode: string): boolean {
  const { name, symbol, localSymbols } = getCurrency(currencyCode);
  const unit = name.slice(name.lastIndexOf(' ') + 1);
  return [currencyCode, symbol, ...localSymbols, unit, `${unit}s`].some(
    candidate => candidate.toLowerCase() === label,
  );
}

function convertToMinorUnits(
  integerText: string,
  fractionText: string,
  fractionDigitCount: number,
): ParseResult {
  const integerDigits = integerText.replace(/\D/g, '');
  const fractionDigits = fractionText.replace(/0+$/, '');
  if (Number(integerDigits) > MAX_MAJOR_UNITS) {
    return { errorCode: 'tooLarge' };
  }
  if (fractionDigits.length > fractionDigitCount) {
    return { errorCode: 'tooManyDecimals' };
  }
  return {
    minorUnits: Number(
      integerDigits + fractionDigits.padEnd(fractionDigitCount, '0'),
    ),
  };
}

function parseNumber(
  text: string,
  fractionDigitCount: number,
  decimalSeparator: string,
): ParseResult {
  const [, integerText = '', separator, fractionText = ''] =
    DECIMAL_PATTERN.exec(text) ?? [];
  const isInteger = INTEGER_PATTERN.test(text);
  const isDecimal =
    separator !== undefined &&
    !integerText.includes(separator) &&
    INTEGER_PATTERN.test(integerText);
  const integerResult = convertToMinorUnits(text, '', fractionDigitCount);
  const decimalResult = convertToMinorUnits(
    integerText,
    fractionText,
    fractionDigitCount,
  );

  if (!isInteger) {
    return isDecimal ? decimalResult : { errorCode: 'malformed' };
  }
  if (!isDecimal || fractionDigitCount === 0) {
    return integerResult;
  }
  // Text such as `1.200` is valid in both forms, so the currency and the device must agree on one.
  const isDecimalForCurrency = fractionText.length === fractionDigitCount;
  const isDecimalForDevice = separator === decimalSeparator;
  if (isDecimalForCurrency !== isDecimalForDevice) {
    return { errorCode: 'ambiguousSeparator' };
  }
  return isDecimalForCurrency ? decimalResult : integerResult;
}

/** Parses typed or pasted `text`. `decimalSeparator` is the device's; `text` may use another. */
export function parseAmount(
  text: string,
  currencyCode: string,
  decimalSeparator: string,
): ParseResult {
  const match =
    text.length <= MAX_TEXT_LENGTH &&
    AMOUNT_PATTERN.exec(normalizeAmountText(text));
  if (!match) {
    return { errorCode: 'malformed' };
  }
  const [, prefix = '', numberText = '', suffix = ''] = match.map(part =>
    part.trim(),
  );
  if (MINUS_PATTERN.test(prefix)) {
    return { errorCode: 'negative' };
  }
  const unexpectedLabel = [prefix, suffix].find(
    label => label !== '' && !isCurrencyLabel(label, currencyCode),
  );
  if (unexpectedLabel) {
    const isOtherCurrency = CURRENCY_CODES.some(code =>
      isCurrencyLabel(unexpectedLabel, code),
    );
    return { errorCode: isOtherCurrency ? 'otherCurrency' : 'malformed' };
  }
  return parseNumber(
    numberText,
    getCurrency(currencyCode).fractionDigitCount,
    normalizeAmountText(decimalSeparator),
  );
}
