import ImagePlus from 'lucide-react-native/icons/image-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { createId } from '../../../domain/common/createId';
import { MAX_REFERENCE_COUNT } from '../../../domain/entities/idea';
import type { ReferenceDraft } from '../../../domain/ideas/referenceRecords';
import { ideaMessages } from '../../i18n/ideaMessages';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { AddImagesSheet } from '../images/AddImagesSheet';
import { AddImageTile } from '../images/AddImageTile';

const messages = ideaMessages.references;

interface AddReferencesTileProps {
  referenceCount: number;
  onAdd: (drafts: ReferenceDraft[]) => Promise<void> | void;
  /** Its size beside thumbnails. Without references, the tile fills its row. */
  size: number;
}

export const AddReferencesTile = ({
  referenceCount,
  onAdd,
  size,
}: AddReferencesTileProps): ReactNode => {
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = (): void => setIsOpen(true);
  return (
    <>
      {referenceCount > 0 ? (
        <AddImageTile
          label={messages.add}
          onPress={openSheet}
          style={{ width: size, height: size }}
        >
          <Icon icon={Plus} />
        </AddImageTile>
      ) : (
        <AddImageTile
          label={messages.add}
          onPress={openSheet}
          style={styles.wideTile}
        >
          <Icon icon={ImagePlus} size={26} />
          <AppText variant="rowTitle" color="accent" align="center">
            {messages.add}
          </AppText>
          <AppText variant="metadata" color="textSecondary" align="center">
            {messages.emptyHint}
          </AppText>
        </AddImageTile>
      )}
      {isOpen && (
        <AddImagesSheet
          title={messages.add}
          limit={{
            maxCount: MAX_REFERENCE_COUNT,
            currentCount: referenceCount,
          }}
          onAdd={images =>
            onAdd(images.map(image => ({ ...image, id: createId() })))
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  wideTile: { flex: 1, gap: 4, padding: spacing.gutter },
});
