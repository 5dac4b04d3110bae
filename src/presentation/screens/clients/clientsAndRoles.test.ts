import { screen } from '@testing-library/react-native';
import { createArtistData } from '../../../../test/artistData';
import { NOW } from '../../../../test/factories';
import {
  openTab,
  pressButton,
  pressControl,
  pressMenuItem,
  typeText,
} from '../../../../test/interactions';
import { readStoredData } from '../../../../test/launchStore';
import { renderApp } from '../../../../test/renderApp';

test('no-show, Reopen and no-show count as one no-show', async () => {
  await renderApp({
    data: createArtistData({ startAt: '2027-02-26T10:00:00.000Z' }),
  });
  await pressButton(/^Fern forearm, /);

  await pressButton('Mark no-show');
  await pressButton('Reopen');
  await pressButton('Mark no-show');

  expect(screen.getByText('1 session · 1 no-show')).toBeVisible();
});

test('switching to the client role deletes nothing', async () => {
  const data = createArtistData();
  const services = await renderApp({ data });

  await openTab('Settings');
  await pressButton(/^Role/);
  await pressControl('radio', /^Client/);

  expect(await readStoredData(services)).toMatchObject({
    ...data,
    settings: { role: 'client' },
  });
});

test.each([
  ['client', { clientId: 'mara', reminderSentAt: NOW }],
  ['artist', { counterpartName: 'Studio North' }],
])(
  'an edit in the %s role keeps the fields of the other role',
  async (role, hiddenFields) => {
    const services = await renderApp({
      data: { ...createArtistData(hiddenFields), settings: { role } },
    });
    await pressButton(/^Fern forearm, /);

    await pressMenuItem('Edit');
    await typeText('Title', 'Fern shading');
    await pressButton('Save');

    const { appointments } = await readStoredData(services);
    expect(appointments[0]).toMatchObject({
      title: 'Fern shading',
      ...hiddenFields,
    });
  },
);
