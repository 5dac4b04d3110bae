import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GalleryPhoto } from '../../../domain/entities/gallery';
import { usePhotoLabels } from '../../hooks/usePhotoLabels';
import { galleryMessages } from '../../i18n/galleryMessages';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { StoredImageView } from '../images/StoredImageView';
import { getFrameAspectRatio } from './frameAspectRatio';
import { PhotoMenu } from './PhotoMenu';
import { TimelineRail } from './TimelineRail';

interface TimelineEntryProps {
  photo: GalleryPhoto;
  /** The whole timeline, through which the viewer pages. */
  photos: readonly GalleryPhoto[];
}

export const TimelineEntry = memo(
  ({ photo, photos }: TimelineEntryProps): ReactNode => {
    const navigation = useNavigation();
    const { dateLabel, dayLabel } = usePhotoLabels(photo);

    const handleOpen = (): void =>
      navigation.navigate('ImageViewer', {
        imageIds: photos.map(({ id }) => id),
        initialIndex: photos.indexOf(photo),
      });

    return (
      <View style={styles.entry}>
        <TimelineRail isFirst={photo === photos[0]} />
        <View style={styles.content}>
          <View style={styles.header}>
            <View style={styles.labels}>
              <AppText variant="rowTitle">{dateLabel}</AppText>
              {dayLabel !== undefined && (
                <AppText variant="metadata" color="textSecondary">
                  {dayLabel}
                </AppText>
              )}
            </View>
            <PhotoMenu photo={photo} dateLabel={dateLabel} />
          </View>
          <Touchable
            label={galleryMessages.photo.formatOpen(dateLabel)}
            onPress={handleOpen}
          >
            <StoredImageView
              image={photo}
              style={{ aspectRatio: getFrameAspectRatio(photo) }}
            />
          </Touchable>
          {photo.caption !== undefined && (
            <AppText
              variant="metadata"
              color="textSecondary"
              style={styles.caption}
            >
              {photo.caption}
            </AppText>
          )}
        </View>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.cardGap },
  content: { flex: 1, paddingBottom: 4 },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -8 },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.controlGap,
  },
  caption: { paddingTop: spacing.controlGap },
});
