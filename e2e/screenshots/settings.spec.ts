import { captureScreen, scrollContent } from '../captureScreen';
import { openPreview, openTab, pressButton, test, typeText } from '../preview';

test('welcome', async ({ page }) => {
  await openPreview(page, '');
  await captureScreen(page, 'welcome');
  await typeText(page, 'Your name (optional)', 'Robin '.repeat(20));
  await scrollContent(page, 600);
  await captureScreen(page, 'welcome-invalid');
  await typeText(page, 'Your name (optional)', 'Robin');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'welcome-notifications');
});

test('recovery', async ({ page }) => {
  await openPreview(page, 'seed=unreadable');
  await captureScreen(page, 'recovery');
});

for (const seed of ['client', 'artist', 'artist-longest']) {
  test(`settings: ${seed}`, async ({ page }) => {
    await openPreview(page, `seed=${seed}`);
    await openTab(page, 'Settings');
    await captureScreen(page, `settings-${seed}`);
    await scrollContent(page, 2000);
    await captureScreen(page, `settings-${seed}-end`);
  });
}

test('settings editors', async ({ page }) => {
  await openPreview(page, 'seed=artist');
  await openTab(page, 'Settings');
  await pressButton(page, /^Message footer/);
  await captureScreen(page, 'settings-text');
  await pressButton(page, 'Close');
  await pressButton(page, /^Role/);
  await captureScreen(page, 'settings-role');
});
