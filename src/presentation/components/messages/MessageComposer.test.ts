import { screen } from '@testing-library/react-native';
import { createArtistData } from '../../../../test/artistData';
import {
  getNotice,
  pressButton,
  typeText,
} from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';

async function composeMessage(text = 'See you at two') {
  const services = await renderApp({ data: createArtistData() });
  await pressButton(/^Fern forearm, /);
  await pressButton('Prepare reminder message');
  await typeText('Message', text);
  return services;
}

test('shares the edited text', async () => {
  const { shareSheet } = await composeMessage();

  await pressButton('Share');

  expect(shareSheet.requests).toEqual([{ message: 'See you at two' }]);
});

test('copies the edited text', async () => {
  const { clipboard } = await composeMessage();

  await pressButton('Copy');

  expect(clipboard.copyText).toHaveBeenCalledWith('See you at two');
});

test('ignores Share while the share sheet is open', async () => {
  const { shareSheet } = await composeMessage();
  shareSheet.openShareSheet.mockReturnValue(new Promise(() => {}));

  await pressButton('Share');
  await pressButton('Share');

  expect(shareSheet.openShareSheet).toHaveBeenCalledTimes(1);
});

test.each([
  ['blank', ' \n', 'Write a message first.'],
  [
    'oversized',
    'a'.repeat(20_001),
    'Use at most 20000 characters; this has 20001.',
  ],
])(
  'does not share a text that is %s',
  async (_description, text, expectedError) => {
    const { shareSheet } = await composeMessage(text);

    await pressButton('Share');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(shareSheet.requests).toEqual([]);
  },
);

test('reports a share sheet that fails to open', async () => {
  const { shareSheet } = await composeMessage();
  shareSheet.openShareSheet.mockRejectedValue(new Error('No activity'));

  await pressButton('Share');

  expect(getNotice(/Couldn’t open sharing/)).toBeOnTheScreen();
});

test('asks before discarding edits', async () => {
  await composeMessage();

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('closes without asking once the edits were shared', async () => {
  await composeMessage();

  await pressButton('Share');
  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Fern forearm' })).toBeVisible();
});
