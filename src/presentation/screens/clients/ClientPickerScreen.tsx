import Plus from 'lucide-react-native/icons/plus';
import UserX from 'lucide-react-native/icons/user-x';
import { useCallback, type ReactNode } from 'react';
import type { Client } from '../../../domain/entities/client';
import { ClientList } from '../../components/clients/ClientList';
import { ClientRow } from '../../components/clients/ClientRow';
import { NoClients } from '../../components/clients/NoClients';
import { Button } from '../../components/common/Button';
import { CardRow } from '../../components/common/CardRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { createPickerResultAction } from '../../hooks/usePickerResult';
import { useSearch } from '../../hooks/useSearch';
import { clientMessages } from '../../i18n/clientMessages';
import type { ScreenProps } from '../../navigation/routes';
import { useAppState } from '../../store/storeContext';

export const ClientPickerScreen = ({
  navigation,
  route,
}: ScreenProps<'ClientPicker'>): ReactNode => {
  const { callerRouteName, selectedClientId } = route.params;
  const hasClients = useAppState(state => state.data.clients.length > 0);
  const search = useSearch();
  const { title, noClient } = clientMessages.picker;

  const handleSelect = useCallback(
    (clientId?: string): void =>
      navigation.dispatch(
        createPickerResultAction(callerRouteName, 'client', clientId),
      ),
    [callerRouteName, navigation],
  );

  const renderClient = useCallback(
    (client: Client): ReactNode => (
      <ClientRow
        client={client}
        details={[client.contactNote]}
        isSelected={client.id === selectedClientId}
        onPress={() => handleSelect(client.id)}
      />
    ),
    [handleSelect, selectedClientId],
  );

  const handleAdd = (): void =>
    navigation.navigate('ClientEditor', {
      callerRouteName,
      initialName: search.query.trim(),
    });

  if (!hasClients) {
    return (
      <Screen title={title} variant="modal">
        <NoClients onAdd={handleAdd} />
      </Screen>
    );
  }

  const canClear = selectedClientId !== undefined && search.query === '';
  const clearRow = (
    <RowGroup>
      <CardRow
        icon={UserX}
        title={noClient}
        hasChevron={false}
        onPress={() => handleSelect(undefined)}
      />
    </RowGroup>
  );

  return (
    <Screen
      title={title}
      variant="modal"
      footer={
        <Button label={clientMessages.add} icon={Plus} onPress={handleAdd} />
      }
    >
      <SearchField
        label={clientMessages.search}
        value={search.query}
        onChange={search.setQuery}
        autoFocus
      />
      <ClientList
        query={search.deferredQuery}
        onQueryChange={search.setQuery}
        renderClient={renderClient}
        header={canClear ? clearRow : undefined}
      />
    </Screen>
  );
};
