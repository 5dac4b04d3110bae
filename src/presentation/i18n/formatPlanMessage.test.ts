import { createPlan } from '../../../test/factories';
import { STANDARD_TEMPLATE } from '../../../test/planData';
import { formatPlanMessage } from './formatPlanMessage';

function formatMessage(planFields, settings = {}) {
  return formatPlanMessage({
    plan: createPlan(planFields),
    template: STANDARD_TEMPLATE,
    clientName: 'Ada',
    settings,
  });
}

test('starts with the saved instructions, then those of the plan', () => {
  const message = formatMessage(
    { artistInstructions: 'No watch.' },
    { aftercareInstructions: 'Use my balm.' },
  );

  expect(message.split('\n\n').slice(0, 3)).toEqual([
    'Hi Ada,',
    'Use my balm.',
    'No watch.',
  ]);
});

test('states the date on which the film comes off', () => {
  expect(formatMessage({ dressingDayCount: 3 })).toContain(
    'The film comes off on Thursday 4 March.',
  );
});

test('starts washing on the day the film comes off', () => {
  expect(formatMessage({ dressingDayCount: 3 })).toContain(
    '• Morning: wash and moisturise (4 March to 15 March)',
  );
});

test('includes the warning signs', () => {
  expect(formatMessage({})).toContain('see a doctor straight away');
});
