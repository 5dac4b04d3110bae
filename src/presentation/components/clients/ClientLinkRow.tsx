import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { findNextClientAppointment } from '../../../domain/clients/clientQueries';
import type { Client } from '../../../domain/entities/client';
import { formatDayAndTime } from '../../i18n/clientFormats';
import { clientMessages } from '../../i18n/clientMessages';
import { useAppState } from '../../store/storeContext';
import { ClientRow } from './ClientRow';

interface ClientLinkRowProps {
  client: Client;
}

/** Shows the client's next appointment, and opens the client. */
export const ClientLinkRow = memo(
  ({ client }: ClientLinkRowProps): ReactNode => {
    const navigation = useNavigation();
    const today = useAppState(state => state.today);
    const locale = useAppState(state => state.locale);
    const nextAppointment = useAppState(state =>
      findNextClientAppointment(state.data.appointments, client.id, state.now),
    );
    const nextSessionText = nextAppointment
      ? clientMessages.formatNextSession(
          formatDayAndTime(nextAppointment.startAt, today, locale),
        )
      : clientMessages.noNextSession;

    return (
      <ClientRow
        client={client}
        details={[nextSessionText]}
        onPress={() =>
          navigation.navigate('ClientDetail', { clientId: client.id })
        }
      />
    );
  },
);
