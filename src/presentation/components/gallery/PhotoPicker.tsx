import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GalleryPhoto } from '../../../domain/entities/gallery';
import { usePhotoLabels } from '../../hooks/usePhotoLabels';
import { AppText } from '../common/AppText';
import { controlStyles } from '../common/Field';
import { Icon } from '../common/Icon';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';
import { PagedRows } from './PagedRows';
import { PhotoRow } from './PhotoRow';

interface PhotoPickerProps {
  label: string;
  photos: readonly GalleryPhoto[];
  selectedPhoto: GalleryPhoto;
  onSelect: (photoId: string) => void;
}

export const PhotoPicker = ({
  label,
  photos,
  selectedPhoto,
  onSelect,
}: PhotoPickerProps): ReactNode => {
  const [isOpen, setIsOpen] = useState(false);
  const { dateLabel, dayLabel } = usePhotoLabels(selectedPhoto);

  const renderRow = (photo: GalleryPhoto): ReactNode => (
    <PhotoRow
      key={photo.id}
      photo={photo}
      isSelected={photo.id === selectedPhoto.id}
      onPress={() => {
        setIsOpen(false);
        onSelect(photo.id);
      }}
    />
  );

  return (
    <>
      <Touchable
        label={`${label}, ${dateLabel}`}
        onPress={() => setIsOpen(true)}
        style={[controlStyles.frame, styles.button]}
      >
        <View style={styles.labelRow}>
          <AppText variant="sectionLabel" color="accent">
            {label}
          </AppText>
          <Icon icon={ChevronDown} color="textSecondary" size={18} />
        </View>
        <AppText variant="rowTitle">{dateLabel}</AppText>
        {dayLabel !== undefined && (
          <AppText variant="metadata" color="textSecondary">
            {dayLabel}
          </AppText>
        )}
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <PagedRows items={photos} renderRow={renderRow} />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: { flexGrow: 1, gap: 2, paddingVertical: 10 },
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
