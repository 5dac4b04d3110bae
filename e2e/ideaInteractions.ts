import { getControl, openPreview, openTab, pressButton } from './preview';

export async function openIdeasTab(page, query) {
  await openPreview(page, query);
  await openTab(page, 'Ideas');
}

export async function addReferences(page, pngBuffers) {
  await pressButton(page, 'Add references');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (
    await fileChooser
  ).setFiles(
    pngBuffers.map(buffer => ({
      name: 'reference.png',
      mimeType: 'image/png',
      buffer,
    })),
  );
  await getControl(page, 'dialog', 'Add references').waitFor({
    state: 'detached',
  });
}
