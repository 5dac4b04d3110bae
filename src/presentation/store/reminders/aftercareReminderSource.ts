import { TEMPLATES } from '../../../data/content/templates';
import { getAftercareReminders } from '../../../domain/aftercare/aftercareReminders';
import { isClientPlan } from '../../../domain/aftercare/planQueries';
import { getById } from '../../../domain/common/records';
import { aftercareMessages } from '../../i18n/aftercareMessages';
import { formatDate } from '../../i18n/dateFormats';
import type { ReminderSource } from './reminderSource';

export const aftercareReminderSource: ReminderSource = {
  getReminders: (data, now) => getAftercareReminders(data, TEMPLATES, now),

  // The text omits the piece's title, which can contain a client's name.
  getText({ targetId, fireAt }, { plans, pieces }) {
    const { checkIn, daily } = aftercareMessages.notifications;
    const { title, formatBody } = isClientPlan(getById(plans, targetId), pieces)
      ? checkIn
      : daily;
    return { title, body: formatBody(formatDate(fireAt, 'short')) };
  },
};
