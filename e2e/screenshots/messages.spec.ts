import { captureScreen, scrollContent } from '../captureScreen';
import {
  getControl,
  openPreview,
  pressButton,
  pressSheetControl,
  selectDate,
  test,
  typeText,
} from '../preview';

for (const seed of ['artist', 'artist-longest']) {
  test(`reminding: ${seed}`, async ({ page }) => {
    await openPreview(page, `seed=${seed}`);
    await pressButton(page, / to remind$/);
    await captureScreen(page, `remind-${seed}`);
    await getControl(page, 'button', 'Message').first().click();
    await captureScreen(page, `message-${seed}`);
    await pressButton(page, 'Share');
    await page
      .getByRole('region', { name: 'Share sheet' })
      .getByRole('button')
      .click();
    await captureScreen(page, `message-${seed}-shared`);
    await pressButton(page, 'Mark reminded');
    await pressButton(page, 'Mark confirmed');
    await page.clock.fastForward(1000);
    await getControl(page, 'button', 'Mark reminded').first().click();
    await scrollContent(page, 9000);
    await captureScreen(page, `remind-${seed}-marked`);
  });
}

test('reminding: no one left', async ({ page }) => {
  await openPreview(page, 'seed=artist&notifications=denied');
  await page.clock.fastForward('48:00:00');
  await pressButton(page, '1 client to remind');
  await pressButton(page, /^Diego/);
  await pressButton(page, 'Not reminded yet');
  await captureScreen(page, 'remind-status-sheet');
  await pressSheetControl(page, 'radio', 'Reminded, not confirmed');
  await captureScreen(page, 'remind-status');
  await pressButton(page, 'Back');
  await captureScreen(page, 'remind-complete');
  await page.clock.fastForward('24:00:00');
  await captureScreen(page, 'remind-empty');
});

test('message offer and invalid text', async ({ page }) => {
  await openPreview(page, 'seed=artist');
  await pressButton(page, /^Sleeve session 2/);
  await pressButton(page, 'Reschedule');
  await selectDate(page, '2027-06-22');
  await pressButton(page, 'Save');
  await captureScreen(page, 'message-offer');
  await pressButton(page, 'Prepare message');
  await typeText(page, 'Message', '');
  await pressButton(page, 'Share');
  await captureScreen(page, 'message-invalid');
});
