import { TextInput, View } from 'react-native';
import { createMemoryArchiver } from '../../dev/services/memoryArchiver';
import { createMemoryFileStore } from '../../dev/services/memoryFileStore';
import { createEventQueue } from '../../src/domain/common/eventQueue';
import { systemClock } from '../../src/infrastructure/systemClock';
import { LOCALE } from '../factories';
import { createFakeDocumentServices } from './fakeDocumentServices';
import { createFakeImageServices } from './fakeImageServices';
import { createFakeKeyValueStore } from './fakeKeyValueStore';
import { createFakeReminderScheduler } from './fakeReminderScheduler';

const FakeTimePicker = ({ value, onChange }) => (
  <TextInput aria-label="Time picker" value={value} onChangeText={onChange} />
);

function createFakeNotificationCenter() {
  const presses = createEventQueue();
  return {
    pressNotification: presses.emitEvent,
    subscribeToPresses: presses.subscribe,
    clearDeliveredNotifications: jest.fn().mockResolvedValue(undefined),
    canScheduleExactAlarms: jest.fn().mockResolvedValue(true),
    openExactAlarmSettings: jest.fn().mockResolvedValue(undefined),
    openNotificationSettings: jest.fn().mockResolvedValue(undefined),
  };
}

function createFakeShareSheet(fileStore) {
  const requests = [];
  return {
    requests,
    openShareSheet: jest.fn(async request => {
      const unshareablePath = request.filePaths?.find(
        path =>
          !path.startsWith(fileStore.cacheDirectory) ||
          !fileStore.files.has(path),
      );
      if (unshareablePath) {
        throw new Error(
          `${unshareablePath} is not a file in the cache directory`,
        );
      }
      requests.push(request);
    }),
  };
}

function createFakeBackButton() {
  const listeners = new Set();
  return {
    pressBack: () => [...listeners].at(-1)?.(),
    interceptPresses(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** The clock follows Jest's fake timers. */
export function createFakeServices({
  fileStore = createMemoryFileStore(),
} = {}) {
  return {
    keyValueStore: createFakeKeyValueStore(),
    reminderScheduler: createFakeReminderScheduler(),
    notificationCenter: createFakeNotificationCenter(),
    fileStore,
    ...createFakeImageServices(fileStore),
    ...createFakeDocumentServices(fileStore),
    archiver: createMemoryArchiver(fileStore),
    shareSheet: createFakeShareSheet(fileStore),
    clipboard: { copyText: jest.fn().mockResolvedValue(undefined) },
    clock: systemClock,
    deviceSettings: {
      getLocale: jest.fn(() => LOCALE),
      isTimeZoneStale: jest.fn(() => false),
    },
    backButton: createFakeBackButton(),
    logger: { logError: jest.fn() },
    timePicker: { presentation: 'inline', View: FakeTimePicker },
    HorizontalGradient: View,
  };
}
