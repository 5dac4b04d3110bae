import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { findById } from '../../../domain/common/records';
import type { GalleryPhoto } from '../../../domain/entities/gallery';
import { DateButton } from '../../components/common/DateButton';
import { EditorScreen } from '../../components/common/EditorScreen';
import { Field } from '../../components/common/Field';
import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';
import { TextField } from '../../components/common/TextField';
import { getFrameAspectRatio } from '../../components/gallery/frameAspectRatio';
import { ImageBadge } from '../../components/images/ImageBadge';
import { StoredImageView } from '../../components/images/StoredImageView';
import { PHOTO_SCHEMA } from '../../forms/photoForm';
import { useEditorForm } from '../../hooks/useEditorForm';
import { usePhotoLabels } from '../../hooks/usePhotoLabels';
import { galleryMessages } from '../../i18n/galleryMessages';
import type { ScreenProps } from '../../navigation/routes';
import { createGalleryActions } from '../../store/galleryActions';
import { useActions, useAppState } from '../../store/storeContext';

const messages = galleryMessages.photoEditor;

const PhotoEditor = ({ photo }: { photo: GalleryPhoto }): ReactNode => {
  const today = useAppState(state => state.today);
  const { updatePhoto } = useActions(createGalleryActions);
  const form = useEditorForm({
    initialValues: { takenAt: photo.takenAt, caption: photo.caption ?? '' },
    schema: PHOTO_SCHEMA,
    onSave: draft => updatePhoto(photo.id, draft),
  });
  const takenAt = form.bindField('takenAt');
  const { dayLabel } = usePhotoLabels({ ...photo, takenAt: takenAt.value });

  return (
    <EditorScreen title={messages.title} form={form}>
      <StoredImageView
        image={photo}
        style={[styles.preview, { aspectRatio: getFrameAspectRatio(photo) }]}
      >
        {dayLabel !== undefined && <ImageBadge label={dayLabel} />}
      </StoredImageView>
      <Field label={messages.date}>
        <DateButton
          label={messages.date}
          value={takenAt.value}
          maxDate={today}
          hasYearButtons
          onChange={takenAt.onChange}
        />
      </Field>
      <TextField
        label={messages.caption}
        placeholder={messages.captionPlaceholder}
        multiline
        {...form.bindField('caption')}
      />
    </EditorScreen>
  );
};

export const PhotoEditorScreen = ({
  route,
}: ScreenProps<'PhotoEditor'>): ReactNode => {
  const { photoId } = route.params;
  const photo = useAppState(state => findById(state.data.photos, photoId));
  return photo ? (
    <PhotoEditor photo={photo} />
  ) : (
    <MissingRecordScreen title={messages.title} />
  );
};

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', width: '62%' },
});
