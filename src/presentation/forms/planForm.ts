import Joi from 'joi';
import { LONG_TEXT_SCHEMA, NAME_SCHEMA } from '../../data/schemas/textSchemas';
import type { PlanOptions } from '../../domain/aftercare/planRecords';
import type { PlanDraft } from '../../domain/aftercare/startPlan';
import { planMessages } from '../i18n/planMessages';

const OPTION_SCHEMAS = {
  reminderTime: Joi.string(),
  artistInstructions: LONG_TEXT_SCHEMA,
  dressingDayCount: Joi.number(),
};

export const PLAN_OPTIONS_SCHEMA = Joi.object<PlanOptions>(OPTION_SCHEMAS);

export const PLAN_DRAFT_SCHEMA = Joi.object<PlanDraft>({
  ...OPTION_SCHEMAS,
  appointmentId: Joi.string(),
  clientId: Joi.string(),
  pieceId: Joi.string(),
  pieceTitle: NAME_SCHEMA.required().messages({
    'any.required': planMessages.editor.pieceTitleRequired,
  }),
  templateId: Joi.string(),
  startDate: Joi.string(),
});

export const DAY_NOTE_SCHEMA = Joi.object<{ note?: string }>({
  note: LONG_TEXT_SCHEMA,
});
