import { LOCALE, createAppointment } from '../../../test/factories';
import { formatSessionMessage } from './formatSessionMessage';

const input = {
  kind: 'reminder',
  appointment: createAppointment({
    location: 'Kanalstraße 4',
    privateNotes: 'Tends to faint',
  }),
  clientName: 'Mara Lind',
  settings: { displayName: 'Studio North', messageFooterText: 'Bring ID.' },
  locale: LOCALE,
};

test('states the date, time and location in full', () => {
  expect(formatSessionMessage(input).split('\n\n')).toEqual([
    'Hi Mara Lind,',
    'Just a reminder of your session:',
    'Fern forearm\nWednesday 10 March 2027, 14:00–17:00\nKanalstraße 4',
    'Please reply to confirm, or let me know if you can’t make it.',
    'Bring ID.',
    'Studio North',
  ]);
});

test('omits the parts that are not set', () => {
  const text = formatSessionMessage({
    kind: 'booking',
    appointment: createAppointment(),
    settings: {},
    locale: LOCALE,
  });

  expect(text.split('\n\n')).toEqual([
    'Hi,',
    'Your session is booked:',
    'Fern forearm\nWednesday 10 March 2027, 14:00–17:00',
    'See you then. Let me know if anything changes.',
  ]);
});

test.each(['reminder', 'booking', 'reschedule', 'cancellation'])(
  'omits privateNotes from a %s message',
  kind => {
    expect(formatSessionMessage({ ...input, kind })).not.toContain('faint');
  },
);

test('omits the footer from a cancellation', () => {
  expect(
    formatSessionMessage({ ...input, kind: 'cancellation' }),
  ).not.toContain('Bring ID.');
});

test('follows the 12-hour setting', () => {
  const locale = { ...LOCALE, uses24HourClock: false };

  expect(formatSessionMessage({ ...input, locale })).toContain(
    '2:00 PM–5:00 PM',
  );
});
