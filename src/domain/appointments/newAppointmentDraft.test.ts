import {
  NOW,
  createAppData,
  createAppointment,
  createIdea,
  parseLocalTime,
} from '../../../test/factories';
import { createAppointmentDraft } from './newAppointmentDraft';

test.each([
  [undefined, '2027-03-02 12:00'],
  ['2027-02-10', '2027-03-02 12:00'],
  ['2027-03-01', '2027-03-01 15:00'],
  ['2027-03-20', '2027-03-20 12:00'],
])('for date %s at 14:20 on 1 March, starts at %s', (date, expectedStart) => {
  expect(
    createAppointmentDraft(
      createAppData(),
      { date },
      parseLocalTime('2027-03-01 14:20'),
    ).startAt,
  ).toBe(parseLocalTime(expectedStart));
});

test('takes the title from the idea', () => {
  const data = createAppData({
    ideas: [createIdea({ id: 'i', title: 'Crescent' })],
  });

  expect(createAppointmentDraft(data, { ideaId: 'i' }, NOW).title).toBe(
    'Crescent',
  );
});

test('carries over the fields of the previous appointment', () => {
  const carriedFields = {
    clientId: 'c',
    ideaId: 'i',
    pieceId: 'p',
    location: 'Back room',
    durationMin: 240,
  };
  const data = createAppData({
    appointments: [createAppointment({ id: 'a', ...carriedFields })],
  });

  expect(
    createAppointmentDraft(data, { previousAppointmentId: 'a' }, NOW),
  ).toMatchObject(carriedFields);
});
