import { chooseLibraryFiles } from './imageFiles';
import { getControl, openPreview, openTab, pressButton } from './preview';

export async function openIdeasTab(page, query) {
  await openPreview(page, query);
  await openTab(page, 'Ideas');
}

export async function addReferences(page, files) {
  await pressButton(page, 'Add references');
  await chooseLibraryFiles(page, files);
  await getControl(page, 'dialog', 'Add references').waitFor({
    state: 'detached',
  });
}
