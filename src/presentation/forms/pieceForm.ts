import Joi from 'joi';
import { NAME_SCHEMA } from '../../data/schemas/textSchemas';
import type { TattooPiece } from '../../domain/entities/gallery';
import type { StoredImage } from '../../domain/entities/image';
import type { PieceDraft } from '../../domain/gallery/pieceRecords';
import { galleryMessages } from '../i18n/galleryMessages';

export interface PieceValues extends PieceDraft {
  /** The first photos of a new piece. */
  images: StoredImage[];
}

export function getPieceValues(piece?: TattooPiece): PieceValues {
  return {
    title: piece?.title ?? '',
    clientId: piece?.clientId,
    placement: piece?.placement,
    sessionDate: piece?.sessionDate,
    healedAt: piece?.healedAt,
    images: [],
  };
}

export const PIECE_SCHEMA = Joi.object<PieceValues>({
  title: NAME_SCHEMA.required().messages({
    'any.required': galleryMessages.editor.titleRequired,
  }),
  clientId: Joi.string(),
  placement: Joi.string(),
  sessionDate: Joi.string(),
  healedAt: Joi.string(),
  images: Joi.array(),
});
