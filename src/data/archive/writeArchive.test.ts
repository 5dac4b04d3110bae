import { strFromU8, unzipSync } from 'fflate';
import { exportBytes, listCachedFiles } from '../../../test/archives';
import { createPhoto } from '../../../test/factories';
import { V1_DATA } from '../../../test/fixtures/v1/expectedData';
import { launchStore } from '../../../test/launchStore';
import { createBackupActions } from '../../presentation/store/backupActions';
import { getImagePath } from '../files/imageFiles';

async function prepareExport(data = V1_DATA) {
  const store = await launchStore({ data });
  return { ...store.services, ...createBackupActions(store) };
}

test('zips data.json and the image files', async () => {
  const bytes = await exportBytes(await launchStore({ data: V1_DATA }));

  expect(Object.keys(unzipSync(bytes))).toEqual([
    'data.json',
    'images/reference.png',
    'images/reference-thumbnail.png',
    'images/photo.jpg',
    'images/photo-thumbnail.jpg',
  ]);
});

test('writes the type, the format version and all collections', async () => {
  const store = await launchStore({ data: V1_DATA });

  const files = unzipSync(await exportBytes(store));

  expect(JSON.parse(strFromU8(files['data.json']))).toEqual({
    type: 'stipple-backup',
    formatVersion: 1,
    exportedAt: '2027-03-01T09:00:00.000Z',
    ...store.state.getState().data,
  });
});

test('succeeds when an image file is missing, and counts it', async () => {
  const { fileStore, writeArchive } = await prepareExport();
  await fileStore.deletePath(getImagePath(fileStore, 'photo.jpg'));

  expect((await writeArchive()).missingImageCount).toBe(1);
});

test('leaves only the archive in the cache', async () => {
  const { fileStore, writeArchive } = await prepareExport();

  const { path } = await writeArchive();

  expect(listCachedFiles({ fileStore })).toEqual([path]);
});

test('leaves nothing in the cache when aborted', async () => {
  const { fileStore, writeArchive } = await prepareExport();
  const controller = new AbortController();

  await expect(
    writeArchive({
      signal: controller.signal,
      onProgress: () => controller.abort(),
    }),
  ).rejects.toThrow('aborted');

  expect(listCachedFiles({ fileStore })).toEqual([]);
});

test('reports progress that rises to 1', async () => {
  const { writeArchive } = await prepareExport();
  const values = [];

  await writeArchive({ onProgress: progress => values.push(progress) });

  expect(values).toEqual(values.toSorted((first, second) => first - second));
  expect(values.at(-1)).toBe(1);
});

test('refuses when the device has no space for the archive', async () => {
  const { fileStore, writeArchive } = await prepareExport();
  jest.spyOn(fileStore, 'getFreeByteCount').mockResolvedValue(1000);

  await expect(writeArchive()).rejects.toMatchObject({ problem: 'diskFull' });
});

test('refuses to write more entries than a restore accepts', async () => {
  const photos = Array.from({ length: 25_000 }, (_, index) =>
    createPhoto({ id: `photo-${index}`, pieceId: 'piece' }),
  );
  const { writeArchive } = await prepareExport({ photos });

  await expect(writeArchive()).rejects.toMatchObject({
    problem: 'tooManyEntries',
  });
});
