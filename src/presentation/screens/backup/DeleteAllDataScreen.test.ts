import { screen } from '@testing-library/react-native';
import { createIdea } from '../../../../test/factories';
import { openTab, pressButton, typeText } from '../../../../test/interactions';
import { failNextWrite, readStoredData } from '../../../../test/launchStore';
import { renderApp } from '../../../../test/renderApp';

let services;

async function submitText(text) {
  await typeText('Type “DELETE” to confirm', text);
  await pressButton('Delete everything');
}

beforeEach(async () => {
  services = await renderApp({ data: { ideas: [createIdea()] } });
  await openTab('Settings');
  await pressButton(/^Delete all data/);
});

test.each(['', 'delete', 'DELET'])(
  'rejects "%s" and deletes nothing',
  async text => {
    await submitText(text);

    expect(
      screen.getByText('Type DELETE in capital letters to continue.'),
    ).toBeVisible();
    expect((await readStoredData(services)).ideas).toHaveLength(1);
  },
);

test('ignores spaces around DELETE', async () => {
  await submitText(' DELETE ');

  expect((await readStoredData(services)).ideas).toEqual([]);
});

test('reports a failed deletion', async () => {
  failNextWrite(services);

  await submitText('DELETE');

  expect(screen.getByText(/^Not everything could be deleted/)).toBeVisible();
});
