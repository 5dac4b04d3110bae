import { expect } from '@playwright/test';
import {
  getControl,
  getVisibleText,
  openPreview,
  pressButton,
  pressDialogButton,
  test,
  typeText,
} from '../preview';

test('booking with a deposit adds it to the deposits due', async ({ page }) => {
  await openPreview(page, 'seed=artist');

  await pressButton(page, 'Add session');
  await typeText(page, 'Title', 'Back piece');
  await typeText(page, 'Price', '1.200,50');
  await typeText(page, 'Deposit', '€ 80');
  await pressButton(page, 'Save');

  await expect(
    getControl(page, 'button', 'Back piece, 12:00, Planned, Deposit due'),
  ).toBeVisible();
  await expect(getControl(page, 'button', 'Deposits due, €230')).toBeVisible();
});

test('a paid deposit reduces the balance', async ({ page }) => {
  await openPreview(page, 'seed=artist');

  await pressButton(page, 'Deposits due, €150');
  await pressButton(page, 'Mark paid, €100, Diego Núñez');
  await pressButton(page, /^Diego Núñez, /);

  await expect(getVisibleText(page, '€420 left to pay')).toBeVisible();
});

test('a cancellation records what happens to the paid deposit', async ({
  page,
}) => {
  await openPreview(page, 'seed=artist');
  await pressButton(page, /^Second fern, /);

  await pressButton(page, 'Cancel session');
  await pressDialogButton(page, 'Cancel session');
  await pressDialogButton(page, 'Mark refunded');

  await expect(getVisibleText(page, '€100 deposit refunded')).toBeVisible();
});

test('a double tap on a confirmation does not answer the next dialog', async ({
  page,
}) => {
  await openPreview(page, 'seed=artist');
  await pressButton(page, /^Second fern, /);
  await pressButton(page, 'Cancel session');

  await getControl(page, 'button', 'Cancel session').dblclick({ delay: 20 });

  await expect(getControl(page, 'button', 'Mark refunded')).toBeVisible();
});
