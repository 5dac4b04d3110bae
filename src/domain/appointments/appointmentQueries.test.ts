import { createAppointment, parseLocalTime } from '../../../test/factories';
import { findOverlaps, isUpcoming } from './appointmentQueries';

const morning = createAppointment({
  startAt: parseLocalTime('2027-03-10 10:00'),
  durationMin: 180,
});

function createSlot(start) {
  return { startAt: parseLocalTime(start), durationMin: 180 };
}

test.each([
  ['planned', 1],
  ['rescheduled', 1],
  ['cancelled', 0],
  ['done', 0],
])('a %s appointment counts as %i overlap', (status, expectedCount) => {
  expect(
    findOverlaps([{ ...morning, status }], createSlot('2027-03-10 12:00')),
  ).toHaveLength(expectedCount);
});

test('adjacent appointments do not overlap', () => {
  expect(findOverlaps([morning], createSlot('2027-03-10 13:00'))).toEqual([]);
});

test('an appointment does not overlap itself', () => {
  expect(findOverlaps([morning], morning, morning.id)).toEqual([]);
});

test('finds an overlap across midnight', () => {
  const evening = createAppointment(createSlot('2027-03-10 23:00'));

  expect(findOverlaps([evening], createSlot('2027-03-11 01:00'))).toEqual([
    evening,
  ]);
});

test.each([
  ['12:59', true],
  ['13:00', false],
])(
  'isUpcoming at %s is %s for an appointment that ends at 13:00',
  (time, expected) => {
    expect(isUpcoming(morning, parseLocalTime(`2027-03-10 ${time}`))).toBe(
      expected,
    );
  },
);
