import ICAL from 'ical.js';
import { getEndAt, isOpen } from '../../domain/appointments/appointmentQueries';
import type { Appointment } from '../../domain/entities/appointment';
import { DEFAULT_SETTINGS } from '../../domain/entities/settings';
import type { Instant } from '../../domain/entities/time';
import type { TextFile } from '../files/cacheFiles';
import { createFileName } from './createFileName';

type PropertyValue = string | number | ICAL.Time | ICAL.Duration;

const PRODUCT_ID = '-//Stipple//Appointment//EN';

// RFC 5545 allows 75 octets a line, and ical.js does not count the space that starts a folded one.
ICAL.foldLength = 74;

/** ical.js escapes line feeds only. A carriage return would end the property in some calendars. */
function removeControlCharacters(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(/[^\t\n -~\u0080-\uFFFF]/g, '');
}

/** Omits the properties that are undefined. */
function createComponent(
  name: string,
  properties: Record<string, PropertyValue | undefined>,
  subcomponents: ICAL.Component[] = [],
): ICAL.Component {
  const component = new ICAL.Component(name);
  for (const [propertyName, value] of Object.entries(properties)) {
    if (value !== undefined) {
      component.addPropertyWithValue(
        propertyName,
        typeof value === 'string' ? removeControlCharacters(value) : value,
      );
    }
  }
  subcomponents.forEach(subcomponent =>
    component.addSubcomponent(subcomponent),
  );
  return component;
}

function createUtcTime(instant: Instant): ICAL.Time {
  return ICAL.Time.fromJSDate(new Date(instant), true);
}

function createAlarms({
  title,
  reminderOffsetsMin,
}: Appointment): ICAL.Component[] {
  // An artist who turns off their own reminders still sends the client some.
  const offsetsMin =
    reminderOffsetsMin.length > 0
      ? reminderOffsetsMin
      : DEFAULT_SETTINGS.defaultOffsetsMin;
  return offsetsMin.map(offsetMin =>
    createComponent('valarm', {
      action: 'DISPLAY',
      description: title,
      trigger: ICAL.Duration.fromSeconds(-offsetMin * 60),
    }),
  );
}

export function serializeCalendarFile(
  appointment: Appointment,
  now: Instant,
): TextFile {
  const event = createComponent(
    'vevent',
    {
      uid: appointment.uid,
      sequence: appointment.revisionNumber,
      dtstamp: createUtcTime(now),
      dtstart: createUtcTime(appointment.startAt),
      dtend: createUtcTime(getEndAt(appointment)),
      summary: appointment.title,
      location: appointment.location,
      description: appointment.notes,
      status: appointment.status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED',
    },
    isOpen(appointment) ? createAlarms(appointment) : [],
  );
  const calendar = createComponent(
    'vcalendar',
    { version: '2.0', prodid: PRODUCT_ID },
    [event],
  );
  return {
    fileName: createFileName(appointment.startAt, 'ics'),
    mimeType: 'text/calendar',
    text: ICAL.stringify(calendar.toJSON()),
  };
}
