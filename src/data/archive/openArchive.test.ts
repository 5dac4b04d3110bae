import {
  changeFirstRecord,
  createArchive,
  createArchiveFiles,
  openBytes,
  zipFiles,
} from '../../../test/archives';
import { V1_DATA } from '../../../test/fixtures/v1/expectedData';
import { launchStore } from '../../../test/launchStore';

const FILES = createArchiveFiles();
const DATA_ENTRY = { path: 'data.json', byteCount: 100, isEncrypted: false };

function moveIntoDirectory(directory, files) {
  return Object.fromEntries(
    Object.entries(files).map(([path, content]) => [
      `${directory}/${path}`,
      content,
    ]),
  );
}

test.each([
  ['as it was exported', FILES],
  [
    'zipped again by macOS inside a directory',
    {
      'Sicherung März 2/': '',
      'Sicherung März 2/images/': '',
      'Sicherung März 2/images/.DS_Store': 'Finder',
      '__MACOSX/Sicherung März 2/._data.json': 'Finder',
      '__MACOSX/Sicherung März 2/images/._photo.jpg': 'Finder',
      ...moveIntoDirectory('Sicherung März 2', FILES),
    },
  ],
  [
    'with a byte order mark and CRLF',
    { ...FILES, 'data.json': `\ufeff${FILES['data.json']}\r\n` },
  ],
  [
    'with an unknown field',
    createArchiveFiles(changeFirstRecord('ideas', { colour: 'red' })),
  ],
  ['with invalid reminder records', createArchiveFiles({ reminders: [null] })],
])('opens an archive %s', async (_name, files) => {
  const archive = await openBytes(await launchStore(), zipFiles(files));

  expect(archive.data).toEqual({ ...V1_DATA, reminders: [] });
  expect(archive.missingImageCount).toBe(0);
});

test('reads null in an optional field as absent', async () => {
  const bytes = createArchive(changeFirstRecord('ideas', { sizeCm: null }));

  const { data } = await openBytes(await launchStore(), bytes);

  expect(data.ideas[0].sizeCm).toBeUndefined();
});

test('accepts a text that is longer than its form allows', async () => {
  const bytes = createArchive(
    changeFirstRecord('appointments', { privateNotes: 'a'.repeat(6000) }),
  );

  const { data } = await openBytes(await launchStore(), bytes);

  expect(data.appointments[0].privateNotes).toHaveLength(6000);
});

test.each([
  ['an empty file', 'notZip', new Uint8Array()],
  ['a text file', 'notZip', FILES['data.json']],
  ['a truncated archive', 'notZip', createArchive().slice(0, 500)],
  ['a zip without data.json', 'notBackup', zipFiles({ 'holiday.jpg': 'x' })],
  [
    'the data.json of another app',
    'notBackup',
    zipFiles({ 'data.json': '{}' }),
  ],
  [
    'two backups in one zip',
    'severalBackups',
    zipFiles({ ...FILES, ...moveIntoDirectory('old', FILES) }),
  ],
  ['truncated JSON', 'invalidData', zipFiles({ 'data.json': '{"type":' })],
  [
    'invalid UTF-8',
    'invalidData',
    zipFiles({ 'data.json': Uint8Array.of(0xff, 0xfe) }),
  ],
  ['formatVersion 0', 'invalidData', createArchive({ formatVersion: 0 })],
  [
    'a newer formatVersion',
    'newerFormat',
    createArchive({ formatVersion: 99 }),
  ],
  [
    'an unknown templateId',
    'newerFormat',
    createArchive(changeFirstRecord('plans', { templateId: 'standard-99' })),
  ],
  [
    'an entry outside the archive root',
    'unsafeName',
    zipFiles({ ...FILES, 'images/../../photo.jpg': 'x' }),
  ],
])('refuses %s as %s', async (_name, problem, content) => {
  await expect(openBytes(await launchStore(), content)).rejects.toMatchObject({
    problem,
  });
});

test.each([
  '../photo.jpg',
  '/photo.jpg',
  'old/photo.jpg',
  'old\\photo.jpg',
  '..',
])('refuses the image name %s', async fileUri => {
  const bytes = createArchive(changeFirstRecord('photos', { fileUri }));

  await expect(openBytes(await launchStore(), bytes)).rejects.toMatchObject({
    problem: 'unsafeName',
  });
});

test.each([
  ['appointments', { title: 7 }],
  ['appointments', { startAt: '2027-02-30T13:00:00.000Z' }],
  ['appointments', { startAt: '2027-03-10T14:00:00+01:00' }],
  ['appointments', { durationMin: '180' }],
  ['appointments', { status: 'postponed' }],
  ['appointments', { currencyCode: 'constructor' }],
  ['appointments', { priceMinorUnits: 0.5 }],
  ['appointments', { reminderOffsetsMin: [1e300] }],
  ['appointments', { id: 'appointment-2' }],
  ['clients', { name: null }],
  ['photos', { width: 0 }],
  ['pieces', { sessionDate: '2027-13-01' }],
  ['plans', { reminderTime: '24:00' }],
])('refuses %s with %j, and names the collection', async (section, fields) => {
  const bytes = createArchive(changeFirstRecord(section, fields));

  await expect(openBytes(await launchStore(), bytes)).rejects.toMatchObject({
    problem: 'invalidData',
    section,
  });
});

test('refuses a missing collection instead of treating it as empty', async () => {
  const bytes = createArchive({ clients: undefined });

  await expect(openBytes(await launchStore(), bytes)).rejects.toMatchObject({
    section: 'clients',
  });
});

test('refuses a record that would not fit one storage value', async () => {
  const bytes = createArchive(
    changeFirstRecord('clients', { notes: '刺'.repeat(700_000) }),
  );

  await expect(openBytes(await launchStore(), bytes)).rejects.toMatchObject({
    section: 'clients',
  });
});

test.each([
  ['tooManyEntries', Array(50_001).fill(DATA_ENTRY)],
  ['dataTooLarge', [{ ...DATA_ENTRY, byteCount: 100_000_001 }]],
  ['diskFull', [DATA_ENTRY, { path: 'images/photo.jpg', byteCount: 1e12 }]],
  ['encrypted', [{ ...DATA_ENTRY, isEncrypted: true }]],
])('reports %s before extracting anything', async (problem, entries) => {
  const store = await launchStore();
  const { archiver } = store.services;
  jest.spyOn(archiver, 'listEntries').mockResolvedValue(entries);
  jest.spyOn(archiver, 'extractEntry');

  await expect(openBytes(store, createArchive())).rejects.toMatchObject({
    problem,
  });

  expect(archiver.extractEntry).not.toHaveBeenCalled();
});

test('refuses an oversized data.json whose header understates its size', async () => {
  const store = await launchStore();
  jest
    .spyOn(store.services.fileStore, 'getByteCount')
    .mockResolvedValue(100_000_001);

  await expect(openBytes(store, createArchive())).rejects.toMatchObject({
    problem: 'dataTooLarge',
  });
});
