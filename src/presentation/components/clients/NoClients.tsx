import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { clientMessages } from '../../i18n/clientMessages';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';

interface NoClientsProps {
  onAdd: () => void;
}

export const NoClients = ({ onAdd }: NoClientsProps): ReactNode => (
  <ScrollContent>
    <EmptyState illustration="mandala" {...clientMessages.empty}>
      <Button label={clientMessages.add} icon={Plus} onPress={onAdd} />
    </EmptyState>
  </ScrollContent>
);
