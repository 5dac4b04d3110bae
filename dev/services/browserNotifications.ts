import { createEventQueue } from '../../src/domain/common/eventQueue';
import type { ReminderTarget } from '../../src/domain/entities/reminder';
import type { NotificationCenter } from '../../src/domain/services/notificationCenter';
import type {
  NotificationPermission,
  ReminderRequest,
  ReminderScheduler,
} from '../../src/domain/services/reminderScheduler';
import { grantPermission, isPermissionDenied } from './previewConditions';
import { showSystemPanel } from './systemPanel';

const POLL_INTERVAL_MS = 1000;

async function getPermission(): Promise<NotificationPermission> {
  return isPermissionDenied('notifications') ? 'denied' : 'granted';
}

async function showSystemSettings(permissionName: string): Promise<void> {
  const handleAllow = (): void => {
    grantPermission(permissionName);
    // react-native-web reports this event as a return to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  };
  showSystemPanel({
    title: 'System settings',
    action: { label: `Allow ${permissionName}`, onClick: handleAllow },
  });
}

export function createBrowserNotifications(
  pendingReminders: Map<string, ReminderRequest>,
): {
  reminderScheduler: ReminderScheduler;
  notificationCenter: NotificationCenter;
} {
  const presses = createEventQueue<ReminderTarget>();

  setInterval(() => {
    for (const reminder of pendingReminders.values()) {
      if (Date.parse(reminder.fireAt) <= Date.now()) {
        pendingReminders.delete(reminder.id);
        showSystemPanel({
          title: reminder.title,
          content: reminder.body,
          position: 'top',
          action: { label: 'Open', onClick: () => presses.emitEvent(reminder) },
        });
      }
    }
  }, POLL_INTERVAL_MS);

  return {
    reminderScheduler: {
      async scheduleReminder(request) {
        if (isPermissionDenied('notifications')) {
          return 'denied';
        }
        pendingReminders.set(request.id, request);
        return 'scheduled';
      },
      async cancelReminder(id) {
        pendingReminders.delete(id);
      },
      cancelAllReminders: async () => pendingReminders.clear(),
      getPermission,
      requestPermission: getPermission,
    },
    notificationCenter: {
      subscribeToPresses: presses.subscribe,
      clearDeliveredNotifications: async () =>
        document
          .querySelectorAll('.system-panel.top')
          .forEach(panel => panel.remove()),
      canScheduleExactAlarms: async () => !isPermissionDenied('alarms'),
      openExactAlarmSettings: () => showSystemSettings('alarms'),
      openNotificationSettings: () => showSystemSettings('notifications'),
    },
  };
}
