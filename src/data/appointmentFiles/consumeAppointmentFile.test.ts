import { createFakeFileStore } from '../../../test/fakes/fakeFileStore';
import { createFileText } from '../../../test/appointmentFiles';
import { consumeAppointmentFile } from './consumeAppointmentFile';

const logger = { logError: jest.fn() };

const PATH = '/app/cache/copy';

function createFileStoreWith(content) {
  const fileStore = createFakeFileStore();
  fileStore.files.set(PATH, Buffer.from(content));
  return fileStore;
}

test('accepts a file of exactly 1 MB', async () => {
  const fileStore = createFileStoreWith(createFileText().padEnd(1_000_000));

  const { file } = await consumeAppointmentFile({ fileStore, logger }, PATH);

  expect(file.title).toBe('Fern forearm');
});

test('rejects a file over 1 MB without reading it', async () => {
  const fileStore = createFileStoreWith(createFileText().padEnd(1_000_001));
  jest.spyOn(fileStore, 'readText');

  const { rejection } = await consumeAppointmentFile(
    { fileStore, logger },
    PATH,
  );

  expect(rejection).toEqual({ cause: 'tooLarge' });
  expect(fileStore.readText).not.toHaveBeenCalled();
});

test('rejects bytes that are not UTF-8', async () => {
  const fileStore = createFileStoreWith([0xff, 0xd8, 0xff]);

  const { rejection } = await consumeAppointmentFile(
    { fileStore, logger },
    PATH,
  );

  expect(rejection).toEqual({ cause: 'notText' });
});

test.each([
  ['a valid', createFileText()],
  ['an invalid', '{'],
  ['an oversized', ' '.repeat(1_000_001)],
  ['a binary', [0xff]],
])('deletes %s copy', async (_description, content) => {
  const fileStore = createFileStoreWith(content);

  await consumeAppointmentFile({ fileStore, logger }, PATH);

  expect(fileStore.files.size).toBe(0);
});
