import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { galleryMessages } from '../../i18n/galleryMessages';
import { useAppState } from '../../store/storeContext';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';

interface NoPiecesProps {
  onAdd: () => void;
}

export const NoPieces = ({ onAdd }: NoPiecesProps): ReactNode => {
  const role = useAppState(state => state.data.settings.role);
  const { empty, add } = galleryMessages;
  return (
    <ScrollContent>
      <EmptyState
        illustration="mandala"
        title={empty.title}
        message={empty[role]}
      >
        <Button label={add} icon={Plus} onPress={onAdd} />
      </EmptyState>
    </ScrollContent>
  );
};
