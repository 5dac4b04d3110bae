import type { Instant } from '../entities/time';

export interface Clock {
  getNow(): Instant;
}

export interface DeviceLocale {
  uses24HourClock: boolean;
  /** 0 is Sunday, 1 is Monday. */
  firstWeekday: number;
  currencyCode: string;
  decimalSeparator: string;
  groupingSeparator: string;
}

export interface DeviceSettings {
  getLocale(): DeviceLocale;
  /** Returns true if `Date` still uses a time zone that the device has left. */
  isTimeZoneStale(): boolean;
}

export interface BackButton {
  /** Sends the system's back action to `listener` until the returned function is called. */
  interceptPresses(listener: () => void): () => void;
}

export interface Logger {
  logError(error: unknown): void;
}
