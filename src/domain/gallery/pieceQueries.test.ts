import {
  createAppointment,
  createClient,
  createPiece,
} from '../../../test/factories';
import { searchPieces, sortByLatestSession } from './pieceQueries';

const pieces = [
  createPiece({
    id: 'fern',
    title: 'Fern',
    sessionDate: '2027-02-01',
    placement: 'Left forearm',
  }),
  createPiece({ id: 'koi', title: 'Koi', clientId: 'zoe' }),
  createPiece({ id: 'moon', title: 'Moon', sessionDate: '2026-05-01' }),
];

function getIds(records) {
  return records.map(record => record.id);
}

test('sorts the latest session first and an undated piece last', () => {
  expect(getIds(sortByLatestSession(pieces, []))).toEqual([
    'fern',
    'moon',
    'koi',
  ]);
});

test('a done follow-up session moves its piece forward', () => {
  const touchUp = createAppointment({ pieceId: 'moon', status: 'done' });

  expect(getIds(sortByLatestSession(pieces, [touchUp]))).toEqual([
    'moon',
    'fern',
    'koi',
  ]);
});

test.each([
  ['title', 'MOON', 'moon'],
  ['placement', 'forearm', 'fern'],
  ['client name', 'zoe', 'koi'],
])('finds a piece by %s', (_fieldName, query, expectedId) => {
  const clients = [createClient({ id: 'zoe', name: 'Zoë' })];

  expect(getIds(searchPieces(pieces, clients, query))).toEqual([expectedId]);
});
