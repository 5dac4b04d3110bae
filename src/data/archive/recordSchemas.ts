import Joi from 'joi';
import type { UserCollectionName } from '../../domain/backup/userRecords';
import {
  PLAN_STATES,
  type AftercarePlan,
  type AftercareStepLog,
} from '../../domain/entities/aftercare';
import {
  APPOINTMENT_STATUSES,
  DEPOSIT_STATUSES,
  type Appointment,
} from '../../domain/entities/appointment';
import type { Client } from '../../domain/entities/client';
import type { GalleryPhoto, TattooPiece } from '../../domain/entities/gallery';
import {
  IDEA_STATUSES,
  MAX_SIZE_CM,
  MIN_SIZE_CM,
  type Idea,
  type ReferenceImage,
} from '../../domain/entities/idea';
import { ROLES, type Settings } from '../../domain/entities/settings';
import { DURATION_SCHEMA } from '../schemas/durationSchema';
import {
  CALENDAR_DATE,
  COUNT,
  CURRENCY_CODE,
  ID,
  INSTANT,
  REMINDER_OFFSETS,
  TEXT,
  TIME_OF_DAY,
  createEnumSchema,
} from './fieldSchemas';

/** A record is never split over storage values. At 3 bytes per character, this is below Android's 2 MB. */
const MAX_RECORD_LENGTH = 500_000;

/** `fields` must name every field of `Entity`, so that a new one fails the type check instead of being dropped by a restore. */
function createRecordSchema<Entity>(
  fields: Record<keyof Entity, Joi.Schema>,
): Joi.ObjectSchema<Entity> {
  return Joi.object(fields)
    .custom((record, { error }) =>
      JSON.stringify(record).length <= MAX_RECORD_LENGTH
        ? record
        : error('any.invalid'),
    )
    .required();
}

const IMAGE_FIELDS = {
  id: ID.required(),
  fileUri: Joi.string().required(),
  thumbnailUri: Joi.string().required(),
  width: Joi.number().min(1).required(),
  height: Joi.number().min(1).required(),
};

export const SETTINGS_SCHEMA = createRecordSchema<Settings>({
  role: createEnumSchema(ROLES).required(),
  displayName: TEXT,
  defaultOffsetsMin: REMINDER_OFFSETS.required(),
  quietStart: TIME_OF_DAY.required(),
  quietEnd: TIME_OF_DAY.required(),
  onboarded: Joi.boolean().required(),
  messageFooterText: TEXT,
  aftercareInstructions: TEXT,
  currencyCode: CURRENCY_CODE,
  lastExportedAt: INSTANT,
  firstUnexportedChangeAt: INSTANT,
  exportSuggestionDismissedAt: INSTANT,
});

export const RECORD_SCHEMAS: Record<UserCollectionName, Joi.ObjectSchema> = {
  clients: createRecordSchema<Client>({
    id: ID.required(),
    name: Joi.string().required(),
    contactNote: TEXT,
    notes: TEXT,
    noShowCount: COUNT,
    createdAt: INSTANT.required(),
  }),
  appointments: createRecordSchema<Appointment>({
    id: ID.required(),
    title: TEXT.required(),
    startAt: INSTANT.required(),
    durationMin: DURATION_SCHEMA.required(),
    location: TEXT,
    counterpartName: TEXT,
    clientId: ID,
    ideaId: ID,
    pieceId: ID,
    notes: TEXT,
    privateNotes: TEXT,
    status: createEnumSchema(APPOINTMENT_STATUSES).required(),
    reminderOffsetsMin: REMINDER_OFFSETS.required(),
    remindersConfiguredAt: INSTANT.required(),
    completedPreparationKeys: Joi.array().items(ID),
    reminderSentAt: INSTANT,
    clientConfirmedAt: INSTANT,
    priceMinorUnits: COUNT,
    depositMinorUnits: COUNT,
    depositStatus: createEnumSchema(DEPOSIT_STATUSES),
    currencyCode: CURRENCY_CODE,
    uid: ID.required(),
    revisionNumber: COUNT.required(),
    importedFrom: TEXT,
    importedRevisionNumber: COUNT,
    importedNotes: TEXT,
    aftercareInstructions: TEXT,
    updatedAt: INSTANT.required(),
  })
    .with('priceMinorUnits', 'currencyCode')
    .with('depositMinorUnits', ['currencyCode', 'depositStatus']),
  ideas: createRecordSchema<Idea>({
    id: ID.required(),
    title: TEXT.required(),
    description: TEXT,
    placement: TEXT,
    sizeCm: Joi.number().integer().min(MIN_SIZE_CM).max(MAX_SIZE_CM),
    style: TEXT,
    status: createEnumSchema(IDEA_STATUSES).required(),
    sortIndex: Joi.number().required(),
    createdAt: INSTANT.required(),
  }),
  referenceImages: createRecordSchema<ReferenceImage>({
    ...IMAGE_FIELDS,
    ideaId: ID.required(),
    sortIndex: Joi.number().required(),
  }),
  pieces: createRecordSchema<TattooPiece>({
    id: ID.required(),
    title: TEXT.required(),
    placement: TEXT,
    sessionDate: CALENDAR_DATE,
    appointmentId: ID,
    clientId: ID,
    healedAt: INSTANT,
  }),
  photos: createRecordSchema<GalleryPhoto>({
    ...IMAGE_FIELDS,
    pieceId: ID.required(),
    takenAt: CALENDAR_DATE.required(),
    caption: TEXT,
  }),
  plans: createRecordSchema<AftercarePlan>({
    id: ID.required(),
    pieceId: ID.required(),
    appointmentId: ID,
    templateId: ID.required(),
    startDate: CALENDAR_DATE.required(),
    reminderTime: TIME_OF_DAY.required(),
    state: createEnumSchema(PLAN_STATES).required(),
    artistInstructions: TEXT,
    dressingDayCount: COUNT,
  }),
  stepLogs: createRecordSchema<AftercareStepLog>({
    id: ID.required(),
    planId: ID.required(),
    stepKey: ID.required(),
    dueDate: CALENDAR_DATE.required(),
    doneAt: INSTANT,
    note: TEXT,
  }),
};
