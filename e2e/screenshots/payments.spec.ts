import { captureScreen } from '../captureScreen';
import {
  getControl,
  openPreview,
  openTab,
  pressButton,
  pressDialogButton,
  test,
  typeText,
} from '../preview';

function centerControl(page, role, name) {
  return getControl(page, role, name).evaluate(control =>
    control.scrollIntoView({ block: 'center' }),
  );
}

test('payment fields', async ({ page }) => {
  await openPreview(page, 'seed=artist');
  await pressButton(page, 'Add session');
  await typeText(page, 'Title', 'Guest spot');
  await centerControl(page, 'textbox', 'Deposit');
  await captureScreen(page, 'payment-fields-empty');
  await typeText(page, 'Price', '1.200');
  await typeText(page, 'Deposit', '2500 kr');
  await pressButton(page, 'Save');
  await captureScreen(page, 'payment-fields-invalid');
  await pressButton(page, 'Currency, EUR');
  await typeText(page, 'Search currencies', 'kron');
  await captureScreen(page, 'currency-search');
  await getControl(page, 'radio', /^Swedish Krona/).click();
  await typeText(page, 'Price', '12 000');
  await captureScreen(page, 'payment-fields-filled');
  await pressButton(page, 'Save');
  await captureScreen(page, 'summary-two-currencies');
  await pressButton(page, /^This week, /);
  await captureScreen(page, 'week-two-currencies');
});

for (const seed of ['client', 'artist']) {
  test(`deposit status: ${seed}`, async ({ page }) => {
    await openPreview(page, `seed=${seed}`);
    await pressButton(page, /^(Fern forearm|Second fern), /);
    await centerControl(page, 'button', /left to pay/);
    await captureScreen(page, `payment-row-${seed}`);
    await pressButton(page, 'Cancel session');
    await pressDialogButton(page, 'Cancel session');
    await captureScreen(page, `deposit-outcome-${seed}`);
    await pressDialogButton(page, 'Mark forfeited');
    await pressButton(page, /deposit forfeited/);
    await captureScreen(page, `deposit-status-${seed}`);
  });
}

test('default currency', async ({ page }) => {
  await openPreview(page, 'seed=client&storage=failing');
  await openTab(page, 'Settings');
  await pressButton(page, /^Currency, /);
  await captureScreen(page, 'currency');
  await typeText(page, 'Search currencies', 'doubloon');
  await captureScreen(page, 'currency-no-results');
  await pressButton(page, 'Clear search');
  await getControl(page, 'radio', /^US Dollar/).click();
  await captureScreen(page, 'currency-failed-save');
});
