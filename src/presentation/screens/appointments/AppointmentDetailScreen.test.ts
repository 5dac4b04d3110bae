import { act, screen } from '@testing-library/react-native';
import { createAppointment } from '../../../../test/factories';
import {
  getNotice,
  pressButton,
  pressMenuItem,
} from '../../../../test/interactions';
import { failNextWrite } from '../../../../test/launchStore';
import { renderApp } from '../../../../test/renderApp';

const PAST_START_AT = '2027-02-26T10:00:00.000Z';

async function openDetail(fields, settings) {
  const services = await renderApp({
    data: { settings, appointments: [createAppointment(fields)] },
  });
  await pressButton(/^Fern forearm, /);
  return services;
}

test('shows the actual fire times', async () => {
  await openDetail({ reminderOffsetsMin: [10080, 60] });

  expect(screen.getByText('Wed 3 Mar 14:00 and Wed 13:00')).toBeVisible();
});

test('confirms a rescheduled session', async () => {
  await openDetail({ status: 'rescheduled' });

  await pressButton('Confirm');

  expect(screen.getByText('Planned')).toBeVisible();
});

test('marks a started session done without asking', async () => {
  await openDetail({ startAt: PAST_START_AT });

  await pressButton('Mark done');

  expect(screen.getByText('Done')).toBeVisible();
});

test.each(['Mark done', 'Mark no-show'])(
  'asks before "%s" ahead of the start',
  async action => {
    await openDetail({}, { role: 'artist' });

    await pressButton(action);

    expect(
      screen.getByRole('heading', { name: `${action} already?` }),
    ).toBeOnTheScreen();
  },
);

test('does not offer no-show to a client', async () => {
  await openDetail();

  expect(screen.queryByRole('button', { name: 'Mark no-show' })).toBeNull();
});

test('cancels the reminders of a cancelled session', async () => {
  const { reminderScheduler } = await openDetail();

  await pressButton('Cancel session');
  await pressButton('Cancel session');

  expect(reminderScheduler.getFireTimes()).toEqual([]);
});

test('keeps the session when the back button closes the confirmation', async () => {
  const { backButton } = await openDetail();
  await pressButton('Cancel session');

  await act(async () => backButton.pressBack());

  expect(screen.getByText('Planned')).toBeVisible();
});

test.each(['done', 'cancelled', 'no_show'])(
  'reopens a session with status %s',
  async status => {
    await openDetail({ status });

    await pressButton('Reopen');

    expect(screen.getByText('Planned')).toBeVisible();
  },
);

test('returns to the list after a confirmed deletion', async () => {
  await openDetail();

  await pressMenuItem('Delete');
  await pressButton('Delete');

  expect(screen.getByText('No sessions yet')).toBeVisible();
});

test('reports a status change that was not written', async () => {
  failNextWrite(await openDetail({ startAt: PAST_START_AT }));

  await pressButton('Mark done');

  expect(getNotice(/nothing was changed/)).toBeOnTheScreen();
  expect(screen.getByText('Planned')).toBeVisible();
});
