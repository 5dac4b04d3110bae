export const studioMessages = {
  sessionCount: 'Sessions',
  duration: 'Booked',
  balance: 'Left to pay',
  exclusionNote: 'Cancellations and no-shows aren’t counted.',
  periods: {
    today: {
      title: 'Today',
      empty: {
        title: 'No sessions today',
        message: 'Your day is free for drawing, or for a client who walks in.',
      },
    },
    week: {
      title: 'This week',
      empty: {
        title: 'No sessions this week',
        message: 'Once you book a client, your hours for the week add up here.',
      },
    },
  },
  deposits: {
    title: 'Deposits due',
    total: 'Total due',
    markPaid: 'Mark paid',
    formatMarkPaid: (amount: string, name: string): string =>
      `Mark paid, ${amount}, ${name}`,
    backToAppointments: 'Back to appointments',
    empty: {
      title: 'No deposits due',
      message: 'Add a deposit to a session, and it stays here until it’s paid.',
    },
  },
};
