import { createFile } from '../../../test/appointmentFiles';
import { NOW, createAppData, createAppointment } from '../../../test/factories';
import { previewImport } from './previewImport';

const IMPORTED_THEN_EDITED = {
  importedFrom: 'Studio North',
  importedRevisionNumber: 2,
  revisionNumber: 5,
};

/** The file differs from the appointment in `durationMin`, unless `fileFields` resets it. */
function getMatch(appointmentFields, fileFields) {
  const data = createAppData({
    settings: { displayName: 'Robin' },
    appointments: [
      createAppointment({
        uid: 'shared-uid',
        counterpartName: 'Studio North',
        ...appointmentFields,
      }),
    ],
  });
  return previewImport(
    data,
    createFile({ durationMin: 60, ...fileFields }),
    'new-id',
    NOW,
  ).match;
}

test('lists the fields that change', () => {
  const match = getMatch({}, { startAt: '2027-03-13T13:00:00.000Z' });

  expect(match.changedFields).toEqual(['startAt', 'status', 'durationMin']);
});

test('a file without differences is identical', () => {
  expect(getMatch({}, { durationMin: 180 }).kind).toBe('identical');
});

test.each([
  [1, 'older'],
  [2, 'alreadyImported'],
  [3, 'update'],
  [undefined, 'update'],
])(
  'after importing revision 2 and editing, revision %s is %s',
  (revisionNumber, expectedKind) => {
    expect(getMatch(IMPORTED_THEN_EDITED, { revisionNumber }).kind).toBe(
      expectedKind,
    );
  },
);

test('new aftercareInstructions in the same revision are an update', () => {
  const match = getMatch(IMPORTED_THEN_EDITED, {
    revisionNumber: 2,
    aftercareInstructions: 'Keep it dry',
  });

  expect(match.kind).toBe('update');
});

test('the user’s own file is compared with the local revision', () => {
  const match = getMatch(IMPORTED_THEN_EDITED, {
    counterpartName: 'Robin',
    revisionNumber: 4,
  });

  expect(match.kind).toBe('older');
});

test('a file that the recipient sends back after a local edit is older', () => {
  expect(getMatch({ revisionNumber: 3 }, { revisionNumber: 2 }).kind).toBe(
    'older',
  );
});

test('revisions of different uids are not compared', () => {
  expect(getMatch({ revisionNumber: 3 }, { uid: 'other-uid' }).kind).toBe(
    'update',
  );
});
