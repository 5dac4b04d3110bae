import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Client } from '../../../domain/entities/client';
import { ClientLinkRow } from '../../components/clients/ClientLinkRow';
import { ClientList } from '../../components/clients/ClientList';
import { NoClients } from '../../components/clients/NoClients';
import { AddButton } from '../../components/common/AddButton';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { useSearch } from '../../hooks/useSearch';
import { clientMessages } from '../../i18n/clientMessages';
import { commonMessages } from '../../i18n/commonMessages';
import { useAppState } from '../../store/storeContext';

function renderClient(client: Client): ReactNode {
  return <ClientLinkRow client={client} />;
}

export const ClientsScreen = (): ReactNode => {
  const navigation = useNavigation();
  const hasClients = useAppState(state => state.data.clients.length > 0);
  const search = useSearch(hasClients);

  const handleAdd = (): void => {
    navigation.navigate('ClientEditor', { initialName: search.query.trim() });
    search.clearQuery();
  };

  return (
    <Screen title={commonMessages.tabs.Clients} variant="tab">
      {hasClients ? (
        <>
          <SearchField
            label={clientMessages.search}
            value={search.query}
            onChange={search.setQuery}
          />
          <ClientList
            query={search.deferredQuery}
            onQueryChange={search.setQuery}
            renderClient={renderClient}
            hasAddButton
          />
          <AddButton label={clientMessages.add} onPress={handleAdd} />
        </>
      ) : (
        <NoClients onAdd={handleAdd} />
      )}
    </Screen>
  );
};
