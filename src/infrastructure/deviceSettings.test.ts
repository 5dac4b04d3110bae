import { Settings } from 'react-native';
import { getCountry, getTimeZone } from 'react-native-localize';
import { deviceSettings } from './deviceSettings';

jest.mock('react-native/Libraries/Settings/Settings', () => ({
  default: { get: jest.fn() },
}));
jest.mock('react-native-localize', () => ({
  getCountry: jest.fn(),
  getTimeZone: jest.fn(),
  getCurrencies: () => ['EUR'],
  getNumberFormatSettings: () => ({
    decimalSeparator: ',',
    groupingSeparator: '.',
  }),
  uses24HourClock: () => true,
}));

test.each([
  ['DE', 1],
  ['US', 0],
  ['EG', 6],
])('in region %s, firstWeekday is %i', (region, expectedWeekday) => {
  getCountry.mockReturnValue(region);

  expect(deviceSettings.getLocale().firstWeekday).toBe(expectedWeekday);
});

test('prefers the first weekday that the user chose on iOS', () => {
  getCountry.mockReturnValue('US');
  Settings.get.mockReturnValueOnce({ gregorian: 2 });

  expect(deviceSettings.getLocale().firstWeekday).toBe(1);
});

test.each([
  ['Europe/Paris', false],
  ['America/New_York', true],
])(
  'after a change from Berlin to %s, isTimeZoneStale is %s',
  (timeZone, expected) => {
    getTimeZone.mockReturnValue(timeZone);

    expect(deviceSettings.isTimeZoneStale()).toBe(expected);
  },
);

test('isTimeZoneStale is false for a zone that Intl rejects', () => {
  console.warn.mockImplementation();
  getTimeZone.mockReturnValue('Unknown/Zone');

  expect(deviceSettings.isTimeZoneStale()).toBe(false);
});
