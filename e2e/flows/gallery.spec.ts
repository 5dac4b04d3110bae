import { expect } from '@playwright/test';
import { scrollContent } from '../captureScreen';
import { chooseLibraryFiles, createImageFile } from '../imageFiles';
import {
  getControl,
  getVisibleText,
  openPreview,
  openTab,
  pickDate,
  pressButton,
  test,
  typeText,
} from '../preview';

async function openMandala(page) {
  await openPreview(page, 'seed=client');
  await openTab(page, 'Gallery');
  await pressButton(page, 'Mandala shoulder, Day 4, 2 photos');
}

async function createPieceWithPhoto(page, width, height) {
  await openPreview(page, 'seed=empty');
  await openTab(page, 'Gallery');
  await pressButton(page, 'Add tattoo');
  await typeText(page, 'Title', 'Three rings');
  await pickDate(page, 'Session date', '2027-06-01');
  await pressButton(page, 'Save');
  await getControl(page, 'heading', 'No photos yet').waitFor();
  await pressButton(page, 'Add photo');
  await chooseLibraryFiles(page, [await createImageFile(page, width, height)]);
  await pickDate(page, 'Taken on', '2027-06-08');
  await pressButton(page, 'Save');
  await getControl(page, 'button', 'Open photo of 8 June').waitFor();
}

async function dragHorizontally(page, startX, endX, y) {
  await page.mouse.move(startX, y);
  await page.mouse.down();
  await page.mouse.move(endX, y, { steps: 12 });
  await page.mouse.up();
}

async function spreadFingers(page, x, y) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouches = (type, offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: x + offset, y })),
    });
  await dispatchTouches('touchStart', [-20, 20]);
  for (let offset = 30; offset <= 160; offset += 10) {
    await dispatchTouches('touchMove', [-offset, offset]);
  }
  await dispatchTouches('touchEnd', []);
}

function getPixelSize(image) {
  return image.evaluate(({ naturalWidth, naturalHeight }) => [
    naturalWidth,
    naturalHeight,
  ]);
}

/** The test id is the zoom library's. */
function getViewerImage(page) {
  return page.getByTestId('child-0').locator('img');
}

async function getViewerImageWidth(page) {
  return (await getViewerImage(page).boundingBox()).width;
}

test('a photo keeps its day and its thumbnail after a reload', async ({
  page,
}) => {
  await createPieceWithPhoto(page, 3000, 4000);

  await page.reload();
  await openTab(page, 'Gallery');
  await pressButton(page, /^Three rings/);

  await expect(getVisibleText(page, 'day 7 after session')).toBeVisible();
  const thumbnail = getControl(page, 'button', /^Open photo/).locator('img');
  await expect.poll(() => getPixelSize(thumbnail)).toEqual([450, 600]);
});

for (const [sourceSize, expectedSize] of [
  [
    [3000, 4000],
    [1536, 2048],
  ],
  [
    [400, 300],
    [400, 300],
  ],
]) {
  test(`an image of ${sourceSize} px is stored at ${expectedSize} px`, async ({
    page,
  }) => {
    await createPieceWithPhoto(page, ...sourceSize);

    await pressButton(page, 'Open photo of 8 June');

    await expect
      .poll(() => getPixelSize(getViewerImage(page)))
      .toEqual(expectedSize);
  });
}

test('dragging moves the comparison divider', async ({ page }) => {
  await openMandala(page);
  await getControl(page, 'radio', 'Compare').click();
  const slider = page.getByRole('slider');
  await slider.hover();
  const { x, y, width } = await slider.boundingBox();

  await dragHorizontally(page, x + width * 0.5, x + width * 0.8, y + 100);

  await expect(slider).toHaveAttribute('aria-valuenow', '80');
});

test.describe('viewer', () => {
  test.beforeEach(async ({ page }) => {
    await openMandala(page);
    await pressButton(page, 'Open photo of 9 June');
    await getViewerImage(page).waitFor({ state: 'attached' });
  });

  test('pages by swipe', async ({ page }) => {
    await dragHorizontally(page, 360, 30, 400);

    await expect(getControl(page, 'heading', '2 of 2')).toBeVisible();
  });

  test('pages by button', async ({ page }) => {
    await pressButton(page, 'Next image');

    await expect(getVisibleText(page, '6 June · session day')).toBeVisible();
  });

  test('zooms by double tap', async ({ page }) => {
    await page.mouse.dblclick(195, 400, { delay: 20 });

    await expect.poll(() => getViewerImageWidth(page)).toBeGreaterThan(780);
  });

  test('zooms by pinch', async ({ page }) => {
    await spreadFingers(page, 195, 400);

    await expect.poll(() => getViewerImageWidth(page)).toBeGreaterThan(780);
  });
});

test('a grid of 2,000 pieces mounts only the cards near the viewport', async ({
  page,
}) => {
  await openPreview(page, 'seed=large');
  await openTab(page, 'Gallery');
  const cards = getControl(page, 'button', /, \d photos$/);
  const firstCard = await cards.first().elementHandle();

  await expect(async () => {
    await scrollContent(page, 3000);
    expect(
      await page.evaluate(card => card.getBoundingClientRect().top, firstCard),
    ).toBeLessThan(-8000);
  }).toPass({ intervals: [200] });

  await expect.poll(() => cards.count()).toBeLessThan(40);
});
