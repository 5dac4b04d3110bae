import { screen } from '@testing-library/react-native';
import { createFileText, openFileFromOtherApp } from '../appointmentFiles';
import { createArtistData } from '../artistData';
import { createAppointment } from '../factories';
import { pressButton, pressMenuItem } from '../interactions';
import { pressNotification, renderApp } from '../renderApp';

const DEPOSIT = {
  depositMinorUnits: 8000,
  depositStatus: 'due',
  currencyCode: 'EUR',
};

async function openFirstSession() {
  const services = await renderApp({
    data: {
      ...createArtistData(),
      appointments: [
        createAppointment({ id: 'a', clientId: 'mara', ...DEPOSIT }),
        createAppointment({
          id: 'b',
          clientId: 'zoe',
          title: 'Swallow',
          startAt: '2027-03-01T10:00:00.000Z',
          ...DEPOSIT,
        }),
      ],
    },
  });
  await pressButton(/^Fern forearm, 14:00/);
  return services;
}

test('a notification closes the deposit sheet of another session', async () => {
  const services = await openFirstSession();
  await pressButton(/deposit due/);
  await pressNotification(services, 'b');

  expect(screen.queryByRole('radio', { name: /^Paid/ })).not.toBeOnTheScreen();
});

test('a cancellation message is not offered for the session of a notification', async () => {
  const services = await openFirstSession();
  await pressButton('Cancel session');
  await pressNotification(services, 'b');

  await pressButton('Cancel session');

  expect(
    screen.queryByText('Let Zoë Keller know', { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
});

test('a notification closes the deletion dialog of another session', async () => {
  const services = await openFirstSession();
  await pressMenuItem('Delete');

  await pressNotification(services, 'b');

  expect(screen.queryByText('Delete this session?')).not.toBeOnTheScreen();
});

test('an incoming file closes an open sheet', async () => {
  const services = await openFirstSession();
  await pressButton('More actions');

  await openFileFromOtherApp(services, createFileText({ title: 'Moth' }));

  expect(
    screen.queryByRole('button', { name: 'Add to my sessions' }),
  ).not.toBeNull();
});
