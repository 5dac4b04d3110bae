import type { ReactNode } from 'react';
import { getCoverPhoto } from '../../../domain/gallery/photoQueries';
import { useAppState } from '../../store/storeContext';
import { StoredImageView } from '../images/StoredImageView';

interface PieceCoverProps {
  pieceId: string;
  size: number;
}

export const PieceCover = ({ pieceId, size }: PieceCoverProps): ReactNode => {
  const photo = useAppState(state => getCoverPhoto(state.data.photos, pieceId));
  return (
    <StoredImageView image={photo} style={{ width: size, height: size }} />
  );
};
