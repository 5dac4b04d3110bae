import { screen } from '@testing-library/react-native';
import { createAppointment } from '../factories';
import { createFakeServices } from '../fakes/createFakeServices';
import {
  getNotice,
  pickDate,
  pickTime,
  pressButton,
  pressControl,
  selectDate,
  typeText,
} from '../interactions';
import { readStoredData } from '../launchStore';
import { renderApp } from '../renderApp';

test('check 1: onboarding as a client ends at the empty list', async () => {
  const services = createFakeServices();
  services.reminderScheduler.permission = 'undetermined';
  await renderApp({ services, data: null });

  await pressControl('radio', /^Client/);
  await pressButton('Continue');
  await pressButton('Allow notifications');

  expect(screen.getByText('No sessions yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add session' })).toBeVisible();
  expect(services.reminderScheduler.permission).toBe('granted');
});

test('check 2: a new session is listed and has two reminders', async () => {
  const { reminderScheduler } = await renderApp();

  await pressButton('Add session');
  await typeText('Title', 'Fern forearm');
  await pickDate('Date', '2027-03-03');
  await pickTime('Time', '14:00');
  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: 'Fern forearm, 14:00, Planned' }),
  ).toBeVisible();
  expect(reminderScheduler.getFireTimes()).toEqual([
    '2027-03-02T13:00:00.000Z',
    '2027-03-03T12:00:00.000Z',
  ]);
});

test('check 3: a moved session is rescheduled, with new reminders', async () => {
  const services = await renderApp({
    data: {
      appointments: [
        createAppointment({ startAt: '2027-03-03T13:00:00.000Z' }),
      ],
    },
  });

  await pressButton('Fern forearm, 14:00, Planned');
  await pressButton('Reschedule');
  await selectDate('2027-03-06');
  await pressButton('Save');

  expect(screen.getByText('Rescheduled')).toBeVisible();
  expect(services.reminderScheduler.getFireTimes()).toEqual([
    '2027-03-05T13:00:00.000Z',
    '2027-03-06T12:00:00.000Z',
  ]);
  const { reminders } = await readStoredData(services);
  expect(reminders.map(({ state }) => state)).toEqual([
    'cancelled',
    'cancelled',
    'scheduled',
    'scheduled',
  ]);
});

test('check 4: an offset in the past is skipped without an error', async () => {
  const { reminderScheduler } = await renderApp({
    data: { settings: { defaultOffsetsMin: [60] } },
  });

  await pressButton('Add session');
  await typeText('Title', 'Walk-in');
  await pickDate('Date', '2027-03-01');
  await pickTime('Time', '10:30');
  await pressButton('Save');

  expect(getNotice('Saved')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
  expect(reminderScheduler.getFireTimes()).toEqual([]);
});

test('check 7: denied notifications show a banner that opens the settings', async () => {
  const services = createFakeServices();
  services.reminderScheduler.permission = 'denied';
  await renderApp({ services });

  await pressButton('Open settings');

  expect(screen.getByText('Reminders are off')).toBeVisible();
  expect(
    services.notificationCenter.openNotificationSettings,
  ).toHaveBeenCalledTimes(1);
});
