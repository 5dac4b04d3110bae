import { createAppointment, parseLocalTime } from '../../../test/factories';
import { createPayment } from '../../../test/paymentFactories';
import { getWorkload } from './workload';

const WEDNESDAY = '2027-03-10';
const MONDAY_INDEX = 1;

function createAppointmentsAt(...localTimes) {
  return localTimes.map(localTime =>
    createAppointment({ id: localTime, startAt: parseLocalTime(localTime) }),
  );
}

test.each([
  [1, '2027-03-08', '2027-03-14'],
  [0, '2027-03-14', '2027-03-20'],
  [6, '2027-03-13', '2027-03-19'],
])(
  'with firstWeekday %i, the week of Sunday 14 March is %s to %s',
  (firstWeekday, firstDate, lastDate) => {
    expect(getWorkload([], 'week', '2027-03-14', firstWeekday)).toMatchObject({
      firstDate,
      lastDate,
    });
  },
);

test('today covers the local day', () => {
  const appointments = createAppointmentsAt(
    '2027-03-09 23:59',
    '2027-03-10 00:00',
    '2027-03-10 23:59',
    '2027-03-11 00:00',
  );

  const workload = getWorkload(appointments, 'today', WEDNESDAY, MONDAY_INDEX);

  expect(workload.appointments.map(({ id }) => id)).toEqual([
    '2027-03-10 00:00',
    '2027-03-10 23:59',
  ]);
});

test('a week with a daylight saving change ends at local midnight', () => {
  const appointments = createAppointmentsAt(
    '2027-03-28 23:30',
    '2027-03-29 00:30',
  );

  const workload = getWorkload(
    appointments,
    'week',
    '2027-03-24',
    MONDAY_INDEX,
  );

  expect(workload.appointments.map(({ id }) => id)).toEqual([
    '2027-03-28 23:30',
  ]);
});

test.each([
  ['planned', 180],
  ['rescheduled', 180],
  ['done', 180],
  ['cancelled', 0],
  ['no_show', 0],
])('a %s appointment of 3 hours adds %i minutes', (status, durationMin) => {
  const workload = getWorkload(
    [createAppointment({ status })],
    'week',
    WEDNESDAY,
    MONDAY_INDEX,
  );

  expect(workload.durationMin).toBe(durationMin);
});

test('totals the balances of open appointments only', () => {
  const appointments = [
    createAppointment(createPayment()),
    createAppointment(createPayment({ depositStatus: 'due' })),
    createAppointment({ status: 'done', ...createPayment() }),
    createAppointment(),
  ];

  const workload = getWorkload(appointments, 'today', WEDNESDAY, MONDAY_INDEX);

  expect(workload.balanceTotals).toEqual([
    { minorUnits: 80000, currencyCode: 'EUR' },
  ]);
});
