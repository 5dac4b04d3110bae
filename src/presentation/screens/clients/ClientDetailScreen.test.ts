import { screen } from '@testing-library/react-native';
import { createArtistData } from '../../../../test/artistData';
import {
  createPhoto,
  createPiece,
  createPlan,
} from '../../../../test/factories';
import {
  getNotice,
  openTab,
  pressButton,
  pressMenuItem,
  typeText,
} from '../../../../test/interactions';
import { failNextWrite } from '../../../../test/launchStore';
import { renderApp } from '../../../../test/renderApp';

const PIECE_RECORDS = {
  pieces: [createPiece({ id: 'piece', clientId: 'mara' })],
  photos: [createPhoto({ pieceId: 'piece' })],
  plans: [createPlan({ pieceId: 'piece' })],
};

async function openDetail(collections) {
  const services = await renderApp({
    data: { ...createArtistData(), ...collections },
  });
  await openTab('Clients');
  await pressButton(/^Mara Lind, /);
  return services;
}

test('lists only the sessions of the client', async () => {
  await openDetail();

  expect(screen.getByText('Fern forearm')).toBeVisible();
  expect(screen.queryByText('Swallow')).toBeNull();
});

test('lists the pieces of the client', async () => {
  await openDetail({ pieces: PIECE_RECORDS.pieces });

  expect(screen.getByText('Mandala shoulder')).toBeVisible();
});

test('shows a new name on the existing sessions', async () => {
  await openDetail();

  await pressMenuItem('Edit');
  await typeText('Name', 'Mara Berg');
  await pressButton('Save');
  await pressButton('Back');
  await openTab('Appointments');

  expect(
    screen.getByRole('button', {
      name: 'Fern forearm, 14:00, Mara Berg, Planned',
    }),
  ).toBeVisible();
});

test('prepares a reminder for the next session', async () => {
  await openDetail();

  await pressButton('Send');
  await pressButton('Reminder message, Tuesday 2 March, 14:00');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(
    /Tuesday 2 March 2027/,
  );
});

test('shares the next session as a calendar file', async () => {
  const { shareSheet } = await openDetail();

  await pressButton('Send');
  await pressButton(/^Calendar event/);

  expect(shareSheet.requests[0].filePaths[0]).toMatch(/\.ics$/);
});

test('states what a deletion affects', async () => {
  await openDetail(PIECE_RECORDS);

  await pressMenuItem('Delete');

  expect(
    screen.getByText(
      'This cancels 1 open session, deletes 1 aftercare plan and removes their name and notes from 1 session.',
      { exact: false },
    ),
  ).toBeOnTheScreen();
});

test('returns to the list after a deletion', async () => {
  await openDetail();

  await pressMenuItem('Delete');
  await pressButton('Delete client');

  expect(screen.getByText('Zoë Keller')).toBeVisible();
  expect(screen.queryByText('Mara Lind')).toBeNull();
});

test('cancels the reminders of a deleted client', async () => {
  const { reminderScheduler } = await openDetail(PIECE_RECORDS);

  await pressMenuItem('Delete');
  await pressButton('Delete, keep tattoos');

  expect(reminderScheduler.getFireTimes()).toEqual([]);
});

test.each([
  ['Delete, keep tattoos', 2],
  ['Delete with tattoos', 0],
])('"%s" leaves %i image files', async (choice, expectedFileCount) => {
  const { fileStore } = await openDetail(PIECE_RECORDS);

  await pressMenuItem('Delete');
  await pressButton(choice);

  expect(fileStore.files.size).toBe(expectedFileCount);
});

test('keeps the client when the deletion is cancelled', async () => {
  await openDetail();

  await pressMenuItem('Delete');
  await pressButton('Cancel');

  expect(screen.getByRole('heading', { name: 'Mara Lind' })).toBeVisible();
});

test('reports a deletion that was not written', async () => {
  failNextWrite(await openDetail());

  await pressMenuItem('Delete');
  await pressButton('Delete client');

  expect(getNotice(/nothing was changed/)).toBeOnTheScreen();
});
