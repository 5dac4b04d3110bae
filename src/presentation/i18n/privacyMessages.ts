export const privacyMessages = {
  headline: 'Your tattoos are your business',
  introduction:
    'Stipple has no account, no server, no adverts and no analytics. It collects nothing about you.',
  storedSection: 'What is stored, and where',
  records: {
    title: 'Only on this phone',
    subtitle:
      'Sessions, clients, ideas, aftercare and photos are kept in Stipple’s private storage, which other apps can’t read.',
  },
  images: {
    title: 'Photos without locations',
    subtitle:
      'Stipple sees only the photos you pick or take, and keeps a copy without location data.',
  },
  cloudBackup: {
    title: 'Not in your cloud backup',
    subtitle:
      'Your data is left out of iCloud and Google backups, so an export is your only backup.',
  },
  sharedSection: 'What leaves this phone',
  sharing: {
    title: 'Only what you share',
    subtitle:
      'You choose where each idea, photo, message or file goes. Appointment files never contain private notes or amounts.',
  },
  exports: {
    title: 'Backups you export',
    subtitle:
      'A backup contains everything and has no password, so keep it somewhere private.',
  },
  controlSection: 'You stay in control',
  reminders: {
    title: 'Discreet reminders',
    subtitle:
      'They are set on this phone and never show notes. A session’s title is hidden if it could name a client.',
  },
  deletion: {
    title: 'Delete at any time',
    subtitle:
      '“Delete all data” in Settings removes your records, photos, temporary copies and reminders.',
  },
};
