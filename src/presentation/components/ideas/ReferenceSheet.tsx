import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { StoredImage } from '../../../domain/entities/image';
import { ideaMessages } from '../../i18n/ideaMessages';
import { CardRow } from '../common/CardRow';
import { RowGroup } from '../common/RowGroup';
import { Sheet } from '../common/Sheet';
import { StoredImageView } from '../images/StoredImageView';

const messages = ideaMessages.references;

interface ReferenceSheetProps {
  image: StoredImage;
  index: number;
  onUseAsCover: () => void;
  onRemove: () => void;
  onClose: () => void;
}

export const ReferenceSheet = ({
  image,
  index,
  onUseAsCover,
  onRemove,
  onClose,
}: ReferenceSheetProps): ReactNode => {
  const closeAndRun = (action: () => void): void => {
    onClose();
    action();
  };

  return (
    <Sheet title={messages.formatName(index)} onClose={onClose}>
      <StoredImageView
        image={image}
        resolution="full"
        resizeMode="contain"
        style={styles.image}
      />
      <RowGroup>
        {index > 0 && (
          <CardRow
            icon={Star}
            title={messages.useAsCover}
            hasChevron={false}
            onPress={() => closeAndRun(onUseAsCover)}
          />
        )}
        <CardRow
          icon={Trash}
          title={messages.remove}
          isDestructive
          hasChevron={false}
          onPress={() => closeAndRun(onRemove)}
        />
      </RowGroup>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  image: { aspectRatio: 1 },
});
