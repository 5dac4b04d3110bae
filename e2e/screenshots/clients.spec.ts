import { captureScreen, scrollContent } from '../captureScreen';
import {
  getControl,
  openPreview,
  openTab,
  pressButton,
  pressMenuItem,
  pressSheetControl,
  test,
  typeText,
} from '../preview';

for (const seed of ['artist', 'artist-longest']) {
  test(`clients: ${seed}`, async ({ page }) => {
    await openPreview(page, `seed=${seed}`);
    await openTab(page, 'Clients');
    await captureScreen(page, `clients-${seed}`);
    await pressButton(page, /^Diego/);
    await captureScreen(page, `client-detail-${seed}`);
    await scrollContent(page, 9000);
    await captureScreen(page, `client-detail-${seed}-end`);
    await pressButton(page, 'Send');
    await captureScreen(page, `client-send-${seed}`);
    await pressSheetControl(page, 'button', 'Close');
    await pressMenuItem(page, 'Edit');
    await captureScreen(page, `client-editor-${seed}`);
    await pressButton(page, 'Close');
    await pressMenuItem(page, 'Delete');
    await captureScreen(page, `client-deletion-${seed}`);
  });

  test(`client picker: ${seed}`, async ({ page }) => {
    await openPreview(page, `seed=${seed}`);
    await pressButton(page, 'Add session');
    await pressButton(page, /^Client, /);
    await getControl(page, 'radio', /^Ben/).click();
    await captureScreen(page, `client-field-${seed}`);
    await pressButton(page, /^Client, /);
    await captureScreen(page, `client-picker-${seed}`);
  });
}

test('client with no-shows and no next session', async ({ page }) => {
  await openPreview(page, 'seed=artist');
  await openTab(page, 'Clients');
  await pressButton(page, /^Zoë/);
  await captureScreen(page, 'client-detail-no-shows');
});

test('clients: empty states', async ({ page }) => {
  await openPreview(page, 'seed=fresh');
  await getControl(page, 'radio', /^Artist/).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Allow notifications');
  await pressButton(page, 'Add session');
  await pressButton(page, /^Client, /);
  await captureScreen(page, 'client-picker-empty');
  await page.reload();
  await openTab(page, 'Clients');
  await captureScreen(page, 'clients-empty');
  await pressButton(page, 'Add client');
  await pressButton(page, 'Save');
  await captureScreen(page, 'client-editor-invalid');
  await typeText(page, 'Name', 'Noor Haddad');
  await pressButton(page, 'Save');
  await captureScreen(page, 'client-detail-empty');
});

test('clients: no results and failed save', async ({ page }) => {
  await openPreview(page, 'seed=artist&storage=failing');
  await openTab(page, 'Clients');
  await typeText(page, 'Search clients', 'Noor');
  await captureScreen(page, 'clients-no-results');
  await pressButton(page, 'Add client');
  await typeText(page, 'Name', 'Hana Sato');
  await pressButton(page, 'Save');
  await captureScreen(page, 'client-editor-failed-save');
});
