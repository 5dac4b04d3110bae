import {
  createAppData,
  createAppointment,
  createPhoto,
  createPiece,
  createPlan,
} from '../../../test/factories';
import { deletePieces } from './deletePieces';

const IDS = ['deleted', 'kept'];

const data = createAppData({
  pieces: IDS.map(id => createPiece({ id })),
  photos: IDS.map(id => createPhoto({ id, pieceId: id })),
  plans: IDS.map(id => createPlan({ id, pieceId: id })),
  stepLogs: IDS.map(id => ({ id, planId: id })),
  appointments: IDS.map(id => createAppointment({ id, pieceId: id })),
});

test.each(['pieces', 'photos', 'plans', 'stepLogs'])(
  'deletes only the records of that piece from %s',
  collectionName => {
    const records = deletePieces(data, ['deleted'])[collectionName];

    expect(records.map(record => record.id)).toEqual(['kept']);
  },
);

test('keeps the appointments without their link', () => {
  const { appointments } = deletePieces(data, ['deleted']);

  expect(appointments.map(({ pieceId }) => pieceId)).toEqual([
    undefined,
    'kept',
  ]);
});
