import { findById } from '../common/records';
import { createSearchText } from '../common/search';
import type { Appointment } from '../entities/appointment';
import type { Client } from '../entities/client';

const NAME_SEPARATOR_PATTERN = /[\s.,()"-]+/;

/** Returns the appointment's title, or undefined if it contains a part of its client's name. */
export function getLockScreenTitle(
  appointment: Appointment,
  clients: readonly Client[],
): string | undefined {
  const title = createSearchText(appointment.title);
  const nameParts = createSearchText(
    findById(clients, appointment.clientId)?.name,
  ).split(NAME_SEPARATOR_PATTERN);
  const hasClientName = nameParts.some(
    part => part.length > 1 && title.includes(part),
  );
  return hasClientName ? undefined : appointment.title;
}
