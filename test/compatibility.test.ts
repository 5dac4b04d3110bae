import { unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import {
  RECORD_SCHEMAS,
  SETTINGS_SCHEMA,
} from '../src/data/archive/recordSchemas';
import { readStoredRecords, restoreBytes } from './archives';
import { createFakeServices } from './fakes/createFakeServices';
import { V1_DATA } from './fixtures/v1/expectedData';
import v1StoreEntries from './fixtures/v1/store.json';
import { launchStore, readStoredData } from './launchStore';

const V1_ARCHIVE = new Uint8Array(
  readFileSync(require.resolve('./fixtures/v1/backup.zip')),
);

function readArchivedImage(image) {
  const files = unzipSync(V1_ARCHIVE);
  return {
    ...image,
    fileUri: files[`images/${image.fileUri}`],
    thumbnailUri: files[`images/${image.thumbnailUri}`],
  };
}

test('loads a version 1 store', async () => {
  const services = createFakeServices();

  await services.keyValueStore.setMany(v1StoreEntries);

  expect(await readStoredData(services)).toEqual(V1_DATA);
});

test('restores the records and images of a version 1 archive', async () => {
  const store = await launchStore();

  await restoreBytes(store, V1_ARCHIVE);

  expect(await readStoredRecords(store.services)).toEqual({
    ...V1_DATA,
    settings: undefined,
    reminders: undefined,
    referenceImages: V1_DATA.referenceImages.map(readArchivedImage),
    photos: V1_DATA.photos.map(readArchivedImage),
  });
});

test('restores the settings of a version 1 archive, with its date as the last export', async () => {
  const store = await launchStore();

  await restoreBytes(store, V1_ARCHIVE);

  expect((await readStoredData(store.services)).settings).toEqual({
    ...V1_DATA.settings,
    lastExportedAt: '2027-03-01T08:30:00.000Z',
    firstUnexportedChangeAt: undefined,
    exportSuggestionDismissedAt: undefined,
  });
});

test.each(Object.entries({ settings: SETTINGS_SCHEMA, ...RECORD_SCHEMAS }))(
  'the latest fixtures use every field of %s',
  (name, schema) => {
    const usedFields = [V1_DATA[name]].flat().flatMap(Object.keys);

    expect(new Set(usedFields)).toEqual(
      new Set(Object.keys(schema.describe().keys)),
    );
  },
);
