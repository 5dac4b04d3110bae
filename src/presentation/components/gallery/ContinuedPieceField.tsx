import Images from 'lucide-react-native/icons/images';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { findById } from '../../../domain/common/records';
import type { FieldBinding } from '../../hooks/useEditorForm';
import { galleryMessages } from '../../i18n/galleryMessages';
import { useAppState } from '../../store/storeContext';
import { Field } from '../common/Field';
import { PickerButton } from '../common/PickerButton';
import { PieceSheet } from './PieceSheet';

const messages = galleryMessages.continuedPiece;

interface ContinuedPieceFieldProps extends FieldBinding<string | undefined> {
  /** Whose pieces are offered; the user's own if undefined. */
  clientId?: string;
}

export const ContinuedPieceField = ({
  clientId,
  value,
  onChange,
}: ContinuedPieceFieldProps): ReactNode => {
  const pieces = useAppState(state => state.data.pieces);
  const [isOpen, setIsOpen] = useState(false);
  const [initial] = useState({ clientId, value });
  const selectedPiece = findById(pieces, value);
  const offeredPieces = useMemo(
    () => pieces.filter(piece => piece.clientId === clientId),
    [clientId, pieces],
  );

  // The link that the editor opened with is kept, even if its piece has since moved to another client.
  const isEdited = clientId !== initial.clientId || value !== initial.value;
  const hasOtherOwner =
    isEdited &&
    selectedPiece !== undefined &&
    selectedPiece.clientId !== clientId;
  const clearSelection = useEffectEvent(() => onChange(undefined));
  useEffect(() => {
    if (hasOtherOwner) {
      clearSelection();
    }
  }, [hasOtherOwner]);

  if (offeredPieces.length === 0 && !selectedPiece) {
    return null;
  }

  const handleSelect = (pieceId: string | undefined): void => {
    setIsOpen(false);
    onChange(pieceId);
  };

  return (
    <Field label={messages.label} hint={selectedPiece && messages.hint}>
      <PickerButton
        label={messages.label}
        icon={Images}
        value={selectedPiece?.title}
        placeholder={messages.none}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PieceSheet
          title={messages.label}
          noneLabel={messages.none}
          pieces={offeredPieces}
          selectedId={value}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
};
