import { screen } from '@testing-library/react-native';
import { createAppointment, createClient } from '../../../../test/factories';
import { pressButton } from '../../../../test/interactions';
import { createPayment } from '../../../../test/paymentFactories';
import { renderApp } from '../../../../test/renderApp';

async function openDeposits(depositStatus) {
  const client = createClient();
  const appointment = createAppointment({
    clientId: client.id,
    ...createPayment({ depositStatus }),
  });
  await renderApp({
    data: {
      settings: { role: 'artist' },
      clients: [client],
      appointments: [appointment],
    },
  });
  await pressButton(/^Deposits due, /);
}

test('says when no deposit is due', async () => {
  await openDeposits('paid');

  expect(screen.getByText('No deposits due')).toBeVisible();
});

test('opens the session of a deposit', async () => {
  await openDeposits('due');

  await pressButton('Test Client, Wed 10 Mar · Fern forearm');

  expect(screen.getByRole('heading', { name: 'Fern forearm' })).toBeVisible();
});

test('keeps a deposit listed after it is marked paid', async () => {
  await openDeposits('due');

  await pressButton('Mark paid, €100, Test Client');

  expect(screen.getByText('Paid')).toBeVisible();
});

test('removes a paid deposit from the summary card', async () => {
  await openDeposits('due');

  await pressButton('Mark paid, €100, Test Client');
  await pressButton('Back');

  expect(
    screen.getByRole('button', { name: 'Deposits due, None' }),
  ).toBeVisible();
});
