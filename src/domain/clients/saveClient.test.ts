import { NOW, createAppData, createClient } from '../../../test/factories';
import { saveClient } from './saveClient';

const data = createAppData({
  clients: [
    createClient({
      id: 'mara',
      name: 'Mara',
      noShowCount: 2,
      createdAt: '2026-05-01T08:00:00.000Z',
    }),
  ],
});

test('creates a client without no-shows', () => {
  const { clients } = saveClient(data, 'ben', { name: 'Ben' }, NOW);

  expect(clients[1]).toEqual({
    id: 'ben',
    name: 'Ben',
    noShowCount: 0,
    createdAt: NOW,
  });
});

test('keeps noShowCount and createdAt in an edit', () => {
  const { clients } = saveClient(data, 'mara', { name: 'Mara Lind' }, NOW);

  expect(clients).toEqual([
    {
      id: 'mara',
      name: 'Mara Lind',
      noShowCount: 2,
      createdAt: '2026-05-01T08:00:00.000Z',
    },
  ]);
});

test('allows equal names', () => {
  const { clients } = saveClient(data, 'other', { name: 'Mara' }, NOW);

  expect(clients.map(({ name }) => name)).toEqual(['Mara', 'Mara']);
});
