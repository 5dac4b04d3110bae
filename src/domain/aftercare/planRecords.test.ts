import { NOW } from '../../../test/factories';
import { checkAllSteps, createOwnPlanData } from '../../../test/planData';
import { TEMPLATES } from '../../data/content/templates';
import { editPlan, resumePlan } from './planRecords';

const archivedData = createOwnPlanData({ state: 'archived' });

test('a resumed plan with unchecked steps is active', () => {
  expect(resumePlan(archivedData, TEMPLATES, 'plan', NOW).plans[0].state).toBe(
    'active',
  );
});

test('a resumed plan without unchecked steps is finished', () => {
  const { plans } = resumePlan(
    checkAllSteps(archivedData),
    TEMPLATES,
    'plan',
    NOW,
  );

  expect(plans[0].state).toBe('finished');
});

test('a dressingDayCount that adds steps makes a finished plan active', () => {
  const options = { reminderTime: '19:00', dressingDayCount: 2 };

  const { plans } = editPlan(
    checkAllSteps(createOwnPlanData()),
    TEMPLATES,
    'plan',
    options,
  );

  expect(plans[0].state).toBe('active');
});
