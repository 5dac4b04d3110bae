import {
  NOW,
  createAppData,
  createAppointment,
  createIdea,
  createReferenceImage,
} from '../../../test/factories';
import { getSortedIdeas } from './ideaQueries';
import { deleteIdea, moveIdea, saveIdea } from './ideaRecords';

const DRAFT = { title: 'Swallow', references: [] };

const data = createAppData({
  ideas: [
    createIdea({ id: 'moon', sortIndex: 2 }),
    createIdea({ id: 'fern', sortIndex: 0, status: 'booked' }),
    createIdea({ id: 'koi', sortIndex: 1 }),
  ],
  referenceImages: [
    createReferenceImage({ id: 'fern-1', ideaId: 'fern' }),
    createReferenceImage({ id: 'koi-1', ideaId: 'koi' }),
  ],
  appointments: [createAppointment({ id: 'session', ideaId: 'fern' })],
});

function getSortedIds({ ideas }) {
  return getSortedIdeas(ideas).map(idea => idea.id);
}

describe('saveIdea', () => {
  test('puts a new idea first', () => {
    const result = saveIdea(data, 'swallow', DRAFT, NOW);

    expect(getSortedIds(result)).toEqual(['swallow', 'fern', 'koi', 'moon']);
  });

  test('keeps the sortIndex and createdAt of an edited idea', () => {
    const result = saveIdea(data, 'moon', DRAFT, '2027-05-01T09:00:00.000Z');

    expect(result.ideas[0]).toMatchObject({
      title: 'Swallow',
      sortIndex: 2,
      createdAt: NOW,
    });
  });

  test('keeps the stored status if the draft has none', () => {
    expect(saveIdea(data, 'fern', DRAFT, NOW).ideas[1].status).toBe('booked');
  });

  test('stores the status of the draft', () => {
    const result = saveIdea(data, 'fern', { ...DRAFT, status: 'done' }, NOW);

    expect(result.ideas[1].status).toBe('done');
  });
});

describe('moveIdea', () => {
  test.each([
    ['moon', 0, ['moon', 'fern', 'koi']],
    ['fern', 2, ['koi', 'moon', 'fern']],
  ])('moves %s to index %i', (id, toIndex, expectedIds) => {
    expect(getSortedIds(moveIdea(data, id, toIndex))).toEqual(expectedIds);
  });

  test('keeps the object identity of an idea whose index is unchanged', () => {
    expect(moveIdea(data, 'fern', 1).ideas[2]).toBe(data.ideas[0]);
  });
});

describe('deleteIdea', () => {
  test('deletes only the references of that idea', () => {
    expect(deleteIdea(data, 'fern').referenceImages).toMatchObject([
      { id: 'koi-1' },
    ]);
  });

  test('keeps a linked appointment and clears its ideaId', () => {
    expect(deleteIdea(data, 'fern').appointments).toMatchObject([
      { id: 'session', status: 'planned', ideaId: undefined },
    ]);
  });
});
