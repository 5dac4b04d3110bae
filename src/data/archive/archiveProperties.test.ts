import fc from 'fast-check';
import {
  changeFirstRecord,
  createArchive,
  exportBytes,
  openBytes,
  readStoredRecords,
  restoreBytes,
  zipFiles,
} from '../../../test/archives';
import { V1_DATA } from '../../../test/fixtures/v1/expectedData';
import { listImageFiles } from '../../../test/imageInteractions';
import { launchStore, readStoredData } from '../../../test/launchStore';
import { USER_COLLECTION_NAMES } from '../../domain/backup/userRecords';
import { ArchiveError } from './archiveError';

const SEED = 1;
const VALID_ARCHIVE = createArchive();

const RECORD_FIELDS = USER_COLLECTION_NAMES.flatMap(name =>
  Object.keys(V1_DATA[name][0]).map(field => [name, field]),
);

/** Includes the values of other fields, which random JSON would rarely resemble. */
const fieldValues = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(undefined, '', '__proto__', '9999-12-31', -1, 0),
  fc.constantFrom(
    ...RECORD_FIELDS.map(([name, field]) => V1_DATA[name][0][field]),
  ),
);

const INPUTS = {
  'arbitrary bytes': fc.uint8Array({ maxLength: 200 }),
  'an archive with one changed byte': fc
    .tuple(fc.nat(VALID_ARCHIVE.length - 1), fc.nat(255))
    .map(([index, byte]) => VALID_ARCHIVE.with(index, byte)),
  'arbitrary JSON as data.json': fc
    .json()
    .map(text => zipFiles({ 'data.json': text })),
  'an arbitrary top-level value': fc
    .tuple(
      fc.constantFrom(
        'type',
        'formatVersion',
        'exportedAt',
        ...Object.keys(V1_DATA),
      ),
      fieldValues,
    )
    .map(([key, value]) => createArchive({ [key]: value })),
  'an arbitrary setting': fc
    .tuple(fc.constantFrom(...Object.keys(V1_DATA.settings)), fieldValues)
    .map(([field, value]) =>
      createArchive({ settings: { ...V1_DATA.settings, [field]: value } }),
    ),
  'an arbitrary record field': fc
    .tuple(fc.constantFrom(...RECORD_FIELDS), fieldValues)
    .map(([[name, field], value]) =>
      createArchive(changeFirstRecord(name, { [field]: value })),
    ),
};

async function readRawState(services) {
  return [
    new Map(services.keyValueStore.values),
    await listImageFiles(services),
  ];
}

/** Valid data loads again, yields its reminders without an error, and passes through another export unchanged. */
async function expectValidData(store) {
  const { data } = await openBytes(store, await exportBytes(store));
  expect({ ...(await readStoredData(store.services)), reminders: [] }).toEqual(
    data,
  );
  expect(store.services.logger.logError).not.toHaveBeenCalled();
}

test.each(Object.entries(INPUTS))(
  '%s ends in valid data, or in a refusal that saves nothing',
  async (_name, inputs) => {
    const property = fc.asyncProperty(inputs, async bytes => {
      const store = await launchStore({ data: V1_DATA });
      const oldState = await readRawState(store.services);

      const [{ status, reason }] = await Promise.allSettled([
        restoreBytes(store, bytes),
      ]);

      if (status === 'fulfilled') {
        await expectValidData(store);
      } else {
        expect(reason).toBeInstanceOf(ArchiveError);
        expect(await readRawState(store.services)).toEqual(oldState);
      }
    });
    await fc.assert(property, { seed: SEED, numRuns: 200 });
  },
);

test('any stored text survives export and restore', async () => {
  const texts = fc.string({ unit: 'binary', size: 'medium' });
  const property = fc.asyncProperty(texts, async notes => {
    const source = await launchStore({
      data: { ...V1_DATA, ...changeFirstRecord('appointments', { notes }) },
    });
    const target = await launchStore();

    await restoreBytes(target, await exportBytes(source));

    expect(await readStoredRecords(target.services)).toEqual(
      await readStoredRecords(source.services),
    );
  });
  await fc.assert(property, { seed: SEED, numRuns: 50 });
});
