import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import type { ReferenceImage } from '../../../domain/entities/idea';
import type { ReferenceDraft } from '../../../domain/ideas/referenceRecords';
import { ideaMessages } from '../../i18n/ideaMessages';
import { createIdeaActions } from '../../store/ideaActions';
import { useActions } from '../../store/storeContext';
import { spacing } from '../../theme';
import { showNotice } from '../common/Notice';
import { AddReferencesTile } from './AddReferencesTile';
import { ReferencePager } from './ReferencePager';
import { ReferenceThumbnails, THUMBNAIL_SIZE } from './ReferenceThumbnails';

interface IdeaReferencesProps {
  ideaId: string;
  references: readonly ReferenceImage[];
}

export const IdeaReferences = ({
  ideaId,
  references,
}: IdeaReferencesProps): ReactNode => {
  const { appendReferences } = useActions(createIdeaActions);
  const pagerRef = useRef<FlatList<ReferenceImage>>(null);
  const [selectedIndex, setSelectedIndex] = useState(0);
  // The editor may have removed the selected reference.
  const pageIndex = Math.min(selectedIndex, references.length - 1);
  const hasReferences = references.length > 0;

  const handleSelect = (index: number): void => {
    setSelectedIndex(index);
    pagerRef.current?.scrollToIndex({ index, animated: false });
  };

  const handleAdd = async (drafts: ReferenceDraft[]): Promise<void> => {
    await appendReferences(ideaId, drafts);
    showNotice(ideaMessages.references.formatAdded(drafts.length));
  };

  return (
    <>
      {hasReferences && (
        <ReferencePager
          ref={pagerRef}
          references={references}
          pageIndex={pageIndex}
          onPageChange={setSelectedIndex}
        />
      )}
      <View style={styles.row}>
        {hasReferences && (
          <ReferenceThumbnails
            references={references}
            selectedIndex={pageIndex}
            onSelect={handleSelect}
          />
        )}
        <AddReferencesTile
          referenceCount={references.length}
          onAdd={handleAdd}
          size={THUMBNAIL_SIZE}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.controlGap },
});
