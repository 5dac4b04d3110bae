import type { Instant, TimeOfDay } from './time';

export const ROLES = ['client', 'artist'] as const;
export type Role = (typeof ROLES)[number];

export interface QuietHours {
  quietStart: TimeOfDay;
  quietEnd: TimeOfDay;
}

export interface Settings extends QuietHours {
  role: Role;
  displayName?: string;
  defaultOffsetsMin: number[];
  onboarded: boolean;
  messageFooterText?: string;
  aftercareInstructions?: string;
  /** ISO 4217 code for new amounts; the device's currency when undefined. */
  currencyCode?: string;
  lastExportedAt?: Instant;
  /** Time of the oldest record change that no export contains. */
  firstUnexportedChangeAt?: Instant;
  exportSuggestionDismissedAt?: Instant;
}

export const DEFAULT_SETTINGS: Settings = {
  role: 'client',
  defaultOffsetsMin: [1440, 60],
  quietStart: '22:00',
  quietEnd: '08:00',
  onboarded: false,
};
