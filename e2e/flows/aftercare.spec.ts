import { expect } from '@playwright/test';
import {
  getControl,
  getShareRequests,
  getVisibleText,
  openPreview,
  openTab,
  pressButton,
  test,
  typeText,
} from '../preview';

async function markSessionDone(page) {
  await openPreview(page, 'seed=artist');
  await pressButton(page, /^Wave outline/);
  await pressButton(page, 'Mark done');
}

test('a client’s plan and checked step survive a reload', async ({ page }) => {
  await openPreview(page, 'seed=empty');
  await openTab(page, 'Aftercare');
  await pressButton(page, 'Start aftercare');
  await typeText(page, 'Name of the tattoo', 'Swallow');
  await pressButton(page, 'Start plan');
  await getControl(page, 'checkbox', 'Read the warning signs').click();
  await getVisibleText(page, 'Today · 1 of 3 done').waitFor();

  await page.reload();
  await openTab(page, 'Aftercare');

  await expect(
    getControl(page, 'checkbox', 'Read the warning signs'),
  ).toBeChecked();
});

test('marking a session done offers an artist aftercare at once', async ({
  page,
}) => {
  await markSessionDone(page);

  await expect(getControl(page, 'button', 'Start aftercare')).toBeInViewport();
});

test('an artist starts aftercare and sends the instructions', async ({
  page,
}) => {
  await markSessionDone(page);

  await pressButton(page, 'Start aftercare');
  await pressButton(page, 'Start plan');
  await pressButton(page, 'Send instructions');
  await pressButton(page, 'Share');

  await expect
    .poll(() => getShareRequests(page))
    .toMatchObject([
      {
        message: expect.stringMatching(
          /^Hi Hana Sato,\n\nLeave the film on for three days/,
        ),
      },
    ]);
});

test('the plan’s day strip opens scrolled to today', async ({ page }) => {
  await openPreview(page, 'seed=artist');
  await openTab(page, 'Aftercare');

  await pressButton(page, /^Diego Núñez, Two peaks/);

  await expect(getControl(page, 'radio', 'Day 11, Today')).toBeInViewport();
});
