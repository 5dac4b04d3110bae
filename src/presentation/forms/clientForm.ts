import Joi from 'joi';
import {
  LONG_TEXT_SCHEMA,
  NAME_SCHEMA,
  SHORT_TEXT_SCHEMA,
} from '../../data/schemas/textSchemas';
import type { ClientDraft } from '../../domain/clients/saveClient';
import { clientMessages } from '../i18n/clientMessages';

export const CLIENT_SCHEMA = Joi.object<ClientDraft>({
  name: NAME_SCHEMA.required().messages({
    'any.required': clientMessages.editor.nameRequired,
  }),
  contactNote: SHORT_TEXT_SCHEMA,
  notes: LONG_TEXT_SCHEMA,
});

export function getClientValues({
  name = '',
  contactNote = '',
  notes = '',
}: Partial<ClientDraft>): Required<ClientDraft> {
  return { name, contactNote, notes };
}
