import { NOW, createAppData, createAppointment } from '../../../test/factories';
import { saveAppointment } from './saveAppointment';

const LATER_START_AT = '2027-03-20T13:00:00.000Z';

function saveChanges(savedFields, changes) {
  const saved = createAppointment(savedFields);
  const { title, startAt, durationMin, reminderOffsetsMin } = saved;
  const draft = { title, startAt, durationMin, reminderOffsetsMin, ...changes };
  return saveAppointment(
    createAppData({ appointments: [saved] }),
    saved.id,
    draft,
    NOW,
  ).appointments[0];
}

test('sets rescheduled when startAt changes', () => {
  expect(saveChanges({}, { startAt: LATER_START_AT }).status).toBe(
    'rescheduled',
  );
});

test('returns rescheduled to planned when startAt is kept', () => {
  expect(saveChanges({ status: 'rescheduled' }, {}).status).toBe('planned');
});

test('keeps a final status when startAt changes', () => {
  expect(
    saveChanges({ status: 'cancelled' }, { startAt: LATER_START_AT }).status,
  ).toBe('cancelled');
});

test('clears the reminded and confirmed marks when startAt changes', () => {
  const appointment = saveChanges(
    { reminderSentAt: NOW, clientConfirmedAt: NOW },
    { startAt: LATER_START_AT },
  );

  expect([appointment.reminderSentAt, appointment.clientConfirmedAt]).toEqual([
    undefined,
    undefined,
  ]);
});

test.each([{ startAt: LATER_START_AT }, { reminderOffsetsMin: [60] }])(
  'updates remindersConfiguredAt for %j',
  changes => {
    expect(saveChanges({}, changes).remindersConfiguredAt).toBe(NOW);
  },
);

test.each([{ notes: 'Eat before' }, { reminderOffsetsMin: [60, 1440] }])(
  'keeps remindersConfiguredAt for %j',
  changes => {
    expect(saveChanges({}, changes).remindersConfiguredAt).toBe(
      '2027-01-01T00:00:00.000Z',
    );
  },
);

test('increases revisionNumber when a shared field changes', () => {
  expect(saveChanges({}, { location: 'Back room' }).revisionNumber).toBe(1);
});

test('keeps revisionNumber when only a private field changes', () => {
  expect(saveChanges({}, { privateNotes: 'Nervous' }).revisionNumber).toBe(0);
});

test('clears the reminded mark when the client changes', () => {
  expect(
    saveChanges({ clientId: 'a', reminderSentAt: NOW }, { clientId: 'b' })
      .reminderSentAt,
  ).toBeUndefined();
});
