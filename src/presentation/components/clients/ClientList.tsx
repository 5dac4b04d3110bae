import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { searchClients } from '../../../domain/clients/searchClients';
import type { Client } from '../../../domain/entities/client';
import { useAppState } from '../../store/storeContext';
import { spacing } from '../../theme';
import { CardSegment } from '../common/CardSegment';
import { List } from '../common/List';
import { NoResults } from '../common/NoResults';

interface ClientListProps {
  query: string;
  onQueryChange: (query: string) => void;
  /** Must keep its reference, so that a keystroke does not wait for the rows. */
  renderClient: (client: Client) => ReactNode;
  header?: ReactElement;
  hasAddButton?: boolean;
}

/** Lists the clients that match `query`. */
export const ClientList = memo(
  ({
    query,
    onQueryChange,
    renderClient,
    header,
    hasAddButton,
  }: ClientListProps): ReactNode => {
    const clients = useAppState(state => state.data.clients);
    const matches = searchClients(clients, query);

    // The key scrolls back to the top when the first match changes.
    return (
      <List
        key={matches[0]?.id}
        data={matches}
        hasAddButton={hasAddButton}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <NoResults query={query} onClear={() => onQueryChange('')} />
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
    );
  },
);

const styles = StyleSheet.create({
  content: { paddingTop: spacing.controlGap },
  header: { paddingBottom: spacing.cardGap },
});
