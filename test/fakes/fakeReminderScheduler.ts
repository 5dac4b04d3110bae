const MAX_PENDING_COUNT = 64;

export function createFakeReminderScheduler() {
  const requestsById = new Map();

  const scheduler = {
    permission: 'granted',
    /** The user's answer to the system prompt. */
    promptResult: 'granted',

    /** A reminder fires, and so stops being pending, when the clock reaches its `fireAt`. */
    getPendingReminders: () =>
      [...requestsById.values()]
        .filter(({ fireAt }) => Date.parse(fireAt) > Date.now())
        .sort((first, second) => first.fireAt.localeCompare(second.fireAt)),
    getFireTimes: () =>
      scheduler.getPendingReminders().map(({ fireAt }) => fireAt),

    scheduleReminder: jest.fn(async request => {
      if (scheduler.permission !== 'granted') {
        return 'denied';
      }
      if (Date.parse(request.fireAt) <= Date.now()) {
        return 'skipped';
      }
      // iOS drops requests beyond its limit without an error.
      if (
        requestsById.has(request.id) ||
        scheduler.getPendingReminders().length < MAX_PENDING_COUNT
      ) {
        requestsById.set(request.id, request);
      }
      return 'scheduled';
    }),
    cancelReminder: jest.fn(async id => requestsById.delete(id)),
    cancelAllReminders: jest.fn(async () => requestsById.clear()),
    getPermission: jest.fn(async () => scheduler.permission),
    requestPermission: jest.fn(async () => {
      if (scheduler.permission === 'undetermined') {
        scheduler.permission = scheduler.promptResult;
      }
      return scheduler.permission;
    }),
  };
  return scheduler;
}
