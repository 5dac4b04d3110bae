export const appointmentFileMessages = {
  formatSender: (name: string): string => `From ${name}`,
  notes: 'Shared notes',
  aftercareInstructions: 'Aftercare instructions',
  addToCalendar: 'Add to calendar',
  share: {
    title: 'Share as file',
    submit: 'Share file',
    nameLabel: 'Your name',
    nameHint: 'Shown as the sender, and saved for next time.',
    nameRequired: 'Enter your name, so they know who sent the file.',
    contents: 'What will be sent',
    guide: 'Good to know',
    usage: {
      title: 'Opens in Stipple',
      subtitle: 'If the session changes, send a new file to update their copy.',
    },
    privacy: {
      title: 'Not in the file',
      artist: 'Private notes, amounts and your client’s record.',
      client: 'Private notes, amounts and your ideas.',
    },
    calendarFile: {
      title: 'They don’t have Stipple?',
      subtitle: 'Send a calendar event instead.',
    },
    failed:
      'Couldn’t share the file. Check that your phone has free space, then try again.',
  },
  import: {
    title: 'Import session',
    details: 'Details',
    add: 'Add to my sessions',
    overwrite: 'Overwrite',
    keep: 'Keep mine',
    chooseAnother: 'Choose another file',
    added: 'Session added',
    updated: 'Session updated',
    savedBeforeOnboarding: 'Session saved. Continue to see it.',
    openFailed:
      'Couldn’t open the file. Save it to your phone, then import it from Appointments.',
    past: {
      title: 'No reminders',
      subtitle: 'It’s listed with your past sessions.',
    },
  },
  matches: {
    update: {
      title: 'Overwrite your session?',
      message:
        'You already have this session. Your reminder choices, private notes, amounts and links stay.',
    },
    identical: {
      title: 'You already have this session',
      message: 'The file matches it, so overwriting changes nothing.',
    },
    older: {
      title: 'This file is older than your session',
      message: 'Overwriting brings back details that have since changed.',
    },
    alreadyImported: {
      title: 'You’ve imported this file before',
      message: 'Overwriting undoes the changes you’ve made since.',
    },
  },
  changes: {
    title: 'What changes',
    none: 'None',
    labels: {
      status: 'Status',
      startAt: 'Start',
      durationMin: 'Duration',
      title: 'Title',
      location: 'Location',
      counterpartName: 'With',
      notes: 'Notes',
      aftercareInstructions: 'Aftercare',
    },
    notesMoved: {
      title: 'Your own notes are kept',
      subtitle: 'They move to Private notes.',
    },
    formatPrevious: (text: string): string => `Was: ${text}`,
  },
};
