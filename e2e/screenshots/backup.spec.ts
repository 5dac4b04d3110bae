import { unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { exportBackup } from '../backup';
import { captureScreen, scrollContent } from '../captureScreen';
import {
  openPreview,
  openTab,
  pickFiles,
  pressButton,
  pressDialogButton,
  test,
  typeText,
} from '../preview';

const ARCHIVE_PATH = 'test/fixtures/v1/backup.zip';

function createZipFile(bytes) {
  return {
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(bytes),
  };
}

for (const seed of ['empty', 'client', 'artist-longest']) {
  test(`export: ${seed}`, async ({ page }) => {
    await openPreview(page, `seed=${seed}`);
    await openTab(page, 'Settings');
    await pressButton(page, /^Export backup/);
    await captureScreen(page, `backup-export-${seed}`);
  });
}

test('export by sharing', async ({ page }) => {
  await openPreview(page, 'seed=artist');
  await openTab(page, 'Settings');
  await pressButton(page, /^Export backup/);
  await pressButton(page, 'Share');
  await page.getByLabel('Share sheet').getByRole('button').click();
  await captureScreen(page, 'backup-export-question');
  await pressDialogButton(page, 'Yes, I have it');
  await captureScreen(page, 'backup-export-saved');
  await pressButton(page, 'Done');
  await captureScreen(page, 'backup-rows');
});

test('export failure', async ({ page }) => {
  await openPreview(page, 'seed=client');
  await openTab(page, 'Settings');
  // Makes writing data.json fail.
  await page.evaluate(() => delete window.TextEncoder);
  await pressButton(page, /^Export backup/);
  await captureScreen(page, 'backup-export-failed');
});

test('restore', async ({ page }) => {
  await openPreview(page, 'seed=artist');
  await pickFiles(page, /^Import backup/, await exportBackup(page));
  await captureScreen(page, 'backup-restore');
  await pressButton(page, 'Restore backup');
  await captureScreen(page, 'backup-restore-confirmation');
  // A write that never completes keeps the progress on screen.
  await page.evaluate(() =>
    Object.defineProperty(IDBTransaction.prototype, 'oncomplete', {
      value: null,
      writable: true,
    }),
  );
  await pressDialogButton(page, 'Replace and restore');
  await captureScreen(page, 'backup-restore-busy');
});

test('restore problems', async ({ page }) => {
  const files = unzipSync(readFileSync(ARCHIVE_PATH));
  await openPreview(page, 'seed=fresh&storage=failing');
  await pickFiles(page, 'Restore from a backup', createZipFile([]));
  await captureScreen(page, 'backup-restore-refused');
  await pickFiles(
    page,
    'Choose another file',
    createZipFile(zipSync({ 'data.json': files['data.json'] })),
  );
  await captureScreen(page, 'backup-restore-missing-images');
  await pressButton(page, 'Restore backup');
  await captureScreen(page, 'backup-restore-failed');
});

test('delete all data', async ({ page }) => {
  await openPreview(page, 'seed=client&storage=failing');
  await openTab(page, 'Settings');
  await pressButton(page, /^Delete all data/);
  await captureScreen(page, 'backup-delete');
  await pressButton(page, 'Delete everything');
  await captureScreen(page, 'backup-delete-invalid');
  await typeText(page, 'Type “DELETE” to confirm', 'DELETE');
  await pressButton(page, 'Delete everything');
  await captureScreen(page, 'backup-delete-failed');
});

test('export suggestion', async ({ page }) => {
  await openPreview(page, 'seed=client');
  await pressButton(page, 'Add session');
  await typeText(page, 'Title', 'Koi outline');
  await pressButton(page, 'Save');
  await openTab(page, 'Appointments');
  await page.clock.setSystemTime('2027-07-11T07:00:00Z');
  await page.reload();
  await captureScreen(page, 'backup-suggestion');
});

test('privacy', async ({ page }) => {
  await openPreview(page, 'seed=empty');
  await openTab(page, 'Settings');
  await pressButton(page, /^Privacy/);
  await captureScreen(page, 'privacy');
  await scrollContent(page, 2000);
  await captureScreen(page, 'privacy-end');
});
