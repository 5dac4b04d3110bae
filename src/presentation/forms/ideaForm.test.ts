import { parseSize } from './ideaForm';

test.each([
  ['1', 1],
  ['100', 100],
  [' 14 ', 14],
  ['14cm', 14],
  ['14 CM', 14],
  ['14.0', 14],
  ['14,0 cm', 14],
])('parses the size "%s" as %i', (text, expectedSizeCm) => {
  expect(parseSize(text)).toBe(expectedSizeCm);
});

test.each(['0', '101', '-5', '14.5', '1,000', '1e1', '5 in', '10x15', 'big'])(
  'rejects the size "%s"',
  text => {
    expect(parseSize(text)).toBeUndefined();
  },
);
