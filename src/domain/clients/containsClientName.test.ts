import { createClient } from '../../../test/factories';
import { containsClientName } from './containsClientName';

test.each([
  ['Zoe’s sleeve', 'Zoë Keller', true],
  ['Annas Rücken', 'Anna', true],
  ['Koi (Keller)', 'Zoë Keller', true],
  ['田中さんの鯉', '田中 花', true],
  ['Mandala', 'Al Mand', false],
  ['A fern', 'Client A', false],
])('"%s" names %s: %s', (title, name, expected) => {
  expect(containsClientName(title, createClient({ name }))).toBe(expected);
});
