import { screen } from '@testing-library/react-native';
import { parseLocalTime } from '../../../../test/factories';
import { UNREADABLE_IMAGE } from '../../../../test/fakes/fakeImageServices';
import {
  chooseLibraryImages,
  closeSheet,
  listImageFiles,
  pauseNextResize,
} from '../../../../test/imageInteractions';
import { getNotice, pressButton } from '../../../../test/interactions';
import { failNextWrite, readStoredData } from '../../../../test/launchStore';
import { PIECE, openPiece } from '../../../../test/openPiece';

async function openSheet(options) {
  const services = await openPiece(options);
  await pressButton('Add photo');
  return services;
}

async function readPhotoDates(services) {
  return (await readStoredData(services)).photos.map(photo => photo.takenAt);
}

test('adds several photos dated today', async () => {
  const services = await openSheet();

  await chooseLibraryImages(services, ['front', 'side']);

  expect(await readPhotoDates(services)).toEqual(['2027-03-01', '2027-03-01']);
  expect(getNotice('2 photos added')).toBeOnTheScreen();
});

test('in Los Angeles, a photo of 8 June at 22:15 is day 7 after 1 June', async () => {
  global.setTimeZone('America/Los_Angeles');
  const services = await openSheet({
    now: parseLocalTime('2027-06-08 22:15'),
    data: { pieces: [{ ...PIECE, sessionDate: '2027-06-01' }] },
  });

  await chooseLibraryImages(services, ['evening']);
  await pressButton('Close');

  expect(screen.getByText('day 7 after session')).toBeVisible();
});

test('shows the progress', async () => {
  const services = await openSheet();
  pauseNextResize(services);

  await chooseLibraryImages(services, ['front', 'side', 'back']);

  expect(screen.getByText('Adding image 1 of 3')).toBeVisible();
});

test('closing during the progress keeps the current image and skips the rest', async () => {
  const services = await openSheet();
  const resumeResize = pauseNextResize(services);
  await chooseLibraryImages(services, ['front', 'side', 'back']);

  await closeSheet(services);
  await resumeResize();

  expect(await readPhotoDates(services)).toHaveLength(1);
  expect(getNotice('Added 1 of 3 images.')).toBeOnTheScreen();
});

test('cancelling the picker returns to the sources', async () => {
  await openSheet();

  await pressButton('Choose from library');

  expect(screen.getByRole('button', { name: 'Take a photo' })).toBeVisible();
});

test('reports an unreadable image', async () => {
  const services = await openSheet();

  await chooseLibraryImages(services, ['front', UNREADABLE_IMAGE, 'side']);

  expect(
    getNotice('Added 2 of 3 images. One file couldn’t be read.'),
  ).toBeOnTheScreen();
});

test('reports a full disk', async () => {
  const services = await openSheet();
  jest.spyOn(services.fileStore, 'getFreeByteCount').mockResolvedValue(0);

  await chooseLibraryImages(services, ['front']);

  expect(
    getNotice(/^Nothing was added\. Your phone is out of storage\./),
  ).toBeOnTheScreen();
});

test('reports a picker error', async () => {
  const { imagePicker } = await openSheet();
  imagePicker.pickImages.mockRejectedValueOnce(new Error('Activity error'));

  await pressButton('Take a photo');

  expect(getNotice(/^Couldn’t get the images/)).toBeOnTheScreen();
});

test.each([
  ['library', 'Choose from library', 'Photo access is off', 'Take a photo'],
  ['camera', 'Take a photo', 'Camera access is off', 'Choose from library'],
])(
  'a denied %s is explained, and the other source works',
  async (source, deniedLabel, explanation, otherLabel) => {
    const services = await openSheet();
    services.imagePicker.refuseSource(source);
    services.imagePicker.selectImages(['front']);

    await pressButton(deniedLabel);
    expect(screen.getByText(explanation)).toBeVisible();

    await pressButton(otherLabel);
    expect(await readPhotoDates(services)).toHaveLength(1);
  },
);

test('a denied source links to the system settings', async () => {
  const { imagePicker } = await openSheet();
  imagePicker.refuseSource('camera');

  await pressButton('Take a photo');
  await pressButton('Open settings');

  expect(imagePicker.openPermissionSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ['Retry', 1, 2],
  ['Discard', 0, 0],
])(
  'after a failed save, %s leaves %i records and %i files',
  async (choice, photoCount, fileCount) => {
    const services = await openSheet();
    failNextWrite(services);
    await chooseLibraryImages(services, ['front']);

    await pressButton(choice);

    expect(await readPhotoDates(services)).toHaveLength(photoCount);
    expect(await listImageFiles(services)).toHaveLength(fileCount);
  },
);
