import { formatSizeComparison } from './sizeMessages';

test.each([
  [1, '1 cm (0.4 in), about as small as a fingernail'],
  [8, '8 cm (3.1 in), about as long as a bank card'],
  [20, '20 cm (7.9 in), about as long as a hand'],
  [100, '100 cm (39.4 in), about as long as a leg'],
])(
  'compares %i cm with the nearest everyday object',
  (sizeCm, expectedText) => {
    expect(formatSizeComparison(sizeCm)).toBe(expectedText);
  },
);
