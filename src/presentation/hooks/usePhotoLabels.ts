import type { GalleryPhoto } from '../../domain/entities/gallery';
import { getHealingDayIndex } from '../../domain/gallery/sessionDates';
import { formatDate } from '../i18n/dateFormats';
import { galleryMessages } from '../i18n/galleryMessages';
import { useAppState } from '../store/storeContext';
import { useSessionDates } from './useSessionDates';

interface PhotoLabels {
  /** `8 June` */
  dateLabel: string;
  /** `day 7 after session`; undefined if the piece has no session date. */
  dayLabel?: string;
}

export function usePhotoLabels({
  pieceId,
  takenAt,
}: GalleryPhoto): PhotoLabels {
  const today = useAppState(state => state.today);
  const dayIndex = getHealingDayIndex(useSessionDates(pieceId), takenAt);
  return {
    dateLabel: formatDate(takenAt, 'medium', today),
    dayLabel:
      dayIndex === undefined
        ? undefined
        : galleryMessages.formatPhotoDay(dayIndex),
  };
}
