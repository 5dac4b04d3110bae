import { NOW, createAppData, createAppointment } from '../../../test/factories';
import { getContactStatus, setContactStatus } from './contactStatus';

const MARKED_AT = '2027-02-28T09:00:00.000Z';

function applyStatus(status, fields) {
  const data = createAppData({
    appointments: [createAppointment({ id: 'fern', ...fields })],
  });
  return setContactStatus(data, 'fern', status, NOW).appointments[0];
}

test.each(['reminded', 'confirmed'])('changes pending to %s', status => {
  expect(getContactStatus(applyStatus(status))).toBe(status);
});

test.each(['pending', 'reminded'])('changes confirmed to %s', status => {
  const appointment = applyStatus(status, {
    reminderSentAt: MARKED_AT,
    clientConfirmedAt: MARKED_AT,
  });

  expect(getContactStatus(appointment)).toBe(status);
});

test('keeps reminderSentAt on confirmation', () => {
  expect(applyStatus('confirmed', { reminderSentAt: MARKED_AT })).toMatchObject(
    {
      reminderSentAt: MARKED_AT,
      clientConfirmedAt: NOW,
    },
  );
});
