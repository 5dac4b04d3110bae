import { expect } from '@playwright/test';
import { dropFile, pickFile, shareSessionFile } from '../appointmentFiles';
import {
  getControl,
  getFireTimes,
  openPreview,
  pressButton,
  selectDate,
  test,
} from '../preview';

async function openArtistSession(page) {
  await openPreview(page, 'seed=artist');
  await pressButton(page, /^Koi outline/);
}

test('a client imports an artist’s session, then its reschedule', async ({
  page,
}) => {
  await openArtistSession(page);
  const bookingText = await shareSessionFile(page);
  await pressButton(page, 'Reschedule');
  await selectDate(page, '2027-06-19');
  await pressButton(page, 'Save');
  const rescheduleText = await shareSessionFile(page);

  await openPreview(page, 'seed=empty');
  await pickFile(page, bookingText);
  await pressButton(page, 'Add to my sessions');
  await pressButton(page, 'Back');
  await pickFile(page, rescheduleText);
  await pressButton(page, 'Overwrite');
  await pressButton(page, 'Back');

  await expect(getControl(page, 'button', /^Koi outline/)).toHaveAccessibleName(
    'Koi outline, 12:00, Studio North, Rescheduled',
  );
  await expect
    .poll(() => getFireTimes(page))
    .toEqual(['2027-06-18T10:00:00.000Z', '2027-06-19T09:00:00.000Z']);
});

test('a file opened before onboarding is listed after it', async ({ page }) => {
  await openArtistSession(page);
  const bookingText = await shareSessionFile(page);

  await openPreview(page, 'seed=fresh');
  await dropFile(page, bookingText);
  await pressButton(page, 'Add to my sessions');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Allow notifications');

  await expect(
    getControl(page, 'button', 'Koi outline, 12:00, Studio North, Planned'),
  ).toBeVisible();
});
