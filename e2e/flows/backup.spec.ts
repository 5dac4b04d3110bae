import { expect } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { exportBackup } from '../backup';
import {
  getFireTimes,
  getVisibleText,
  openPreview,
  pickFiles,
  pressButton,
  pressDialogButton,
  test,
  typeText,
} from '../preview';

/** Returns the archive's collections, with each image's file names replaced by hashes of the files. */
function readArchivedRecords(path) {
  const files = unzipSync(readFileSync(path));
  const data = JSON.parse(strFromU8(files['data.json']));
  const hashFile = name =>
    createHash('sha256').update(files[`images/${name}`]).digest('hex');
  const hashImage = image => ({
    ...image,
    fileUri: hashFile(image.fileUri),
    thumbnailUri: hashFile(image.thumbnailUri),
  });
  return {
    ...data,
    exportedAt: undefined,
    settings: undefined,
    reminders: undefined,
    referenceImages: data.referenceImages.map(hashImage),
    photos: data.photos.map(hashImage),
  };
}

test('export, delete all and restore bring back records, images and reminders', async ({
  page,
}) => {
  await openPreview(page, 'seed=artist');
  const archivePath = await exportBackup(page);
  const fireTimes = await getFireTimes(page);
  await pressButton(page, /^Delete all data/);
  await typeText(page, 'Type “DELETE” to confirm', 'DELETE');
  await pressButton(page, 'Delete everything');
  await expect.poll(() => getFireTimes(page)).toEqual([]);

  await pickFiles(page, /^Import backup/, archivePath);
  await pressButton(page, 'Restore backup');
  await pressDialogButton(page, 'Replace and restore');

  await expect.poll(() => getFireTimes(page)).toEqual(fireTimes);
  await page.reload();
  expect(readArchivedRecords(await exportBackup(page))).toEqual(
    readArchivedRecords(archivePath),
  );
});

test('a backup restores from Welcome on a new phone', async ({ page }) => {
  await openPreview(page, '');

  await pickFiles(page, 'Restore from a backup', 'test/fixtures/v1/backup.zip');
  await pressButton(page, 'Restore backup');

  await expect(getVisibleText(page, 'Rose, Dolch; Teil 2')).toBeVisible();
});
