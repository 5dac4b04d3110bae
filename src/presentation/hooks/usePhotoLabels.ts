import { findById } from '../../domain/common/records';
import type { GalleryPhoto } from '../../domain/entities/gallery';
import {
  getHealingDayIndex,
  getSessionDates,
} from '../../domain/gallery/sessionDates';
import { formatDate } from '../i18n/dateFormats';
import { galleryMessages } from '../i18n/galleryMessages';
import { useAppState } from '../store/storeContext';

interface PhotoLabels {
  /** `8 June` */
  dateLabel: string;
  /** `day 7 after session`; undefined if the piece has no session date. */
  dayLabel?: string;
}

export function usePhotoLabels({
  pieceId,
  takenAt,
}: Pick<GalleryPhoto, 'pieceId' | 'takenAt'>): PhotoLabels {
  const today = useAppState(state => state.today);
  const piece = useAppState(state => findById(state.data.pieces, pieceId));
  const appointments = useAppState(state => state.data.appointments);
  const dayIndex =
    piece && getHealingDayIndex(getSessionDates(piece, appointments), takenAt);
  return {
    dateLabel: formatDate(takenAt, 'medium', today),
    dayLabel:
      dayIndex === undefined
        ? undefined
        : galleryMessages.formatPhotoDay(dayIndex),
  };
}
