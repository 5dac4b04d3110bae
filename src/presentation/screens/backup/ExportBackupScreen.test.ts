import { screen } from '@testing-library/react-native';
import { listCachedFiles } from '../../../../test/archives';
import { V1_DATA } from '../../../../test/fixtures/v1/expectedData';
import { getNotice, openTab, pressButton } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';

const NOT_EXPORTED = 'Export backup, Not exported yet';
const EXPORTED = 'Export backup, Last exported 1 March 2027';

let services;

beforeEach(async () => {
  services = await renderApp({ data: { ...V1_DATA, settings: {} } });
  await openTab('Settings');
});

test('saves a zip file that is named after the date', async () => {
  await pressButton(NOT_EXPORTED);
  await pressButton('Save file');

  expect(services.documentPicker.savedDocuments).toMatchObject([
    { fileName: 'stipple-backup-2027-03-01.zip', mimeType: 'application/zip' },
  ]);
});

test('shows the export date in Settings after saving', async () => {
  await pressButton(NOT_EXPORTED);
  await pressButton('Save file');
  await pressButton('Done');

  expect(screen.getByRole('button', { name: EXPORTED })).toBeVisible();
});

test('records no export when saving is cancelled', async () => {
  services.documentPicker.saveDocument.mockResolvedValueOnce(false);

  await pressButton(NOT_EXPORTED);
  await pressButton('Save file');
  await pressButton('Close');

  expect(screen.getByRole('button', { name: NOT_EXPORTED })).toBeVisible();
});

test('reports a failure to save', async () => {
  services.documentPicker.saveDocument.mockRejectedValueOnce(new Error('EIO'));

  await pressButton(NOT_EXPORTED);
  await pressButton('Save file');

  expect(getNotice(/^The backup wasn’t saved/)).toBeOnTheScreen();
});

test.each([
  ['Yes, I have it', EXPORTED],
  ['Not yet', NOT_EXPORTED],
])('after sharing, the answer "%s" leads to "%s"', async (answer, name) => {
  await pressButton(NOT_EXPORTED);
  await pressButton('Share');
  await pressButton(answer);
  await pressButton('Close');

  expect(screen.getByRole('button', { name })).toBeVisible();
});

test('deletes the cached archive on closing', async () => {
  await pressButton(NOT_EXPORTED);
  await pressButton('Close');

  expect(listCachedFiles(services)).toEqual([]);
});

test('keeps a shared archive for the app that receives it', async () => {
  await pressButton(NOT_EXPORTED);
  await pressButton('Share');
  await pressButton('Yes, I have it');
  await pressButton('Done');

  expect(listCachedFiles(services)).toEqual(
    services.shareSheet.requests[0].filePaths,
  );
});

test('prepares the backup again on Retry', async () => {
  jest.spyOn(services.fileStore, 'getFreeByteCount').mockResolvedValueOnce(0);

  await pressButton(NOT_EXPORTED);
  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Save file' })).toBeVisible();
});

describe('while the archive is being zipped', () => {
  beforeEach(async () => {
    jest
      .spyOn(services.archiver, 'createArchive')
      .mockReturnValue(new Promise(jest.fn()));
    await pressButton(NOT_EXPORTED);
  });

  test('shows the progress', () => {
    expect(
      screen.getByRole('progressbar', { name: 'Preparing your backup' }),
    ).toHaveAccessibilityValue({ now: 60 });
  });

  test('aborts on closing', async () => {
    await pressButton('Close');

    const { signal } = services.archiver.createArchive.mock.lastCall[2];
    expect(signal.aborted).toBe(true);
  });
});
