import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AddButton } from '../../components/common/AddButton';
import { Screen } from '../../components/common/Screen';
import { SearchToggle } from '../../components/common/SearchToggle';
import { IdeaCard } from '../../components/ideas/IdeaCard';
import { IdeaList } from '../../components/ideas/IdeaList';
import { IdeaSearch } from '../../components/ideas/IdeaSearch';
import { NoIdeas } from '../../components/ideas/NoIdeas';
import { useSearch } from '../../hooks/useSearch';
import { commonMessages } from '../../i18n/commonMessages';
import { ideaMessages } from '../../i18n/ideaMessages';
import { useAppState } from '../../store/storeContext';

interface IdeaListScreenProps {
  onAdd: () => void;
}

/** Owns the search state, so that deleting the last idea also closes the search. */
const IdeaListScreen = ({ onAdd }: IdeaListScreenProps): ReactNode => {
  const search = useSearch();
  return (
    <Screen
      title={commonMessages.tabs.Ideas}
      variant="tab"
      headerActions={<SearchToggle search={search} />}
    >
      {search.isOpen ? (
        <IdeaSearch
          search={search}
          autoFocus
          renderIdea={idea => <IdeaCard idea={idea} />}
        />
      ) : (
        <>
          <IdeaList />
          <AddButton label={ideaMessages.add} onPress={onAdd} />
        </>
      )}
    </Screen>
  );
};

export const IdeasScreen = (): ReactNode => {
  const navigation = useNavigation();
  const hasIdeas = useAppState(state => state.data.ideas.length > 0);
  const handleAdd = (): void => navigation.navigate('IdeaEditor', {});

  return hasIdeas ? (
    <IdeaListScreen onAdd={handleAdd} />
  ) : (
    <Screen title={commonMessages.tabs.Ideas} variant="tab">
      <NoIdeas onAdd={handleAdd} />
    </Screen>
  );
};
