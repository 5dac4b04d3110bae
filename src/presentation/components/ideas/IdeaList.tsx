import { useScrollToTop } from '@react-navigation/native';
import { startTransition, useOptimistic, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import type { Idea } from '../../../domain/entities/idea';
import { getSortedIdeas } from '../../../domain/ideas/ideaQueries';
import { moveItem } from '../../../domain/ideas/ordering';
import { useRunAction } from '../../hooks/useRunAction';
import { createIdeaActions } from '../../store/ideaActions';
import { useActions, useAppState } from '../../store/storeContext';
import { ADD_BUTTON_CLEARANCE } from '../common/AddButton';
import { LIST_WINDOW_SIZE } from '../common/List';
import { contentStyles } from '../common/ScrollContent';
import { IdeaCard } from './IdeaCard';
import { ReorderableList } from './ReorderableList';

export const IdeaList = (): ReactNode => {
  const storedIdeas = useAppState(state => getSortedIdeas(state.data.ideas));
  const [ideas, setOptimisticIdeas] = useOptimistic(storedIdeas);
  const { moveIdea } = useActions(createIdeaActions);
  const runAction = useRunAction();
  const listRef = useRef<FlatList<Idea>>(null);
  useScrollToTop(listRef);

  const handleMove = (idea: Idea, toIndex: number): void =>
    startTransition(async () => {
      setOptimisticIdeas(moveItem(ideas, idea, toIndex));
      await runAction(() => moveIdea(idea.id, toIndex));
    });

  return (
    <ReorderableList
      ref={listRef}
      items={ideas}
      renderItem={(idea, controls) => (
        <IdeaCard idea={idea} controls={controls} />
      )}
      onMove={handleMove}
      windowSize={LIST_WINDOW_SIZE}
      containerStyle={styles.list}
      style={styles.list}
      contentContainerStyle={[contentStyles.padded, styles.content]}
    />
  );
};

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: ADD_BUTTON_CLEARANCE },
});
