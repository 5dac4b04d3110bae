import type { ReactNode } from 'react';
import type { TattooPiece } from '../../../domain/entities/gallery';
import { sortByLatestSession } from '../../../domain/gallery/pieceQueries';
import { galleryMessages } from '../../i18n/galleryMessages';
import { useAppState } from '../../store/storeContext';
import { CardRow } from '../common/CardRow';
import { RowGroup } from '../common/RowGroup';
import { Sheet } from '../common/Sheet';
import { PagedRows } from './PagedRows';
import { PieceRow } from './PieceRow';

interface ContinuedPieceSheetProps {
  pieces: readonly TattooPiece[];
  selectedId?: string;
  onSelect: (pieceId: string | undefined) => void;
  onClose: () => void;
}

export const ContinuedPieceSheet = ({
  pieces,
  selectedId,
  onSelect,
  onClose,
}: ContinuedPieceSheetProps): ReactNode => {
  const appointments = useAppState(state => state.data.appointments);
  const photos = useAppState(state => state.data.photos);
  const { label, none } = galleryMessages.continuedPiece;
  return (
    <Sheet title={label} onClose={onClose}>
      <RowGroup>
        <CardRow
          title={none}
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
