import type { ReactNode } from 'react';
import type { FileRejection } from '../../../data/appointmentFiles/parseAppointmentFile';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { usePickAppointmentFile } from '../../hooks/usePickAppointmentFile';
import { appointmentFileMessages } from '../../i18n/appointmentFileMessages';
import { fileRejectionMessages } from '../../i18n/fileRejectionMessages';

interface InvalidFileScreenProps {
  rejection: FileRejection;
}

export const InvalidFileScreen = ({
  rejection,
}: InvalidFileScreenProps): ReactNode => {
  const pickAppointmentFile = usePickAppointmentFile();
  const messages = appointmentFileMessages.import;
  return (
    <Screen title={messages.title} variant="modal">
      <ScrollContent>
        <EmptyState
          illustration="mountain"
          title={fileRejectionMessages.title}
          message={fileRejectionMessages.formatCause(rejection)}
        >
          <Button
            label={messages.chooseAnother}
            onPress={pickAppointmentFile}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
};
