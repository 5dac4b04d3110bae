import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { AppServices } from '../appServices';
import { archiver } from './archiver';
import { backButton } from './backButton';
import { clipboard } from './clipboard';
import { consoleLogger } from './consoleLogger';
import { deviceSettings } from './deviceSettings';
import { documentPicker } from './documents/documentPicker';
import { createIncomingFiles } from './documents/incomingFiles';
import { fileStore } from './fileStore';
import { HorizontalGradient } from './HorizontalGradient';
import { imagePicker } from './images/imagePicker';
import { imageResizer } from './images/imageResizer';
import { createNotificationCenter } from './notifications/notificationCenter';
import { createReminderScheduler } from './notifications/reminderScheduler';
import { shareSheet } from './shareSheet';
import { systemClock } from './systemClock';
import { timePicker } from './timePicker';

/** Changing this name makes existing installations open an empty database. */
const DATABASE_NAME = 'stipple';

export function createNativeServices(): AppServices {
  return {
    keyValueStore: createAsyncStorage(DATABASE_NAME),
    reminderScheduler: createReminderScheduler(),
    notificationCenter: createNotificationCenter(),
    fileStore,
    imagePicker,
    imageResizer,
    documentPicker,
    incomingFiles: createIncomingFiles(),
    archiver,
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
