import { NOW, createPlan } from '../../../test/factories';
import {
  checkSteps,
  createClientPlanData,
  createOwnPlanData,
  getFirstPlanDays,
} from '../../../test/planData';
import { TEMPLATES } from '../../data/content/templates';
import { getAftercareReminders } from './aftercareReminders';

function getFireTimes(data, now = NOW) {
  return getAftercareReminders(data, TEMPLATES, now).map(
    ({ fireAt }) => fireAt,
  );
}

function addSecondPlan(data) {
  return { ...data, plans: [...data.plans, createPlan({ pieceId: 'piece' })] };
}

test('the first reminder is on the evening of day 0', () => {
  expect(getFireTimes(createOwnPlanData())[0]).toBe('2027-03-01T18:00:00.000Z');
});

test('keeps the wall time when daylight saving begins', () => {
  expect(getFireTimes(createOwnPlanData(), '2027-03-27T09:00:00.000Z')).toEqual(
    [
      '2027-03-27T18:00:00.000Z',
      '2027-03-28T17:00:00.000Z',
      '2027-03-29T17:00:00.000Z',
    ],
  );
});

test('reminders end after the last day, also with overdue steps', () => {
  expect(getFireTimes(createOwnPlanData(), '2027-03-30T09:00:00.000Z')).toEqual(
    [],
  );
});

test.each(['22:00', '23:30', '06:00'])(
  'reminderTime %s moves to quietEnd',
  reminderTime => {
    const data = createOwnPlanData({ reminderTime });

    expect(getFireTimes(data, '2027-03-28T09:00:00.000Z')).toEqual([
      '2027-03-29T06:00:00.000Z',
    ]);
  },
);

test('a day whose steps are checked has no reminder', () => {
  const data = createOwnPlanData();

  const fireTimes = getFireTimes(
    checkSteps(data, getFirstPlanDays(data)[0].steps),
  );

  expect(fireTimes[0]).toBe('2027-03-02T18:00:00.000Z');
});

test('plans that share a time have one reminder a day', () => {
  expect(getFireTimes(addSecondPlan(createOwnPlanData()))).toHaveLength(29);
});

test('an archived plan has no reminders', () => {
  expect(getFireTimes(createOwnPlanData({ state: 'archived' }))).toEqual([]);
});

test('a client’s plan has one reminder, on its last day', () => {
  expect(getFireTimes(createClientPlanData())).toEqual([
    '2027-03-29T17:00:00.000Z',
  ]);
});

test('check-in reminders that share a time stay separate', () => {
  expect(getFireTimes(addSecondPlan(createClientPlanData()))).toHaveLength(2);
});
