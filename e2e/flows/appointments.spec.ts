import { expect } from '@playwright/test';
import {
  getControl,
  getFireTimes,
  getVisibleText,
  openPreview,
  pickDate,
  pickTime,
  pressButton,
  selectDate,
  test,
  typeText,
} from '../preview';

async function bookSession(page) {
  await pressButton(page, 'Add session');
  await typeText(page, 'Title', 'Fern forearm');
  await pickDate(page, 'Date', '2027-06-12');
  await pickTime(page, 'Time', '13:00');
  await pressButton(page, 'Save');
}

test('onboarding leads to the empty list', async ({ page }) => {
  await openPreview(page, '');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Allow notifications');

  await expect(getVisibleText(page, 'No sessions yet')).toBeVisible();
});

test('a booked session and its reminders survive a reload', async ({
  page,
}) => {
  await openPreview(page, 'seed=empty');
  await bookSession(page);
  await getVisibleText(page, 'Saved').waitFor();

  await page.reload();

  await expect(
    getControl(page, 'button', 'Fern forearm, 13:00, Planned'),
  ).toBeVisible();
  await expect
    .poll(() => getFireTimes(page))
    .toEqual(['2027-06-11T11:00:00.000Z', '2027-06-12T10:00:00.000Z']);
});

test('rescheduling moves the reminders', async ({ page }) => {
  await openPreview(page, 'seed=empty');
  await bookSession(page);

  await pressButton(page, 'Fern forearm, 13:00, Planned');
  await pressButton(page, 'Reschedule');
  await selectDate(page, '2027-06-15');
  await pressButton(page, 'Save');

  await expect
    .poll(() => getFireTimes(page))
    .toEqual(['2027-06-14T11:00:00.000Z', '2027-06-15T10:00:00.000Z']);
});

test('a due reminder opens its session', async ({ page }) => {
  await openPreview(page, 'seed=empty');
  await bookSession(page);
  await expect.poll(() => getFireTimes(page)).toHaveLength(2);

  await page.clock.setSystemTime('2027-06-11T11:00:01Z');
  await page
    .getByRole('region', { name: 'Fern forearm' })
    .getByRole('button', { name: 'Open' })
    .click();

  await expect(getControl(page, 'heading', 'Fern forearm')).toBeVisible();
});

test('a failed write keeps the edits', async ({ page }) => {
  await openPreview(page, 'seed=empty&storage=failing');

  await bookSession(page);

  await expect(page.getByRole('alert')).toContainText('Couldn’t save');
  await expect(getControl(page, 'textbox', 'Title')).toHaveValue(
    'Fern forearm',
  );
});

test('a rejected submit scrolls to the first error', async ({ page }) => {
  await openPreview(page, 'seed=empty');
  await pressButton(page, 'Add session');
  await typeText(page, 'Private notes', 'Ask about colour');

  await pressButton(page, 'Save');

  await expect(page.getByText('Give the session a title.')).toBeInViewport();
});
