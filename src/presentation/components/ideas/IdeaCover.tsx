import PenTool from 'lucide-react-native/icons/pen-tool';
import type { ReactNode } from 'react';
import { useIdeaReferences } from '../../hooks/useIdeaReferences';
import { Icon } from '../common/Icon';
import { StoredImageView } from '../images/StoredImageView';

interface IdeaCoverProps {
  ideaId: string;
  size: number;
}

export const IdeaCover = ({ ideaId, size }: IdeaCoverProps): ReactNode => {
  const [cover] = useIdeaReferences(ideaId);
  return (
    <StoredImageView
      image={cover}
      placeholder={<Icon icon={PenTool} color="textPlaceholder" size={24} />}
      style={{ width: size, height: size }}
    />
  );
};
