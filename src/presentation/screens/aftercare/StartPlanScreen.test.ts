import { screen } from '@testing-library/react-native';
import {
  createAppointment,
  createClient,
  createPiece,
} from '../../../../test/factories';
import {
  openTab,
  pickTime,
  pressButton,
  pressControl,
  typeText,
} from '../../../../test/interactions';
import { failNextWrite, readStoredData } from '../../../../test/launchStore';
import { createOwnPlanData } from '../../../../test/planData';
import { renderApp } from '../../../../test/renderApp';

const artistData = {
  settings: { role: 'artist' },
  clients: [createClient({ id: 'client' })],
};

async function openForm(data = {}) {
  const services = await renderApp({ data });
  await openTab('Aftercare');
  await pressButton('New plan');
  return services;
}

async function submitNewPiece() {
  await typeText('Name of the tattoo', 'Swallow');
  await pressButton('Start plan');
}

async function choosePiece(title) {
  await pressButton(/^Tattoo, /);
  await pressControl('radio', new RegExp(`^${title}`));
}

test('a new tattoo needs a name', async () => {
  await openForm();

  await pressButton('Start plan');

  expect(screen.getByText('Give the tattoo a name.')).toBeVisible();
});

test('a chosen tattoo starts the plan on its session date', async () => {
  await openForm({ pieces: [createPiece({ sessionDate: '2027-02-26' })] });

  await choosePiece('Mandala shoulder');
  await pressButton('Start plan');

  expect(
    screen.getByRole('button', {
      name: 'Mandala shoulder, Day 3 · First week',
    }),
  ).toBeVisible();
});

test('warns that the chosen tattoo’s active plan will be archived', async () => {
  await openForm(createOwnPlanData());

  await choosePiece('Mandala shoulder');

  expect(
    screen.getByText('This tattoo’s earlier plan will be archived.'),
  ).toBeVisible();
});

test('says that a time in quiet hours moves', async () => {
  await openForm();

  await pickTime('Daily reminder', '23:00');

  expect(
    screen.getByText(
      'That is in your quiet hours, so it comes at 08:00 instead.',
    ),
  ).toBeVisible();
});

test('a film dressing adds its check to today’s steps', async () => {
  await openForm();

  await pressButton('Film dressing, No film');
  await pressControl('radio', 'Leave on for 3 days');
  await submitNewPiece();

  expect(
    screen.getByRole('checkbox', {
      name: 'Check the film, as your artist advised',
    }),
  ).toBeVisible();
});

test('pins the artist’s instructions on the Aftercare tab', async () => {
  await openForm();

  await typeText('Your artist’s instructions', 'No gym.');
  await submitNewPiece();

  expect(screen.getByText('No gym.')).toBeVisible();
});

test('a failed write stores neither the piece nor the plan', async () => {
  const services = await openForm();
  failNextWrite(services);

  await submitNewPiece();

  expect(screen.getByText(/^Couldn’t save/)).toBeVisible();
  expect(await readStoredData(services)).toMatchObject({
    pieces: [],
    plans: [],
  });
});

test('choosing a client keeps the typed name', async () => {
  const services = await openForm(artistData);
  await typeText('Name of the tattoo', 'Swallow');

  await pressButton(/^Client, /);
  await pressControl('radio', /^Test Client/);
  await pressButton('Start plan');

  expect((await readStoredData(services)).pieces).toMatchObject([
    { title: 'Swallow', clientId: 'client' },
  ]);
});

test('a plan assigned from the client’s screen is listed there', async () => {
  await renderApp({ data: artistData });
  await openTab('Clients');
  await pressButton(/^Test Client/);

  await pressButton('Assign aftercare plan');
  await submitNewPiece();
  await pressButton('Back');

  expect(
    screen.getByRole('button', { name: 'Swallow, 1 March to 29 March, Day 0' }),
  ).toBeVisible();
});

test('a session that has a plan opens it instead of the form', async () => {
  const appointments = [createAppointment({ id: 'a', status: 'done' })];
  await renderApp({
    data: { ...createOwnPlanData({ appointmentId: 'a' }), appointments },
  });
  await pressButton('Fern forearm, 14:00, Done');

  await pressButton('Open aftercare');

  expect(screen.getByRole('heading', { name: 'Aftercare plan' })).toBeVisible();
});
