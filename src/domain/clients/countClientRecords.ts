import { isOpen } from '../appointments/appointmentQueries';
import type { AppData } from '../entities/appData';
import { getClientAppointments, getClientPieces } from './clientQueries';

export interface ClientRecordCounts {
  appointmentCount: number;
  openAppointmentCount: number;
  planCount: number;
  pieceCount: number;
}

/** Counts the records that `deleteClient` changes or deletes. */
export function countClientRecords(
  data: AppData,
  clientId: string,
): ClientRecordCounts {
  const appointments = getClientAppointments(data.appointments, clientId);
  const pieces = getClientPieces(data.pieces, clientId);
  const plans = data.plans.filter(plan =>
    pieces.some(piece => piece.id === plan.pieceId),
  );
  return {
    appointmentCount: appointments.length,
    openAppointmentCount: appointments.filter(isOpen).length,
    planCount: plans.length,
    pieceCount: pieces.length,
  };
}
