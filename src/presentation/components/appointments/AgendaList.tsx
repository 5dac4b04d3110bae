import type { ReactNode } from 'react';
import type { Appointment } from '../../../domain/entities/appointment';
import { List, type ListProps } from '../common/List';
import { AgendaItem } from './AgendaItem';

interface AgendaListProps
  extends Omit<ListProps<Appointment>, 'data' | 'renderItem'> {
  appointments: readonly Appointment[];
}

/** Shows `appointments` in the given order, grouped by day. */
export const AgendaList = ({
  appointments,
  ...listProps
}: AgendaListProps): ReactNode => (
  <List
    {...listProps}
    data={appointments}
    renderItem={({ item, index }) => (
      <AgendaItem
        appointment={item}
        previous={appointments[index - 1]}
        next={appointments[index + 1]}
      />
    )}
  />
);
