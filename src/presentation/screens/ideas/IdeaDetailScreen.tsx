import type { ReactNode } from 'react';
import { findById } from '../../../domain/common/records';
import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';
import { Screen } from '../../components/common/Screen';
import { IdeaFooter } from '../../components/ideas/IdeaFooter';
import { IdeaMenu } from '../../components/ideas/IdeaMenu';
import { IdeaOverview } from '../../components/ideas/IdeaOverview';
import { ideaMessages } from '../../i18n/ideaMessages';
import type { ScreenProps } from '../../navigation/routes';
import { useAppState } from '../../store/storeContext';

export const IdeaDetailScreen = ({
  route,
}: ScreenProps<'IdeaDetail'>): ReactNode => {
  const idea = useAppState(state =>
    findById(state.data.ideas, route.params.ideaId),
  );
  if (!idea) {
    return <MissingRecordScreen title={ideaMessages.idea} />;
  }
  return (
    <Screen
      title={ideaMessages.idea}
      headerActions={<IdeaMenu idea={idea} />}
      footer={<IdeaFooter idea={idea} />}
    >
      <IdeaOverview idea={idea} />
    </Screen>
  );
};
