import CheckCheck from 'lucide-react-native/icons/check-check';
import MessageCircleDashed from 'lucide-react-native/icons/message-circle-dashed';
import MessageCircleMore from 'lucide-react-native/icons/message-circle-more';
import { useState, type ReactNode } from 'react';
import type { Appointment } from '../../../domain/entities/appointment';
import {
  CONTACT_STATUSES,
  getContactStatus,
} from '../../../domain/messages/contactStatus';
import { useSetContactStatus } from '../../hooks/useSetContactStatus';
import { formatDayAndTime } from '../../i18n/clientFormats';
import { contactMessages } from '../../i18n/contactMessages';
import { useAppState } from '../../store/storeContext';
import { CardRow } from '../common/CardRow';
import { MenuSheet } from '../common/MenuSheet';

const STATUS_ICONS = {
  pending: MessageCircleDashed,
  reminded: MessageCircleMore,
  confirmed: CheckCheck,
};

interface ContactStatusRowProps {
  appointment: Appointment;
}

export const ContactStatusRow = ({
  appointment,
}: ContactStatusRowProps): ReactNode => {
  const today = useAppState(state => state.today);
  const locale = useAppState(state => state.locale);
  const setContactStatus = useSetContactStatus();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currentStatus = getContactStatus(appointment);
  const markedAt = appointment.clientConfirmedAt ?? appointment.reminderSentAt;

  return (
    <>
      <CardRow
        icon={STATUS_ICONS[currentStatus]}
        title={contactMessages.statuses[currentStatus]}
        subtitle={
          markedAt &&
          contactMessages.formatMarkedAt(
            formatDayAndTime(markedAt, today, locale),
          )
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MenuSheet
          title={contactMessages.statusTitle}
          onClose={() => setIsSheetOpen(false)}
          items={CONTACT_STATUSES.map(status => ({
            icon: STATUS_ICONS[status],
            title: contactMessages.statuses[status],
            isSelected: status === currentStatus,
            onPress: () => setContactStatus(appointment.id, status),
          }))}
        />
      )}
    </>
  );
};
