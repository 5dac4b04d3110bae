import { useEffect, useMemo, type ReactNode } from 'react';
import { getAgenda } from '../../../domain/appointments/agenda';
import {
  prepareSearchTexts,
  searchAppointments,
} from '../../../domain/appointments/searchAppointments';
import type { SearchState } from '../../hooks/useSearch';
import { appointmentMessages } from '../../i18n/appointmentMessages';
import { useAppState } from '../../store/storeContext';
import { NoResults } from '../common/NoResults';
import { SearchField } from '../common/SearchField';
import { AgendaList } from './AgendaList';

interface AppointmentSearchProps {
  search: SearchState;
}

export const AppointmentSearch = ({
  search,
}: AppointmentSearchProps): ReactNode => {
  const appointments = useAppState(state => state.data.appointments);
  const clients = useAppState(state => state.data.clients);
  const now = useAppState(state => state.now);
  const agenda = useMemo(
    () => getAgenda(appointments, now),
    [appointments, now],
  );
  const matches = useMemo(
    () => searchAppointments(agenda, clients, search.deferredQuery),
    [agenda, clients, search.deferredQuery],
  );

  // Runs after the first paint, while the keyboard opens.
  useEffect(() => {
    const timer = setTimeout(
      () => prepareSearchTexts(appointments, clients),
      0,
    );
    return () => clearTimeout(timer);
  }, [appointments, clients]);

  return (
    <>
      <SearchField
        label={appointmentMessages.search}
        value={search.query}
        onChange={search.setQuery}
        autoFocus
      />
      <AgendaList
        appointments={matches}
        ListEmptyComponent={
          <NoResults query={search.deferredQuery} onClear={search.clearQuery} />
        }
      />
    </>
  );
};
