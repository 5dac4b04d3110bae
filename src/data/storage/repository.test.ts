import fc from 'fast-check';
import { createAppData, createAppointment } from '../../../test/factories';
import { createFakeKeyValueStore } from '../../../test/fakes/fakeKeyValueStore';
import { upsertRecord } from '../../domain/common/records';
import { EMPTY_APP_DATA } from '../../domain/entities/appData';
import { NewerFormatError } from './migrations';
import { createRepository } from './repository';

function createLongAppointments(count) {
  return Array.from({ length: count }, () =>
    createAppointment({ notes: '刺'.repeat(2000) }),
  );
}

async function createFilledStore(appointmentCount) {
  const keyValueStore = createFakeKeyValueStore();
  const repository = createRepository(keyValueStore);
  const data = createAppData({
    appointments: createLongAppointments(appointmentCount),
  });
  await repository.loadData();
  await repository.saveChanges(data);
  return {
    keyValueStore,
    repository,
    data,
    reloadData: () => createRepository(keyValueStore).loadData(),
  };
}

test('loads empty data from a new store', async () => {
  await expect(
    createRepository(createFakeKeyValueStore()).loadData(),
  ).resolves.toEqual(EMPTY_APP_DATA);
});

test('reloads 1,500 appointments with 2,000-character notes', async () => {
  const { data, reloadData } = await createFilledStore(1500);

  await expect(reloadData()).resolves.toEqual(data);
});

test('keeps every value under 500 KB', async () => {
  const { keyValueStore } = await createFilledStore(1500);

  const byteCounts = [...keyValueStore.values.values()].map(
    value => new TextEncoder().encode(value).length,
  );

  expect(Math.max(...byteCounts)).toBeLessThan(500_000);
});

test('writes only the key of a changed record and the manifest', async () => {
  const { keyValueStore, repository, data } = await createFilledStore(300);

  await repository.saveChanges({
    ...data,
    appointments: upsertRecord(data.appointments, {
      ...data.appointments[0],
      title: 'Koi',
    }),
  });

  expect(Object.keys(keyValueStore.setMany.mock.lastCall[0])).toEqual([
    'appointments',
    'manifest',
  ]);
});

test('leaves no removed record in any key', async () => {
  const { keyValueStore, repository } = await createFilledStore(300);

  await repository.saveChanges(createAppData());

  expect([...keyValueStore.values.values()].join()).not.toContain('刺');
});

test('writes a change again after its write failed', async () => {
  const { keyValueStore, repository, reloadData } = await createFilledStore(1);
  const emptyData = createAppData();
  keyValueStore.setMany.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await Promise.allSettled([repository.saveChanges(emptyData)]);

  await repository.saveChanges(emptyData);

  await expect(reloadData()).resolves.toEqual(emptyData);
});

test('reloads the same records in order after any sequence of splices', async () => {
  const splices = fc.array(fc.tuple(fc.nat(300), fc.nat(120), fc.nat(120)), {
    maxLength: 6,
  });
  const property = fc.asyncProperty(splices, async sequence => {
    const { repository, data, reloadData } = await createFilledStore(200);
    let { appointments } = data;
    for (const [startIndex, removedCount, addedCount] of sequence) {
      appointments = appointments.toSpliced(
        startIndex,
        removedCount,
        ...createLongAppointments(addedCount),
      );
      await repository.saveChanges({ ...data, appointments });
    }

    expect((await reloadData()).appointments.map(({ id }) => id)).toEqual(
      appointments.map(({ id }) => id),
    );
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

describe('unreadable data', () => {
  test.each([
    ['truncated JSON', values => values.set('appointments', '[{"id":')],
    [
      'a collection that is not an array',
      values => values.set('appointments', '{}'),
    ],
    ['a null record', values => values.set('appointments', '[null]')],
    ['a missing chunk', values => values.delete('appointments')],
    ['a missing manifest', values => values.delete('manifest')],
    ['incomplete settings', values => values.set('settings', '{}')],
  ])('rejects %s', async (_name, corruptValues) => {
    const { keyValueStore, reloadData } = await createFilledStore(1);

    corruptValues(keyValueStore.values);

    await expect(reloadData()).rejects.toThrow();
  });

  test('rejects a newer formatVersion', async () => {
    const { keyValueStore, reloadData } = await createFilledStore(1);

    keyValueStore.values.set('manifest', '{"formatVersion":99,"chunkKeys":{}}');

    await expect(reloadData()).rejects.toThrow(NewerFormatError);
  });

  test('is not overwritten by saveChanges', async () => {
    const { keyValueStore } = await createFilledStore(1);
    keyValueStore.values.set('appointments', '[{"id":');
    const repository = createRepository(keyValueStore);
    await Promise.allSettled([repository.loadData()]);

    await expect(repository.saveChanges(createAppData())).rejects.toThrow(
      'requires a successful loadData',
    );
  });
});
