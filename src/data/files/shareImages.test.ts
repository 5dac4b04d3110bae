import { createPhoto } from '../../../test/factories';
import { readSharedFiles } from '../../../test/imageInteractions';
import { prepareServices } from '../../../test/launchStore';
import { shareImages } from './shareImages';

async function shareFiles(fileNames, message) {
  const photos = fileNames.map(fileUri => createPhoto({ fileUri }));
  const services = await prepareServices({ data: { photos } });
  await shareImages(services, photos, message);
  return services;
}

test('shares copies in the given order', async () => {
  const services = await shareFiles(['moon.jpg', 'fern.jpg']);

  expect(await readSharedFiles(services)).toEqual(['moon.jpg', 'fern.jpg']);
});

test('numbers the copies and keeps their extensions', async () => {
  const { shareSheet } = await shareFiles(['moon.jpg', 'fern.png']);

  expect(
    shareSheet.requests[0].filePaths.map(path => path.split('/').at(-1)),
  ).toEqual(['tattoo-01.jpg', 'tattoo-02.png']);
});

test.each([
  [['moon.jpg', 'fern.jpg'], 'image/jpeg'],
  [['moon.png'], 'image/png'],
  [['moon.jpg', 'fern.png'], 'image/*'],
])('shares %j as %s', async (fileNames, expected) => {
  const { shareSheet } = await shareFiles(fileNames);

  expect(shareSheet.requests[0].mimeType).toBe(expected);
});

test('shares a message without images as plain text', async () => {
  const { shareSheet } = await shareFiles([], 'Fern, 16 cm');

  expect(shareSheet.requests).toEqual([
    { message: 'Fern, 16 cm', filePaths: [] },
  ]);
});
