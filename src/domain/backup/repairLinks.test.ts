import { changeFirstRecord } from '../../../test/archives';
import { V1_DATA } from '../../../test/fixtures/v1/expectedData';
import { repairLinks } from './repairLinks';

test('leaves consistent data equal', () => {
  expect(repairLinks(V1_DATA)).toEqual(V1_DATA);
});

test.each([
  ['appointments', 'clientId'],
  ['appointments', 'ideaId'],
  ['appointments', 'pieceId'],
  ['pieces', 'appointmentId'],
  ['pieces', 'clientId'],
  ['plans', 'appointmentId'],
])('clears a dangling link in %s.%s', (name, field) => {
  const data = repairLinks({
    ...V1_DATA,
    ...changeFirstRecord(name, { [field]: 'unknown' }),
  });

  expect(data[name][0]).toEqual({ ...V1_DATA[name][0], [field]: undefined });
});

test.each([
  ['referenceImages', 'ideas'],
  ['photos', 'pieces'],
  ['plans', 'pieces'],
  ['stepLogs', 'plans'],
  ['stepLogs', 'pieces'],
])('removes %s whose %s are missing', (name, ownerName) => {
  expect(repairLinks({ ...V1_DATA, [ownerName]: [] })[name]).toEqual([]);
});

test('recalculates noShowCount', () => {
  const data = repairLinks({
    ...V1_DATA,
    ...changeFirstRecord('clients', { noShowCount: 9 }),
  });

  expect(data.clients[0].noShowCount).toBe(1);
});
