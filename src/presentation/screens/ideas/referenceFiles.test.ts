import { screen } from '@testing-library/react-native';
import { createIdea, createReferenceImage } from '../../../../test/factories';
import {
  addReferences,
  renderIdeasTab,
} from '../../../../test/ideaInteractions';
import {
  listImageFiles,
  readSharedFiles,
} from '../../../../test/imageInteractions';
import { pressButton, pressMenuItem } from '../../../../test/interactions';
import { failNextWrite, readStoredData } from '../../../../test/launchStore';
import { getReferencedFileNames } from '../../../data/files/imageFiles';

const SAVED_FILE_NAMES = ['saved-thumbnail.jpg', 'saved.jpg'];

let services;

beforeEach(async () => {
  services = await renderIdeasTab({
    ideas: [createIdea({ id: 'fern', title: 'Fern' })],
    referenceImages: [createReferenceImage({ id: 'saved', ideaId: 'fern' })],
  });
  await pressButton(/^Fern/);
});

async function replaceReferenceInEditor() {
  await pressMenuItem('Edit');
  await pressButton('Remove reference 1');
  await addReferences(services, ['added']);
}

async function discardEditor() {
  await pressButton('Close');
  await pressButton('Discard');
}

async function expectFilesAndRecords(expectedFileNames) {
  const recordedFileNames = getReferencedFileNames(
    await readStoredData(services),
  );
  expect(recordedFileNames.sort()).toEqual(expectedFileNames);
  expect((await listImageFiles(services)).sort()).toEqual(expectedFileNames);
}

test('deleting an idea deletes its files', async () => {
  await pressMenuItem('Delete');
  await pressButton('Delete');

  await expectFilesAndRecords([]);
});

test('a failed deletion keeps the files', async () => {
  failNextWrite(services);

  await pressMenuItem('Delete');
  await pressButton('Delete');

  await expectFilesAndRecords(SAVED_FILE_NAMES);
});

test('saving deletes the files of a removed reference', async () => {
  await pressMenuItem('Edit');
  await pressButton('Remove reference 1');

  await pressButton('Save');

  await expectFilesAndRecords([]);
});

test('saving deletes the files of a reference that was added and removed again', async () => {
  await pressMenuItem('Edit');
  await addReferences(services, ['added']);
  await pressButton('Remove reference 2');

  await pressButton('Save');

  await expectFilesAndRecords(SAVED_FILE_NAMES);
});

test('discarding the editor leaves only the saved files', async () => {
  await replaceReferenceInEditor();

  await discardEditor();

  await expectFilesAndRecords(SAVED_FILE_NAMES);
});

test('discarding after a failed save leaves only the saved files', async () => {
  await replaceReferenceInEditor();
  failNextWrite(services);
  await pressButton('Save');

  await discardEditor();

  await expectFilesAndRecords(SAVED_FILE_NAMES);
});

test('a failed save keeps the added files for the next attempt', async () => {
  await replaceReferenceInEditor();
  failNextWrite(services);
  await pressButton('Save');
  expect(screen.getByText(/^Couldn’t save/)).toBeVisible();

  await pressButton('Save');
  await pressButton('Share');

  expect(await readSharedFiles(services)).toEqual(['added']);
  expect(await listImageFiles(services)).toHaveLength(2);
});

test('discarding a failed addition on the detail screen deletes its files', async () => {
  failNextWrite(services);
  await addReferences(services, ['added']);

  await pressButton('Discard');

  await expectFilesAndRecords(SAVED_FILE_NAMES);
});
