import { screen } from '@testing-library/react-native';
import { createAppointment } from '../factories';
import { openTab, pressButton, pressControl } from '../interactions';
import { readStoredData } from '../launchStore';
import { advanceClock, renderApp } from '../renderApp';

async function startAftercare() {
  const appointment = createAppointment({
    startAt: '2027-03-01T07:00:00.000Z',
    status: 'done',
  });
  const services = await renderApp({ data: { appointments: [appointment] } });
  await pressButton('Fern forearm, 08:00, Done');
  await pressButton('Start aftercare');
  await pressButton('Start plan');
  return services;
}

test('check 8: two taps lead from a done session to today’s steps on the Aftercare tab', async () => {
  await startAftercare();

  expect(
    screen.getByRole('heading', { name: 'Today · 0 of 3 done' }),
  ).toBeVisible();
  expect(
    screen.getByRole('checkbox', { name: 'Read the warning signs' }),
  ).not.toBeChecked();
});

test('check 8: checking all steps sets the plan to finished', async () => {
  const services = await startAftercare();
  await advanceClock('2027-03-29T09:00:00.000Z');

  await pressButton('Check all');
  await pressControl('checkbox', 'Wash, and moisturise if dry');

  expect(
    screen.getByRole('button', { name: 'Fern forearm, Finished' }),
  ).toBeVisible();
  expect((await readStoredData(services)).plans[0].state).toBe('finished');
});

test('check 9: an article shows its source name and review date', async () => {
  await renderApp();
  await openTab('Aftercare');

  await pressButton(/^Signs of infection/);

  expect(
    screen.getByText('Source: American Academy of Dermatology, 2019'),
  ).toBeVisible();
  expect(screen.getByText('Last reviewed 10 January 2027')).toBeVisible();
});
