import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ClientLinkRow } from '../../components/clients/ClientLinkRow';
import { ClientSearch } from '../../components/clients/ClientSearch';
import { NoClients } from '../../components/clients/NoClients';
import { AddButton } from '../../components/common/AddButton';
import { Screen } from '../../components/common/Screen';
import { useSearch } from '../../hooks/useSearch';
import { clientMessages } from '../../i18n/clientMessages';
import { commonMessages } from '../../i18n/commonMessages';
import { useAppState } from '../../store/storeContext';

export const ClientsScreen = (): ReactNode => {
  const navigation = useNavigation();
  const hasClients = useAppState(state => state.data.clients.length > 0);
  const search = useSearch();

  const handleAdd = (): void => {
    navigation.navigate('ClientEditor', { initialName: search.query.trim() });
    search.clearQuery();
  };

  return (
    <Screen title={commonMessages.tabs.Clients} variant="tab">
      {hasClients ? (
        <>
          <ClientSearch
            search={search}
            hasAddButton
            renderClient={client => <ClientLinkRow client={client} />}
          />
          <AddButton label={clientMessages.add} onPress={handleAdd} />
        </>
      ) : (
        <NoClients onAdd={handleAdd} />
      )}
    </Screen>
  );
};
