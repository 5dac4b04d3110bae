import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createFileText,
  pickFile,
  readFixtureText,
} from '../../../../test/appointmentFiles';
import { createAppointment } from '../../../../test/factories';
import { getNotice, pressButton } from '../../../../test/interactions';
import { failNextWrite, readStoredData } from '../../../../test/launchStore';
import { renderApp } from '../../../../test/renderApp';

const MOVED_FILE_TEXT = createFileText({
  startAt: '2027-03-13T14:00+01:00',
  revisionNumber: 2,
});

function renderWithSession(fields) {
  const appointment = createAppointment({ uid: 'shared-uid', ...fields });
  return renderApp({ data: { appointments: [appointment] } });
}

async function readAppointments(services) {
  return (await readStoredData(services)).appointments;
}

test('previews a file without saving it', async () => {
  const services = await renderApp();

  await pickFile(services, createFileText({ notes: 'Eat before' }));

  expect(
    screen.getByText('Wednesday 10 March, 14:00–17:00 · 3 h'),
  ).toBeVisible();
  expect(screen.getByText('From Studio North')).toBeVisible();
  expect(screen.getByText('Eat before')).toBeVisible();
  expect(await readAppointments(services)).toEqual([]);
});

test('deletes the picked copy before the preview opens', async () => {
  const services = await renderApp();

  await pickFile(services, createFileText());

  expect(services.fileStore.files.size).toBe(0);
});

test('adding a session schedules its reminders', async () => {
  const services = await renderApp();
  await pickFile(services, createFileText());

  await pressButton('Add to my sessions');

  expect(services.reminderScheduler.getFireTimes()).toEqual([
    '2027-03-09T13:00:00.000Z',
    '2027-03-10T12:00:00.000Z',
  ]);
});

test('a past session awaits its outcome without reminders', async () => {
  const services = await renderApp();
  await pickFile(services, readFixtureText('appointment-minimal.json'));

  await pressButton('Add to my sessions');
  await pressButton('Back');

  expect(screen.getByText('How did it go? · Sat 14 Jun 2025')).toBeVisible();
  expect(screen.getByText('Sleeve session 2')).toBeVisible();
  expect(services.reminderScheduler.getFireTimes()).toEqual([]);
});

test('a double tap adds one session and opens it', async () => {
  const services = await renderApp();
  await pickFile(services, createFileText());
  const button = screen.getByRole('button', { name: 'Add to my sessions' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(await readAppointments(services)).toHaveLength(1);
  expect(screen.getByText('From a file sent by Studio North')).toBeVisible();
});

test('warns of an overlap with another session', async () => {
  const services = await renderWithSession({ uid: 'other', title: 'Swallow' });

  await pickFile(services, createFileText());

  expect(screen.getByText('Overlaps “Swallow”, 14:00–17:00')).toBeVisible();
});

test('a moved session shows both starts and asks', async () => {
  const services = await renderWithSession();

  await pickFile(services, MOVED_FILE_TEXT);

  expect(screen.getByText('Overwrite your session?')).toBeVisible();
  expect(screen.getByText('Sat 13 Mar, 14:00')).toBeVisible();
  expect(screen.getByText('Was: Wed 10 Mar, 14:00')).toBeVisible();
});

test('Overwrite moves the session and its reminders', async () => {
  const services = await renderWithSession();
  await pickFile(services, MOVED_FILE_TEXT);

  await pressButton('Overwrite');

  expect(await readAppointments(services)).toMatchObject([
    { status: 'rescheduled' },
  ]);
  expect(services.reminderScheduler.getFireTimes()).toEqual([
    '2027-03-12T13:00:00.000Z',
    '2027-03-13T12:00:00.000Z',
  ]);
});

test('Keep mine leaves the session unchanged', async () => {
  const services = await renderWithSession();
  await pickFile(services, MOVED_FILE_TEXT);

  await pressButton('Keep mine');

  expect(await readAppointments(services)).toMatchObject([
    { startAt: '2027-03-10T13:00:00.000Z' },
  ]);
});

test('a cancelled file removes the reminders', async () => {
  const services = await renderWithSession();
  await pickFile(services, createFileText({ status: 'cancelled' }));

  await pressButton('Overwrite');

  expect(services.reminderScheduler.getFireTimes()).toEqual([]);
});

test('the same title and instant at another offset asks to overwrite', async () => {
  const services = await renderWithSession({ counterpartName: 'Studio North' });

  await pickFile(
    services,
    createFileText({
      uid: null,
      title: ' Fern forearm ',
      startAt: '2027-03-10T15:00+02:00',
    }),
  );

  expect(screen.getByText('You already have this session')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Overwrite' })).toBeVisible();
});

test('warns of an older revision', async () => {
  const services = await renderWithSession({ importedRevisionNumber: 3 });

  await pickFile(services, MOVED_FILE_TEXT);

  expect(
    screen.getByText('This file is older than your session'),
  ).toBeVisible();
});

test('says that edited notes move to the private notes', async () => {
  const services = await renderWithSession({ notes: 'Take bus 12' });

  await pickFile(services, MOVED_FILE_TEXT);

  expect(screen.getByText('They move to Private notes.')).toBeVisible();
});

test('a failed save keeps the preview open', async () => {
  const services = await renderApp();
  await pickFile(services, createFileText());
  failNextWrite(services);

  await pressButton('Add to my sessions');

  expect(getNotice(/nothing was changed/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Add to my sessions' }),
  ).toBeEnabled();
});

test.each([
  [
    'Its start, “2027-02-30T13:00”, must be a real date and time, with the year first.',
    createFileText({ startAt: '2027-02-30T13:00' }),
  ],
  [
    'Its duration, “5”, must be whole minutes from 15 to 720.',
    createFileText({ durationMin: 5 }),
  ],
  ['It has no title.', createFileText({ title: ' ' })],
  ['It’s empty. Ask the sender to share it again.', ''],
  ['It’s over 1 MB, far more than an appointment file.', ' '.repeat(2_000_000)],
])('an invalid file shows the cause: %s', async (expectedCause, content) => {
  const services = await renderApp();

  await pickFile(services, content);

  expect(screen.getByText(expectedCause)).toBeVisible();
});

test('Choose another file replaces the error with the preview', async () => {
  const services = await renderApp();
  await pickFile(services, '');
  services.documentPicker.queueDocument(createFileText());

  await pressButton('Choose another file');

  expect(screen.getByRole('heading', { name: 'Fern forearm' })).toBeVisible();
});

test('a cancelled pick stays on the list', async () => {
  await renderApp();

  await pressButton('Import appointment file');

  expect(screen.getByText('No sessions yet')).toBeVisible();
});

test('a failed pick shows a notice', async () => {
  const { documentPicker } = await renderApp();
  documentPicker.pickDocument.mockRejectedValueOnce(new Error('EACCES'));

  await pressButton('Import file');

  expect(getNotice(/^Couldn’t open the file/)).toBeOnTheScreen();
});

test('the artist’s instructions prefill the aftercare plan', async () => {
  const services = await renderApp();
  await pickFile(
    services,
    createFileText({ status: 'done', aftercareInstructions: 'Keep it dry' }),
  );
  await pressButton('Add to my sessions');

  await pressButton('Start aftercare');

  expect(screen.getByDisplayValue('Keep it dry')).toBeVisible();
});
