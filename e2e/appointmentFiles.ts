import { readFile } from 'node:fs/promises';
import { pressButton, pickFiles } from './preview';

/** Shares the open session, returns to it, and resolves with the text of the file. */
export async function shareSessionFile(page) {
  await pressButton(page, 'Share as file');
  await pressButton(page, 'Share file');
  const shareSheet = page.getByRole('region', { name: 'Share sheet' });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    shareSheet.getByRole('link').click(),
  ]);
  await shareSheet.getByRole('button', { name: 'Close' }).click();
  await pressButton(page, 'Close');
  return readFile(await download.path(), 'utf8');
}

/** Picks a file whose name and type a messenger has replaced. */
export async function pickFile(page, text) {
  await pickFiles(page, 'Import file', {
    name: 'DOC-20270610-0001.bin',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(text),
  });
}

/** In the preview, dropping a file stands in for opening it from another app. */
export function dropFile(page, text) {
  return page.evaluate(content => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([content], 'session.json'));
    window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  }, text);
}
