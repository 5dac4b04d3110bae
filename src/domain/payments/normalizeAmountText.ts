const DIRECTION_MARK_PATTERN =
  /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;
const ARABIC_DECIMAL_SEPARATOR_PATTERN = /\u066b/g;
/** Whitespace, apostrophes and the Arabic thousands separator. */
const GROUPING_PATTERN = /[\s'’\u066c]+/g;
/** The full stop of `kr. 80` and `S/.80`. */
const ABBREVIATION_PATTERN = /([a-z/])\./g;
/** A dash in place of the decimals: `80,-`, `80.–`, `80:-` and `80/-`. */
const ZERO_FRACTION_PATTERN = /([\d.,]*\d)[.,:/] ?[-–—]+(?=\D*$)/;

/** Both ranges of `ARABIC_DIGIT_PATTERN` have zero at a multiple of 16. */
function convertArabicDigit(digit: string): string {
  return String(digit.charCodeAt(0) % 16);
}

/** Uses the separator that `integerText` does not use for grouping. */
function appendZeroFraction(_match: string, integerText: string): string {
  return integerText + (integerText.includes('.') ? ',0' : '.0');
}

/** Reduces regional notations to lower case, ASCII digits, and `.`, `,` or a space as separators. */
export function normalizeAmountText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(DIRECTION_MARK_PATTERN, '')
    .replace(ARABIC_DIGIT_PATTERN, convertArabicDigit)
    .replace(ARABIC_DECIMAL_SEPARATOR_PATTERN, '.')
    .replace(GROUPING_PATTERN, ' ')
    .replace(ABBREVIATION_PATTERN, '$1')
    .replace(ZERO_FRACTION_PATTERN, appendZeroFraction)
    .trim();
}
