import { screen } from '@testing-library/react-native';
import { createAppointment } from '../../../test/factories';
import { pressButton } from '../../../test/interactions';
import { readStoredData } from '../../../test/launchStore';
import { createPayment } from '../../../test/paymentFactories';
import { renderApp } from '../../../test/renderApp';

async function openEndedAppointment({
  role = 'artist',
  depositStatus = 'paid',
} = {}) {
  const appointment = createAppointment({
    startAt: '2027-02-26T10:00:00.000Z',
    ...createPayment({ depositStatus }),
  });
  const services = await renderApp({
    data: { settings: { role }, appointments: [appointment] },
  });
  await pressButton(/^Fern forearm, /);
  return services;
}

async function readStatuses(services) {
  const [{ status, depositStatus }] = (await readStoredData(services))
    .appointments;
  return [status, depositStatus];
}

test.each([
  ['Mark forfeited', 'forfeited'],
  ['Mark refunded', 'refunded'],
  ['Decide later', 'paid'],
])(
  '"%s" after a no-show stores the deposit as %s',
  async (choice, depositStatus) => {
    const services = await openEndedAppointment();

    await pressButton('Mark no-show');
    await pressButton(choice);

    expect(await readStatuses(services)).toEqual(['no_show', depositStatus]);
  },
);

test.each([
  ['artist', 'Your client paid €100. It’s forfeited if you keep it.'],
  ['client', 'You paid €100. It’s forfeited if your artist keeps it.'],
])('a cancellation asks the %s about a paid deposit', async (role, message) => {
  await openEndedAppointment({ role });

  await pressButton('Cancel session');
  await pressButton('Cancel session');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('dismissing the question changes nothing', async () => {
  const services = await openEndedAppointment();

  await pressButton('Mark no-show');
  await pressButton('Keep session');

  expect(await readStatuses(services)).toEqual(['planned', 'paid']);
});

test('does not ask about an unpaid deposit', async () => {
  const services = await openEndedAppointment({ depositStatus: 'due' });

  await pressButton('Mark no-show');

  expect(await readStatuses(services)).toEqual(['no_show', 'due']);
});

test('does not ask when the session is done', async () => {
  const services = await openEndedAppointment();

  await pressButton('Mark done');

  expect(await readStatuses(services)).toEqual(['done', 'paid']);
});
