import { act, fireEvent, screen } from '@testing-library/react-native';
import { chooseLibraryImages } from './imageInteractions';
import { openTab, pressButton } from './interactions';
import { renderApp } from './renderApp';

export async function renderIdeasTab(data = {}) {
  const services = await renderApp({ data });
  await openTab('Ideas');
  return services;
}

export async function addReferences(services, contents) {
  await pressButton('Add references');
  await chooseLibraryImages(services, contents);
}

/** Runs `moveUp` or `moveDown`. A drag needs a layout, so only the Playwright flows perform one. */
export async function runMoveAction(buttonName, actionName) {
  await act(async () => {
    fireEvent(
      screen.getByRole('button', { name: buttonName }),
      'accessibilityAction',
      {
        nativeEvent: { actionName },
      },
    );
  });
}
