import { screen } from '@testing-library/react-native';
import { createAppointment } from '../../../../test/factories';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { pressButton } from '../../../../test/interactions';
import { renderApp, returnToForeground } from '../../../../test/renderApp';

const data = { appointments: [createAppointment()] };

function renderWithPermission(permission) {
  const services = createFakeServices();
  services.reminderScheduler.permission = permission;
  return renderApp({ services, data });
}

test('clears after the user allows notifications in the system settings', async () => {
  const { reminderScheduler } = await renderWithPermission('denied');
  reminderScheduler.permission = 'granted';

  await returnToForeground();

  expect(screen.queryByText('Reminders are off')).toBeNull();
});

test('schedules reminders after a permission request from the banner', async () => {
  const { reminderScheduler } = await renderWithPermission('undetermined');

  await pressButton('Allow notifications');

  expect(reminderScheduler.getFireTimes()).toHaveLength(2);
});

test('links to the exact alarm setting when it is denied', async () => {
  const { notificationCenter } = await renderApp({ data });
  notificationCenter.canScheduleExactAlarms.mockResolvedValue(false);
  await returnToForeground();

  await pressButton('Allow exact alarms');

  expect(notificationCenter.openExactAlarmSettings).toHaveBeenCalledTimes(1);
});

test('asks for a restart after a time zone change', async () => {
  const { deviceSettings } = await renderApp({ data });
  deviceSettings.isTimeZoneStale.mockReturnValue(true);

  await returnToForeground();

  expect(screen.getByText('Your time zone changed')).toBeVisible();
});

test('retries a failed reminder on return to the foreground', async () => {
  const services = createFakeServices();
  services.reminderScheduler.scheduleReminder.mockRejectedValueOnce(
    new Error('AlarmManager failed'),
  );
  await renderApp({ services, data });

  await returnToForeground();

  expect(services.reminderScheduler.getFireTimes()).toHaveLength(2);
});
