import { createSearchText, searchRecords } from './search';

const NAMES = ['Zoë Keller', 'Søren Weiß', 'Talia O’Neill', 'Koi (part 2)'];

test.each([
  ['ZOE', 'Zoë Keller'],
  ['Zoe\u0308', 'Zoë Keller'],
  ['  keller   zoe ', 'Zoë Keller'],
  ['soren weiss', 'Søren Weiß'],
  ["o'neill", 'Talia O’Neill'],
  ['(part', 'Koi (part 2)'],
])('query "%s" matches only %s', (query, expectedName) => {
  expect(searchRecords(NAMES, query, name => createSearchText(name))).toEqual([
    expectedName,
  ]);
});
