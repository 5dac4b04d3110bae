import { getNoShows } from '../../src/domain/clients/clientQueries';
import { createId } from '../../src/domain/common/createId';
import {
  addDays,
  addMinutes,
  combineDateAndTime,
  getLocalDate,
} from '../../src/domain/common/dates';
import {
  EMPTY_APP_DATA,
  type AppData,
} from '../../src/domain/entities/appData';
import type { Appointment } from '../../src/domain/entities/appointment';
import type { Client } from '../../src/domain/entities/client';
import type {
  GalleryPhoto,
  TattooPiece,
} from '../../src/domain/entities/gallery';
import type { Idea, ReferenceImage } from '../../src/domain/entities/idea';
import {
  DEFAULT_SETTINGS,
  type Settings,
} from '../../src/domain/entities/settings';
import type {
  CalendarDate,
  Instant,
  TimeOfDay,
} from '../../src/domain/entities/time';
import { systemClock } from '../../src/infrastructure/systemClock';
import { createSampleImage, type Background, type Motif } from './sampleImages';

const RECORD_AGE_MIN = 20 * 24 * 60;

function getCreatedAt(): Instant {
  return addMinutes(systemClock.getNow(), -RECORD_AGE_MIN);
}

export function getRelativeDate(dayOffset: number): CalendarDate {
  return addDays(getLocalDate(systemClock.getNow()), dayOffset);
}

export function getRelativeInstant(
  dayOffset: number,
  time: TimeOfDay,
): Instant {
  return combineDateAndTime(getRelativeDate(dayOffset), time);
}

/** Derives each client's `noShowCount` from the appointments. */
export function createSeedData(
  settings: Partial<Settings>,
  collections: Partial<AppData> = {},
): AppData {
  const data = { ...EMPTY_APP_DATA, ...collections };
  return {
    ...data,
    settings: { ...DEFAULT_SETTINGS, onboarded: true, ...settings },
    clients: data.clients.map(client => ({
      ...client,
      noShowCount: getNoShows(data.appointments, client.id).length,
    })),
  };
}

export function createSampleAppointment(
  title: string,
  startAt: Instant,
  fields: Partial<Appointment>,
): Appointment {
  const id = createId();
  const updatedAt = getCreatedAt();
  return {
    id,
    uid: id,
    revisionNumber: 0,
    title,
    startAt,
    durationMin: 180,
    status: 'planned',
    reminderOffsetsMin: [1440, 60],
    remindersConfiguredAt: updatedAt,
    updatedAt,
    ...fields,
  };
}

export function createSampleClient(
  name: string,
  fields: Partial<Client> = {},
): Client {
  return {
    id: createId(),
    name,
    noShowCount: 0,
    createdAt: getCreatedAt(),
    ...fields,
  };
}

export function createSampleIdea(
  title: string,
  sortIndex: number,
  fields: Partial<Idea>,
): Idea {
  return {
    id: createId(),
    title,
    status: 'collecting',
    sortIndex,
    createdAt: getCreatedAt(),
    ...fields,
  };
}

export function createSampleReferences(
  idea: Idea,
  motifs: Motif[],
): ReferenceImage[] {
  return motifs.map((motif, sortIndex) => {
    const id = createId();
    return {
      id,
      ideaId: idea.id,
      sortIndex,
      ...createSampleImage(id, motif, 'paper'),
    };
  });
}

/** Also sets `appointment.pieceId`. */
export function createSamplePiece(
  appointment: Appointment,
  fields: Partial<TattooPiece>,
): TattooPiece {
  const { id: appointmentId, title, startAt, clientId } = appointment;
  appointment.pieceId = createId();
  return {
    id: appointment.pieceId,
    title,
    sessionDate: getLocalDate(startAt),
    appointmentId,
    clientId,
    ...fields,
  };
}

export function createSamplePhoto(
  piece: TattooPiece,
  takenAt: CalendarDate,
  motif: Motif,
  background: Background,
  caption?: string,
): GalleryPhoto {
  const id = createId();
  return {
    id,
    pieceId: piece.id,
    takenAt,
    caption,
    ...createSampleImage(id, motif, background),
  };
}
