import { screen } from '@testing-library/react-native';
import { chooseLibraryImages } from '../imageInteractions';
import { openTab, pickDate, pressButton, typeText } from '../interactions';
import { renderApp } from '../renderApp';

test('check 10: a photo of 8 June is day 7 after a session on 1 June', async () => {
  const services = await renderApp({ now: '2027-06-10T07:00:00.000Z' });
  await openTab('Gallery');
  await pressButton('Add tattoo');
  await typeText('Title', 'Mandala shoulder');
  await pickDate('Session date', '2027-06-01');
  await pressButton('Save');

  await pressButton('Add photo');
  await chooseLibraryImages(services, ['mandala']);
  await pickDate('Taken on', '2027-06-08');
  await pressButton('Save');

  expect(screen.getByText('8 June')).toBeVisible();
  expect(screen.getByText('day 7 after session')).toBeVisible();
});
