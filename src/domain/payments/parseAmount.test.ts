import { parseAmount } from './parseAmount';

describe.each(['.', ','])(
  'with the device decimal separator "%s"',
  decimalSeparator => {
    test.each([
      '80',
      '80.00',
      '80,00',
      '80,0',
      '80.',
      '080',
      ' 80\n',
      '€80',
      '€ 80',
      '80\u00a0€',
      'EUR 80',
      '80 euros',
      '80,-',
      '80.–',
      '€ 80,--',
      '80,- €',
      '８０',
      '٨٠',
      '\u200e€80',
    ])('parses %j as 80 euros', text => {
      expect(parseAmount(text, 'EUR', decimalSeparator)).toEqual({
        minorUnits: 8000,
      });
    });

    test.each([
      '1200.5',
      '1200,50',
      '1 200,50',
      '1\u202f200,50\u00a0€',
      '1.200,50',
      '1,200.50',
      '1’200.50',
      '١٬٢٠٠٫٥٠',
    ])('parses %j as 1200.50 euros', text => {
      expect(parseAmount(text, 'EUR', decimalSeparator)).toEqual({
        minorUnits: 120050,
      });
    });

    test.each([
      ['0', 'EUR', 0],
      ['19.99', 'EUR', 1999],
      ['$.50', 'USD', 50],
      ['$80', 'CAD', 8000],
      ['kr.80', 'DKK', 8000],
      ['1 500:-', 'SEK', 150000],
      ['Fr. 80.–', 'CHF', 8000],
      ['80 zł', 'PLN', 8000],
      ['S/.80', 'PEN', 8000],
      ['$ 80.000.-', 'ARS', 8000000],
      ['₹1,20,000/-', 'INR', 12000000],
      ['Rp 1.500.000', 'IDR', 150000000],
      ['¥30,000', 'JPY', 30000],
      ['30.000', 'CLP', 30000],
      ['8000.00', 'JPY', 8000],
      ['80', 'KWD', 80000],
      ['80,5', 'KWD', 80500],
      ['0.125', 'KWD', 125],
      ['1,200.125', 'KWD', 1200125],
    ])(
      'parses %j in %s as %i minor units',
      (text, currencyCode, minorUnits) => {
        expect(parseAmount(text, currencyCode, decimalSeparator)).toEqual({
          minorUnits,
        });
      },
    );

    test.each([
      ['eighty', 'EUR', 'malformed'],
      ['€', 'EUR', 'malformed'],
      ['80-100', 'EUR', 'malformed'],
      ['80,- 100,-', 'EUR', 'malformed'],
      ['80/h', 'EUR', 'malformed'],
      ['1.5k', 'EUR', 'malformed'],
      ['1e3', 'EUR', 'malformed'],
      ['80 50', 'EUR', 'malformed'],
      ['1.200.50', 'EUR', 'malformed'],
      ['80..5', 'EUR', 'malformed'],
      ['-80', 'EUR', 'negative'],
      ['€ −80', 'EUR', 'negative'],
      ['$80', 'EUR', 'otherCurrency'],
      ['80 CHF', 'EUR', 'otherCurrency'],
      ['80.1234', 'EUR', 'tooManyDecimals'],
      ['1200.505', 'EUR', 'tooManyDecimals'],
      ['80.50', 'JPY', 'tooManyDecimals'],
      ['1000000000', 'EUR', 'tooLarge'],
    ])('rejects %j in %s as %s', (text, currencyCode, errorCode) => {
      expect(parseAmount(text, currencyCode, decimalSeparator)).toEqual({
        errorCode,
      });
    });
  },
);

describe('a single separator before three digits', () => {
  test.each([
    ['1,200', 'EUR', '.', 120000],
    ['1.200', 'EUR', ',', 120000],
    ['1.200', 'KWD', '.', 1200],
    ['1,200', 'TND', ',', 1200],
    ['1٫200', 'KWD', '٫', 1200],
  ])(
    'parses %j in %s when the decimal separator is "%s"',
    (text, currencyCode, decimalSeparator, minorUnits) => {
      expect(parseAmount(text, currencyCode, decimalSeparator)).toEqual({
        minorUnits,
      });
    },
  );

  test.each([
    ['1.200', 'EUR', '.'],
    ['1,200', 'EUR', ','],
    ['1,200', 'KWD', '.'],
  ])(
    'rejects %j in %s as ambiguous when the decimal separator is "%s"',
    (text, currencyCode, decimalSeparator) => {
      expect(parseAmount(text, currencyCode, decimalSeparator)).toEqual({
        errorCode: 'ambiguousSeparator',
      });
    },
  );

  test('groups thousands when a dash replaces the decimals', () => {
    expect(parseAmount('1.200,-', 'EUR', '.')).toEqual({ minorUnits: 120000 });
  });
});

test('rejects oversized text', () => {
  expect(parseAmount('1 '.repeat(500_000), 'EUR', '.')).toEqual({
    errorCode: 'malformed',
  });
});
