import { useMemo, type ReactElement, type ReactNode } from 'react';
import type { Idea } from '../../../domain/entities/idea';
import { searchIdeas } from '../../../domain/ideas/ideaQueries';
import type { SearchState } from '../../hooks/useSearch';
import { ideaMessages } from '../../i18n/ideaMessages';
import { useAppState } from '../../store/storeContext';
import { List } from '../common/List';
import { NoResults } from '../common/NoResults';
import { SearchField } from '../common/SearchField';

const INITIAL_ROW_COUNT = 6;

interface IdeaSearchProps {
  search: SearchState;
  autoFocus?: boolean;
  renderIdea: (idea: Idea) => ReactElement;
}

export const IdeaSearch = ({
  search,
  autoFocus,
  renderIdea,
}: IdeaSearchProps): ReactNode => {
  const { query, deferredQuery, setQuery, clearQuery } = search;
  const ideas = useAppState(state => state.data.ideas);
  const matches = useMemo(
    () => searchIdeas(ideas, deferredQuery),
    [ideas, deferredQuery],
  );
  return (
    <>
      <SearchField
        label={ideaMessages.search}
        value={query}
        onChange={setQuery}
        autoFocus={autoFocus}
      />
      <List
        // The key scrolls back to the top for each query.
        key={deferredQuery}
        initialNumToRender={INITIAL_ROW_COUNT}
        data={matches}
        renderItem={({ item }) => renderIdea(item)}
        ListEmptyComponent={
          <NoResults query={deferredQuery} onClear={clearQuery} />
        }
      />
    </>
  );
};
