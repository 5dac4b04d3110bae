import Joi from 'joi';
import { contactMessages } from '../i18n/contactMessages';

/** Keeps the text well under the 1 MB that Android can pass to another app. */
const MAX_MESSAGE_LENGTH = 20_000;

export const MESSAGE_SCHEMA = Joi.object({
  text: Joi.string()
    .trim()
    .max(MAX_MESSAGE_LENGTH)
    .messages({ 'string.empty': contactMessages.composer.textRequired }),
});
