import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import { MAX_REFERENCE_COUNT } from '../../../domain/entities/idea';
import { moveItem } from '../../../domain/ideas/ordering';
import type { ReferenceDraft } from '../../../domain/ideas/referenceRecords';
import { useDraftImageCleanup } from '../../hooks/useDraftImageCleanup';
import type { FieldBinding } from '../../hooks/useEditorForm';
import { ideaMessages } from '../../i18n/ideaMessages';
import { Field } from '../common/Field';
import { AddReferencesTile } from './AddReferencesTile';
import { ReferenceSheet } from './ReferenceSheet';
import { REFERENCE_TILE_SIZE, ReferenceTile } from './ReferenceTile';
import { ReorderableList } from './ReorderableList';

const messages = ideaMessages.references;

export const ReferencesField = ({
  value: references,
  onChange,
}: FieldBinding<readonly ReferenceDraft[]>): ReactNode => {
  const trackDraftImages = useDraftImageCleanup();
  const [openReference, setOpenReference] = useState<ReferenceDraft>();
  const listRef = useRef<FlatList<ReferenceDraft>>(null);
  const shouldScrollToEndRef = useRef(false);
  const hasReferences = references.length > 0;

  const handleAdd = (drafts: ReferenceDraft[]): void => {
    trackDraftImages(drafts);
    shouldScrollToEndRef.current = hasReferences;
    onChange([...references, ...drafts]);
  };
  const handleContentSizeChange = (contentWidth: number): void => {
    if (shouldScrollToEndRef.current) {
      shouldScrollToEndRef.current = false;
      listRef.current?.scrollToOffset({ offset: contentWidth });
    }
  };
  const handleMove = (reference: ReferenceDraft, toIndex: number): void =>
    onChange(moveItem(references, reference, toIndex));
  const handleRemove = (reference: ReferenceDraft): void =>
    onChange(references.filter(other => other !== reference));

  return (
    <Field
      label={messages.label}
      hint={hasReferences ? messages.formatHint(references.length) : undefined}
    >
      <View style={styles.row}>
        {hasReferences && (
          <ReorderableList
            ref={listRef}
            horizontal
            items={references}
            renderItem={(reference, controls) => (
              <ReferenceTile
                image={reference}
                controls={controls}
                onPress={() => setOpenReference(reference)}
                onRemove={() => handleRemove(reference)}
              />
            )}
            onMove={handleMove}
            onContentSizeChange={handleContentSizeChange}
            initialNumToRender={MAX_REFERENCE_COUNT}
            containerStyle={styles.list}
          />
        )}
        <AddReferencesTile
          referenceCount={references.length}
          onAdd={handleAdd}
          size={REFERENCE_TILE_SIZE}
        />
      </View>
      {openReference && (
        <ReferenceSheet
          image={openReference}
          index={references.indexOf(openReference)}
          onUseAsCover={() => handleMove(openReference, 0)}
          onRemove={() => handleRemove(openReference)}
          onClose={() => setOpenReference(undefined)}
        />
      )}
    </Field>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 4 },
  list: { flexShrink: 1 },
});
