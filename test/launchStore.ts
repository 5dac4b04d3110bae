import {
  getImagePath,
  getReferencedFileNames,
} from '../src/data/files/imageFiles';
import { createRepository } from '../src/data/storage/repository';
import { createAppStore } from '../src/presentation/store/appStore';
import { createLifecycleActions } from '../src/presentation/store/lifecycleActions';
import { NOW, createAppData } from './factories';
import { createFakeServices } from './fakes/createFakeServices';

/**
 * Sets the clock and stores `data`, with one file per image whose content is its name.
 * Pass `data: null` to leave the storage of `services` as it is.
 */
export async function prepareServices({
  data = {},
  now = NOW,
  services = createFakeServices(),
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  if (data) {
    const appData = createAppData(data);
    await createRepository(services.keyValueStore).replaceData(appData);
    await services.fileStore.prepareDirectories();
    for (const fileName of getReferencedFileNames(appData)) {
      await services.fileStore.writeText(
        getImagePath(services.fileStore, fileName),
        fileName,
      );
    }
  }
  return services;
}

/** Starts the store without any screens. Takes the options of `prepareServices`. */
export async function launchStore(options) {
  const store = createAppStore(await prepareServices(options));
  await createLifecycleActions(store).launchApp();
  return store;
}

export function readStoredData(services) {
  return createRepository(services.keyValueStore).loadData();
}

export function failNextWrite(services) {
  services.keyValueStore.setMany.mockRejectedValueOnce(
    new Error('SQLITE_FULL'),
  );
}

/** Lets the work finish that an action starts without awaiting it, such as reminder synchronisation. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}
