import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Droplets from 'lucide-react-native/icons/droplets';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { getPiecePlans } from '../../../domain/aftercare/planQueries';
import type { TattooPiece } from '../../../domain/entities/gallery';
import { isHealed } from '../../../domain/gallery/pieceQueries';
import { findLatestDoneAppointment } from '../../../domain/gallery/sessionDates';
import { useDialog } from '../../hooks/useDialog';
import { useRunAction } from '../../hooks/useRunAction';
import { commonMessages } from '../../i18n/commonMessages';
import { galleryMessages } from '../../i18n/galleryMessages';
import { selectIsArtist } from '../../store/appState';
import { createGalleryActions } from '../../store/galleryActions';
import { useActions, useAppState } from '../../store/storeContext';
import { RecordMenu } from '../common/RecordMenu';

const messages = galleryMessages.detail;

interface PieceMenuProps {
  piece: TattooPiece;
  photoCount: number;
}

export const PieceMenu = ({ piece, photoCount }: PieceMenuProps): ReactNode => {
  const { navigate } = useNavigation();
  const { markPieceHealing, deletePiece } = useActions(createGalleryActions);
  const { askConfirmation } = useDialog();
  const runAction = useRunAction();
  const isArtist = useAppState(selectIsArtist);
  const appointments = useAppState(state => state.data.appointments);
  const plans = useAppState(state => state.data.plans);

  const { id: pieceId, clientId } = piece;
  const piecePlans = getPiecePlans(plans, pieceId);
  const planId = piecePlans.at(-1)?.id;
  const appointmentId = findLatestDoneAppointment(appointments, pieceId)?.id;

  const handleDelete = async (): Promise<void> => {
    const isConfirmed = await askConfirmation({
      title: messages.deleteTitle,
      message: messages.formatDeletion(photoCount, piecePlans.length),
      confirmLabel: commonMessages.delete,
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(() => deletePiece(pieceId), {
        success: messages.deleted,
      });
    }
  };

  return (
    <RecordMenu
      title={piece.title}
      onEdit={() => navigate('PieceEditor', { pieceId })}
      onDelete={handleDelete}
      items={[
        isHealed(piece) && {
          icon: RotateCcw,
          title: messages.markHealing,
          onPress: () =>
            runAction(() => markPieceHealing(pieceId), {
              success: messages.markedHealing,
            }),
        },
        planId !== undefined && {
          icon: Droplets,
          title: messages.openPlan,
          onPress: () => navigate('PlanDetail', { planId }),
        },
        appointmentId !== undefined && {
          icon: CalendarDays,
          title: messages.openSession,
          onPress: () => navigate('AppointmentDetail', { appointmentId }),
        },
        isArtist &&
          clientId !== undefined && {
            icon: User,
            title: messages.openClient,
            onPress: () => navigate('ClientDetail', { clientId }),
          },
      ]}
    />
  );
};
