import { screen } from '@testing-library/react-native';
import { createArtistData } from '../../../../test/artistData';
import {
  pressButton,
  pressControl,
  pressMenuItem,
  typeText,
} from '../../../../test/interactions';
import { readStoredData } from '../../../../test/launchStore';
import { renderApp } from '../../../../test/renderApp';

async function openPicker() {
  const services = await renderApp({ data: createArtistData() });
  await pressButton(/^Fern forearm, /);
  await pressMenuItem('Edit');
  await typeText('Title', 'Fern shading');
  await pressButton('Client, Mara Lind');
  return services;
}

test('stores the client that was picked by search', async () => {
  const services = await openPicker();

  await typeText('Search clients', 'zoe');
  await pressControl('radio', /^Zoë Keller/);
  await pressButton('Save');

  const { appointments } = await readStoredData(services);
  expect(appointments[0].clientId).toBe('zoe');
});

test('shows the no-show count of the picked client', async () => {
  await openPicker();

  await pressControl('radio', /^Zoë Keller/);

  expect(screen.getByText('1 session · 1 no-show')).toBeVisible();
});

test('creates a client from the query without losing the draft', async () => {
  await openPicker();

  await typeText('Search clients', 'Noor Haddad');
  await pressButton('Add client');
  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: 'Client, Noor Haddad' }),
  ).toBeVisible();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Fern shading');
});

test('clears the client', async () => {
  const services = await openPicker();

  await pressButton('No client');
  await pressButton('Save');

  const { appointments } = await readStoredData(services);
  expect(appointments[0].clientId).toBeUndefined();
});

test('keeps the client when the picker is closed', async () => {
  await openPicker();

  await pressButton('Close');

  expect(
    screen.getByRole('button', { name: 'Client, Mara Lind' }),
  ).toBeVisible();
});
