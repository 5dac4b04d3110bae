import type { ReactNode } from 'react';
import { ARTICLES } from '../../../data/content/library';
import { searchArticles } from '../../../domain/aftercare/searchArticles';
import { ArticleRows } from '../../components/aftercare/ArticleRows';
import { KeyboardClearance } from '../../components/common/KeyboardClearance';
import { NoResults } from '../../components/common/NoResults';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SearchField } from '../../components/common/SearchField';
import { useSearch } from '../../hooks/useSearch';
import { libraryMessages } from '../../i18n/libraryMessages';

export const ArticleSearchScreen = (): ReactNode => {
  const { query, deferredQuery, setQuery, clearQuery } = useSearch();
  const articles = searchArticles(ARTICLES, deferredQuery);
  return (
    <Screen title={libraryMessages.title}>
      <SearchField
        label={libraryMessages.searchField}
        value={query}
        onChange={setQuery}
        autoFocus
      />
      <KeyboardClearance>
        <ScrollContent keyboardDismissMode="on-drag">
          {articles.length > 0 ? (
            <ArticleRows articles={articles} />
          ) : (
            <NoResults query={deferredQuery} onClear={clearQuery} />
          )}
        </ScrollContent>
      </KeyboardClearance>
    </Screen>
  );
};
