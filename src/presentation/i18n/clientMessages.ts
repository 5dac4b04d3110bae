import type { ClientRecordCounts } from '../../domain/clients/countClientRecords';
import { formatCount, joinDetails } from './textFormats';

function formatNoShowCount(count: number): string {
  return formatCount(count, 'no-show');
}

function formatHistory(sessionCount: number, noShowCount: number): string {
  if (sessionCount === 0) {
    return 'No sessions yet';
  }
  return joinDetails(
    formatCount(sessionCount, 'session'),
    noShowCount === 0 ? 'never missed one' : formatNoShowCount(noShowCount),
  );
}

function formatDeletionEffects({
  appointmentCount,
  openAppointmentCount,
  planCount,
  pieceCount,
}: ClientRecordCounts): string {
  const effects = [
    'Their details will be deleted.',
    openAppointmentCount > 0 &&
      `${formatCount(openAppointmentCount, 'open session')} will be cancelled.`,
    planCount > 0 &&
      `${formatCount(planCount, 'aftercare plan')} will be deleted.`,
    appointmentCount > 0 &&
      `Their name and all notes will be removed from ${formatCount(
        appointmentCount,
        'session',
      )}.`,
    'This can’t be undone.',
  ]
    .filter(Boolean)
    .join(' ');
  const pieces = formatCount(pieceCount, 'tattoo');
  return pieceCount === 0
    ? effects
    : `${effects}\n\nKeep their ${pieces} in your gallery, without their name?`;
}

export const clientMessages = {
  client: 'Client',
  add: 'Add client',
  search: 'Search clients',
  noNextSession: 'No session planned',
  formatNextSession: (start: string): string => `Next: ${start}`,
  formatNoShowCount,
  formatHistory,
  empty: {
    title: 'No clients yet',
    message: 'Keep each client’s sessions, aftercare and tattoos in one place.',
  },
  picker: {
    title: 'Choose a client',
    noClient: 'No client',
  },
  editor: {
    createTitle: 'New client',
    editTitle: 'Edit client',
    name: 'Name',
    namePlaceholder: 'Who are you tattooing?',
    nameRequired: 'Enter the client’s name.',
    duplicateName:
      'Another client has this name too. A contact note helps you tell them apart.',
    contactNote: 'Contact note',
    contactNotePlaceholder: 'Phone, email or handle',
    notes: 'Notes',
    notesPlaceholder: 'Allergies, skin, preferences',
    notesHint: 'Only for you. Never part of a message or an appointment file.',
  },
  detail: {
    formatCreatedAt: (month: string): string => `Added in ${month}`,
    sessions: 'Sessions',
    completedTime: 'Tattooed',
    noShows: 'No-shows',
    noSessions: {
      title: 'No sessions yet',
      message: 'Book their first session, and their history starts here.',
    },
    pieces: 'Tattoos',
    book: 'Book session',
  },
  deletion: {
    title: 'Delete this client?',
    formatEffects: formatDeletionEffects,
    confirm: 'Delete client',
    unlinkPieces: 'Delete, keep tattoos',
    deletePieces: 'Delete with tattoos',
    deleted: 'Client deleted',
  },
};
