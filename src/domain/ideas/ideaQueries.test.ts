import { createIdea } from '../../../test/factories';
import { getMissingDetails, searchIdeas } from './ideaQueries';

describe('searchIdeas', () => {
  const ideas = [
    createIdea({
      title: 'Koi',
      sortIndex: 1,
      placement: 'Left calf',
      style: 'Japanese',
    }),
    createIdea({
      title: 'Möwe',
      sortIndex: 0,
      placement: 'Left wrist',
      description: 'A gull',
    }),
  ];

  test.each([
    ['MOWE', ['Möwe']],
    ['japanese', ['Koi']],
    ['gull', ['Möwe']],
    ['calf left', ['Koi']],
    ['left', ['Möwe', 'Koi']],
  ])('"%s" matches %j', (query, expectedTitles) => {
    expect(searchIdeas(ideas, query).map(idea => idea.title)).toEqual(
      expectedTitles,
    );
  });
});

describe('getMissingDetails', () => {
  test('returns every detail for an idea with only a title', () => {
    expect(getMissingDetails(createIdea(), 0)).toEqual([
      'placement',
      'size',
      'style',
      'reference',
    ]);
  });

  test('returns nothing for a complete idea', () => {
    const idea = createIdea({
      placement: 'Spine',
      sizeCm: 30,
      style: 'Dotwork',
    });

    expect(getMissingDetails(idea, 1)).toEqual([]);
  });

  test('returns nothing for a done idea', () => {
    expect(getMissingDetails(createIdea({ status: 'done' }), 0)).toEqual([]);
  });
});
