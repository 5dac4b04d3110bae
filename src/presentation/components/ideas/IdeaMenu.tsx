import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Images from 'lucide-react-native/icons/images';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { Idea } from '../../../domain/entities/idea';
import { useIdeaCommands } from '../../hooks/useIdeaCommands';
import { useIdeaReferences } from '../../hooks/useIdeaReferences';
import { commonMessages } from '../../i18n/commonMessages';
import { ideaMessages } from '../../i18n/ideaMessages';
import { MenuButton } from '../common/MenuButton';

interface IdeaMenuProps {
  idea: Idea;
}

export const IdeaMenu = ({ idea }: IdeaMenuProps): ReactNode => {
  const commands = useIdeaCommands(idea);
  const hasReferences = useIdeaReferences(idea.id).length > 0;
  const { share, detail } = ideaMessages;
  return (
    <MenuButton
      title={idea.title}
      items={[
        {
          icon: Pencil,
          title: commonMessages.edit,
          onPress: commands.editIdea,
        },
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
        {
          icon: Trash,
          title: commonMessages.delete,
          isDestructive: true,
          onPress: commands.deleteIdea,
        },
      ]}
    />
  );
};
