import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFileText, openFileFromOtherApp } from '../appointmentFiles';
import { createArtistData } from '../artistData';
import {
  createAppointment,
  createIdea,
  createPiece,
  createReferenceImage,
} from '../factories';
import {
  openTab,
  pressButton,
  pressControl,
  pressMenuItem,
  selectDate,
  typeText,
} from '../interactions';
import { flushPromises, readStoredData } from '../launchStore';
import { pressNotification, renderApp } from '../renderApp';

const DEPOSIT = {
  depositMinorUnits: 8000,
  depositStatus: 'due',
  currencyCode: 'EUR',
};

async function openSessionEditor() {
  await pressButton(/^Fern forearm, 14:00/);
  await pressMenuItem('Edit');
}

async function deleteRecord(confirmLabel = 'Delete') {
  await pressMenuItem('Delete');
  await pressButton(confirmLabel);
}

test('an open editor keeps the start that a file has moved', async () => {
  const startAt = '2027-03-17T13:00:00.000Z';
  const services = await renderApp({
    data: { appointments: [createAppointment({ uid: 'shared-uid' })] },
  });
  await openSessionEditor();
  await typeText('Private notes', 'Bring cash');
  await openFileFromOtherApp(
    services,
    createFileText({ startAt, revisionNumber: 1 }),
  );
  await pressButton('Overwrite');
  await pressButton('Back');

  await pressButton('Save');

  expect((await readStoredData(services)).appointments[0]).toMatchObject({
    startAt,
    privateNotes: 'Bring cash',
  });
});

test('an open editor keeps a deposit that was marked paid', async () => {
  const services = await renderApp({
    data: createArtistData({ id: 'a', ...DEPOSIT }),
  });
  await openSessionEditor();
  await pressNotification(services, 'a');
  await pressButton(/deposit due/);
  await pressControl('radio', /^Paid/);
  await pressButton('Back');

  await pressButton('Save');

  expect((await readStoredData(services)).appointments[0].depositStatus).toBe(
    'paid',
  );
});

test('an open editor does not restore the notes of a deleted client', async () => {
  const services = await renderApp({
    data: createArtistData({ id: 'a', privateNotes: 'Epilepsy' }),
  });
  await openSessionEditor();
  await pressNotification(services, 'a');
  await pressButton(/^Mara Lind/);
  await deleteRecord('Delete client');
  await pressButton('Back');

  await pressButton('Save');

  const [{ clientId, privateNotes }] = (await readStoredData(services))
    .appointments;
  expect({ clientId, privateNotes }).toEqual({});
});

test('the editor of a deleted session closes', async () => {
  const services = await renderApp({
    data: { appointments: [createAppointment({ id: 'a' })] },
  });
  await openSessionEditor();
  await pressNotification(services, 'a');
  await deleteRecord();

  expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
});

test('the editor of a deleted idea closes', async () => {
  const services = await renderApp({
    data: {
      appointments: [createAppointment({ id: 'a', ideaId: 'idea' })],
      ideas: [createIdea({ id: 'idea' })],
      referenceImages: [createReferenceImage({ ideaId: 'idea' })],
    },
  });
  await openTab('Ideas');
  await pressButton(/^Mountain diamond/);
  await pressMenuItem('Edit');
  await pressNotification(services, 'a');
  await pressButton(/Mountain diamond/);
  await deleteRecord();
  await pressButton('Back');

  expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
});

test('the editor of a deleted client closes', async () => {
  const services = await renderApp({ data: createArtistData({ id: 'a' }) });
  await openTab('Clients');
  await pressButton(/^Mara Lind/);
  await pressMenuItem('Edit');
  await pressNotification(services, 'a');
  await pressButton(/^Mara Lind/);
  await deleteRecord('Delete client');
  await pressButton('Back');

  expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
});

test('the editor of a deleted piece closes', async () => {
  const services = await renderApp({
    data: {
      appointments: [createAppointment({ id: 'a', pieceId: 'piece' })],
      pieces: [createPiece({ id: 'piece' })],
    },
  });
  await openTab('Gallery');
  await pressButton(/^Mandala shoulder/);
  await pressMenuItem('Edit');
  await pressNotification(services, 'a');
  await pressButton(/^Mandala shoulder/);
  await deleteRecord();
  await pressButton('Back');

  expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
});

test('two presses of Save before a render keep the rescheduled status', async () => {
  const services = await renderApp({
    data: { appointments: [createAppointment()] },
  });
  await pressButton(/^Fern forearm, 14:00/);
  await pressButton('Reschedule');
  await selectDate('2027-03-13');
  const button = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await act(flushPromises);

  expect((await readStoredData(services)).appointments[0].status).toBe(
    'rescheduled',
  );
});
