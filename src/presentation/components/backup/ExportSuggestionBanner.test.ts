import { screen } from '@testing-library/react-native';
import { createAppointment } from '../../../../test/factories';
import { pressButton } from '../../../../test/interactions';
import { renderApp, restartApp } from '../../../../test/renderApp';

const data = {
  settings: { firstUnexportedChangeAt: '2027-01-20T09:00:00.000Z' },
  appointments: [createAppointment()],
};

test('names the date of the oldest unexported change', async () => {
  await renderApp({ data });

  expect(
    screen.getByText('Your changes since 20 January exist only on this phone.'),
  ).toBeVisible();
});

test('stays dismissed after a restart', async () => {
  const services = await renderApp({ data });

  await pressButton('Dismiss');
  await restartApp(services);

  expect(screen.queryByText('Time for a backup')).toBeNull();
});

test('disappears after an export', async () => {
  await renderApp({ data });

  await pressButton('Export backup');
  await pressButton('Save file');
  await pressButton('Done');

  expect(screen.queryByText('Time for a backup')).toBeNull();
});
