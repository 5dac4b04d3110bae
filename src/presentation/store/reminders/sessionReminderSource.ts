import { getById } from '../../../domain/common/records';
import { getOpenAppointments } from '../../../domain/appointments/appointmentQueries';
import { getLockScreenTitle } from '../../../domain/reminders/lockScreenTitle';
import { getSessionReminders } from '../../../domain/reminders/sessionReminders';
import { formatDateTime } from '../../i18n/dateFormats';
import { reminderMessages } from '../../i18n/reminderMessages';
import type { ReminderSource } from './reminderSource';

export const sessionReminderSource: ReminderSource = {
  getReminders: getSessionReminders,
  getText({ targetId }, data, locale) {
    const appointment = getById(
      getOpenAppointments(data.appointments),
      targetId,
    );
    return {
      title:
        getLockScreenTitle(appointment, data) ?? reminderMessages.neutralTitle,
      body: reminderMessages.formatSessionBody(
        formatDateTime(appointment.startAt, 'short', locale),
      ),
    };
  },
};
