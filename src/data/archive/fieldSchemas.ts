import Joi from 'joi';
import { REMINDER_OFFSETS_MIN } from '../../domain/entities/appointment';

/** `Date` moves 30 February to March, so only a real time converts back to the same string. */
function isRealInstant(instant: string): boolean {
  return new Date(instant).toJSON() === instant;
}

export function createEnumSchema(values: readonly unknown[]): Joi.Schema {
  return Joi.valid(...values);
}

export const ID = Joi.string();

/** Has no length limit, because the app joins some texts beyond the limits of its forms. */
export const TEXT = Joi.string().allow('');

export const COUNT = Joi.number().integer().min(0);

export const INSTANT = Joi.string()
  .pattern(/^\d{4}-/)
  .custom((instant, { error }) =>
    isRealInstant(instant) ? instant : error('any.invalid'),
  );

export const CALENDAR_DATE = Joi.string()
  .pattern(/^\d{4}-/)
  .custom((date, { error }) =>
    isRealInstant(`${date}T00:00:00.000Z`) ? date : error('any.invalid'),
  );

export const TIME_OF_DAY = Joi.string().pattern(/^([01]\d|2[0-3]):[0-5]\d$/);

export const CURRENCY_CODE = Joi.string().pattern(/^[A-Z]{3}$/);

export const REMINDER_OFFSETS = Joi.array()
  .items(createEnumSchema(REMINDER_OFFSETS_MIN))
  .unique();
