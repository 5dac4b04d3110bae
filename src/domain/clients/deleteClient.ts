import { deletePlans } from '../aftercare/deletePlans';
import { updateAppointment } from '../appointments/appointmentRecords';
import { closeAppointment } from '../appointments/statusTransitions';
import { removeRecords, updateRecords } from '../common/records';
import type { AppData } from '../entities/appData';
import type { Appointment } from '../entities/appointment';
import type { Instant } from '../entities/time';
import { deletePieces } from '../gallery/deletePieces';
import { getClientAppointments, getClientPieces } from './clientQueries';

export type PiecePolicy = 'unlink' | 'delete';

/** Includes the fields of an imported file, whose sender can be the client. */
const CLEARED_PERSONAL_FIELDS: Partial<Appointment> = {
  clientId: undefined,
  counterpartName: undefined,
  notes: undefined,
  privateNotes: undefined,
  importedFrom: undefined,
  importedNotes: undefined,
};

function anonymizeAppointments(
  data: AppData,
  clientId: string,
  now: Instant,
): AppData {
  let result = data;
  for (const { id } of getClientAppointments(data.appointments, clientId)) {
    result = closeAppointment(result, id, { status: 'cancelled' }, now);
    result = updateAppointment(result, id, CLEARED_PERSONAL_FIELDS, now);
  }
  return result;
}

/** Deletes the plans of the client's pieces under either `piecePolicy`. */
function applyPiecePolicy(
  data: AppData,
  clientId: string,
  piecePolicy: PiecePolicy,
): AppData {
  const pieceIds = getClientPieces(data.pieces, clientId).map(({ id }) => id);
  if (piecePolicy === 'delete') {
    return deletePieces(data, pieceIds);
  }
  return {
    ...deletePlans(data, plan => pieceIds.includes(plan.pieceId)),
    pieces: updateRecords(data.pieces, piece => piece.clientId === clientId, {
      clientId: undefined,
    }),
  };
}

/** Also cancels the client's open appointments, clears the personal fields of all of them, and deletes the client's plans. */
export function deleteClient(
  data: AppData,
  id: string,
  piecePolicy: PiecePolicy,
  now: Instant,
): AppData {
  return {
    ...applyPiecePolicy(anonymizeAppointments(data, id, now), id, piecePolicy),
    clients: removeRecords(data.clients, client => client.id === id),
  };
}
