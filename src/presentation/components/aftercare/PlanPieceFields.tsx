import { useState, type ReactNode } from 'react';
import { TEMPLATES } from '../../../data/content/templates';
import type { PlanPrefill } from '../../../domain/aftercare/newPlanDraft';
import { type PlanDraft } from '../../../domain/aftercare/startPlan';
import { getUnfinishedPlans } from '../../../domain/aftercare/unfinishedPlans';
import { findById } from '../../../domain/common/records';
import type { EditorForm } from '../../hooks/useEditorForm';
import { planMessages } from '../../i18n/planMessages';
import { selectIsArtist } from '../../store/appState';
import { useAppState } from '../../store/storeContext';
import { ClientField } from '../clients/ClientField';
import { Field } from '../common/Field';
import { FieldMessage } from '../common/FieldMessage';
import { RowGroup } from '../common/RowGroup';
import { TextField } from '../common/TextField';
import { PieceRow } from '../gallery/PieceRow';
import { RecipientCard } from '../messages/RecipientCard';
import { PlanPiecePicker } from './PlanPiecePicker';

interface PlanPieceFieldsProps {
  form: EditorForm<PlanDraft>;
  /** The appointment then determines the piece and the client, if it has them. */
  isFromAppointment: boolean;
  onPrefillChange: (prefill: PlanPrefill) => void;
}

export const PlanPieceFields = ({
  form,
  isFromAppointment,
  onPrefillChange,
}: PlanPieceFieldsProps): ReactNode => {
  const { pieceId, clientId } = form.values;
  const isArtist = useAppState(selectIsArtist);
  const plans = useAppState(state => state.data.plans);
  const pieces = useAppState(state => state.data.pieces);
  const today = useAppState(state => state.today);
  // Read once, so that the plan being saved does not trigger the warning.
  const [earlierPlans] = useState(plans);
  const [hasFixedClient] = useState(
    isFromAppointment && clientId !== undefined,
  );
  const [hasFixedPiece] = useState(isFromAppointment && pieceId !== undefined);
  const piece = findById(pieces, pieceId);
  const offeredPieces = hasFixedPiece
    ? []
    : pieces.filter(other => other.clientId === clientId);
  const isReplacingPlan =
    piece !== undefined &&
    getUnfinishedPlans(earlierPlans, TEMPLATES, piece, today).length > 0;
  const messages = planMessages.editor;

  const handleClientChange = (newClientId: string | undefined): void => {
    if (piece && !hasFixedPiece && newClientId !== clientId) {
      onPrefillChange({ clientId: newClientId });
    } else {
      form.setFields({ clientId: newClientId });
    }
  };

  return (
    <>
      {hasFixedClient && <RecipientCard clientId={clientId} />}
      {isArtist && !hasFixedClient && (
        <ClientField value={clientId} onChange={handleClientChange} />
      )}
      {(piece || offeredPieces.length > 0) && (
        <Field label={messages.piece}>
          {hasFixedPiece && piece ? (
            <RowGroup>
              <PieceRow piece={piece} />
            </RowGroup>
          ) : (
            <PlanPiecePicker
              pieces={offeredPieces}
              selectedPiece={piece}
              onSelect={id => onPrefillChange({ pieceId: id, clientId })}
            />
          )}
          {isReplacingPlan && (
            <FieldMessage tone="warning" text={messages.replacesPlan} />
          )}
        </Field>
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
