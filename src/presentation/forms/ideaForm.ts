import Joi from 'joi';
import { LONG_TEXT_SCHEMA, NAME_SCHEMA } from '../../data/schemas/textSchemas';
import {
  MAX_SIZE_CM,
  MIN_SIZE_CM,
  type Idea,
} from '../../domain/entities/idea';
import type { IdeaDraft } from '../../domain/ideas/ideaRecords';
import type { ReferenceDraft } from '../../domain/ideas/referenceRecords';
import { ideaMessages } from '../i18n/ideaMessages';
import { sizeMessages } from '../i18n/sizeMessages';

/** Matches `14`, `14.0`, `14,0` and `14 cm`. */
const SIZE_PATTERN = /^(\d+)(?:[.,]0{0,2})?\s*(?:cm)?$/i;

interface IdeaValues extends Omit<IdeaDraft, 'description' | 'sizeCm'> {
  description: string;
  sizeCm: string;
}

/** Returns undefined unless `text` is a whole number from `MIN_SIZE_CM` to `MAX_SIZE_CM`. */
export function parseSize(text: string): number | undefined {
  const sizeCm = Number(SIZE_PATTERN.exec(text.trim())?.[1]);
  return sizeCm >= MIN_SIZE_CM && sizeCm <= MAX_SIZE_CM ? sizeCm : undefined;
}

/** `status` stays undefined until the user chooses one. */
export function getIdeaValues(
  idea: Idea | undefined,
  references: readonly ReferenceDraft[],
): IdeaValues {
  return {
    title: idea?.title ?? '',
    description: idea?.description ?? '',
    placement: idea?.placement,
    sizeCm: String(idea?.sizeCm ?? ''),
    style: idea?.style,
    status: undefined,
    references,
  };
}

export const IDEA_SCHEMA: Joi.ObjectSchema<IdeaDraft> = Joi.object({
  title: NAME_SCHEMA.required().messages({
    'any.required': ideaMessages.editor.titleRequired,
  }),
  description: LONG_TEXT_SCHEMA,
  placement: Joi.string(),
  sizeCm: Joi.string()
    .trim()
    .empty('')
    .custom(
      (text: string, helpers) =>
        parseSize(text) ?? helpers.message({ custom: sizeMessages.invalid }),
    ),
  style: Joi.string(),
  status: Joi.string(),
  references: Joi.array(),
});
