import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import type { TattooPiece } from '../../../domain/entities/gallery';
import {
  PIECE_FILTERS,
  filterPieces,
  searchPieces,
  sortByLatestSession,
  type PieceFilter,
} from '../../../domain/gallery/pieceQueries';
import { galleryMessages } from '../../i18n/galleryMessages';
import { useAppState } from '../../store/storeContext';
import { spacing } from '../../theme';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { List } from '../common/List';
import { NoResults } from '../common/NoResults';
import { OptionChips } from '../common/OptionChips';
import { PieceCard } from './PieceCard';

const INITIAL_ROW_COUNT = 3;

const FILTER_OPTIONS = PIECE_FILTERS.map(value => ({
  value,
  label: galleryMessages.filters[value],
}));

interface PieceGridProps {
  query: string;
  onClearQuery: () => void;
}

function renderPiece({ item }: ListRenderItemInfo<TattooPiece>): ReactElement {
  return (
    <View style={styles.cell}>
      <PieceCard piece={item} />
    </View>
  );
}

export const PieceGrid = ({
  query,
  onClearQuery,
}: PieceGridProps): ReactNode => {
  const pieces = useAppState(state => state.data.pieces);
  const appointments = useAppState(state => state.data.appointments);
  const photos = useAppState(state => state.data.photos);
  const clients = useAppState(state => state.data.clients);
  const [filter, setFilter] = useState<PieceFilter>('all');

  const sortedPieces = useMemo(
    () => sortByLatestSession(pieces, { appointments, photos }),
    [appointments, photos, pieces],
  );
  const matchingPieces = useMemo(
    () => searchPieces(filterPieces(sortedPieces, filter), clients, query),
    [clients, filter, query, sortedPieces],
  );

  const emptyState =
    filter === 'all' || query !== '' ? (
      <NoResults query={query} onClear={onClearQuery} />
    ) : (
      <EmptyState illustration="fern" {...galleryMessages.emptyFilters[filter]}>
        <Button
          label={galleryMessages.showAll}
          variant="secondary"
          onPress={() => setFilter('all')}
        />
      </EmptyState>
    );

  return (
    <List
      // The key scrolls back to the top when a search starts or ends.
      key={query === '' ? 'pieces' : 'results'}
      data={matchingPieces}
      renderItem={renderPiece}
      numColumns={2}
      initialNumToRender={INITIAL_ROW_COUNT}
      columnWrapperStyle={styles.row}
      hasAddButton
      ListHeaderComponent={
        <OptionChips
          options={FILTER_OPTIONS}
          selectedValues={[filter]}
          onPress={setFilter}
        />
      }
      ListEmptyComponent={emptyState}
    />
  );
};

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.cardGap / 2, paddingTop: spacing.cardGap },
  cell: { width: '50%', paddingHorizontal: spacing.cardGap / 2 },
});
