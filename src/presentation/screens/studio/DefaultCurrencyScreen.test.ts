import { screen } from '@testing-library/react-native';
import {
  getNotice,
  openTab,
  pressButton,
  pressControl,
  typeText,
} from '../../../../test/interactions';
import { failNextWrite } from '../../../../test/launchStore';
import { renderApp } from '../../../../test/renderApp';

async function openPicker() {
  const services = await renderApp();
  await openTab('Settings');
  await pressButton('Currency, Euro · EUR');
  return services;
}

test('defaults to the currency of the device', async () => {
  await openPicker();

  expect(
    screen.getByRole('radio', {
      name: 'Euro, EUR · € · This phone’s currency',
    }),
  ).toBeChecked();
});

test('shows the selected currency in Settings', async () => {
  await openPicker();

  await pressControl('radio', /^British Pound/);

  expect(
    screen.getByRole('button', { name: 'Currency, British Pound · GBP' }),
  ).toBeVisible();
});

test('keeps the previous currency after a failed write', async () => {
  failNextWrite(await openPicker());

  await pressControl('radio', /^British Pound/);

  expect(getNotice(/nothing was changed/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Euro/ })).toBeChecked();
});

test('says when no currency matches', async () => {
  await openPicker();

  await typeText('Search currencies', 'doubloon');

  expect(screen.getByText('Nothing matches “doubloon”.')).toBeVisible();
});
