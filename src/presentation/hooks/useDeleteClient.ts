import { countClientRecords } from '../../domain/clients/countClientRecords';
import type { PiecePolicy } from '../../domain/clients/deleteClient';
import { clientMessages } from '../i18n/clientMessages';
import { createClientActions } from '../store/clientActions';
import { useActions, useAppState } from '../store/storeContext';
import { useDialog, type DialogRequest } from './useDialog';
import { useRunAction } from './useRunAction';

type Choices = DialogRequest<PiecePolicy>['choices'];

const messages = clientMessages.deletion;

const CHOICES_WITH_PIECES: Choices = [
  { label: messages.unlinkPieces, value: 'unlink' },
  { label: messages.deletePieces, value: 'delete', variant: 'destructive' },
];
const CHOICES_WITHOUT_PIECES: Choices = [
  { label: messages.confirm, value: 'unlink', variant: 'destructive' },
];

/** Returns the command that states the effects of the deletion, asks, and deletes the client. */
export function useDeleteClient(clientId: string): () => void {
  const data = useAppState(state => state.data);
  const { deleteClient } = useActions(createClientActions);
  const { askChoice } = useDialog();
  const runAction = useRunAction();

  return async () => {
    const counts = countClientRecords(data, clientId);
    const piecePolicy = await askChoice({
      title: messages.title,
      message: messages.formatEffects(counts),
      choices:
        counts.pieceCount > 0 ? CHOICES_WITH_PIECES : CHOICES_WITHOUT_PIECES,
    });
    if (piecePolicy) {
      await runAction(() => deleteClient(clientId, piecePolicy), {
        success: messages.deleted,
      });
    }
  };
}
