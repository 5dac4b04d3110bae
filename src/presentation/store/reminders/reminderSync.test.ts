import {
  createAppointment,
  createClient,
  parseLocalTime,
} from '../../../../test/factories';
import {
  flushPromises,
  launchStore,
  prepareServices,
  readStoredData,
} from '../../../../test/launchStore';
import { addMinutes } from '../../../domain/common/dates';
import { createAppointmentActions } from '../appointmentActions';
import { createLifecycleActions } from '../lifecycleActions';

const appointment = createAppointment();
const data = { appointments: [appointment] };

function getPendingReminders(store) {
  return store.services.reminderScheduler.getPendingReminders();
}

async function editAppointment(store, changes) {
  const [saved] = store.state.getState().data.appointments;
  await createAppointmentActions(store).saveAppointment(saved.id, {
    ...saved,
    ...changes,
  });
  await flushPromises();
}

async function readRecordStates(store) {
  const { reminders } = await readStoredData(store.services);
  return reminders.map(({ state }) => state);
}

describe('text', () => {
  test('states the absolute date and time, without notes', async () => {
    const store = await launchStore({
      data: { appointments: [{ ...appointment, notes: 'Cover the scar' }] },
    });

    expect(getPendingReminders(store)[0]).toMatchObject({
      title: 'Fern forearm',
      body: 'Session on Wed 10 Mar, 14:00.',
    });
  });

  test('omits a title that contains the client’s name', async () => {
    const client = createClient({ name: 'Zoë Keller' });
    const store = await launchStore({
      data: {
        clients: [client],
        appointments: [
          { ...appointment, title: 'Zoe’s sleeve', clientId: client.id },
        ],
      },
    });

    expect(getPendingReminders(store)[0].title).toBe('Upcoming session');
  });

  test('omits the title of an artist’s session that has no linked client', async () => {
    const store = await launchStore({
      data: { ...data, settings: { role: 'artist' } },
    });

    expect(getPendingReminders(store)[0].title).toBe('Upcoming session');
  });

  test('follows an edit of the title', async () => {
    const store = await launchStore({ data });

    await editAppointment(store, { title: 'Koi' });

    expect(getPendingReminders(store).map(({ title }) => title)).toEqual([
      'Koi',
      'Koi',
    ]);
  });
});

describe('with 180 sessions entered latest first', () => {
  const appointments = Array.from({ length: 180 }, (_, index) =>
    createAppointment({
      startAt: addMinutes('2027-03-10T13:00:00.000Z', index * 1440),
    }),
  ).reverse();

  test('schedules 50 reminders, starting with the earliest', async () => {
    const reminders = getPendingReminders(
      await launchStore({ data: { appointments } }),
    );

    expect(reminders).toHaveLength(50);
    expect(reminders[0].fireAt).toBe('2027-03-09T13:00:00.000Z');
  });

  test('asks to open the app in the 50th reminder only', async () => {
    const reminders = getPendingReminders(
      await launchStore({ data: { appointments } }),
    );

    expect(
      reminders.findIndex(({ body }) => body.includes('Open the app')),
    ).toBe(49);
  });

  test('refills on return to the foreground', async () => {
    const store = await launchStore({ data: { appointments } });
    jest.setSystemTime(new Date('2027-03-25T09:00:00Z'));

    await createLifecycleActions(store).resumeApp();

    expect(getPendingReminders(store)).toHaveLength(50);
  });
});

test('keeps a moved reminder when notes are edited after its nominal time', async () => {
  const lateAppointment = createAppointment({
    startAt: parseLocalTime('2027-03-13 23:30'),
    reminderOffsetsMin: [1440],
  });
  const store = await launchStore({
    data: { appointments: [lateAppointment] },
    now: parseLocalTime('2027-03-13 07:00'),
  });

  await editAppointment(store, { notes: 'Eat before' });

  expect(store.services.reminderScheduler.getFireTimes()).toEqual([
    parseLocalTime('2027-03-13 08:00'),
  ]);
});

test('does not schedule an unchanged reminder again', async () => {
  const store = await launchStore({ data });

  await editAppointment(store, { notes: 'Eat before' });

  expect(
    store.services.reminderScheduler.scheduleReminder,
  ).toHaveBeenCalledTimes(2);
});

test('applies quiet hours in the new time zone at the next launch', async () => {
  const { services } = await launchStore({
    data: { appointments: [{ ...appointment, reminderOffsetsMin: [1440] }] },
  });
  global.setTimeZone('America/Los_Angeles');

  await launchStore({ services, data: null });

  expect(services.reminderScheduler.getFireTimes()).toEqual([
    '2027-03-09T16:00:00.000Z',
  ]);
});

test('stores a reminder as fired once its time has passed', async () => {
  const store = await launchStore({ data });
  jest.setSystemTime(new Date('2027-03-09T14:00:00Z'));

  await store.syncReminders();

  await expect(readRecordStates(store)).resolves.toEqual([
    'fired',
    'scheduled',
  ]);
});

test('stores no scheduled record while permission is denied', async () => {
  const store = await launchStore({ data });
  store.services.reminderScheduler.permission = 'denied';

  await store.syncReminders();

  await expect(readRecordStates(store)).resolves.toEqual([
    'cancelled',
    'cancelled',
  ]);
});

test('schedules the other reminders when one fails', async () => {
  const services = await prepareServices({ data });
  services.reminderScheduler.scheduleReminder.mockRejectedValueOnce(
    new Error('AlarmManager failed'),
  );

  await launchStore({ services, data: null });

  expect(services.reminderScheduler.getFireTimes()).toEqual([
    '2027-03-10T12:00:00.000Z',
  ]);
});

test('keeps pending reminders when the stored data is unreadable', async () => {
  const { services } = await launchStore({ data });
  services.keyValueStore.values.set('appointments', '[');
  const store = await launchStore({ services, data: null });

  await createLifecycleActions(store).resumeApp();

  expect(getPendingReminders(store)).toHaveLength(2);
});
