import { getNoShows } from '../clients/clientQueries';
import { updateRecords } from '../common/records';
import type { AppData } from '../entities/appData';
import type { Appointment } from '../entities/appointment';
import type { Client } from '../entities/client';
import type { Idea } from '../entities/idea';
import { getOpenAppointments, isOpen } from './appointmentQueries';

function getNoShowClientId(appointment?: Appointment): string | undefined {
  return appointment?.status === 'no_show' ? appointment.clientId : undefined;
}

function getBookedIdeaId(appointment?: Appointment): string | undefined {
  return appointment && isOpen(appointment) ? appointment.ideaId : undefined;
}

function updateNoShowCounts(
  data: AppData,
  previous?: Appointment,
  next?: Appointment,
): readonly Client[] {
  let { clients } = data;
  for (const clientId of [previous, next].map(getNoShowClientId)) {
    if (clientId !== undefined) {
      clients = updateRecords(clients, client => client.id === clientId, {
        noShowCount: getNoShows(data.appointments, clientId).length,
      });
    }
  }
  return clients;
}

function updateIdeaStatuses(
  data: AppData,
  previous?: Appointment,
  next?: Appointment,
): readonly Idea[] {
  const previousIdeaId = getBookedIdeaId(previous);
  const nextIdeaId = getBookedIdeaId(next);
  if (previousIdeaId === nextIdeaId) {
    return data.ideas;
  }
  const ideas = updateRecords(data.ideas, idea => idea.id === nextIdeaId, {
    status: 'booked',
  });

  const isCompleted = next?.status === 'done' && next.ideaId === previousIdeaId;
  const hasOpenAppointment = getOpenAppointments(data.appointments).some(
    ({ ideaId }) => ideaId === previousIdeaId,
  );
  if (isCompleted || hasOpenAppointment) {
    return ideas;
  }
  return updateRecords(
    ideas,
    idea => idea.id === previousIdeaId && idea.status === 'booked',
    { status: 'ready' },
  );
}

/** Updates the fields derived from appointments. In `data`, `next` has already replaced `previous`. */
export function updateLinkedRecords(
  data: AppData,
  previous: Appointment | undefined,
  next: Appointment | undefined,
): AppData {
  return {
    ...data,
    clients: updateNoShowCounts(data, previous, next),
    ideas: updateIdeaStatuses(data, previous, next),
  };
}
