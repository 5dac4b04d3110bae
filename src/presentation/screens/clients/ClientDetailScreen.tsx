import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAgenda } from '../../../domain/appointments/agenda';
import { getClientAppointments } from '../../../domain/clients/clientQueries';
import { ClientPlansSection } from '../../components/aftercare/ClientPlansSection';
import { AgendaList } from '../../components/appointments/AgendaList';
import { ClientFooter } from '../../components/clients/ClientFooter';
import { ClientMenu } from '../../components/clients/ClientMenu';
import { ClientPiecesSection } from '../../components/clients/ClientPiecesSection';
import { ClientSummary } from '../../components/clients/ClientSummary';
import { EmptyState } from '../../components/common/EmptyState';
import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';
import { Screen } from '../../components/common/Screen';
import { useClient } from '../../hooks/useClient';
import { clientMessages } from '../../i18n/clientMessages';
import type { ScreenProps } from '../../navigation/routes';
import { useAppState } from '../../store/storeContext';
import { spacing } from '../../theme';

export const ClientDetailScreen = ({
  route,
}: ScreenProps<'ClientDetail'>): ReactNode => {
  const { clientId } = route.params;
  const client = useClient(clientId);
  const now = useAppState(state => state.now);
  const appointments = useAppState(state =>
    getClientAppointments(state.data.appointments, clientId),
  );
  if (!client) {
    return <MissingRecordScreen title={clientMessages.client} />;
  }

  return (
    <Screen
      title={clientMessages.client}
      headerActions={<ClientMenu client={client} />}
      footer={<ClientFooter client={client} />}
    >
      <AgendaList
        appointments={getAgenda(appointments, now)}
        ListHeaderComponent={<ClientSummary client={client} />}
        ListEmptyComponent={
          <EmptyState
            illustration="moon"
            {...clientMessages.detail.noSessions}
          />
        }
        ListFooterComponent={
          <View style={styles.sections}>
            <ClientPlansSection clientId={clientId} />
            <ClientPiecesSection clientId={clientId} />
          </View>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  sections: { gap: spacing.cardGap, paddingTop: spacing.cardGap },
});
