import { readFixtureText } from '../../../test/appointmentFiles';
import { parseAppointmentFile } from './parseAppointmentFile';
import { serializeAppointmentFile } from './serializeAppointmentFile';

const FIXTURE_TEXT = readFixtureText('appointment.json');
const { file } = parseAppointmentFile(FIXTURE_TEXT);

test('writes the version 1 format', () => {
  const { text } = serializeAppointmentFile(file);

  expect(JSON.parse(text)).toEqual(JSON.parse(FIXTURE_TEXT));
});

test('names the file after the local date', () => {
  const { fileName } = serializeAppointmentFile({
    ...file,
    startAt: '2027-03-10T23:30:00.000Z',
  });

  expect(fileName).toBe('tattoo-appointment-2027-03-11.json');
});
