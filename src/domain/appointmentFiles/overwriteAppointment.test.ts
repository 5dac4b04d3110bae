import { createFile } from '../../../test/appointmentFiles';
import { NOW, createAppData, createAppointment } from '../../../test/factories';
import { overwriteAppointment } from './overwriteAppointment';

const LATER_START = '2027-03-13T13:00:00.000Z';

function getOverwritten(appointmentFields, fileFields) {
  const existing = createAppointment({
    uid: 'shared-uid',
    ...appointmentFields,
  });
  const data = createAppData({
    settings: { displayName: 'Robin' },
    appointments: [existing],
  });
  return overwriteAppointment(data, existing, createFile(fileFields), NOW)
    .appointments[0];
}

test('keeps the id, links, offsets, amounts and private notes', () => {
  const localFields = {
    id: 'local',
    clientId: 'client',
    ideaId: 'idea',
    pieceId: 'piece',
    reminderOffsetsMin: [10080],
    priceMinorUnits: 32000,
    depositMinorUnits: 8000,
    privateNotes: 'Ask about colour',
  };

  expect(getOverwritten(localFields, { startAt: LATER_START })).toMatchObject(
    localFields,
  );
});

test('clears a location that the file no longer has', () => {
  expect(getOverwritten({ location: 'Back room' }).location).toBeUndefined();
});

test.each([
  ['planned', 'cancelled', 'cancelled'],
  ['planned', 'done', 'done'],
  ['planned', 'rescheduled', 'planned'],
  ['rescheduled', 'planned', 'rescheduled'],
  ['cancelled', 'planned', 'planned'],
  ['done', 'planned', 'done'],
  ['done', 'cancelled', 'done'],
])(
  '%s with a %s file at the same start becomes %s',
  (status, fileStatus, expectedStatus) => {
    expect(getOverwritten({ status }, { status: fileStatus }).status).toBe(
      expectedStatus,
    );
  },
);

test('a new start reschedules the appointment', () => {
  const appointment = getOverwritten(
    { reminderSentAt: NOW, clientConfirmedAt: NOW },
    { startAt: LATER_START },
  );

  expect(appointment).toMatchObject({
    status: 'rescheduled',
    remindersConfiguredAt: NOW,
    reminderSentAt: undefined,
    clientConfirmedAt: undefined,
  });
});

test('reopening resets remindersConfiguredAt', () => {
  expect(getOverwritten({ status: 'cancelled' }).remindersConfiguredAt).toBe(
    NOW,
  );
});

test('new notes keep remindersConfiguredAt', () => {
  expect(getOverwritten({}, { notes: 'Eat' }).remindersConfiguredAt).toBe(
    '2027-01-01T00:00:00.000Z',
  );
});

test('appends locally edited notes to privateNotes', () => {
  const appointment = getOverwritten(
    { importedNotes: 'Eat', notes: 'Eat pasta', privateNotes: 'Bus 12' },
    { notes: 'Bring ID' },
  );

  expect(appointment).toMatchObject({
    notes: 'Bring ID',
    privateNotes: 'Bus 12\n\nEat pasta',
  });
});

test('replaces unedited notes without keeping them', () => {
  const appointment = getOverwritten(
    { importedNotes: 'Eat', notes: 'Eat' },
    { notes: 'Bring ID' },
  );

  expect(appointment).toMatchObject({
    notes: 'Bring ID',
    privateNotes: undefined,
  });
});

test('keeps aftercareInstructions if the file has none', () => {
  const appointment = getOverwritten({ aftercareInstructions: 'Keep it dry' });

  expect(appointment.aftercareInstructions).toBe('Keep it dry');
});

test('raises revisionNumber to that of the file', () => {
  expect(getOverwritten({}, { revisionNumber: 7 }).revisionNumber).toBe(7);
});

test('an older file still raises revisionNumber', () => {
  const appointment = getOverwritten(
    { revisionNumber: 5 },
    { revisionNumber: 1, durationMin: 60 },
  );

  expect(appointment.revisionNumber).toBe(6);
});

test('the user’s own file does not make them the counterpart', () => {
  const appointment = getOverwritten(
    { counterpartName: 'Studio North' },
    { counterpartName: 'Robin' },
  );

  expect(appointment.counterpartName).toBe('Studio North');
  expect(appointment.importedFrom).toBeUndefined();
});
