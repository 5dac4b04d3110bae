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
        message: 'A day for drawing, or room for a walk-in.',
      },
    },
    week: {
      title: 'This week',
      empty: {
        title: 'No sessions this week',
        message: 'Book a client, and your hours add up here.',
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
      message: 'A session shows here until its deposit is paid.',
    },
  },
};
