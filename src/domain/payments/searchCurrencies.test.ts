import { searchCurrencies } from './searchCurrencies';

test.each([
  ['chf', ['CHF']],
  ['swiss', ['CHF']],
  ['€', ['EUR']],
  ['icelandic krona', ['ISK']],
])('the query %j finds %j', (query, expectedCodes) => {
  expect(searchCurrencies(query, [])).toEqual(expectedCodes);
});

test('lists each preferred code once, before the others', () => {
  expect(searchCurrencies('', ['SEK', 'EUR', 'SEK']).slice(0, 3)).toEqual([
    'SEK',
    'EUR',
    'AED',
  ]);
});
