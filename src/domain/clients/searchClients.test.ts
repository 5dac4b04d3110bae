import { createClient } from '../../../test/factories';
import { hasClientWithName, searchClients } from './searchClients';

const clients = [
  createClient({ id: 'zoe', name: 'Zoë Keller' }),
  createClient({ name: 'Émile Roux', contactNote: '@inkfan' }),
  createClient({ name: 'ben O’Neill' }),
];

function searchNames(query) {
  return searchClients(clients, query).map(({ name }) => name);
}

test('sorts by name, ignoring case and accents', () => {
  expect(searchNames('')).toEqual(['ben O’Neill', 'Émile Roux', 'Zoë Keller']);
});

test.each(['zoe', 'ZOË', 'kéller', ' keller  zo '])(
  'matches the name with the query "%s"',
  query => {
    expect(searchNames(query)).toEqual(['Zoë Keller']);
  },
);

test('matches the contact note', () => {
  expect(searchNames('inkfan')).toEqual(['Émile Roux']);
});

test('detects an equal name, ignoring case and accents', () => {
  expect(hasClientWithName(clients, 'zoe keller ', 'new')).toBe(true);
});

test('does not compare the name with the excluded client', () => {
  expect(hasClientWithName(clients, 'Zoë Keller', 'zoe')).toBe(false);
});
