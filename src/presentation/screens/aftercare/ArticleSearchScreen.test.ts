import { screen } from '@testing-library/react-native';
import { openTab, pressButton, typeText } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';

async function searchLibrary(query) {
  await renderApp();
  await openTab('Aftercare');
  await pressButton('Search the library');
  await typeText('Search articles', query);
}

function getArticleRows() {
  return screen.getAllByRole('button', { name: /, \d{4}$/ });
}

test('finds an article by a word in its text', async () => {
  await searchLibrary('LIDOCAINE');

  expect(getArticleRows()[0]).toHaveAccessibleName(/^Preparing for a session/);
});

test('lists a match in the title first', async () => {
  await searchLibrary('infection');

  expect(getArticleRows()[0]).toHaveAccessibleName(/^Signs of infection/);
});

test('says when nothing matches', async () => {
  await searchLibrary('dragon');

  expect(screen.getByText('Nothing matches “dragon”.')).toBeVisible();
});
