import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import type { SearchState } from '../../hooks/useSearch';
import { commonMessages } from '../../i18n/commonMessages';
import { IconButton } from './IconButton';

interface SearchToggleProps {
  search: SearchState;
}

export const SearchToggle = ({ search }: SearchToggleProps): ReactNode => (
  <IconButton
    icon={search.isOpen ? X : Search}
    label={
      search.isOpen ? commonMessages.search.close : commonMessages.search.open
    }
    onPress={search.toggleSearch}
  />
);
