import {
  createAppData,
  createAppointment,
  createPiece,
  createPlan,
  parseLocalTime,
} from '../../../test/factories';
import { STANDARD_TEMPLATE } from '../../../test/planData';
import { createPlanDraft } from './newPlanDraft';

function createDraft(collections, prefill) {
  return createPlanDraft(
    createAppData(collections),
    STANDARD_TEMPLATE,
    prefill,
    '2027-03-01',
  );
}

test.each([
  ['a past session', '2027-02-26 00:30', '2027-02-26'],
  ['a future session', '2027-03-04 14:00', '2027-03-01'],
  ['a session whose plan would end today', '2027-02-01 14:00', '2027-02-01'],
  ['a session whose plan would have ended', '2027-01-31 14:00', '2027-03-01'],
])('defaults startDate for %s', (_name, localStart, expectedStartDate) => {
  const appointments = [
    createAppointment({ id: 'a', startAt: parseLocalTime(localStart) }),
  ];

  expect(createDraft({ appointments }, { appointmentId: 'a' }).startDate).toBe(
    expectedStartDate,
  );
});

test('defaults reminderTime to 19:00', () => {
  expect(createDraft({}, {}).reminderTime).toBe('19:00');
});

test('takes the instructions of an imported appointment', () => {
  const appointments = [
    createAppointment({ id: 'a', aftercareInstructions: 'No gym.' }),
  ];

  expect(
    createDraft({ appointments }, { appointmentId: 'a' }).artistInstructions,
  ).toBe('No gym.');
});

describe('for a chosen piece', () => {
  const pieces = [createPiece({ id: 'piece' })];
  const appointments = [
    createAppointment({ id: 'a', pieceId: 'piece', status: 'done' }),
  ];

  test('links its latest done appointment', () => {
    expect(
      createDraft({ pieces, appointments }, { pieceId: 'piece' }).appointmentId,
    ).toBe('a');
  });

  test('does not link an appointment that has a plan', () => {
    const plans = [createPlan({ pieceId: 'piece', appointmentId: 'a' })];

    const draft = createDraft(
      { pieces, appointments, plans },
      { pieceId: 'piece' },
    );

    expect(draft.appointmentId).toBeUndefined();
  });
});
