import { calculateFireAt } from '../../domain/aftercare/aftercareReminders';
import { combineDateAndTime } from '../../domain/common/dates';
import type { TimeOfDay } from '../../domain/entities/time';
import { formatTime } from '../i18n/dateFormats';
import { planMessages } from '../i18n/planMessages';
import { selectAreRemindersOff } from '../store/appState';
import { useAppState } from '../store/storeContext';

/** Returns the reason why a reminder would not arrive at `reminderTime`, if there is one. */
export function usePlanReminderWarning(
  reminderTime: TimeOfDay,
): string | undefined {
  const areRemindersOff = useAppState(selectAreRemindersOff);
  const settings = useAppState(state => state.data.settings);
  const locale = useAppState(state => state.locale);
  const today = useAppState(state => state.today);
  if (areRemindersOff) {
    return planMessages.editor.notificationsOff;
  }
  const fireAt = calculateFireAt(today, reminderTime, settings);
  return fireAt === combineDateAndTime(today, reminderTime)
    ? undefined
    : planMessages.editor.formatMovedTime(formatTime(fireAt, locale));
}
