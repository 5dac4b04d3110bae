import { createArtistSeed } from '../../dev/seeds/artistSeed';
import { createClientSeed } from '../../dev/seeds/clientSeed';
import { lengthenTexts } from '../../dev/seeds/longestTexts';
import {
  createArchive,
  createArchiveFiles,
  exportBytes,
  readStoredRecords,
  restoreBytes,
  zipFiles,
} from '../archives';
import { createAppointment } from '../factories';
import { V1_DATA } from '../fixtures/v1/expectedData';
import { listImageFiles } from '../imageInteractions';
import { launchStore, readStoredData } from '../launchStore';
import {
  getImagePath,
  getReferencedFileNames,
} from '../../src/data/files/imageFiles';

async function restoreOver(data, bytes) {
  const store = await launchStore({ data });
  await restoreBytes(store, bytes);
  const { services } = store;
  return {
    services,
    data: await readStoredData(services),
    readImage: name =>
      services.fileStore.readText(getImagePath(services.fileStore, name)),
  };
}

test.each([
  ['client', createClientSeed],
  ['artist', createArtistSeed],
])(
  'restores the %s sample data with its longest texts',
  async (_role, createSeed) => {
    const source = await launchStore({ data: lengthenTexts(createSeed()) });

    const { services } = await restoreOver({}, await exportBytes(source));

    expect(await readStoredRecords(services)).toEqual(
      await readStoredRecords(source.services),
    );
  },
);

test('replaces the pending reminders with those of the archive', async () => {
  const appointments = [
    createAppointment({ startAt: '2027-03-05T13:00:00.000Z' }),
  ];

  const { services } = await restoreOver(
    { appointments },
    createArchive({ plans: [] }),
  );

  expect(services.reminderScheduler.getFireTimes()).toEqual([
    '2027-03-09T13:00:00.000Z',
    '2027-03-10T12:00:00.000Z',
  ]);
});

test('deletes the image files of the replaced data', async () => {
  const { services, data } = await restoreOver(V1_DATA, createArchive());

  expect(await listImageFiles(services)).toEqual(getReferencedFileNames(data));
});

test('keeps the extension of a PNG', async () => {
  const { data } = await restoreOver({}, createArchive());

  expect(data.referenceImages[0].fileUri).toMatch(/\.png$/);
});

test('keeps the records of images whose files are missing', async () => {
  const bytes = zipFiles({ 'data.json': createArchiveFiles()['data.json'] });

  const { data } = await restoreOver({}, bytes);

  expect(data.photos).toMatchObject([{ caption: 'First morning' }]);
});

test('replaces a missing thumbnail with a copy of the full-size file', async () => {
  const bytes = zipFiles({
    ...createArchiveFiles(),
    'images/photo-thumbnail.jpg': undefined,
  });

  const { data, readImage } = await restoreOver({}, bytes);

  expect(await readImage(data.photos[0].thumbnailUri)).toBe('photo.jpg');
});

test('gives each record its own copy of a file that two records name', async () => {
  const [photo] = V1_DATA.photos;
  const bytes = createArchive({
    referenceImages: [],
    photos: [photo, { ...photo, id: 'photo-2' }],
  });

  const { services } = await restoreOver({}, bytes);

  expect(await listImageFiles(services)).toHaveLength(4);
});

test('never returns the user to onboarding', async () => {
  const bytes = createArchive({
    settings: { ...V1_DATA.settings, onboarded: false },
  });

  const { data } = await restoreOver({}, bytes);

  expect(data.settings.onboarded).toBe(true);
});
