import Joi from 'joi';
import moment from 'moment';
import type { AppointmentFile } from '../../domain/appointmentFiles/appointmentFile';
import { APPOINTMENT_STATUSES } from '../../domain/entities/appointment';
import { DURATION_SCHEMA } from '../schemas/durationSchema';
import {
  LONG_TEXT_SCHEMA,
  NAME_SCHEMA,
  SHORT_TEXT_SCHEMA,
} from '../schemas/textSchemas';

export const FILE_TYPE = 'tattoo-appointment';
export const FILE_VERSION = 1;

const MAX_REVISION_NUMBER = 1_000_000;
const EMPTY_VALUE_SCHEMA = Joi.valid('', null);

/** ISO 8601 alone would also allow a date without a time, any year and any offset. */
const START_PATTERN =
  /^(19|2\d)\d\d-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-](0\d|1[0-4])(:?[0-5]\d)?)?$/;

/** Converts to an instant. A value without an offset is local time. */
const START_SCHEMA = Joi.string()
  .trim()
  .uppercase()
  .pattern(START_PATTERN)
  .custom((text: string, helpers) => {
    const start = moment(text, moment.ISO_8601, true);
    return start.isValid() ? start.toISOString() : helpers.error('any.invalid');
  });

function createTextSchema(schema: Joi.StringSchema): Joi.StringSchema {
  return schema.replace(/\r\n?/g, '\n').empty(EMPTY_VALUE_SCHEMA);
}

export const HEADER_SCHEMA = Joi.object({
  type: Joi.string().trim().valid(FILE_TYPE).required(),
  v: Joi.number().valid(FILE_VERSION).required(),
}).unknown();

export const CONTENT_SCHEMA = Joi.object<AppointmentFile, true>({
  title: createTextSchema(NAME_SCHEMA).required(),
  startAt: START_SCHEMA.empty(EMPTY_VALUE_SCHEMA).required(),
  durationMin: DURATION_SCHEMA.empty(EMPTY_VALUE_SCHEMA).required(),
  location: createTextSchema(SHORT_TEXT_SCHEMA),
  counterpartName: createTextSchema(NAME_SCHEMA),
  notes: createTextSchema(LONG_TEXT_SCHEMA),
  uid: createTextSchema(SHORT_TEXT_SCHEMA),
  revisionNumber: Joi.number()
    .integer()
    .min(0)
    .max(MAX_REVISION_NUMBER)
    .empty(EMPTY_VALUE_SCHEMA),
  status: Joi.string()
    .trim()
    .lowercase()
    .valid(...APPOINTMENT_STATUSES)
    .empty(EMPTY_VALUE_SCHEMA)
    .default('planned'),
  aftercareInstructions: createTextSchema(LONG_TEXT_SCHEMA),
}).prefs({ stripUnknown: true });
