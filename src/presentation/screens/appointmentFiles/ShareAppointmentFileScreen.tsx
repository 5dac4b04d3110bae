import { useState, type ReactNode } from 'react';
import { createAppointmentFile } from '../../../domain/appointmentFiles/appointmentFile';
import { findById } from '../../../domain/common/records';
import { FileDetails } from '../../components/appointmentFiles/FileDetails';
import { SharingGuide } from '../../components/appointmentFiles/SharingGuide';
import { AppointmentHeading } from '../../components/appointments/AppointmentHeading';
import { Card } from '../../components/common/Card';
import { EditorScreen } from '../../components/common/EditorScreen';
import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';
import { Section } from '../../components/common/Section';
import { TextField } from '../../components/common/TextField';
import { useShareFileForm } from '../../hooks/useShareFileForm';
import { appointmentFileMessages } from '../../i18n/appointmentFileMessages';
import { settingsMessages } from '../../i18n/settingsMessages';
import type { ScreenProps } from '../../navigation/routes';
import { useAppState } from '../../store/storeContext';

export const ShareAppointmentFileScreen = ({
  route,
}: ScreenProps<'ShareAppointmentFile'>): ReactNode => {
  const { appointmentId } = route.params;
  const appointment = useAppState(state =>
    findById(state.data.appointments, appointmentId),
  );
  const settings = useAppState(state => state.data.settings);
  const [hasNameField] = useState(!settings.displayName);
  const form = useShareFileForm(appointmentId);
  const messages = appointmentFileMessages.share;
  if (!appointment) {
    return <MissingRecordScreen title={messages.title} />;
  }

  const file = createAppointmentFile(appointment, settings);
  return (
    <EditorScreen
      title={messages.title}
      form={form}
      submitLabel={messages.submit}
    >
      {hasNameField && (
        <TextField
          label={messages.nameLabel}
          hint={messages.nameHint}
          placeholder={settingsMessages.texts.displayName.placeholder}
          autoCapitalize="words"
          {...form.nameField}
        />
      )}
      <Section title={messages.contents}>
        <Card tone="accent">
          <AppointmentHeading appointment={file} />
        </Card>
        <FileDetails file={file} />
      </Section>
      <SharingGuide appointmentId={appointmentId} />
    </EditorScreen>
  );
};
