import { countClientAppointments } from '../../domain/clients/clientQueries';
import type { Client } from '../../domain/entities/client';
import { clientMessages } from '../i18n/clientMessages';
import { useAppState } from '../store/storeContext';

/** Returns a text such as `4 sessions · 1 no-show`. */
export function useClientHistory(
  client: Client | undefined,
): string | undefined {
  const appointments = useAppState(state => state.data.appointments);
  return (
    client &&
    clientMessages.formatHistory(
      countClientAppointments(appointments, client.id),
      client.noShowCount,
    )
  );
}
