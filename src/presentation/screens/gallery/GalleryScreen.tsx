import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AddButton } from '../../components/common/AddButton';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { SearchToggle } from '../../components/common/SearchToggle';
import { NoPieces } from '../../components/gallery/NoPieces';
import { PieceGrid } from '../../components/gallery/PieceGrid';
import { useSearch } from '../../hooks/useSearch';
import { commonMessages } from '../../i18n/commonMessages';
import { galleryMessages } from '../../i18n/galleryMessages';
import { useAppState } from '../../store/storeContext';

export const GalleryScreen = (): ReactNode => {
  const navigation = useNavigation();
  const hasPieces = useAppState(state => state.data.pieces.length > 0);
  const search = useSearch(hasPieces);
  const title = commonMessages.tabs.Gallery;

  const handleAdd = (): void => navigation.navigate('PieceEditor', {});

  if (!hasPieces) {
    return (
      <Screen title={title} variant="tab">
        <NoPieces onAdd={handleAdd} />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      variant="tab"
      headerActions={<SearchToggle search={search} />}
    >
      {search.isOpen && (
        <SearchField
          label={galleryMessages.search}
          value={search.query}
          autoFocus
          onChange={search.setQuery}
        />
      )}
      <PieceGrid
        query={search.deferredQuery}
        onClearQuery={search.clearQuery}
      />
      {!search.isOpen && (
        <AddButton label={galleryMessages.add} onPress={handleAdd} />
      )}
    </Screen>
  );
};
