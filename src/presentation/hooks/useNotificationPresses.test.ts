import { act, screen } from '@testing-library/react-native';
import { createAppointment } from '../../../test/factories';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { openTab } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const data = { appointments: [createAppointment({ id: 'a' })] };

test('opens the session of a notification pressed before a cold start', async () => {
  const services = createFakeServices();
  services.notificationCenter.pressNotification({
    kind: 'session',
    targetId: 'a',
  });

  await renderApp({ services, data });

  expect(screen.getByRole('heading', { name: 'Fern forearm' })).toBeVisible();
});

test('opens the list if the session was deleted', async () => {
  const { notificationCenter } = await renderApp({ data });
  await openTab('Settings');

  await act(async () =>
    notificationCenter.pressNotification({
      kind: 'session',
      targetId: 'deleted',
    }),
  );

  expect(screen.getByRole('heading', { name: 'Appointments' })).toBeVisible();
});
