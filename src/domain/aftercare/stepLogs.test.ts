import {
  checkAllSteps,
  checkSteps,
  createOwnPlanData,
  getFirstPlanDays,
} from '../../../test/planData';
import { TEMPLATES } from '../../data/content/templates';
import { saveDayNote, setStepsDoneAt } from './stepLogs';

const data = createOwnPlanData();
const [firstDay] = getFirstPlanDays(data);
const [firstStep] = firstDay.steps;

function uncheckFirstStep(checkedData) {
  return setStepsDoneAt(checkedData, TEMPLATES, 'plan', [firstStep], undefined);
}

test('checking a step twice stores one log', () => {
  const { stepLogs } = checkSteps(checkSteps(data, [firstStep]), [firstStep]);

  expect(stepLogs).toMatchObject([
    { planId: 'plan', stepKey: 'first-dressing', dueDate: '2027-03-01' },
  ]);
});

test('unchecking a step removes its log', () => {
  expect(uncheckFirstStep(checkSteps(data, [firstStep])).stepLogs).toEqual([]);
});

test('checking one whole day leaves the plans unchanged', () => {
  expect(checkSteps(data, firstDay.steps).plans).toBe(data.plans);
});

test('checking every step finishes the plan', () => {
  expect(checkAllSteps(data).plans[0].state).toBe('finished');
});

test('unchecking one step makes a finished plan active', () => {
  expect(uncheckFirstStep(checkAllSteps(data)).plans[0].state).toBe('active');
});

test('checking every step leaves an archived plan archived', () => {
  const { plans } = checkAllSteps(createOwnPlanData({ state: 'archived' }));

  expect(plans[0].state).toBe('archived');
});

test('unchecking a step keeps the note of its day', () => {
  const dataWithNote = saveDayNote(
    checkSteps(data, [firstStep]),
    'plan',
    '2027-03-01',
    'Sore',
  );

  expect(getFirstPlanDays(uncheckFirstStep(dataWithNote))[0].note).toBe('Sore');
});

test('clearing a note removes its log', () => {
  const dataWithNote = saveDayNote(data, 'plan', '2027-03-01', 'Sore');

  expect(
    saveDayNote(dataWithNote, 'plan', '2027-03-01', undefined).stepLogs,
  ).toEqual([]);
});
