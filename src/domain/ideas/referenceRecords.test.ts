import {
  createAppData,
  createIdea,
  createReferenceImage,
} from '../../../test/factories';
import { getIdeaReferences } from './ideaQueries';
import { appendReferences, replaceReferences } from './referenceRecords';

const [first, second, third] = ['first', 'second', 'third'].map(
  (id, sortIndex) => createReferenceImage({ id, ideaId: 'fern', sortIndex }),
);
const data = createAppData({
  ideas: [createIdea({ id: 'fern' })],
  referenceImages: [second, first],
});

function getReferenceIds({ referenceImages }) {
  return getIdeaReferences(referenceImages, 'fern').map(({ id }) => id);
}

test('stores the references in the order of the drafts', () => {
  const result = replaceReferences(data, 'fern', [third, first]);

  expect(getReferenceIds(result)).toEqual(['third', 'first']);
});

test('returns the same data for unchanged references', () => {
  expect(replaceReferences(data, 'fern', [first, second])).toBe(data);
});

test('appends references after the existing ones', () => {
  const result = appendReferences(data, 'fern', [third]);

  expect(getReferenceIds(result)).toEqual(['first', 'second', 'third']);
});

test('rejects a 21st reference', () => {
  const drafts = Array.from({ length: 19 }, () => createReferenceImage({}));

  expect(() => appendReferences(data, 'fern', drafts)).toThrow(
    'Idea fern has 21 references; expected at most 20',
  );
});

test('rejects references for a deleted idea', () => {
  expect(() => appendReferences(data, 'koi', [third])).toThrow(
    'No record has id koi',
  );
});
