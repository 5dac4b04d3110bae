import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { Client } from '../../../domain/entities/client';
import { useDeleteClient } from '../../hooks/useDeleteClient';
import { commonMessages } from '../../i18n/commonMessages';
import { MenuButton } from '../common/MenuButton';

interface ClientMenuProps {
  client: Client;
}

export const ClientMenu = ({ client }: ClientMenuProps): ReactNode => {
  const navigation = useNavigation();
  const deleteClient = useDeleteClient(client.id);
  const editClient = (): void =>
    navigation.navigate('ClientEditor', { clientId: client.id });

  return (
    <MenuButton
      title={client.name}
      items={[
        { icon: Pencil, title: commonMessages.edit, onPress: editClient },
        {
          icon: Trash,
          title: commonMessages.delete,
          isDestructive: true,
          onPress: deleteClient,
        },
      ]}
    />
  );
};
