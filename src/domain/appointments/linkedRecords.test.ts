import {
  NOW,
  createAppData,
  createAppointment,
  createClient,
  createIdea,
  createPiece,
  createPlan,
} from '../../../test/factories';
import {
  deleteAppointment,
  putAppointment,
  updateAppointment,
} from './appointmentRecords';
import { closeAppointment, reopenAppointment } from './statusTransitions';

describe('noShowCount', () => {
  const planned = createAppData({
    clients: [createClient({ id: 'c' }), createClient({ id: 'other' })],
    appointments: [createAppointment({ id: 'a', clientId: 'c' })],
  });
  const missed = closeAppointment(planned, 'a', { status: 'no_show' }, NOW);
  const getCounts = data => data.clients.map(client => client.noShowCount);

  test('is 1 after no-show, reopen and no-show', () => {
    expect(
      getCounts(
        closeAppointment(
          reopenAppointment(missed, 'a', NOW),
          'a',
          { status: 'no_show' },
          NOW,
        ),
      ),
    ).toEqual([1, 0]);
  });

  test('moves with the appointment to another client', () => {
    expect(
      getCounts(updateAppointment(missed, 'a', { clientId: 'other' }, NOW)),
    ).toEqual([0, 1]);
  });

  test('decreases when the appointment is deleted', () => {
    expect(getCounts(deleteAppointment(missed, 'a'))).toEqual([0, 0]);
  });
});

describe('idea status', () => {
  const booked = putAppointment(
    createAppData({ ideas: [createIdea({ id: 'i' })] }),
    createAppointment({ id: 'a', ideaId: 'i' }),
  );

  test('is booked after linking to an open appointment', () => {
    expect(booked.ideas[0].status).toBe('booked');
  });

  test.each([
    [
      'cancellation',
      data => closeAppointment(data, 'a', { status: 'cancelled' }, NOW),
    ],
    ['deletion', data => deleteAppointment(data, 'a')],
    [
      'unlinking',
      data => updateAppointment(data, 'a', { ideaId: undefined }, NOW),
    ],
  ])('is ready after %s of its last open appointment', (_name, update) => {
    expect(update(booked).ideas[0].status).toBe('ready');
  });

  test('stays booked while another open appointment links to it', () => {
    const data = putAppointment(booked, createAppointment({ ideaId: 'i' }));

    expect(deleteAppointment(data, 'a').ideas[0].status).toBe('booked');
  });

  test('stays booked when its appointment is done', () => {
    expect(
      closeAppointment(booked, 'a', { status: 'done' }, NOW).ideas[0].status,
    ).toBe('booked');
  });
});

test('deleting an appointment keeps its piece and plan without the link', () => {
  const piece = createPiece({ appointmentId: 'a' });
  const plan = createPlan({ pieceId: piece.id, appointmentId: 'a' });

  const data = deleteAppointment(
    createAppData({
      appointments: [createAppointment({ id: 'a' })],
      pieces: [piece],
      plans: [plan],
    }),
    'a',
  );

  expect(
    [...data.pieces, ...data.plans].map(record => record.appointmentId),
  ).toEqual([undefined, undefined]);
});
