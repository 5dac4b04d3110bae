import {
  createArchiveFiles,
  pickBytes,
  readStoredRecords,
  zipFiles,
} from '../../../test/archives';
import {
  createAppointment,
  createPhoto,
  createPiece,
} from '../../../test/factories';
import { listImageFiles } from '../../../test/imageInteractions';
import {
  flushPromises,
  launchStore,
  readStoredData,
} from '../../../test/launchStore';
import { createBackupActions } from '../../presentation/store/backupActions';

/** The photo's file names also occur in the archive. */
const OLD_DATA = {
  appointments: [createAppointment({ startAt: '2027-03-05T13:00:00.000Z' })],
  pieces: [createPiece({ id: 'piece' })],
  photos: [createPhoto({ id: 'photo', pieceId: 'piece' })],
};

/** Lacks one thumbnail, so that the restore copies a file as well as moving some. */
const ARCHIVE = zipFiles({
  ...createArchiveFiles(),
  'images/photo.jpg': 'new photo',
  'images/photo-thumbnail.jpg': undefined,
});

const FAKE_ONLY_METHODS = ['readBytes', 'writeBytes'];

/** Rejects call number `failingIndex` among all storage, file and archive operations, and returns the names of the calls. */
function injectFailure(services, failingIndex) {
  const operationNames = [];
  for (const service of [
    services.keyValueStore,
    services.fileStore,
    services.archiver,
  ]) {
    const operations = Object.entries(service).filter(
      ([name, value]) =>
        typeof value === 'function' && !FAKE_ONLY_METHODS.includes(name),
    );
    for (const [name, operation] of operations) {
      service[name] = (...parameters) =>
        operationNames.push(name) - 1 === failingIndex
          ? Promise.reject(new Error(`Injected failure of ${name}`))
          : operation(...parameters);
    }
  }
  return operationNames;
}

async function readStateAfterRestart(services) {
  await launchStore({ services, data: null });
  return {
    settings: (await readStoredData(services)).settings,
    records: await readStoredRecords(services),
    imageFileCount: (await listImageFiles(services)).length,
    fireTimes: services.reminderScheduler.getFireTimes(),
  };
}

async function attemptRestore(failingIndex) {
  const store = await launchStore({ data: OLD_DATA });
  const { openArchive, restoreArchive } = createBackupActions(store);
  const path = await pickBytes(store, ARCHIVE);
  const operationNames = injectFailure(store.services, failingIndex);

  const [{ status }] = await Promise.allSettled([
    openArchive(path).then(restoreArchive),
  ]);
  await flushPromises();
  return {
    status,
    services: store.services,
    operationNames: [...operationNames],
  };
}

test('failing each operation in turn leaves the old data if the restore rejects, and the new data otherwise', async () => {
  const oldStore = await launchStore({ data: OLD_DATA });
  const { services: restoredServices, operationNames } = await attemptRestore();
  const expectedStates = {
    rejected: await readStateAfterRestart(oldStore.services),
    fulfilled: await readStateAfterRestart(restoredServices),
  };
  expect(operationNames).toEqual(
    expect.arrayContaining([
      'extractEntry',
      'copyFile',
      'moveFile',
      'setMany',
      'deletePath',
    ]),
  );

  for (const [index, operationName] of operationNames.entries()) {
    const { status, services } = await attemptRestore(index);

    expect([operationName, await readStateAfterRestart(services)]).toEqual([
      operationName,
      expectedStates[status],
    ]);
  }
});

test('deletes the added image files at once when the commit fails', async () => {
  const { operationNames } = await attemptRestore();

  const { services } = await attemptRestore(operationNames.indexOf('setMany'));

  expect(await listImageFiles(services)).toEqual([
    'photo.jpg',
    'photo-thumbnail.jpg',
  ]);
});
