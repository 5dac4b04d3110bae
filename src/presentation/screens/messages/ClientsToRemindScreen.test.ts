import { act, fireEvent, screen } from '@testing-library/react-native';
import { createArtistData } from '../../../../test/artistData';
import { NOW, createAppointment } from '../../../../test/factories';
import {
  pressButton,
  pressControl,
  selectDate,
} from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';

const CONFIRMED_FIELDS = { reminderSentAt: NOW, clientConfirmedAt: NOW };

async function openList(data = createArtistData()) {
  await renderApp({ data });
  await pressButton(/ to remind$/);
}

test('shows the empty state without sessions in the next 3 days', async () => {
  await openList(createArtistData({ startAt: '2027-03-10T13:00:00.000Z' }));

  expect(screen.getByText('No one to remind')).toBeVisible();
});

test('does not mark a client reminded when the share sheet closes', async () => {
  await openList();

  await pressButton('Message');
  await pressButton('Share');
  await pressButton('Close');

  expect(screen.getByText('Not reminded yet')).toBeVisible();
});

test('marks a client reminded from the message', async () => {
  await openList();

  await pressButton('Message');
  await pressButton('Share');
  await pressButton('Mark reminded');

  expect(screen.getByText('Everyone is reminded')).toBeVisible();
});

test('removes a reminded client from the count', async () => {
  await openList();

  await pressButton('Mark reminded');
  await pressButton('Back');

  expect(screen.getByText('No clients to remind')).toBeVisible();
});

test('marks a reminded client confirmed', async () => {
  await openList(createArtistData({ reminderSentAt: NOW }));

  await pressButton('Mark confirmed');

  expect(screen.getByText('Confirmed by client')).toBeVisible();
});

test('does not mark the next client on a double tap', async () => {
  const data = createArtistData();
  data.appointments.push(
    createAppointment({ clientId: 'zoe', startAt: '2027-03-03T13:00:00.000Z' }),
  );
  await openList(data);

  await act(async () =>
    fireEvent.press(screen.getAllByText('Mark reminded')[0]),
  );
  await pressButton('Mark reminded');
  await pressButton('Back');

  expect(screen.getByText('1 client to remind')).toBeVisible();
});

test('clears a mark from the session', async () => {
  await openList(createArtistData(CONFIRMED_FIELDS));

  await pressButton(/^Mara Lind, /);
  await pressButton('Confirmed by client, Marked today, 10:00');
  await pressControl('radio', 'Not reminded yet');

  expect(
    screen.getByRole('button', { name: 'Not reminded yet' }),
  ).toBeVisible();
});

test('lists a confirmed client again after rescheduling', async () => {
  await openList(createArtistData(CONFIRMED_FIELDS));

  await pressButton(/^Mara Lind, /);
  await pressButton('Reschedule');
  await selectDate('2027-03-03');
  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Mark reminded' })).toBeVisible();
});
