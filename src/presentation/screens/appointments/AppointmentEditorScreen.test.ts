import { act, fireEvent, screen } from '@testing-library/react-native';
import { createAppointment, parseLocalTime } from '../../../../test/factories';
import {
  getNotice,
  pickDate,
  pickTime,
  pressButton,
  pressControl,
  pressMenuItem,
  typeText,
} from '../../../../test/interactions';
import { failNextWrite, readStoredData } from '../../../../test/launchStore';
import { renderApp } from '../../../../test/renderApp';

async function openNewSession(options) {
  const services = await renderApp(options);
  await pressButton('Add session');
  await typeText('Title', 'Koi');
  return services;
}

async function openSavedSession(fields, settings) {
  const services = await renderApp({
    data: { settings, appointments: [createAppointment(fields)] },
  });
  await pressButton(/^Fern forearm, /);
  await pressMenuItem('Edit');
  return services;
}

async function saveAndReadAppointments(services) {
  await pressButton('Save');
  return (await readStoredData(services)).appointments;
}

test('books a session with a typed title and two taps', async () => {
  const services = await openNewSession();

  await expect(saveAndReadAppointments(services)).resolves.toMatchObject([
    { title: 'Koi', status: 'planned' },
  ]);
});

test('creates one session when Save is pressed twice', async () => {
  const services = await openNewSession();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect((await readStoredData(services)).appointments).toHaveLength(1);
});

test.each([
  ['Give the session a title.', '   '],
  ['Use at most 80 characters; this has 81.', 'x'.repeat(81)],
])('shows "%s" at the title', async (expectedMessage, title) => {
  await openNewSession();

  await typeText('Title', title);
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test.each(['14', '721', '', '1.5', 'long'])(
  'rejects the duration "%s"',
  async duration => {
    await openNewSession();

    await pressControl('radio', 'Other');
    await typeText('Duration in minutes', duration);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter whole minutes from 15 to 720.',
    );
  },
);

test('rejects a start in the past', async () => {
  await openNewSession();

  await pickDate('Date', '2027-03-01');
  await pickTime('Time', '09:00');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Choose a start in the future.',
  );
});

test('saves notes on a past session', async () => {
  const services = await openSavedSession({
    startAt: '2027-02-01T10:00:00.000Z',
  });

  await typeText('Notes', 'Went well');

  await expect(saveAndReadAppointments(services)).resolves.toMatchObject([
    { notes: 'Went well' },
  ]);
});

test('saves a session whose private notes an import made too long', async () => {
  const services = await openSavedSession({ privateNotes: 'x'.repeat(3000) });

  await typeText('Location', 'Back room');

  await expect(saveAndReadAppointments(services)).resolves.toMatchObject([
    { location: 'Back room' },
  ]);
});

test('clears a field that the user emptied', async () => {
  const services = await openSavedSession({ location: 'Back room' });

  await typeText('Location', '');

  expect((await saveAndReadAppointments(services))[0].location).toBeUndefined();
});

test('keeps counterpartName when an artist edits the session', async () => {
  const services = await openSavedSession(
    { counterpartName: 'Studio North' },
    { role: 'artist' },
  );

  await expect(saveAndReadAppointments(services)).resolves.toMatchObject([
    { counterpartName: 'Studio North' },
  ]);
});

describe('with an overlapping session', () => {
  const data = {
    appointments: [
      createAppointment({ startAt: parseLocalTime('2027-03-02 13:00') }),
    ],
  };

  test('names the other session', async () => {
    await openNewSession({ data });

    expect(
      screen.getByText('Overlaps “Fern forearm”, 13:00–16:00'),
    ).toBeVisible();
  });

  test('still saves', async () => {
    const services = await openNewSession({ data });

    await expect(saveAndReadAppointments(services)).resolves.toHaveLength(2);
  });
});

test('shows a moved fire time before saving', async () => {
  await openNewSession();

  await pickDate('Date', '2027-03-13');
  await pickTime('Time', '08:30');

  expect(
    screen.getByText('Fri 08:30 and Sat 08:00 (moved out of quiet hours)'),
  ).toBeVisible();
});

test('shows a skipped offset before saving', async () => {
  await openNewSession();

  await pressControl('checkbox', '1 week');

  expect(
    screen.getByText(/Skipped, too late now: 1 week before/),
  ).toBeVisible();
});

test('keeps the edits and saves nothing when the write fails', async () => {
  const services = await openNewSession();
  failNextWrite(services);

  await expect(saveAndReadAppointments(services)).resolves.toEqual([]);
  expect(screen.getByText(/^Couldn’t save/)).toBeVisible();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Koi');
});

test('keeps the save and shows a notice when the scheduler fails', async () => {
  const services = await openNewSession();
  services.reminderScheduler.scheduleReminder.mockRejectedValueOnce(
    new Error('AlarmManager failed'),
  );

  await expect(saveAndReadAppointments(services)).resolves.toHaveLength(1);
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(getNotice('A reminder couldn’t be set')).toBeOnTheScreen();
});

test('stays open when the user keeps editing', async () => {
  await openNewSession();

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Koi');
});

test('closes when the user discards the edits', async () => {
  await openNewSession();

  await pressButton('Close');
  await pressButton('Discard');

  expect(screen.getByText('No sessions yet')).toBeVisible();
});
