import CheckCheck from 'lucide-react-native/icons/check-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import {
  countClientsToRemind,
  getAppointmentsInContactWindow,
} from '../../../domain/messages/clientsToRemind';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ContactList } from '../../components/messages/ContactList';
import { appointmentMessages } from '../../i18n/appointmentMessages';
import { contactMessages } from '../../i18n/contactMessages';
import type { ScreenProps } from '../../navigation/routes';
import { useAppState } from '../../store/storeContext';

export const ClientsToRemindScreen = ({
  navigation,
}: ScreenProps<'ClientsToRemind'>): ReactNode => {
  const allAppointments = useAppState(state => state.data.appointments);
  const now = useAppState(state => state.now);
  const appointments = getAppointmentsInContactWindow(allAppointments, now);
  const areAllReminded =
    appointments.length > 0 && countClientsToRemind(appointments, now) === 0;
  const messages = contactMessages.list;

  return (
    <Screen title={messages.title}>
      <ContactList
        appointments={appointments}
        ListHeaderComponent={
          areAllReminded ? (
            <Banner icon={CheckCheck} {...messages.allReminded} />
          ) : undefined
        }
        ListEmptyComponent={
          <EmptyState illustration="moon" {...messages.empty}>
            <Button
              label={appointmentMessages.add}
              icon={Plus}
              onPress={() => navigation.navigate('AppointmentEditor', {})}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
};
