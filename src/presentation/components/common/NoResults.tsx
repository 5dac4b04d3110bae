import type { ReactNode } from 'react';
import { commonMessages } from '../../i18n/commonMessages';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface NoResultsProps {
  query: string;
  onClear: () => void;
}

export const NoResults = ({ query, onClear }: NoResultsProps): ReactNode => (
  <EmptyState
    illustration="mountain"
    title={commonMessages.search.noResults}
    message={commonMessages.search.formatNoResults(query.trim())}
  >
    <Button
      label={commonMessages.search.clear}
      variant="secondary"
      onPress={onClear}
    />
  </EmptyState>
);
