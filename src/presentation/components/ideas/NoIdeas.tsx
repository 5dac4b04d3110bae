import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ideaMessages } from '../../i18n/ideaMessages';
import { useAppState } from '../../store/storeContext';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';

interface NoIdeasProps {
  onAdd: () => void;
}

export const NoIdeas = ({ onAdd }: NoIdeasProps): ReactNode => {
  const role = useAppState(state => state.data.settings.role);
  return (
    <ScrollContent>
      <EmptyState
        illustration="fern"
        title={ideaMessages.empty.title}
        message={ideaMessages.empty[role]}
      >
        <Button label={ideaMessages.add} icon={Plus} onPress={onAdd} />
      </EmptyState>
    </ScrollContent>
  );
};
