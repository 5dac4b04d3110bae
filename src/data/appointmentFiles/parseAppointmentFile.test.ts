import { readFixtureText } from '../../../test/appointmentFiles';
import { parseAppointmentFile } from './parseAppointmentFile';

const SAMPLE_TEXT = readFixtureText('appointment-minimal.json');
const SAMPLE = JSON.parse(SAMPLE_TEXT);
const EXPECTED_FILE = {
  title: 'Sleeve session 2',
  startAt: '2025-06-14T11:00:00.000Z',
  durationMin: 180,
  location: 'Studio front room',
  counterpartName: 'Studio North',
  notes: 'Eat before',
  status: 'planned',
};

function editSample(fields) {
  return JSON.stringify({ ...SAMPLE, ...fields });
}

describe('version 1 fixtures, which every release must open', () => {
  test('parses the file without the optional additions', () => {
    expect(parseAppointmentFile(SAMPLE_TEXT)).toEqual({ file: EXPECTED_FILE });
  });

  test('parses the file with every field', () => {
    expect(
      parseAppointmentFile(readFixtureText('appointment.json')).file,
    ).toEqual({
      title: 'Rose, Dolch; Teil 2',
      startAt: '2027-03-10T13:00:00.000Z',
      durationMin: 240,
      location: 'Kanalstraße 14',
      counterpartName: 'Studio North',
      notes: 'Eat before.\nBring ID.',
      uid: '5f0c2a9e-7b1d-4c63-9a48-2e6d8b3f1c70',
      revisionNumber: 3,
      status: 'cancelled',
      aftercareInstructions: 'Leave the film on for three days.',
    });
  });
});

test.each([
  ['a byte order mark', `\uFEFF${SAMPLE_TEXT}`],
  [
    'CRLF and tabs',
    JSON.stringify(SAMPLE, null, '\t').replaceAll('\n', '\r\n'),
  ],
  ['surrounding blank lines', `\n\n ${SAMPLE_TEXT}\n\n`],
  ['reversed keys', JSON.stringify(SAMPLE, Object.keys(SAMPLE).reverse())],
  ['unknown keys', editSample({ id: 'x', privateNotes: 'x', colour: [1] })],
  [
    'null additions',
    editSample({ uid: null, revisionNumber: null, status: null }),
  ],
  ['empty additions', editSample({ uid: '', revisionNumber: '', status: '' })],
  ['quoted numbers', editSample({ v: '1', durationMin: '180' })],
  ['a padded title', editSample({ title: '  Sleeve session 2 ' })],
  ['a capitalised status', editSample({ status: 'Planned' })],
])('parses the sample with %s', (_description, text) => {
  expect(parseAppointmentFile(text)).toEqual({ file: EXPECTED_FILE });
});

test.each([null, '', '  '])('omits notes of %j', notes => {
  expect(parseAppointmentFile(editSample({ notes })).file).not.toHaveProperty(
    'notes',
  );
});

test('converts CRLF in notes to line feeds', () => {
  const { file } = parseAppointmentFile(editSample({ notes: 'Eat\r\nSleep' }));

  expect(file.notes).toBe('Eat\nSleep');
});

test.each([
  '2025-06-14T11:00Z',
  '2025-06-14t11:00:00.000z',
  '2025-06-14T13:00:00+0200',
  '2025-06-14T04:00-07:00',
  '2025-06-14 13:00',
])('converts startAt %s to UTC', startAt => {
  const { file } = parseAppointmentFile(editSample({ startAt }));

  expect(file.startAt).toBe('2025-06-14T11:00:00.000Z');
});

test('reads a startAt without an offset in the device time zone', () => {
  setTimeZone('America/Los_Angeles');

  const { file } = parseAppointmentFile(
    editSample({ startAt: '2025-06-14T13:00' }),
  );

  expect(file.startAt).toBe('2025-06-14T20:00:00.000Z');
});

test.each([
  ['an empty file', '', 'empty'],
  ['only whitespace', '\uFEFF\r\n', 'empty'],
  ['a truncated file', SAMPLE_TEXT.slice(0, 80), 'notJson'],
  ['a calendar file', 'BEGIN:VCALENDAR\r\nEND:VCALENDAR', 'calendarFile'],
  ['null', 'null', 'otherType'],
  ['an array', `[${SAMPLE_TEXT}]`, 'otherType'],
  ['another type', editSample({ type: 'invoice' }), 'otherType'],
  ['version 2', editSample({ v: 2 }), 'unknownVersion'],
  ['no version', editSample({ v: undefined }), 'unknownVersion'],
])('rejects %s', (_description, text, cause) => {
  expect(parseAppointmentFile(text)).toEqual({ rejection: { cause } });
});

test.each(['title', 'startAt', 'durationMin'])('rejects a null %s', field => {
  const { rejection } = parseAppointmentFile(editSample({ [field]: null }));

  expect(rejection).toEqual({ cause: 'missingField', field });
});

test.each([
  ['startAt', '2025-02-30T13:00:00+01:00'],
  ['startAt', '2025-06-14'],
  ['startAt', '06/07/2025 13:00'],
  ['startAt', '2025-06-14T13:00+99:00'],
  ['startAt', '9999-12-31T23:00-05:00'],
  ['startAt', 1749898800],
  ['durationMin', 5],
  ['durationMin', 721],
  ['durationMin', 90.5],
  ['revisionNumber', -1],
  ['status', 'maybe'],
])('rejects %s %j', (field, value) => {
  const { rejection } = parseAppointmentFile(editSample({ [field]: value }));

  expect(rejection).toEqual({
    cause: 'invalidField',
    field,
    value: String(value),
  });
});

test('rejects overlong notes without quoting them', () => {
  const { rejection } = parseAppointmentFile(
    editSample({ notes: 'x'.repeat(2001) }),
  );

  expect(rejection).toEqual({ cause: 'invalidField', field: 'notes' });
});
