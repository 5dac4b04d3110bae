import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createIdea } from '../../../../test/factories';
import {
  renderIdeasTab,
  runMoveAction,
} from '../../../../test/ideaInteractions';
import {
  getNotice,
  openTab,
  pressButton,
  typeText,
} from '../../../../test/interactions';
import { failNextWrite } from '../../../../test/launchStore';
import { restartApp } from '../../../../test/renderApp';

const ideas = [
  createIdea({
    title: 'Fern',
    sortIndex: 0,
    placement: 'Left forearm',
    sizeCm: 16,
    status: 'ready',
  }),
  createIdea({ title: 'Koi', sortIndex: 1 }),
  createIdea({ title: 'Moon', sortIndex: 2 }),
];

function getListedTitles() {
  return screen
    .getAllByText(/^(Fern|Koi|Moon)$/)
    .map(text => text.props.children);
}

test('the empty state offers to add an idea', async () => {
  await renderIdeasTab();

  expect(screen.getByText('No ideas yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add idea' })).toBeVisible();
});

test('a card shows the placement, size and status', async () => {
  await renderIdeasTab({ ideas });

  expect(screen.getByText('Left forearm · 16 cm')).toBeVisible();
  expect(screen.getByText('Ready')).toBeVisible();
});

test('a changed order survives a restart', async () => {
  const services = await renderIdeasTab({ ideas });
  await runMoveAction(/^Fern/, 'moveDown');

  await restartApp(services);
  await openTab('Ideas');

  expect(getListedTitles()).toEqual(['Koi', 'Fern', 'Moon']);
});

test('the first idea has no Move up action', async () => {
  await renderIdeasTab({ ideas });

  expect(screen.getByRole('button', { name: /^Fern/ })).toHaveProp(
    'accessibilityActions',
    [{ name: 'moveDown', label: 'Move down' }],
  );
});

test('a failed move restores the order and shows an error', async () => {
  const services = await renderIdeasTab({ ideas });
  failNextWrite(services);

  await runMoveAction(/^Moon/, 'moveUp');

  expect(getListedTitles()).toEqual(['Fern', 'Koi', 'Moon']);
  expect(getNotice(/nothing was changed/)).toBeOnTheScreen();
});

test('search lists only the matching ideas', async () => {
  await renderIdeasTab({ ideas });

  await pressButton('Search');
  await typeText('Search ideas', 'forearm');

  expect(getListedTitles()).toEqual(['Fern']);
});

test('a search without results can be cleared', async () => {
  await renderIdeasTab({ ideas });
  await pressButton('Search');
  await typeText('Search ideas', 'dragon');

  await pressButton('Clear search');

  expect(getListedTitles()).toEqual(['Fern', 'Koi', 'Moon']);
});

test('announces the position of a moved idea', async () => {
  await renderIdeasTab({ ideas });

  await runMoveAction(/^Fern/, 'moveDown');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Moved to position 2 of 3',
  );
});
