import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { AppointmentSearch } from '../../components/appointments/AppointmentSearch';
import { AppointmentsOverview } from '../../components/appointments/AppointmentsOverview';
import { NoAppointments } from '../../components/appointments/NoAppointments';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { SearchToggle } from '../../components/common/SearchToggle';
import { usePickAppointmentFile } from '../../hooks/usePickAppointmentFile';
import { useSearch } from '../../hooks/useSearch';
import { appointmentMessages } from '../../i18n/appointmentMessages';
import { commonMessages } from '../../i18n/commonMessages';
import { useAppState } from '../../store/storeContext';

export const AppointmentsScreen = (): ReactNode => {
  const hasAppointments = useAppState(
    state => state.data.appointments.length > 0,
  );
  const pickAppointmentFile = usePickAppointmentFile();
  const search = useSearch(hasAppointments);

  const headerActions = (
    <>
      {hasAppointments && <SearchToggle search={search} />}
      <IconButton
        icon={FileDown}
        label={appointmentMessages.importShort}
        onPress={pickAppointmentFile}
      />
    </>
  );

  return (
    <Screen
      title={commonMessages.tabs.Appointments}
      variant="tab"
      headerActions={headerActions}
    >
      {!hasAppointments && <NoAppointments onImport={pickAppointmentFile} />}
      {hasAppointments &&
        (search.isOpen ? (
          <AppointmentSearch search={search} />
        ) : (
          <AppointmentsOverview />
        ))}
    </Screen>
  );
};
