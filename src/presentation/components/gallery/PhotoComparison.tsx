import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { findById } from '../../../domain/common/records';
import type { GalleryPhoto } from '../../../domain/entities/gallery';
import { galleryMessages } from '../../i18n/galleryMessages';
import { spacing } from '../../theme';
import { ButtonRow } from '../common/ButtonRow';
import { EmptyState } from '../common/EmptyState';
import { ComparisonSlider } from './ComparisonSlider';
import { PhotoPicker } from './PhotoPicker';

const messages = galleryMessages.comparison;

interface PhotoComparisonProps {
  /** Latest first. */
  photos: readonly GalleryPhoto[];
}

export const PhotoComparison = ({
  photos,
}: PhotoComparisonProps): ReactNode => {
  const [beforeId, setBeforeId] = useState<string>();
  const [afterId, setAfterId] = useState<string>();
  const beforePhoto = findById(photos, beforeId) ?? photos.at(-1);
  const afterPhoto = findById(photos, afterId) ?? photos[0];
  if (!beforePhoto || !afterPhoto || photos.length < 2) {
    return <EmptyState illustration="moon" {...messages.needsPhotos} />;
  }

  return (
    <View style={styles.comparison}>
      <ComparisonSlider beforeImage={beforePhoto} afterImage={afterPhoto} />
      <ButtonRow>
        <PhotoPicker
          label={messages.before}
          photos={photos}
          selectedPhoto={beforePhoto}
          onSelect={setBeforeId}
        />
        <PhotoPicker
          label={messages.after}
          photos={photos}
          selectedPhoto={afterPhoto}
          onSelect={setAfterId}
        />
      </ButtonRow>
    </View>
  );
};

const styles = StyleSheet.create({
  comparison: { gap: spacing.cardGap, paddingTop: spacing.cardGap },
});
