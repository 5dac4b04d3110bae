import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import type { Idea } from '../../../domain/entities/idea';
import { useIdeaCommands } from '../../hooks/useIdeaCommands';
import { ideaMessages } from '../../i18n/ideaMessages';
import { imageMessages } from '../../i18n/imageMessages';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';

interface IdeaFooterProps {
  idea: Idea;
}

export const IdeaFooter = ({ idea }: IdeaFooterProps): ReactNode => {
  const { planSession, shareIdea } = useIdeaCommands(idea);
  return (
    <ButtonRow>
      <Button
        label={ideaMessages.detail.planSession}
        variant="secondary"
        onPress={planSession}
      />
      <Button label={imageMessages.share} icon={Share} onPress={shareIdea} />
    </ButtonRow>
  );
};
