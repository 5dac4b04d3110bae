import { isOpen } from '../../domain/appointments/appointmentQueries';
import type { Appointment } from '../../domain/entities/appointment';
import {
  getBalance,
  getDeposit,
  getPrice,
} from '../../domain/payments/deposits';
import type { DeviceLocale } from '../../domain/services/device';
import { formatAmount } from './amountFormats';
import { paymentMessages } from './paymentMessages';
import { joinDetails } from './textFormats';

const messages = paymentMessages.summary;

interface PaymentSummary {
  title: string;
  subtitle?: string;
}

function describeDeposit(
  appointment: Appointment,
  locale: DeviceLocale,
): string {
  const deposit = getDeposit(appointment);
  if (!deposit) {
    return messages.noDeposit;
  }
  const amountText = formatAmount(deposit, locale);
  return deposit.status === 'due' && !isOpen(appointment)
    ? messages.formatUnpaidDeposit(amountText)
    : paymentMessages.formatDepositStatus(amountText, deposit.status);
}

/** Only an open appointment has a balance left to pay: the final payment is not recorded. */
export function getPaymentSummary(
  appointment: Appointment,
  locale: DeviceLocale,
): PaymentSummary {
  const { status, depositStatus } = appointment;
  const price = getPrice(appointment);
  const balance = getBalance(appointment);
  const depositText = describeDeposit(appointment, locale);
  if (!price || !balance) {
    return { title: depositText, subtitle: messages.noPrice };
  }
  if (price.minorUnits === 0) {
    return { title: messages.noCharge };
  }

  const priceText = formatAmount(price, locale);
  if (status === 'cancelled' || status === 'no_show') {
    const formerPrice = messages.formatFormerPrice(priceText);
    return depositStatus
      ? { title: depositText, subtitle: formerPrice }
      : { title: formerPrice, subtitle: depositText };
  }

  const balanceText = formatAmount(balance, locale);
  const hasBalance = balance.minorUnits > 0;
  if (status === 'done') {
    const isPartlyPrepaid = depositStatus === 'paid' && hasBalance;
    return {
      title: messages.formatTotal(priceText),
      subtitle: joinDetails(
        depositText,
        isPartlyPrepaid && messages.formatFinalBalance(balanceText),
      ),
    };
  }
  return {
    title: hasBalance
      ? messages.formatBalance(balanceText)
      : messages.paidInFull,
    subtitle: joinDetails(
      depositStatus && messages.formatPrice(priceText),
      depositText,
    ),
  };
}
