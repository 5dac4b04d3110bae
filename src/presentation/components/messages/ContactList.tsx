import { useRef, type ReactNode } from 'react';
import type { ListRenderItem } from 'react-native';
import type { Appointment } from '../../../domain/entities/appointment';
import {
  getContactStatus,
  type ContactStatus,
} from '../../../domain/messages/contactStatus';
import { useSetContactStatus } from '../../hooks/useSetContactStatus';
import { contactMessages } from '../../i18n/contactMessages';
import { useServices } from '../../store/storeContext';
import { List, type ListProps } from '../common/List';
import { contentStyles } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { ContactCard } from './ContactCard';

const DOUBLE_TAP_TIMEOUT_MS = 300;

interface ContactListProps
  extends Omit<ListProps<Appointment>, 'data' | 'renderItem'> {
  /** Ordered by contact status. */
  appointments: readonly Appointment[];
}

export const ContactList = ({
  appointments,
  ...listProps
}: ContactListProps): ReactNode => {
  const { clock } = useServices();
  const setContactStatus = useSetContactStatus();
  const lastMarkTimeRef = useRef(0);

  // A marked card moves to another section, so the second tap of a double tap can hit a different button.
  const handleMark = (appointmentId: string, status: ContactStatus): void => {
    const timeMs = Date.parse(clock.getNow());
    if (Math.abs(timeMs - lastMarkTimeRef.current) > DOUBLE_TAP_TIMEOUT_MS) {
      lastMarkTimeRef.current = timeMs;
      void setContactStatus(appointmentId, status);
    }
  };

  const renderItem: ListRenderItem<Appointment> = ({ item, index }) => {
    const status = getContactStatus(item);
    const previous = appointments[index - 1];
    const card = (
      <ContactCard
        appointment={item}
        onMark={nextStatus => handleMark(item.id, nextStatus)}
      />
    );
    return previous && getContactStatus(previous) === status ? (
      card
    ) : (
      <Section title={contactMessages.statuses[status]}>{card}</Section>
    );
  };

  return (
    <List
      {...listProps}
      data={appointments}
      renderItem={renderItem}
      contentContainerStyle={contentStyles.spaced}
    />
  );
};
