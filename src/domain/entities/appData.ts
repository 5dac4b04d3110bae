import type { AftercarePlan, AftercareStepLog } from './aftercare';
import type { Appointment } from './appointment';
import type { Client } from './client';
import type { GalleryPhoto, TattooPiece } from './gallery';
import type { Idea, ReferenceImage } from './idea';
import type { Reminder } from './reminder';
import { DEFAULT_SETTINGS, type Settings } from './settings';

/** Everything the app stores. It is immutable: an unchanged record or collection keeps its reference. */
export interface AppData {
  settings: Settings;
  clients: readonly Client[];
  appointments: readonly Appointment[];
  reminders: readonly Reminder[];
  ideas: readonly Idea[];
  referenceImages: readonly ReferenceImage[];
  pieces: readonly TattooPiece[];
  photos: readonly GalleryPhoto[];
  plans: readonly AftercarePlan[];
  stepLogs: readonly AftercareStepLog[];
}

export type CollectionName = Exclude<keyof AppData, 'settings'>;

export const EMPTY_APP_DATA: AppData = {
  settings: DEFAULT_SETTINGS,
  clients: [],
  appointments: [],
  reminders: [],
  ideas: [],
  referenceImages: [],
  pieces: [],
  photos: [],
  plans: [],
  stepLogs: [],
};

export const COLLECTION_NAMES = Object.keys(EMPTY_APP_DATA).filter(
  (key): key is CollectionName => key !== 'settings',
);
