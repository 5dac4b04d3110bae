import { captureScreen } from '../captureScreen';
import { openPreview, pressButton, test } from '../preview';

for (const seed of ['artist', 'artist-longest', 'large']) {
  test(`summary lists: ${seed}`, async ({ page }) => {
    await openPreview(page, `seed=${seed}`);
    for (const [name, label] of [
      ['today', /^Today, /],
      ['week', /^This week, /],
      ['deposits', /^Deposits due, /],
    ]) {
      await pressButton(page, label);
      await captureScreen(page, `${name}-${seed}`);
      await pressButton(page, 'Back');
    }
  });
}

test('deposits: paid and empty', async ({ page }) => {
  await openPreview(page, 'seed=artist');
  await pressButton(page, /^Deposits due, /);
  await pressButton(page, /^Mark paid, €100/);
  await captureScreen(page, 'deposits-paid');
  await pressButton(page, /^Mark paid, €50/);
  await pressButton(page, 'Back');
  await pressButton(page, 'Deposits due, None');
  await captureScreen(page, 'deposits-empty');
});

test('an empty week', async ({ page }) => {
  await openPreview(page, 'seed=artist');
  await page.clock.setSystemTime('2027-06-16T07:00:00Z');
  await page.reload();
  await pressButton(page, 'This week, 0 h');
  await captureScreen(page, 'week-empty');
});
