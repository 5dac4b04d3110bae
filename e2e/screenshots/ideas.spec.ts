import { captureScreen, scrollContent } from '../captureScreen';
import { startDrag } from '../dragControl';
import { addReferences, openIdeasTab } from '../ideaInteractions';
import { createImageFile } from '../imageFiles';
import {
  getControl,
  openPreview,
  pressButton,
  pressMenuItem,
  pressSheetControl,
  test,
  typeText,
} from '../preview';

for (const seed of ['client', 'artist-longest']) {
  test(`ideas: ${seed}`, async ({ page }) => {
    await openIdeasTab(page, `seed=${seed}`);
    await captureScreen(page, `ideas-${seed}`);
    await pressButton(page, /^Fern/);
    await scrollContent(page, 9000);
    await captureScreen(page, `idea-sessions-${seed}`);
    await pressButton(page, 'Back');
    await pressButton(page, /^Crescent/);
    await captureScreen(page, `idea-incomplete-${seed}`);
    await pressButton(page, 'Back');
    await pressButton(page, /^Mountain diamond/);
    await captureScreen(page, `idea-${seed}`);
    await pressMenuItem(page, 'Edit');
    await captureScreen(page, `idea-editor-${seed}`);
    await scrollContent(page, 9000);
    await captureScreen(page, `idea-editor-${seed}-end`);
  });
}

test('ideas: search and drag', async ({ page }) => {
  await openIdeasTab(page, 'seed=client');
  await pressButton(page, 'Search');
  await typeText(page, 'Search ideas', 'left');
  await captureScreen(page, 'ideas-search');
  await typeText(page, 'Search ideas', 'dragon');
  await captureScreen(page, 'ideas-no-results');
  await pressButton(page, 'Close search');
  await startDrag(page, page.getByLabel('Reorder Fern'), { offsetY: 100 });
  await captureScreen(page, 'ideas-dragging');
});

test('first idea', async ({ page }) => {
  await openIdeasTab(page, 'seed=empty&photos=denied');
  await captureScreen(page, 'ideas-empty');
  await pressButton(page, 'Add idea');
  await captureScreen(page, 'idea-editor-new');
  await pressButton(page, 'Add references');
  await pressButton(page, 'Choose from library');
  await captureScreen(page, 'idea-editor-denied');
  await pressSheetControl(page, 'button', 'Close');
  await typeText(page, 'Size in cm', '140');
  await pressButton(page, 'Save');
  await captureScreen(page, 'idea-editor-invalid');
  await typeText(page, 'Size in cm', '');
  await typeText(page, 'Title', 'Swallow');
  await pressButton(page, 'Save');
  await captureScreen(page, 'idea-title-only');
  await pressButton(page, 'Back');
  await captureScreen(page, 'ideas-without-cover');
});

test('idea editor sheets and failed save', async ({ page }) => {
  await openIdeasTab(page, 'seed=client&storage=failing');
  await pressButton(page, /^Mountain diamond/);
  await pressMenuItem(page, 'Edit');
  await pressButton(page, 'Reference 2');
  await captureScreen(page, 'idea-editor-reference');
  await pressSheetControl(page, 'button', 'Use as cover');
  await pressButton(page, /^Placement, /);
  await captureScreen(page, 'idea-editor-placement');
  await pressSheetControl(page, 'radio', 'Forearm');
  await pressButton(page, /^Style, /);
  await captureScreen(page, 'idea-editor-style');
  await pressSheetControl(page, 'radio', /^Fine line/);
  await pressButton(page, 'Save');
  await captureScreen(page, 'idea-editor-failed-save');
});

test('idea with 20 references, and its menu', async ({ page }) => {
  await openIdeasTab(page, 'seed=client');
  await pressButton(page, /^Mountain diamond/);
  const image = await createImageFile(page);
  await addReferences(page, Array(18).fill(image));
  await getControl(page, 'radio', 'Reference 12').click();
  await captureScreen(page, 'idea-reference-limit');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'idea-menu');
  await pressSheetControl(page, 'button', 'Edit');
  await captureScreen(page, 'idea-editor-reference-limit');
  await pressButton(page, 'Close');
  await pressMenuItem(page, 'Delete');
  await captureScreen(page, 'idea-delete-confirmation');
});

test('linking an idea to a session', async ({ page }) => {
  await openPreview(page, 'seed=client');
  await pressButton(page, 'Add session');
  await pressButton(page, /^Linked idea, /);
  await captureScreen(page, 'idea-picker');
  await getControl(page, 'radio', /^Mountain diamond/).click();
  await getControl(page, 'button', 'Unlink idea').scrollIntoViewIfNeeded();
  await captureScreen(page, 'idea-linked');
});
