import { NOW, createAppData, createAppointment } from '../../../test/factories';
import { createPayment } from '../../../test/paymentFactories';
import { getBalance, setDepositStatus } from './deposits';

test.each([
  ['paid', 35000],
  ['due', 45000],
  ['forfeited', 45000],
  ['refunded', 45000],
])('a %s deposit leaves a balance of %i', (depositStatus, minorUnits) => {
  expect(getBalance(createPayment({ depositStatus }))).toEqual({
    minorUnits,
    currencyCode: 'EUR',
  });
});

test('there is no balance without a price', () => {
  expect(
    getBalance(createPayment({ priceMinorUnits: undefined })),
  ).toBeUndefined();
});

test('setDepositStatus keeps a rescheduled appointment unconfirmed', () => {
  const appointment = createAppointment({
    status: 'rescheduled',
    ...createPayment({ depositStatus: 'due' }),
  });
  const data = createAppData({ appointments: [appointment] });

  const { appointments } = setDepositStatus(data, appointment.id, 'paid', NOW);

  expect(appointments).toMatchObject([
    { status: 'rescheduled', depositStatus: 'paid' },
  ]);
});

test.each([
  ['the status is unchanged', createPayment()],
  ['there is no deposit', {}],
])('setDepositStatus returns the same data if %s', (_condition, payment) => {
  const appointment = createAppointment(payment);
  const data = createAppData({ appointments: [appointment] });

  expect(setDepositStatus(data, appointment.id, 'paid', NOW)).toBe(data);
});
