import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import type { PlanPrefill } from '../../../domain/aftercare/newPlanDraft';
import { hasActivePlan } from '../../../domain/aftercare/planQueries';
import type { PlanDraft } from '../../../domain/aftercare/startPlan';
import { findById } from '../../../domain/common/records';
import type { EditorForm } from '../../hooks/useEditorForm';
import { planMessages } from '../../i18n/planMessages';
import { selectIsArtist } from '../../store/appState';
import { useAppState } from '../../store/storeContext';
import { ClientField } from '../clients/ClientField';
import { Field } from '../common/Field';
import { FieldMessage } from '../common/FieldMessage';
import { MenuSheet } from '../common/MenuSheet';
import { PickerButton } from '../common/PickerButton';
import { RowGroup } from '../common/RowGroup';
import { TextField } from '../common/TextField';
import { PieceRow } from '../gallery/PieceRow';

interface PlanPieceFieldsProps {
  form: EditorForm<PlanDraft>;
  /** The session then determines the piece, and the client if it has one. */
  isFromSession: boolean;
  onPrefillChange: (prefill: PlanPrefill) => void;
}

export const PlanPieceFields = ({
  form,
  isFromSession,
  onPrefillChange,
}: PlanPieceFieldsProps): ReactNode => {
  const { pieceId, clientId } = form.values;
  const isArtist = useAppState(selectIsArtist);
  const plans = useAppState(state => state.data.plans);
  const pieces = useAppState(state => state.data.pieces);
  const piece = findById(pieces, pieceId);
  const [hasFixedClient] = useState(isFromSession && clientId !== undefined);
  const [isOpen, setIsOpen] = useState(false);
  const messages = planMessages.editor;

  const handleClientChange = (newClientId?: string): void => {
    if (piece && !isFromSession && newClientId !== clientId) {
      onPrefillChange({ clientId: newClientId });
    } else {
      form.setFields({ clientId: newClientId });
    }
  };

  return (
    <>
      {isArtist && !hasFixedClient && (
        <ClientField value={clientId} onChange={handleClientChange} />
      )}
      {!isFromSession && (
        <Field label={messages.piece}>
          <PickerButton
            label={messages.piece}
            icon={Images}
            value={piece?.title ?? messages.newPiece}
            onPress={() => setIsOpen(true)}
          />
          {isOpen && (
            <MenuSheet
              title={messages.piece}
              onClose={() => setIsOpen(false)}
              items={[
                { id: undefined, title: messages.newPiece },
                ...pieces.filter(other => other.clientId === clientId),
              ].map(({ id, title }) => ({
                title,
                isSelected: id === pieceId,
                onPress: () => onPrefillChange({ pieceId: id, clientId }),
              }))}
            />
          )}
        </Field>
      )}
      {isFromSession && piece && (
        <Field label={messages.piece}>
          <RowGroup>
            <PieceRow piece={piece} />
          </RowGroup>
        </Field>
      )}
      {piece && hasActivePlan(plans, piece.id) && !form.isSaving && (
        <FieldMessage tone="warning" text={messages.replacesPlan} />
      )}
      {!piece && (
        <TextField
          label={messages.pieceTitle}
          placeholder={messages.pieceTitlePlaceholder}
          hint={
            isArtist && clientId === undefined
              ? messages.noClientHint
              : undefined
          }
          {...form.bindField('pieceTitle')}
        />
      )}
    </>
  );
};
