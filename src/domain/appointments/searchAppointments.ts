import { memoizeByReference } from '../common/memoizeByReference';
import { createSearchText, searchRecords } from '../common/search';
import type { Appointment } from '../entities/appointment';
import type { Client } from '../entities/client';
import { getCounterpartName } from './appointmentQueries';

/** One cache per `clients` array, because the search text contains the client's name. */
const getSearchTextCache = memoizeByReference((clients: readonly Client[]) =>
  memoizeByReference((appointment: Appointment) =>
    createSearchText(
      appointment.title,
      getCounterpartName(appointment, clients),
      appointment.location,
      appointment.notes,
    ),
  ),
);

export function searchAppointments(
  appointments: readonly Appointment[],
  clients: readonly Client[],
  query: string,
): readonly Appointment[] {
  return searchRecords(appointments, query, getSearchTextCache(clients));
}

/** Fills the cache of search texts, which the first query would otherwise have to do. */
export function prepareSearchTexts(
  appointments: readonly Appointment[],
  clients: readonly Client[],
): void {
  appointments.forEach(getSearchTextCache(clients));
}
