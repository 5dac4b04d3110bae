import { useEffect } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '../../domain/common/dates';
import { showNotice } from '../components/common/Notice';
import { reminderMessages } from '../i18n/reminderMessages';
import { createLifecycleActions } from '../store/lifecycleActions';
import { useActions, useAppState, useServices } from '../store/storeContext';

/** Loads the data, and keeps the clock and the reminders current. */
export function useAppLifecycle(): void {
  const { clock } = useServices();
  const { launchApp, resumeApp, updateClock } = useActions(
    createLifecycleActions,
  );
  const hasReminderError = useAppState(state => state.hasReminderError);

  useEffect(() => {
    void launchApp();
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        void resumeApp();
      }
    });
    return () => subscription.remove();
  }, [launchApp, resumeApp]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const scheduleUpdate = (): void => {
      const delayMs = MINUTE_MS - (Date.parse(clock.getNow()) % MINUTE_MS);
      timer = setTimeout(() => {
        updateClock();
        scheduleUpdate();
      }, delayMs);
    };
    scheduleUpdate();
    return () => clearTimeout(timer);
  }, [clock, updateClock]);

  useEffect(() => {
    if (hasReminderError) {
      showNotice(reminderMessages.failed.notice, 'error');
    }
  }, [hasReminderError]);
}
