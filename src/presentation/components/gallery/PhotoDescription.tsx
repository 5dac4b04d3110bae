import type { ReactNode } from 'react';
import type { GalleryPhoto } from '../../../domain/entities/gallery';
import { usePhotoLabels } from '../../hooks/usePhotoLabels';
import { joinDetails } from '../../i18n/textFormats';
import { AppText } from '../common/AppText';

interface PhotoDescriptionProps {
  photo: GalleryPhoto;
}

export const PhotoDescription = ({
  photo,
}: PhotoDescriptionProps): ReactNode => {
  const { dateLabel, dayLabel } = usePhotoLabels(photo);
  return (
    <>
      <AppText variant="option" align="center">
        {joinDetails(dateLabel, dayLabel)}
      </AppText>
      {photo.caption !== undefined && (
        <AppText variant="metadata" align="center" numberOfLines={3}>
          {photo.caption}
        </AppText>
      )}
    </>
  );
};
