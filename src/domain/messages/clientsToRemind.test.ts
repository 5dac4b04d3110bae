import {
  NOW,
  createAppointment,
  parseLocalTime,
} from '../../../test/factories';
import {
  countClientsToRemind,
  getAppointmentsInContactWindow,
} from './clientsToRemind';

function createBooking(localTime, fields) {
  return createAppointment({
    clientId: 'mara',
    startAt: parseLocalTime(localTime),
    ...fields,
  });
}

test.each([
  ['2027-03-01 09:59', 0],
  ['2027-03-01 10:30', 1],
  ['2027-03-04 23:45', 1],
  ['2027-03-05 00:00', 0],
])(
  'on 1 March at 10:00, a start at %s gives a count of %i',
  (localTime, expectedCount) => {
    expect(countClientsToRemind([createBooking(localTime)], NOW)).toBe(
      expectedCount,
    );
  },
);

test.each([
  ['is cancelled', { status: 'cancelled' }],
  ['is marked reminded', { reminderSentAt: NOW }],
  ['has no client', { clientId: undefined }],
])('excludes an appointment that %s', (_description, fields) => {
  const appointment = createBooking('2027-03-02 12:00', fields);

  expect(countClientsToRemind([appointment], NOW)).toBe(0);
});

test('counts a client with two appointments once', () => {
  const appointments = [
    createBooking('2027-03-02 12:00'),
    createBooking('2027-03-03 12:00'),
  ];

  expect(countClientsToRemind(appointments, NOW)).toBe(1);
});

test('orders by contact status, then by start', () => {
  const appointments = [
    createBooking('2027-03-01 12:00', {
      id: 'confirmed',
      clientConfirmedAt: NOW,
    }),
    createBooking('2027-03-02 12:00', { id: 'reminded', reminderSentAt: NOW }),
    createBooking('2027-03-04 12:00', { id: 'later' }),
    createBooking('2027-03-03 12:00', { id: 'earlier' }),
  ];

  const result = getAppointmentsInContactWindow(appointments, NOW);

  expect(result.map(({ id }) => id)).toEqual([
    'earlier',
    'later',
    'reminded',
    'confirmed',
  ]);
});
