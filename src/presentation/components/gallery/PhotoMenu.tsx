import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { GalleryPhoto } from '../../../domain/entities/gallery';
import { useDialog } from '../../hooks/useDialog';
import { useRunAction } from '../../hooks/useRunAction';
import { useShareImages } from '../../hooks/useShareImages';
import { galleryMessages } from '../../i18n/galleryMessages';
import { createGalleryActions } from '../../store/galleryActions';
import { useActions } from '../../store/storeContext';
import { MenuButton } from '../common/MenuButton';

const messages = galleryMessages.photo;

interface PhotoMenuProps {
  photo: GalleryPhoto;
  dateLabel: string;
}

export const PhotoMenu = ({ photo, dateLabel }: PhotoMenuProps): ReactNode => {
  const { navigate } = useNavigation();
  const { deletePhoto } = useActions(createGalleryActions);
  const { askConfirmation } = useDialog();
  const runAction = useRunAction();
  const shareImages = useShareImages();

  const handleDelete = async (): Promise<void> => {
    const { deleteConfirmation, deleted } = messages;
    if (await askConfirmation({ ...deleteConfirmation, isDestructive: true })) {
      await runAction(() => deletePhoto(photo.id), { success: deleted });
    }
  };

  return (
    <MenuButton
      label={messages.formatActions(dateLabel)}
      title={messages.formatTitle(dateLabel)}
      items={[
        {
          icon: Pencil,
          title: messages.edit,
          onPress: () => navigate('PhotoEditor', { photoId: photo.id }),
        },
        {
          icon: Share,
          title: messages.share,
          onPress: () => shareImages([photo]),
        },
        {
          icon: Trash,
          title: messages.delete,
          isDestructive: true,
          onPress: handleDelete,
        },
      ]}
    />
  );
};
