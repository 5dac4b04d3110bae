import { screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';
import { SOURCES } from '../../../data/content/library';

beforeEach(async () => {
  await renderApp();
  await openTab('Settings');
  await pressButton(/^About sources/);
});

test('says that no clinician reviewed the text', () => {
  expect(screen.getByText(/It is not a review by a clinician/)).toBeVisible();
});

test('lists every source with its year, or as undated', () => {
  expect(screen.getAllByText(/, (\d{4}|undated)$/)).toHaveLength(
    SOURCES.length,
  );
});
