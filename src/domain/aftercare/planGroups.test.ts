import { NOW, createPiece, createPlan } from '../../../test/factories';
import {
  createClientPlanData,
  createOwnPlanData,
} from '../../../test/planData';
import { TEMPLATES } from '../../data/content/templates';
import { groupPlans } from './planGroups';

const finishedData = createOwnPlanData({ state: 'finished' });
const healedData = {
  ...finishedData,
  pieces: [createPiece({ id: 'piece', healedAt: NOW })],
};
const continuedData = {
  ...finishedData,
  plans: [...finishedData.plans, createPlan({ pieceId: 'piece' })],
};

test.each([
  [
    'an own active plan after its last day',
    'ownPlans',
    createOwnPlanData(),
    '2027-09-01',
  ],
  [
    'an archived plan',
    'pastPlans',
    createOwnPlanData({ state: 'archived' }),
    '2027-03-02',
  ],
  [
    'a finished plan 28 days after its last day',
    'ownPlans',
    finishedData,
    '2027-04-26',
  ],
  [
    'a finished plan 29 days after its last day',
    'pastPlans',
    finishedData,
    '2027-04-27',
  ],
  ['a finished plan of a healed piece', 'pastPlans', healedData, '2027-03-30'],
  [
    'a finished plan of a piece with a new plan',
    'pastPlans',
    continuedData,
    '2027-03-30',
  ],
  [
    'a client’s plan on its last day',
    'clientPlans',
    createClientPlanData(),
    '2027-03-29',
  ],
  [
    'a client’s plan after its last day',
    'pastPlans',
    createClientPlanData(),
    '2027-03-30',
  ],
])('%s is only in %s', (_name, expectedGroupName, data, today) => {
  const groupNames = Object.entries(groupPlans(data, TEMPLATES, today))
    .filter(([, plans]) => plans.includes(data.plans[0]))
    .map(([name]) => name);

  expect(groupNames).toEqual([expectedGroupName]);
});

test('sorts clients’ plans by day, lowest first', () => {
  const plans = ['2027-02-20', '2027-03-01', '2027-02-25'].map(startDate =>
    createPlan({ pieceId: 'piece', startDate }),
  );

  const { clientPlans } = groupPlans(
    { ...createClientPlanData(), plans },
    TEMPLATES,
    '2027-03-01',
  );

  expect(clientPlans.map(plan => plan.startDate)).toEqual([
    '2027-03-01',
    '2027-02-25',
    '2027-02-20',
  ]);
});
