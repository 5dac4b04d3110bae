import type { ReactNode } from 'react';
import { ExportSuggestionBanner } from '../backup/ExportSuggestionBanner';
import { ReminderBanner } from '../reminders/ReminderBanner';

export const AppointmentBanners = (): ReactNode => (
  <>
    <ReminderBanner />
    <ExportSuggestionBanner />
  </>
);
