import { getOpenAppointments } from '../appointments/appointmentQueries';
import { addMinutes, compareTimes } from '../common/dates';
import type { AppData } from '../entities/appData';
import type { Appointment } from '../entities/appointment';
import type { PlannedReminder } from '../entities/reminder';
import type { QuietHours } from '../entities/settings';
import type { Instant } from '../entities/time';
import { findQuietWindow } from './quietHours';

export type ReminderConfiguration = Pick<
  Appointment,
  'startAt' | 'reminderOffsetsMin' | 'remindersConfiguredAt'
>;

export interface FireTime {
  fireAt: Instant;
  /** True if quiet hours changed `fireAt`. */
  isMoved: boolean;
}

interface ReminderSchedule {
  /** Future fire times, earliest first and without duplicates. */
  fireTimes: FireTime[];
  /** Offsets that were already past at `remindersConfiguredAt`. */
  skippedOffsetsMin: number[];
}

function moveOutOfQuietHours(
  fireAt: Instant,
  startAt: Instant,
  quietHours: QuietHours,
): Instant {
  const quietWindow = findQuietWindow(fireAt, quietHours);
  if (!quietWindow) {
    return fireAt;
  }
  return quietWindow.endAt < startAt ? quietWindow.endAt : quietWindow.startAt;
}

export function calculateReminderSchedule(
  { startAt, reminderOffsetsMin, remindersConfiguredAt }: ReminderConfiguration,
  quietHours: QuietHours,
  now: Instant,
): ReminderSchedule {
  const fireTimes: FireTime[] = [];
  const skippedOffsetsMin: number[] = [];
  for (const offsetMin of reminderOffsetsMin) {
    const nominalFireAt = addMinutes(startAt, -offsetMin);
    const fireAt = moveOutOfQuietHours(nominalFireAt, startAt, quietHours);
    if (
      nominalFireAt <= remindersConfiguredAt ||
      fireAt <= remindersConfiguredAt
    ) {
      skippedOffsetsMin.push(offsetMin);
    } else if (
      fireAt > now &&
      !fireTimes.some(other => other.fireAt === fireAt)
    ) {
      fireTimes.push({ fireAt, isMoved: fireAt !== nominalFireAt });
    }
  }
  fireTimes.sort((first, second) => compareTimes(first.fireAt, second.fireAt));
  return { fireTimes, skippedOffsetsMin };
}

export function getSessionReminders(
  data: AppData,
  now: Instant,
): PlannedReminder[] {
  return getOpenAppointments(data.appointments)
    .filter(appointment => appointment.startAt > now)
    .flatMap(appointment =>
      calculateReminderSchedule(appointment, data.settings, now).fireTimes.map(
        ({ fireAt }): PlannedReminder => ({
          kind: 'session',
          targetId: appointment.id,
          fireAt,
        }),
      ),
    );
}
