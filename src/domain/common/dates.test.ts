import { getDayIndex, getDayRange } from './dates';

test('a day has 23 hours when daylight saving starts', () => {
  expect(getDayRange('2027-03-28')).toEqual({
    startAt: '2027-03-27T23:00:00.000Z',
    endAt: '2027-03-28T22:00:00.000Z',
  });
});

test('counts days where daylight saving skips midnight', () => {
  global.setTimeZone('America/Santiago');

  expect(getDayIndex('2027-09-05', '2027-09-12')).toBe(7);
});
