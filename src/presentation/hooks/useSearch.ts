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

export function useSearch(): SearchState {
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());

  const clearQuery = (): void => setQuery('');

  const toggleSearch = (): void => {
    setIsOpen(!isOpen);
    clearQuery();
  };

  return { isOpen, query, deferredQuery, setQuery, clearQuery, toggleSearch };
}
