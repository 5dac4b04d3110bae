import {
  NOW,
  createAppData,
  createAppointment,
  createClient,
  createIdea,
  createPhoto,
  createPiece,
  createPlan,
} from '../../../test/factories';
import { countClientRecords } from './countClientRecords';
import { deleteClient } from './deleteClient';

const data = createAppData({
  clients: [
    createClient({ id: 'mara', name: 'Mara' }),
    createClient({ id: 'ben', name: 'Ben' }),
  ],
  appointments: [
    createAppointment({
      clientId: 'mara',
      ideaId: 'idea',
      depositStatus: 'paid',
    }),
    createAppointment({
      clientId: 'mara',
      status: 'done',
      pieceId: 'fern',
      counterpartName: 'Mara',
      notes: 'Mara brings a sketch',
      privateNotes: 'Mara has a latex allergy',
      importedFrom: 'Mara',
      importedNotes: 'From Mara',
    }),
    createAppointment({ clientId: 'ben' }),
  ],
  ideas: [createIdea({ id: 'idea', status: 'booked' })],
  pieces: [
    createPiece({ id: 'fern', clientId: 'mara' }),
    createPiece({ id: 'koi', clientId: 'ben' }),
  ],
  photos: [createPhoto({ pieceId: 'fern' })],
  plans: [
    createPlan({ id: 'fern-plan', pieceId: 'fern' }),
    createPlan({ id: 'koi-plan', pieceId: 'koi' }),
  ],
  stepLogs: [{ id: 'log', planId: 'fern-plan', note: 'Mara reports itching' }],
});

describe.each(['unlink', 'delete'])('with piecePolicy %s', piecePolicy => {
  const result = deleteClient(data, 'mara', piecePolicy, NOW);

  test('leaves no id, name or note of the client in the data', () => {
    expect(JSON.stringify(result)).not.toMatch(/mara/i);
  });

  test('cancels only the open appointments of the client', () => {
    expect(result.appointments.map(({ status }) => status)).toEqual([
      'cancelled',
      'done',
      'planned',
    ]);
  });

  test('deletes only the plans of the client', () => {
    expect(result.plans.map(({ id }) => id)).toEqual(['koi-plan']);
  });

  test('keeps the other clients', () => {
    expect(result.clients.map(({ id }) => id)).toEqual(['ben']);
  });
});

test('keeps unlinked pieces with their photos', () => {
  expect(deleteClient(data, 'mara', 'unlink', NOW)).toMatchObject({
    pieces: [
      { id: 'fern', clientId: undefined },
      { id: 'koi', clientId: 'ben' },
    ],
    photos: [{ pieceId: 'fern' }],
  });
});

test('deletes pieces with their photos', () => {
  expect(deleteClient(data, 'mara', 'delete', NOW)).toMatchObject({
    pieces: [{ id: 'koi' }],
    photos: [],
  });
});

test('keeps the status of a paid deposit', () => {
  const { appointments } = deleteClient(data, 'mara', 'unlink', NOW);

  expect(appointments[0].depositStatus).toBe('paid');
});

test('returns the idea of a cancelled appointment to ready', () => {
  const { ideas } = deleteClient(data, 'mara', 'unlink', NOW);

  expect(ideas[0].status).toBe('ready');
});

test('has no effect the second time', () => {
  const result = deleteClient(data, 'mara', 'unlink', NOW);

  expect(deleteClient(result, 'mara', 'delete', NOW)).toEqual(result);
});

test('counts the records that a deletion affects', () => {
  expect(countClientRecords(data, 'mara')).toEqual({
    appointmentCount: 2,
    openAppointmentCount: 1,
    planCount: 1,
    pieceCount: 1,
  });
});
