import { useNavigation } from '@react-navigation/native';
import Droplets from 'lucide-react-native/icons/droplets';
import type { ReactNode } from 'react';
import { findAppointmentPlan } from '../../../domain/aftercare/planQueries';
import type { Appointment } from '../../../domain/entities/appointment';
import { aftercareMessages } from '../../i18n/aftercareMessages';
import { useAppState } from '../../store/storeContext';
import { Button } from '../common/Button';

interface StartAftercareButtonProps {
  appointment: Appointment;
}

export const StartAftercareButton = ({
  appointment,
}: StartAftercareButtonProps): ReactNode => {
  const navigation = useNavigation();
  const plan = useAppState(state =>
    findAppointmentPlan(state.data.plans, appointment.id),
  );
  const handlePress = (): void => {
    if (plan) {
      navigation.navigate('PlanDetail', { planId: plan.id });
    } else {
      navigation.navigate('StartPlan', { appointmentId: appointment.id });
    }
  };

  return (
    <Button
      label={plan ? aftercareMessages.open : aftercareMessages.start}
      icon={Droplets}
      onPress={handlePress}
    />
  );
};
