import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import type { Idea } from '../../../domain/entities/idea';
import { useIdeaCommands } from '../../hooks/useIdeaCommands';
import { useIdeaReferences } from '../../hooks/useIdeaReferences';
import { ideaMessages } from '../../i18n/ideaMessages';
import { RecordMenu } from '../common/RecordMenu';

interface IdeaMenuProps {
  idea: Idea;
}

export const IdeaMenu = ({ idea }: IdeaMenuProps): ReactNode => {
  const commands = useIdeaCommands(idea);
  const hasReferences = useIdeaReferences(idea.id).length > 0;
  const { share, detail } = ideaMessages;
  return (
    <RecordMenu
      title={idea.title}
      onEdit={commands.editIdea}
      onDelete={commands.deleteIdea}
      items={[
        hasReferences && {
          icon: Images,
          title: share.imagesOnly,
          subtitle: share.imagesOnlyHint,
          onPress: commands.shareReferences,
        },
        {
          icon: Copy,
          title: share.copyText,
          subtitle: share.copyTextHint,
          onPress: commands.copySummary,
        },
        idea.status !== 'done' && {
          icon: CircleCheck,
          title: detail.markDone,
          onPress: commands.markIdeaDone,
        },
      ]}
    />
  );
};
