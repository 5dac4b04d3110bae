import Joi from 'joi';
import {
  MAX_LONG_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
} from '../../domain/entities/textLimits';

/** Trims the value, and converts a blank one to undefined. */
const TEXT_SCHEMA = Joi.string().trim().empty('');

export const NAME_SCHEMA = TEXT_SCHEMA.max(MAX_NAME_LENGTH);
export const SHORT_TEXT_SCHEMA = TEXT_SCHEMA.max(MAX_SHORT_TEXT_LENGTH);
export const LONG_TEXT_SCHEMA = TEXT_SCHEMA.max(MAX_LONG_TEXT_LENGTH);
