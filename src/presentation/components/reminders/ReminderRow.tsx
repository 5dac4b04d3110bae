import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import type { Appointment } from '../../../domain/entities/appointment';
import { useReminderSummary } from '../../hooks/useReminderSummary';
import { reminderMessages } from '../../i18n/reminderMessages';
import { selectAreRemindersOff } from '../../store/appState';
import { useAppState } from '../../store/storeContext';
import { CardRow } from '../common/CardRow';

interface ReminderRowProps {
  appointment: Appointment;
}

export const ReminderRow = ({ appointment }: ReminderRowProps): ReactNode => {
  const areRemindersOff = useAppState(selectAreRemindersOff);
  const { reminderCount, description } = useReminderSummary(appointment);

  if (areRemindersOff) {
    return (
      <CardRow
        icon={BellOff}
        title={reminderMessages.off.title}
        subtitle={reminderMessages.notificationsOff}
      />
    );
  }
  return (
    <CardRow
      icon={Bell}
      title={reminderMessages.formatReminderCount(reminderCount)}
      subtitle={description}
    />
  );
};
