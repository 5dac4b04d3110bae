import { screen } from '@testing-library/react-native';
import { createClient } from '../../../../test/factories';
import {
  chooseLibraryImages,
  closeSheet,
  listImageFiles,
  pauseNextResize,
} from '../../../../test/imageInteractions';
import {
  openTab,
  pressButton,
  pressControl,
  pressMenuItem,
  typeText,
} from '../../../../test/interactions';
import { failNextWrite, readStoredData } from '../../../../test/launchStore';
import { PIECE, openPiece } from '../../../../test/openPiece';
import { renderApp } from '../../../../test/renderApp';
import { getReferencedFileNames } from '../../../data/files/imageFiles';

async function openNewPiece() {
  const services = await renderApp();
  await openTab('Gallery');
  await pressButton('Add tattoo');
  await typeText('Title', 'Fern');
  return services;
}

async function addImages(services, contents) {
  await pressButton('Add photo');
  await chooseLibraryImages(services, contents);
}

async function discardEdits() {
  await pressButton('Close');
  await pressButton('Discard');
}

test('requires a title', async () => {
  await openNewPiece();

  await typeText('Title', ' ');
  await pressButton('Save');

  expect(screen.getByText('Give the tattoo a title.')).toBeVisible();
});

test('creates a healed piece with its photos', async () => {
  await addImages(await openNewPiece(), ['fresh', 'healed']);

  await pressControl('radio', 'Healed');
  await pressButton('Save');
  await pressButton('Back');

  expect(
    screen.getByRole('button', { name: 'Fern, Healed, 2 photos' }),
  ).toBeVisible();
});

test('editing in the client role keeps the links that it does not show', async () => {
  const piece = { ...PIECE, clientId: 'client', appointmentId: 'session' };
  const services = await openPiece({
    data: { pieces: [piece], clients: [createClient({ id: 'client' })] },
  });

  await pressMenuItem('Edit');
  await typeText('Title', 'Lotus');
  await pressButton('Save');

  expect((await readStoredData(services)).pieces).toEqual([
    { ...piece, title: 'Lotus' },
  ]);
});

test('an artist links the piece to a client', async () => {
  const services = await openPiece({
    data: {
      settings: { role: 'artist' },
      clients: [createClient({ id: 'client' })],
    },
  });

  await pressMenuItem('Edit');
  await pressButton(/^Client, /);
  await pressControl('radio', /^Test Client/);
  await pressButton('Save');

  expect((await readStoredData(services)).pieces).toEqual([
    { ...PIECE, clientId: 'client' },
  ]);
});

test('removes the session date', async () => {
  const services = await openPiece();

  await pressMenuItem('Edit');
  await pressButton(/^Session date, /);
  await pressButton('Remove date');
  await pressButton('Save');

  expect((await readStoredData(services)).pieces).toEqual([
    { id: 'mandala', title: 'Mandala shoulder' },
  ]);
});

describe('image files', () => {
  test('discarding deletes them', async () => {
    const services = await openNewPiece();
    await addImages(services, ['fern']);

    await discardEdits();

    expect(await listImageFiles(services)).toEqual([]);
  });

  test('an image that finishes after the editor has closed is deleted', async () => {
    const services = await openNewPiece();
    const resumeResize = pauseNextResize(services);
    await addImages(services, ['fern', 'moon']);
    await closeSheet(services);
    await discardEdits();

    await resumeResize();

    expect(services.imageResizer.resizeImage).toHaveBeenCalledTimes(2);
    expect(services.fileStore.files.size).toBe(0);
  });

  test('saving deletes only those of a removed image', async () => {
    const services = await openNewPiece();
    await addImages(services, ['fern', 'moon']);

    await pressButton('Remove photo 1');
    await pressButton('Save');

    const referencedNames = getReferencedFileNames(
      await readStoredData(services),
    );
    expect(referencedNames).toHaveLength(2);
    expect(await listImageFiles(services)).toEqual(referencedNames);
  });

  test('a failed save keeps them for the next attempt', async () => {
    const services = await openNewPiece();
    await addImages(services, ['fern']);
    failNextWrite(services);
    await pressButton('Save');

    await pressButton('Save');

    expect((await readStoredData(services)).photos).toHaveLength(1);
    expect(await listImageFiles(services)).toHaveLength(2);
  });

  test('discarding after a failed save leaves no file and no record', async () => {
    const services = await openNewPiece();
    await addImages(services, ['fern']);
    failNextWrite(services);
    await pressButton('Save');

    await discardEdits();

    expect(await readStoredData(services)).toMatchObject({
      pieces: [],
      photos: [],
    });
    expect(await listImageFiles(services)).toEqual([]);
  });
});
