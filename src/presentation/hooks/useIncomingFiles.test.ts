import { screen } from '@testing-library/react-native';
import {
  createFileText,
  openFileFromOtherApp,
} from '../../../test/appointmentFiles';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { pressButton, typeText } from '../../../test/interactions';
import { prepareServices } from '../../../test/launchStore';
import { renderApp } from '../../../test/renderApp';

function queryPreview() {
  return screen.queryByRole('button', { name: 'Add to my sessions' });
}

test('previews the file that started the app', async () => {
  const services = createFakeServices();
  services.incomingFiles.openFile(createFileText());

  await renderApp({ services });

  expect(queryPreview()).toBeVisible();
});

test('a session imported before onboarding has reminders after it', async () => {
  const services = createFakeServices();
  services.reminderScheduler.permission = 'undetermined';
  services.incomingFiles.openFile(createFileText());
  await renderApp({ services, data: null });

  await pressButton('Add to my sessions');
  await pressButton('Continue');
  await pressButton('Allow notifications');

  expect(services.reminderScheduler.getFireTimes()).toEqual([
    '2027-03-09T13:00:00.000Z',
    '2027-03-10T12:00:00.000Z',
  ]);
});

test('a file waits until the stored data is readable', async () => {
  const services = await prepareServices();
  services.keyValueStore.getMany.mockRejectedValueOnce(
    new Error('SQLITE_BUSY'),
  );
  services.incomingFiles.openFile(createFileText());
  await renderApp({ services, data: null });
  expect(queryPreview()).toBeNull();

  await pressButton('Retry');

  expect(queryPreview()).toBeVisible();
});

test('an editor below the preview keeps its edits', async () => {
  const services = await renderApp();
  await pressButton('Add session');
  await typeText('Title', 'Swallow');

  await openFileFromOtherApp(services, createFileText());
  await pressButton('Add to my sessions');
  await pressButton('Back');

  expect(screen.getByDisplayValue('Swallow')).toBeVisible();
});

test('a second file replaces the open preview', async () => {
  const services = await renderApp();
  await openFileFromOtherApp(services, createFileText());

  await openFileFromOtherApp(services, createFileText({ title: 'Swallow' }));

  expect(screen.getByRole('heading', { name: 'Swallow' })).toBeVisible();
});
