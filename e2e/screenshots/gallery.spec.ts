import { captureScreen, scrollContent } from '../captureScreen';
import {
  UNREADABLE_FILE,
  chooseLibraryFiles,
  createImageFile,
} from '../imageFiles';
import {
  getControl,
  openPreview,
  openTab,
  pickDate,
  pressButton,
  pressMenuItem,
  pressSheetControl,
  test,
  typeText,
} from '../preview';

async function openGallery(page, query) {
  await openPreview(page, query);
  await openTab(page, 'Gallery');
}

function openFirstPiece(page) {
  return getControl(page, 'button', /, \d+ photos$/)
    .first()
    .click();
}

for (const seed of ['empty', 'artist', 'large']) {
  test(`gallery: ${seed}`, async ({ page }) => {
    await openGallery(page, `seed=${seed}`);
    await captureScreen(page, `gallery-${seed}`);
  });
}

for (const seed of ['client', 'artist-longest']) {
  test(`piece: ${seed}`, async ({ page }) => {
    await openGallery(page, `seed=${seed}`);
    await captureScreen(page, `gallery-${seed}`);
    await openFirstPiece(page);
    await captureScreen(page, `piece-${seed}`);
    await scrollContent(page, 9000);
    await captureScreen(page, `piece-${seed}-end`);
    await getControl(page, 'button', /^Open photo/)
      .first()
      .click();
    await captureScreen(page, `viewer-${seed}`);
    await pressButton(page, 'Close');
    await pressButton(page, 'More actions');
    await captureScreen(page, `piece-menu-${seed}`);
    await pressSheetControl(page, 'button', 'Edit');
    await captureScreen(page, `piece-editor-${seed}`);
  });
}

test('gallery: search', async ({ page }) => {
  await openGallery(page, 'seed=client');
  await pressButton(page, 'Search');
  await typeText(page, 'Search tattoos', 'moon');
  await captureScreen(page, 'gallery-search');
  await typeText(page, 'Search tattoos', 'dragon');
  await captureScreen(page, 'gallery-no-results');
});

test('piece: comparison and deletion', async ({ page }) => {
  await openGallery(page, 'seed=client');
  await openFirstPiece(page);
  await getControl(page, 'radio', 'Compare').click();
  await captureScreen(page, 'piece-compare');
  await pressButton(page, /^Before, /);
  await captureScreen(page, 'piece-compare-picker');
  await pressSheetControl(page, 'button', 'Close');
  await pressMenuItem(page, 'Delete');
  await captureScreen(page, 'piece-delete');
});

test('photo editor states', async ({ page }) => {
  await openGallery(page, 'seed=client&storage=failing');
  await openFirstPiece(page);
  await pressButton(page, 'Actions for photo of 9 June');
  await captureScreen(page, 'photo-menu');
  await pressSheetControl(page, 'button', 'Edit date and caption');
  await captureScreen(page, 'photo-editor');
  await typeText(page, 'Caption', 'Flaking. '.repeat(24));
  await pressButton(page, 'Save');
  await captureScreen(page, 'photo-editor-invalid');
  await typeText(page, 'Caption', 'Flaking.');
  await pressButton(page, 'Save');
  await captureScreen(page, 'photo-editor-failed-save');
});

test('piece editor states', async ({ page }) => {
  await openGallery(page, 'seed=empty&storage=failing');
  await pressButton(page, 'Add tattoo');
  await pressButton(page, 'Save');
  await captureScreen(page, 'piece-editor-invalid');
  await typeText(page, 'Title', 'Three rings');
  await pressButton(page, 'Add photo');
  await chooseLibraryFiles(page, [
    await createImageFile(page),
    UNREADABLE_FILE,
  ]);
  await getControl(page, 'button', 'Remove photo 1').waitFor();
  await captureScreen(page, 'add-images-partial');
  await pickDate(page, 'Session date', '2027-06-01');
  await pressButton(page, 'Save');
  await captureScreen(page, 'piece-editor-failed-save');
});

test('a new piece', async ({ page }) => {
  await openGallery(page, 'seed=empty');
  await pressButton(page, 'Add tattoo');
  await typeText(page, 'Title', 'Three rings');
  await pressButton(page, 'Save');
  await captureScreen(page, 'piece-no-photos');
  await pressButton(page, 'Back');
  await captureScreen(page, 'gallery-no-cover');
  await getControl(page, 'radio', 'Healed').click();
  await captureScreen(page, 'gallery-empty-filter');
  await pressButton(page, 'Show all tattoos');
  await pressButton(page, /^Three rings/);
  await pressButton(page, 'Add photo');
  await chooseLibraryFiles(page, [await createImageFile(page)]);
  await pressButton(page, 'Save');
  await getControl(page, 'radio', 'Compare').click();
  await captureScreen(page, 'piece-compare-one-photo');
});

test('adding images: denied sources', async ({ page }) => {
  await openGallery(page, 'seed=client&photos=denied&camera=denied');
  await openFirstPiece(page);
  await pressButton(page, 'Add photo');
  await captureScreen(page, 'add-images');
  await pressButton(page, 'Choose from library');
  await captureScreen(page, 'add-images-photos-denied');
  await pressButton(page, 'Take a photo');
  await captureScreen(page, 'add-images-camera-denied');
});

test('adding images: progress and failed save', async ({ page }) => {
  await openGallery(page, 'seed=client&storage=failing');
  await openFirstPiece(page);
  await pressButton(page, 'Add photo');
  const file = await createImageFile(page, 3000, 4000);
  await chooseLibraryFiles(page, Array(30).fill(file));
  await page.getByText(/^Adding image [3-9] of 30/).waitFor();
  await captureScreen(page, 'add-images-progress');
  await page.getByRole('alertdialog').waitFor({ timeout: 120_000 });
  await captureScreen(page, 'add-images-failed-save');
});

test('a session that continues a piece', async ({ page }) => {
  await openPreview(page, 'seed=client');
  await pressButton(page, /^Moon touch-up/);
  await captureScreen(page, 'session-linked-piece');
  await pressMenuItem(page, 'Edit');
  await pressButton(page, /^Continues a tattoo, /);
  await captureScreen(page, 'session-editor-continued-piece');
});
