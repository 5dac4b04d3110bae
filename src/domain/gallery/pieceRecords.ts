import { findById, getById, upsertRecord } from '../common/records';
import type { AppData } from '../entities/appData';
import type { TattooPiece } from '../entities/gallery';
import type { Instant } from '../entities/time';

export type PieceDraft = Omit<TattooPiece, 'id'>;

/** Creates the piece `id`, or edits it if it exists. A field that `draft` omits keeps its value. */
export function savePiece(
  data: AppData,
  id: string,
  draft: PieceDraft,
): AppData {
  const piece = { ...findById(data.pieces, id), ...draft, id };
  return { ...data, pieces: upsertRecord(data.pieces, piece) };
}

/** An undefined `healedAt` marks the piece as still healing. */
export function setHealedAt(
  data: AppData,
  id: string,
  healedAt: Instant | undefined,
): AppData {
  return savePiece(data, id, { ...getById(data.pieces, id), healedAt });
}
