import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { useRunAction } from '../../hooks/useRunAction';
import { commonMessages } from '../../i18n/commonMessages';
import { reminderMessages } from '../../i18n/reminderMessages';
import { createLifecycleActions } from '../../store/lifecycleActions';
import { createSettingsActions } from '../../store/settingsActions';
import { useActions, useAppState, useServices } from '../../store/storeContext';
import { Banner, type BannerAction } from '../common/Banner';

/** Explains the most serious reason for which reminders may not arrive. */
export const ReminderBanner = (): ReactNode => {
  const permission = useAppState(state => state.notificationPermission);
  const hasReminderError = useAppState(state => state.hasReminderError);
  const isTimeZoneStale = useAppState(state => state.isTimeZoneStale);
  const canScheduleExactAlarms = useAppState(
    state => state.canScheduleExactAlarms,
  );
  const { requestNotificationPermission } = useActions(createSettingsActions);
  const { resumeApp } = useActions(createLifecycleActions);
  const { openNotificationSettings, openExactAlarmSettings } =
    useServices().notificationCenter;
  const runAction = useRunAction();
  const { off, failed, inexact, staleTimeZone } = reminderMessages;

  const createAction = (
    label: string,
    action: () => Promise<void>,
  ): BannerAction => ({
    label,
    onPress: () =>
      runAction(action, { failure: reminderMessages.settingsFailed }),
  });

  if (permission === 'undetermined') {
    return (
      <Banner
        icon={BellOff}
        title={off.title}
        message={off.message}
        action={createAction(off.allow, requestNotificationPermission)}
      />
    );
  }
  if (permission === 'denied' || permission === 'partial') {
    return (
      <Banner
        icon={BellOff}
        title={permission === 'denied' ? off.title : off.partialTitle}
        message={off.message}
        action={createAction(
          commonMessages.openSettings,
          openNotificationSettings,
        )}
      />
    );
  }
  if (hasReminderError) {
    return (
      <Banner
        icon={BellOff}
        tone="error"
        title={failed.title}
        message={failed.message}
        action={createAction(commonMessages.retry, resumeApp)}
      />
    );
  }
  if (isTimeZoneStale) {
    return <Banner icon={Globe} {...staleTimeZone} />;
  }
  if (!canScheduleExactAlarms) {
    return (
      <Banner
        icon={AlarmClock}
        title={inexact.title}
        message={inexact.message}
        action={createAction(inexact.action, openExactAlarmSettings)}
      />
    );
  }
  return null;
};
