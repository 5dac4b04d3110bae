import { screen } from '@testing-library/react-native';
import { createFileText, openFileFromOtherApp } from '../appointmentFiles';
import { createArtistData } from '../artistData';
import { createAppointment } from '../factories';
import { openTab, pressButton, pressMenuItem, typeText } from '../interactions';
import { renderApp } from '../renderApp';

test('a reminder omits the name of the client who sent the file', async () => {
  const services = await renderApp({
    data: { ...createArtistData(), appointments: [] },
  });
  await openFileFromOtherApp(
    services,
    createFileText({
      title: 'Mara Lind hip piece',
      counterpartName: 'Mara Lind',
    }),
  );

  await pressButton('Add to my sessions');

  expect(services.reminderScheduler.getPendingReminders()[0].title).toBe(
    'Upcoming session',
  );
});

test('a new session is listed after the last search result was deleted', async () => {
  await renderApp({ data: { appointments: [createAppointment()] } });
  await pressButton('Search');
  await typeText('Search sessions', 'fern');
  await pressButton(/^Fern forearm, 14:00/);
  await pressMenuItem('Delete');
  await pressButton('Delete');

  await pressButton('Add session');
  await typeText('Title', 'Swallow');
  await pressButton('Save');

  expect(screen.queryByText('No results')).not.toBeOnTheScreen();
});

test('Delete all data clears a searched client name', async () => {
  await renderApp({ data: createArtistData() });
  await openTab('Clients');
  await typeText('Search clients', 'Mara Lind');
  await openTab('Settings');
  await pressButton(/^Delete all data/);
  await typeText('Type “DELETE” to confirm', 'DELETE');
  await pressButton('Delete everything');

  await openTab('Clients');
  await pressButton('Add client');

  expect(screen.getByLabelText('Name').props.value).toBe('');
});

test('the client role has no name field on a session that shows its client', async () => {
  await renderApp({
    data: { ...createArtistData(), settings: { role: 'client' } },
  });
  await pressButton(/^Fern forearm, 14:00/);
  await pressMenuItem('Edit');

  expect(screen.queryByLabelText('Artist or studio')).not.toBeOnTheScreen();
});
