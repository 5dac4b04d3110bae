import { LOCALE } from '../../../test/factories';
import { formatAmount } from './amountFormats';

test.each([
  [8000, 'EUR', '€80'],
  [5, 'EUR', '€0.05'],
  [120050, 'GBP', '£1,200.50'],
  [8000, 'CAD', 'CA$80'],
  [8000, 'CHF', 'CHF 80'],
  [1500000, 'JPY', '¥1,500,000'],
  [80050, 'KWD', 'KWD 80.050'],
  [8000, 'XTS', 'XTS 80'],
])(
  'formats %i minor units of %s as %s',
  (minorUnits, currencyCode, expectedText) => {
    expect(formatAmount({ minorUnits, currencyCode }, LOCALE)).toBe(
      expectedText,
    );
  },
);

test('uses the separators of the device', () => {
  const locale = { ...LOCALE, decimalSeparator: ',', groupingSeparator: '.' };

  expect(
    formatAmount({ minorUnits: 120050, currencyCode: 'EUR' }, locale),
  ).toBe('€1.200,50');
});
