import { screen } from '@testing-library/react-native';
import { openTab, pickDate, pressButton, typeText } from '../interactions';
import { renderApp } from '../renderApp';

test('check 5: a no-show is counted for the client and has no reminders', async () => {
  const { reminderScheduler } = await renderApp({
    data: { settings: { role: 'artist' } },
  });
  await openTab('Clients');
  await pressButton('Add client');
  await typeText('Name', 'Test Client');
  await pressButton('Save');
  await pressButton('Book session');
  await typeText('Title', 'Fern forearm');
  await pickDate('Date', '2027-03-03');
  await pressButton('Save');
  expect(reminderScheduler.getFireTimes()).toHaveLength(2);

  await pressButton('Mark no-show');
  await pressButton('Mark no-show');
  await pressButton(/^Test Client, /);

  expect(screen.getByRole('heading', { name: 'Test Client' })).toBeVisible();
  expect(screen.getByText('1 no-show')).toBeVisible();
  expect(reminderScheduler.getFireTimes()).toEqual([]);
});
