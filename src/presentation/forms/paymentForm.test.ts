import Joi from 'joi';
import { LOCALE } from '../../../test/factories';
import { createPayment } from '../../../test/paymentFactories';
import { DEFAULT_SETTINGS } from '../../domain/entities/settings';
import { PAYMENT_SCHEMA, getPaymentValues } from './paymentForm';
import { validateForm } from './validateForm';

function createValues(fields) {
  return { ...getPaymentValues({}, DEFAULT_SETTINGS, LOCALE), ...fields };
}

test('converts blank amounts to four undefined keys', () => {
  expect(
    Joi.attempt(createValues({ price: ' ' }), PAYMENT_SCHEMA),
  ).toStrictEqual({
    priceMinorUnits: undefined,
    depositMinorUnits: undefined,
    depositStatus: undefined,
    currencyCode: undefined,
  });
});

test('accepts a deposit without a price', () => {
  expect(Joi.attempt(createValues({ deposit: '80' }), PAYMENT_SCHEMA)).toEqual({
    depositMinorUnits: 8000,
    depositStatus: 'due',
    currencyCode: 'EUR',
  });
});

test('treats a zero deposit as no deposit', () => {
  expect(
    Joi.attempt(createValues({ price: '80', deposit: '0' }), PAYMENT_SCHEMA),
  ).toEqual({
    priceMinorUnits: 8000,
    currencyCode: 'EUR',
  });
});

test.each([
  [
    { price: '80', deposit: '80.01' },
    { deposit: 'The deposit can’t be more than the price.' },
  ],
  [{ price: '-80', deposit: '50' }, { price: 'An amount can’t be negative.' }],
  [
    { price: '80.50', currencyCode: 'JPY' },
    { price: 'Amounts in JPY have no decimals.' },
  ],
  [{ price: '80.1234' }, { price: 'Amounts in EUR have at most 2 decimals.' }],
  [
    { deposit: '£80' },
    {
      deposit:
        'This amount isn’t in EUR. Change the currency, or enter it in EUR.',
    },
  ],
])('rejects %j with %j', (fields, expectedErrors) => {
  expect(validateForm(PAYMENT_SCHEMA, createValues(fields))).toEqual(
    expectedErrors,
  );
});

describe.each(['.', ',', '٫'])(
  'with the device decimal separator "%s"',
  decimalSeparator => {
    test.each(['EUR', 'JPY', 'KWD'])(
      'an unedited payment in %s keeps its amounts',
      currencyCode => {
        const payment = createPayment({
          priceMinorUnits: 120050,
          depositMinorUnits: 1200,
          currencyCode,
        });

        const values = getPaymentValues(payment, DEFAULT_SETTINGS, {
          ...LOCALE,
          decimalSeparator,
        });

        expect(Joi.attempt(values, PAYMENT_SCHEMA)).toEqual(payment);
      },
    );
  },
);
