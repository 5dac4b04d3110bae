import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { GalleryPhoto } from '../../../domain/entities/gallery';
import { usePhotoLabels } from '../../hooks/usePhotoLabels';
import { sizes } from '../../theme';
import { CardRow, type CardRowProps } from '../common/CardRow';
import { StoredImageView } from '../images/StoredImageView';

interface PhotoRowProps extends Pick<CardRowProps, 'isSelected' | 'onPress'> {
  photo: GalleryPhoto;
}

export const PhotoRow = ({ photo, ...rowProps }: PhotoRowProps): ReactNode => {
  const { dateLabel, dayLabel } = usePhotoLabels(photo);
  return (
    <CardRow
      {...rowProps}
      leading={<StoredImageView image={photo} style={styles.thumbnail} />}
      title={dateLabel}
      subtitle={dayLabel}
    />
  );
};

const styles = StyleSheet.create({
  thumbnail: { width: sizes.control, height: sizes.control },
});
