import { captureScreen, scrollContent } from '../captureScreen';
import {
  getControl,
  openPreview,
  pickDate,
  pressButton,
  pressDialogButton,
  pressMenuItem,
  selectDate,
  test,
  typeText,
} from '../preview';

for (const [name, query] of [
  ['empty', 'seed=empty'],
  ['denied', 'seed=empty&notifications=denied'],
  ['inexact-alarms', 'seed=client&alarms=denied'],
  ['large', 'seed=large'],
]) {
  test(`appointments list: ${name}`, async ({ page }) => {
    await openPreview(page, query);
    await captureScreen(page, `appointments-${name}`);
  });
}

for (const seed of ['client', 'artist', 'client-longest', 'artist-longest']) {
  test(`appointments: ${seed}`, async ({ page }) => {
    await openPreview(page, `seed=${seed}`);
    await captureScreen(page, `appointments-${seed}`);
    await pressButton(page, /^(Fern forearm|Second fern)/);
    await captureScreen(page, `session-${seed}`);
    await scrollContent(page, 9000);
    await captureScreen(page, `session-${seed}-end`);
    await pressMenuItem(page, 'Edit');
    await captureScreen(page, `session-editor-${seed}`);
    await scrollContent(page, 600);
    await captureScreen(page, `session-editor-${seed}-scrolled`);
  });
}

test('appointments: calendar and search', async ({ page }) => {
  await openPreview(page, 'seed=artist');
  await scrollContent(page, 600);
  await captureScreen(page, 'appointments-past');
  await getControl(page, 'radio', 'Calendar').click();
  await scrollContent(page, -600);
  await captureScreen(page, 'appointments-calendar');
  await getControl(page, 'radio', /^Friday 18 June/).click();
  await scrollContent(page, 600);
  await captureScreen(page, 'appointments-calendar-empty-day');
  await pressButton(page, 'Search');
  await typeText(page, 'Search sessions', 'sleeve');
  await captureScreen(page, 'appointments-search');
  await typeText(page, 'Search sessions', 'dragon');
  await captureScreen(page, 'appointments-no-results');
});

test('session editor states', async ({ page }) => {
  await openPreview(page, 'seed=client&storage=failing');
  await pressButton(page, 'Add session');
  await captureScreen(page, 'session-editor-new');
  await pickDate(page, 'Date', '2027-06-12');
  await getControl(page, 'radio', 'Other').click();
  await typeText(page, 'Duration in minutes', '5');
  await pressButton(page, 'Save');
  await captureScreen(page, 'session-editor-invalid');
  await typeText(page, 'Duration in minutes', '150');
  await typeText(page, 'Title', 'Swallow');
  await pressButton(page, 'Save');
  await captureScreen(page, 'session-editor-failed-save');
  await pressButton(page, 'Close');
  await captureScreen(page, 'session-editor-discard');
  await pressDialogButton(page, 'Keep editing');
  await pressButton(page, /^Time, /);
  await captureScreen(page, 'session-editor-time');
});

test('session statuses', async ({ page }) => {
  await openPreview(page, 'seed=artist');
  await pressButton(page, /^Koi outline/);
  await pressButton(page, 'Reschedule');
  await captureScreen(page, 'session-editor-date');
  await selectDate(page, '2027-06-19');
  await pressButton(page, 'Save');
  await captureScreen(page, 'session-rescheduled');
  await pressButton(page, 'Cancel session');
  await captureScreen(page, 'session-cancel-confirmation');
  await pressDialogButton(page, 'Cancel session');
  await captureScreen(page, 'session-cancelled');
  await pressButton(page, 'Back');
  await pressButton(page, /^Wave outline/);
  await captureScreen(page, 'session-awaiting-outcome');
  await pressButton(page, 'Mark done');
  await captureScreen(page, 'session-done');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'session-menu');
});
