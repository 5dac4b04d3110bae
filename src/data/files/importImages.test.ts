import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { UNREADABLE_IMAGE } from '../../../test/fakes/fakeImageServices';
import { listImageFiles } from '../../../test/imageInteractions';
import { getImagePath } from './imageFiles';
import { importImages } from './importImages';

let services;

beforeEach(async () => {
  services = createFakeServices();
  await services.fileStore.prepareDirectories();
});

async function importContents(contents, options = {}) {
  services.imagePicker.selectImages(contents);
  const { files } = await services.imagePicker.pickImages('library');
  return importImages(services, files, options);
}

function readContents(images) {
  const { fileStore } = services;
  return Promise.all(
    images.map(image =>
      fileStore.readText(getImagePath(fileStore, image.fileUri)),
    ),
  );
}

test('resizes to 2048 px and to a 600 px thumbnail at quality 80', async () => {
  await importContents(['fern']);

  expect(
    services.imageResizer.resizeImage.mock.calls.map(([, options]) => options),
  ).toEqual([
    { maxEdgePx: 2048, jpegQuality: 80 },
    { maxEdgePx: 600, jpegQuality: 80 },
  ]);
});

test('returns relative file names and the size of the full image', async () => {
  const { images } = await importContents(['fern']);

  const [fileUri, thumbnailUri] = await listImageFiles(services);
  expect(images).toEqual([
    { fileUri, thumbnailUri, width: 1536, height: 2048 },
  ]);
});

test('leaves no temporary file, which could contain a location', async () => {
  await importContents([UNREADABLE_IMAGE, 'fern', 'moon'], { maxCount: 1 });

  expect(services.fileStore.files.size).toBe(2);
});

test('keeps the other images, in order, when one is unreadable', async () => {
  const result = await importContents(['fern', UNREADABLE_IMAGE, 'moon']);

  expect(await readContents(result.images)).toEqual(['fern', 'moon']);
  expect(result.unreadableCount).toBe(1);
});

test('an unreadable file does not count towards maxCount', async () => {
  const result = await importContents(
    [UNREADABLE_IMAGE, 'fern', 'moon', 'koi'],
    { maxCount: 2 },
  );

  expect(await readContents(result.images)).toEqual(['fern', 'moon']);
  expect(result.stopReason).toBe('limitReached');
});

test('deletes the full image when its thumbnail fails', async () => {
  const { resizeImage } = services.imageResizer;
  resizeImage
    .mockImplementationOnce(resizeImage.getMockImplementation())
    .mockRejectedValueOnce(new Error('Out of memory'));

  await importContents(['fern']);

  expect(await listImageFiles(services)).toEqual([]);
});

test('does not call the resizer when the disk is full', async () => {
  jest.spyOn(services.fileStore, 'getFreeByteCount').mockResolvedValue(1000);

  const result = await importContents(['fern']);

  expect(result.stopReason).toBe('diskFull');
  expect(services.imageResizer.resizeImage).not.toHaveBeenCalled();
});
