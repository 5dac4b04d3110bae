import { screen } from '@testing-library/react-native';
import { createArtistData } from '../artistData';
import { createAppointment, createPiece, createPlan } from '../factories';
import {
  openTab,
  pickDate,
  pressButton,
  pressControl,
  pressMenuItem,
  typeText,
} from '../interactions';
import { readStoredData } from '../launchStore';
import { advanceClock, pressNotification, renderApp } from '../renderApp';

const DONE_TODAY = {
  status: 'done',
  startAt: '2027-03-01T07:00:00.000Z',
  durationMin: 60,
};

async function startAftercare() {
  await pressButton('Start aftercare');
  await pressButton('Start plan');
}

test('a follow-up booked before aftercare can continue the first piece', async () => {
  const services = await renderApp({ data: createArtistData(DONE_TODAY) });
  await pressButton(/^Fern forearm, 08:00/);
  await pressButton('Book next session');
  await pressButton('Save');
  await pressButton('Back');
  await startAftercare();
  await advanceClock('2027-03-02T15:00:00.000Z');
  await pressNotification(
    services,
    (await readStoredData(services)).appointments.at(-1).id,
  );
  await pressButton('Mark done');

  await pressButton('Start aftercare');
  await pressButton('Tattoo, A new tattoo');
  await pressControl('radio', /^Fern forearm/);
  await pressButton('Start plan');

  expect(
    (await readStoredData(services)).pieces.map(({ title }) => title),
  ).toEqual(['Fern forearm']);
});

test('Start aftercare on a session offers the piece that is already in the gallery', async () => {
  await renderApp({
    data: {
      appointments: [createAppointment(DONE_TODAY)],
      pieces: [createPiece({ title: 'Fern', sessionDate: '2027-03-01' })],
    },
  });
  await pressButton(/^Fern forearm, 08:00/);

  await pressButton('Start aftercare');

  expect(screen.queryByRole('button', { name: /^Tattoo, / })).not.toBeNull();
});

test('Start aftercare on the Aftercare tab prefills the instructions of the done session', async () => {
  await renderApp({
    data: {
      appointments: [
        createAppointment({
          ...DONE_TODAY,
          aftercareInstructions: 'Film for 3 days',
        }),
      ],
    },
  });
  await openTab('Aftercare');

  await pressButton('Start aftercare');

  expect(screen.queryByDisplayValue('Film for 3 days')).not.toBeNull();
});

test('correcting the session date of a piece does not add a session', async () => {
  await renderApp();
  await pressButton('Add session');
  await typeText('Title', 'Fern');
  await pressButton('Save');
  await pressButton(/^Fern, 12:00/);
  await pressButton('Mark done');
  await pressButton('Mark done');
  await startAftercare();
  await openTab('Gallery');
  await pressButton(/^Fern, .*No photos/);
  await pressMenuItem('Edit');

  await pickDate('Session date', '2027-02-27');
  await pressButton('Save');

  expect(screen.getByText(/session on|sessions, the latest/)).toHaveTextContent(
    'session on 27 February',
  );
});

test('a piece has one active plan after an earlier one is resumed', async () => {
  const services = await renderApp({
    data: {
      pieces: [createPiece({ id: 'piece' })],
      plans: [
        createPlan({
          id: 'first',
          pieceId: 'piece',
          startDate: '2027-02-15',
          state: 'archived',
        }),
        createPlan({ id: 'second', pieceId: 'piece' }),
      ],
    },
  });
  await pressNotification(services, 'first', 'aftercare');

  await pressButton('Resume plan');

  expect(
    (await readStoredData(services)).plans.filter(
      ({ state }) => state === 'active',
    ),
  ).toHaveLength(1);
});

test('the prefilled piece title omits the name of the client', async () => {
  await renderApp({
    data: createArtistData({ ...DONE_TODAY, title: 'Mara Lind hip piece' }),
  });
  await pressButton(/^Mara Lind hip piece/);

  await pressButton('Start aftercare');

  expect(screen.getByLabelText('Name of the tattoo').props.value).not.toMatch(
    'Mara',
  );
});
