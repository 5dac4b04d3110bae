import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { TimeOfDay } from './domain/entities/time';
import type { Archiver } from './domain/services/archiver';
import type {
  BackButton,
  Clock,
  DeviceSettings,
  Logger,
} from './domain/services/device';
import type {
  DocumentPicker,
  IncomingFiles,
} from './domain/services/documents';
import type { FileStore } from './domain/services/fileStore';
import type { ImagePicker, ImageResizer } from './domain/services/images';
import type { KeyValueStore } from './domain/services/keyValueStore';
import type { NotificationCenter } from './domain/services/notificationCenter';
import type { ReminderScheduler } from './domain/services/reminderScheduler';
import type { Clipboard, ShareSheet } from './domain/services/sharing';

export interface HorizontalGradientProps {
  colors: string[];
  style?: StyleProp<ViewStyle>;
}

export interface TimePickerProps {
  value: TimeOfDay;
  uses24HourClock: boolean;
  onChange: (value: TimeOfDay) => void;
  onDismiss: () => void;
}

export interface TimePicker {
  /** A `dialog` presents itself and reports one value; an `inline` view reports every change. */
  presentation: 'dialog' | 'inline';
  View: ComponentType<TimePickerProps>;
}

/** Everything that an entry point hands to `App`. */
export interface AppServices {
  keyValueStore: KeyValueStore;
  reminderScheduler: ReminderScheduler;
  notificationCenter: NotificationCenter;
  fileStore: FileStore;
  imagePicker: ImagePicker;
  imageResizer: ImageResizer;
  documentPicker: DocumentPicker;
  incomingFiles: IncomingFiles;
  archiver: Archiver;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  clock: Clock;
  deviceSettings: DeviceSettings;
  backButton: BackButton;
  logger: Logger;
  timePicker: TimePicker;
  HorizontalGradient: ComponentType<HorizontalGradientProps>;
}
