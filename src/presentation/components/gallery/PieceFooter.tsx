import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactNode } from 'react';
import type { TattooPiece } from '../../../domain/entities/gallery';
import { isHealed } from '../../../domain/gallery/pieceQueries';
import { useRunAction } from '../../hooks/useRunAction';
import { galleryMessages } from '../../i18n/galleryMessages';
import { createGalleryActions } from '../../store/galleryActions';
import { useActions } from '../../store/storeContext';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { AddPhotosSheet } from './AddPhotosSheet';

interface PieceFooterProps {
  piece: TattooPiece;
}

export const PieceFooter = ({ piece }: PieceFooterProps): ReactNode => {
  const navigation = useNavigation();
  const { markPieceHealed } = useActions(createGalleryActions);
  const runAction = useRunAction();
  const [isAdding, setIsAdding] = useState(false);

  const handleMarkHealed = (): Promise<boolean> =>
    runAction(() => markPieceHealed(piece.id), {
      success: galleryMessages.markedHealed,
    });

  const handleAdded = ([photoId, ...otherIds]: string[]): void => {
    if (photoId && otherIds.length === 0 && navigation.isFocused()) {
      navigation.navigate('PhotoEditor', { photoId });
    }
  };

  return (
    <>
      <ButtonRow>
        {!isHealed(piece) && (
          <Button
            label={galleryMessages.markHealed}
            variant="secondary"
            onPress={handleMarkHealed}
          />
        )}
        <Button
          label={galleryMessages.addPhoto}
          icon={Camera}
          onPress={() => setIsAdding(true)}
        />
      </ButtonRow>
      {isAdding && (
        <AddPhotosSheet
          pieceId={piece.id}
          onAdded={handleAdded}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
};
