import { screen } from '@testing-library/react-native';
import { createAppointment } from '../../../../test/factories';
import { pressButton, pressControl } from '../../../../test/interactions';
import { renderApp, restartApp } from '../../../../test/renderApp';

async function openChecklist() {
  const services = await renderApp({
    data: { appointments: [createAppointment()] },
  });
  await pressButton('Get ready: 0 of 5 done');
  return services;
}

test('a checked item is counted after a restart', async () => {
  const services = await openChecklist();

  await pressControl('checkbox', 'No alcohol in the 24 hours before');
  await restartApp(services);

  expect(screen.getByText('Get ready: 1 of 5 done')).toBeVisible();
});

test('opens the article on preparing', async () => {
  await openChecklist();

  await pressButton(/^Preparing for a session/);

  expect(
    screen.getByRole('heading', { name: 'Preparing for a session' }),
  ).toBeVisible();
});
