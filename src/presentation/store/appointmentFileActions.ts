import { serializeAppointmentFile } from '../../data/appointmentFiles/serializeAppointmentFile';
import { serializeCalendarFile } from '../../data/appointmentFiles/serializeCalendarFile';
import { shareTextFile } from '../../data/files/cacheFiles';
import {
  createAppointmentFile,
  type AppointmentFile,
} from '../../domain/appointmentFiles/appointmentFile';
import { importAppointmentFile } from '../../domain/appointmentFiles/importAppointmentFile';
import {
  previewImport,
  type ImportPreview,
} from '../../domain/appointmentFiles/previewImport';
import { createId } from '../../domain/common/createId';
import { getById } from '../../domain/common/records';
import type { AppStore } from './appStore';

interface AppointmentFileActions {
  previewImport(file: AppointmentFile): ImportPreview;
  importAppointmentFile(file: AppointmentFile, newId: string): Promise<void>;
  shareAppointmentFile(appointmentId: string): Promise<void>;
  shareCalendarFile(appointmentId: string): Promise<void>;
}

export function createAppointmentFileActions({
  commitUpdate,
  services,
  state,
}: AppStore): AppointmentFileActions {
  const { clock } = services;
  return {
    previewImport: file =>
      previewImport(state.getState().data, file, createId(), clock.getNow()),

    importAppointmentFile: (file, newId) =>
      commitUpdate((data, now) =>
        importAppointmentFile(data, file, newId, now),
      ),

    async shareAppointmentFile(appointmentId) {
      const { appointments, settings } = state.getState().data;
      const file = createAppointmentFile(
        getById(appointments, appointmentId),
        settings,
      );
      await shareTextFile(services, serializeAppointmentFile(file));
    },

    async shareCalendarFile(appointmentId) {
      const { appointments } = state.getState().data;
      const appointment = getById(appointments, appointmentId);
      await shareTextFile(
        services,
        serializeCalendarFile(appointment, clock.getNow()),
      );
    },
  };
}
