import type { ClientRecordCounts } from '../../domain/clients/countClientRecords';
import { formatCount, formatList, joinDetails } from './textFormats';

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
    openAppointmentCount > 0 &&
      `cancels ${formatCount(openAppointmentCount, 'open session')}`,
    planCount > 0 && `deletes ${formatCount(planCount, 'aftercare plan')}`,
    appointmentCount > 0
      ? `removes their name and notes from ${formatCount(
          appointmentCount,
          'session',
        )}`
      : 'removes their name and notes',
  ].filter(effect => effect !== false);
  const paragraphs = [
    `This ${formatList(effects)}. It can’t be undone.`,
    pieceCount > 0 &&
      `Their ${formatCount(
        pieceCount,
        'tattoo',
      )} can stay in your gallery unlinked, or be deleted with all photos.`,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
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
    notesHint: 'Only for you. Never sent to the client.',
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
