import BellOff from 'lucide-react-native/icons/bell-off';
import { useMemo, type ReactNode } from 'react';
import type { AppointmentFile } from '../../../domain/appointmentFiles/appointmentFile';
import { isUpcoming } from '../../../domain/appointments/appointmentQueries';
import { ChangeList } from '../../components/appointmentFiles/ChangeList';
import { FileDetails } from '../../components/appointmentFiles/FileDetails';
import { ImportFooter } from '../../components/appointmentFiles/ImportFooter';
import { MatchBanner } from '../../components/appointmentFiles/MatchBanner';
import { AppointmentHeading } from '../../components/appointments/AppointmentHeading';
import { OverlapWarnings } from '../../components/appointments/OverlapWarnings';
import { CardRow } from '../../components/common/CardRow';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { ReminderRow } from '../../components/reminders/ReminderRow';
import { appointmentFileMessages } from '../../i18n/appointmentFileMessages';
import { createAppointmentFileActions } from '../../store/appointmentFileActions';
import { useActions, useAppState } from '../../store/storeContext';

interface ImportPreviewScreenProps {
  file: AppointmentFile;
}

export const ImportPreviewScreen = ({
  file,
}: ImportPreviewScreenProps): ReactNode => {
  const { previewImport } = useActions(createAppointmentFileActions);
  // Independent of later data, or the saved session would appear as a match while the screen closes.
  const preview = useMemo(() => previewImport(file), [file, previewImport]);
  const { appointment, match } = preview;
  const isPast = useAppState(state => !isUpcoming(appointment, state.now));
  const messages = appointmentFileMessages.import;

  return (
    <Screen
      title={messages.title}
      variant="modal"
      footer={<ImportFooter file={file} preview={preview} />}
    >
      <ScrollContent>
        <AppointmentHeading appointment={appointment} />
        {!isPast && (
          <OverlapWarnings
            startAt={appointment.startAt}
            durationText={String(appointment.durationMin)}
            excludedId={appointment.id}
          />
        )}
        {match && <MatchBanner kind={match.kind} />}
        {match && <ChangeList match={match} appointment={appointment} />}
        <Section title={messages.details}>
          <FileDetails file={file}>
            {isPast ? (
              <CardRow icon={BellOff} {...messages.past} />
            ) : (
              <ReminderRow appointment={appointment} />
            )}
          </FileDetails>
        </Section>
      </ScrollContent>
    </Screen>
  );
};
