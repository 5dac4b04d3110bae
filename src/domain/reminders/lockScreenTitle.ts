import { findById } from '../common/records';
import { createSearchText } from '../common/search';
import type { AppData } from '../entities/appData';
import type { Appointment } from '../entities/appointment';

const NAME_SEPARATOR_PATTERN = /[\s.,()"-]+/;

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
  const title = createSearchText(appointment.title);
  const hasClientName = createSearchText(client.name)
    .split(NAME_SEPARATOR_PATTERN)
    .some(part => part.length > 1 && title.includes(part));
  return hasClientName ? undefined : appointment.title;
}
