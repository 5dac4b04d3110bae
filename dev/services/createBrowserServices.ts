import type { AppServices } from '../../src/appServices';
import { compareTimes } from '../../src/domain/common/dates';
import type { ReminderRequest } from '../../src/domain/services/reminderScheduler';
import { consoleLogger } from '../../src/infrastructure/consoleLogger';
import { systemClock } from '../../src/infrastructure/systemClock';
import { browserBackButton } from './browserBackButton';
import { browserDeviceSettings } from './browserDeviceSettings';
import { createBrowserDocumentServices } from './browserDocumentServices';
import type { BrowserFileStore } from './browserFileStore';
import { createBrowserImageServices } from './browserImageServices';
import { createBrowserKeyValueStore } from './browserKeyValueStore';
import { createBrowserNotifications } from './browserNotifications';
import {
  createBrowserShareSheet,
  type RecordedShareRequest,
} from './browserShareSheet';
import { BrowserGradient, BrowserTimePicker } from './browserViews';
import { createMemoryArchiver } from './memoryArchiver';

declare global {
  interface Window {
    devTools: {
      getScheduledReminders(): Pick<
        ReminderRequest,
        'id' | 'fireAt' | 'title' | 'body'
      >[];
      getShareRequests(): RecordedShareRequest[];
    };
  }
}

/** Creates the stand-ins, and exposes what they receive as `window.devTools`. */
export function createBrowserServices(
  fileStore: BrowserFileStore,
): AppServices {
  const pendingReminders = new Map<string, ReminderRequest>();
  const shareRequests: RecordedShareRequest[] = [];
  window.devTools = {
    getScheduledReminders: () =>
      Array.from(pendingReminders.values(), ({ id, fireAt, title, body }) => ({
        id,
        fireAt,
        title,
        body,
      })).sort((first, second) => compareTimes(first.fireAt, second.fireAt)),
    getShareRequests: () => [...shareRequests],
  };

  return {
    keyValueStore: createBrowserKeyValueStore(fileStore),
    ...createBrowserNotifications(pendingReminders),
    fileStore,
    ...createBrowserImageServices(fileStore),
    ...createBrowserDocumentServices(fileStore),
    archiver: createMemoryArchiver(fileStore),
    shareSheet: createBrowserShareSheet(fileStore, shareRequests),
    clipboard: { copyText: text => navigator.clipboard.writeText(text) },
    clock: systemClock,
    deviceSettings: browserDeviceSettings,
    backButton: browserBackButton,
    logger: consoleLogger,
    timePicker: { presentation: 'inline', View: BrowserTimePicker },
    HorizontalGradient: BrowserGradient,
  };
}
