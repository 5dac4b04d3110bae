import { screen } from '@testing-library/react-native';
import {
  createClient,
  createPiece,
  createPlan,
} from '../../../../test/factories';
import { openTab, pressButton, typeText } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';

async function openHub(planCount, startDate) {
  const clients = Array.from({ length: planCount }, (_, index) =>
    createClient({ name: `Zoë ${index}` }),
  );
  const pieces = clients.map(({ id }) => createPiece({ clientId: id }));
  const plans = pieces.map(({ id }) => createPlan({ pieceId: id, startDate }));
  await renderApp({
    data: { settings: { role: 'artist' }, clients, pieces, plans },
  });
  await openTab('Aftercare');
}

test('shows the healing clients that the Aftercare tab omits', async () => {
  await openHub(8, '2027-03-01');

  await pressButton('Show all 8');

  expect(screen.getAllByRole('button', { name: /^Zoë/ })).toHaveLength(8);
});

test('finds one of 2,000 past plans by its client', async () => {
  await openHub(2000, '2027-01-01');
  await pressButton('Finished and archived, 2,000 plans');

  await pressButton('Search');
  await typeText('Search plans', 'zoe 1234');

  expect(screen.getByRole('button', { name: /^Zoë/ })).toHaveAccessibleName(
    'Zoë 1234, Mandala shoulder 1 January, Finished',
  );
});
