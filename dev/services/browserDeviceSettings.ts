import type { DeviceSettings } from '../../src/domain/services/device';

const CURRENCY_CODES: Record<string, string> = {
  US: 'USD',
  GB: 'GBP',
  JP: 'JPY',
};

interface LocaleWithWeekInfo extends Intl.Locale {
  getWeekInfo?(): { firstDay: number };
}

export const browserDeviceSettings: DeviceSettings = {
  getLocale() {
    const locale: LocaleWithWeekInfo = new Intl.Locale(
      new Intl.DateTimeFormat().resolvedOptions().locale,
    );
    const numberParts = new Intl.NumberFormat(locale).formatToParts(10000.5);
    return {
      uses24HourClock: !new Intl.DateTimeFormat(locale, {
        hour: 'numeric',
      }).resolvedOptions().hour12,
      firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) % 7,
      currencyCode: CURRENCY_CODES[locale.region ?? ''] ?? 'EUR',
      decimalSeparator:
        numberParts.find(part => part.type === 'decimal')?.value ?? '.',
      groupingSeparator:
        numberParts.find(part => part.type === 'group')?.value ?? ',',
    };
  },
  isTimeZoneStale: () => false,
};
