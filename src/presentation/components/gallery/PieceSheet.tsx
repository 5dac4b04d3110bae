import type { ReactNode } from 'react';
import type { TattooPiece } from '../../../domain/entities/gallery';
import { sortByLatestSession } from '../../../domain/gallery/pieceQueries';
import { useAppState } from '../../store/storeContext';
import { CardRow } from '../common/CardRow';
import { RowGroup } from '../common/RowGroup';
import { Sheet } from '../common/Sheet';
import { PagedRows } from './PagedRows';
import { PieceRow } from './PieceRow';

interface PieceSheetProps {
  title: string;
  /** The option that selects no piece. */
  noneLabel: string;
  pieces: readonly TattooPiece[];
  selectedId?: string;
  onSelect: (pieceId: string | undefined) => void;
  onClose: () => void;
}

export const PieceSheet = ({
  title,
  noneLabel,
  pieces,
  selectedId,
  onSelect,
  onClose,
}: PieceSheetProps): ReactNode => {
  const appointments = useAppState(state => state.data.appointments);
  const photos = useAppState(state => state.data.photos);
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        <CardRow
          title={noneLabel}
          isSelected={selectedId === undefined}
          onPress={() => onSelect(undefined)}
        />
      </RowGroup>
      <PagedRows
        items={sortByLatestSession(pieces, { appointments, photos })}
        renderRow={piece => (
          <PieceRow
            key={piece.id}
            piece={piece}
            isSelected={piece.id === selectedId}
            onPress={() => onSelect(piece.id)}
          />
        )}
      />
    </Sheet>
  );
};
