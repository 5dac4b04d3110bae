import { screen } from '@testing-library/react-native';
import { createArtistData } from '../../../../test/artistData';
import { createClient } from '../../../../test/factories';
import { openTab, pressButton, typeText } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';

async function openClients(collections) {
  await renderApp({ data: { ...createArtistData(), ...collections } });
  await openTab('Clients');
}

test('shows the empty state without clients', async () => {
  await openClients({ clients: [], appointments: [] });

  expect(screen.getByText('No clients yet')).toBeVisible();
});

test('shows the next session of a client', async () => {
  await openClients();

  expect(
    screen.getByRole('button', { name: 'Mara Lind, Next: tomorrow, 14:00' }),
  ).toBeVisible();
});

test('shows the no-show count of a client', async () => {
  await openClients();

  expect(
    screen.getByRole('button', {
      name: 'Zoë Keller, No session planned, 1 no-show',
    }),
  ).toBeVisible();
});

test('filters the list by the query', async () => {
  await openClients();

  await typeText('Search clients', 'ZOE');

  expect(screen.getByText('Zoë Keller')).toBeVisible();
  expect(screen.queryByText('Mara Lind')).toBeNull();
});

test('offers to clear a query without results', async () => {
  await openClients();
  await typeText('Search clients', 'Noor');

  await pressButton('Clear search');

  expect(screen.getByText('Mara Lind')).toBeVisible();
});

test('renders only the first rows of 2,000 clients', async () => {
  const clients = Array.from({ length: 2000 }, () => createClient());

  await openClients({ clients, appointments: [] });

  expect(screen.getAllByText('Test Client')).toHaveLength(10);
});
