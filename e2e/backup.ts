import { openTab, pressButton } from './preview';

/** Starts and ends in the tabs, and returns the path of the downloaded archive. */
export async function exportBackup(page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Export backup, /);
  const download = page.waitForEvent('download');
  await pressButton(page, 'Save file');
  await pressButton(page, 'Done');
  return (await download).path();
}
