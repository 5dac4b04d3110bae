import { createAppointment, createPiece } from '../../../test/factories';
import { getHealingDayIndex, getSessionDates } from './sessionDates';

const piece = createPiece({ id: 'piece', sessionDate: '2027-06-01' });

function createSession(startAt, fields) {
  return createAppointment({
    pieceId: 'piece',
    status: 'done',
    startAt,
    ...fields,
  });
}

describe('getSessionDates', () => {
  test('lists each date once, earliest first', () => {
    const appointments = [
      createSession('2027-07-05T10:00:00.000Z'),
      createSession('2027-06-01T10:00:00.000Z'),
    ];

    expect(getSessionDates(piece, appointments)).toEqual([
      '2027-06-01',
      '2027-07-05',
    ]);
  });

  test('uses the local date of an appointment', () => {
    const appointments = [createSession('2027-07-05T22:30:00.000Z')];

    expect(getSessionDates(piece, appointments)).toContain('2027-07-06');
  });

  test.each([
    { status: 'planned' },
    { status: 'cancelled' },
    { status: 'no_show' },
    { pieceId: 'other' },
  ])('ignores an appointment with %j', fields => {
    const appointments = [createSession('2027-07-05T10:00:00.000Z', fields)];

    expect(getSessionDates(piece, appointments)).toEqual(['2027-06-01']);
  });
});

describe('getHealingDayIndex', () => {
  test.each([
    ['2027-05-30', -2],
    ['2027-06-01', 0],
    ['2027-06-08', 7],
    ['2027-07-04', 33],
    ['2027-07-05', 0],
    ['2027-07-07', 2],
  ])('counts %s as day %i', (date, expected) => {
    expect(getHealingDayIndex(['2027-06-01', '2027-07-05'], date)).toBe(
      expected,
    );
  });

  test('counts calendar days across the start of daylight saving', () => {
    expect(getHealingDayIndex(['2027-03-27'], '2027-03-29')).toBe(2);
  });

  test('is undefined without a session', () => {
    expect(getHealingDayIndex([], '2027-06-08')).toBeUndefined();
  });
});
