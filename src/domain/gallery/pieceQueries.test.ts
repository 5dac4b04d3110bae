import {
  createAppointment,
  createClient,
  createPhoto,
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

function getSortedIds({ appointments = [], photos = [] }) {
  return getIds(sortByLatestSession(pieces, { appointments, photos }));
}

test('sorts a piece without any date first, then by latest session', () => {
  expect(getSortedIds({})).toEqual(['koi', 'fern', 'moon']);
});

test('sorts a piece without a session by its latest photo', () => {
  const photos = [createPhoto({ pieceId: 'koi', takenAt: '2026-09-01' })];

  expect(getSortedIds({ photos })).toEqual(['fern', 'koi', 'moon']);
});

test('a done follow-up session moves its piece forward', () => {
  const appointments = [createAppointment({ pieceId: 'moon', status: 'done' })];

  expect(getSortedIds({ appointments })).toEqual(['koi', 'moon', 'fern']);
});

test.each([
  ['title', 'MOON', 'moon'],
  ['placement', 'forearm', 'fern'],
  ['client name', 'zoe', 'koi'],
])('finds a piece by %s', (_fieldName, query, expectedId) => {
  const clients = [createClient({ id: 'zoe', name: 'Zoë' })];

  expect(getIds(searchPieces(pieces, clients, query))).toEqual([expectedId]);
});
