import { createFile } from '../../../test/appointmentFiles';
import {
  NOW,
  createAppData,
  createAppointment,
  createIdea,
} from '../../../test/factories';
import { importAppointmentFile } from './importAppointmentFile';

const LATER_START = '2027-03-13T13:00:00.000Z';

function importInto(data, fileFields) {
  return importAppointmentFile(
    createAppData(data),
    createFile(fileFields),
    'new-id',
    NOW,
  );
}

test('creates an appointment with the default offsets and its sender', () => {
  const { appointments } = importInto(
    { settings: { defaultOffsetsMin: [180] } },
    { revisionNumber: 2, aftercareInstructions: 'Keep it dry' },
  );

  expect(appointments).toMatchObject([
    {
      id: 'new-id',
      uid: 'shared-uid',
      revisionNumber: 2,
      reminderOffsetsMin: [180],
      counterpartName: 'Studio North',
      importedFrom: 'Studio North',
      aftercareInstructions: 'Keep it dry',
    },
  ]);
});

test('creates a planned appointment from a rescheduled file', () => {
  const { appointments } = importInto({}, { status: 'rescheduled' });

  expect(appointments[0].status).toBe('planned');
});

test('matches uid before title and start', () => {
  const sameTitle = createAppointment({ id: 'same-title' });
  const sameUid = createAppointment({
    id: 'same-uid',
    uid: 'shared-uid',
    startAt: LATER_START,
  });

  const { appointments } = importInto(
    { appointments: [sameTitle, sameUid] },
    { durationMin: 60 },
  );

  expect(appointments).toMatchObject([
    { id: 'same-title', durationMin: 180 },
    { id: 'same-uid', durationMin: 60 },
  ]);
});

test('a match by title and start takes the uid of the file', () => {
  const { appointments } = importInto({
    appointments: [createAppointment({ id: 'local' })],
  });

  expect(appointments).toMatchObject([{ id: 'local', uid: 'shared-uid' }]);
});

test('the same title at another start is a new appointment', () => {
  const { appointments } = importInto(
    { appointments: [createAppointment()] },
    { uid: undefined, startAt: LATER_START },
  );

  expect(appointments).toHaveLength(2);
});

test('a cancelled file returns the linked idea to ready', () => {
  const idea = createIdea({ status: 'booked' });
  const appointment = createAppointment({ uid: 'shared-uid', ideaId: idea.id });

  const { ideas } = importInto(
    { ideas: [idea], appointments: [appointment] },
    { status: 'cancelled' },
  );

  expect(ideas[0].status).toBe('ready');
});
