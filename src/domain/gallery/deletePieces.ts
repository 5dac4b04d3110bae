import { deletePlans } from '../aftercare/deletePlans';
import { removeRecords, updateRecords } from '../common/records';
import type { AppData } from '../entities/appData';

/** Deletes the pieces with their photos and plans, and unlinks their appointments. */
export function deletePieces(
  data: AppData,
  pieceIds: readonly string[],
): AppData {
  const isLinked = ({ pieceId }: { pieceId?: string }): boolean =>
    pieceId !== undefined && pieceIds.includes(pieceId);
  return {
    ...deletePlans(data, isLinked),
    pieces: removeRecords(data.pieces, piece => pieceIds.includes(piece.id)),
    photos: removeRecords(data.photos, isLinked),
    appointments: updateRecords(data.appointments, isLinked, {
      pieceId: undefined,
    }),
  };
}
