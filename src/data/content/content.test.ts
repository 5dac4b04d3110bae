import { findById } from '../../domain/common/records';
import {
  ARTICLES,
  PREPARATION_ARTICLE_ID,
  SOURCES,
  WARNING_SIGNS_ARTICLE_ID,
} from './library';
import { TEMPLATES } from './templates';

describe.each(ARTICLES)('article $id', article => {
  test('takes its source name and year from a grade A or B source', () => {
    expect(findById(SOURCES, article.sourceIds[0])).toMatchObject({
      grade: expect.stringMatching(/^[AB]$/),
      organisation: article.sourceName,
      year: article.sourceYear,
    });
  });

  test('has a review date', () => {
    expect(article.reviewedAt).toMatch(/^\d{4}-\d{2}-\d{2}$/);
  });
});

test('the cited sources are exactly the listed ones', () => {
  const citedIds = ARTICLES.flatMap(article => article.sourceIds);

  expect(new Set(citedIds)).toEqual(new Set(SOURCES.map(({ id }) => id)));
});

test('only grade C sources are undated', () => {
  expect(SOURCES.filter(({ year }) => year === undefined)).toEqual(
    SOURCES.filter(({ grade }) => grade === 'C'),
  );
});

test('every grade B source has a qualification', () => {
  expect(
    SOURCES.filter(source => source.grade === 'B' && !source.qualification),
  ).toEqual([]);
});

test('every linked article exists', () => {
  const articleIds = TEMPLATES.flatMap(({ steps, dressingStep }) =>
    [...steps, dressingStep].map(step => step.articleId),
  ).concat(PREPARATION_ARTICLE_ID, WARNING_SIGNS_ARTICLE_ID);

  expect(articleIds.filter(id => !findById(ARTICLES, id))).toEqual([]);
});

test('standard-1 keeps the keys and days that stored logs refer to', () => {
  const { steps } = findById(TEMPLATES, 'standard-1');

  expect(steps.map(step => [step.key, step.dayFrom, step.dayTo])).toEqual([
    ['first-dressing', 0, 0],
    ['first-wash', 0, 0],
    ['warning-signs', 0, 0],
    ['morning-care', 1, 14],
    ['infection-check', 1, 7],
    ['scabs', 3, 14],
    ['morning-moisturiser', 15, 21],
    ['daily-care', 22, 28],
    ['evening-care', 1, 21],
  ]);
});
