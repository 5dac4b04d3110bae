import { expect } from '@playwright/test';
import { scrollContent } from '../captureScreen';
import { dragControl } from '../dragControl';
import { openIdeasTab } from '../ideaInteractions';
import { getControl, test } from '../preview';

const SCROLL_DURATION_MS = 500;

test('a drag in a scrolled list moves the idea by one position', async ({
  page,
}) => {
  await openIdeasTab(page, 'seed=large');
  for (let step = 0; step < 6; step += 1) {
    await scrollContent(page, 560);
    await page.waitForTimeout(SCROLL_DURATION_MS);
  }

  await dragControl(page, getControl(page, 'button', / flash 27, /), {
    offsetY: -165,
  });

  await expect(getControl(page, 'button', / flash 2[5-7], /)).toHaveText([
    /flash 25/,
    /flash 27/,
    /flash 26/,
  ]);
});
