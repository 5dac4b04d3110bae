import { strToU8, zipSync } from 'fflate';
import { serializeBackup } from '../src/data/archive/dataFile';
import {
  getImagePath,
  getReferencedFileNames,
} from '../src/data/files/imageFiles';
import { createBackupActions } from '../src/presentation/store/backupActions';
import { NOW } from './factories';
import { V1_DATA } from './fixtures/v1/expectedData';
import { flushPromises, readStoredData } from './launchStore';

/** `files` maps entry paths to texts or bytes. An undefined value omits the entry. */
export function zipFiles(files) {
  const entries = Object.entries(files)
    .filter(([, content]) => content !== undefined)
    .map(([path, content]) => [
      path,
      typeof content === 'string' ? strToU8(content) : content,
    ]);
  return zipSync(Object.fromEntries(entries));
}

/** Returns the files of an archive of `V1_DATA`. `changes` replaces keys of `data.json`; an image's content is its name. */
export function createArchiveFiles(changes = {}) {
  const json = JSON.parse(serializeBackup({ data: V1_DATA, exportedAt: NOW }));
  const files = { 'data.json': JSON.stringify({ ...json, ...changes }) };
  for (const name of getReferencedFileNames(V1_DATA)) {
    files[`images/${name}`] = name;
  }
  return files;
}

export function createArchive(changes) {
  return zipFiles(createArchiveFiles(changes));
}

/** Returns the `changes` that set `fields` on the first record of a collection. */
export function changeFirstRecord(collectionName, fields) {
  const [record, ...otherRecords] = V1_DATA[collectionName];
  return { [collectionName]: [{ ...record, ...fields }, ...otherRecords] };
}

export async function exportBytes(store) {
  const { path } = await createBackupActions(store).writeArchive();
  return store.services.fileStore.readBytes(path);
}

export async function pickBytes({ services: { documentPicker } }, bytes) {
  documentPicker.queueDocument(bytes);
  return documentPicker.pickDocument();
}

export async function openBytes(store, bytes) {
  return createBackupActions(store).openArchive(await pickBytes(store, bytes));
}

export async function restoreBytes(store, bytes) {
  const archive = await openBytes(store, bytes);
  await createBackupActions(store).restoreArchive(archive);
  await flushPromises();
}

/** Returns the stored collections without reminders, and with each image's file names replaced by the files' bytes. */
export async function readStoredRecords(services) {
  const { fileStore } = services;
  const data = await readStoredData(services);
  const readImage = image => ({
    ...image,
    fileUri: fileStore.readBytes(getImagePath(fileStore, image.fileUri)),
    thumbnailUri: fileStore.readBytes(
      getImagePath(fileStore, image.thumbnailUri),
    ),
  });
  return {
    ...data,
    settings: undefined,
    reminders: undefined,
    referenceImages: data.referenceImages.map(readImage),
    photos: data.photos.map(readImage),
  };
}

export function listCachedFiles({ fileStore }) {
  return [...fileStore.files.keys()].filter(path =>
    path.startsWith(fileStore.cacheDirectory),
  );
}
