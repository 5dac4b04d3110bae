import { screen } from '@testing-library/react-native';
import {
  LOCALE,
  createAppointment,
  parseLocalTime,
} from '../../../../test/factories';
import {
  pressButton,
  pressControl,
  selectDate,
  typeText,
} from '../../../../test/interactions';
import {
  advanceClock,
  renderApp,
  returnToForeground,
} from '../../../../test/renderApp';

const data = {
  appointments: [
    createAppointment(),
    createAppointment({
      title: 'Koi',
      counterpartName: 'Chloé',
      startAt: parseLocalTime('2027-04-02 17:30'),
    }),
  ],
};

function getRowLabels() {
  return screen
    .queryAllByRole('button', { name: /Planned$/ })
    .map(row => row.props.accessibilityLabel);
}

test('updates the next-session card at midnight', async () => {
  await renderApp({ data, now: parseLocalTime('2027-03-08 23:58') });

  await advanceClock(parseLocalTime('2027-03-09 00:00'));

  expect(screen.getByText('Next session · tomorrow')).toBeVisible();
});

test('updates the day on return to the foreground', async () => {
  await renderApp({ data });
  jest.setSystemTime(new Date('2027-03-10T08:00:00Z'));

  await returnToForeground();

  expect(screen.getByText('Today · Wednesday 10 March')).toBeVisible();
});

test('asks for the outcome once a session has ended', async () => {
  await renderApp({ data });

  await advanceClock(parseLocalTime('2027-03-10 17:00'));

  expect(screen.getByText('How did it go? · Wed 10 Mar')).toBeVisible();
});

test('follows the 12-hour setting of the device', async () => {
  const { deviceSettings } = await renderApp({ data });
  deviceSettings.getLocale.mockReturnValue({
    ...LOCALE,
    uses24HourClock: false,
  });

  await returnToForeground();

  expect(screen.getByText('2:00 PM')).toBeVisible();
});

describe('search', () => {
  async function searchSessions(query) {
    await renderApp({ data });
    await pressButton('Search');
    await typeText('Search sessions', query);
  }

  test('matches the counterpart name', async () => {
    await searchSessions('chloe');

    expect(getRowLabels()).toEqual(['Koi, 17:30, Chloé, Planned']);
  });

  test('offers to clear a query without results', async () => {
    await searchSessions('dragon');

    await pressButton('Clear search');

    expect(getRowLabels()).toHaveLength(2);
  });
});

describe('calendar', () => {
  async function openCalendar() {
    const services = await renderApp({ data });
    await pressControl('radio', 'Calendar');
    return services;
  }

  test('lists the sessions of the selected day', async () => {
    await openCalendar();

    await selectDate('2027-04-02');

    expect(getRowLabels()).toEqual(['Koi, 17:30, Chloé, Planned']);
  });

  test('starts a new session on the selected day', async () => {
    await openCalendar();

    await selectDate('2027-03-20');
    await pressButton('Add session');

    expect(screen.getByText('Sat 20 Mar 2027')).toBeVisible();
  });

  test('follows the first weekday of the device', async () => {
    const { deviceSettings } = await openCalendar();
    deviceSettings.getLocale.mockReturnValue({ ...LOCALE, firstWeekday: 0 });

    await returnToForeground();

    const initials = screen.getAllByText(/^[MTWFS]$/, {
      includeHiddenElements: true,
    });
    expect(initials.map(initial => initial.props.children).join('')).toBe(
      'SMTWTFS',
    );
  });
});
