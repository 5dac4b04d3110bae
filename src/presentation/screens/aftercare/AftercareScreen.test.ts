import { screen } from '@testing-library/react-native';
import { chooseLibraryImages } from '../../../../test/imageInteractions';
import {
  getNotice,
  openTab,
  pressButton,
  pressControl,
} from '../../../../test/interactions';
import { failNextWrite, readStoredData } from '../../../../test/launchStore';
import {
  checkAllSteps,
  createClientPlanData,
  createOwnPlanData,
} from '../../../../test/planData';
import { advanceClock, renderApp } from '../../../../test/renderApp';

async function openHub(data = createOwnPlanData()) {
  const services = await renderApp({ data });
  await openTab('Aftercare');
  return services;
}

test('moves to the next day at midnight', async () => {
  await openHub();

  await advanceClock('2027-03-01T23:00:00.000Z');

  expect(screen.getByText('Day 1 · First week')).toBeVisible();
});

test('says when all of today’s steps are done', async () => {
  await openHub(createOwnPlanData({ startDate: '2027-02-05' }));

  await pressControl('checkbox', 'Wash, and moisturise if dry');

  expect(screen.getByText('That’s everything for today.')).toBeVisible();
});

test('a failed write leaves the step unchecked and says so', async () => {
  failNextWrite(await openHub());

  await pressControl('checkbox', 'Read the warning signs');

  expect(
    screen.getByRole('checkbox', { name: 'Read the warning signs' }),
  ).not.toBeChecked();
  expect(getNotice(/^That didn’t work/)).toBeOnTheScreen();
});

test('"Check all" checks the overdue steps and not today’s', async () => {
  await openHub(createOwnPlanData({ startDate: '2027-02-27' }));

  await pressButton('Check all');

  expect(screen.queryByText(/overdue/)).toBeNull();
  expect(screen.getByText('Today · 0 of 3 done')).toBeVisible();
});

test('the overdue row opens the earliest overdue day', async () => {
  await openHub(createOwnPlanData({ startDate: '2027-02-27' }));

  await pressButton('6 overdue steps');

  expect(
    screen.getByRole('radio', { name: 'Day 0, Sat, overdue' }),
  ).toBeChecked();
});

test('a plan that starts later shows its start and no steps', async () => {
  await openHub(createOwnPlanData({ startDate: '2027-03-04' }));

  expect(
    screen.getByText('Starts in 3 days, on Thursday 4 March.'),
  ).toBeVisible();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('a step opens its article', async () => {
  await openHub();

  await pressButton('Read about: Once it is off, wash gently and pat dry');

  expect(
    screen.getByRole('heading', { name: 'Washing a new tattoo' }),
  ).toBeVisible();
});

test('the fixed note opens the warning signs', async () => {
  await openHub({});

  await pressButton(
    "Follow your artist's instructions; see a doctor if redness, heat or pus increase.",
  );

  expect(
    screen.getByRole('heading', { name: 'Signs of infection' }),
  ).toBeVisible();
});

test('adds today’s photo to the plan’s piece', async () => {
  const services = await openHub();

  await pressButton('Add today’s photo');
  await chooseLibraryImages(services, ['photo']);

  expect((await readStoredData(services)).photos).toMatchObject([
    { pieceId: 'piece', takenAt: '2027-03-01' },
  ]);
});

test('a finished plan invites a healed photo without marking the piece healed', async () => {
  const services = await openHub(checkAllSteps(createOwnPlanData()));

  expect(
    screen.getByRole('button', { name: 'Add a healed photo' }),
  ).toBeVisible();
  expect((await readStoredData(services)).pieces[0].healedAt).toBeUndefined();
});

test('marking the piece healed moves a finished plan to the past plans', async () => {
  await openHub(checkAllSteps(createOwnPlanData()));

  await pressButton('Mark as healed');

  expect(
    screen.getByRole('button', { name: 'Finished and archived, 1 plan' }),
  ).toBeVisible();
});

test('lists a healing client by day, without steps or an overdue count', async () => {
  await openHub(createClientPlanData({ startDate: '2027-02-26' }));

  expect(
    screen.getByRole('button', {
      name: 'Test Client, Mandala shoulder, Day 3',
    }),
  ).toBeVisible();
  expect(screen.queryByRole('checkbox')).toBeNull();
  expect(screen.queryByText(/overdue/)).toBeNull();
});
