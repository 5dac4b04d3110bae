import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import {
  pickTime,
  pressButton,
  pressControl,
  pressMenuItem,
  typeText,
} from '../../../../test/interactions';
import { readStoredData } from '../../../../test/launchStore';
import {
  checkAllSteps,
  createClientPlanData,
  createOwnPlanData,
} from '../../../../test/planData';
import { renderApp } from '../../../../test/renderApp';

/** Opens the plan through its notification. */
function openPlan(data = createOwnPlanData()) {
  const services = createFakeServices();
  services.notificationCenter.pressNotification({
    kind: 'aftercare',
    targetId: 'plan',
  });
  return renderApp({ services, data });
}

async function addNote(text) {
  await pressButton('Add a note');
  await typeText('Note', text);
  await pressButton('Save');
}

test('opens at today', async () => {
  await openPlan(createOwnPlanData({ startDate: '2027-02-20' }));

  expect(screen.getByRole('radio', { name: 'Day 9, Today' })).toBeChecked();
});

test('checks a whole day ahead of time', async () => {
  await openPlan();

  await pressControl('radio', 'Day 2, Wed');
  await pressButton('Check the whole day');

  expect(screen.getByText('Wednesday 3 March · All done')).toBeVisible();
});

test('lists a note while another day is selected', async () => {
  await openPlan();
  await addNote(' A little swollen ');

  await pressControl('radio', 'Day 2, Wed');

  expect(
    screen.getByRole('button', { name: 'Day 0 · 1 March, A little swollen' }),
  ).toBeVisible();
});

test('editing the reminder time moves the reminders', async () => {
  const { reminderScheduler } = await openPlan();

  await pressButton('Daily reminder, 19:00');
  await pickTime('Daily reminder', '20:30');
  await pressButton('Save');

  expect(reminderScheduler.getFireTimes()[0]).toBe('2027-03-01T19:30:00.000Z');
});

test('clearing the instructions removes their card', async () => {
  await openPlan(createOwnPlanData({ artistInstructions: 'No gym.' }));

  await pressButton('Edit instructions');
  await typeText('Your artist’s instructions', '');
  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: 'Add instructions' }),
  ).toBeVisible();
  expect(screen.queryByText('From your artist')).toBeNull();
});

test('ending the plan archives it and cancels its reminders', async () => {
  const services = await openPlan();

  await pressButton('End plan');
  await pressButton('End plan');

  expect((await readStoredData(services)).plans[0].state).toBe('archived');
  expect(services.reminderScheduler.getFireTimes()).toEqual([]);
});

test('resuming an archived plan restores its reminders', async () => {
  const { reminderScheduler } = await openPlan(
    createOwnPlanData({ state: 'archived' }),
  );

  await pressButton('Resume plan');

  expect(reminderScheduler.getFireTimes()).toHaveLength(29);
});

test('deleting the plan deletes its logs and keeps its piece', async () => {
  const services = await openPlan(checkAllSteps(createOwnPlanData()));

  await pressMenuItem('Delete');
  await pressButton('Delete plan');

  expect(await readStoredData(services)).toMatchObject({
    plans: [],
    stepLogs: [],
    pieces: [{ id: 'piece' }],
  });
});

test('a client’s plan has no checkboxes and no overdue days', async () => {
  await openPlan(createClientPlanData({ startDate: '2027-02-26' }));

  expect(screen.getByText('Morning: wash and moisturise')).toBeVisible();
  expect(screen.queryByRole('checkbox')).toBeNull();
  expect(screen.queryByLabelText(/overdue/)).toBeNull();
});

test('shares the saved instructions without the artist’s notes', async () => {
  const { shareSheet } = await openPlan(
    createClientPlanData({}, { aftercareInstructions: 'Use my balm.' }),
  );
  await addNote('Fainted once');

  await pressButton('Send instructions');
  await pressButton('Share');

  const [{ message }] = shareSheet.requests;
  expect(message).toMatch(/^Hi Test Client,\n\nUse my balm\./);
  expect(message).not.toContain('Fainted');
});
