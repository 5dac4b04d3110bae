import { screen } from '@testing-library/react-native';
import {
  addReferences,
  renderIdeasTab,
} from '../../../../test/ideaInteractions';
import { listImageFiles } from '../../../../test/imageInteractions';
import { openTab, pressButton, typeText } from '../../../../test/interactions';
import { readStoredData } from '../../../../test/launchStore';
import { renderApp, restartApp } from '../../../../test/renderApp';

async function endProcessInCamera(services) {
  services.imagePicker.pickImages.mockReturnValueOnce(new Promise(() => {}));
  await pressButton(/^Take/);
  // An ended process runs no unmount effects, so it deletes no files.
  const files = new Map(services.fileStore.files);
  screen.unmount();
  await jest.advanceTimersByTimeAsync(0);
  files.forEach((bytes, path) => services.fileStore.files.set(path, bytes));
  await renderApp({ services, data: null });
}

async function openSourceSheetInIdeaDraft() {
  const services = await renderIdeasTab();
  await pressButton(/^Add/);
  await typeText('Title', 'Fern');
  await addReferences(services, ['fern']);
  await pressButton('Add references');
  return services;
}

test('an idea draft can be saved with its images after the process ended', async () => {
  const services = await openSourceSheetInIdeaDraft();
  await endProcessInCamera(services);

  await pressButton('Save');

  expect((await readStoredData(services)).ideas).toMatchObject([
    { title: 'Fern' },
  ]);
  await expect(listImageFiles(services)).resolves.toHaveLength(2);
});

test('discarding a restored draft deletes its images', async () => {
  const services = await openSourceSheetInIdeaDraft();
  await endProcessInCamera(services);

  await pressButton('Close');
  await pressButton('Discard');

  await expect(listImageFiles(services)).resolves.toEqual([]);
});

test('a piece draft reopens after the process ended', async () => {
  const services = await renderApp();
  await openTab('Gallery');
  await pressButton(/^Add/);
  await typeText('Title', 'Koi');
  await pressButton('Add photo');

  await endProcessInCamera(services);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Koi');
});

test('no editor reopens once the camera has returned', async () => {
  const services = await openSourceSheetInIdeaDraft();
  await pressButton(/^Take/);

  await restartApp(services);

  expect(screen.getByText('No sessions yet')).toBeVisible();
});
