import { screen } from '@testing-library/react-native';
import {
  LOCALE,
  createAppointment,
  parseLocalTime,
} from '../../../../test/factories';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { pressButton } from '../../../../test/interactions';
import { createPayment } from '../../../../test/paymentFactories';
import { advanceClock, renderApp } from '../../../../test/renderApp';

/** Today is Monday 1 March. */
const WEEK_APPOINTMENTS = [
  createAppointment({
    title: 'Koi',
    startAt: parseLocalTime('2027-03-01 12:00'),
  }),
  createAppointment({
    title: 'Moth',
    startAt: parseLocalTime('2027-03-07 12:00'),
    durationMin: 90,
  }),
  createAppointment({
    title: 'Peony',
    startAt: parseLocalTime('2027-03-08 12:00'),
  }),
];

function renderCard(appointments, services) {
  return renderApp({
    services,
    data: { settings: { role: 'artist' }, appointments },
  });
}

function getRowLabels() {
  return screen
    .getAllByRole('button', { name: /, Planned$/ })
    .map(row => row.props.accessibilityLabel);
}

test('opens the sessions of today', async () => {
  await renderCard(WEEK_APPOINTMENTS);

  await pressButton('Today, 1');

  expect(getRowLabels()).toEqual(['Koi, 12:00, Planned']);
});

test('opens the sessions of this week', async () => {
  await renderCard(WEEK_APPOINTMENTS);

  await pressButton('This week, 4 h 30');

  expect(getRowLabels()).toEqual([
    'Koi, 12:00, Planned',
    'Moth, 12:00, Planned',
  ]);
});

test('starts the week on the first weekday of the device', async () => {
  const services = createFakeServices();
  services.deviceSettings.getLocale.mockReturnValue({
    ...LOCALE,
    firstWeekday: 0,
  });

  await renderCard(WEEK_APPOINTMENTS, services);

  expect(screen.getByRole('button', { name: 'This week, 3 h' })).toBeVisible();
});

test('updates at midnight', async () => {
  await renderCard(WEEK_APPOINTMENTS);

  await advanceClock(parseLocalTime('2027-03-02 00:00'));

  expect(screen.getByRole('button', { name: 'Today, 0' })).toBeVisible();
});

test('books a session for today from an empty day', async () => {
  await renderCard([createAppointment()]);

  await pressButton('Today, 0');
  await pressButton('Add session');

  expect(
    screen.getByRole('button', { name: /^Date, Mon 1 Mar/ }),
  ).toBeVisible();
});

test('totals the due deposits of each currency separately', async () => {
  await renderCard(
    ['EUR', 'GBP', 'EUR'].map(currencyCode =>
      createAppointment(createPayment({ depositStatus: 'due', currencyCode })),
    ),
  );

  expect(
    screen.getByRole('button', { name: 'Deposits due, €200\n£100' }),
  ).toBeVisible();
});

test.each([
  ['paid', 'planned'],
  ['due', 'cancelled'],
  ['due', 'done'],
])(
  'does not count a %s deposit of a %s session',
  async (depositStatus, status) => {
    await renderCard([
      createAppointment({ status, ...createPayment({ depositStatus }) }),
    ]);

    expect(
      screen.getByRole('button', { name: 'Deposits due, None' }),
    ).toBeVisible();
  },
);
