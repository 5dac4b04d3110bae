import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import type { TattooPiece } from '../../../domain/entities/gallery';
import { planMessages } from '../../i18n/planMessages';
import { PickerButton } from '../common/PickerButton';
import { PieceSheet } from '../gallery/PieceSheet';

interface PlanPiecePickerProps {
  pieces: readonly TattooPiece[];
  selectedPiece?: TattooPiece;
  /** `pieceId` is undefined for a new piece. */
  onSelect: (pieceId: string | undefined) => void;
}

export const PlanPiecePicker = ({
  pieces,
  selectedPiece,
  onSelect,
}: PlanPiecePickerProps): ReactNode => {
  const [isOpen, setIsOpen] = useState(false);
  const handleSelect = (pieceId: string | undefined): void => {
    setIsOpen(false);
    if (pieceId !== selectedPiece?.id) {
      onSelect(pieceId);
    }
  };

  return (
    <>
      <PickerButton
        label={planMessages.editor.piece}
        icon={Images}
        value={selectedPiece?.title ?? planMessages.editor.newPiece}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PieceSheet
          title={planMessages.editor.piece}
          noneLabel={planMessages.editor.newPiece}
          pieces={pieces}
          selectedId={selectedPiece?.id}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
