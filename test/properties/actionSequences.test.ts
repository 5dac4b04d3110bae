import fc from 'fast-check';
import { createRandom } from '../../dev/seeds/random';
import { getExpectedReminders } from '../../src/presentation/store/reminders/expectedReminders';
import { LOCALE } from '../factories';
import {
  failNextWrite,
  flushPromises,
  launchStore,
  readStoredData,
} from '../launchStore';
import { pickAction } from './randomActions';

const LINK_TARGETS = {
  clientId: 'clients',
  ideaId: 'ideas',
  pieceId: 'pieces',
  planId: 'plans',
  appointmentId: 'appointments',
};

const STEPS = fc.array(
  fc.record({
    randomSeed: fc.noBias(fc.nat()),
    hasFailingWrite: fc.constantFrom(false, false, false, true),
  }),
  { maxLength: 120, size: 'max' },
);

/** Calls `assertInvariant` with the stored data after every action of many random sequences. */
function assertAfterEachAction(seed, assertInvariant) {
  const property = fc.asyncProperty(STEPS, async steps => {
    const store = await launchStore();
    for (const { randomSeed, hasFailingWrite } of steps) {
      if (hasFailingWrite) {
        failNextWrite(store.services);
      }
      const runAction = pickAction(store, createRandom(randomSeed));
      await runAction().catch(error =>
        expect(error.message).toBe('SQLITE_FULL'),
      );
      await flushPromises();
      assertInvariant(await readStoredData(store.services), store);
    }
  });
  return fc.assert(property, { seed, numRuns: 25 });
}

function findDanglingLinks(data) {
  return Object.values(data)
    .flat()
    .filter(record =>
      Object.entries(LINK_TARGETS).some(
        ([field, name]) =>
          record[field] !== undefined &&
          !data[name].some(({ id }) => id === record[field]),
      ),
    );
}

test('no link dangles', () =>
  assertAfterEachAction(1, data =>
    expect(findDanglingLinks(data)).toEqual([]),
  ));

test('noShowCount equals the number of no-shows', () =>
  assertAfterEachAction(2, ({ clients, appointments }) => {
    for (const { id, noShowCount } of clients) {
      expect(
        appointments.filter(
          ({ clientId, status }) => clientId === id && status === 'no_show',
        ),
      ).toHaveLength(noShowCount);
    }
  }));

test('the pending reminders equal those derived from stored data', () =>
  assertAfterEachAction(3, (data, { services }) => {
    const sortById = reminders =>
      reminders.toSorted((first, second) => first.id.localeCompare(second.id));

    expect(sortById(services.reminderScheduler.getPendingReminders())).toEqual(
      sortById(getExpectedReminders(data, services.clock.getNow(), LOCALE)),
    );
  }));

test('the state in memory equals the stored data', () =>
  assertAfterEachAction(4, (data, store) =>
    expect(store.state.getState().data).toEqual(data),
  ));
