import { updateAppointment } from '../appointments/appointmentRecords';
import { getById } from '../common/records';
import { toggleValue } from '../common/toggleValue';
import type { AppData } from '../entities/appData';
import type { Instant } from '../entities/time';

export function togglePreparationItem(
  data: AppData,
  appointmentId: string,
  key: string,
  now: Instant,
): AppData {
  const { completedPreparationKeys = [] } = getById(
    data.appointments,
    appointmentId,
  );
  return updateAppointment(
    data,
    appointmentId,
    { completedPreparationKeys: toggleValue(completedPreparationKeys, key) },
    now,
  );
}
