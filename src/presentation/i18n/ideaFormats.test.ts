import { createIdea } from '../../../test/factories';
import { formatIdeaSummary } from './ideaFormats';

test('the summary has every field that an artist needs', () => {
  const idea = createIdea({
    placement: 'Right upper arm',
    sizeCm: 14,
    style: 'Geometric',
    description: 'Two peaks, black only.',
  });

  expect(formatIdeaSummary(idea).split('\n')).toEqual([
    'Tattoo idea: Mountain diamond',
    '',
    'Placement: Right upper arm',
    'Size: about 14 cm (5.5 in)',
    'Style: Geometric',
    '',
    'Two peaks, black only.',
  ]);
});

test('the summary omits fields without a value', () => {
  expect(formatIdeaSummary(createIdea())).toBe('Tattoo idea: Mountain diamond');
});
