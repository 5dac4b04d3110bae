import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import type {
  ComparedField,
  ImportMatch,
} from '../../../domain/appointmentFiles/previewImport';
import type { Appointment } from '../../../domain/entities/appointment';
import { appointmentFileMessages } from '../../i18n/appointmentFileMessages';
import { appointmentMessages } from '../../i18n/appointmentMessages';
import { formatDate, formatDuration, formatTime } from '../../i18n/dateFormats';
import { useAppState } from '../../store/storeContext';
import { CardRow } from '../common/CardRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { ChangeRow } from './ChangeRow';

interface ChangeListProps {
  match: ImportMatch;
  /** The appointment after overwriting. */
  appointment: Appointment;
}

export const ChangeList = ({
  match: { existing, changedFields },
  appointment,
}: ChangeListProps): ReactNode => {
  const locale = useAppState(state => state.locale);
  const today = useAppState(state => state.today);
  const messages = appointmentFileMessages.changes;
  if (changedFields.length === 0) {
    return null;
  }

  const formatField = (source: Appointment, field: ComparedField): string => {
    switch (field) {
      case 'status':
        return appointmentMessages.statuses[source.status];
      case 'startAt':
        return [
          formatDate(source.startAt, 'short', today),
          formatTime(source.startAt, locale),
        ].join(', ');
      case 'durationMin':
        return formatDuration(source.durationMin);
      default:
        return source[field] ?? messages.none;
    }
  };

  return (
    <Section title={messages.title}>
      <RowGroup>
        {changedFields.map(field => (
          <ChangeRow
            key={field}
            label={messages.labels[field]}
            previousText={formatField(existing, field)}
            nextText={formatField(appointment, field)}
          />
        ))}
        {appointment.privateNotes !== existing.privateNotes && (
          <CardRow icon={Lock} {...messages.notesMoved} />
        )}
      </RowGroup>
    </Section>
  );
};
