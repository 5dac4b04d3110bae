import type Joi from 'joi';
import type { AppointmentFile } from '../../domain/appointmentFiles/appointmentFile';
import { CONTENT_SCHEMA, HEADER_SCHEMA } from './appointmentFileSchema';

export interface FieldRejection {
  cause: 'missingField' | 'invalidField';
  field: keyof AppointmentFile;
  /** The rejected value, if it is a number or a string short enough to quote. */
  value?: string;
}

interface FormatRejection {
  cause:
    | 'tooLarge'
    | 'notText'
    | 'empty'
    | 'calendarFile'
    | 'notJson'
    | 'otherType'
    | 'unknownVersion';
}

export type FileRejection = FieldRejection | FormatRejection;

export type ParseResult =
  | { file: AppointmentFile }
  | { rejection: FileRejection };

const MAX_QUOTED_LENGTH = 40;

function isQuotable(value: unknown): boolean {
  return (
    typeof value === 'number' ||
    (typeof value === 'string' && value.length <= MAX_QUOTED_LENGTH)
  );
}

function createFieldRejection({
  details: [detail],
}: Joi.ValidationError): FieldRejection {
  const value: unknown = detail?.context?.value;
  return {
    cause: detail?.type === 'any.required' ? 'missingField' : 'invalidField',
    field: detail?.path[0] as keyof AppointmentFile,
    value: isQuotable(value) ? String(value) : undefined,
  };
}

function validateJson(json: unknown): ParseResult {
  const header = HEADER_SCHEMA.validate(json);
  if (header.error) {
    const isVersionError = header.error.details[0]?.path[0] === 'v';
    return {
      rejection: { cause: isVersionError ? 'unknownVersion' : 'otherType' },
    };
  }
  const content = CONTENT_SCHEMA.validate(json);
  return content.error
    ? { rejection: createFieldRejection(content.error) }
    : { file: content.value };
}

export function parseAppointmentFile(text: string): ParseResult {
  // `trim` also removes a byte order mark.
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return { rejection: { cause: 'empty' } };
  }
  if (trimmedText.startsWith('BEGIN:VCALENDAR')) {
    return { rejection: { cause: 'calendarFile' } };
  }
  let json: unknown;
  try {
    json = JSON.parse(trimmedText);
  } catch {
    return { rejection: { cause: 'notJson' } };
  }
  return validateJson(json);
}
