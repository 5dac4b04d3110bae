import { addMinutes } from '../../domain/common/dates';
import {
  calculateReminderSchedule,
  type FireTime,
  type ReminderConfiguration,
} from '../../domain/reminders/sessionReminders';
import { formatDate, formatTime } from '../i18n/dateFormats';
import { reminderMessages } from '../i18n/reminderMessages';
import { formatList } from '../i18n/textFormats';
import { useAppState } from '../store/storeContext';

/** Further ahead of the session than this, a weekday alone is ambiguous. */
const MAX_WEEKDAY_OFFSET_MIN = 3 * 24 * 60;

interface ReminderSummary {
  reminderCount: number;
  /** The actual fire times and the skipped offsets; empty if there are neither. */
  description: string;
}

export function useReminderSummary(
  configuration: ReminderConfiguration,
): ReminderSummary {
  const settings = useAppState(state => state.data.settings);
  const locale = useAppState(state => state.locale);
  const now = useAppState(state => state.now);
  const { fireTimes, skippedOffsetsMin } = calculateReminderSchedule(
    configuration,
    settings,
    now,
  );

  const formatFireTime = ({ fireAt, isMoved }: FireTime): string => {
    const needsDate =
      addMinutes(fireAt, MAX_WEEKDAY_OFFSET_MIN) < configuration.startAt;
    const text = `${formatDate(
      fireAt,
      needsDate ? 'short' : 'weekday',
    )} ${formatTime(fireAt, locale)}`;
    return isMoved ? reminderMessages.formatMoved(text) : text;
  };

  const skippedOffsets = formatList(
    skippedOffsetsMin.map(reminderMessages.formatOffset),
  );
  const lines = [
    formatList(fireTimes.map(formatFireTime)),
    skippedOffsets && reminderMessages.formatSkipped(skippedOffsets),
  ];
  return {
    reminderCount: fireTimes.length,
    description: lines.filter(Boolean).join('\n'),
  };
}
