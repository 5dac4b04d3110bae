import Plus from 'lucide-react-native/icons/plus';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { ClientRow } from '../../components/clients/ClientRow';
import { ClientSearch } from '../../components/clients/ClientSearch';
import { NoClients } from '../../components/clients/NoClients';
import { Button } from '../../components/common/Button';
import { CardRow } from '../../components/common/CardRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { createClientSelectionAction } from '../../hooks/useClientPicker';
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

  const handleSelect = (clientId?: string): void =>
    navigation.dispatch(createClientSelectionAction(callerRouteName, clientId));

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
      <ClientSearch
        search={search}
        autoFocus
        header={canClear ? clearRow : undefined}
        renderClient={client => (
          <ClientRow
            client={client}
            subtitle={client.contactNote}
            isSelected={client.id === selectedClientId}
            onPress={() => handleSelect(client.id)}
          />
        )}
      />
    </Screen>
  );
};
