import { NOW, createAppData, createAppointment } from '../../../test/factories';
import { getSessionReminders } from '../reminders/sessionReminders';
import {
  closeAppointment,
  confirmAppointment,
  reopenAppointment,
} from './statusTransitions';

function createData(status) {
  return createAppData({
    appointments: [createAppointment({ id: 'a', status })],
  });
}

test('confirms a rescheduled appointment', () => {
  expect(
    confirmAppointment(createData('rescheduled'), 'a', NOW).appointments[0]
      .status,
  ).toBe('planned');
});

test('does not confirm a cancelled appointment', () => {
  expect(
    confirmAppointment(createData('cancelled'), 'a', NOW).appointments[0]
      .status,
  ).toBe('cancelled');
});

test('does not replace one final status with another', () => {
  expect(
    closeAppointment(createData('done'), 'a', { status: 'no_show' }, NOW)
      .appointments[0].status,
  ).toBe('done');
});

test.each(['done', 'cancelled', 'no_show'])(
  'restores the reminders when reopening from %s',
  status => {
    expect(
      getSessionReminders(reopenAppointment(createData(status), 'a', NOW), NOW),
    ).toHaveLength(2);
  },
);
