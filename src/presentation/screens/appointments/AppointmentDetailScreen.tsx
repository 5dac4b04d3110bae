import type { ReactNode } from 'react';
import { isUpcoming } from '../../../domain/appointments/appointmentQueries';
import { findById } from '../../../domain/common/records';
import { AddToCalendarTile } from '../../components/appointmentFiles/AddToCalendarTile';
import { ShareFileTile } from '../../components/appointmentFiles/ShareFileTile';
import { AppointmentFacts } from '../../components/appointments/AppointmentFacts';
import { AppointmentFooter } from '../../components/appointments/AppointmentFooter';
import { AppointmentHeading } from '../../components/appointments/AppointmentHeading';
import { AppointmentMenu } from '../../components/appointments/AppointmentMenu';
import { AppointmentPrompt } from '../../components/appointments/AppointmentPrompt';
import { AppointmentStatusRows } from '../../components/appointments/AppointmentStatusRows';
import { ButtonRow } from '../../components/common/ButtonRow';
import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { TextCard } from '../../components/common/TextCard';
import { LinkedPieceCard } from '../../components/gallery/LinkedPieceCard';
import { LinkedIdeaCard } from '../../components/ideas/LinkedIdeaCard';
import { MessageOfferBanner } from '../../components/messages/MessageOfferBanner';
import { ReminderMessageTile } from '../../components/messages/ReminderMessageTile';
import { appointmentFileMessages } from '../../i18n/appointmentFileMessages';
import { appointmentMessages } from '../../i18n/appointmentMessages';
import type { ScreenProps } from '../../navigation/routes';
import { selectIsArtist } from '../../store/appState';
import { useAppState } from '../../store/storeContext';

export const AppointmentDetailScreen = ({
  navigation,
  route,
}: ScreenProps<'AppointmentDetail'>): ReactNode => {
  const { appointmentId, offeredMessageKind } = route.params;
  const appointment = useAppState(state =>
    findById(state.data.appointments, appointmentId),
  );
  const now = useAppState(state => state.now);
  const isArtist = useAppState(selectIsArtist);
  const { detail, editor } = appointmentMessages;
  if (!appointment) {
    return <MissingRecordScreen title={detail.title} />;
  }

  const { ideaId, pieceId } = appointment;
  return (
    <Screen
      title={detail.title}
      headerActions={<AppointmentMenu appointment={appointment} />}
      footer={<AppointmentFooter appointment={appointment} />}
    >
      {/* The key scrolls back to the status chip when the status changes. */}
      <ScrollContent key={appointment.status}>
        <AppointmentHeading appointment={appointment} />
        {isArtist && offeredMessageKind && (
          <MessageOfferBanner
            appointment={appointment}
            kind={offeredMessageKind}
            onDismiss={() =>
              navigation.setParams({ offeredMessageKind: undefined })
            }
          />
        )}
        <AppointmentPrompt appointment={appointment} />
        <ButtonRow>
          {isArtist && isUpcoming(appointment, now) && (
            <ReminderMessageTile appointment={appointment} />
          )}
          <ShareFileTile appointment={appointment} />
          <AddToCalendarTile appointment={appointment} />
        </ButtonRow>
        <AppointmentFacts appointment={appointment} />
        {ideaId !== undefined && <LinkedIdeaCard ideaId={ideaId} />}
        {pieceId !== undefined && <LinkedPieceCard pieceId={pieceId} />}
        <TextCard label={editor.notes} text={appointment.notes} />
        <TextCard label={editor.privateNotes} text={appointment.privateNotes} />
        <TextCard
          label={appointmentFileMessages.aftercareInstructions}
          text={appointment.aftercareInstructions}
        />
        <AppointmentStatusRows appointment={appointment} />
      </ScrollContent>
    </Screen>
  );
};
