import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import type { TattooPiece } from '../../../domain/entities/gallery';
import { useRunAction } from '../../hooks/useRunAction';
import { aftercareMessages } from '../../i18n/aftercareMessages';
import { galleryMessages } from '../../i18n/galleryMessages';
import { createGalleryActions } from '../../store/galleryActions';
import { useActions } from '../../store/storeContext';
import { RowGroup } from '../common/RowGroup';
import { AddPhotoRow } from './AddPhotoRow';
import { ChecklistRow } from './ChecklistRow';

interface HealedPhotoRowsProps {
  piece: TattooPiece;
}

export const HealedPhotoRows = ({ piece }: HealedPhotoRowsProps): ReactNode => {
  const { markPieceHealed } = useActions(createGalleryActions);
  const runAction = useRunAction();
  return (
    <RowGroup>
      <AddPhotoRow pieceId={piece.id} text={aftercareMessages.addHealedPhoto} />
      {piece.healedAt === undefined && (
        <ChecklistRow
          icon={BadgeCheck}
          color="accent"
          text={galleryMessages.markHealed}
          onPress={() =>
            runAction(() => markPieceHealed(piece.id), {
              success: galleryMessages.markedHealed,
            })
          }
        />
      )}
    </RowGroup>
  );
};
