import {
  NOW,
  createAppointment,
  parseLocalTime,
} from '../../../test/factories';
import { getMonthRange } from '../common/dates';
import { countAppointmentsByDate, getAgenda } from './agenda';

test('orders upcoming, then awaiting an outcome, then final appointments', () => {
  const appointments = [
    createAppointment({
      id: 'done',
      status: 'done',
      startAt: '2027-02-20T10:00:00.000Z',
    }),
    createAppointment({ id: 'later', startAt: '2027-04-01T10:00:00.000Z' }),
    createAppointment({
      id: 'cancelled',
      status: 'cancelled',
      startAt: '2027-03-05T10:00:00.000Z',
    }),
    createAppointment({ id: 'ended', startAt: '2027-02-01T10:00:00.000Z' }),
    createAppointment({ id: 'next', startAt: '2027-03-02T10:00:00.000Z' }),
  ];

  expect(getAgenda(appointments, NOW).map(({ id }) => id)).toEqual([
    'next',
    'later',
    'ended',
    'cancelled',
    'done',
  ]);
});

test('counts an appointment on its local date', () => {
  const appointments = [
    createAppointment({ startAt: parseLocalTime('2027-03-01 00:30') }),
  ];

  expect(
    countAppointmentsByDate(appointments, getMonthRange('2027-03-15')),
  ).toEqual({ '2027-03-01': 1 });
});
