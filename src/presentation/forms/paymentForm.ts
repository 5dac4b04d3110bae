import Joi from 'joi';
import type { DepositStatus, Payment } from '../../domain/entities/appointment';
import type { Settings } from '../../domain/entities/settings';
import {
  getCurrency,
  getDefaultCurrencyCode,
} from '../../domain/payments/currencies';
import { hasPayment } from '../../domain/payments/deposits';
import { parseAmount } from '../../domain/payments/parseAmount';
import type { DeviceLocale } from '../../domain/services/device';
import { formatAmountInput } from '../i18n/amountFormats';
import { paymentMessages } from '../i18n/paymentMessages';

export interface PaymentValues {
  price: string;
  deposit: string;
  depositStatus: DepositStatus;
  currencyCode: string;
  /** The device's. No field edits it; the schema needs it to parse the amounts. */
  decimalSeparator: string;
}

/** `PaymentValues` with the amounts in minor units. */
interface ParsedValues extends Omit<PaymentValues, 'price' | 'deposit'> {
  price?: number;
  deposit?: number;
}

const messages = paymentMessages.editor;

function convertAmount(
  text: string,
  helpers: Joi.CustomHelpers,
): number | Joi.ErrorReport {
  const { currencyCode, decimalSeparator }: ParsedValues =
    helpers.state.ancestors[0];
  const result = parseAmount(text, currencyCode, decimalSeparator);
  if ('errorCode' in result) {
    const errors = messages.getAmountErrors(getCurrency(currencyCode));
    return helpers.message({ custom: errors[result.errorCode] });
  }
  return result.minorUnits;
}

function validateDeposit(
  deposit: number,
  helpers: Joi.CustomHelpers,
): number | Joi.ErrorReport {
  // An invalid `price` is still a string here.
  const { price } = helpers.state.ancestors[0];
  return typeof price === 'number' && deposit > price
    ? helpers.message({ custom: messages.depositAbovePrice })
    : deposit;
}

/** Sets every key, so that the result clears the stored values when spread. A zero deposit is no deposit. */
function createPayment({
  price,
  deposit,
  depositStatus,
  currencyCode,
}: ParsedValues): Payment {
  const amounts = {
    priceMinorUnits: price,
    depositMinorUnits: deposit || undefined,
  };
  return {
    ...amounts,
    depositStatus: deposit ? depositStatus : undefined,
    currencyCode: hasPayment(amounts) ? currencyCode : undefined,
  };
}

const AMOUNT_SCHEMA = Joi.string().trim().empty('').custom(convertAmount);

export const PAYMENT_SCHEMA = Joi.object<Payment, false, PaymentValues>({
  price: AMOUNT_SCHEMA,
  deposit: AMOUNT_SCHEMA.custom(validateDeposit),
  depositStatus: Joi.string(),
  currencyCode: Joi.string(),
  decimalSeparator: Joi.string(),
}).custom(createPayment);

export function getPaymentValues(
  payment: Payment,
  settings: Settings,
  locale: DeviceLocale,
): PaymentValues {
  const currencyCode =
    payment.currencyCode ?? getDefaultCurrencyCode(settings, locale);
  const formatInput = (minorUnits?: number): string =>
    minorUnits === undefined
      ? ''
      : formatAmountInput({ minorUnits, currencyCode }, locale);
  return {
    price: formatInput(payment.priceMinorUnits),
    deposit: formatInput(payment.depositMinorUnits),
    depositStatus: payment.depositStatus ?? 'due',
    currencyCode,
    decimalSeparator: locale.decimalSeparator,
  };
}
