import { expect } from '@playwright/test';
import { scrollContent } from '../captureScreen';
import { dragControl } from '../dragControl';
import { addReferences, openIdeasTab } from '../ideaInteractions';
import { createImageFile } from '../imageFiles';
import {
  getControl,
  getShareRequests,
  getVisibleText,
  openTab,
  pressButton,
  test,
  typeText,
} from '../preview';

const MAX_MOUNTED_ROW_COUNT = 30;

/** Each image is identified by its width. */
function createImages(page, widths) {
  return Promise.all(widths.map(width => createImageFile(page, width)));
}

function getSharedImageWidths(page) {
  return page
    .getByRole('region', { name: 'Share sheet' })
    .getByRole('link')
    .evaluateAll(links =>
      Promise.all(
        links.map(async link => {
          const image = Object.assign(new Image(), { src: link.href });
          await image.decode();
          return image.naturalWidth;
        }),
      ),
    );
}

test('check 6: a dragged reference stays first after a reload and in the share', async ({
  page,
}) => {
  await openIdeasTab(page, 'seed=empty');
  await pressButton(page, 'Add idea');
  await typeText(page, 'Title', 'Swallow');
  await addReferences(page, await createImages(page, [100, 200, 300]));
  const thirdReference = getControl(page, 'button', 'Reference 3');
  const thirdImageUri = await thirdReference.locator('img').getAttribute('src');

  await dragControl(page, thirdReference, { offsetX: -190 });
  await expect(
    getControl(page, 'button', 'Reference 1').locator('img'),
  ).toHaveAttribute('src', thirdImageUri);
  await pressButton(page, 'Save');
  await getVisibleText(page, 'Saved').waitFor();
  await page.reload();
  await openTab(page, 'Ideas');
  await pressButton(page, /^Swallow/);
  await pressButton(page, 'Share');

  await expect.poll(() => getSharedImageWidths(page)).toEqual([300, 100, 200]);
  expect(await getShareRequests(page)).toMatchObject([
    { message: 'Tattoo idea: Swallow' },
  ]);
});

test('an idea dragged by its handle keeps its position after a reload', async ({
  page,
}) => {
  const expectedTitles = ['Crescent', 'Fern', 'Mountain diamond', 'Mandala'];
  const titles = getVisibleText(
    page,
    new RegExp(`^(${expectedTitles.join('|')})$`),
  );
  await openIdeasTab(page, 'seed=client');

  await dragControl(page, page.getByLabel('Reorder Crescent'), {
    offsetY: -290,
  });
  await expect(titles).toHaveText(expectedTitles);
  await page.reload();
  await openTab(page, 'Ideas');

  await expect(titles).toHaveText(expectedTitles);
});

test('the detail screen keeps its page while the viewer is open', async ({
  page,
}) => {
  await openIdeasTab(page, 'seed=client');
  await pressButton(page, /^Mountain diamond/);
  await getControl(page, 'radio', 'Reference 3').click();

  await pressButton(page, 'Enlarge reference 3');
  await expect(getControl(page, 'heading', '3 of 3')).toBeVisible();
  await pressButton(page, 'Close');

  await expect(
    getControl(page, 'button', 'Enlarge reference 3'),
  ).toBeInViewport();
});

test('a list of 300 ideas mounts only the rows near the viewport', async ({
  page,
}) => {
  const rows = getControl(page, 'button', / flash \d+, /);
  await openIdeasTab(page, 'seed=large');

  await expect(async () => {
    await scrollContent(page, 700);
    expect(await getControl(page, 'button', / flash 60, /).count()).toBe(1);
  }).toPass({ intervals: [100] });

  expect(await rows.count()).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});
