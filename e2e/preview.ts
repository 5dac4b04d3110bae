import { test as baseTest, expect } from '@playwright/test';
import moment from 'moment';

/** Thursday 10 June 2027, 09:00 in Berlin. */
const START_TIME = '2027-06-10T07:00:00Z';

/** Starts the browser's clock at `START_TIME`, and fails on an uncaught error in the page. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.stack));
    await page.clock.install({ time: START_TIME });
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

export async function openPreview(page, query) {
  await page.goto(`/?${query}`);
  await page
    .locator('#root')
    .getByRole('button')
    .first()
    .waitFor({ timeout: 60_000 });
}

export function getControl(page, role, name) {
  return page.locator('#root').getByRole(role, { name, exact: true });
}

export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function pressButton(page, name) {
  return getControl(page, 'button', name).click();
}

export function pressDialogButton(page, name) {
  return page
    .getByRole('alertdialog')
    .getByRole('button', { name, exact: true })
    .click();
}

/** Presses a control that closes the open sheet, and waits for that. */
export async function pressSheetControl(page, role, name) {
  const sheet = page.getByRole('dialog');
  const control = sheet.getByRole(role, { name, exact: true });
  await control.click();
  await control.waitFor({ state: 'detached' });
}

export async function pressMenuItem(page, name) {
  await pressButton(page, 'More actions');
  await pressSheetControl(page, 'button', name);
}

export function openTab(page, name) {
  return getControl(page, 'tab', name).click();
}

export function typeText(page, label, text) {
  return getControl(page, 'textbox', label)
    .or(getControl(page, 'searchbox', label))
    .fill(text);
}

/** Selects `date`, as `YYYY-MM-DD`, in the month that the open date sheet shows. */
export function selectDate(page, date) {
  return pressSheetControl(
    page,
    'radio',
    new RegExp(moment(date).format('dddd D MMMM YYYY')),
  );
}

export async function pickDate(page, label, date) {
  await pressButton(page, new RegExp(`^${label}, `));
  await selectDate(page, date);
}

export async function pickTime(page, label, time) {
  await pressButton(page, new RegExp(`^${label}, `));
  await page.getByLabel('Time picker').click({ trial: true });
  await page.getByLabel('Time picker').fill(time);
  await pressSheetControl(page, 'button', 'Done');
}

export function getFireTimes(page) {
  return page.evaluate(() =>
    window.devTools.getScheduledReminders().map(({ fireAt }) => fireAt),
  );
}

export function getShareRequests(page) {
  return page.evaluate(() => window.devTools.getShareRequests());
}

/** Presses the button `buttonName`, and answers the file chooser that it opens. */
export async function pickFiles(page, buttonName, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(files);
}
