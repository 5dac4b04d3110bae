import { deleteAppointment } from '../../domain/appointments/appointmentRecords';
import {
  saveAppointment,
  type AppointmentDraft,
} from '../../domain/appointments/saveAppointment';
import {
  closeAppointment,
  confirmAppointment,
  reopenAppointment,
  type Outcome,
} from '../../domain/appointments/statusTransitions';
import type { AppStore } from './appStore';

interface AppointmentActions {
  saveAppointment(id: string, draft: AppointmentDraft): Promise<void>;
  confirmAppointment(id: string): Promise<void>;
  closeAppointment(id: string, outcome: Outcome): Promise<void>;
  reopenAppointment(id: string): Promise<void>;
  deleteAppointment(id: string): Promise<void>;
}

export function createAppointmentActions({
  commitUpdate,
}: AppStore): AppointmentActions {
  return {
    saveAppointment: (id, draft) =>
      commitUpdate((data, now) => saveAppointment(data, id, draft, now)),
    confirmAppointment: id =>
      commitUpdate((data, now) => confirmAppointment(data, id, now)),
    closeAppointment: (id, outcome) =>
      commitUpdate((data, now) => closeAppointment(data, id, outcome, now)),
    reopenAppointment: id =>
      commitUpdate((data, now) => reopenAppointment(data, id, now)),
    deleteAppointment: id => commitUpdate(data => deleteAppointment(data, id)),
  };
}
