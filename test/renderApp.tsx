import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../App';
import { flushPromises, prepareServices } from './launchStore';

const appStateListeners = new Set();

/** Renders the whole app and returns its fake services. Takes the options of `prepareServices`. */
export async function renderApp(options) {
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  const services = await prepareServices(options);
  render(<App services={services} />);
  await act(flushPromises);
  return services;
}

export function restartApp(services) {
  screen.unmount();
  return renderApp({ services, data: null, now: Date.now() });
}

export async function returnToForeground() {
  await act(async () =>
    appStateListeners.forEach(listener => listener('active')),
  );
  await act(flushPromises);
}

/** Moves the clock to `instant` while the app stays open. */
export async function advanceClock(instant) {
  const minuteMs = 60_000;
  jest.setSystemTime(Date.parse(instant) - minuteMs);
  await act(() => jest.advanceTimersByTimeAsync(minuteMs));
}

export async function pressNotification(services, targetId, kind = 'session') {
  await act(async () =>
    services.notificationCenter.pressNotification({ kind, targetId }),
  );
  await act(flushPromises);
}
