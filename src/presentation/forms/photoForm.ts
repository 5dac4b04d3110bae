import Joi from 'joi';
import { SHORT_TEXT_SCHEMA } from '../../data/schemas/textSchemas';
import type { PhotoDraft } from '../../domain/gallery/photoRecords';

export const PHOTO_SCHEMA = Joi.object<PhotoDraft>({
  takenAt: Joi.string().required(),
  caption: SHORT_TEXT_SCHEMA,
});
