import { NOW, createAppointment } from '../../../test/factories';
import {
  countClientAppointments,
  findNextClientAppointment,
  sumCompletedMinutes,
} from './clientQueries';

const appointments = [
  { id: 'later', startAt: '2027-03-20T10:00:00.000Z' },
  { id: 'next', startAt: '2027-03-05T10:00:00.000Z' },
  { status: 'cancelled', startAt: '2027-03-02T10:00:00.000Z' },
  { status: 'done', durationMin: 90 },
  { status: 'done', durationMin: 60 },
  { clientId: 'ben', startAt: '2027-03-03T10:00:00.000Z' },
].map(fields => createAppointment({ clientId: 'mara', ...fields }));

test('finds the earliest open appointment of the client', () => {
  expect(findNextClientAppointment(appointments, 'mara', NOW).id).toBe('next');
});

test('does not count cancelled appointments', () => {
  expect(countClientAppointments(appointments, 'mara')).toBe(4);
});

test('sums the durations of done appointments', () => {
  expect(sumCompletedMinutes(appointments, 'mara')).toBe(150);
});
