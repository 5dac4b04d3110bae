export const settingsMessages = {
  profileSection: 'You',
  role: 'Role',
  roles: {
    client: { title: 'Client', subtitle: 'I’m getting tattooed' },
    artist: { title: 'Artist', subtitle: 'I tattoo, or run a studio' },
  },
  roleHint: 'Switching deletes nothing.',
  clientSection: 'For your clients',
  texts: {
    displayName: {
      label: 'Display name',
      placeholder: 'Your name or your studio’s',
      hint: 'Shown on the appointment files and messages you send.',
    },
    messageFooterText: {
      label: 'Message footer',
      placeholder: 'Please bring ID, and eat before you come.',
      hint: 'Added to your booking, reschedule and reminder messages.',
    },
    aftercareInstructions: {
      label: 'Aftercare instructions',
      placeholder: 'How you want your clients to care for a new tattoo',
      hint: 'Comes first in the aftercare you send, and goes into your appointment files.',
    },
  },
  notSet: 'Not set',
  defaultOffsets: 'Default reminders',
  defaultOffsetsHint: 'How long before a new session you are reminded.',
  quietHours: 'Quiet hours',
  quietStart: 'Quiet hours start',
  quietEnd: 'Quiet hours end',
  quietRangeSeparator: 'to',
  quietHoursHint:
    'Reminders wait until quiet hours end, or come before them if that would be too late.',
  quietHoursOffHint: 'Quiet hours are off, because both times are the same.',
  dataSection: 'Your data',
  aboutSection: 'About',
  privacy: {
    title: 'Privacy',
    subtitle: 'What is stored and shared',
  },
  sources: {
    title: 'About sources',
    subtitle: 'Where the guidance comes from',
  },
};
