import { useNavigation } from '@react-navigation/native';
import type { Idea } from '../../domain/entities/idea';
import { formatIdeaSummary } from '../i18n/ideaFormats';
import { ideaMessages } from '../i18n/ideaMessages';
import { createIdeaActions } from '../store/ideaActions';
import { useActions, useServices } from '../store/storeContext';
import { useDialog } from './useDialog';
import { useIdeaReferences } from './useIdeaReferences';
import { useRunAction } from './useRunAction';
import { useShareImages } from './useShareImages';

interface IdeaCommands {
  editIdea(): void;
  planSession(): void;
  shareIdea(): void;
  shareReferences(): void;
  copySummary(): void;
  markIdeaDone(): void;
  deleteIdea(): void;
}

/** The actions of the detail screen, with their confirmations and notices. */
export function useIdeaCommands(idea: Idea): IdeaCommands {
  const ideaId = idea.id;
  const navigation = useNavigation();
  const { clipboard } = useServices();
  const actions = useActions(createIdeaActions);
  const references = useIdeaReferences(ideaId);
  const { askConfirmation } = useDialog();
  const runAction = useRunAction();
  const shareImages = useShareImages();
  const { detail, share, deleteConfirmation } = ideaMessages;

  return {
    editIdea: () => navigation.navigate('IdeaEditor', { ideaId }),
    planSession: () => navigation.navigate('AppointmentEditor', { ideaId }),
    shareIdea: () => shareImages(references, formatIdeaSummary(idea)),
    shareReferences: () => shareImages(references),
    copySummary: () =>
      runAction(() => clipboard.copyText(formatIdeaSummary(idea)), {
        success: share.copied,
      }),
    markIdeaDone: () =>
      runAction(() => actions.markIdeaDone(ideaId), {
        success: detail.markedDone,
      }),

    async deleteIdea() {
      if (
        await askConfirmation({ ...deleteConfirmation, isDestructive: true })
      ) {
        await runAction(() => actions.deleteIdea(ideaId), {
          success: detail.deleted,
        });
      }
    },
  };
}
