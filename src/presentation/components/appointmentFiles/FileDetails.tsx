import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import type { AppointmentFile } from '../../../domain/appointmentFiles/appointmentFile';
import { appointmentFileMessages } from '../../i18n/appointmentFileMessages';
import { CardRow } from '../common/CardRow';
import { RowGroup } from '../common/RowGroup';
import { TextCard } from '../common/TextCard';

interface FileDetailsProps {
  file: AppointmentFile;
  /** Further rows below the location. */
  children?: ReactNode;
}

/** The content of `file` that `AppointmentHeading` does not show. */
export const FileDetails = ({
  file,
  children,
}: FileDetailsProps): ReactNode => {
  const { counterpartName, location, notes, aftercareInstructions } = file;
  const messages = appointmentFileMessages;
  return (
    <>
      <RowGroup>
        {counterpartName !== undefined && (
          <CardRow icon={User} title={messages.formatSender(counterpartName)} />
        )}
        {location !== undefined && <CardRow icon={MapPin} title={location} />}
        {children}
      </RowGroup>
      <TextCard label={messages.notes} text={notes} />
      <TextCard
        label={messages.aftercareInstructions}
        text={aftercareInstructions}
      />
    </>
  );
};
