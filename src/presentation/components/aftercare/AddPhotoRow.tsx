import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactNode } from 'react';
import { AddPhotosSheet } from '../gallery/AddPhotosSheet';
import { ChecklistRow } from './ChecklistRow';

interface AddPhotoRowProps {
  pieceId: string;
  text: string;
}

export const AddPhotoRow = ({ pieceId, text }: AddPhotoRowProps): ReactNode => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ChecklistRow
        icon={Camera}
        color="accent"
        text={text}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AddPhotosSheet
          pieceId={pieceId}
          title={text}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
