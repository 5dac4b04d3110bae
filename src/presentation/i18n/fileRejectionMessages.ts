import type {
  FieldRejection,
  FileRejection,
} from '../../data/appointmentFiles/parseAppointmentFile';
import {
  MAX_DURATION_MIN,
  MIN_DURATION_MIN,
} from '../../domain/entities/appointment';
import {
  MAX_LONG_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
} from '../../domain/entities/textLimits';
import { formatCount } from './textFormats';

const FORMAT_CAUSES = {
  tooLarge: 'It’s over 1 MB, far more than an appointment file.',
  notText: 'It isn’t UTF-8 text. It may be a picture, a document or a backup.',
  empty: 'It’s empty. Ask the sender to share it again.',
  calendarFile: 'It’s a calendar event. Open it with your calendar app.',
  notJson:
    'It isn’t valid JSON, so it’s damaged or another kind of file. Ask the sender to share it again.',
  otherType: 'It holds something other than a tattoo appointment.',
  unknownVersion:
    'It has a version that this app doesn’t know. Update Stipple, then try again.',
};

function formatTextRule(maxLength: number): string {
  return `text of at most ${formatCount(maxLength, 'character')}`;
}

const FIELDS = {
  title: { name: 'title', rule: formatTextRule(MAX_NAME_LENGTH) },
  startAt: {
    name: 'start',
    rule: 'a real date and time, with the year first',
  },
  durationMin: {
    name: 'duration',
    rule: `whole minutes from ${MIN_DURATION_MIN} to ${MAX_DURATION_MIN}`,
  },
  location: { name: 'location', rule: formatTextRule(MAX_SHORT_TEXT_LENGTH) },
  counterpartName: { name: 'sender', rule: formatTextRule(MAX_NAME_LENGTH) },
  notes: { name: 'notes', rule: formatTextRule(MAX_LONG_TEXT_LENGTH) },
  uid: { name: 'session ID', rule: formatTextRule(MAX_SHORT_TEXT_LENGTH) },
  revisionNumber: {
    name: 'revision',
    rule: 'a whole number from 0 to a million',
  },
  status: { name: 'status', rule: 'one that Stipple knows' },
  aftercareInstructions: {
    name: 'aftercare instructions',
    rule: formatTextRule(MAX_LONG_TEXT_LENGTH),
  },
};

function formatFieldCause({ cause, field, value }: FieldRejection): string {
  const { name, rule } = FIELDS[field];
  if (cause === 'missingField') {
    return `It has no ${name}.`;
  }
  return value === undefined
    ? `Its ${name} must be ${rule}.`
    : `Its ${name}, “${value}”, must be ${rule}.`;
}

export const fileRejectionMessages = {
  title: 'This file is not a valid appointment',
  formatCause: (rejection: FileRejection): string =>
    'field' in rejection
      ? formatFieldCause(rejection)
      : FORMAT_CAUSES[rejection.cause],
};
