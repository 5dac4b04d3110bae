import { getNoShows } from '../clients/clientQueries';
import { findById, type Identified } from '../common/records';
import type { AppData } from '../entities/appData';

function resolveLink(
  targets: readonly Identified[],
  id: string | undefined,
): string | undefined {
  return findById(targets, id)?.id;
}

/**
 * Treats every record that `data` links to but lacks as deleted: optional links to it are
 * cleared, and the records that it owned are removed. Also recalculates `noShowCount`.
 */
export function repairLinks(data: AppData): AppData {
  const { appointments, clients, ideas, pieces } = data;
  const plans = data.plans.filter(plan => findById(pieces, plan.pieceId));
  return {
    ...data,
    clients: clients.map(client => ({
      ...client,
      noShowCount: getNoShows(appointments, client.id).length,
    })),
    appointments: appointments.map(appointment => ({
      ...appointment,
      clientId: resolveLink(clients, appointment.clientId),
      ideaId: resolveLink(ideas, appointment.ideaId),
      pieceId: resolveLink(pieces, appointment.pieceId),
    })),
    referenceImages: data.referenceImages.filter(reference =>
      findById(ideas, reference.ideaId),
    ),
    pieces: pieces.map(piece => ({
      ...piece,
      appointmentId: resolveLink(appointments, piece.appointmentId),
      clientId: resolveLink(clients, piece.clientId),
    })),
    photos: data.photos.filter(photo => findById(pieces, photo.pieceId)),
    plans: plans.map(plan => ({
      ...plan,
      appointmentId: resolveLink(appointments, plan.appointmentId),
    })),
    stepLogs: data.stepLogs.filter(log => findById(plans, log.planId)),
  };
}
