import {
  STANDARD_TEMPLATE,
  checkSteps,
  createOwnPlanData,
  getFirstPlanDays,
} from '../../../test/planData';
import { getNearestDay, getOverdueSteps } from './planDays';
import { getStage } from './templateQueries';

const days = getFirstPlanDays(createOwnPlanData());

function getKeys(steps) {
  return steps.map(step => step.key);
}

test('startDate is day 0', () => {
  expect(days[0]).toMatchObject({ dayIndex: 0, date: '2027-03-01' });
});

test('dayTo is inclusive', () => {
  expect(getKeys(days[7].steps)).toContain('infection-check');
  expect(getKeys(days[8].steps)).not.toContain('infection-check');
});

test('the standard template has at most four steps a day, and fewer each week', () => {
  expect(days.map(day => day.steps.length)).toEqual([
    3, 3, 3, 4, 4, 4, 4, 4, 3, 3, 3, 3, 3, 3, 3, 2, 2, 2, 2, 2, 2, 2, 1, 1, 1,
    1, 1, 1, 1,
  ]);
});

test('every day has a stage', () => {
  const titles = days.map(
    day => getStage(STANDARD_TEMPLATE, day.dayIndex).title,
  );

  expect([...new Set(titles)]).toEqual([
    'First day',
    'First week',
    'Second week',
    'Third week',
    'Fourth week',
  ]);
});

test.each([
  [0, ['dressing-check', 'warning-signs']],
  [1, ['dressing-check', 'infection-check']],
  [2, ['morning-care', 'infection-check', 'evening-care']],
])(
  'with dressingDayCount 2, day %i has the steps %j',
  (dayIndex, expectedKeys) => {
    const data = createOwnPlanData({ dressingDayCount: 2 });

    expect(getKeys(getFirstPlanDays(data)[dayIndex].steps)).toEqual(
      expectedKeys,
    );
  },
);

test('only unchecked steps before today are overdue', () => {
  const data = checkSteps(createOwnPlanData(), days[0].steps.slice(1));

  const overdueSteps = getOverdueSteps(getFirstPlanDays(data), '2027-03-02');

  expect(getKeys(overdueSteps)).toEqual(['first-dressing']);
});

test.each([
  ['2027-02-20', 0],
  ['2027-03-05', 4],
  ['2027-05-01', 28],
])('the day nearest to %s is day %i', (date, expectedDayIndex) => {
  expect(getNearestDay(days, date).dayIndex).toBe(expectedDayIndex);
});
