import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { appointmentMessages } from '../../i18n/appointmentMessages';
import { useAppState } from '../../store/storeContext';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';
import { AppointmentBanners } from './AppointmentBanners';

interface NoAppointmentsProps {
  onImport: () => void;
}

export const NoAppointments = ({
  onImport,
}: NoAppointmentsProps): ReactNode => {
  const navigation = useNavigation();
  const role = useAppState(state => state.data.settings.role);
  return (
    <ScrollContent>
      <AppointmentBanners />
      <EmptyState
        illustration="moon"
        title={appointmentMessages.empty.title}
        message={appointmentMessages.empty[role]}
      >
        <Button
          label={appointmentMessages.add}
          icon={Plus}
          onPress={() => navigation.navigate('AppointmentEditor', {})}
        />
        <Button
          label={appointmentMessages.importFile}
          variant="text"
          onPress={onImport}
        />
      </EmptyState>
    </ScrollContent>
  );
};
