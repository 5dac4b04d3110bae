import { screen } from '@testing-library/react-native';
import { createAppointment } from '../../../../test/factories';
import { pressButton } from '../../../../test/interactions';
import { prepareServices } from '../../../../test/launchStore';
import { renderApp } from '../../../../test/renderApp';

const data = { appointments: [createAppointment()] };

test('opens the data on Retry after a failed read', async () => {
  const services = await prepareServices({ data });
  services.keyValueStore.getMany.mockRejectedValueOnce(
    new Error('SQLITE_BUSY'),
  );
  await renderApp({ services, data: null });

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: /^Fern forearm, / })).toBeVisible();
});

test('shares the unreadable values as they are', async () => {
  const services = await prepareServices({ data });
  services.keyValueStore.values.set('appointments', '[{"id":');
  await renderApp({ services, data: null });

  await pressButton('Share raw data');

  const text = await services.fileStore.readText(
    services.shareSheet.requests[0].filePaths[0],
  );
  expect(JSON.parse(text).appointments).toBe('[{"id":');
});
