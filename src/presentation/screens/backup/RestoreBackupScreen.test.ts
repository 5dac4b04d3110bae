import { screen } from '@testing-library/react-native';
import {
  createArchive,
  createArchiveFiles,
  listCachedFiles,
  zipFiles,
} from '../../../../test/archives';
import { openTab, pressButton } from '../../../../test/interactions';
import {
  failNextWrite,
  prepareServices,
  readStoredData,
} from '../../../../test/launchStore';
import { renderApp } from '../../../../test/renderApp';

async function importFromSettings(content = createArchive()) {
  const services = await renderApp();
  services.documentPicker.queueDocument(content);
  await openTab('Settings');
  await pressButton(/^Import backup/);
  return services;
}

async function confirmRestore() {
  await pressButton('Restore backup');
  await pressButton('Replace and restore');
}

function getRestoredSession() {
  return screen.getByRole('button', { name: /^Rose, Dolch; Teil 2/ });
}

test('previews the number of records', async () => {
  await importFromSettings();

  expect(screen.root).toHaveTextContent(
    /Sessions3Clients1Ideas1Plans1Tattoos1Images2/,
  );
});

test('reports a missing image in the preview', async () => {
  await importFromSettings(
    zipFiles({ ...createArchiveFiles(), 'images/photo.jpg': undefined }),
  );

  expect(screen.getByText('1 image is missing')).toBeVisible();
});

test('saves nothing when the confirmation is cancelled', async () => {
  const services = await importFromSettings();

  await pressButton('Restore backup');
  await pressButton('Cancel');

  expect((await readStoredData(services)).appointments).toEqual([]);
});

test('names the cause of a refusal', async () => {
  await importFromSettings(createArchive({ formatVersion: 99 }));

  expect(
    screen.getByText(/^It was made by a newer version of Stipple/),
  ).toBeVisible();
});

test('restores another file after a refusal', async () => {
  const services = await importFromSettings('not a zip file');
  services.documentPicker.queueDocument(createArchive());

  await pressButton('Choose another file');
  await confirmRestore();

  expect(getRestoredSession()).toBeVisible();
});

test('reports a failed restore', async () => {
  failNextWrite(await importFromSettings());

  await confirmRestore();

  expect(screen.getByText('The backup wasn’t restored')).toBeVisible();
});

test('restores on a second attempt after a failure', async () => {
  failNextWrite(await importFromSettings());
  await confirmRestore();

  await confirmRestore();

  expect(getRestoredSession()).toBeVisible();
});

test('cannot be closed while it restores', async () => {
  const { archiver } = await importFromSettings();
  jest.spyOn(archiver, 'extractEntry').mockReturnValue(new Promise(jest.fn()));
  await confirmRestore();

  await pressButton('Close');

  expect(
    screen.getByRole('progressbar', { name: 'Restoring your backup' }),
  ).toBeVisible();
});

test.each([
  ['closing', () => pressButton('Close')],
  ['restoring', confirmRestore],
])('leaves no cached copy after %s', async (_name, leaveScreen) => {
  const services = await importFromSettings();

  await leaveScreen();

  expect(listCachedFiles(services)).toEqual([]);
});

test('restores from Welcome without asking to replace anything', async () => {
  const { documentPicker } = await renderApp({ data: null });
  documentPicker.queueDocument(createArchive());

  await pressButton('Restore from a backup');
  await pressButton('Restore backup');

  expect(getRestoredSession()).toBeVisible();
});

test('restores over unreadable data from the recovery screen', async () => {
  const services = await prepareServices();
  services.keyValueStore.values.set('settings', '{');
  services.documentPicker.queueDocument(createArchive());
  await renderApp({ services, data: null });

  await pressButton('Restore from a backup');
  await confirmRestore();

  expect(getRestoredSession()).toBeVisible();
});

test.each(['clients', 'appointments', 'ideas', 'pieces', 'plans'])(
  'every tab renders after restoring links to missing %s',
  async name => {
    const { logger } = await importFromSettings(createArchive({ [name]: [] }));
    await confirmRestore();

    for (const tabName of ['Clients', 'Ideas', 'Aftercare', 'Gallery']) {
      await openTab(tabName);
    }

    expect(logger.logError).not.toHaveBeenCalled();
  },
);
