import { screen } from '@testing-library/react-native';
import { createArtistData } from '../../../../test/artistData';
import { pressButton, selectDate } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';

async function openSession(fields) {
  await renderApp({ data: createArtistData(fields) });
  await pressButton(/^Fern forearm, /);
}

async function cancelSession(fields) {
  await openSession(fields);
  await pressButton('Cancel session');
  await pressButton('Cancel session');
}

test('offers the booking message after booking', async () => {
  await openSession({ status: 'done' });
  await pressButton('Book next session');
  await pressButton('Save');

  await pressButton('Prepare message');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(/is booked/);
});

test('offers a message with the new date after rescheduling', async () => {
  await openSession();
  await pressButton('Reschedule');
  await selectDate('2027-03-06');
  await pressButton('Save');

  await pressButton('Prepare message');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(
    /has moved.*Saturday 6 March 2027/s,
  );
});

test('offers the cancellation message after cancelling', async () => {
  await cancelSession();

  await pressButton('Prepare message');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(/is cancelled/);
});

test('offers no message for a session without a client', async () => {
  await cancelSession({ clientId: undefined });

  expect(screen.queryByText('Prepare message')).toBeNull();
});

test('removes the offer when it is dismissed', async () => {
  await cancelSession();

  await pressButton('Dismiss');

  expect(screen.queryByText('Prepare message')).toBeNull();
});

test('removes the offer when the artist is done with the message', async () => {
  await cancelSession();

  await pressButton('Prepare message');
  await pressButton('Share');
  await pressButton('Done');

  expect(screen.getByText('Cancelled')).toBeVisible();
  expect(screen.queryByText('Prepare message')).toBeNull();
});
