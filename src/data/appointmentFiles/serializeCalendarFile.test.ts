import ICAL from 'ical.js';
import { NOW, createAppointment } from '../../../test/factories';
import { serializeCalendarFile } from './serializeCalendarFile';

function createCalendarText(fields) {
  return serializeCalendarFile(createAppointment(fields), NOW).text;
}

function parseEvent(text) {
  return new ICAL.Event(
    ICAL.Component.fromString(text).getFirstSubcomponent('vevent'),
  );
}

test('writes one event with its UID, SEQUENCE and alarm', () => {
  const text = createCalendarText({
    uid: 'shared-uid',
    revisionNumber: 2,
    reminderOffsetsMin: [180],
  });

  expect(text.split('\r\n')).toEqual([
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Stipple//Appointment//EN',
    'BEGIN:VEVENT',
    'UID:shared-uid',
    'SEQUENCE:2',
    'DTSTAMP:20270301T090000Z',
    'DTSTART:20270310T130000Z',
    'DTEND:20270310T160000Z',
    'SUMMARY:Fern forearm',
    'STATUS:CONFIRMED',
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    'DESCRIPTION:Fern forearm',
    'TRIGGER:-PT3H',
    'END:VALARM',
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ]);
});

test('punctuation and multi-line notes survive a round trip', () => {
  const event = parseEvent(
    createCalendarText({
      title: 'Rose, Dolch; Teil 2',
      notes: 'Größe: 12 cm 🌹\n\nC:\\new; bring ID',
    }),
  );

  expect(event.summary).toBe('Rose, Dolch; Teil 2');
  expect(event.description).toBe('Größe: 12 cm 🌹\n\nC:\\new; bring ID');
});

test('control characters in notes cannot start a property', () => {
  const text = createCalendarText({ notes: 'Eat\rSTATUS:CANCELLED\u0000' });

  expect(text).toContain('\r\nDESCRIPTION:Eat\\nSTATUS:CANCELLED\r\n');
});

test('folds lines at 75 octets', () => {
  const lines = createCalendarText({
    notes: 'a'.repeat(200) + '🌹ß'.repeat(100),
  }).split('\r\n');

  expect(Math.max(...lines.map(line => Buffer.byteLength(line)))).toBe(75);
});

test('uses the default alarms for an appointment without reminders', () => {
  const text = createCalendarText({ reminderOffsetsMin: [] });

  expect(text.match(/TRIGGER:.*/g)).toEqual(['TRIGGER:-P1D', 'TRIGGER:-PT1H']);
});

test('a cancelled appointment is a cancelled event without alarms', () => {
  const text = createCalendarText({ status: 'cancelled' });

  expect(text).toContain('STATUS:CANCELLED\r\nEND:VEVENT');
});
