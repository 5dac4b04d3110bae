import { screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';

test('opens from Settings', async () => {
  await renderApp();

  await openTab('Settings');
  await pressButton(/^Privacy/);

  expect(
    screen.getByRole('heading', { name: 'What leaves this phone' }),
  ).toBeVisible();
});
