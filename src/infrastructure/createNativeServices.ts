import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { AppServices } from '../appServices';
import { archiveServices } from './archiveServices';
import { backButton } from './backButton';
import { clipboard } from './clipboard';
import { consoleLogger } from './consoleLogger';
import { deviceSettings } from './deviceSettings';
import { createDocumentServices } from './documents/documentServices';
import { fileStore } from './fileStore';
import { HorizontalGradient } from './HorizontalGradient';
import { imageServices } from './images/imageServices';
import { createNotificationCenter } from './notifications/notificationCenter';
import { createReminderScheduler } from './notifications/reminderScheduler';
import { shareSheet } from './shareSheet';
import { systemClock } from './systemClock';
import { timePicker } from './timePicker';

/** Changing this name would leave every user's data behind. */
const DATABASE_NAME = 'stipple';

export function createNativeServices(): AppServices {
  return {
    keyValueStore: createAsyncStorage(DATABASE_NAME),
    reminderScheduler: createReminderScheduler(),
    notificationCenter: createNotificationCenter(),
    fileStore,
    ...imageServices,
    ...createDocumentServices(),
    ...archiveServices,
    shareSheet,
    clipboard,
    clock: systemClock,
    deviceSettings,
    backButton,
    logger: consoleLogger,
    timePicker,
    HorizontalGradient,
  };
}
