import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidNotificationSetting,
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import { createEventQueue } from '../../domain/common/eventQueue';
import type { ReminderTarget } from '../../domain/entities/reminder';
import type { NotificationCenter } from '../../domain/services/notificationCenter';
import { consoleLogger } from '../consoleLogger';

/** Registers the background event handler, so it must be called while the bundle loads. */
export function createNotificationCenter(): NotificationCenter {
  const presses = createEventQueue<ReminderTarget>();
  // A cold-start press can arrive both as an event and as the initial notification.
  const pressedIds = new Set<string | undefined>();

  function handlePress(notification?: Notification): void {
    const { kind, targetId } = notification?.data ?? {};
    if (
      (kind === 'session' || kind === 'aftercare') &&
      typeof targetId === 'string' &&
      !pressedIds.has(notification?.id)
    ) {
      pressedIds.add(notification?.id);
      presses.emitEvent({ kind, targetId });
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    subscribeToPresses(listener) {
      notifee
        .getInitialNotification()
        .then(initial => handlePress(initial?.notification))
        .catch(consoleLogger.logError);
      return presses.subscribe(listener);
    },

    clearDeliveredNotifications: () => notifee.cancelDisplayedNotifications(),

    async canScheduleExactAlarms() {
      const { android } = await notifee.getNotificationSettings();
      return android.alarm !== AndroidNotificationSetting.DISABLED;
    },

    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),

    // The library's function does nothing on iOS.
    openNotificationSettings: () =>
      Platform.OS === 'ios'
        ? Linking.openSettings()
        : notifee.openNotificationSettings(),
  };
}
