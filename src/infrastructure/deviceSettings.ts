import { Platform, Settings } from 'react-native';
import {
  getCountry,
  getCurrencies,
  getNumberFormatSettings,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import type { DeviceSettings } from '../domain/services/device';
import { consoleLogger } from './consoleLogger';

/** From the Unicode CLDR week data. Every other region starts the week on Monday. */
const SUNDAY_FIRST_REGIONS =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW'.split(
    ' ',
  );
const SATURDAY_FIRST_REGIONS =
  'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'.split(' ');

const DEFAULT_CURRENCY_CODE = 'USD';

/** react-native-localize does not report the first weekday. */
function getFirstWeekday(): number {
  // iOS stores the user's own choice in the user defaults, with 1 for Sunday.
  const chosenWeekday: number | undefined =
    Platform.OS === 'ios'
      ? Settings.get('AppleFirstWeekday')?.gregorian
      : undefined;
  if (chosenWeekday !== undefined) {
    return chosenWeekday - 1;
  }
  const region = getCountry();
  if (SUNDAY_FIRST_REGIONS.includes(region)) {
    return 0;
  }
  return SATURDAY_FIRST_REGIONS.includes(region) ? 6 : 1;
}

export const deviceSettings: DeviceSettings = {
  getLocale: () => ({
    uses24HourClock: uses24HourClock(),
    firstWeekday: getFirstWeekday(),
    currencyCode: getCurrencies()[0] ?? DEFAULT_CURRENCY_CODE,
    ...getNumberFormatSettings(),
  }),

  // Hermes caches the time zone of `Date` until the process restarts; `Intl` does not.
  isTimeZoneStale() {
    try {
      const now = new Date();
      const hourFormat = new Intl.DateTimeFormat('en-GB', {
        hour: 'numeric',
        hour12: false,
        timeZone: getTimeZone(),
      });
      return parseInt(hourFormat.format(now), 10) % 24 !== now.getHours();
    } catch (error) {
      // Hermes rejects some valid time zone names.
      consoleLogger.logError(error);
      return false;
    }
  },
};
