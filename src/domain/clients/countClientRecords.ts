import { getClientPlans } from '../aftercare/planQueries';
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
  return {
    appointmentCount: appointments.length,
    openAppointmentCount: appointments.filter(isOpen).length,
    planCount: getClientPlans(data, clientId).length,
    pieceCount: getClientPieces(data.pieces, clientId).length,
  };
}
