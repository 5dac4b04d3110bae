import {
  NOW,
  createAppData,
  createAppointment,
  createIdea,
  createPiece,
  createPlan,
} from '../../../test/factories';
import {
  STANDARD_TEMPLATE,
  createClientPlanData,
} from '../../../test/planData';
import { createPlanDraft } from './newPlanDraft';
import { startPlan } from './startPlan';

const appointment = createAppointment({
  id: 'a',
  status: 'done',
  startAt: '2027-02-27T13:00:00.000Z',
});

function startAppointmentPlan(data, planId = 'plan') {
  const draft = createPlanDraft(
    data,
    STANDARD_TEMPLATE,
    { appointmentId: 'a' },
    '2027-03-01',
  );
  return startPlan(data, [STANDARD_TEMPLATE], planId, draft, NOW);
}

describe('for an appointment without a piece', () => {
  const data = startAppointmentPlan(
    createAppData({
      ideas: [createIdea({ id: 'idea', placement: 'Left forearm' })],
      appointments: [{ ...appointment, ideaId: 'idea', clientId: 'client' }],
    }),
  );

  test('creates a piece from the appointment and its idea', () => {
    expect(data.pieces).toMatchObject([
      {
        title: 'Fern forearm',
        sessionDate: '2027-02-27',
        placement: 'Left forearm',
        clientId: 'client',
        appointmentId: 'a',
      },
    ]);
  });

  test('links the appointment to the piece', () => {
    expect(data.appointments[0].pieceId).toBe(data.pieces[0].id);
  });

  test('stores no step logs', () => {
    expect(data.stepLogs).toEqual([]);
  });

  test('does not add a second plan', () => {
    expect(startAppointmentPlan(data, 'second')).toBe(data);
  });
});

describe('for a later appointment on a piece', () => {
  const data = startAppointmentPlan(
    createAppData({
      pieces: [createPiece({ id: 'piece', healedAt: NOW })],
      plans: [createPlan({ id: 'earlier', pieceId: 'piece' })],
      appointments: [{ ...appointment, pieceId: 'piece' }],
    }),
  );

  test('reuses the piece and clears healedAt', () => {
    expect(data.pieces).toEqual([{ id: 'piece', title: 'Mandala shoulder' }]);
  });

  test('adds a plan and archives the earlier one', () => {
    expect(data.plans).toMatchObject([
      { id: 'earlier', state: 'archived' },
      { id: 'plan', state: 'active', pieceId: 'piece' },
    ]);
  });
});

test('does not archive a client’s plan whose last day has passed', () => {
  const earlierData = createClientPlanData({ startDate: '2027-01-01' });

  const data = startAppointmentPlan(
    { ...earlierData, appointments: [{ ...appointment, pieceId: 'piece' }] },
    'second',
  );

  expect(data.plans[0]).toBe(earlierData.plans[0]);
});
