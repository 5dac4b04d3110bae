import { expect } from '@playwright/test';
import {
  getControl,
  getShareRequests,
  getVisibleText,
  openPreview,
  openTab,
  pickDate,
  pressButton,
  selectDate,
  test,
  typeText,
} from '../preview';

async function getSharedMessage(page) {
  await page.getByRole('region', { name: 'Share sheet' }).waitFor();
  const [request] = await getShareRequests(page);
  return request.message;
}

function findClippedTabLabels(tabs) {
  return tabs
    .filter(tab => {
      const range = document.createRange();
      range.selectNodeContents(tab.lastElementChild);
      const [firstLine, ...otherLines] = range.getClientRects();
      const { left, right } = tab.getBoundingClientRect();
      return (
        otherLines.length > 0 ||
        firstLine.left < Math.max(left, 0) ||
        firstLine.right > Math.min(right, window.innerWidth)
      );
    })
    .map(tab => tab.textContent);
}

test('a client created while booking is listed with that session', async ({
  page,
}) => {
  await openPreview(page, 'seed=artist');
  await pressButton(page, 'Add session');
  await typeText(page, 'Title', 'Moth outline');

  await pressButton(page, 'Client, Choose a client');
  await typeText(page, 'Search clients', 'Noor Haddad');
  await pressButton(page, 'Add client');
  await pressButton(page, 'Save');
  await pickDate(page, 'Date', '2027-06-18');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await openTab(page, 'Clients');

  await expect(
    getControl(page, 'button', 'Noor Haddad, Next: Fri 18 Jun, 12:00'),
  ).toBeVisible();
});

test('three taps lead to the share sheet for tomorrow’s client', async ({
  page,
}) => {
  await openPreview(page, 'seed=artist');

  await pressButton(page, /^Second fern/);
  await pressButton(page, 'Prepare reminder message');
  await pressButton(page, 'Share');

  expect(await getSharedMessage(page)).toContain(
    'Friday 11 June 2027, 12:00–15:00\nStudio front room',
  );
});

test('a reminded client leaves the clients to remind', async ({ page }) => {
  await openPreview(page, 'seed=artist');

  await pressButton(page, '4 clients to remind');
  await getControl(page, 'button', 'Message').first().click();
  await pressButton(page, 'Share');
  await page
    .getByRole('region', { name: 'Share sheet' })
    .getByRole('button')
    .click();
  await pressButton(page, 'Mark reminded');
  await pressButton(page, 'Back');

  await expect(getVisibleText(page, '3 clients to remind')).toBeVisible();
});

test('rescheduling offers a message with the new date', async ({ page }) => {
  await openPreview(page, 'seed=artist');

  await pressButton(page, /^Second fern/);
  await pressButton(page, 'Reschedule');
  await selectDate(page, '2027-06-19');
  await pressButton(page, 'Save');
  await pressButton(page, 'Prepare message');
  await pressButton(page, 'Share');

  expect(await getSharedMessage(page)).toMatch(
    /has moved.*Saturday 19 June 2027, 12:00–15:00/s,
  );
});

test('the next session keeps the client, duration and location', async ({
  page,
}) => {
  await openPreview(page, 'seed=artist');
  await openTab(page, 'Clients');
  await pressButton(page, /^Amara Okafor/);
  await pressButton(page, /^Sleeve session 1/);

  await pressButton(page, 'Book next session');
  await pickDate(page, 'Date', '2027-06-24');
  await pressButton(page, 'Save');

  await expect(
    getVisibleText(page, 'Thursday 24 June, 12:00–18:00 · 6 h'),
  ).toBeVisible();
  await expect(getVisibleText(page, 'Amara Okafor')).toBeVisible();
  await expect(getVisibleText(page, 'Studio front room')).toBeVisible();
});

test('typing finds one of 2,000 clients', async ({ page }) => {
  await openPreview(page, 'seed=large');
  await openTab(page, 'Clients');

  await getControl(page, 'searchbox', 'Search clients').pressSequentially(
    'client1999@',
  );

  await expect(
    getControl(page, 'button', /Next: |No session planned/),
  ).toHaveCount(1);
});

test('six tabs fit at 320 points with no clipped label', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openPreview(page, 'seed=artist');
  await page.evaluate(() => document.fonts.ready);

  const tabs = page.getByRole('tab');

  await expect(tabs).toHaveCount(6);
  expect(await tabs.evaluateAll(findClippedTabLabels)).toEqual([]);
});
