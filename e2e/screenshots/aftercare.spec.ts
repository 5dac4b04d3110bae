import { captureScreen, scrollContent } from '../captureScreen';
import {
  getControl,
  openPreview,
  openTab,
  pickDate,
  pickTime,
  pressButton,
  pressDialogButton,
  pressMenuItem,
  pressSheetControl,
  test,
  typeText,
} from '../preview';

async function openHub(page, query) {
  await openPreview(page, query);
  await openTab(page, 'Aftercare');
}

async function reopenHubAt(page, instant) {
  await page.clock.setSystemTime(instant);
  await page.reload();
  await openTab(page, 'Aftercare');
}

for (const seed of ['client', 'artist', 'client-longest', 'artist-longest']) {
  test(`aftercare: ${seed}`, async ({ page }) => {
    await openHub(page, `seed=${seed}`);
    await captureScreen(page, `aftercare-${seed}`);
    await pressButton(page, /, Day [34]\b/);
    await captureScreen(page, `plan-${seed}`);
    await scrollContent(page, 9000);
    await captureScreen(page, `plan-${seed}-end`);
    await pressMenuItem(page, 'Edit');
    await captureScreen(page, `plan-editor-${seed}`);
  });
}

test('aftercare: starting a plan', async ({ page }) => {
  await openHub(page, 'seed=empty&notifications=denied');
  await captureScreen(page, 'aftercare-empty');
  await pressButton(page, 'Start aftercare');
  await pressButton(page, 'Start plan');
  await captureScreen(page, 'plan-start-invalid');
  await typeText(page, 'Name of the tattoo', 'Swallow');
  await pickDate(page, 'Start date', '2027-06-13');
  await pressButton(page, 'Start plan');
  await captureScreen(page, 'aftercare-upcoming-denied');
});

test('aftercare: start form states', async ({ page }) => {
  await openHub(page, 'seed=client&storage=failing');
  await pressButton(page, 'New plan');
  await pressButton(page, /^Tattoo, /);
  await captureScreen(page, 'plan-start-pieces');
  await pressSheetControl(page, 'radio', /^Mandala shoulder/);
  await captureScreen(page, 'plan-start-existing');
  await pickTime(page, 'Daily reminder', '23:00');
  await pressButton(page, /^Film dressing, /);
  await captureScreen(page, 'plan-start-dressing');
  await pressSheetControl(page, 'radio', 'Leave on for 3 days');
  await pressButton(page, 'Start plan');
  await captureScreen(page, 'plan-start-failed-save');
});

test('aftercare: from today to finished', async ({ page }) => {
  await openHub(page, 'seed=client');
  await reopenHubAt(page, '2027-06-29T07:00:00Z');
  await captureScreen(page, 'aftercare-overdue');
  await pressButton(page, 'Check all');
  await getControl(page, 'checkbox', 'Wash, and moisturise if dry').click();
  await captureScreen(page, 'aftercare-all-done');
  await reopenHubAt(page, '2027-07-06T07:00:00Z');
  await captureScreen(page, 'aftercare-last-day-passed');
  await pressButton(page, /overdue steps$/);
  await captureScreen(page, 'plan-overdue');
  await pressButton(page, 'Back');
  await pressButton(page, 'Check all');
  await captureScreen(page, 'aftercare-finished');
});

test('aftercare: notes, ending and past plans', async ({ page }) => {
  await openHub(page, 'seed=client');
  await pressButton(page, /^Mandala shoulder, Day/);
  await pressButton(page, 'Add a note');
  await typeText(page, 'Note', 'Itchy at night, and flaking at the edges.');
  await captureScreen(page, 'plan-note-editor');
  await pressButton(page, 'Save');
  await getControl(page, 'button', /^Itchy at night/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'plan-note');
  await pressButton(page, 'End plan');
  await captureScreen(page, 'plan-end-confirmation');
  await pressDialogButton(page, 'End plan');
  await captureScreen(page, 'plan-archived');
  await pressButton(page, 'Back');
  await pressButton(page, /^Finished and archived/);
  await captureScreen(page, 'plans-past');
});

test('aftercare: a client’s plan', async ({ page }) => {
  await openPreview(page, 'seed=artist');
  await openTab(page, 'Clients');
  await pressButton(page, /^Chloé Marchand/);
  await getControl(
    page,
    'button',
    'Assign aftercare plan',
  ).scrollIntoViewIfNeeded();
  await captureScreen(page, 'plans-of-client');
  await pressButton(page, 'Assign aftercare plan');
  await typeText(page, 'Name of the tattoo', 'Swallow');
  await captureScreen(page, 'plan-start-artist');
  await pressButton(page, 'Start plan');
  await pressButton(page, 'Send instructions');
  await captureScreen(page, 'plan-message');
});

test('aftercare: starting from a session', async ({ page }) => {
  await openPreview(page, 'seed=artist');
  await pressButton(page, /^Sleeve session 2/);
  await pressButton(page, 'Mark done');
  await pressDialogButton(page, 'Mark done');
  await pressButton(page, 'Start aftercare');
  await captureScreen(page, 'plan-start-session');
});

test('aftercare: large', async ({ page }) => {
  await openHub(page, 'seed=large');
  await captureScreen(page, 'aftercare-large');
  await pressButton(page, /^Finished and archived/);
  await captureScreen(page, 'plans-past-large');
  await pressButton(page, 'Search');
  await typeText(page, 'Search plans', 'dragon');
  await captureScreen(page, 'plans-no-results');
});

test('aftercare: library', async ({ page }) => {
  await openHub(page, 'seed=empty');
  await scrollContent(page, 700);
  await captureScreen(page, 'library');
  await pressButton(page, 'Search the library');
  await typeText(page, 'Search articles', 'dragon');
  await captureScreen(page, 'library-no-results');
  await typeText(page, 'Search articles', 'fever');
  await captureScreen(page, 'library-search');
  await pressButton(page, /^The first day/);
  await captureScreen(page, 'article');
  await pressButton(page, 'Back');
  await pressButton(page, /^Signs of infection/);
  await captureScreen(page, 'article-urgent');
  await scrollContent(page, 9000);
  await captureScreen(page, 'article-end');
  await pressButton(page, 'About sources');
  await captureScreen(page, 'sources');
});

test('aftercare: preparation', async ({ page }) => {
  await openPreview(page, 'seed=client');
  await pressButton(page, 'Get ready: 2 of 5 done');
  await captureScreen(page, 'preparation');
});
