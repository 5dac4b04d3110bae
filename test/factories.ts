import { createId } from '../src/domain/common/createId';
import { EMPTY_APP_DATA } from '../src/domain/entities/appData';
import { DEFAULT_SETTINGS } from '../src/domain/entities/settings';

/** Monday 1 March 2027, 10:00 in Berlin. */
export const NOW = '2027-03-01T09:00:00.000Z';

export const LOCALE = {
  uses24HourClock: true,
  firstWeekday: 1,
  currencyCode: 'EUR',
  decimalSeparator: '.',
  groupingSeparator: ',',
};

/** Converts a local `YYYY-MM-DD HH:mm` to an instant. */
export function parseLocalTime(localTime) {
  return new Date(localTime.replace(' ', 'T')).toISOString();
}

export function createAppData({ settings = {}, ...collections } = {}) {
  return {
    ...EMPTY_APP_DATA,
    ...collections,
    settings: { ...DEFAULT_SETTINGS, onboarded: true, ...settings },
  };
}

/** Starts on Wednesday 10 March 2027, 14:00 in Berlin. */
export function createAppointment(fields = {}) {
  const id = fields.id ?? createId();
  return {
    id,
    uid: id,
    revisionNumber: 0,
    title: 'Fern forearm',
    startAt: '2027-03-10T13:00:00.000Z',
    durationMin: 180,
    status: 'planned',
    reminderOffsetsMin: [1440, 60],
    remindersConfiguredAt: '2027-01-01T00:00:00.000Z',
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...fields,
  };
}

export function createClient(fields = {}) {
  return {
    id: createId(),
    name: 'Test Client',
    noShowCount: 0,
    createdAt: NOW,
    ...fields,
  };
}

export function createIdea(fields = {}) {
  return {
    id: createId(),
    title: 'Mountain diamond',
    status: 'collecting',
    sortIndex: 0,
    createdAt: NOW,
    ...fields,
  };
}

function createImageRecord(id = createId()) {
  return {
    id,
    fileUri: `${id}.jpg`,
    thumbnailUri: `${id}-thumbnail.jpg`,
    width: 1200,
    height: 1600,
  };
}

export function createReferenceImage(fields) {
  return { ...createImageRecord(fields.id), sortIndex: 0, ...fields };
}

export function createPiece(fields = {}) {
  return { id: createId(), title: 'Mandala shoulder', ...fields };
}

export function createPhoto(fields) {
  return { ...createImageRecord(fields.id), takenAt: '2027-03-01', ...fields };
}

export function createPlan(fields) {
  return {
    id: createId(),
    templateId: 'standard-1',
    startDate: '2027-03-01',
    reminderTime: '19:00',
    state: 'active',
    ...fields,
  };
}
