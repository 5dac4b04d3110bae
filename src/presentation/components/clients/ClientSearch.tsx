import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { searchClients } from '../../../domain/clients/searchClients';
import type { Client } from '../../../domain/entities/client';
import type { SearchState } from '../../hooks/useSearch';
import { clientMessages } from '../../i18n/clientMessages';
import { useAppState } from '../../store/storeContext';
import { spacing } from '../../theme';
import { CardSegment } from '../common/CardSegment';
import { List } from '../common/List';
import { NoResults } from '../common/NoResults';
import { SearchField } from '../common/SearchField';

interface ClientSearchProps {
  search: SearchState;
  renderClient: (client: Client) => ReactNode;
  header?: ReactElement;
  hasAddButton?: boolean;
  autoFocus?: boolean;
}

export const ClientSearch = ({
  search: { query, deferredQuery, setQuery, clearQuery },
  renderClient,
  header,
  hasAddButton,
  autoFocus,
}: ClientSearchProps): ReactNode => {
  const clients = useAppState(state => state.data.clients);
  const matches = useMemo(
    () => searchClients(clients, deferredQuery),
    [clients, deferredQuery],
  );

  return (
    <>
      <SearchField
        label={clientMessages.search}
        value={query}
        onChange={setQuery}
        autoFocus={autoFocus}
      />
      <List
        data={matches}
        hasAddButton={hasAddButton}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <NoResults query={deferredQuery} onClear={clearQuery} />
        }
        renderItem={({ item, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === matches.length - 1}
          >
            {renderClient(item)}
          </CardSegment>
        )}
      />
    </>
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: spacing.controlGap },
  header: { paddingBottom: spacing.cardGap },
});
