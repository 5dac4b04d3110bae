import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { createLifecycleActions } from '../store/lifecycleActions';
import { useActions, useServices } from '../store/storeContext';

/** Opens the session or plan of a pressed notification, or its list if that was deleted. */
export function useNotificationPresses(): void {
  const navigation = useNavigation();
  const { notificationCenter } = useServices();
  const { hasReminderTarget } = useActions(createLifecycleActions);

  useEffect(
    () =>
      notificationCenter.subscribeToPresses(target => {
        const isSession = target.kind === 'session';
        if (!hasReminderTarget(target)) {
          navigation.navigate(
            'Home',
            { screen: isSession ? 'Appointments' : 'Aftercare' },
            { pop: true },
          );
        } else if (isSession) {
          navigation.navigate('AppointmentDetail', {
            appointmentId: target.targetId,
          });
        } else {
          navigation.navigate('PlanDetail', { planId: target.targetId });
        }
      }),
    [hasReminderTarget, navigation, notificationCenter],
  );
}
