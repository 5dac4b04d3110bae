import { screen } from '@testing-library/react-native';
import { createArtistData } from '../../../../test/artistData';
import { openTab, pressButton, typeText } from '../../../../test/interactions';
import { failNextWrite, readStoredData } from '../../../../test/launchStore';
import { renderApp } from '../../../../test/renderApp';

async function openEditor() {
  const services = await renderApp({ data: createArtistData() });
  await openTab('Clients');
  await pressButton('Add client');
  return services;
}

test('stores the trimmed fields', async () => {
  const services = await openEditor();

  await typeText('Name', ' Noor Haddad ');
  await typeText('Contact note', '@noor ');
  await typeText('Notes', 'Latex allergy\n');
  await pressButton('Save');

  const { clients } = await readStoredData(services);
  expect(clients[2]).toMatchObject({
    name: 'Noor Haddad',
    contactNote: '@noor',
    notes: 'Latex allergy',
  });
});

test('rejects a blank name', async () => {
  await openEditor();

  await typeText('Name', '  ');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter the client’s name.',
  );
});

test.each([
  ['Name', 81, 'Use at most 80 characters; this has 81.'],
  ['Contact note', 201, 'Use at most 200 characters; this has 201.'],
])('rejects a "%s" of %i characters', async (label, length, expectedError) => {
  await openEditor();

  await typeText(label, 'a'.repeat(length));
  await pressButton('Save');

  expect(screen.getByText(expectedError)).toBeVisible();
});

test('shows a hint for a name that another client has', async () => {
  await openEditor();

  await typeText('Name', 'Mara Lind');

  expect(screen.getByText(/Another client has this name/)).toBeVisible();
});

test('keeps the edits after a failed write', async () => {
  const services = await openEditor();
  await typeText('Name', 'Noor Haddad');
  failNextWrite(services);

  await pressButton('Save');

  expect(screen.getByText(/Couldn’t save/)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Noor Haddad');
});
