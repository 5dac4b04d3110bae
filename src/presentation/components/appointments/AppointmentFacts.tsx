import FileDown from 'lucide-react-native/icons/file-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import {
  getCounterpartName,
  isOpen,
} from '../../../domain/appointments/appointmentQueries';
import type { Appointment } from '../../../domain/entities/appointment';
import { hasPayment } from '../../../domain/payments/deposits';
import { appointmentMessages } from '../../i18n/appointmentMessages';
import { selectIsArtist } from '../../store/appState';
import { useAppState } from '../../store/storeContext';
import { SessionClientRow } from '../clients/SessionClientRow';
import { CardRow } from '../common/CardRow';
import { RowGroup } from '../common/RowGroup';
import { PaymentRow } from '../payments/PaymentRow';
import { ReminderRow } from '../reminders/ReminderRow';

interface AppointmentFactsProps {
  appointment: Appointment;
}

export const AppointmentFacts = ({
  appointment,
}: AppointmentFactsProps): ReactNode => {
  const isArtist = useAppState(selectIsArtist);
  const hasStarted = useAppState(state => appointment.startAt <= state.now);
  const counterpartName = useAppState(state =>
    getCounterpartName(appointment, state.data.clients),
  );
  const { clientId, location, importedFrom } = appointment;
  const hasClientRow = isArtist && clientId !== undefined;

  return (
    <RowGroup>
      {hasClientRow && <SessionClientRow appointment={appointment} />}
      {!hasClientRow && counterpartName !== undefined && (
        <CardRow icon={User} title={counterpartName} />
      )}
      {location !== undefined && <CardRow icon={MapPin} title={location} />}
      {isOpen(appointment) && !hasStarted && (
        <ReminderRow appointment={appointment} />
      )}
      {hasPayment(appointment) && <PaymentRow appointment={appointment} />}
      {importedFrom !== undefined && (
        <CardRow
          icon={FileDown}
          title={appointmentMessages.detail.formatImportedFrom(importedFrom)}
        />
      )}
    </RowGroup>
  );
};
