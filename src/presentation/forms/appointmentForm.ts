import Joi from 'joi';
import { DURATION_SCHEMA } from '../../data/schemas/durationSchema';
import {
  LONG_TEXT_SCHEMA,
  NAME_SCHEMA,
  SHORT_TEXT_SCHEMA,
} from '../../data/schemas/textSchemas';
import type { AppointmentDraft } from '../../domain/appointments/saveAppointment';
import type { Payment } from '../../domain/entities/appointment';
import type { Instant } from '../../domain/entities/time';
import type { Clock } from '../../domain/services/device';
import { appointmentMessages } from '../i18n/appointmentMessages';
import { PAYMENT_SCHEMA, type PaymentValues } from './paymentForm';

export interface AppointmentValues {
  title: string;
  counterpartName: string;
  clientId?: string;
  startAt: Instant;
  durationMin: string;
  reminderOffsetsMin: number[];
  location: string;
  ideaId?: string;
  pieceId?: string;
  payment: PaymentValues;
  notes: string;
  privateNotes: string;
}

type ValidatedAppointment = AppointmentDraft & { payment: Payment };

const messages = appointmentMessages.editor;

export function getAppointmentValues(
  draft: AppointmentDraft,
  payment: PaymentValues,
): AppointmentValues {
  return {
    title: draft.title,
    counterpartName: draft.counterpartName ?? '',
    clientId: draft.clientId,
    startAt: draft.startAt,
    durationMin: String(draft.durationMin),
    reminderOffsetsMin: draft.reminderOffsetsMin,
    location: draft.location ?? '',
    ideaId: draft.ideaId,
    pieceId: draft.pieceId,
    payment,
    notes: draft.notes ?? '',
    privateNotes: draft.privateNotes ?? '',
  };
}

/** Accepts the start of `saved` even if it is past, and its private notes even if an import made them too long. */
export function createAppointmentSchema(
  clock: Clock,
  saved?: AppointmentDraft,
): Joi.ObjectSchema<ValidatedAppointment> {
  return Joi.object({
    title: NAME_SCHEMA.required().messages({
      'any.required': messages.titleRequired,
    }),
    counterpartName: NAME_SCHEMA,
    clientId: Joi.string(),
    startAt: Joi.string().custom((startAt: Instant, helpers) =>
      startAt === saved?.startAt || startAt > clock.getNow()
        ? startAt
        : helpers.message({ custom: messages.startInPast }),
    ),
    durationMin: DURATION_SCHEMA.messages({ '*': messages.durationInvalid }),
    reminderOffsetsMin: Joi.array(),
    location: SHORT_TEXT_SCHEMA,
    ideaId: Joi.string(),
    pieceId: Joi.string(),
    payment: PAYMENT_SCHEMA,
    notes: LONG_TEXT_SCHEMA,
    privateNotes: saved?.privateNotes
      ? LONG_TEXT_SCHEMA.allow(saved.privateNotes)
      : LONG_TEXT_SCHEMA,
  });
}
