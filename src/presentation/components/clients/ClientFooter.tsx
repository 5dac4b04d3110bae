import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { findNextClientAppointment } from '../../../domain/clients/clientQueries';
import type { Client } from '../../../domain/entities/client';
import { clientMessages } from '../../i18n/clientMessages';
import { contactMessages } from '../../i18n/contactMessages';
import { useAppState } from '../../store/storeContext';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { SendToClientSheet } from '../messages/SendToClientSheet';

interface ClientFooterProps {
  client: Client;
}

export const ClientFooter = ({ client }: ClientFooterProps): ReactNode => {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const nextAppointment = useAppState(state =>
    findNextClientAppointment(state.data.appointments, client.id, state.now),
  );

  return (
    <>
      <ButtonRow>
        {nextAppointment && (
          <Button
            label={contactMessages.send.open}
            icon={Send}
            variant="secondary"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        <Button
          label={clientMessages.detail.book}
          onPress={() =>
            navigation.navigate('AppointmentEditor', { clientId: client.id })
          }
        />
      </ButtonRow>
      {isSheetOpen && nextAppointment && (
        <SendToClientSheet
          clientName={client.name}
          appointment={nextAppointment}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
