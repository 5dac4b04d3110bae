import type { ReactNode } from 'react';
import { isOpen } from '../../../domain/appointments/appointmentQueries';
import type { Appointment } from '../../../domain/entities/appointment';
import type { AppointmentValues } from '../../forms/appointmentForm';
import type { EditorForm } from '../../hooks/useEditorForm';
import { appointmentMessages } from '../../i18n/appointmentMessages';
import { selectIsArtist } from '../../store/appState';
import { useAppState } from '../../store/storeContext';
import { ClientField } from '../clients/ClientField';
import { TextField } from '../common/TextField';
import { ContinuedPieceField } from '../gallery/ContinuedPieceField';
import { IdeaField } from '../ideas/IdeaField';
import { PaymentFields } from '../payments/PaymentFields';
import { ReminderField } from '../reminders/ReminderField';
import { DurationField } from './DurationField';
import { OverlapWarnings } from './OverlapWarnings';
import { StartField } from './StartField';

interface AppointmentFieldsProps {
  form: EditorForm<AppointmentValues>;
  appointmentId: string;
  savedAppointment?: Appointment;
  isRescheduling: boolean;
}

export const AppointmentFields = ({
  form,
  appointmentId,
  savedAppointment,
  isRescheduling,
}: AppointmentFieldsProps): ReactNode => {
  const isArtist = useAppState(selectIsArtist);
  const { values, bindField } = form;
  const messages = appointmentMessages.editor;
  const isOpenSession = !savedAppointment || isOpen(savedAppointment);

  return (
    <>
      <TextField
        label={messages.title}
        placeholder={messages.titlePlaceholder}
        autoFocus={values.title === ''}
        {...bindField('title')}
      />
      {isArtist ? (
        <ClientField {...bindField('clientId')} />
      ) : (
        values.clientId === undefined && (
          <TextField
            label={messages.counterpartName}
            placeholder={messages.counterpartNamePlaceholder}
            autoCapitalize="words"
            {...bindField('counterpartName')}
          />
        )
      )}
      <StartField isInitiallyOpen={isRescheduling} {...bindField('startAt')}>
        {isOpenSession && (
          <OverlapWarnings
            startAt={values.startAt}
            durationText={values.durationMin}
            excludedId={appointmentId}
          />
        )}
      </StartField>
      <DurationField {...bindField('durationMin')} />
      {isOpenSession && (
        <ReminderField
          startAt={values.startAt}
          savedAppointment={savedAppointment}
          {...bindField('reminderOffsetsMin')}
        />
      )}
      <TextField
        label={messages.location}
        placeholder={messages.locationPlaceholder}
        {...bindField('location')}
      />
      <IdeaField {...bindField('ideaId')} />
      <ContinuedPieceField
        clientId={values.clientId}
        {...bindField('pieceId')}
      />
      <PaymentFields {...bindField('payment')} errors={form.errors.payment} />
      <TextField
        label={messages.notes}
        hint={messages.notesHint}
        multiline
        {...bindField('notes')}
      />
      <TextField
        label={messages.privateNotes}
        hint={messages.privateNotesHint}
        multiline
        {...bindField('privateNotes')}
      />
    </>
  );
};
