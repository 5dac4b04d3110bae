import { compareTimes } from '../../../domain/common/dates';
import type { AppData } from '../../../domain/entities/appData';
import type { ReminderKind } from '../../../domain/entities/reminder';
import type { Instant } from '../../../domain/entities/time';
import {
  MAX_PENDING_REMINDER_COUNT,
  getNotificationId,
} from '../../../domain/reminders/reminderRecords';
import type { DeviceLocale } from '../../../domain/services/device';
import type { ReminderRequest } from '../../../domain/services/reminderScheduler';
import { reminderMessages } from '../../i18n/reminderMessages';
import { aftercareReminderSource } from './aftercareReminderSource';
import type { ReminderSource } from './reminderSource';
import { sessionReminderSource } from './sessionReminderSource';

const REMINDER_SOURCES: Record<ReminderKind, ReminderSource> = {
  session: sessionReminderSource,
  aftercare: aftercareReminderSource,
};

/** Returns the soonest reminders of both kinds. If more exist, the last one also asks the user to open the app. */
export function getExpectedReminders(
  data: AppData,
  now: Instant,
  locale: DeviceLocale,
): ReminderRequest[] {
  const reminders = Object.values(REMINDER_SOURCES)
    .flatMap(source => source.getReminders(data, now))
    .sort((first, second) => compareTimes(first.fireAt, second.fireAt));
  const isTruncated = reminders.length > MAX_PENDING_REMINDER_COUNT;

  return reminders
    .slice(0, MAX_PENDING_REMINDER_COUNT)
    .map((reminder, index) => {
      const { title, body } = REMINDER_SOURCES[reminder.kind].getText(
        reminder,
        data,
        locale,
      );
      const needsRefill =
        isTruncated && index === MAX_PENDING_REMINDER_COUNT - 1;
      return {
        ...reminder,
        id: getNotificationId(reminder),
        title,
        body: needsRefill ? `${body} ${reminderMessages.refillRequest}` : body,
      };
    });
}
