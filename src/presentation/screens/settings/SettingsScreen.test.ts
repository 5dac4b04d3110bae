import { screen } from '@testing-library/react-native';
import { createAppointment, parseLocalTime } from '../../../../test/factories';
import {
  openTab,
  pickTime,
  pressButton,
  pressControl,
  typeText,
} from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';

async function openSettings(options) {
  const services = await renderApp(options);
  await openTab('Settings');
  return services;
}

test('adds the Clients tab in the artist role', async () => {
  await openSettings();

  await pressButton('Role, Client');
  await pressControl('radio', /^Artist/);

  expect(screen.getByRole('button', { name: 'Clients' })).toBeVisible();
});

test('saves the display name', async () => {
  await openSettings();

  await pressButton('Display name, Not set');
  await typeText('Display name', 'Robin');
  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: 'Display name, Robin' }),
  ).toBeVisible();
});

test('applies the default offsets to a new session', async () => {
  await openSettings();

  await pressControl('checkbox', '3 h');
  await openTab('Appointments');
  await pressButton('Add session');

  expect(screen.getByRole('checkbox', { name: '3 h' })).toBeChecked();
});

test('moves pending reminders when quiet hours change', async () => {
  const { reminderScheduler } = await openSettings({
    data: { appointments: [createAppointment({ reminderOffsetsMin: [180] })] },
  });

  await pickTime('Quiet hours end', '12:00');

  expect(reminderScheduler.getFireTimes()).toEqual([
    parseLocalTime('2027-03-10 12:00'),
  ]);
});
