import Joi from 'joi';
import {
  MAX_DURATION_MIN,
  MIN_DURATION_MIN,
} from '../../domain/entities/appointment';

export const DURATION_SCHEMA = Joi.number()
  .integer()
  .min(MIN_DURATION_MIN)
  .max(MAX_DURATION_MIN);
