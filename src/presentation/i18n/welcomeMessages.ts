export const welcomeMessages = {
  headlineStart: 'From first idea\nto ',
  headlineEnd: 'fully healed.',
  introduction:
    'Sessions, references and aftercare in one place. No account. Everything stays on this phone, so an export is your only backup.',
  roleLabel: 'How will you use it?',
  displayNameLabel: 'Your name (optional)',
  continue: 'Continue',
  notifications: {
    title: 'Never miss a session',
    message:
      'Stipple needs your permission to remind you. Reminders are set on this phone and work offline.',
    sessions: {
      title: 'Before each session',
      subtitle: 'A day and an hour ahead, or when you choose',
    },
    aftercare: {
      title: 'While you heal',
      subtitle: 'One aftercare reminder a day',
    },
    quietHours: {
      title: 'Not while you sleep',
      subtitle: 'Quiet hours keep the night free',
    },
    decline: 'Not now',
  },
};
