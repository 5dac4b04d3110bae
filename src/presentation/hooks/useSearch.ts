import { useDeferredValue, useState } from 'react';

export interface SearchState {
  isOpen: boolean;
  query: string;
  /** The trimmed query for filtering. It may lag behind `query`, so that typing never waits for a list. */
  deferredQuery: string;
  setQuery: (query: string) => void;
  clearQuery: () => void;
  toggleSearch: () => void;
}

/** Resets while `hasRecords` is false, because the empty state has no search field. */
export function useSearch(hasRecords: boolean = true): SearchState {
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');
  if (!hasRecords && (isOpen || query !== '')) {
    setIsOpen(false);
    setQuery('');
  }
  const deferredQuery = useDeferredValue(query.trim());

  const clearQuery = (): void => setQuery('');

  const toggleSearch = (): void => {
    setIsOpen(!isOpen);
    clearQuery();
  };

  return { isOpen, query, deferredQuery, setQuery, clearQuery, toggleSearch };
}
