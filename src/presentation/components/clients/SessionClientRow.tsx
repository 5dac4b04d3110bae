import { useNavigation } from '@react-navigation/native';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { isUpcoming } from '../../../domain/appointments/appointmentQueries';
import type { Appointment } from '../../../domain/entities/appointment';
import { useClient } from '../../hooks/useClient';
import { useClientHistory } from '../../hooks/useClientHistory';
import { useAppState } from '../../store/storeContext';
import { CardRow } from '../common/CardRow';
import { Divider } from '../common/Divider';
import { ContactStatusRow } from '../messages/ContactStatusRow';

interface SessionClientRowProps {
  appointment: Appointment;
}

export const SessionClientRow = ({
  appointment,
}: SessionClientRowProps): ReactNode => {
  const navigation = useNavigation();
  const client = useClient(appointment.clientId);
  const history = useClientHistory(client);
  const hasContactStatus = useAppState(state =>
    isUpcoming(appointment, state.now),
  );
  if (!client) {
    return null;
  }

  return (
    <>
      <CardRow
        icon={User}
        title={client.name}
        subtitle={history}
        onPress={() =>
          navigation.navigate('ClientDetail', { clientId: client.id })
        }
      />
      {hasContactStatus && (
        <>
          <Divider />
          <ContactStatusRow appointment={appointment} />
        </>
      )}
    </>
  );
};
