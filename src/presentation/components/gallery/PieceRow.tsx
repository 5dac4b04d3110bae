import type { ReactNode } from 'react';
import type { TattooPiece } from '../../../domain/entities/gallery';
import { getPiecePhotos } from '../../../domain/gallery/photoQueries';
import { galleryMessages } from '../../i18n/galleryMessages';
import { joinDetails } from '../../i18n/textFormats';
import { useAppState } from '../../store/storeContext';
import { CardRow, type CardRowProps } from '../common/CardRow';
import { PieceCover } from './PieceCover';

const COVER_SIZE = 52;

interface PieceRowProps extends Pick<CardRowProps, 'isSelected' | 'onPress'> {
  piece: TattooPiece;
}

export const PieceRow = ({ piece, ...rowProps }: PieceRowProps): ReactNode => {
  const photoCount = useAppState(
    state => getPiecePhotos(state.data.photos, piece.id).length,
  );
  return (
    <CardRow
      titleLineCount={2}
      {...rowProps}
      leading={<PieceCover pieceId={piece.id} size={COVER_SIZE} />}
      title={piece.title}
      subtitle={joinDetails(
        piece.placement,
        galleryMessages.formatPhotoCount(photoCount),
      )}
    />
  );
};
