import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
  type AndroidChannel,
} from 'react-native-notify-kit';
import type { ReminderKind } from '../../domain/entities/reminder';
import type {
  NotificationPermission,
  ReminderScheduler,
} from '../../domain/services/reminderScheduler';

const CHANNELS: (AndroidChannel & { id: ReminderKind })[] = [
  {
    id: 'session',
    name: 'Session reminders',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  {
    id: 'aftercare',
    name: 'Aftercare reminders',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
];

const ICON_COLOR = '#D4A843';

/** The library throws for a timestamp that is not in the future. */
const MIN_LEAD_TIME_MS = 2000;

/** Android parses the title and the body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text
        .replaceAll('&', '&amp;')
        .replaceAll('<', '&lt;')
        .replaceAll('>', '&gt;')
    : text;
}

async function getAppPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED
    ? 'denied'
    : 'granted';
}

export function createReminderScheduler(): ReminderScheduler {
  let hasChannels = false;

  async function createChannels(): Promise<void> {
    if (!hasChannels) {
      await notifee.createChannels(CHANNELS);
      hasChannels = true;
    }
  }

  async function getPermission(): Promise<NotificationPermission> {
    const permission = await getAppPermission();
    if (permission !== 'granted') {
      return permission;
    }
    await createChannels();
    const blockedStates = await Promise.all(
      CHANNELS.map(({ id }) => notifee.isChannelBlocked(id)),
    );
    if (blockedStates.every(Boolean)) {
      return 'denied';
    }
    return blockedStates.some(Boolean) ? 'partial' : 'granted';
  }

  return {
    async scheduleReminder({ id, kind, targetId, fireAt, title, body }) {
      await createChannels();
      if (
        (await getAppPermission()) !== 'granted' ||
        (await notifee.isChannelBlocked(kind))
      ) {
        return 'denied';
      }
      const timestamp = Date.parse(fireAt);
      if (timestamp < Date.now() + MIN_LEAD_TIME_MS) {
        return 'skipped';
      }
      await notifee.createTriggerNotification(
        {
          id,
          title: escapeText(title),
          body: escapeText(body),
          data: { kind, targetId },
          android: {
            channelId: kind,
            smallIcon: 'ic_notification',
            color: ICON_COLOR,
            pressAction: { id: 'default' },
          },
          ios: { sound: 'default' },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp,
          alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
        },
      );
      return 'scheduled';
    },

    cancelReminder: id => notifee.cancelTriggerNotification(id),
    cancelAllReminders: () => notifee.cancelTriggerNotifications(),
    getPermission,

    async requestPermission() {
      await notifee.requestPermission();
      return getPermission();
    },
  };
}
