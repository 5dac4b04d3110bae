import { LOCALE, parseLocalTime } from '../../../test/factories';
import { formatDayAndTime, formatInitials } from './clientFormats';

test.each([
  ['2027-03-01 23:30', 'today, 23:30'],
  ['2027-03-02 00:30', 'tomorrow, 00:30'],
  ['2027-03-03 12:00', 'Wed 3 Mar, 12:00'],
  ['2028-01-05 12:00', 'Wed 5 Jan 2028, 12:00'],
])('on 1 March 2027, formats %s as "%s"', (localTime, expectedText) => {
  expect(
    formatDayAndTime(parseLocalTime(localTime), '2027-03-01', LOCALE),
  ).toBe(expectedText);
});

test.each([
  ['Mara', 'M'],
  ['émile van der Berg', 'ÉB'],
  ['@inkfan', 'I'],
  ['Ben (walk-in)', 'BW'],
  ['🌙 Luna', '🌙L'],
])('abbreviates "%s" to %s', (name, expectedInitials) => {
  expect(formatInitials(name)).toBe(expectedInitials);
});
