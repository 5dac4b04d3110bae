import { containsClientName } from '../clients/containsClientName';
import { findById } from '../common/records';
import type { AppData } from '../entities/appData';
import type { Appointment } from '../entities/appointment';

/** Returns the appointment's title, or undefined if that may contain a client's name. */
export function getLockScreenTitle(
  appointment: Appointment,
  { clients, settings }: AppData,
): string | undefined {
  const client = findById(clients, appointment.clientId);
  if (!client) {
    // An artist who links no client often types the name into the title.
    return settings.role === 'artist' ? undefined : appointment.title;
  }
  return containsClientName(appointment.title, client)
    ? undefined
    : appointment.title;
}
