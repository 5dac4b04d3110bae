import ImagePlus from 'lucide-react-native/icons/image-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { createId } from '../../../domain/common/createId';
import { MAX_REFERENCE_COUNT } from '../../../domain/entities/idea';
import type { ReferenceDraft } from '../../../domain/ideas/referenceRecords';
import { ideaMessages } from '../../i18n/ideaMessages';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { AddImagesSheet } from '../images/AddImagesSheet';

const messages = ideaMessages.references;

interface AddReferencesTileProps {
  referenceCount: number;
  onAdd: (drafts: ReferenceDraft[]) => Promise<void> | void;
  /** Its size beside thumbnails. Without references, the tile fills its row. */
  compactStyle: StyleProp<ViewStyle>;
}

export const AddReferencesTile = ({
  referenceCount,
  onAdd,
  compactStyle,
}: AddReferencesTileProps): ReactNode => {
  const [isOpen, setIsOpen] = useState(false);
  const isCompact = referenceCount > 0;
  return (
    <>
      <Touchable
        label={messages.add}
        onPress={() => setIsOpen(true)}
        style={[styles.tile, isCompact ? compactStyle : styles.wide]}
      >
        {isCompact ? (
          <Icon icon={Plus} />
        ) : (
          <>
            <Icon icon={ImagePlus} size={26} />
            <AppText variant="rowTitle" color="accent" align="center">
              {messages.add}
            </AppText>
            <AppText variant="metadata" color="textSecondary" align="center">
              {messages.emptyHint}
            </AppText>
          </>
        )}
      </Touchable>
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
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.image,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlOutline,
  },
  wide: { flex: 1, gap: 4, padding: spacing.gutter },
});
