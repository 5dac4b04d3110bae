import Joi from 'joi';
import type { Payment } from '../../domain/entities/appointment';
import type { Settings } from '../../domain/entities/settings';
import type { DeviceLocale } from '../../domain/services/device';

export interface PaymentValues {}

export const PAYMENT_SCHEMA = Joi.object<Payment>({});

export function getPaymentValues(
  _payment: Payment,
  _settings: Settings,
  _locale: DeviceLocale,
): PaymentValues {
  return {};
}
