import { Linking } from 'react-native';
import notifee, {
  AndroidNotificationSetting,
  EventType,
} from 'react-native-notify-kit';
import { createNotificationCenter } from './notificationCenter';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const target = { kind: 'session', targetId: 'a' };
const notification = { id: 'r', data: target };

async function collectPresses({
  initialNotification = null,
  backgroundEventType,
}) {
  notifee.getInitialNotification.mockResolvedValue(initialNotification);
  const center = createNotificationCenter();
  const [handleBackgroundEvent] = notifee.onBackgroundEvent.mock.lastCall;
  await handleBackgroundEvent({
    type: backgroundEventType,
    detail: { notification },
  });

  const presses = [];
  center.subscribeToPresses(press => presses.push(press));
  await new Promise(setImmediate);
  return presses;
}

test('holds a background press until the app subscribes', async () => {
  await expect(
    collectPresses({ backgroundEventType: EventType.PRESS }),
  ).resolves.toEqual([target]);
});

test('reports the notification that launched the app', async () => {
  await expect(
    collectPresses({ initialNotification: { notification } }),
  ).resolves.toEqual([target]);
});

test('reports a press once if it arrives both ways', async () => {
  await expect(
    collectPresses({
      initialNotification: { notification },
      backgroundEventType: EventType.PRESS,
    }),
  ).resolves.toEqual([target]);
});

test('ignores a delivery', async () => {
  await expect(
    collectPresses({ backgroundEventType: EventType.DELIVERED }),
  ).resolves.toEqual([]);
});

test('reports disabled exact alarms', async () => {
  notifee.getNotificationSettings.mockResolvedValue({
    android: { alarm: AndroidNotificationSetting.DISABLED },
  });

  await expect(
    createNotificationCenter().canScheduleExactAlarms(),
  ).resolves.toBe(false);
});

test('opens the app’s settings on iOS', async () => {
  await createNotificationCenter().openNotificationSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
