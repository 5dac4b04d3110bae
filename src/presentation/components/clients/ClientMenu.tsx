import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Client } from '../../../domain/entities/client';
import { useDeleteClient } from '../../hooks/useDeleteClient';
import { RecordMenu } from '../common/RecordMenu';

interface ClientMenuProps {
  client: Client;
}

export const ClientMenu = ({ client }: ClientMenuProps): ReactNode => {
  const navigation = useNavigation();
  const deleteClient = useDeleteClient(client.id);
  const editClient = (): void =>
    navigation.navigate('ClientEditor', { clientId: client.id });

  return (
    <RecordMenu
      title={client.name}
      onEdit={editClient}
      onDelete={deleteClient}
    />
  );
};
