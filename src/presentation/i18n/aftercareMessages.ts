import { formatCount } from './textFormats';

export const aftercareMessages = {
  start: 'Start aftercare',
  open: 'Open aftercare',
  assign: 'Assign aftercare plan',
  newPlan: 'New plan',
  safetyNote:
    "Follow your artist's instructions; see a doctor if redness, heat or pus increase.",
  safetyNoteHint: 'Opens the warning signs',
  empty: {
    title: 'Nothing healing right now',
    clientMessage:
      'Start a plan after your session to see what to do each day.',
    artistMessage:
      'Start a plan after a session to follow how your client heals.',
  },
  groups: {
    ownPlans: { title: 'Your tattoos' },
    clientPlans: {
      title: 'Healing clients',
      emptyTitle: 'No clients are healing',
      emptyMessage: 'A client appears here until the last day of their plan.',
    },
    pastPlans: {
      title: 'Past plans',
      emptyTitle: 'No past plans',
      emptyMessage: 'Plans appear here once they are finished or ended.',
    },
  },
  searchPlans: 'Search plans',
  pastPlansRow: 'Finished and archived',
  formatPlanCount: (count: number): string => formatCount(count, 'plan'),
  formatShowAll: (count: number): string => `Show all ${count}`,
  statuses: {
    upcoming: 'Starts later',
    lastDayPassed: 'Last day passed',
    finished: 'Finished',
    archived: 'Archived',
  },
  formatDay: (dayIndex: number): string => `Day ${dayIndex}`,
  formatDateRange: (firstDate: string, lastDate: string): string =>
    `${firstDate} to ${lastDate}`,
  progress: 'Plan progress',
  today: 'Today',
  allDone: 'All done',
  formatDoneCount: (doneCount: number, count: number): string =>
    `${doneCount} of ${count} done`,
  allDoneToday: 'That’s everything for today.',
  formatAboutStep: (text: string): string => `Read about: ${text}`,
  formatOverdueCount: (count: number): string =>
    formatCount(count, 'overdue step'),
  checkAll: 'Check all',
  addHealedPhoto: 'Add a healed photo',
  addTodayPhoto: 'Add today’s photo',
  instructions: {
    own: 'From your artist',
    client: 'For this client',
    expand: 'Show more',
    collapse: 'Show less',
  },
  guidance: {
    formatUpcoming: (relativeDay: string, date: string): string =>
      `Starts ${relativeDay}, on ${date}.`,
    lastDayPassed:
      'Check the remaining steps to finish this plan, or end it as it is.',
    finished:
      'Every step is done. Skin heals at its own pace, so add a photo when you feel yours has.',
    clientFinished:
      'The last day has passed. Ask your client how it is healing, and for a photo.',
    healed: 'You marked this tattoo as healed.',
    archived: 'This plan has ended, so it has no reminders.',
  },
  preparation: {
    title: 'Get ready',
    formatSummary: (progressText: string): string =>
      `Get ready: ${progressText}`,
  },
  notifications: {
    daily: {
      title: 'Time for aftercare',
      formatBody: (date: string): string =>
        `You have steps to check for ${date}.`,
    },
    checkIn: {
      title: 'Check in with a client',
      formatBody: (date: string): string =>
        `An aftercare plan ends on ${date}.`,
    },
  },
};
