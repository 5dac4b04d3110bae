import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { findById } from '../../../domain/common/records';
import { useAppState } from '../../store/storeContext';
import { Card } from '../common/Card';
import { IdeaRow } from './IdeaRow';

interface LinkedIdeaCardProps {
  ideaId: string;
}

export const LinkedIdeaCard = ({ ideaId }: LinkedIdeaCardProps): ReactNode => {
  const navigation = useNavigation();
  const idea = useAppState(state => findById(state.data.ideas, ideaId));
  return (
    idea && (
      <Card hasPadding={false}>
        <IdeaRow
          idea={idea}
          onPress={() => navigation.navigate('IdeaDetail', { ideaId })}
        />
      </Card>
    )
  );
};
