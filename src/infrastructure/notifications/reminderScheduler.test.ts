import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';
import { NOW } from '../../../test/factories';
import { createReminderScheduler } from './reminderScheduler';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const request = {
  id: 'r',
  kind: 'session',
  targetId: 'a',
  fireAt: '2027-03-09T13:00:00.000Z',
  title: 'Rose <b> & dagger',
  body: 'Session',
};

function setAuthorizationStatus(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);
  notifee.isChannelBlocked.mockResolvedValue(false);
});

test('creates an exact one-shot trigger in milliseconds', async () => {
  await createReminderScheduler().scheduleReminder(request);

  expect(notifee.createTriggerNotification.mock.lastCall[1]).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: 1804597200000,
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
});

test.each([
  ['android', 'Rose &lt;b&gt; &amp; dagger'],
  ['ios', 'Rose <b> & dagger'],
])('on %s, passes the title as %s', async (platform, expectedTitle) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createReminderScheduler().scheduleReminder(request);

  expect(notifee.createTriggerNotification.mock.lastCall[0].title).toBe(
    expectedTitle,
  );
});

test('skips a fireAt that is not in the future', async () => {
  await expect(
    createReminderScheduler().scheduleReminder({ ...request, fireAt: NOW }),
  ).resolves.toBe('skipped');
});

test('returns denied without permission', async () => {
  setAuthorizationStatus(AuthorizationStatus.DENIED);

  await expect(
    createReminderScheduler().scheduleReminder(request),
  ).resolves.toBe('denied');
});

test('reports NOT_DETERMINED as undetermined', async () => {
  setAuthorizationStatus(AuthorizationStatus.NOT_DETERMINED);

  await expect(createReminderScheduler().getPermission()).resolves.toBe(
    'undetermined',
  );
});

test.each([
  [[], 'granted'],
  [['aftercare'], 'partial'],
  [['aftercare', 'session'], 'denied'],
])(
  'reports blocked channels %j as %s',
  async (blockedIds, expectedPermission) => {
    notifee.isChannelBlocked.mockImplementation(async id =>
      blockedIds.includes(id),
    );

    await expect(createReminderScheduler().getPermission()).resolves.toBe(
      expectedPermission,
    );
  },
);

test('keeps delivered notifications when cancelling all reminders', async () => {
  await createReminderScheduler().cancelAllReminders();

  expect(notifee.cancelTriggerNotifications).toHaveBeenCalledTimes(1);
  expect(notifee.cancelAllNotifications).not.toHaveBeenCalled();
});
